package calendarsync

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/item"
)

// maxPushSteps bounds the attempts at an event that keeps changing at the provider.
const maxPushSteps = 6

// pushChanges takes the most recently changed items first, so that a large backlog, or an event
// that keeps failing, delays no new edit. An occurrence is not copied before a full listing has had it
// in the window: until then, this calendar may hold the same meeting without a link.
func (r *syncRun) pushChanges(ctx context.Context) error {
	var itemIDs []uuid.UUID
	err := r.session.Transact(ctx, func(tx *database.Tx, installer access.Member) error {
		return tx.Raw(`
			SELECT items.id FROM items
			LEFT JOIN calendar_links link ON link.item_id = items.id AND link.kind = ? AND link.calendar_key = ?
			WHERE ? AND items.type = 'event' AND CASE
				WHEN link.id IS NULL THEN items.deleted_at IS NULL AND items.end_at >= ? AND (items.start_at < ?
					OR NOT EXISTS (SELECT FROM calendar_links WHERE item_id = items.id AND series_id <> ''))
				ELSE link.item_version < items.version END
			ORDER BY items.version DESC`,
			r.session.Kind, r.calendarKey, installer.VisibleItems(),
			buildWindow(r.now, singleEventDayCount).Start, buildWindow(r.listedAt, occurrenceDayCount).End).Scan(&itemIDs).Error
	})
	if err != nil {
		return fmt.Errorf("list items to push: %w", err)
	}
	return integration.ProcessEach(ctx, itemIDs, r.pushItem)
}

// pushItem takes one step at a time, each from freshly loaded state, until the link is up to date.
func (r *syncRun) pushItem(ctx context.Context, itemID uuid.UUID) error {
	for range maxPushSteps {
		var source *item.Item
		var itemLink *link
		err := r.session.Transact(ctx, func(tx *database.Tx, installer access.Member) (err error) {
			if source, err = findEventItem(tx.DB, installer, itemID); err != nil {
				return err
			}
			itemLink, err = r.findLink(tx.DB, itemID)
			return err
		})
		if err != nil || source == nil {
			return err
		}
		if isDone, err := r.runPushStep(ctx, source, itemLink); isDone || err != nil {
			return err
		}
	}
	return fmt.Errorf("event of item %s changed during each of %d steps", itemID, maxPushSteps)
}

func (r *syncRun) runPushStep(ctx context.Context, source *item.Item, itemLink *link) (isDone bool, err error) {
	switch {
	case source.DeletedAt != nil:
		return true, r.pushDeletion(ctx, source, itemLink)
	case itemLink == nil:
		if hasMeeting, err := r.hasMeetingOfItem(ctx, source.ID); hasMeeting || err != nil {
			return true, err
		}
		return r.createEvent(ctx, source, nil)
	case itemLink.State == stateCancelled || itemLink.State == stateDeleted:
		return r.createEvent(ctx, source, nil)
	case itemLink.State == stateCreating:
		return r.createEvent(ctx, source, itemLink)
	case itemLink.State == stateRejected && computeDigest(getItemFields(source)) != itemLink.ItemDigest:
		return r.createEvent(ctx, source, nil)
	case itemLink.State != stateLinked:
		return true, r.markPushed(ctx, itemLink, source)
	case itemLink.IsDeleting:
		return false, r.checkLink(ctx, itemLink)
	default:
		return r.reconcileEvent(ctx, source, itemLink)
	}
}

// reconcileEvent takes the next step for a live item and its linked event.
func (r *syncRun) reconcileEvent(ctx context.Context, source *item.Item, itemLink *link) (isDone bool, err error) {
	var organizer *link
	err = r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) (err error) {
		organizer, err = findSyncedOrganizer(tx.DB, itemLink)
		return err
	})
	switch {
	case err != nil:
		return false, err
	case organizer != nil:
		itemLink.advanceToOrganizer(organizer)
		if itemLink.UnmergedEvent != nil || itemLink.ItemDigest != computeDigest(getItemFields(source)) {
			// ItemVersion stays behind, so that each sync checks whether organizer has synced the change or stopped.
			return true, r.saveLink(ctx, itemLink)
		}
		return true, r.markPushed(ctx, itemLink, source)
	case itemLink.UnmergedEvent != nil:
		return false, r.session.Write(ctx, func(write *access.Write) error {
			return r.applyEvent(write, itemLink, *itemLink.UnmergedEvent)
		})
	default:
		return r.updateEvent(ctx, source, itemLink)
	}
}

