package transfer_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

var dueAt = testserver.StartTime.Add(time.Hour)

// createTaskWithReminder adds a task that is due at dueAt, and a personal reminder 10 minutes before.
func (f fixture) createTaskWithReminder(t *testing.T, author *testserver.Client) {
	t.Helper()
	task := author.CreateItem(t, f.project, testserver.JSON{"dueAt": dueAt})
	author.Send(t, "POST", testserver.GetItemPath(task)+"/reminders", testserver.JSON{"offsetMinutes": 10}).RequireSuccess(t)
}

func TestReminderImportsBack(t *testing.T) {
	f := newFixture(t)
	f.createTaskWithReminder(t, f.owner)

	copyPath := f.importIntoNewProject(t, downloadText(t, f.owner, f.path+"/export.json"))

	expected := api.ExportedReminder{Audience: api.ReminderAudienceMe, FireAt: dueAt.Add(-10 * time.Minute), OffsetMinutes: new(10)}
	assert.Equal(t, []api.ExportedReminder{expected}, exportJSON(t, f.owner, copyPath).Items[0].Reminders)
}

func TestPreviewCountsReminders(t *testing.T) {
	f := newFixture(t)
	f.createTaskWithReminder(t, f.owner)

	preview := f.previewFile(t, downloadText(t, f.owner, f.path+"/export.json"))

	assert.Equal(t, 1, preview.ReminderCount)
}

func TestExportOmitsPersonalReminderOfAnotherMember(t *testing.T) {
	f := newFixture(t)
	f.createTaskWithReminder(t, f.contributor)

	export := exportJSON(t, f.owner, f.path)

	assert.Empty(t, export.Items[0].Reminders)
}

func TestImportedReminderWhoseTimeHasPassedDoesNotFire(t *testing.T) {
	f := newFixture(t)

	f.importFile(t, `{"tercetExportVersion": 1, "items": [{"type": "task", "title": "Book the hall",
		"reminders": [{"audience": "me", "fireAt": "2027-02-01T09:00:00Z", "sent": false}]}]}`)
	f.server.RunJobs(t)

	assert.Empty(t, f.owner.ListNotifications(t))
}

func TestInvalidReminderIsKeptInBody(t *testing.T) {
	f := newFixture(t)

	f.importFile(t, `{"tercetExportVersion": 1, "items": [{"type": "task", "title": "Book the hall",
		"reminders": [{"audience": "everyone", "fireAt": "2027-04-01T09:00:00Z"}]}]}`)

	items := f.owner.ListItems(t, f.project, "")
	require.Len(t, items, 1)
	assert.Equal(t, "Reminder: 2027-04-01 09:00 UTC", items[0].Body)
}
