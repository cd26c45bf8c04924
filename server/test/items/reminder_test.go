package items_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/item"
	"tercet/server/test/testserver"
)

func getRemindersPath(target api.Item) string {
	return testserver.GetItemPath(target) + "/reminders"
}

func createReminder(t *testing.T, client *testserver.Client, target api.Item, fields JSON) api.Reminder {
	t.Helper()
	return testserver.SendRequest[api.Reminder](t, client, "POST", getRemindersPath(target), fields)
}

func listReminders(t *testing.T, client *testserver.Client, path string) []api.Reminder {
	t.Helper()
	return testserver.SendRequest[api.ReminderPage](t, client, "GET", path, nil).Data
}

func (f fixture) runJobsAt(t *testing.T, now string) {
	t.Helper()
	f.Clock.Set(parseTime(t, now))
	f.RunJobs(t)
}

func TestInvalidReminderIsRefusedByField(t *testing.T) {
	f := newTransparentFixture(t)
	path := getRemindersPath(f.owner.CreateItem(t, f.project))
	testCases := map[string]struct {
		body                        JSON
		expectedField, expectedCode string
	}{
		"past time":             {JSON{"fireAt": f.Clock.Now()}, "fireAt", "in_past"},
		"no time":               {JSON{}, "fireAt", "required"},
		"offset without a date": {JSON{"offsetMinutes": 5}, "offsetMinutes", "no_date"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := f.owner.Send(t, "POST", path, testCase.body)

			assert.Equal(t, testCase.expectedCode, response.RequireFieldError(t, testCase.expectedField).Code)
		})
	}
}

func TestTwentyFirstUnsentReminderIsRefused(t *testing.T) {
	f := newTransparentFixture(t)
	task, body := f.owner.CreateItem(t, f.project), JSON{"fireAt": "2027-03-01T13:00:00Z"}
	for range 20 {
		createReminder(t, f.owner, task, body)
	}

	response := f.owner.Send(t, "POST", getRemindersPath(task), body)

	assert.Equal(t, "too_many", response.RequireFieldError(t, "fireAt").Code)
}

func TestReminderDoesNotFireEarly(t *testing.T) {
	f := newTransparentFixture(t)
	createReminder(t, f.owner, f.owner.CreateItem(t, f.project), JSON{"fireAt": "2027-03-01T13:00:00Z"})

	f.runJobsAt(t, "2027-03-01T12:59:59Z")

	assert.Empty(t, listAlertKinds(t, f.owner))
}

func TestLateReminderFiresOnce(t *testing.T) {
	f := newTransparentFixture(t)
	reminder := createReminder(t, f.owner, f.owner.CreateItem(t, f.project), JSON{"fireAt": "2027-03-01T13:00:00Z"})

	f.runJobsAt(t, "2027-03-02T13:00:00Z")
	f.runJobsAt(t, "2027-03-02T14:00:00Z")

	alerts := f.Push.ListAlerts(f.owner.ID)
	require.Len(t, alerts, 1)
	assert.Equal(t, reminder.AlertID, alerts[0].AlertID)
	assert.Empty(t, listReminders(t, f.owner, "/reminders"))
}

func TestConcurrentWorkersFireEachReminderOnce(t *testing.T) {
	f := newTransparentFixture(t)
	const reminderCount = 1200
	f.createItems(t, reminderCount, item.Draft{})
	require.NoError(t, f.DB.Exec(`
		INSERT INTO reminders (id, item_id, user_id, audience, fire_at)
		SELECT gen_random_uuid(), id, created_by, 'me', ? FROM items`, f.Clock.Now()).Error)

	var workers sync.WaitGroup
	for range 3 {
		workers.Go(func() { assert.NoError(t, f.App.API.Reminders.FireDue(t.Context())) })
	}
	workers.Wait()

	assert.Equal(t, reminderCount, f.CountRows(t, "notifications"))
}

func TestAssigneeReminderAlertsCurrentAssignees(t *testing.T) {
	f := newPrivateFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})
	createReminder(t, f.owner, task, JSON{"fireAt": "2027-03-01T13:00:00Z", "audience": "assignees"})
	f.owner.UpdateItem(t, task, JSON{"addAssigneeIds": listIDs(f.other)})

	f.runJobsAt(t, "2027-03-01T13:00:00Z")

	assert.Contains(t, listAlertKinds(t, f.contributor), "reminder")
	assert.Contains(t, listAlertKinds(t, f.other), "reminder")
	assert.Empty(t, listAlertKinds(t, f.owner))
}