// createEvent repeats the creation that itemLink began, or begins one when itemLink is nil.
func (r *syncRun) createEvent(ctx context.Context, source *item.Item, itemLink *link) (isDone bool, err error) {
	fields := getItemFields(source)
	itemDigest := computeDigest(fields)
	if itemLink == nil {
		itemLink = r.newLink(source.ID)
		itemLink.State, itemLink.ItemDigest, itemLink.EventDigest = stateCreating, itemDigest, itemDigest
	}
	itemLink.beginWrite(itemDigest, allFields)
	err = r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		if err := r.selectLinks(tx.DB).Where("item_id = ?", source.ID).Delete(&link{}).Error; err != nil {
			return err
		}
		return tx.Create(itemLink).Error
	})
	if err != nil {
		return false, fmt.Errorf("store link of item %s: %w", source.ID, err)
	}

	event, isWritten, err := r.calendar.CreateEvent(ctx, itemLink.ID, fields)
	switch {
	case errors.Is(err, calendar.ErrEventNotFound):
		return true, r.session.Write(ctx, func(write *access.Write) error { return r.applyDeletion(write, itemLink) })
	case errors.Is(err, provider.ErrRejected):
		itemLink.State = stateRejected
		return true, r.recordRejection(ctx, source, itemLink, "%s didn’t accept this event, so it isn’t in that calendar.")
	case err != nil:
		return false, fmt.Errorf("create event of item %s: %w", source.ID, err)
	case !isWritten:
		return false, r.session.Write(ctx, func(write *access.Write) error { return r.applyEvent(write, itemLink, normalizeEvent(event)) })
	default:
		itemLink.finishWrite(normalizeEvent(event))
		return true, r.markPushed(ctx, itemLink, source)
	}
}

// updateEvent writes only the changed fields, so that attendees, meeting links and uncut text survive.
func (r *syncRun) updateEvent(ctx context.Context, source *item.Item, itemLink *link) (isDone bool, err error) {
	fields := getItemFields(source)
	itemDigest := computeDigest(fields)
	unsent := itemLink.listUnsentFields(itemDigest)
	if unsent.isEmpty() {
		return true, r.markPushed(ctx, itemLink, source)
	}
	itemLink.beginWrite(itemDigest, unsent)
	if err := r.saveLink(ctx, itemLink); err != nil {
		return false, err
	}

	event, err := r.calendar.UpdateEvent(ctx, itemLink.EventID, itemLink.ETag, buildPatch(fields, unsent))
	switch {
	case errors.Is(err, calendar.ErrETagMismatch), errors.Is(err, calendar.ErrEventNotFound):
		return false, r.checkLink(ctx, itemLink)
	case errors.Is(err, provider.ErrRejected):
		return true, r.recordRejection(ctx, source, itemLink, "%s didn’t accept this change, so the event there is unchanged. Only its organizer may be able to edit it.")
	case err != nil:
		return false, fmt.Errorf("update event of item %s: %w", source.ID, err)
	default:
		itemLink.finishWrite(normalizeEvent(event))
		return true, r.markPushed(ctx, itemLink, source)
	}
}

// recordRejection keeps the item's edit, says in a comment that it did not sync, and stops retrying it.
func (r *syncRun) recordRejection(ctx context.Context, source *item.Item, itemLink *link, messageFormat string) error {
	itemLink.ItemDigest, itemLink.SentDigest, itemLink.ItemVersion = computeDigest(getItemFields(source)), digest{}, source.Version
	return r.session.Write(ctx, func(write *access.Write) error {
		if err := r.addSystemComment(write, *source, messageFormat); err != nil {
			return err
		}
		// The edit now counts as synced, so the provider's next edit replaces it without a conflict.
		if itemLink.State == stateLinked {
			if err := r.addVersionComment(write, *source, "This version is only in Tercet, not in %s:", getItemFields(source)); err != nil {
				return err
			}
		}
		return updateLink(write.Tx.DB, itemLink)
	})
}

func (r *syncRun) markPushed(ctx context.Context, itemLink *link, source *item.Item) error {
	itemLink.ItemVersion = source.Version
	return r.saveLink(ctx, itemLink)
}
