package item

import (
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
)

// saveStatusChange stores a change of status, and creates or retracts the next occurrence of a
// repeating task. NextOccurrenceID is read and set under the project lock, so a task has at most one.
func (w *Writer) saveStatusChange(write *access.Write, change Change) error {
	task := change.After
	if task.Type == api.ItemTypeTask && !task.IsDone && task.NextOccurrenceID != nil {
		if err := w.retractNextOccurrence(write, task, change.Origin); err != nil {
			return err
		}
	}
	if !task.IsDone || task.Recurrence == nil || task.NextOccurrenceID != nil {
		return w.saveChange(write, change)
	}

	dueAt, isFound, err := task.Recurrence.FindNext(*task.DueAt, task.AllDay, write.Now)
	if err != nil {
		return err
	}
	if !isFound || ValidateYear("dueAt", dueAt) != nil {
		return w.saveChange(write, change)
	}
	task.NextOccurrenceID, task.NextOccurrenceVersion = new(uuid.New()), new(write.Version)
	if err := w.saveChange(write, change); err != nil {
		return err
	}

	next := []Item{task.buildNextOccurrence(Schedule{DueAt: &dueAt, AllDay: task.AllDay})}
	if err := insertItems(write, next); err != nil {
		return err
	}
	return w.notifyListeners(write, Change{After: &next[0], Origin: change.Origin, PreviousOccurrence: task})
}

func (i *Item) buildNextOccurrence(schedule Schedule) Item {
	entries := slices.Clone(i.Checklist)
	for index := range entries {
		entries[index].Done = false
	}
	rule := *i.Recurrence
	rule.PostponedFrom = nil
	return Item{
		ID:          *i.NextOccurrenceID,
		Type:        i.Type,
		Title:       i.Title,
		Body:        i.Body,
		Schedule:    schedule,
		AssigneeIDs: i.AssigneeIDs,
		TagIDs:      i.TagIDs,
		Checklist:   entries,
		Recurrence:  &rule,
		CreatedBy:   i.CreatedBy,
	}
}

// retractNextOccurrence deletes the next occurrence of a reopened task, unless it has changed since
// its creation. One that is kept stays linked, so completing the task again creates no other.
func (w *Writer) retractNextOccurrence(write *access.Write, task *Item, origin Origin) error {
	next, err := loadItem(write.Tx.DB, *task.NextOccurrenceID, notDeleted)
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
	case err != nil:
		return err
	case next.Version != *task.NextOccurrenceVersion:
		return nil
	default:
		before := *next
		next.DeletedAt, next.IsRetracted = new(write.Now), true
		if err := w.saveChange(write, Change{Before: &before, After: next, Origin: origin}); err != nil {
			return err
		}
	}
	task.NextOccurrenceID, task.NextOccurrenceVersion = nil, nil
	return nil
}
