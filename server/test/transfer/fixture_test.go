package transfer_test

import (
	"testing"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

type fixture struct {
	server             *testserver.Server
	owner, contributor *testserver.Client
	project            api.Project
	path               string
}

// newFixture returns a private project with an owner in Madrid, and a contributor named Luis Ortega.
func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t, testserver.JSON{"displayName": "Ana Moreno", "timeZone": "Europe/Madrid"})
	contributor := server.CreateUser(t, testserver.JSON{"displayName": "Luis Ortega"})
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate, contributor)
	return fixture{server: server, owner: owner, contributor: contributor, project: project, path: testserver.GetProjectPath(project)}
}

func sendFile(t *testing.T, client *testserver.Client, path, content string, options ...testserver.RequestOption) testserver.Response {
	t.Helper()
	body, contentType := testserver.EncodeFileUpload(t, "import", []byte(content))
	return client.Send(t, "POST", path, body, append(options, contentType)...)
}

func (f fixture) importFile(t *testing.T, content string) {
	t.Helper()
	sendFile(t, f.owner, f.path+"/imports", content).RequireSuccess(t)
}

func (f fixture) previewFile(t *testing.T, content string) api.ImportPreview {
	t.Helper()
	return testserver.DecodeBody[api.ImportPreview](t, sendFile(t, f.owner, f.path+"/import-previews", content).RequireSuccess(t))
}

func downloadText(t *testing.T, client *testserver.Client, path string) string {
	t.Helper()
	return string(client.Send(t, "GET", path, nil).RequireSuccess(t).Body)
}
