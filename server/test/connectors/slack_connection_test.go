package connectors_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/internal/integration/slacksync"
	"tercet/server/test/fakeoauth"
	"tercet/server/test/fakeslack"
	"tercet/server/test/testserver"
)

func (c *slackConnection) sendWebhook(t *testing.T, secret string, sentAt time.Time, body []byte) testserver.Response {
	options := []testserver.RequestOption{testserver.WithHeader("Content-Type", "application/json")}
	for name, values := range fakeslack.SignRequest(secret, sentAt, body) {
		options = append(options, testserver.WithHeader(name, values[0]))
	}
	return c.server.NewAnonymousClient().SendToURL(t, http.MethodPost, c.server.URL+slacksync.WebhookPath, body, options...)
}

func TestSlackChannelsOfEveryPageAreListedByName(t *testing.T) {
	c := newUnconnectedSlack(t)
	c.authorize(t, api.IntegrationProviderSlack)

	names := c.listTargetNames(t, "")

	assert.Equal(t, []string{"announcements", "design", "general", "random", "spring-fair", "volunteers"}, names)
}

func TestSlackExpiredChannelCursorFailsListing(t *testing.T) {
	c := newSlackConnection(t)
	c.fake.ExpiresChannelCursors.Store(true)

	response := c.installer.Send(t, http.MethodGet, c.getTargetsPath(), nil)

	response.RequireProblem(t, http.StatusBadGateway, "provider_unavailable")
}

func TestSlackChannelRequiresItemType(t *testing.T) {
	c := newSlackConnection(t)

	response := c.chooseTarget(t, JSON{"targetId": channelID})

	response.RequireFieldError(t, "itemType")
}

func TestSlackArchivedChannelIsRefused(t *testing.T) {
	c := newSlackConnection(t)
	general := fakeslack.GetChannelID(account, "general")
	c.fake.EditChannel(general, "channel_archive", func(channel *fakeslack.Channel) { channel.IsArchived = true })

	response := c.chooseTarget(t, JSON{"targetId": general, "itemType": "task"})

	response.RequireProblem(t, http.StatusConflict, "target_missing")
}

func TestSlackPartialConsentIsRefused(t *testing.T) {
	c := newUnconnectedSlack(t)
	result := c.owner.SubmitConsent(t, c.project, api.IntegrationProviderSlack, account, fakeoauth.DecisionAllowFirstScope)

	response := c.owner.CompleteAuthorization(t, c.project, result)

	response.RequireProblem(t, http.StatusConflict, "scope_missing")
}

func TestSlackURLVerificationIsAnsweredWithChallenge(t *testing.T) {
	c := newUnconnectedSlack(t)

	response := c.sendWebhook(t, fakeslack.SigningSecret, time.Now(), []byte(`{"type":"url_verification","challenge":"abc123"}`))

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, "abc123", string(response.Body))
}

func TestSlackEventWithWrongSignatureIsRefused(t *testing.T) {
	c := newSlackConnection(t)
	c.postMessage("Book the hall")

	response := c.sendWebhook(t, "another-secret", time.Now(), c.fake.TakeEvents()[0])

	response.RequireProblem(t, http.StatusUnauthorized, "invalid_signature")
	assert.Zero(t, c.server.CountRows(t, "slack_messages"))
}

func TestSlackEventWithStaleTimestampIsRefused(t *testing.T) {
	c := newSlackConnection(t)
	c.postMessage("Book the hall")

	response := c.sendWebhook(t, fakeslack.SigningSecret, time.Now().Add(-6*time.Minute), c.fake.TakeEvents()[0])

	response.RequireProblem(t, http.StatusUnauthorized, "invalid_signature")
	assert.Zero(t, c.server.CountRows(t, "slack_messages"))
}

func TestSlackUninstallRequiresReconnect(t *testing.T) {
	c := newSlackConnection(t)

	c.fake.UninstallApp(account)
	c.deliverEvents(t)

	c.requireStatus(t, api.IntegrationStateError, api.IntegrationErrorReasonGrantRevoked)
}

func TestSlackReconnectResumesBothDirections(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.fake.UninstallApp(account)
	c.deliverEvents(t)
	c.updateItem(t, imported, JSON{"title": "Book the gym"})
	c.postMessage("Order chairs")

	c.authorize(t, api.IntegrationProviderSlack)
	c.advanceClock(t, slacksync.HistoryScanInterval)

	assert.Len(t, c.listReplyTexts(timestamp), 1)
	assert.Len(t, c.listItems(t), 2)
}

