package items_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func TestRemovalUnassignsMemberAndKeepsTheirComments(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor, f.other)})
	comment := f.contributor.CreateComment(t, task, "Called them")

	f.owner.RemoveMember(t, f.project, f.contributor)

	assert.Equal(t, listIDs(f.other), f.owner.GetItem(t, task).AssigneeIds)
	assert.Equal(t, []api.Comment{comment}, f.owner.ListComments(t, task))
}

func TestRemovingLastUnreadAssigneeMakesNoteRead(t *testing.T) {
	f := newTransparentFixture(t)
	note := f.owner.CreateItem(t, f.project, JSON{"type": "note", "assigneeIds": listIDs(f.contributor, f.other)})
	f.other.UpdateItem(t, note, JSON{"status": "read"})

	f.owner.RemoveMember(t, f.project, f.contributor)

	assert.Equal(t, api.ItemStatusRead, f.owner.GetItem(t, note).Status)
}

func TestRemovedMemberGetsNoReminder(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})
	createReminder(t, f.contributor, task, JSON{"fireAt": "2027-03-01T13:00:00Z"})
	createReminder(t, f.owner, task, JSON{"fireAt": "2027-03-01T13:00:00Z", "audience": "assignees"})
	f.owner.RemoveMember(t, f.project, f.contributor)
	f.Clock.Advance(time.Hour)

	f.RunJobs(t)

	assert.Empty(t, f.Push.ListAlerts(f.contributor.ID))
	assert.Empty(t, listAlertKinds(t, f.contributor))
}

func TestItemEntersChangeFeedWhenRemovalDeletesItsReminder(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.other)})
	createReminder(t, f.contributor, task, JSON{"fireAt": "2027-03-01T13:00:00Z", "audience": "assignees"})
	cursor := f.other.GetProject(t, f.project).ChangeCursor

	f.owner.RemoveMember(t, f.project, f.contributor)

	assert.Equal(t, []string{task.Title}, listTitles(f.other.ListChanges(t, f.project, cursor).Items))
}

func TestRejoiningMemberFindsNoOldAlertsRemindersOrFilters(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})
	createReminder(t, f.contributor, task, JSON{"fireAt": "2027-03-01T13:00:00Z"})
	f.createFilter(t, f.contributor, JSON{"isDefault": true})
	f.owner.RemoveMember(t, f.project, f.contributor)

	f.owner.AddMember(t, f.project, f.contributor)

	assert.Empty(t, listAlertKinds(t, f.contributor))
	assert.Empty(t, listReminders(t, f.contributor, "/reminders"))
	assert.Empty(t, listFilters(t, f.contributor))
}

func TestRemovalPreviewCountsAssignmentsRemindersAndFilters(t *testing.T) {
	f := newPrivateFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})
	createReminder(t, f.contributor, task, JSON{"fireAt": "2027-03-01T13:00:00Z"})
	f.createFilter(t, f.contributor, nil)

	path := testserver.GetMemberPath(f.project, f.contributor) + "/removal-preview"
	preview := testserver.SendRequest[api.RemovalPreview](t, f.owner, "GET", path, nil)

	assert.Equal(t, api.RemovalPreview{AssignedItemCount: 1, ReminderCount: 1, PersonalFilterCount: 1}, preview)
}

func TestAccountDeletionDeletesPersonalData(t *testing.T) {
	f := newTransparentFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})
	f.createFilter(t, f.contributor, JSON{"projectId": nil, "isDefault": true})
	registerDevice(t, f.contributor, JSON{"token": "phone", "platform": "ios"})
	updateSettings(t, f.contributor, JSON{"pushEnabled": false})

	f.contributor.Send(t, "DELETE", "/me", nil).RequireSuccess(t)

	for _, table := range []string{"notifications", "notification_settings", "devices", "filters", "default_filters", "item_assignees"} {
		assert.Zero(t, f.CountRows(t, table), table)
	}
}
