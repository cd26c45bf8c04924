package testserver

import (
	"net/http"
	"testing"

	"tercet/server/internal/api"
)

// GetQuickNotePath returns the API path of a quick note.
func GetQuickNotePath(note api.QuickNote) string {
	return "/quick-notes/" + note.ID.String()
}

// CreateQuickNote creates a quick note from the given request properties.
func (c *Client) CreateQuickNote(t testing.TB, project api.Project, fields JSON) api.QuickNote {
	t.Helper()
	return SendRequest[api.QuickNote](t, c, http.MethodPost, GetProjectPath(project)+"/quick-notes", fields)
}

// GetQuickNote returns the current state of a quick note.
func (c *Client) GetQuickNote(t testing.TB, note api.QuickNote) api.QuickNote {
	t.Helper()
	return SendRequest[api.QuickNote](t, c, http.MethodGet, GetQuickNotePath(note), nil)
}

// UpdateQuickNote changes a quick note, and returns its new state.
func (c *Client) UpdateQuickNote(t testing.TB, note api.QuickNote, changes JSON) api.QuickNote {
	t.Helper()
	return SendRequest[api.QuickNote](t, c, http.MethodPatch, GetQuickNotePath(note), changes)
}

// ListQuickNotes returns the first page of a project's quick notes.
func (c *Client) ListQuickNotes(t testing.TB, project api.Project) []api.QuickNoteSummary {
	t.Helper()
	return SendRequest[api.QuickNotePage](t, c, http.MethodGet, GetProjectPath(project)+"/quick-notes", nil).Data
}
