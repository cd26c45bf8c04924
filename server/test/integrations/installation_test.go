package integrations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/config"
	"tercet/server/internal/integration/provider"
	"tercet/server/test/testserver"
)

func TestContributorWithoutPermissionCannotInstall(t *testing.T) {
	owner, project := newProProject(t)
	contributor := owner.Server.CreateUser(t)
	owner.AddMember(t, project, contributor)

	response := contributor.BeginAuthorization(t, project, google)

	response.RequireProblem(t, http.StatusForbidden, "permission_denied")
	assert.False(t, contributor.ListIntegrations(t, project).Providers[0].IsPermitted)
}

func TestPermissionCanBeNarrowedToProviders(t *testing.T) {
	owner, project := newProProject(t)
	contributor := addInstaller(t, owner, project)

	owner.UpdateMember(t, project, contributor, JSON{"allowedProviders": []api.IntegrationProvider{outlook}})

	contributor.BeginAuthorization(t, project, google).RequireProblem(t, http.StatusForbidden, "permission_denied")
	contributor.BeginAuthorization(t, project, outlook).RequireSuccess(t)
}

func TestInstallingNeedsProOnInstallerOrOwner(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)
	proContributor, freeContributor := addInstaller(t, owner, project), addInstaller(t, owner, project)

	proContributor.GrantPro(t, nil)

	proContributor.BeginAuthorization(t, project, google).RequireSuccess(t)
	freeContributor.BeginAuthorization(t, project, google).RequireProblem(t, http.StatusForbidden, "pro_required")
	owner.BeginAuthorization(t, project, google).RequireProblem(t, http.StatusForbidden, "pro_required")
}

func newConnectionWithExpiredPro(t *testing.T) *connection {
	c := newConnection(t, google)
	c.user.GrantPro(t, new(c.server.Clock.Now().Add(time.Hour)))
	c.advanceClock(t, day)
	return c
}

func TestIntegrationKeepsSyncingAfterProLapses(t *testing.T) {
	c := newConnectionWithExpiredPro(t)

	c.createItem(t)
	c.server.RunSyncs(t)

	assert.Len(t, c.listEvents(), 1)
}

func TestIntegrationReconnectsAfterProLapses(t *testing.T) {
	c := newConnectionWithExpiredPro(t)

	reconnected := c.user.Authorize(t, c.project, google, account)

	assert.Equal(t, api.IntegrationStateConnected, reconnected.State)
}

func TestLapsedProCannotInstallAnotherProvider(t *testing.T) {
	c := newConnectionWithExpiredPro(t)

	response := c.user.BeginAuthorization(t, c.project, outlook)

	response.RequireProblem(t, http.StatusForbidden, "pro_required")
	assert.False(t, c.user.ListIntegrations(t, c.project).HasEntitlement)
}

func TestProviderWithoutCredentialsIsUnavailable(t *testing.T) {
	owner, project := newProProject(t, testserver.WithConfig(func(c *config.Config) { c.Integrations.Google = provider.Credentials{} }))

	response := owner.BeginAuthorization(t, project, google)

	response.RequireProblem(t, http.StatusConflict, "provider_not_configured")
	assert.Equal(t, api.IntegrationProviderStatus{Kind: google, IsPermitted: true}, owner.ListIntegrations(t, project).Providers[0])
}

func TestOwnerSeesEveryIntegrationAndContributorOnlyTheirOwn(t *testing.T) {
	owner := newConnection(t, google)

	contributor := owner.connectContributor(t)

	assert.Len(t, owner.user.ListIntegrations(t, owner.project).Integrations, 2)
	assert.Len(t, contributor.user.ListIntegrations(t, owner.project).Integrations, 1)
}

func TestRevokingPermissionDisconnectsMember(t *testing.T) {
	owner := newConnection(t, google)
	contributor := owner.connectContributor(t)

	owner.user.UpdateMember(t, owner.project, contributor.user, JSON{"canInstallIntegrations": false})

	remaining := owner.user.ListIntegrations(t, owner.project).Integrations
	require.Len(t, remaining, 1)
	assert.Equal(t, owner.integration.ID, remaining[0].ID)
}

func TestRemovalPreviewCountsMembersIntegrations(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)

	preview := testserver.SendRequest[api.RemovalPreview](t, c.user, http.MethodGet, testserver.GetMemberPath(c.project, contributor.user)+"/removal-preview", nil)

	assert.Equal(t, 1, preview.IntegrationCount)
}

func TestRemovingMemberDisconnectsThem(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)

	c.user.RemoveMember(t, c.project, contributor.user)

	assert.Len(t, c.user.ListIntegrations(t, c.project).Integrations, 1)
}

func TestRemovingMemberKeepsTheirEvents(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	contributor.exportItem(t)

	c.user.RemoveMember(t, c.project, contributor.user)
	c.advanceClock(t, maxRetryDelay)

	assert.Len(t, contributor.listEvents(), 1)
}
