package items_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
)

func TestAssigneeReminderIsUpcomingOnlyForAssignees(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})

	reminder := createReminder(t, f.owner, task, JSON{"fireAt": "2027-03-01T13:00:00Z", "audience": "assignees"})

	assert.Equal(t, []api.Reminder{reminder}, listReminders(t, f.contributor, "/reminders"))
	assert.Empty(t, listReminders(t, f.owner, "/reminders"))
}
