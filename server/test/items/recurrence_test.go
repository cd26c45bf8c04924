package items_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/optional"
	"tercet/server/test/testserver"
)

func (f fixture) createWeeklyTask(t *testing.T, fields JSON) api.Item {
	t.Helper()
	weekly := JSON{"dueAt": "2027-03-21T08:00:00Z", "recurrence": JSON{"frequency": "weekly", "interval": 1}}
	return f.owner.CreateItem(t, f.project, weekly, fields)
}

// completeOccurrence completes task and returns its next occurrence.
func (f fixture) completeOccurrence(t *testing.T, task api.Item) api.Item {
	t.Helper()
	completed := f.owner.UpdateItem(t, task, JSON{"status": "completed"})
	return f.owner.GetItem(t, api.Item{ID: completed.NextOccurrenceID.MustGet()})
}

func TestNextOccurrenceIsOpenWithSameAssigneesAndTags(t *testing.T) {
	f := newTransparentFixture(t)
	tag := f.owner.CreateTag(t, f.project, "venue")
	task := f.createWeeklyTask(t, JSON{"assigneeIds": listIDs(f.contributor), "tagIds": []uuid.UUID{tag.ID}})

	next := f.completeOccurrence(t, task)

	query := "status=open&tagId=" + tag.ID.String() + "&assigneeId=" + f.contributor.ID.String()
	assert.Equal(t, []api.Item{next}, f.owner.ListItems(t, f.project, query))
}

func TestNextOccurrenceHasUntickedChecklist(t *testing.T) {
	f := newTransparentFixture(t)
	entry := newEntry("Call")
	task := f.createWeeklyTask(t, JSON{"checklist": []JSON{{"id": entry.ID, "text": entry.Text, "done": true}}})

	next := f.completeOccurrence(t, task)

	assert.Equal(t, []api.ChecklistEntry{entry}, next.Checklist)
}

func TestNextOccurrenceSendsNoAssignmentAlert(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, JSON{"assigneeIds": listIDs(f.contributor)})

	f.completeOccurrence(t, task)

	assert.Equal(t, []string{"actioned", "assigned"}, listAlertKinds(t, f.contributor))
}

func TestRecurrenceKeepsCreatorsLocalTimeAcrossDST(t *testing.T) {
	f := newTransparentFixture(t)
	setTimeZone(t, f.owner, "Europe/Berlin")
	task := f.createWeeklyTask(t, nil)
	setTimeZone(t, f.owner, "Asia/Tokyo")

	next := f.completeOccurrence(t, task)

	assert.Equal(t, parseTime(t, "2027-03-28T07:00:00Z"), next.DueAt.MustGet())
}

func TestMonthlyTaskReturnsToItsDayAfterFebruary(t *testing.T) {
	f := newTransparentFixture(t)
	f.Clock.Set(parseTime(t, "2027-01-30T12:00:00Z"))
	monthly := JSON{"frequency": "monthly", "interval": 1}
	january := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-01-30T00:00:00Z", "allDay": true, "recurrence": monthly})

	february := f.completeOccurrence(t, january)
	f.owner.UpdateItem(t, february, JSON{"title": "Pay the rent", "recurrence": monthly})
	march := f.completeOccurrence(t, february)

	assert.Equal(t, parseTime(t, "2027-02-28T00:00:00Z"), february.DueAt.MustGet())
	assert.Equal(t, parseTime(t, "2027-03-30T00:00:00Z"), march.DueAt.MustGet())
}

func TestReschedulingMovesSeries(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, nil)
	f.owner.UpdateItem(t, task, JSON{"dueAt": "2027-03-23T15:00:00Z"})

	next := f.completeOccurrence(t, task)

	assert.Equal(t, parseTime(t, "2027-03-30T15:00:00Z"), next.DueAt.MustGet())
}

func TestConcurrentCompletionsCreateOneOccurrence(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, nil)

	var completions sync.WaitGroup
	for _, client := range []*testserver.Client{f.owner, f.contributor, f.other} {
		completions.Go(func() { client.UpdateItem(t, task, JSON{"status": "completed"}) })
	}
	completions.Wait()

	assert.Equal(t, 2, f.CountRows(t, "items"))
}

func TestUndoRemovesUntouchedOccurrence(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, nil)
	createReminder(t, f.owner, task, JSON{"offsetMinutes": 10})
	f.completeOccurrence(t, task)

	reopened := f.owner.UpdateItem(t, task, JSON{"status": "open"})

	assert.Equal(t, []api.Item{reopened}, f.owner.ListItems(t, f.project, ""))
	assert.Empty(t, f.listDeletedTitles(t, f.owner))
}

func TestCompletingAfterUndoCreatesOccurrenceAgain(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, nil)
	f.completeOccurrence(t, task)
	f.owner.UpdateItem(t, task, JSON{"status": "open"})

	next := f.completeOccurrence(t, task)

	assert.Equal(t, []api.Item{next}, f.owner.ListItems(t, f.project, "state=open"))
}

func TestUndoKeepsTouchedOccurrenceWithoutDuplicatingIt(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, nil)
	next := f.completeOccurrence(t, task)
	f.other.CreateComment(t, next, "I will do this one")

	f.owner.UpdateItem(t, task, JSON{"status": "open"})

	assert.Equal(t, next.ID, f.completeOccurrence(t, task).ID)
	assert.Equal(t, 2, f.CountRows(t, "items"))
}

func TestNextOccurrenceHasShiftedReminders(t *testing.T) {
	f := newTransparentFixture(t)
	setTimeZone(t, f.owner, "Europe/Berlin")
	task := f.createWeeklyTask(t, nil)
	createReminder(t, f.owner, task, JSON{"offsetMinutes": 10})
	createReminder(t, f.owner, task, JSON{"fireAt": "2027-03-21T06:00:00Z"})

	next := f.completeOccurrence(t, task)

	reminders := listReminders(t, f.owner, "/reminders")
	require.Equal(t,
		[]time.Time{parseTime(t, "2027-03-28T05:00:00Z"), parseTime(t, "2027-03-28T06:50:00Z")},
		optional.MapList(reminders, func(reminder api.Reminder) time.Time { return reminder.FireAt }))
	assert.Equal(t, next.ID, reminders[0].ItemID)
}

func TestSnoozeIsNotCopiedToNextOccurrence(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, nil)
	createReminder(t, f.owner, task, JSON{"fireAt": "2027-03-21T09:00:00Z", "isSnooze": true})

	next := f.completeOccurrence(t, task)

	assert.Empty(t, listReminders(t, f.owner, getRemindersPath(next)))
}

func TestReadingFormerTaskKeepsItsNextOccurrence(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, nil)
	next := f.completeOccurrence(t, task)
	f.owner.UpdateItem(t, task, JSON{"type": "note"})

	f.other.UpdateItem(t, task, JSON{"status": "read"})

	assert.Equal(t, []api.Item{next}, f.owner.ListItems(t, f.project, "type=task"))
}

func TestReminderIsNotCopiedPastLastValidYear(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, JSON{"recurrence": JSON{"frequency": "yearly", "interval": 2}})
	createReminder(t, f.owner, task, JSON{"fireAt": "9998-06-01T00:00:00Z"})

	next := f.completeOccurrence(t, task)

	assert.Empty(t, listReminders(t, f.owner, getRemindersPath(next)))
}
