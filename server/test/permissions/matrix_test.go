package permissions_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "tercet/server/api"
	"tercet/server/test/testserver"
)

// statuses holds the expected HTTP status for each role of the fixture.
type statuses struct {
	owner, creator, assignee, contributor, invitee, removed, nonMember int
}

type request struct {
	method  string
	path    string
	body    any
	options []testserver.RequestOption
}

// permissionCase sends one operation's request as every role, on one fixture. The refused roles go
// first and the owner last, so a success may use up the target.
type permissionCase struct {
	operationID string
	expected    statuses
	// prepare runs before each role's request, and creates whatever the request targets.
	prepare func(t *testing.T, f *fixture) request
}

var matrix = slices.Concat(accountCases, projectCases, itemCases, quickNoteCases, integrationCases, importExportCases)

func allowEveryone(status int) statuses {
	return statuses{status, status, status, status, status, status, status}
}

func allowMembers(status int) statuses {
	return statuses{status, status, status, status, 404, 404, 404}
}

func allowOwner(status int) statuses {
	return statuses{status, 403, 403, 403, 404, 404, 404}
}

func allowItemViewers(status int) statuses {
	return statuses{status, status, status, 404, 404, 404, 404}
}

func allowItemCreatorAndOwner(status int) statuses {
	return statuses{status, status, 403, 404, 404, 404, 404}
}

// sendTo is the prepare function of a request to a fixed path.
func sendTo(method, path string, body any) func(*testing.T, *fixture) request {
	return func(*testing.T, *fixture) request { return request{method: method, path: path, body: body} }
}

// sendToProject is the prepare function of a request to a path under the fixture's project.
func sendToProject(method, suffix string, body any) func(*testing.T, *fixture) request {
	return func(_ *testing.T, f *fixture) request {
		return request{method: method, path: testserver.GetProjectPath(f.project) + suffix, body: body}
	}
}

func TestMatrixCoversEveryOperation(t *testing.T) {
	document, err := contract.Load()
	require.NoError(t, err)

	var missingIDs []string
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if !slices.ContainsFunc(matrix, func(c permissionCase) bool { return c.operationID == operation.OperationID }) {
				missingIDs = append(missingIDs, operation.OperationID)
			}
		}
	}

	assert.Empty(t, missingIDs, "operations without a permission case")
}

func TestPermissionMatrix(t *testing.T) {
	server := testserver.New(t)
	for _, testCase := range matrix {
		t.Run(testCase.operationID, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, server)
			for _, tested := range f.listRoles(testCase.expected) {
				checkRole(t, f, testCase, tested)
			}
		})
	}
}

func checkRole(t *testing.T, f *fixture, testCase permissionCase, tested role) {
	t.Helper()
	sent := testCase.prepare(t, f)
	versionBefore := f.getProjectVersion(t)
	checkOperation := func(outgoing *http.Request) {
		require.Equal(t, testCase.operationID, testserver.FindOperationID(t, outgoing))
	}

	response := tested.client.Send(t, sent.method, sent.path, sent.body, append(sent.options, checkOperation)...)

	assert.Equal(t, tested.expectedStatus, response.Status, "status for %s: %s", tested.name, response.Body)
	if response.Status >= http.StatusBadRequest {
		assert.Equal(t, versionBefore, f.getProjectVersion(t), "the refused request of %s changed the project", tested.name)
	}
	for _, hiddenText := range tested.hiddenTexts {
		assert.NotContains(t, string(response.Body), hiddenText, "response to %s", tested.name)
	}
}
