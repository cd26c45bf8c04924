package quicknotes_test

import (
	"net/http"
	"testing"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

type JSON = testserver.JSON

// fixture is a private project in which author writes notes.
type fixture struct {
	server  *testserver.Server
	project api.Project

	projectOwner, author, listed, member, visitor *testserver.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.New(t)
	f := fixture{
		server:       server,
		projectOwner: server.CreateUser(t),
		author:       server.CreateUser(t),
		listed:       server.CreateUser(t),
		member:       server.CreateUser(t),
		visitor:      server.NewAnonymousClient(),
	}
	f.project = f.projectOwner.CreateProject(t, api.ProjectVisibilityPrivate, f.author, f.listed, f.member)
	return f
}

// createNote creates a note of author's, on which listed is a listed contributor.
func (f fixture) createNote(t *testing.T, viewScope, editScope string) api.QuickNote {
	t.Helper()
	return f.author.CreateQuickNote(t, f.project, JSON{
		"title":       "Handbook",
		"contentHtml": "<p>Arrive by eight</p>",
		"viewScope":   viewScope,
		"editScope":   editScope,
		"editorIds":   []any{f.listed.ID},
	})
}

func getSharedPath(note api.QuickNote) string {
	return "/shared-notes/" + *note.ShareToken
}

func (f fixture) getLinkStatus(t *testing.T, note api.QuickNote) int {
	t.Helper()
	return f.visitor.Send(t, http.MethodGet, getSharedPath(note), nil).Status
}

// saveText replaces the content of a note's current version, through the link for the visitor.
func (f fixture) saveText(t *testing.T, client *testserver.Client, note api.QuickNote, text string) testserver.Response {
	t.Helper()
	path := testserver.GetQuickNotePath(note)
	if client == f.visitor {
		path = getSharedPath(note)
	}
	version := f.author.GetQuickNote(t, note).Version
	return client.Send(t, http.MethodPatch, path, JSON{"version": version, "contentHtml": "<p>" + text + "</p>"})
}

func sendPatch(t *testing.T, client *testserver.Client, note api.QuickNote, changes JSON) testserver.Response {
	t.Helper()
	return client.Send(t, http.MethodPatch, testserver.GetQuickNotePath(note), changes)
}
