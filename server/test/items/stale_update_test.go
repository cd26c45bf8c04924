package items_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

// createFormerTask returns an event that other clients may still know as a repeating task.
func (f fixture) createFormerTask(t *testing.T) api.Item {
	t.Helper()
	return f.owner.UpdateItem(t, f.createWeeklyTask(t, nil), JSON{"type": "event"})
}

func TestQueuedDueDateMovesItemThatBecameEvent(t *testing.T) {
	f := newTransparentFixture(t)
	event := f.createFormerTask(t)
	dueAt := parseTime(t, "2027-04-02T00:00:00Z")

	updated := f.contributor.UpdateItem(t, event, JSON{"dueAt": dueAt, "startAt": nil, "endAt": nil, "allDay": true})

	assert.Equal(t, dueAt, updated.StartAt.MustGet())
	assert.True(t, updated.AllDay)
}

func TestQueuedDateRemovalKeepsDateOfItemThatBecameEvent(t *testing.T) {
	f := newTransparentFixture(t)
	event := f.createFormerTask(t)

	updated := f.contributor.UpdateItem(t, event, JSON{"title": "Offline edit", "dueAt": nil, "startAt": nil, "endAt": nil, "allDay": false})

	assert.Equal(t, "Offline edit", updated.Title)
	assert.Equal(t, event.StartAt, updated.StartAt)
}

func TestQueuedStartBecomesDueDateOfItemThatBecameTask(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.UpdateItem(t, f.createFormerTask(t), JSON{"type": "task"})
	startAt := parseTime(t, "2027-04-02T09:00:00Z")

	updated := f.contributor.UpdateItem(t, task, JSON{"dueAt": nil, "startAt": startAt, "endAt": "2027-04-02T10:00:00Z", "allDay": false})

	assert.Equal(t, startAt, updated.DueAt.MustGet())
}

func TestQueuedTextSurvivesRecurrenceThatLostItsDueDate(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.UpdateItem(t, f.createWeeklyTask(t, nil), JSON{"dueAt": nil})

	updated := f.contributor.UpdateItem(t, task, JSON{"body": "Offline edit", "recurrence": JSON{"frequency": "daily", "interval": 1}})

	assert.Equal(t, "Offline edit", updated.Body)
	assert.True(t, updated.Recurrence.IsNull())
}

func TestRecurrenceAloneIsRefusedWithoutDueDate(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)

	response := f.owner.Send(t, "PATCH", testserver.GetItemPath(task), JSON{"recurrence": JSON{"frequency": "daily", "interval": 1}})

	response.RequireFieldError(t, "recurrence")
}

func TestStartAloneIsRefusedForTask(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)

	response := f.owner.Send(t, "PATCH", testserver.GetItemPath(task), JSON{"startAt": "2027-04-02T09:00:00Z"})

	response.RequireFieldError(t, "startAt")
}

func TestQueuedTextSurvivesAssigneeWhoWasRemoved(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	f.owner.RemoveMember(t, f.project, f.other)

	updated := f.contributor.UpdateItem(t, task, JSON{"body": "Offline edit", "addAssigneeIds": listIDs(f.other)})

	assert.Equal(t, "Offline edit", updated.Body)
	assert.Equal(t, new(listIDs(f.other)), updated.SkippedAssigneeIds)
}
