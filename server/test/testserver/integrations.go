package testserver

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/integration"
	"tercet/server/test/fakeoauth"
)

// maxSyncRounds is far above what any change needs, so reaching it means that a sync loops.
const maxSyncRounds = 10

// RunSyncs runs jobs until no integration is due, and fails the test if that never happens.
func (s *Server) RunSyncs(t testing.TB) {
	t.Helper()
	for range maxSyncRounds {
		s.RunJobs(t)
		var dueCount int64
		err := s.DB.Table("integrations").Joins("JOIN projects ON projects.id = project_id AND deleted_at IS NULL").
			Where("state = 'connected' AND coalesce(lease_expires_at, next_sync_at) <= ?", s.Clock.Now()).Count(&dueCount).Error
		require.NoError(t, err)
		if dueCount == 0 {
			return
		}
	}
	require.Failf(t, "sync loop", "an integration is still due after %d rounds", maxSyncRounds)
}

// GetIntegrationPath returns the API path of an integration.
func GetIntegrationPath(installed api.Integration) string {
	return "/integrations/" + installed.ID.String()
}

// GrantPro gives the user the entitlement, until expiresAt unless that is nil.
func (c *Client) GrantPro(t testing.TB, expiresAt *time.Time) {
	t.Helper()
	require.NoError(t, c.Server.App.API.Subscriptions.ApplyByEmail(t.Context(), c.Email, api.EntitlementPro, expiresAt))
}

// ListIntegrations returns the project's integrations as the user sees them.
func (c *Client) ListIntegrations(t testing.TB, project api.Project) api.IntegrationOverview {
	t.Helper()
	return SendRequest[api.IntegrationOverview](t, c, http.MethodGet, GetProjectPath(project)+"/integrations", nil)
}

// BeginAuthorization requests a provider's consent URL.
func (c *Client) BeginAuthorization(t testing.TB, project api.Project, kind api.IntegrationProvider) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, GetProjectPath(project)+"/integration-authorizations", JSON{"kind": kind, "returnUrl": integration.AppReturnURL})
}

// SubmitConsent begins an authorization, answers the fake's consent page, and returns the query that
// the browser hands back to the app.
func (c *Client) SubmitConsent(t testing.TB, project api.Project, kind api.IntegrationProvider, account, decision string) url.Values {
	t.Helper()
	consentURL := DecodeBody[api.IntegrationAuthorization](t, c.BeginAuthorization(t, project, kind).RequireSuccess(t)).URL
	browser := c.Server.NewAnonymousClient()
	form := url.Values{"account": {account}, "decision": {decision}}
	consent := browser.SendToURL(t, http.MethodPost, consentURL, strings.NewReader(form.Encode()), WithHeader("Content-Type", "application/x-www-form-urlencoded"))
	require.Equal(t, http.StatusSeeOther, consent.Status, "body: %s", consent.Body)
	returnURL, err := url.Parse(browser.SendToURL(t, http.MethodGet, consent.Header.Get("Location"), nil).Header.Get("Location"))
	require.NoError(t, err)
	return returnURL.Query()
}

// CompleteAuthorization sends the result of SubmitConsent to the server.
func (c *Client) CompleteAuthorization(t testing.TB, project api.Project, result url.Values) Response {
	t.Helper()
	body := JSON{"state": result.Get("state"), "grant": result.Get("grant")}
	return c.Send(t, http.MethodPost, GetProjectPath(project)+"/integration-authorizations/complete", body)
}

// Authorize connects, or reconnects, a provider account. The user or the owner needs GrantPro.
func (c *Client) Authorize(t testing.TB, project api.Project, kind api.IntegrationProvider, account string) api.Integration {
	t.Helper()
	result := c.SubmitConsent(t, project, kind, account, fakeoauth.DecisionAllow)
	return DecodeBody[api.Integration](t, c.CompleteAuthorization(t, project, result).RequireSuccess(t))
}

// ConfigureIntegration chooses a target, with "targetId" and optionally "itemType" in body.
func (c *Client) ConfigureIntegration(t testing.TB, installed api.Integration, body JSON) api.Integration {
	t.Helper()
	return SendRequest[api.Integration](t, c, http.MethodPut, GetIntegrationPath(installed)+"/target", body)
}

// SyncIntegration requests a sync, and runs it and the syncs that it causes.
func (c *Client) SyncIntegration(t testing.TB, installed api.Integration) {
	t.Helper()
	c.Send(t, http.MethodPost, GetIntegrationPath(installed)+"/sync", nil).RequireSuccess(t)
	c.Server.RunSyncs(t)
}
