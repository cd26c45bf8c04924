package permissions_test

import (
	"testing"

	"tercet/server/internal/api"
	"tercet/server/internal/integration"
	"tercet/server/test/fakeoauth"
	"tercet/server/test/testserver"
)

const installedKind = api.IntegrationProviderGoogleCalendar

// permitCreator lets the creator, and no other contributor, install integrations.
func permitCreator(t *testing.T, f *fixture) {
	f.owner.GrantPro(t, nil)
	f.owner.UpdateMember(t, f.project, f.creator, testserver.JSON{"canInstallIntegrations": true})
}

// installForCreator connects an account that is named after the creator, as its default calendar is.
func installForCreator(t *testing.T, f *fixture) api.Integration {
	permitCreator(t, f)
	return f.creator.Authorize(t, f.project, installedKind, f.creator.Email)
}

func sendToIntegration(method, suffix string, body any) func(*testing.T, *fixture) request {
	return func(t *testing.T, f *fixture) request {
		return request{method: method, path: testserver.GetIntegrationPath(installForCreator(t, f)) + suffix, body: body}
	}
}

func allowInstaller(status int) statuses {
	return statuses{403, status, 404, 404, 404, 404, 404}
}

func allowInstallerAndOwner(status int) statuses {
	return statuses{status, status, 404, 404, 404, 404, 404}
}

var integrationCases = []permissionCase{
	{"getSubscription", allowEveryone(200), sendTo("GET", "/subscription", nil)},
	{"createCheckout", allowEveryone(409), sendTo("POST", "/subscription/checkouts", testserver.JSON{"plan": "yearly"})},

	{"listIntegrations", allowMembers(200), sendToProject("GET", "/integrations", nil)},
	{"beginAuthorization", statuses{200, 200, 403, 403, 404, 404, 404}, func(t *testing.T, f *fixture) request {
		permitCreator(t, f)
		body := testserver.JSON{"kind": installedKind, "returnUrl": integration.AppReturnURL}
		return sendToProject("POST", "/integration-authorizations", body)(t, f)
	}},
	{"completeAuthorization", statuses{409, 200, 409, 409, 404, 404, 404}, func(t *testing.T, f *fixture) request {
		permitCreator(t, f)
		result := f.creator.SubmitConsent(t, f.project, installedKind, f.creator.Email, fakeoauth.DecisionAllow)
		body := testserver.JSON{"state": result.Get("state"), "grant": result.Get("grant")}
		return sendToProject("POST", "/integration-authorizations/complete", body)(t, f)
	}},
	{"listIntegrationTargets", allowInstaller(200), sendToIntegration("GET", "/targets", nil)},
	{"createIntegrationTarget", allowInstaller(201), sendToIntegration("POST", "/targets", testserver.JSON{"name": "Spring Fair"})},
	{"configureIntegration", allowInstaller(200), sendToIntegration("PUT", "/target", testserver.JSON{"targetId": "primary"})},
	{"syncIntegration", allowInstallerAndOwner(200), sendToIntegration("POST", "/sync", nil)},
	{"disconnectIntegration", allowInstallerAndOwner(204), sendToIntegration("DELETE", "", nil)},
}
