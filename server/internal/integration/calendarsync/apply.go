package calendarsync

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/item"
)

// checkLinks reads the event of each flagged link. Nothing else deletes an item.
func (r *syncRun) checkLinks(ctx context.Context) error {
	var itemIDs []uuid.UUID
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return r.selectLinks(tx.DB).Where("needs_check").Pluck("item_id", &itemIDs).Error
	})
	if err != nil {
		return fmt.Errorf("list links to check: %w", err)
	}
	return integration.ProcessEach(ctx, itemIDs, func(ctx context.Context, itemID uuid.UUID) error {
		var flagged *link
		err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) (err error) {
			flagged, err = r.findLink(tx.DB, itemID)
			return err
		})
		if err != nil || flagged == nil {
			return err
		}
		return r.checkLink(ctx, flagged)
	})
}

// checkLink applies the current state of the link's event.
func (r *syncRun) checkLink(ctx context.Context, checked *link) error {
	event, err := r.calendar.GetEvent(ctx, checked.EventID)
	if errors.Is(err, calendar.ErrEventNotFound) && checked.hasUnlinkedInvitation() && !checked.IsDeleting {
		// Only a duplicate is gone. Deleting the item would cancel the organizer's meeting.
		checked.unlink(stateDetached)
		event, err = r.calendar.GetEvent(ctx, checked.InvitationID)
		if errors.Is(err, calendar.ErrEventNotFound) {
			// A pull links the invitation if it is restored.
			checked.EventID = checked.InvitationID
		}
	}
	if errors.Is(err, calendar.ErrEventNotFound) {
		return r.session.Write(ctx, func(write *access.Write) error { return r.applyDeletion(write, checked) })
	}
	if err != nil {
		return fmt.Errorf("get event of item %s: %w", checked.ItemID, err)
	}

	event = normalizeEvent(event)
	checked.NeedsCheck, checked.IsDeleting = false, false
	if checked.isCurrent(event) {
		return r.saveLink(ctx, checked)
	}
	return r.session.Write(ctx, func(write *access.Write) error { return r.applyEvent(write, checked, event) })
}

// applyEvent records the current version of the link's event, and merges it if the item syncs.
func (r *syncRun) applyEvent(write *access.Write, eventLink *link, event calendar.Event) error {
	target, err := findEventItem(write.Tx.DB, write.Member, eventLink.ItemID)
	if err != nil {
		return err
	}
	isRestored := eventLink.State == stateCancelled || eventLink.State == stateDeleted
	if isRestored && !event.IsExcluded && target != nil && target.DeletedAt != nil {
		if err := r.items.Restore(write, target, r.origin); err != nil && !isRefusal(err) {
			return err
		}
	}

	// A deleted item must not be linked anew, or its old deletion would reach the event.
	isLive := target != nil && target.DeletedAt == nil
	wasActive := eventLink.State == stateLinked || eventLink.State == stateCreating
	if event.IsExcluded || (!wasActive && !isLive) {
		eventLink.EventID = event.ID
		eventLink.unlink(stateDetached)
		return updateLink(write.Tx.DB, eventLink)
	}

	if isLive && eventLink.hasUnlinkedInvitation() && event.ID == eventLink.InvitationID {
		meetingLinks, err := listMeetingLinks(write.Tx.DB, eventLink, event.MeetingKey)
		if err != nil {
			return err
		}
		eventLink.inheritDigests(meetingLinks, event)
	}
	eventLink.recordEvent(event)
	eventLink.ItemVersion, eventLink.UnmergedEvent = 0, &event
	if !isLive {
		return updateLink(write.Tx.DB, eventLink)
	}
	switch organizer, err := findSyncedOrganizer(write.Tx.DB, eventLink); {
	case err != nil:
		return err
	case organizer != nil:
		return updateLink(write.Tx.DB, eventLink)
	}
	return r.mergeIntoItem(write, eventLink, target)
}

