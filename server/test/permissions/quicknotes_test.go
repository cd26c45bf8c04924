package permissions_test

import (
	"testing"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

// createListedNote creates a note at version 2 that creator owns and assignee can edit.
func createListedNote(t *testing.T, f *fixture) api.QuickNote {
	t.Helper()
	note := f.creator.CreateQuickNote(t, f.project, testserver.JSON{"title": privateText, "editScope": "listed", "editorIds": []any{f.assignee.ID}})
	return f.assignee.UpdateQuickNote(t, note, testserver.JSON{"version": 1, "contentHtml": privateText})
}

func sendToNewNote(method, suffix string, body any) func(*testing.T, *fixture) request {
	return func(t *testing.T, f *fixture) request {
		return request{method: method, path: testserver.GetQuickNotePath(createListedNote(t, f)) + suffix, body: body}
	}
}

func sendToNewLink(method, suffix string, body any) func(*testing.T, *fixture) request {
	return func(t *testing.T, f *fixture) request {
		note := f.creator.CreateQuickNote(t, f.project, testserver.JSON{"viewScope": "link"})
		return request{method: method, path: "/shared-notes/" + *note.ShareToken + suffix, body: body}
	}
}

// The project owner has no right to a note that is not shared with them.
var allowNoteEditors = statuses{404, 200, 200, 404, 404, 404, 404}

var quickNoteCases = []permissionCase{
	{"listQuickNotes", allowMembers(200), func(t *testing.T, f *fixture) request {
		createListedNote(t, f)
		return sendToProject("GET", "/quick-notes", nil)(t, f)
	}},
	{"createQuickNote", allowMembers(201), sendToProject("POST", "/quick-notes", testserver.JSON{})},
	{"getQuickNote", allowNoteEditors, sendToNewNote("GET", "", nil)},
	{"updateQuickNote", allowNoteEditors, sendToNewNote("PATCH", "", testserver.JSON{"version": 2, "title": "Plan"})},
	{"updateQuickNote", statuses{404, 200, 403, 404, 404, 404, 404}, sendToNewNote("PATCH", "", testserver.JSON{"viewScope": "link"})},
	{"deleteQuickNote", statuses{404, 204, 403, 404, 404, 404, 404}, sendToNewNote("DELETE", "", nil)},
	{"listQuickNoteVersions", allowNoteEditors, sendToNewNote("GET", "/versions", nil)},
	{"getQuickNoteVersion", allowNoteEditors, sendToNewNote("GET", "/versions/1", nil)},
	{"restoreQuickNoteVersion", allowNoteEditors, sendToNewNote("POST", "/versions/1/restore", nil)},

	// A session token adds nothing to what the link allows.
	{"getSharedNote", allowEveryone(200), sendToNewLink("GET", "", nil)},
	{"getSharedNoteStatus", allowEveryone(200), sendToNewLink("GET", "/status", nil)},
	{"updateSharedNote", allowEveryone(403), sendToNewLink("PATCH", "", testserver.JSON{"version": 1, "title": "Plan"})},
}
