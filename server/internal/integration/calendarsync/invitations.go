package calendarsync

import (
	"context"
	"errors"
	"fmt"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
)

// replaceCopiesWithInvitations removes the duplicate that an invitation makes when it reaches the
// calendar after Tercet has copied the same meeting there.
func (r *syncRun) replaceCopiesWithInvitations(ctx context.Context) error {
	var links []*link
	err := r.session.Transact(ctx, func(tx *database.Tx, installer access.Member) error {
		return r.selectLinks(tx.DB).
			Where("invitation_id NOT IN ('', event_id) AND state = ? AND NOT is_deleting AND event_ends_at >= ?", stateLinked, r.now).
			Where("EXISTS (SELECT FROM items WHERE items.id = item_id AND type = 'event' AND deleted_at IS NULL AND ?)", installer.VisibleItem()).
			Find(&links).Error
	})
	if err != nil {
		return fmt.Errorf("list links with an invitation: %w", err)
	}
	return integration.ProcessEach(ctx, links, r.replaceCopyWithInvitation)
}

// replaceCopyWithInvitation keeps an event that Tercet did not create, or that has an unmerged edit
// or attendees, who would get a cancellation. After a lost response, checkLink links the invitation.
func (r *syncRun) replaceCopyWithInvitation(ctx context.Context, copyLink *link) error {
	copied, err := r.calendar.GetEvent(ctx, copyLink.EventID)
	if errors.Is(err, calendar.ErrEventNotFound) {
		return r.checkLink(ctx, copyLink)
	}
	if err != nil {
		return fmt.Errorf("get event of item %s: %w", copyLink.ItemID, err)
	}
	if copied.CreationKey != copyLink.ID || copied.HasAttendees || copyLink.UnmergedEvent != nil || !copyLink.isCurrent(normalizeEvent(copied)) {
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
	// The item follows the organizer's event, so the invitation's differences from it are not edits.
	invitation = normalizeEvent(invitation)
	copyLink.recordEvent(invitation)
	copyLink.EventDigest = computeDigest(invitation.Fields)
	return r.saveLink(ctx, copyLink)
}
