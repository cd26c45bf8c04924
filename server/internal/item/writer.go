package item

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/searchtext"
)

// Origin identifies the integration that made a change, so that it can ignore its own echo.
type Origin struct{ IntegrationID uuid.UUID }

// UserOrigin is the origin of a change made in the app.
var UserOrigin = Origin{}

// Change describes the creation, update, deletion or restoration of one item.
type Change struct {
	// Before is nil for a creation. After has DeletedAt set for a deletion.
	Before, After *Item
	Origin        Origin
	// Status is the status that the actor set, or nil if that did not change.
	Status *api.ItemStatus
	// OverwrittenTitle and OverwrittenBody hold stored text that the actor replaced unseen.
	OverwrittenTitle, OverwrittenBody string
	// OverwrittenEntries holds the same for checklist entries.
	OverwrittenEntries []string
	// PreviousOccurrence is the completed task that a created item repeats.
	PreviousOccurrence *Item
}

// IsRescheduled reports whether an update changed the item's dates.
func (c Change) IsRescheduled() bool {
	return c.Before != nil && !c.Before.Equal(c.After.Schedule)
}

// ListAddedAssigneeIDs returns the assignees that the item did not have before.
func (c Change) ListAddedAssigneeIDs() []uuid.UUID {
	if c.Before == nil {
		return c.After.AssigneeIDs
	}
	return SubtractIDs(c.After.AssigneeIDs, c.Before.AssigneeIDs...)
}

// Listener runs in the transaction of a change, after it is stored. An error rolls it back.
type Listener func(write *access.Write, change Change) error

// BulkListener is the Listener of CreateMany.
type BulkListener func(write *access.Write, items []Item) error

// Writer changes items under a project lock that the caller holds, as the member of that write.
// Its methods update the given item in place, so it must have been loaded under the same lock.
type Writer struct {
	listeners     []Listener
	bulkListeners []BulkListener
}

// AddListener registers listener. It must be called before the server starts.
func (w *Writer) AddListener(listener Listener) {
	w.listeners = append(w.listeners, listener)
}

// AddBulkListener registers listener. It must be called before the server starts.
func (w *Writer) AddBulkListener(listener BulkListener) {
	w.bulkListeners = append(w.bulkListeners, listener)
}

func (w *Writer) notifyListeners(write *access.Write, change Change) error {
	for _, listener := range w.listeners {
		if err := listener(write, change); err != nil {
			return err
		}
	}
	return nil
}

// saveChange stores change.After and notifies the listeners.
func (w *Writer) saveChange(write *access.Write, change Change) error {
	before, after := change.Before, change.After
	after.Version, after.UpdatedAt = write.Version, write.Now
	if before.Title != after.Title || before.Body != after.Body || !before.hasSameSpan(after.Schedule) {
		after.ContentUpdatedAt = write.Now
	}
	after.SearchText = searchtext.Normalize(after.Title, after.Body)

	err := write.Tx.Model(&Item{}).Where("id = ?", after.ID).Select("*").
		Omit("id", "project_id", "created_by", "created_at", "comment_count", "attachment_count").
		Updates(after).Error
	if err != nil {
		return fmt.Errorf("update item %s: %w", after.ID, err)
	}
	if err := updateLinks(write, before, after); err != nil {
		return err
	}
	return w.notifyListeners(write, change)
}

// CountDelta is a change in the number of an item's comments and attachments.
type CountDelta struct{ Comments, Attachments int }

// MarkChanged puts the item into the change feed after a write to its comments, attachments or
// reminders.
func (i *Item) MarkChanged(write *access.Write, delta CountDelta) error {
	if err := write.Tx.Exec("?", buildMarkChangedStatement(write, i.ID, delta)).Error; err != nil {
		return fmt.Errorf("update version of item %s: %w", i.ID, err)
	}
	i.Version = write.Version
	i.CommentCount += delta.Comments
	i.AttachmentCount += delta.Attachments
	return nil
}

// MarkVisibleChanged is LoadForWrite and MarkChanged in one statement, for a caller that needs only
// the item's participants.
func MarkVisibleChanged(write *access.Write, itemID uuid.UUID, delta CountDelta) (participantIDs []uuid.UUID, err error) {
	var changed Item
	err = write.Tx.Raw("? AND ? AND ? RETURNING created_by, assignee_ids",
		buildMarkChangedStatement(write, itemID, delta), notDeleted, write.Member.VisibleItem()).
		Row().Scan(&changed.CreatedBy, &changed.AssigneeIDs)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, apperror.NotFound("item")
	}
	if err != nil {
		return nil, fmt.Errorf("update version of item %s: %w", itemID, err)
	}
	return changed.ListParticipantIDs(), nil
}

func buildMarkChangedStatement(write *access.Write, itemID uuid.UUID, delta CountDelta) clause.Expr {
	return gorm.Expr(`
		UPDATE items
		SET version = ?, comment_count = comment_count + ?, attachment_count = attachment_count + ?
		WHERE id = ?`, write.Version, delta.Comments, delta.Attachments, itemID)
}
