package items_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
)

// The fixture's today is Monday 2027-03-01.
const (
	lastFriday = "2027-02-26T08:00:00Z"
	nextFriday = "2027-03-05T08:00:00Z"
	thisMonday = "2027-03-01T08:00:00Z"
)

func TestMoveOverdueKeepsSeries(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, JSON{"dueAt": lastFriday})
	moveOverdue(t, f.owner)

	next := f.completeOccurrence(t, task)

	assert.Equal(t, parseTime(t, nextFriday), next.DueAt.MustGet())
}

func TestPostponingOverdueOccurrenceKeepsSeries(t *testing.T) {
	f := newTransparentFixture(t)
	testCases := map[string]struct {
		frequency         api.RecurrenceFrequency
		interval          int
		allDay            bool
		dueAt             string
		updatedDueAts     []string
		expectedNextDueAt string
	}{
		"weekly":               {"weekly", 1, false, lastFriday, []string{thisMonday}, nextFriday},
		"every fifth day":      {"daily", 5, false, lastFriday, []string{thisMonday}, "2027-03-03T08:00:00Z"},
		"all-day monthly":      {"monthly", 2, true, "2027-02-15T00:00:00Z", []string{"2027-03-01T00:00:00Z"}, "2027-04-15T00:00:00Z"},
		"then to a later hour": {"weekly", 1, false, lastFriday, []string{thisMonday, "2027-03-01T17:00:00Z"}, nextFriday},
		"synced a day late":    {"weekly", 1, false, lastFriday, []string{"2027-02-28T08:00:00Z"}, nextFriday},
		"postponed twice":      {"weekly", 1, false, lastFriday, []string{"2027-02-28T08:00:00Z", thisMonday}, nextFriday},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			rule := JSON{"frequency": testCase.frequency, "interval": testCase.interval}
			task := f.owner.CreateItem(t, f.project, JSON{"dueAt": testCase.dueAt, "allDay": testCase.allDay, "recurrence": rule})
			for _, dueAt := range testCase.updatedDueAts {
				f.owner.UpdateItem(t, task, JSON{"dueAt": dueAt})
			}

			next := f.completeOccurrence(t, task)

			assert.Equal(t, parseTime(t, testCase.expectedNextDueAt), next.DueAt.MustGet())
		})
	}
}

func TestUndoingPostponementKeepsDayOfMonth(t *testing.T) {
	f := newTransparentFixture(t)
	monthly := JSON{"frequency": "monthly", "interval": 1}
	f.Clock.Set(parseTime(t, "2027-01-30T12:00:00Z"))
	february := f.completeOccurrence(t, f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-01-30T08:00:00Z", "recurrence": monthly}))
	f.Clock.Set(parseTime(t, thisMonday))
	f.owner.UpdateItem(t, february, JSON{"dueAt": thisMonday})

	f.owner.UpdateItem(t, february, JSON{"dueAt": february.DueAt.MustGet(), "recurrence": monthly})

	assert.Equal(t, parseTime(t, "2027-03-30T08:00:00Z"), f.completeOccurrence(t, february).DueAt.MustGet())
}

func TestMovingOverdueOccurrencePastTodayMovesSeries(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.createWeeklyTask(t, JSON{"dueAt": lastFriday})
	f.owner.UpdateItem(t, task, JSON{"dueAt": "2027-03-02T08:00:00Z"})

	next := f.completeOccurrence(t, task)

	assert.Equal(t, parseTime(t, "2027-03-09T08:00:00Z"), next.DueAt.MustGet())
}

func TestPostponementDoesNotShiftFixedReminderOfLaterOccurrences(t *testing.T) {
	f := newTransparentFixture(t)
	f.Clock.Set(parseTime(t, "2027-02-25T12:00:00Z"))
	task := f.createWeeklyTask(t, JSON{"dueAt": lastFriday})
	createReminder(t, f.owner, task, JSON{"fireAt": "2027-02-26T06:00:00Z"})
	f.Clock.Set(parseTime(t, thisMonday))
	moveOverdue(t, f.owner)

	third := f.completeOccurrence(t, f.completeOccurrence(t, task))

	assert.Equal(t, parseTime(t, "2027-03-12T06:00:00Z"), listReminders(t, f.owner, getRemindersPath(third))[0].FireAt)
}
