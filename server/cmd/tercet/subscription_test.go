package main

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func newCustomer(t *testing.T) *testserver.Client {
	t.Parallel()
	return testserver.New(t).CreateUser(t)
}

func getSubscription(t *testing.T, user *testserver.Client) api.Subscription {
	return testserver.SendRequest[api.Subscription](t, user, http.MethodGet, "/subscription", nil)
}

func TestSubscriptionGrantGivesProWithoutExpiry(t *testing.T) {
	user := newCustomer(t)

	require.NoError(t, runSubscriptionCommand(t.Context(), user.Server.App, []string{"grant", user.Email}))

	subscription := getSubscription(t, user)
	assert.Equal(t, api.EntitlementPro, subscription.Entitlement)
	assert.True(t, subscription.ExpiresAt.IsNull())
}

func TestSubscriptionGrantGivesProUntilExpiry(t *testing.T) {
	user := newCustomer(t)

	require.NoError(t, runSubscriptionCommand(t.Context(), user.Server.App, []string{"grant", user.Email, "2028-01-31T00:00:00Z"}))

	subscription := getSubscription(t, user)
	assert.Equal(t, api.EntitlementPro, subscription.Entitlement)
	assert.Equal(t, time.Date(2028, 1, 31, 0, 0, 0, 0, time.UTC), subscription.ExpiresAt.MustGet())
}

func TestSubscriptionGrantIgnoresCaseOfEmail(t *testing.T) {
	user := newCustomer(t)

	require.NoError(t, runSubscriptionCommand(t.Context(), user.Server.App, []string{"grant", strings.ToUpper(user.Email)}))

	assert.Equal(t, api.EntitlementPro, getSubscription(t, user).Entitlement)
}

func TestSubscriptionRevokeEndsPro(t *testing.T) {
	user := newCustomer(t)
	user.GrantPro(t, nil)

	require.NoError(t, runSubscriptionCommand(t.Context(), user.Server.App, []string{"revoke", user.Email}))

	assert.Equal(t, api.EntitlementFree, getSubscription(t, user).Entitlement)
}

func TestInvalidSubscriptionCommandIsRefused(t *testing.T) {
	user := newCustomer(t)
	for name, row := range map[string]struct {
		arguments       []string
		expectedMessage string
	}{
		"no arguments":     {nil, "usage:"},
		"no email":         {[]string{"grant"}, "usage:"},
		"unknown action":   {[]string{"give", user.Email}, "usage:"},
		"malformed expiry": {[]string{"grant", user.Email, "tomorrow"}, "RFC 3339"},
		"past expiry":      {[]string{"grant", user.Email, "2020-01-01T00:00:00Z"}, "in the future"},
		"unknown email":    {[]string{"grant", "nobody@example.com"}, "user not found"},
	} {
		t.Run(name, func(t *testing.T) {
			err := runSubscriptionCommand(t.Context(), user.Server.App, row.arguments)

			require.ErrorContains(t, err, row.expectedMessage)
			assert.Equal(t, api.EntitlementFree, getSubscription(t, user).Entitlement)
		})
	}
}
