package quicknotes_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/test/testserver"
)

func (f fixture) openPage(t *testing.T, shareToken string) testserver.Response {
	t.Helper()
	return f.visitor.SendToURL(t, http.MethodGet, f.server.URL+"/n/"+shareToken, nil)
}

func TestVisitorLearnsOnlyTitleAndContent(t *testing.T) {
	f := newFixture(t)

	response := f.visitor.Send(t, http.MethodGet, getSharedPath(f.createNote(t, "link", "owner")), nil)

	assert.JSONEq(t, `{"title": "Handbook", "contentHtml": "<p>Arrive by eight</p>", "version": 1, "canEdit": false}`, string(response.Body))
}

func TestLinkThatWasTurnedOffStaysInvalidWhenSharedAgain(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "link")

	f.author.UpdateQuickNote(t, note, JSON{"viewScope": "project"})
	reshared := f.author.UpdateQuickNote(t, note, JSON{"viewScope": "link"})

	assert.Equal(t, http.StatusNotFound, f.getLinkStatus(t, note))
	assert.Equal(t, http.StatusOK, f.getLinkStatus(t, reshared))
}

func TestShortShareTokenIsRefused(t *testing.T) {
	f := newFixture(t)

	sendPatch(t, f.author, f.createNote(t, "link", "owner"), JSON{"shareToken": "guessable"}).RequireFieldError(t, "shareToken")
}

func TestLinkEditsAreRateLimited(t *testing.T) {
	f := newFixture(t)
	path := getSharedPath(f.createNote(t, "link", "link"))
	unchanged := JSON{"version": 1}
	for range 120 {
		f.visitor.Send(t, http.MethodPatch, path, unchanged).RequireSuccess(t)
	}

	refused := f.visitor.Send(t, http.MethodPatch, path, unchanged)

	refused.RequireProblem(t, http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "60", refused.Header.Get("Retry-After"))
	f.server.Clock.Advance(time.Minute)
	f.visitor.Send(t, http.MethodPatch, path, unchanged).RequireSuccess(t)
}

func TestSharePageShowsNoteWithoutScript(t *testing.T) {
	f := newFixture(t)

	page := f.openPage(t, *f.createNote(t, "link", "owner").ShareToken).RequireSuccess(t)

	assert.Contains(t, string(page.Body), "<h1>Handbook</h1>")
	assert.Contains(t, string(page.Body), "<p>Arrive by eight</p>")
	assert.NotContains(t, string(page.Body), f.project.Name)
}

func TestSharePageEscapesTitle(t *testing.T) {
	f := newFixture(t)
	note := f.author.CreateQuickNote(t, f.project, JSON{"title": "</script></title><img src=x>", "viewScope": "link"})

	page := f.openPage(t, *note.ShareToken).RequireSuccess(t)

	assert.NotContains(t, string(page.Body), "<img")
}

func TestSharePageKeepsItsURLSecret(t *testing.T) {
	f := newFixture(t)

	header := f.openPage(t, *f.createNote(t, "link", "owner").ShareToken).Header

	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Contains(t, header.Get("X-Robots-Tag"), "noindex")
	assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
	assert.NotContains(t, header.Get("Content-Security-Policy"), "unsafe")
}

func TestServerServesEveryFileOfSharePage(t *testing.T) {
	f := newFixture(t)
	page := f.openPage(t, *f.createNote(t, "link", "owner").ShareToken)

	references := regexp.MustCompile(`(?:src|href)="([^"]+)"`).FindAllStringSubmatch(string(page.Body), -1)

	require.Len(t, references, 3)
	for _, reference := range references {
		f.visitor.SendToURL(t, http.MethodGet, f.server.URL+strings.TrimPrefix(reference[1], ".."), nil).RequireSuccess(t)
	}
}

func TestEveryBadLinkGetsTheSamePage(t *testing.T) {
	f := newFixture(t)
	expected := f.openPage(t, strings.Repeat("0", 64))
	reset, deleted := f.createNote(t, "link", "owner"), f.createNote(t, "link", "owner")
	f.author.UpdateQuickNote(t, reset, JSON{"shareToken": strings.Repeat("1", 64)})
	f.author.Send(t, http.MethodDelete, testserver.GetQuickNotePath(deleted), nil).RequireSuccess(t)
	unshared := f.createNote(t, "project", "owner")

	for _, shareToken := range []string{*reset.ShareToken, *deleted.ShareToken, *unshared.ShareToken, "cut", "%00%ff", ""} {
		page := f.openPage(t, shareToken)

		assert.Equal(t, http.StatusNotFound, page.Status)
		assert.Equal(t, string(expected.Body), string(page.Body))
	}
	assert.Contains(t, string(expected.Body), "This note isn’t available")
}

func TestDeletedProjectsLinksStopWorking(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "owner")

	f.projectOwner.DeleteProject(t, f.project)

	assert.Equal(t, http.StatusNotFound, f.getLinkStatus(t, note))
}

func TestShareTokenIsNotLogged(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "owner")
	var log bytes.Buffer
	f.server.App.Logger = slog.New(slog.NewTextHandler(&log, &slog.HandlerOptions{Level: slog.LevelDebug}))

	for _, path := range []string{"/n/" + *note.ShareToken, "/api/v1" + getSharedPath(note), "/api/v1" + getSharedPath(note) + "/unknown"} {
		f.server.App.Router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil))
	}

	assert.Contains(t, log.String(), "shareToken")
	assert.NotContains(t, log.String(), *note.ShareToken)
}

func TestReplayedLinkEditDoesNotOverwriteLaterEdit(t *testing.T) {
	f := newFixture(t)
	note, key := f.createNote(t, "link", "link"), testserver.WithNewIdempotencyKey()
	f.visitor.Send(t, http.MethodPatch, getSharedPath(note), JSON{"version": 1, "title": "Visitor"}, key).RequireSuccess(t)
	f.author.UpdateQuickNote(t, note, JSON{"version": 2, "title": "Author"})

	f.visitor.Send(t, http.MethodPatch, getSharedPath(note), JSON{"version": 3, "title": "Visitor"}, key).RequireSuccess(t)

	assert.Equal(t, "Author", f.author.GetQuickNote(t, note).Title)
}
