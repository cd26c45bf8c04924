package integrations_test

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/config"
	"tercet/server/test/testserver"
)

const webhookSecret = "a-webhook-secret-that-only-tests-use"

func newCustomer(t *testing.T) *testserver.Client {
	t.Parallel()
	return testserver.New(t, testserver.WithConfig(func(c *config.Config) {
		c.Integrations.CheckoutURL = &config.WebURL{Scheme: "https", Host: "shop.example.com", RawQuery: "source=app"}
		c.Integrations.CheckoutWebhookSecret = webhookSecret
	})).CreateUser(t)
}

func postSignedChange(t *testing.T, server *testserver.Server, secret string, signedAt time.Time, change JSON) testserver.Response {
	body, err := json.Marshal(change)
	require.NoError(t, err)
	timestamp := strconv.FormatInt(signedAt.Unix(), 10)
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(timestamp + "." + string(body)))
	return server.NewAnonymousClient().SendToURL(t, http.MethodPost, server.URL+"/webhooks/subscription", body,
		testserver.WithHeader("Tercet-Timestamp", timestamp), testserver.WithHeader("Tercet-Signature", hex.EncodeToString(mac.Sum(nil))))
}

func buildChange(user *testserver.Client, entitlement string, effectiveAt time.Time) JSON {
	return JSON{"userId": user.ID, "entitlement": entitlement, "effectiveAt": effectiveAt}
}

func getSubscription(t *testing.T, user *testserver.Client) api.Subscription {
	return testserver.SendRequest[api.Subscription](t, user, http.MethodGet, "/subscription", nil)
}

func TestCheckoutURLNamesUserAndPlan(t *testing.T) {
	user := newCustomer(t)

	checkout := testserver.SendRequest[api.Checkout](t, user, http.MethodPost, "/subscription/checkouts", JSON{"plan": "yearly"})

	assert.Equal(t, "https://shop.example.com?plan=yearly&source=app&userId="+user.ID.String(), checkout.URL)
}

func TestCheckoutGrantsNothing(t *testing.T) {
	user := newCustomer(t)

	user.Send(t, http.MethodPost, "/subscription/checkouts", JSON{"plan": "yearly"}).RequireSuccess(t)

	assert.Equal(t, api.EntitlementFree, getSubscription(t, user).Entitlement)
}

func TestPurchasesAreUnavailableWithoutCheckoutURL(t *testing.T) {
	user, _ := newProProject(t)

	response := user.Send(t, http.MethodPost, "/subscription/checkouts", JSON{"plan": "yearly"})

	response.RequireProblem(t, http.StatusConflict, "purchases_unavailable")
	assert.False(t, getSubscription(t, user).CanPurchase)
}

func TestLapsedProIsFreeWithItsEndDate(t *testing.T) {
	user := newCustomer(t)
	expiresAt := testserver.StartTime.Add(time.Hour)
	user.GrantPro(t, &expiresAt)

	user.Server.Clock.Advance(time.Hour)

	expired := getSubscription(t, user)
	assert.Equal(t, api.EntitlementFree, expired.Entitlement)
	assert.Equal(t, expiresAt, expired.ExpiresAt.MustGet())
}

func TestSignedWebhookGrantsPro(t *testing.T) {
	user := newCustomer(t)

	postSignedChange(t, user.Server, webhookSecret, testserver.StartTime, buildChange(user, "pro", testserver.StartTime)).RequireSuccess(t)

	assert.Equal(t, api.EntitlementPro, getSubscription(t, user).Entitlement)
}

func TestOlderChangeDoesNotReplaceNewerOne(t *testing.T) {
	user, now := newCustomer(t), testserver.StartTime
	postSignedChange(t, user.Server, webhookSecret, now, buildChange(user, "free", now)).RequireSuccess(t)

	postSignedChange(t, user.Server, webhookSecret, now, buildChange(user, "pro", now.Add(-time.Hour))).RequireSuccess(t)

	assert.Equal(t, api.EntitlementFree, getSubscription(t, user).Entitlement)
}

func TestInvalidWebhookGrantsNothing(t *testing.T) {
	user, now := newCustomer(t), testserver.StartTime
	for name, row := range map[string]struct {
		secret         string
		signedAt       time.Time
		change         JSON
		expectedStatus int
	}{
		"wrong secret":        {"wrong", now, buildChange(user, "pro", now), http.StatusUnauthorized},
		"stale timestamp":     {webhookSecret, now.Add(-6 * time.Minute), buildChange(user, "pro", now), http.StatusUnauthorized},
		"unknown entitlement": {webhookSecret, now, buildChange(user, "gold", now), http.StatusUnprocessableEntity},
		"future effectiveAt":  {webhookSecret, now, buildChange(user, "pro", now.Add(day)), http.StatusUnprocessableEntity},
		"unknown user":        {webhookSecret, now, buildChange(user.Server.NewAnonymousClient(), "pro", now), http.StatusNotFound},
		"misspelled field":    {webhookSecret, now, JSON{"userId": user.ID, "entitlement": "pro", "effectiveAt": now, "expiry": now}, http.StatusBadRequest},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, row.expectedStatus, postSignedChange(t, user.Server, row.secret, row.signedAt, row.change).Status)
			assert.Equal(t, api.EntitlementFree, getSubscription(t, user).Entitlement)
		})
	}
}

func TestWebhookIsAbsentWithoutSecret(t *testing.T) {
	user, _ := newProProject(t)

	response := postSignedChange(t, user.Server, "", testserver.StartTime, buildChange(user, "free", testserver.StartTime))

	response.RequireProblem(t, http.StatusNotFound, "not_found")
}
