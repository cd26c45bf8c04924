package quicknotes_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

type permission string

const (
	none permission = "none"
	view permission = "view"
	edit permission = "edit"
)

func TestEveryViewScopeEditScopeAndRole(t *testing.T) {
	f := newFixture(t)
	nonMember := f.server.CreateUser(t)
	roleNames := []string{"author", "listed", "member", "project owner", "non-member", "visitor"}
	clients := []*testserver.Client{f.author, f.listed, f.member, f.projectOwner, nonMember, f.visitor}
	expectedPermissions := map[[2]string][]permission{
		{"contributors", "owner"}:  {edit, view, none, none, none, none},
		{"contributors", "listed"}: {edit, edit, none, none, none, none},
		{"project", "owner"}:       {edit, view, view, view, none, none},
		{"project", "listed"}:      {edit, edit, view, view, none, none},
		{"link", "owner"}:          {edit, view, view, view, none, view},
		{"link", "listed"}:         {edit, edit, view, view, none, view},
		{"link", "link"}:           {edit, edit, edit, edit, none, edit},
	}
	readStatuses := map[permission]int{none: http.StatusNotFound, view: http.StatusOK, edit: http.StatusOK}
	writeStatuses := map[permission]int{none: http.StatusNotFound, view: http.StatusForbidden, edit: http.StatusOK}

	for scopes, permissions := range expectedPermissions {
		note := f.createNote(t, scopes[0], scopes[1])
		for index, client := range clients {
			t.Run("view "+scopes[0]+", edit "+scopes[1]+", "+roleNames[index], func(t *testing.T) {
				expected, path := permissions[index], testserver.GetQuickNotePath(note)
				if client == f.visitor {
					path = getSharedPath(note)
				}

				assert.Equal(t, readStatuses[expected], client.Send(t, http.MethodGet, path, nil).Status, "read")
				assert.Equal(t, writeStatuses[expected], f.saveText(t, client, note, roleNames[index]).Status, "save")
				assert.Equal(t, expected == edit, f.author.GetQuickNote(t, note).Excerpt == roleNames[index], "stored")
				if client == f.visitor || client == nonMember {
					return
				}
				isListed := slices.ContainsFunc(client.ListQuickNotes(t, f.project), func(row api.QuickNoteSummary) bool { return row.ID == note.ID })
				assert.Equal(t, expected != none, isListed, "list")
				assert.Equal(t, writeStatuses[expected], client.Send(t, http.MethodGet, path+"/versions", nil).Status, "history")
				assert.Equal(t, writeStatuses[expected], sendPatch(t, client, note, JSON{"addTagIds": []any{}}).Status, "tags")
			})
		}
	}
}

func TestLinkEditingRequiresLinkViewing(t *testing.T) {
	f := newFixture(t)
	for _, viewScope := range []string{"contributors", "project"} {
		scopes := JSON{"viewScope": viewScope, "editScope": "link"}

		f.author.Send(t, http.MethodPost, testserver.GetProjectPath(f.project)+"/quick-notes", scopes).RequireFieldError(t, "editScope")
		sendPatch(t, f.author, f.createNote(t, "link", "link"), scopes).RequireFieldError(t, "editScope")
	}
}

func TestNewNoteFollowsProjectVisibility(t *testing.T) {
	f := newFixture(t)
	transparentProject := f.author.CreateProject(t, api.ProjectVisibilityTransparent)

	privateNote := f.author.CreateQuickNote(t, f.project, JSON{})
	transparentNote := f.author.CreateQuickNote(t, transparentProject, JSON{})

	assert.Equal(t, api.QuickNoteViewScopeContributors, privateNote.ViewScope)
	assert.Equal(t, api.QuickNoteViewScopeProject, transparentNote.ViewScope)
	assert.Equal(t, api.QuickNoteEditScopeOwner, transparentNote.EditScope)
}

func TestOnlyNoteOwnerChangesPermissionsOrDeletes(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "link")

	for _, client := range []*testserver.Client{f.listed, f.projectOwner} {
		for _, changes := range []JSON{{"viewScope": "contributors"}, {"editScope": "owner"}, {"editorIds": []any{}}} {
			sendPatch(t, client, note, changes).RequireProblem(t, http.StatusForbidden, "permission_denied")
		}
		client.Send(t, http.MethodDelete, testserver.GetQuickNotePath(note), nil).RequireProblem(t, http.StatusForbidden, "permission_denied")
	}

	assert.Equal(t, note, f.author.GetQuickNote(t, note))
}

func TestProjectOwnerCanResetOrTurnOffAnyLink(t *testing.T) {
	f := newFixture(t)
	for _, changes := range []JSON{{"shareToken": strings.Repeat("a", 64)}, {"viewScope": "project"}} {
		note := f.createNote(t, "link", "link")

		sendPatch(t, f.listed, note, changes).RequireProblem(t, http.StatusForbidden, "permission_denied")
		f.projectOwner.UpdateQuickNote(t, note, changes)

		assert.Equal(t, http.StatusNotFound, f.getLinkStatus(t, note))
	}
}

func TestProjectOwnerCannotTurnOnLink(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "project", "owner")

	sendPatch(t, f.projectOwner, note, JSON{"viewScope": "link"}).RequireProblem(t, http.StatusForbidden, "permission_denied")
}

func TestMembersSeeShareTokenOnlyWhileLinkIsOn(t *testing.T) {
	f := newFixture(t)

	assert.Nil(t, f.member.GetQuickNote(t, f.createNote(t, "project", "owner")).ShareToken)
	assert.NotNil(t, f.member.GetQuickNote(t, f.createNote(t, "link", "owner")).ShareToken)
}

func TestSearchStaysWithinEachNotesPermission(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "contributors", "owner")
	searchNotes := func(client *testserver.Client) []api.SearchHit {
		return testserver.SendRequest[api.SearchResults](t, client, http.MethodGet, "/search?query=EIGHT", nil).QuickNotes.Data
	}

	assert.Equal(t, []api.SearchHit{{ID: note.ID, ProjectID: f.project.ID, Title: "Handbook", Excerpt: "Arrive by eight"}}, searchNotes(f.listed))
	assert.Empty(t, searchNotes(f.projectOwner))
}
