package items_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func TestEditsOfDifferentFieldsCombine(t *testing.T) {
	f := newTransparentFixture(t)
	venue, food := f.owner.CreateTag(t, f.project, "venue"), f.owner.CreateTag(t, f.project, "food")
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.owner), "tagIds": []uuid.UUID{venue.ID}})

	f.owner.UpdateItem(t, task, JSON{"title": "Book the barn", "addAssigneeIds": listIDs(f.other), "addTagIds": []uuid.UUID{food.ID}})
	updated := f.contributor.UpdateItem(t, task, JSON{"body": "By Friday", "removeAssigneeIds": listIDs(f.owner), "removeTagIds": []uuid.UUID{venue.ID}})

	assert.Equal(t, "Book the barn", updated.Title)
	assert.Equal(t, "By Friday", updated.Body)
	assert.Equal(t, listIDs(f.other), updated.AssigneeIds)
	assert.Equal(t, []uuid.UUID{food.ID}, updated.TagIds)
}

func TestRemovedTagAndAssigneeNoLongerSelectItem(t *testing.T) {
	f := newTransparentFixture(t)
	venue := f.owner.CreateTag(t, f.project, "venue")
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.owner), "tagIds": []uuid.UUID{venue.ID}})

	f.owner.UpdateItem(t, task, JSON{"removeAssigneeIds": listIDs(f.owner), "removeTagIds": []uuid.UUID{venue.ID}})

	assert.Empty(t, f.owner.ListItems(t, f.project, "tagId="+venue.ID.String()))
	assert.Empty(t, f.owner.ListItems(t, f.project, "assigneeId="+f.owner.ID.String()))
}

func TestNullClearsDueDate(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-05T00:00:00Z", "allDay": true})

	f.owner.UpdateItem(t, task, JSON{"dueAt": nil})

	stored := f.owner.GetItem(t, task)
	assert.True(t, stored.DueAt.IsNull())
	assert.False(t, stored.AllDay)
}

func TestUpdateThatChangesNothingKeepsVersion(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)

	updated := f.contributor.UpdateItem(t, task, JSON{"title": task.Title, "status": "open"})

	assert.Equal(t, task, updated)
}

func TestRefusedUpdateChangesNothing(t *testing.T) {
	f := newTransparentFixture(t)
	event := f.owner.CreateItem(t, f.project, JSON{"type": "event", "startAt": "2027-03-05T10:00:00Z", "endAt": "2027-03-05T11:00:00Z"})

	response := f.owner.Send(t, "PATCH", testserver.GetItemPath(event), JSON{"title": "Moved", "startAt": "2027-03-05T12:00:00Z"})

	response.RequireFieldError(t, "endAt")
	assert.Equal(t, event, f.owner.GetItem(t, event))
}

func TestReplayedUpdateDoesNotUndoLaterEdit(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	key := testserver.WithNewIdempotencyKey()
	f.owner.Send(t, "PATCH", testserver.GetItemPath(task), JSON{"title": "First"}, key).RequireSuccess(t)
	f.contributor.UpdateItem(t, task, JSON{"title": "Second"})

	replayed := testserver.SendRequest[api.Item](t, f.owner, "PATCH", testserver.GetItemPath(task), JSON{"title": "First"}, key)

	assert.Equal(t, "Second", replayed.Title)
}

func TestOverwrittenBodyIsSavedAsConflictComment(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"body": "Original"})
	overwrittenBody := strings.Repeat("x", 20000)
	f.owner.UpdateItem(t, task, JSON{"body": overwrittenBody, "baseBody": "Original"})

	updated := f.contributor.UpdateItem(t, task, JSON{"body": "Offline edit", "baseBody": "Original"})

	comments := f.owner.ListComments(t, task)
	require.Len(t, comments, 1)
	assert.Equal(t, api.CommentKindConflict, comments[0].Kind)
	assert.Equal(t, new(api.ConflictFieldBody), comments[0].ConflictField)
	assert.Equal(t, overwrittenBody, comments[0].Text)
	assert.Equal(t, "Offline edit", updated.Body)
	assert.Equal(t, 1, updated.CommentCount)
}

func TestOverwrittenTitleIsSavedAsConflictComment(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	f.owner.UpdateItem(t, task, JSON{"title": "Book the barn", "baseTitle": task.Title})

	f.contributor.UpdateItem(t, task, JSON{"title": "Book the marquee", "baseTitle": task.Title})

	comments := f.owner.ListComments(t, task)
	require.Len(t, comments, 1)
	assert.Equal(t, new(api.ConflictFieldTitle), comments[0].ConflictField)
	assert.Equal(t, "Book the barn", comments[0].Text)
}

func TestIdenticalConcurrentTitlesMakeNoConflict(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	changes := JSON{"title": "Book the barn", "baseTitle": task.Title}
	f.owner.UpdateItem(t, task, changes)

	f.contributor.UpdateItem(t, task, changes)

	assert.Empty(t, f.owner.ListComments(t, task))
}

func TestTypeChangeMovesDate(t *testing.T) {
	f := newTransparentFixture(t)
	dueAt := parseTime(t, "2027-03-05T10:00:00Z")
	task := f.owner.CreateItem(t, f.project, JSON{"dueAt": dueAt, "recurrence": JSON{"frequency": "daily", "interval": 1}})

	event := f.owner.UpdateItem(t, task, JSON{"type": "event"})
	note := f.owner.UpdateItem(t, task, JSON{"type": "note"})

	assert.Equal(t, dueAt, event.StartAt.MustGet())
	assert.True(t, event.Recurrence.IsNull())
	assert.Equal(t, dueAt, note.DueAt.MustGet())
	assert.True(t, note.StartAt.IsNull())
}

func TestOnlySyncedFieldsAdvanceContentTime(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	f.Clock.Advance(time.Hour)
	f.owner.UpdateItem(t, task, JSON{"title": "Book the barn"})
	expected := f.Clock.Now()
	f.Clock.Advance(time.Hour)

	f.owner.UpdateItem(t, task, JSON{"status": "completed", "addAssigneeIds": listIDs(f.other)})

	var actual time.Time
	require.NoError(t, f.DB.Raw("SELECT content_updated_at FROM items").Scan(&actual).Error)
	assert.Equal(t, expected, actual)
}

func TestUnassigningOneselfInPrivateProjectReportsLostAccess(t *testing.T) {
	f := newPrivateFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})

	updated := f.contributor.UpdateItem(t, task, JSON{"removeAssigneeIds": listIDs(f.contributor)})

	assert.Equal(t, new(true), updated.AccessLost)
	f.contributor.Send(t, "GET", testserver.GetItemPath(task), nil).RequireProblem(t, 404, "not_found")
}
