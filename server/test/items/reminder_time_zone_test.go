package items_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
)

func TestRelativeReminderUsesAuthorsTimeZone(t *testing.T) {
	f := newTransparentFixture(t)
	testCases := map[string]struct {
		timeZone, dueAt string
		allDay          bool
		offsetMinutes   int
		expectedFireAt  string
	}{
		"all-day at UTC-11":           {"Pacific/Pago_Pago", "2027-05-14T00:00:00Z", true, 0, "2027-05-14T20:00:00Z"},
		"all-day at UTC+14":           {"Pacific/Kiritimati", "2027-05-14T00:00:00Z", true, 0, "2027-05-13T19:00:00Z"},
		"all-day in a half-hour zone": {"Asia/Kolkata", "2027-05-14T00:00:00Z", true, 60, "2027-05-14T02:30:00Z"},
		"a day before DST starts":     {"Europe/Berlin", "2027-03-28T07:00:00Z", false, 1440, "2027-03-27T08:00:00Z"},
		"a day before DST ends":       {"Europe/Berlin", "2027-10-31T08:00:00Z", false, 1440, "2027-10-30T07:00:00Z"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			setTimeZone(t, f.owner, testCase.timeZone)
			task := f.owner.CreateItem(t, f.project, JSON{"dueAt": testCase.dueAt, "allDay": testCase.allDay})

			reminder := createReminder(t, f.owner, task, JSON{"offsetMinutes": testCase.offsetMinutes})

			assert.Equal(t, parseTime(t, testCase.expectedFireAt), reminder.FireAt)
		})
	}
}

// createAllDayTaskWithReminder returns a task whose reminder by the owner fires on 2027-03-05 at 09:00 UTC.
func (f fixture) createAllDayTaskWithReminder(t *testing.T) api.Item {
	t.Helper()
	task := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-05T00:00:00Z", "allDay": true})
	createReminder(t, f.owner, task, JSON{"offsetMinutes": 0})
	return f.owner.GetItem(t, task)
}

func TestTimeZoneChangeMovesReminderOfAllDayItem(t *testing.T) {
	f := newTransparentFixture(t)
	f.createAllDayTaskWithReminder(t)

	setTimeZone(t, f.owner, "Asia/Tokyo")

	assert.Equal(t, parseTime(t, "2027-03-05T00:00:00Z"), listReminders(t, f.owner, "/reminders")[0].FireAt)
}

func TestTimeZoneChangePutsItemIntoChangeFeed(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createAllDayTaskWithReminder(t)

	setTimeZone(t, f.owner, "Asia/Tokyo")

	assert.Greater(t, f.owner.GetItem(t, task).Version, task.Version)
}

func TestTimeZoneChangeKeepsRemindersOfOtherUsers(t *testing.T) {
	f := newTransparentFixture(t)
	f.createAllDayTaskWithReminder(t)

	setTimeZone(t, f.contributor, "Asia/Tokyo")

	assert.Equal(t, parseTime(t, "2027-03-05T09:00:00Z"), listReminders(t, f.owner, "/reminders")[0].FireAt)
}

func TestTimeZoneChangeKeepsFixedReminder(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-05T00:00:00Z", "allDay": true})
	reminder := createReminder(t, f.owner, task, JSON{"fireAt": "2027-03-04T18:00:00Z"})

	setTimeZone(t, f.owner, "Asia/Tokyo")

	assert.Equal(t, []api.Reminder{reminder}, listReminders(t, f.owner, "/reminders"))
}

func TestTimeZoneChangeDoesNotRepeatSentReminder(t *testing.T) {
	f := newTransparentFixture(t)
	f.createAllDayTaskWithReminder(t)
	f.runJobsAt(t, "2027-03-05T09:00:00Z")
	setTimeZone(t, f.owner, "America/New_York")

	f.runJobsAt(t, "2027-03-05T14:00:00Z")

	assert.Equal(t, []string{"reminder"}, listAlertKinds(t, f.owner))
}
