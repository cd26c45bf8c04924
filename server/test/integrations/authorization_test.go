package integrations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/test/fakeoauth"
	"tercet/server/test/testserver"
)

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

	response := server.NewAnonymousClient().SendToURL(t, http.MethodGet, server.URL+"/oauth/callback?code=x&state=%00%ff", nil)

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
