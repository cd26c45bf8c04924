package calendarsync

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/calendar"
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
	isUnconfirmed, err := r.isUnconfirmedCancellation(ctx, itemLink)
	if err != nil {
		return err
	}
	if isUnconfirmed {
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

// isUnconfirmedCancellation reports whether deleting the link's event could cancel a meeting, although
// the item was deleted only because a member removed its event from another calendar.
func (r *syncRun) isUnconfirmedCancellation(ctx context.Context, itemLink *link) (bool, error) {
	var removedKeys []string
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return tx.Model(&link{}).Where("item_id = ? AND state = ?", itemLink.ItemID, stateCancelled).Pluck("meeting_key", &removedKeys).Error
	})
	if err != nil || len(removedKeys) == 0 {
		return false, err
	}
	if itemLink.MeetingKey != "" && slices.Contains(removedKeys, itemLink.MeetingKey) {
		return true, nil
	}
	event, err := r.calendar.GetEvent(ctx, itemLink.EventID)
	if err != nil && !errors.Is(err, calendar.ErrEventNotFound) {
		return false, fmt.Errorf("get event of item %s: %w", itemLink.ItemID, err)
	}
	return event.HasAttendees, nil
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

// detachHiddenDeletedItems keeps the events of items that were deleted while hidden from the installer,
// also if they become visible. The confirmation of such a deletion did not name this calendar.
func (r *syncRun) detachHiddenDeletedItems(ctx context.Context) error {
	return r.session.Transact(ctx, func(tx *database.Tx, installer access.Member) error {
		var links []*link
		err := r.selectLinks(tx.DB).
			Where("state = ? AND item_id IN (SELECT id FROM items WHERE items.project_id = ? AND deleted_at IS NOT NULL AND NOT (?))",
				stateLinked, r.session.ProjectID, installer.VisibleItem()).Find(&links).Error
		if err != nil {
			return fmt.Errorf("list links of hidden deleted items: %w", err)
		}
		for _, hidden := range links {
			hidden.unlink(stateDetached)
			if err := updateLink(tx.DB, hidden); err != nil {
				return err
			}
		}
		return nil
	})
}
