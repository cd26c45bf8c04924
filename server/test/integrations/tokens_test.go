package integrations_test

import (
	"log/slog"
	"net/http"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
	"tercet/server/test/testserver"
)

func TestRefusedAccessTokenIsRefreshedOnceAndRequestRepeated(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodGet, BeforeRequest: c.fake.OAuth.ExpireAccessTokens})

		c.exportItem(t)

		assert.Equal(t, 1, c.fake.OAuth.CountRefreshes())
	})
}

func TestRefreshTokenSurvivesRefreshes(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		for range 3 {
			c.advanceClock(t, 2*time.Hour)
		}

		c.exportItem(t)

		assert.Equal(t, 3, c.fake.OAuth.CountRefreshes())
	})
}

func TestRotatedRefreshTokenIsStored(t *testing.T) {
	c := newConnection(t, outlook)
	firstRefreshToken := c.fake.OAuth.ListRefreshTokens(account)[0]
	c.advanceClock(t, 2*time.Hour)
	c.fake.OAuth.RevokeRefreshToken(firstRefreshToken)

	c.advanceClock(t, 2*time.Hour)

	assert.Equal(t, api.IntegrationStateConnected, c.getIntegration(t).State)
}

func TestConcurrentRequestsShareOneRefresh(t *testing.T) {
	c := newConnection(t, google)
	c.server.Clock.Advance(2 * time.Hour)

	var requests sync.WaitGroup
	for range 3 {
		requests.Go(func() {
			assert.Equal(t, http.StatusOK, c.user.Send(t, http.MethodGet, testserver.GetIntegrationPath(c.integration)+"/targets", nil).Status)
		})
	}
	requests.Wait()

	assert.Equal(t, 1, c.fake.OAuth.CountRefreshes())
}

func TestRevokedGrantSetsError(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.OAuth.RevokeAccount(account)

		c.sync(t)

		current := c.getIntegration(t)
		assert.Equal(t, api.IntegrationStateError, current.State)
		assert.Equal(t, new(api.IntegrationErrorReasonGrantRevoked), current.ErrorReason)
	})
}

func TestRevokedGrantAppearsInChangeFeed(t *testing.T) {
	c := newConnection(t, google)
	cursor := c.user.ListChanges(t, c.project, "").Cursor
	c.fake.OAuth.RevokeAccount(account)

	c.sync(t)

	assert.Contains(t, c.user.ListChanges(t, c.project, cursor).ChangedResources, api.ProjectResourceIntegrations)
}

func TestReconnectingResumesWithoutDuplicates(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, _ := c.exportItem(t)
		c.fake.OAuth.RevokeAccount(account)
		c.user.UpdateItem(t, created, JSON{"title": "Council visit"})
		c.server.RunSyncs(t)

		reconnected := c.user.Authorize(t, c.project, c.kind, account)
		c.server.RunSyncs(t)

		assert.Equal(t, c.integration.ID, reconnected.ID)
		assert.Equal(t, api.IntegrationStateConnected, reconnected.State)
		assert.Equal(t, "Council visit", c.getOnlyEvent(t).Title)
	})
}

func TestReconnectingAnotherAccountAsksForCalendar(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		reconnected := c.user.Authorize(t, c.project, c.kind, "other@example.com")

		assert.Equal(t, api.IntegrationStateNeedsTarget, reconnected.State)
		assert.Nil(t, reconnected.Target)
	})
}

func TestInvalidClientSecretDoesNotAskToReconnect(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.OAuth.FailTokenRequests("invalid_client")

		for range 3 {
			c.advanceClock(t, 2*time.Hour)
		}

		assert.Equal(t, api.IntegrationStateConnected, c.getIntegration(t).State)
	})
}

func TestTokensAreNotStoredInPlainText(t *testing.T) {
	c := newConnection(t, google)
	var stored string

	require.NoError(t, c.server.DB.Raw("SELECT encode(encrypted_token, 'escape') FROM integration_accounts").Scan(&stored).Error)

	require.NotEmpty(t, stored)
	assert.NotRegexp(t, "access-|refresh-", stored)
}

func TestTokensAreNotReturned(t *testing.T) {
	c := newConnection(t, google)

	response := c.user.Send(t, http.MethodGet, testserver.GetProjectPath(c.project)+"/integrations", nil).RequireSuccess(t)

	assert.NotRegexp(t, "access-|refresh-", string(response.Body))
}

func TestTokensAreNotLogged(t *testing.T) {
	logFile, err := os.CreateTemp(t.TempDir(), "log")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, logFile.Close()) })
	owner, project := newProProject(t, func(server *testserver.Server) {
		server.Dependencies.Logger = slog.New(slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	c := connectCalendar(t, owner, project, google, account)
	c.fake.OAuth.FailTokenRequests("invalid_client")

	c.advanceClock(t, 2*time.Hour)

	log, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	assert.Contains(t, string(log), "invalid_client")
	assert.NotRegexp(t, "access-|refresh-", string(log))
}

func TestGrantIsKeptWhileAnotherIntegrationUsesIt(t *testing.T) {
	c := newConnection(t, google)
	c.connectToProject(t, c.user.CreateProject(t, api.ProjectVisibilityPrivate))

	c.disconnect(t)
	c.server.RunJobs(t)

	assert.NotEmpty(t, c.fake.OAuth.ListRefreshTokens(account))
}

func TestGrantIsRevokedWithAccountsLastIntegration(t *testing.T) {
	c := newConnection(t, google)

	c.disconnect(t)
	c.server.RunJobs(t)

	assert.Empty(t, c.fake.OAuth.ListRefreshTokens(account))
	assert.Zero(t, c.server.CountRows(t, "integration_accounts"))
}