func TestSlackErrorCodesSetStatus(t *testing.T) {
	t.Parallel()
	cases := []struct {
		errorCode string
		state     api.IntegrationState
		reason    api.IntegrationErrorReason
	}{
		{"internal_error", api.IntegrationStateConnected, ""},
		{"channel_not_found", api.IntegrationStateConnected, api.IntegrationErrorReasonTargetMissing},
		{"not_in_channel", api.IntegrationStateConnected, api.IntegrationErrorReasonTargetForbidden},
		{"is_archived", api.IntegrationStateConnected, api.IntegrationErrorReasonTargetMissing},
		{"missing_scope", api.IntegrationStateConnected, api.IntegrationErrorReasonTargetForbidden},
		{"token_expired", api.IntegrationStateError, api.IntegrationErrorReasonGrantRevoked},
		{"token_revoked", api.IntegrationStateError, api.IntegrationErrorReasonGrantRevoked},
		{"account_inactive", api.IntegrationStateError, api.IntegrationErrorReasonGrantRevoked},
	}
	for _, testCase := range cases {
		t.Run(testCase.errorCode, func(t *testing.T) {
			c := newSlackConnection(t)
			c.fake.FailMethod("conversations.info", testCase.errorCode)

			c.advanceClock(t, maxRetryDelay)

			c.requireStatus(t, testCase.state, testCase.reason)
		})
	}
}

func TestSlackArchivedChannelIsReportedAsMissing(t *testing.T) {
	c := newSlackConnection(t)

	c.fake.EditChannel(channelID, "channel_archive", func(channel *fakeslack.Channel) { channel.IsArchived = true })
	c.deliverEvents(t)

	c.requireStatus(t, api.IntegrationStateConnected, api.IntegrationErrorReasonTargetMissing)
}

func TestSlackRemovedBotIsReportedAsForbidden(t *testing.T) {
	c := newSlackConnection(t)

	c.fake.EditChannel(channelID, "channel_left", func(channel *fakeslack.Channel) { channel.HasBot = false })
	c.deliverEvents(t)

	c.requireStatus(t, api.IntegrationStateConnected, api.IntegrationErrorReasonTargetForbidden)
}

func TestSlackMessageIsImportedAfterOutage(t *testing.T) {
	c := newSlackConnection(t)
	c.fake.FailMethod("users.info", "fatal_error")
	c.postMessage("Book the hall")
	c.deliverEvents(t)

	c.fake.FailMethod("users.info", "")
	c.advanceClock(t, time.Minute)

	assert.Contains(t, c.getOnlyItem(t).Body, "Luis Ortega")
}

func TestSlackSingleUseRefreshTokenIsRotated(t *testing.T) {
	c := newUnconnectedSlack(t)
	c.fake.RotatesTokens.Store(true)
	c.connect(t, api.ItemTypeTask)

	c.advanceClock(t, 12*time.Hour)
	c.advanceClock(t, 12*time.Hour)

	assert.Equal(t, 2, c.fake.OAuth.CountRefreshes())
	c.requireStatus(t, api.IntegrationStateConnected, "")
}

func TestSlackTokenThatExpiresEarlyIsRefreshedWithinSync(t *testing.T) {
	c := newUnconnectedSlack(t)
	c.fake.RotatesTokens.Store(true)
	c.connect(t, api.ItemTypeTask)
	c.fake.OAuth.ExpireAccessTokens()

	c.postMessage("Book the hall")
	c.deliverEvents(t)

	assert.Len(t, c.listItems(t), 1)
}

func TestSlackInvalidRefreshTokenRequiresReconnect(t *testing.T) {
	c := newUnconnectedSlack(t)
	c.fake.RotatesTokens.Store(true)
	c.connect(t, api.ItemTypeTask)

	c.fake.OAuth.RevokeAccount(account)
	c.advanceClock(t, 12*time.Hour)

	c.requireStatus(t, api.IntegrationStateError, api.IntegrationErrorReasonGrantRevoked)
}

func TestSlackDisconnectRevokesToken(t *testing.T) {
	c := newSlackConnection(t)

	c.disconnect(t)

	assert.Equal(t, 1, c.fake.CountRequests("auth.revoke"))
}
