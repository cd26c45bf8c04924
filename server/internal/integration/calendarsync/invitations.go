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