func TestAssigneeReminderWithoutAssigneesAlertsItsAuthor(t *testing.T) {
	f := newTransparentFixture(t)

	reminder := createReminder(t, f.other, f.owner.CreateItem(t, f.project), JSON{"fireAt": "2027-03-01T13:00:00Z", "audience": "assignees"})

	assert.Equal(t, listIDs(f.other), reminder.RecipientIds)
}

func TestReminderOfFinishedItemDoesNotFire(t *testing.T) {
	for name, finish := range map[string]func(*testing.T, fixture, api.Item){
		"completed item": func(t *testing.T, f fixture, task api.Item) { f.owner.UpdateItem(t, task, JSON{"status": "completed"}) },
		"deleted item":   func(t *testing.T, f fixture, task api.Item) { f.owner.DeleteItem(t, task) },
		"deleted project": func(t *testing.T, f fixture, _ api.Item) {
			f.owner.DeleteProject(t, f.project)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newTransparentFixture(t)
			task := f.owner.CreateItem(t, f.project)
			createReminder(t, f.owner, task, JSON{"fireAt": "2027-03-01T13:00:00Z"})
			finish(t, f, task)
			assert.Empty(t, listReminders(t, f.owner, "/reminders"))

			f.runJobsAt(t, "2027-03-01T13:00:00Z")

			assert.Zero(t, f.CountRows(t, "notifications"))
		})
	}
}

func TestPersonalReminderIsHiddenFromOthers(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	reminder := createReminder(t, f.contributor, task, JSON{"fireAt": "2027-03-01T13:00:00Z"})

	assert.Empty(t, listReminders(t, f.owner, getRemindersPath(task)))
	f.owner.Send(t, "DELETE", "/reminders/"+reminder.ID.String(), nil).RequireProblem(t, 404, "not_found")
}

func TestDeletedReminderIsNoLongerUpcoming(t *testing.T) {
	f := newTransparentFixture(t)
	reminder := createReminder(t, f.owner, f.owner.CreateItem(t, f.project), JSON{"fireAt": "2027-03-01T13:00:00Z"})

	f.owner.Send(t, "DELETE", "/reminders/"+reminder.ID.String(), nil).RequireSuccess(t)

	assert.Empty(t, listReminders(t, f.owner, "/reminders"))
}

func TestOnlyRelativeReminderMovesWithItsItem(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-05T10:00:00Z"})
	absolute := createReminder(t, f.owner, task, JSON{"fireAt": "2027-03-02T10:00:00Z"})
	createReminder(t, f.owner, task, JSON{"offsetMinutes": 30})

	f.other.UpdateItem(t, task, JSON{"dueAt": "2027-03-08T12:00:00Z"})

	reminders := listReminders(t, f.owner, getRemindersPath(task))
	assert.Equal(t, absolute, reminders[0])
	assert.Equal(t, parseTime(t, "2027-03-08T11:30:00Z"), reminders[1].FireAt)
}

func TestRelativeReminderDoesNotFireAfterItsDateIsRemoved(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-02T10:00:00Z"})
	createReminder(t, f.owner, task, JSON{"offsetMinutes": 0})
	f.owner.UpdateItem(t, task, JSON{"dueAt": nil})

	f.runJobsAt(t, "2027-03-02T10:00:00Z")

	assert.Empty(t, listAlertKinds(t, f.owner))
}

func TestRelativeReminderFiresAfterDateRemovalIsUndone(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-02T10:00:00Z"})
	createReminder(t, f.owner, task, JSON{"offsetMinutes": 0})
	f.owner.UpdateItem(t, task, JSON{"dueAt": nil})
	f.owner.UpdateItem(t, task, JSON{"dueAt": "2027-03-02T10:00:00Z"})

	f.runJobsAt(t, "2027-03-02T10:00:00Z")

	assert.Equal(t, []string{"reminder"}, listAlertKinds(t, f.owner))
}

func TestSentReminderFiresAgainAfterItsItemIsPostponed(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-02T10:00:00Z"})
	createReminder(t, f.owner, task, JSON{"offsetMinutes": 0})
	f.runJobsAt(t, "2027-03-02T10:00:00Z")
	f.owner.UpdateItem(t, task, JSON{"dueAt": "2027-03-03T10:00:00Z"})

	f.runJobsAt(t, "2027-03-03T10:00:00Z")

	assert.Equal(t, []string{"reminder", "reminder"}, listAlertKinds(t, f.owner))
}

func TestReminderOfItemMovedIntoPastDoesNotFire(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-02T10:00:00Z"})
	createReminder(t, f.owner, task, JSON{"offsetMinutes": 10})
	f.owner.UpdateItem(t, task, JSON{"dueAt": f.Clock.Now().Add(-time.Hour)})

	f.RunJobs(t)

	assert.Empty(t, listAlertKinds(t, f.owner))
}
