package connectors_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/internal/integration/dropboxsync"
	"tercet/server/test/fakedropbox"
	"tercet/server/test/testserver"
)

func TestDropboxTopLevelFoldersAreListed(t *testing.T) {
	c := newDropboxConnection(t)

	names := c.listTargetNames(t, "")

	assert.Equal(t, []string{"/Fair"}, names)
}

func TestDropboxCreatedSubfoldersAreListedByName(t *testing.T) {
	c := newDropboxConnection(t)
	c.addFile("plan.txt", "plan")

	for _, name := range []string{"Stalls", "posters", "Música"} {
		c.owner.Send(t, http.MethodPost, c.getTargetsPath(), JSON{"parentId": c.folderID, "name": name}).RequireSuccess(t)
	}

	assert.Equal(t, []string{"/Fair/Música", "/Fair/posters", "/Fair/Stalls"}, c.listTargetNames(t, c.folderID))
}

func TestDropboxFolderNameThatIsTakenOrNestedIsRejected(t *testing.T) {
	c := newDropboxConnection(t)

	for _, name := range []string{"fair", "Fair/Stalls"} {
		response := c.owner.Send(t, http.MethodPost, c.getTargetsPath(), JSON{"name": name})

		response.RequireProblem(t, http.StatusConflict, "target_rejected")
	}
}

func TestDropboxTargetMustBeExistingFolder(t *testing.T) {
	c := newDropboxConnection(t)
	file := c.fake.AddEntry(fakedropbox.Entry{Account: account, Path: "/plan.txt"})

	for _, targetID := range []string{file.ID, "id:unknown"} {
		response := c.chooseTarget(t, JSON{"targetId": targetID})

		response.RequireProblem(t, http.StatusConflict, "target_missing")
	}
}

func TestDropboxChallengeIsEchoedAsPlainText(t *testing.T) {
	c := newUnconnectedDropbox(t)

	response := c.server.NewAnonymousClient().SendToURL(t, http.MethodGet, c.server.URL+dropboxsync.WebhookPath+"?challenge=abc123", nil)

	assert.Equal(t, "abc123", string(response.Body))
	assert.Equal(t, "text/plain", response.Header.Get("Content-Type"))
	assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
}

func TestDropboxWebhookWithWrongSignatureIsRefused(t *testing.T) {
	c := newDropboxConnection(t)
	c.addFile("plan.txt", "plan")
	body := JSON{"list_folder": JSON{"accounts": []string{"dbid:" + account}}}

	response := c.server.NewAnonymousClient().SendToURL(t, http.MethodPost, c.server.URL+dropboxsync.WebhookPath, body,
		testserver.WithHeader("X-Dropbox-Signature", "00"))
	c.server.RunSyncs(t)

	response.RequireProblem(t, http.StatusUnauthorized, "invalid_signature")
	assert.Empty(t, c.listItems(t))
}

func TestDropboxExpiredAccessTokenIsRefreshedWithinSync(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.OAuth.ExpireAccessTokens()

	c.importFile(t, "plan.txt")

	assert.Equal(t, []string{"plan.txt"}, c.listInboxFileNames(t))
}

func TestDropboxRevokedGrantRequiresReconnect(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.OAuth.RevokeAccount(account)

	c.notify(t)

	c.requireStatus(t, api.IntegrationStateError, api.IntegrationErrorReasonGrantRevoked)
}

func TestDropboxUploadWaitsForReconnect(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.OAuth.RevokeAccount(account)
	c.notify(t)
	c.attachFile(t, "plan.txt", "plan")

	c.authorize(t, api.IntegrationProviderDropbox)
	c.server.RunSyncs(t)

	assert.Contains(t, c.readFolder(), "plan.txt")
}

func TestDropboxMissingScopeRequiresReconnect(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.OverrideRoute("files/list_folder/continue", fakedropbox.Response{
		Status: http.StatusUnauthorized, Body: JSON{"error": JSON{".tag": "missing_scope", "required_scope": "files.metadata.read"}},
	})

	c.notify(t)

	c.requireStatus(t, api.IntegrationStateError, api.IntegrationErrorReasonGrantRevoked)
}

func TestDropboxDeletedFolderIsReportedAsMissing(t *testing.T) {
	c := newDropboxConnection(t)

	c.fake.DeleteEntry(account, folderPath)
	c.notify(t)

	c.requireStatus(t, api.IntegrationStateConnected, api.IntegrationErrorReasonTargetMissing)
}

func TestDropboxRateLimitDelaysSync(t *testing.T) {
	responses := map[string]fakedropbox.Response{
		"plain text": {Status: http.StatusTooManyRequests, Header: http.Header{"Retry-After": {"90"}}, Body: "Too many requests"},
		"JSON":       {Status: http.StatusTooManyRequests, Body: JSON{"error": JSON{"reason": JSON{".tag": "too_many_requests"}, "retry_after": 90}}},
	}
	for name, response := range responses {
		t.Run(name, func(t *testing.T) {
			c := newDropboxConnection(t)
			c.fake.OverrideRoute("files/list_folder/continue", response)
			c.importFile(t, "plan.txt")
			c.fake.ClearOverrides()

			c.advanceClock(t, 89*time.Second)
			earlyItems := c.listItems(t)
			c.advanceClock(t, time.Second)

			assert.Empty(t, earlyItems)
			assert.Equal(t, []string{"plan.txt"}, c.listInboxFileNames(t))
		})
	}
}

func TestDropboxDisconnectRevokesGrant(t *testing.T) {
	c := newDropboxConnection(t)

	c.disconnect(t)

	assert.Empty(t, c.fake.OAuth.ListRefreshTokens(account))
}
