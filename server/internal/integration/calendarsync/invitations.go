package calendarsync

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/item"
)

// replaceCopiesWithInvitations removes the duplicate that an invitation makes when it reaches the
// calendar after Tercet has copied the same meeting there. An event that is moved here from another
// connected calendar makes the same duplicate.
func (r *syncRun) replaceCopiesWithInvitations(ctx context.Context) error {
	var links []*link
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return r.selectLinks(tx.DB).
			Where("invitation_id NOT IN ('', event_id) AND state = ? AND NOT is_deleting AND event_ends_at >= ?", stateLinked, r.now).
			Find(&links).Error
	})
	if err != nil {
		return fmt.Errorf("list links with an invitation: %w", err)
	}
	return integration.ProcessEach(ctx, links, r.replaceCopyWithInvitation)
}

// replaceCopyWithInvitation keeps an event that Tercet did not create, that recurs, or that has an
// unmerged edit or attendees, who would get a cancellation. After a lost response, checkLink links
// the invitation.
func (r *syncRun) replaceCopyWithInvitation(ctx context.Context, copyLink *link) error {
	var source *item.Item
	err := r.session.Transact(ctx, func(tx *database.Tx, installer access.Member) (err error) {
		source, err = findEventItem(tx.DB, installer, copyLink.ItemID)
		return err
	})
	if err != nil || source == nil || source.DeletedAt != nil {
		return err
	}
	copied, err := r.calendar.GetEvent(ctx, copyLink.EventID)
	if errors.Is(err, calendar.ErrEventNotFound) {
		return r.checkLink(ctx, copyLink)
	}
	if err != nil {
		return fmt.Errorf("get event of item %s: %w", copyLink.ItemID, err)
	}
	isPlainCopy := copied.CreationKey == copyLink.ID && copied.SeriesID == "" && !copied.HasAttendees
	if !isPlainCopy || copyLink.UnmergedEvent != nil || !copyLink.isCurrent(normalizeEvent(copied)) {
		return nil
	}

	invitation, err := r.calendar.GetEvent(ctx, copyLink.InvitationID)
	if errors.Is(err, calendar.ErrEventNotFound) || invitation.IsExcluded {
		return r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
			return tx.Model(copyLink).Update("invitation_id", "").Error
		})
	}
	if err != nil {
		return fmt.Errorf("get invitation of item %s: %w", copyLink.ItemID, err)
	}

	switch err := r.calendar.DeleteEvent(ctx, copyLink.EventID); {
	case errors.Is(err, provider.ErrRejected):
		return nil
	case err != nil:
		return fmt.Errorf("delete duplicate event of item %s: %w", copyLink.ItemID, err)
	}
	return r.session.Write(ctx, func(write *access.Write) error { return r.applyEvent(write, copyLink, normalizeEvent(invitation)) })
}

// resetDigests sets the last synced version of a link whose copy is being replaced by event.
func resetDigests(db *gorm.DB, copyLink *link, target *item.Item, event calendar.Event) error {
	if !event.IsOrganizer {
		// The organizer's provider updates an invitation, so no difference from the item is an edit.
		copyLink.ItemDigest, copyLink.EventDigest, copyLink.SentDigest = computeDigest(getItemFields(target)), computeDigest(event.Fields), digest{}
		return nil
	}

	// The event has moved here, and may lack edits that the copy received. The link of the calendar
	// that it left, which is detached once that calendar has synced, has its last synced version.
	var previous link
	err := db.Where("item_id = ? AND meeting_key = ?", copyLink.ItemID, event.MeetingKey).Order("state = 'detached' DESC").Take(&previous).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find previous link of item %s: %w", copyLink.ItemID, err)
	}
	copyLink.ItemDigest, copyLink.EventDigest, copyLink.SentDigest = previous.ItemDigest, previous.EventDigest, previous.SentDigest
	return nil
}
