package notification

import (
	"errors"
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/lifecycle"
)

// NewItemDraft returns a draft about an action of the member of write on an item.
func NewItemDraft(write *access.Write, kind api.NotificationKind, itemID uuid.UUID) Draft {
	return Draft{Kind: kind, ProjectID: write.ProjectID, ItemID: &itemID, ActorID: new(write.Member.UserID)}
}

// RecordItemChange is an item.Listener. New assignees are told of the assignment alone, and the
// other participants of a new status and new dates.
func (s *Service) RecordItemChange(write *access.Write, change item.Change) error {
	if change.PreviousOccurrence != nil {
		return nil
	}
	itemID := change.After.ID
	addedAssigneeIDs := change.ListAddedAssigneeIDs()
	otherParticipantIDs := item.SubtractIDs(change.After.ListParticipantIDs(), addedAssigneeIDs...)

	drafts := NewItemDraft(write, api.NotificationKindAssigned, itemID).AddressTo(addedAssigneeIDs)
	if change.Status != nil {
		draft := NewItemDraft(write, api.NotificationKindActioned, itemID)
		draft.Status = change.Status
		drafts = append(drafts, draft.AddressTo(otherParticipantIDs)...)
	}
	if change.IsRescheduled() {
		drafts = append(drafts, NewItemDraft(write, api.NotificationKindRescheduled, itemID).AddressTo(otherParticipantIDs)...)
	}
	return s.Record(write.Tx, write.Now, drafts)
}

// RecordInvitation alerts an invitee.
func (s *Service) RecordInvitation(write *access.Write, invitation lifecycle.Invitation) error {
	return s.Record(write.Tx, write.Now, []Draft{{
		UserID:       invitation.InviteeID,
		Kind:         api.NotificationKindInvited,
		ProjectID:    write.ProjectID,
		InvitationID: &invitation.ID,
		ActorID:      &invitation.InviterID,
	}})
}

// AnnounceCommentChange tells the users whose inbox quotes a comment to refetch it. Call it before
// deleting the comment, which also deletes those entries.
func (s *Service) AnnounceCommentChange(tx *database.Tx, commentID uuid.UUID) error {
	var userIDs []uuid.UUID
	err := tx.Raw("SELECT DISTINCT user_id FROM notifications WHERE comment_id = ?", commentID).Scan(&userIDs).Error
	if err != nil {
		return fmt.Errorf("list users notified of comment %s: %w", commentID, err)
	}
	tx.AfterCommit(func() {
		for _, userID := range userIDs {
			s.platform.Live.PublishResourceChange(userID, api.UserResourceNotifications)
		}
	})
	return nil
}

// DeleteForMember deletes a former member's inbox entries for the project.
func (s *Service) DeleteForMember(write *access.Write, removal lifecycle.MemberRemoval) error {
	write.Tx.AfterCommit(func() {
		s.platform.Live.PublishResourceChange(removal.UserID, api.UserResourceNotifications)
	})
	return write.Tx.Exec("DELETE FROM notifications WHERE project_id = ? AND user_id = ?",
		write.ProjectID, removal.UserID).Error
}

// DeleteForAccount deletes a user's inbox and push preferences.
func DeleteForAccount(tx *database.Tx, userID uuid.UUID) error {
	return errors.Join(
		tx.Exec("DELETE FROM notifications WHERE user_id = ?", userID).Error,
		tx.Exec("DELETE FROM notification_settings WHERE user_id = ?", userID).Error,
	)
}
