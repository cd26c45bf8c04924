package item

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/api"
)

// IsDoneStatus reports whether status is completed or read. A write may use either pair of statuses
// for any type, so that it survives a concurrent change of type.
func IsDoneStatus(status api.ItemStatus) bool {
	return status == api.ItemStatusCompleted || status == api.ItemStatusRead
}

// IsDoneFor reports whether viewerID sees the item as completed or read.
func (i *Item) IsDoneFor(viewerID uuid.UUID) bool {
	return i.IsDone || slices.Contains(i.ReadByIDs, viewerID)
}

func getStatus(itemType api.ItemType, isDone bool) api.ItemStatus {
	switch {
	case itemType == api.ItemTypeNote && isDone:
		return api.ItemStatusRead
	case itemType == api.ItemTypeNote:
		return api.ItemStatusUnread
	case isDone:
		return api.ItemStatusCompleted
	default:
		return api.ItemStatusOpen
	}
}

// setDone sets a task's or event's status, or actorID's own read state of a note. It reports
// whether that changed.
func (i *Item) setDone(actorID uuid.UUID, isDone bool, now time.Time) bool {
	wasDone := i.IsDone
	if i.Type == api.ItemTypeNote {
		wasDone = slices.Contains(i.ReadByIDs, actorID)
	}
	if wasDone == isDone {
		return false
	}

	i.ActionedAt = new(now.Truncate(timePrecision))
	switch {
	case i.Type != api.ItemTypeNote:
		i.IsDone = isDone
	case isDone:
		i.ReadByIDs = addIDs(i.ReadByIDs, actorID)
	default:
		i.ReadByIDs = SubtractIDs(i.ReadByIDs, actorID)
	}
	return true
}

// updateNoteDone derives IsDone of a note from its assignees and readers.
func (i *Item) updateNoteDone() {
	if i.Type == api.ItemTypeNote {
		i.IsDone = len(i.AssigneeIDs) > 0 && len(SubtractIDs(i.AssigneeIDs, i.ReadByIDs...)) == 0
	}
}

// setType changes the type and maps the status that actorID sees.
func (i *Item) setType(actorID uuid.UUID, itemType api.ItemType) {
	if itemType == i.Type {
		return
	}
	i.IsDone = i.IsDoneFor(actorID)
	i.Type = itemType
	i.ReadByIDs = nil
	if itemType == api.ItemTypeNote && i.IsDone {
		i.ReadByIDs = []uuid.UUID{actorID}
	}
}
