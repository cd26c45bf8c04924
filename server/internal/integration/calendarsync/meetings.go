package calendarsync

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/integration/calendar"
)

// knownMeetings holds what the project already has of some unlinked events.
type knownMeetings struct {
	// links are the project's links with the same meeting keys, in any calendar.
	links   []link
	itemIDs []uuid.UUID
	// ownLinks maps those links' items to their link in this calendar.
	ownLinks map[uuid.UUID]link
}

// findKnownMeetings uses no join. During a first sync the table's statistics are stale, and the
// nested loops that PostgreSQL then plans take quadratic time.
func (r *syncRun) findKnownMeetings(db *gorm.DB, events []calendar.Event) (known knownMeetings, err error) {
	keys := make([]string, len(events))
	for index, event := range events {
		keys[index] = event.MeetingKey
	}
	err = db.Where("project_id = ? AND meeting_key IN ? AND meeting_key <> '' AND item_id IS NOT NULL", r.session.ProjectID, keys).Find(&known.links).Error
	if err != nil || len(known.links) == 0 {
		return known, err
	}

	for _, meeting := range known.links {
		known.itemIDs = append(known.itemIDs, meeting.ItemID)
	}
	var ownLinks []link
	err = r.selectLinks(db).Where("item_id IN ?", known.itemIDs).Find(&ownLinks).Error
	known.ownLinks = map[uuid.UUID]link{}
	for _, own := range ownLinks {
		known.ownLinks[own.ItemID] = own
	}
	return known, err
}

// mapCopiedItems maps meeting keys to the items that this calendar links with another event: Tercet's
// copy, or a detached one, such as a declined invitation that is now sent again under a new ID.
func (k knownMeetings) mapCopiedItems() map[string]uuid.UUID {
	itemIDs := map[string]uuid.UUID{}
	for _, meeting := range k.links {
		// A detached link's event may have moved to this calendar.
		mayExist := meeting.State == stateLinked || meeting.State == stateDetached
		own, hasOwnLink := k.ownLinks[meeting.ItemID]
		if hasOwnLink && mayExist && (own.MeetingKey != meeting.MeetingKey || own.State == stateDetached) {
			itemIDs[meeting.MeetingKey] = meeting.ItemID
		}
	}
	return itemIDs
}

// omitDuplicateMeetings drops the meetings whose item Tercet has already copied to this calendar,
// and records each as the invitation of that copy's link.
func (r *syncRun) omitDuplicateMeetings(ctx context.Context, events []calendar.Event) (remaining []calendar.Event, err error) {
	if len(events) == 0 {
		return nil, nil
	}
	err = r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		known, err := r.findKnownMeetings(tx.DB, events)
		if err != nil {
			return err
		}
		copiedItemIDs := known.mapCopiedItems()
		for _, event := range events {
			itemID, isCopied := copiedItemIDs[event.MeetingKey]
			if !isCopied {
				remaining = append(remaining, event)
			} else if err := r.recordInvitation(tx.DB, itemID, event.ID); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("omit duplicate meetings: %w", err)
	}
	return remaining, nil
}

// recordInvitation also flags a detached link, so that checkLink links the invitation.
func (r *syncRun) recordInvitation(db *gorm.DB, itemID uuid.UUID, invitationID string) error {
	return r.selectLinks(db).Where("item_id = ? AND invitation_id <> ?", itemID, invitationID).
		Updates(map[string]any{"invitation_id": invitationID, "needs_check": gorm.Expr("needs_check OR state = ?", stateDetached)}).Error
}

// findLinkableMeetings maps meeting keys to other calendars' links, for the items that the installer
// sees and that this calendar has not linked. The links of one key belong to one item.
func (r *syncRun) findLinkableMeetings(write *access.Write, events []calendar.Event) (map[string][]link, error) {
	known, err := r.findKnownMeetings(write.Tx.DB, events)
	var visibleIDs []uuid.UUID
	if err == nil && len(known.itemIDs) > 0 {
		err = write.Tx.Table("items").Where(write.Member.VisibleItem()).Where("id IN ? AND deleted_at IS NULL", known.itemIDs).Pluck("id", &visibleIDs).Error
	}
	if err != nil {
		return nil, fmt.Errorf("find linkable meetings: %w", err)
	}

	linkable := map[string][]link{}
	for _, meeting := range known.links {
		_, hasOwnLink := known.ownLinks[meeting.ItemID]
		selected := linkable[meeting.MeetingKey]
		isSecondItem := len(selected) > 0 && selected[0].ItemID != meeting.ItemID
		if !hasOwnLink && !isSecondItem && slices.Contains(visibleIDs, meeting.ItemID) {
			linkable[meeting.MeetingKey] = append(selected, meeting)
		}
	}
	return linkable, nil
}

// hasMeetingOfItem reports whether this calendar has the item's meeting under another item, linked or
// detached. A private project has two items for one meeting when its second importer cannot see the first.
func (r *syncRun) hasMeetingOfItem(ctx context.Context, itemID uuid.UUID) (bool, error) {
	var count int64
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return r.selectAllLinks(tx.DB).Where(`state IN ? AND meeting_key = ANY(ARRAY(
			SELECT meeting_key FROM calendar_links WHERE item_id = ? AND meeting_key <> ''))`,
			[]linkState{stateLinked, stateDetached}, itemID).Count(&count).Error
	})
	return count > 0, err
}

// listMeetingLinks returns the other links of source's item that have meetingKey.
func listMeetingLinks(db *gorm.DB, source *link, meetingKey string) ([]link, error) {
	var links []link
	err := db.Where("item_id = ? AND meeting_key = ? AND meeting_key <> '' AND id <> ?", source.ItemID, meetingKey, source.ID).Find(&links).Error
	if err != nil {
		return nil, fmt.Errorf("list meeting links of item %s: %w", source.ItemID, err)
	}
	return links, nil
}

// markMeetingCopiesSynced records that the imported fields need no push to the other copies of the
// same meeting. The provider distributes the organizer's changes itself, and reformats them on the
// way: pushing an attendee's text back would mail every attendee, and cause the next change.
func markMeetingCopiesSynced(db *gorm.DB, source *link, imported fieldSet) error {
	copies, err := listMeetingLinks(db, source, source.MeetingKey)
	if err != nil {
		return err
	}
	for _, meetingCopy := range copies {
		meetingCopy.ItemDigest.copyFields(source.ItemDigest, imported)
		columns := []string{"item_digest"}
		// An invitation can be outdated, so the organizer's next sync compares its event with this version.
		if meetingCopy.IsOrganizer && !source.IsOrganizer {
			meetingCopy.EventDigest.copyFields(source.EventDigest, imported)
			meetingCopy.NeedsCheck = true
			columns = append(columns, "event_digest", "needs_check")
		}
		if err := db.Model(&meetingCopy).Select(columns).Updates(&meetingCopy).Error; err != nil {
			return fmt.Errorf("update calendar link %s: %w", meetingCopy.ID, err)
		}
	}
	return nil
}