// mergeIntoItem merges the link's unmerged event, and saves a conflict's loser as a comment.
func (r *syncRun) mergeIntoItem(write *access.Write, eventLink *link, target *item.Item) error {
	event := *eventLink.UnmergedEvent
	itemFields := getItemFields(target)
	result := eventLink.merge(itemFields, target.ContentUpdatedAt, event)

	err := r.importFields(write, eventLink, target, event, result.imported)
	switch {
	case isRefusal(err):
		// The item's unchanged fields must not count as edits, or a push would revert the event.
		eventLink.ItemDigest.copyFields(computeDigest(itemFields), result.imported)
		err = r.addSystemComment(write, *target, "A change from %s isn’t shown here, because Tercet can’t store it.")
	case err != nil:
	case result.isItemOverwritten:
		err = r.addVersionComment(write, *target, "A newer edit in %s replaced this version:", itemFields)
	case result.isEventOverwritten:
		err = r.addVersionComment(write, *target, "A newer edit replaced this version from %s:", event.Fields)
	}
	if err != nil {
		return err
	}
	if eventLink.listUnsentFields(computeDigest(getItemFields(target))).isEmpty() {
		eventLink.ItemVersion = target.Version
	}
	return updateLink(write.Tx.DB, eventLink)
}

// importFields copies the selected fields of event into target.
func (r *syncRun) importFields(write *access.Write, eventLink *link, target *item.Item, event calendar.Event, selected fieldSet) error {
	if selected.isEmpty() {
		return nil
	}
	itemUpdatedAt := target.ContentUpdatedAt
	request := buildItemUpdate(target, buildPatch(enforceItemLimits(event.Fields), selected))
	if _, err := r.items.Update(write, target, request, r.origin); err != nil {
		return err
	}
	// A conflict with a third calendar compares the times of the edits, not of their import.
	err := write.Tx.Exec("UPDATE items SET content_updated_at = greatest(?::timestamptz, ?) WHERE id = ?", itemUpdatedAt, event.UpdatedAt, target.ID).Error
	if err != nil {
		return fmt.Errorf("set content_updated_at of item %s: %w", target.ID, err)
	}
	return markMeetingCopiesSynced(write.Tx.DB, eventLink, selected)
}

// applyDeletion deletes the item of a deleted event, restorably, if the installer may delete it.
func (r *syncRun) applyDeletion(write *access.Write, eventLink *link) error {
	target, err := findEventItem(write.Tx.DB, write.Member, eventLink.ItemID)
	if err != nil {
		return err
	}
	switch {
	case eventLink.State != stateLinked && eventLink.State != stateCreating:
		eventLink.unlink(eventLink.State)
	case eventLink.IsDeleting || (target != nil && target.DeletedAt != nil):
		eventLink.unlink(stateDeleted)
		eventLink.ItemVersion = 0
	case target == nil || write.Member.RequireItemDeletion(target.CreatedBy) != nil:
		eventLink.unlink(stateDetached)
	default:
		if err := r.items.Delete(write, target, r.origin); err != nil {
			return err
		}
		eventLink.unlink(stateCancelled)
		eventLink.ItemVersion = target.Version
	}
	return updateLink(write.Tx.DB, eventLink)
}

// isRefusal reports whether the item's rules refused a change, which must block no other event.
func isRefusal(err error) bool {
	refusal, isAppError := errors.AsType[*apperror.Error](err)
	return isAppError && refusal.Status < http.StatusInternalServerError
}

func (r *syncRun) saveLink(ctx context.Context, updated *link) error {
	return r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error { return updateLink(tx.DB, updated) })
}

// findEventItem returns the item, deleted or not, or nil unless it is an event that installer sees.
func findEventItem(db *gorm.DB, installer access.Member, itemID uuid.UUID) (*item.Item, error) {
	var found []*item.Item
	err := db.Select(item.Columns).Where(installer.VisibleItem()).Where("id = ? AND type = ?", itemID, api.ItemTypeEvent).Find(&found).Error
	if err != nil || len(found) == 0 {
		return nil, err
	}
	return found[0], nil
}
