package items_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func markRead(t *testing.T, client *testserver.Client, selection JSON) (unreadCount int) {
	t.Helper()
	return testserver.SendRequest[api.UnreadCount](t, client, "POST", "/notifications/read", selection).UnreadCount
}

func TestChangesAlertCreatorAndAssigneesButNotActor(t *testing.T) {
	for kind, act := range map[string]func(*testing.T, *testserver.Client, api.Item){
		"actioned": func(t *testing.T, actor *testserver.Client, task api.Item) {
			actor.UpdateItem(t, task, JSON{"status": "completed"})
		},
		"rescheduled": func(t *testing.T, actor *testserver.Client, task api.Item) {
			actor.UpdateItem(t, task, JSON{"dueAt": "2027-03-05T10:00:00Z"})
		},
		"commented": func(t *testing.T, actor *testserver.Client, task api.Item) {
			actor.CreateComment(t, task, "Called them")
		},
	} {
		t.Run(kind, func(t *testing.T) {
			f := newPrivateFixture(t)
			task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor, f.other)})

			act(t, f.contributor, task)

			assert.Equal(t, []string{kind}, listAlertKinds(t, f.owner))
			assert.Equal(t, []string{kind, "assigned"}, listAlertKinds(t, f.other))
			assert.Equal(t, []string{"assigned"}, listAlertKinds(t, f.contributor))
		})
	}
}

func TestReadingNoteAlertsItsCreator(t *testing.T) {
	f := newPrivateFixture(t)
	note := f.owner.CreateItem(t, f.project, JSON{"type": "note", "assigneeIds": listIDs(f.contributor)})

	f.contributor.UpdateItem(t, note, JSON{"status": "read"})

	inbox := f.owner.ListNotifications(t)
	require.Len(t, inbox, 1)
	assert.Equal(t, new(api.ItemStatusRead), inbox[0].Status)
	assert.Equal(t, "Luis", inbox[0].ActorName.MustGet())
	assert.Equal(t, note.ID, inbox[0].ItemID.MustGet())
}

func TestRemovedCreatorIsNotAlerted(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.contributor.CreateItem(t, f.project)
	f.owner.RemoveMember(t, f.project, f.contributor)

	f.owner.UpdateItem(t, task, JSON{"status": "completed"})

	assert.Zero(t, f.CountRows(t, "notifications"))
}

func TestInvitationAlertsExistingUser(t *testing.T) {
	f := newPrivateFixture(t)
	invitee := f.CreateUser(t)

	f.owner.Invite(t, f.project, invitee.Email)

	inbox := invitee.ListNotifications(t)
	require.Len(t, inbox, 1)
	assert.Equal(t, api.NotificationKindInvited, inbox[0].Kind)
	assert.Equal(t, f.project.Name, inbox[0].ProjectName)
}

func TestPurgedProjectLeavesNoInvitationAlert(t *testing.T) {
	f := newPrivateFixture(t)
	f.owner.Invite(t, f.project, f.CreateUser(t).Email)
	f.owner.DeleteProject(t, f.project)
	f.Clock.Advance(30 * 24 * time.Hour)

	f.RunJobs(t)

	assert.Zero(t, f.CountRows(t, "notifications"))
}

func TestInboxHidesItemAfterAccessIsLost(t *testing.T) {
	f := newPrivateFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})

	f.owner.UpdateItem(t, task, JSON{"removeAssigneeIds": listIDs(f.contributor)})

	page := testserver.SendRequest[api.NotificationPage](t, f.contributor, "GET", "/notifications", nil)
	assert.Empty(t, page.Data)
	assert.Zero(t, page.UnreadCount)
}

func TestMarkingOneEntryLeavesOthersUnread(t *testing.T) {
	f := newPrivateFixture(t)
	for range 2 {
		f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})
	}

	unreadCount := markRead(t, f.contributor, JSON{"ids": []uuid.UUID{f.contributor.ListNotifications(t)[0].ID}})

	assert.Equal(t, 1, unreadCount)
	assert.True(t, f.contributor.ListNotifications(t)[0].Read)
}

func TestMarkingAllSkipsLaterEntries(t *testing.T) {
	f := newPrivateFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})
	f.Clock.Advance(time.Minute)
	f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})

	assert.Equal(t, 1, markRead(t, f.contributor, JSON{"createdUntil": testserver.StartTime}))
}

func TestMarkingAllSkipsOtherUsers(t *testing.T) {
	f := newPrivateFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor, f.other)})

	assert.Zero(t, markRead(t, f.contributor, JSON{}))

	assert.Equal(t, 1, testserver.SendRequest[api.UnreadCount](t, f.other, "GET", "/notifications/unread-count", nil).UnreadCount)
}
