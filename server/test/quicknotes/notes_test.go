package quicknotes_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func TestStaleSaveIsRefusedAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "project", "listed")
	f.saveText(t, f.listed, note, "Newer").RequireSuccess(t)

	response := sendPatch(t, f.author, note, JSON{"version": note.Version, "contentHtml": "<p>Stale</p>"})

	response.RequireProblem(t, http.StatusConflict, "version_conflict")
	assert.Equal(t, "<p>Newer</p>", f.author.GetQuickNote(t, note).ContentHTML)
}

func TestOnlyOneOfConcurrentSavesSucceeds(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "project", "owner")

	statuses := make([]int, 3)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() {
			statuses[index] = sendPatch(t, f.author, note, JSON{"version": note.Version, "title": uuid.NewString()}).Status
		})
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestSaveRequiresVersion(t *testing.T) {
	f := newFixture(t)

	sendPatch(t, f.author, f.createNote(t, "project", "owner"), JSON{"contentHtml": ""}).RequireFieldError(t, "version")
}

func TestReplayedSaveIsNoConflict(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "project", "owner")
	key := testserver.WithNewIdempotencyKey()
	save := JSON{"version": note.Version, "title": "Renamed"}

	first := testserver.SendRequest[api.QuickNote](t, f.author, http.MethodPatch, testserver.GetQuickNotePath(note), save, key)
	replay := testserver.SendRequest[api.QuickNote](t, f.author, http.MethodPatch, testserver.GetQuickNotePath(note), save, key)

	assert.Equal(t, first, replay)
}

func TestEveryWriteIsSanitized(t *testing.T) {
	f := newFixture(t)
	unsafeText := `Safe<script>alert(1)</script>`
	note := f.author.CreateQuickNote(t, f.project, JSON{"contentHtml": unsafeText, "viewScope": "link", "editScope": "link"})
	assert.Equal(t, "Safe", note.ContentHTML)

	for _, client := range []*testserver.Client{f.author, f.visitor} {
		f.saveText(t, client, note, unsafeText).RequireSuccess(t)

		assert.Equal(t, "<p>Safe</p>", f.author.GetQuickNote(t, note).ContentHTML)
	}
}

func TestContentLimitIsOneMebibyte(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "project", "owner")
	largestText := "a" + strings.Repeat("é", (1<<20-len("<p>a</p>"))/2)

	f.saveText(t, f.author, note, largestText).RequireSuccess(t)
	fieldError := f.saveText(t, f.author, note, largestText+"a").RequireFieldError(t, "contentHtml")

	assert.Equal(t, "too_long", fieldError.Code)
}

func TestNoteAtLimitCanBeRenamedWithItsStoredContent(t *testing.T) {
	f := newFixture(t)
	largestContent := "<p>" + strings.Repeat("'", 1<<20-len("<p></p>")) + "</p>"
	note := f.author.CreateQuickNote(t, f.project, JSON{"contentHtml": largestContent})

	renamed := f.author.UpdateQuickNote(t, note, JSON{"version": note.Version, "title": "Renamed", "contentHtml": note.ContentHTML})

	assert.Equal(t, "Renamed", renamed.Title)
}

func TestListPagesByMostRecentEdit(t *testing.T) {
	f := newFixture(t)
	oldest := f.createNote(t, "project", "owner")
	for range 50 {
		f.author.CreateQuickNote(t, f.project, JSON{})
	}
	f.server.Clock.Advance(time.Minute)
	f.saveText(t, f.author, oldest, "Edited").RequireSuccess(t)
	path := testserver.GetProjectPath(f.project) + "/quick-notes"

	firstPage := testserver.SendRequest[api.QuickNotePage](t, f.author, http.MethodGet, path, nil)
	lastPage := testserver.SendRequest[api.QuickNotePage](t, f.author, http.MethodGet, path+"?cursor="+firstPage.NextCursor.MustGet(), nil)

	assert.Equal(t, oldest.ID, firstPage.Data[0].ID)
	require.Len(t, lastPage.Data, 1)
	assert.NotContains(t, firstPage.Data, lastPage.Data[0])
}

func TestListFiltersByTag(t *testing.T) {
	f := newFixture(t)
	tag := f.author.CreateTag(t, f.project, "venue")
	tagged := f.author.CreateQuickNote(t, f.project, JSON{"tagIds": []any{tag.ID}})
	untagged := f.author.CreateQuickNote(t, f.project, JSON{"tagIds": []any{tag.ID}})
	f.author.UpdateQuickNote(t, untagged, JSON{"removeTagIds": []any{tag.ID}})

	page := testserver.SendRequest[api.QuickNotePage](t, f.author, http.MethodGet, testserver.GetProjectPath(f.project)+"/quick-notes?tagId="+tag.ID.String(), nil)

	require.Len(t, page.Data, 1)
	assert.Equal(t, tagged.ID, page.Data[0].ID)
}

func TestAnotherProjectsTagIsRefused(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "project", "owner")
	foreignTag := f.author.CreateTag(t, f.author.CreateProject(t, api.ProjectVisibilityPrivate), "venue")

	sendPatch(t, f.author, note, JSON{"addTagIds": []any{foreignTag.ID}}).RequireFieldError(t, "tagIds")
}

func TestNonMemberIsRefusedAsContributor(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "project", "owner")

	sendPatch(t, f.author, note, JSON{"editorIds": []any{f.server.CreateUser(t).ID}}).RequireFieldError(t, "editorIds")
}

func TestDeletedTagAndRemovedMemberAreSkippedAndReported(t *testing.T) {
	f := newFixture(t)
	deletedTagID := uuid.New()
	f.projectOwner.RemoveMember(t, f.project, f.member)

	note := f.author.CreateQuickNote(t, f.project, JSON{"tagIds": []any{deletedTagID}, "editorIds": []any{f.member.ID, f.listed.ID}})

	assert.Equal(t, []uuid.UUID{f.listed.ID}, note.EditorIds)
	assert.Equal(t, &[]uuid.UUID{f.member.ID}, note.SkippedEditorIds)
	assert.Equal(t, &[]uuid.UUID{deletedTagID}, note.SkippedTagIds)
}

func TestVisitorsEditReachesChangeFeed(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "link")
	cursor := f.member.ListChanges(t, f.project, "").Cursor

	f.saveText(t, f.visitor, note, "From the link").RequireSuccess(t)

	assert.Equal(t, []api.ProjectResource{api.ProjectResourceQuickNotes}, f.member.ListChanges(t, f.project, cursor).ChangedResources)
}
