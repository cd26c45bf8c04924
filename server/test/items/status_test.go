package items_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
)

func TestCompletingSetsActionedAt(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)

	completed := f.contributor.UpdateItem(t, task, JSON{"status": "completed"})

	assert.Equal(t, api.ItemStatusCompleted, completed.Status)
	assert.Equal(t, f.Clock.Now(), completed.ActionedAt.MustGet())
}

func TestMarkingNoteReadChangesOnlyOwnStatus(t *testing.T) {
	f := newTransparentFixture(t)
	note := f.owner.CreateItem(t, f.project, JSON{"type": "note", "assigneeIds": listIDs(f.contributor, f.other)})

	marked := f.contributor.UpdateItem(t, note, JSON{"status": "read"})

	assert.Equal(t, api.ItemStatusRead, marked.Status)
	assert.Equal(t, api.ItemStatusUnread, f.other.GetItem(t, note).Status)
	assert.Equal(t, listIDs(f.contributor), f.owner.GetItem(t, note).ReadByIds)
}

func TestNoteIsReadForEveryoneOnceAllAssigneesHaveRead(t *testing.T) {
	f := newTransparentFixture(t)
	note := f.owner.CreateItem(t, f.project, JSON{"type": "note", "assigneeIds": listIDs(f.contributor, f.other)})
	f.contributor.UpdateItem(t, note, JSON{"status": "read"})

	f.other.UpdateItem(t, note, JSON{"status": "read"})

	assert.Equal(t, api.ItemStatusRead, f.owner.GetItem(t, note).Status)
}

func TestUnassignedNoteStaysUnreadForOthers(t *testing.T) {
	f := newTransparentFixture(t)
	note := f.owner.CreateItem(t, f.project, JSON{"type": "note"})

	f.contributor.UpdateItem(t, note, JSON{"status": "read"})

	assert.Equal(t, api.ItemStatusUnread, f.owner.GetItem(t, note).Status)
}

func TestNewAssigneeMakesReadNoteUnreadAgain(t *testing.T) {
	f := newTransparentFixture(t)
	note := f.owner.CreateItem(t, f.project, JSON{"type": "note", "assigneeIds": listIDs(f.contributor)})
	f.contributor.UpdateItem(t, note, JSON{"status": "read"})

	f.owner.UpdateItem(t, note, JSON{"addAssigneeIds": listIDs(f.other)})

	assert.Equal(t, api.ItemStatusUnread, f.other.GetItem(t, note).Status)
	assert.Equal(t, api.ItemStatusRead, f.contributor.GetItem(t, note).Status)
}

func TestMarkingUnreadKeepsOtherReaders(t *testing.T) {
	f := newTransparentFixture(t)
	note := f.owner.CreateItem(t, f.project, JSON{"type": "note", "status": "read"})
	f.contributor.UpdateItem(t, note, JSON{"status": "read"})

	marked := f.owner.UpdateItem(t, note, JSON{"status": "unread"})

	assert.Equal(t, api.ItemStatusUnread, marked.Status)
	assert.Equal(t, listIDs(f.contributor), marked.ReadByIds)
}

func TestTypeChangeMapsStatus(t *testing.T) {
	f := newTransparentFixture(t)
	for taskStatus, noteStatus := range map[api.ItemStatus]api.ItemStatus{"open": "unread", "completed": "read"} {
		task := f.owner.CreateItem(t, f.project, JSON{"status": taskStatus})

		assert.Equal(t, noteStatus, f.owner.UpdateItem(t, task, JSON{"type": "note"}).Status)
		assert.Equal(t, taskStatus, f.owner.UpdateItem(t, task, JSON{"type": "task"}).Status)
	}
}

func TestCompletionSurvivesConcurrentChangeToNote(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	f.owner.UpdateItem(t, task, JSON{"type": "note"})

	updated := f.contributor.UpdateItem(t, task, JSON{"status": "completed"})

	assert.Equal(t, api.ItemStatusRead, updated.Status)
}
