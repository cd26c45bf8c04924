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
	"tercet/server/test/fakeoauth"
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

func TestInstalledIntegrationRunsAndReconnectsAfterProLapses(t *testing.T) {
	c := newConnection(t, google)
	c.user.GrantPro(t, new(c.server.Clock.Now().Add(time.Hour)))
	c.advanceClock(t, day)

	c.user.Authorize(t, c.project, google, account)
	c.exportItem(t)

	assert.False(t, c.user.ListIntegrations(t, c.project).HasEntitlement)
	c.user.BeginAuthorization(t, c.project, outlook).RequireProblem(t, http.StatusForbidden, "pro_required")
}

func TestProviderWithoutCredentialsIsUnavailable(t *testing.T) {
	owner, project := newProProject(t, testserver.WithConfig(func(c *config.Config) { c.Integrations.Google = provider.Credentials{} }))

	response := owner.BeginAuthorization(t, project, google)

	response.RequireProblem(t, http.StatusConflict, "provider_not_configured")
	assert.Equal(t, api.IntegrationProviderStatus{Kind: google, IsPermitted: true}, owner.ListIntegrations(t, project).Providers[0])
}

func TestAuthorizationEndsOnlyInApp(t *testing.T) {
	owner, project := newProProject(t)

	response := owner.Send(t, http.MethodPost, testserver.GetProjectPath(project)+"/integration-authorizations", JSON{"kind": google, "returnUrl": "https://example.com/"})

	response.RequireFieldError(t, "returnUrl")
}

func TestConsentAloneInstallsNothing(t *testing.T) {
	owner, project := newProProject(t)

	owner.SubmitConsent(t, project, google, account, fakeoauth.DecisionAllow)

	assert.Empty(t, owner.ListIntegrations(t, project).Integrations)
}

func TestDeniedConsentReturnsToAppWithError(t *testing.T) {
	owner, project := newProProject(t)

	result := owner.SubmitConsent(t, project, google, account, fakeoauth.DecisionDeny)

	assert.Equal(t, "access_denied", result.Get("error"))
}

func TestMalformedStateReturnsToAppWithError(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := server.Anonymous().SendToURL(t, http.MethodGet, server.URL+"/oauth/callback?code=x&state=%00%ff", nil)

	assert.Equal(t, "tercet://oauth-complete?error=authorization_invalid", response.Header.Get("Location"))
}

func TestStateIsSingleUse(t *testing.T) {
	owner, project := newProProject(t)
	result := owner.SubmitConsent(t, project, google, account, fakeoauth.DecisionAllow)
	owner.CompleteAuthorization(t, project, result).RequireSuccess(t)

	response := owner.CompleteAuthorization(t, project, result)

	response.RequireProblem(t, http.StatusConflict, "authorization_invalid")
}

func TestStateExpires(t *testing.T) {
	owner, project := newProProject(t)
	result := owner.SubmitConsent(t, project, google, account, fakeoauth.DecisionAllow)
	owner.Server.Clock.Advance(15 * time.Minute)

	response := owner.CompleteAuthorization(t, project, result)

	response.RequireProblem(t, http.StatusConflict, "authorization_invalid")
}

func TestOnlyUserWhoBeganAuthorizationCompletesIt(t *testing.T) {
	owner, project := newProProject(t)
	contributor := addInstaller(t, owner, project)
	result := owner.SubmitConsent(t, project, google, account, fakeoauth.DecisionAllow)

	response := contributor.CompleteAuthorization(t, project, result)

	response.RequireProblem(t, http.StatusConflict, "authorization_invalid")
	owner.CompleteAuthorization(t, project, result).RequireSuccess(t)
}

func TestGrantIsBoundToItsState(t *testing.T) {
	owner, project := newProProject(t)
	contributor := addInstaller(t, owner, project)
	result := contributor.SubmitConsent(t, project, google, "luis@example.com", fakeoauth.DecisionAllow)
	result.Set("grant", owner.SubmitConsent(t, project, google, account, fakeoauth.DecisionAllow).Get("grant"))

	response := contributor.CompleteAuthorization(t, project, result)

	response.RequireProblem(t, http.StatusConflict, "authorization_invalid")
}

func TestPartialConsentIsRefused(t *testing.T) {
	owner, project := newProProject(t)
	result := owner.SubmitConsent(t, project, google, account, fakeoauth.DecisionAllowFirstScope)

	response := owner.CompleteAuthorization(t, project, result)

	response.RequireProblem(t, http.StatusConflict, "scope_missing")
}

func TestPermissionIsCheckedAgainOnCompletion(t *testing.T) {
	owner, project := newProProject(t)
	contributor := addInstaller(t, owner, project)
	result := contributor.SubmitConsent(t, project, google, account, fakeoauth.DecisionAllow)
	owner.UpdateMember(t, project, contributor, JSON{"canInstallIntegrations": false})

	response := contributor.CompleteAuthorization(t, project, result)

	response.RequireProblem(t, http.StatusForbidden, "permission_denied")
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

func TestRemovingMemberDisconnectsThemAndKeepsTheirEvents(t *testing.T) {
	owner := newConnection(t, google)
	contributor := owner.connectContributor(t)
	contributor.exportItem(t)
	preview := testserver.Request[api.RemovalPreview](t, owner.user, http.MethodGet, testserver.GetMemberPath(owner.project, contributor.user)+"/removal-preview", nil)

	owner.user.RemoveMember(t, owner.project, contributor.user)
	owner.advanceClock(t, maxRetryDelay)

	assert.Equal(t, 1, preview.IntegrationCount)
	assert.Len(t, owner.user.ListIntegrations(t, owner.project).Integrations, 1)
	assert.Len(t, contributor.listEvents(), 1)
}
