package calendarsync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/item"
)

// UndoPeriod is how long a deleted item can be restored before its events are deleted.
const UndoPeriod = 15 * time.Second

// pushDeletion deletes the event of a deleted item. itemLink is nil if it has none.
func (r *syncRun) pushDeletion(ctx context.Context, source *item.Item, itemLink *link) error {
	if itemLink == nil {
		return nil
	}
	// The confirmation of a deletion made while disconnected did not name this calendar.
	if itemLink.State != stateLinked || source.DeletedAt.Before(r.session.ConfiguredAt) {
		return r.markPushed(ctx, itemLink, source)
	}
	if deleteAt := source.DeletedAt.Add(UndoPeriod); r.now.Before(deleteAt) {
		return r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
			return integration.RequestSync(tx.DB, r.session.ID, deleteAt)
		})
	}
	isDeclined, err := r.isDeclinedElsewhere(ctx, itemLink)
	if err != nil {
		return err
	}
	if isDeclined {
		return r.markPushed(ctx, itemLink, source)
	}

	if err := r.beginDeletion(ctx, source, itemLink); err != nil {
		return err
	}
	switch err := r.calendar.DeleteEvent(ctx, itemLink.EventID); {
	case errors.Is(err, provider.ErrRejected):
		itemLink.unlink(stateDetached)
	case err != nil:
		return fmt.Errorf("delete event of item %s: %w", source.ID, err)
	default:
		itemLink.unlink(stateDeleted)
	}
	return r.markPushed(ctx, itemLink, source)
}

// isDeclinedElsewhere reports whether the item was deleted because another attendee removed their
// copy of the same meeting. Deleting this copy could cancel the meeting for everyone.
func (r *syncRun) isDeclinedElsewhere(ctx context.Context, itemLink *link) (bool, error) {
	var count int64
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return tx.Model(&link{}).Where("item_id = ? AND meeting_key = ? AND meeting_key <> '' AND state = ?",
			itemLink.ItemID, itemLink.MeetingKey, stateCancelled).Count(&count).Error
	})
	return count > 0, err
}

// beginDeletion keeps an edit that the provider received meanwhile, as a comment on the deleted item.
func (r *syncRun) beginDeletion(ctx context.Context, source *item.Item, itemLink *link) error {
	edited := itemLink.UnmergedEvent
	wasDeleting := itemLink.IsDeleting
	itemLink.IsDeleting = true
	if wasDeleting || edited == nil || computeDigest(edited.Fields) == itemLink.EventDigest {
		return r.saveLink(ctx, itemLink)
	}
	return r.session.Write(ctx, func(write *access.Write) error {
		if err := r.addVersionComment(write, *source, "This version from %s was deleted with the event:", edited.Fields); err != nil {
			return err
		}
		return updateLink(write.Tx.DB, itemLink)
	})
}
