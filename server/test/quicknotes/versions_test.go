package quicknotes_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

// listVersionExcerpts returns the text of each earlier version, newest first.
func (f fixture) listVersionExcerpts(t *testing.T, note api.QuickNote) []string {
	t.Helper()
	var excerpts []string
	for cursor, hasMore := "", true; hasMore; hasMore = cursor != "" {
		page := testserver.SendRequest[api.QuickNoteVersionPage](t, f.author, http.MethodGet, testserver.GetQuickNotePath(note)+"/versions?cursor="+cursor, nil)
		for _, version := range page.Data {
			excerpts = append(excerpts, version.Excerpt)
		}
		cursor, _ = page.NextCursor.Get()
	}
	return excerpts
}

func TestTextThatVisitorErasedCanBeRestored(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "link")
	f.saveText(t, f.visitor, note, "Erased").RequireSuccess(t)

	restored := testserver.SendRequest[api.QuickNote](t, f.listed, http.MethodPost, testserver.GetQuickNotePath(note)+"/versions/1/restore", nil)

	assert.Equal(t, note.ContentHTML, restored.ContentHTML)
	assert.Equal(t, 3, restored.Version)
	assert.Equal(t, []string{"Erased", "Arrive by eight"}, f.listVersionExcerpts(t, note))
}

func TestVersionNamesItsAuthorAndLength(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "link")
	f.saveText(t, f.visitor, note, "Café").RequireSuccess(t)
	f.saveText(t, f.listed, note, "Third").RequireSuccess(t)

	versions := testserver.SendRequest[api.QuickNoteVersionPage](t, f.author, http.MethodGet, testserver.GetQuickNotePath(note)+"/versions", nil).Data

	assert.Nil(t, versions[0].Author)
	assert.Equal(t, 4, versions[0].TextLength)
	assert.Equal(t, f.author.ID, versions[1].Author.ID)
}

func TestViewerCannotReadOrRestoreVersion(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "project", "listed")
	f.saveText(t, f.listed, note, "Second").RequireSuccess(t)
	path := testserver.GetQuickNotePath(note) + "/versions/1"

	f.member.Send(t, http.MethodGet, path, nil).RequireProblem(t, http.StatusForbidden, "permission_denied")
	f.member.Send(t, http.MethodPost, path+"/restore", nil).RequireProblem(t, http.StatusForbidden, "permission_denied")
}

func TestContinuousTypingIsArchivedAtIntervals(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "project", "owner")
	f.saveText(t, f.author, note, "Arrive by eight, 1").RequireSuccess(t)
	f.saveText(t, f.author, note, "Arrive by eight, 12").RequireSuccess(t)

	f.server.Clock.Advance(10 * time.Minute)
	f.saveText(t, f.author, note, "Arrive by eight, 123").RequireSuccess(t)

	assert.Equal(t, []string{"Arrive by eight, 12"}, f.listVersionExcerpts(t, note))
}

func TestTypingTitleOfNoteWithoutContentIsNotArchived(t *testing.T) {
	f := newFixture(t)
	note := f.author.CreateQuickNote(t, f.project, JSON{"title": "Hand"})

	f.author.UpdateQuickNote(t, note, JSON{"version": note.Version, "title": "Handbook"})

	assert.Empty(t, f.listVersionExcerpts(t, note))
}

func TestOwnLargeDeletionIsArchived(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "project", "owner")

	f.saveText(t, f.author, note, "").RequireSuccess(t)

	assert.Equal(t, []string{"Arrive by eight"}, f.listVersionExcerpts(t, note))
}

func TestVisitorsTextIsArchivedWhenAnotherVisitorOverwritesIt(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "link")
	f.saveText(t, f.visitor, note, "Bring a tent").RequireSuccess(t)

	f.saveText(t, f.visitor, note, "Unrelated text that is longer").RequireSuccess(t)

	assert.Contains(t, f.listVersionExcerpts(t, note), "Bring a tent")
}

func TestVisitorCannotEvictMembersVersionFromHistory(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "link")

	for index := range 55 {
		f.saveText(t, f.visitor, note, fmt.Sprint("Filler text number ", index)).RequireSuccess(t)
		f.saveText(t, f.visitor, note, "").RequireSuccess(t)
	}

	excerpts := f.listVersionExcerpts(t, note)
	assert.Len(t, excerpts, 51)
	assert.Contains(t, excerpts, "Arrive by eight")
}
