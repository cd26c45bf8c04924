package member

import (
	"context"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/lifecycle"
)

// PreviewRemoval counts what Remove would affect.
func (s *Service) PreviewRemoval(ctx context.Context, actor access.Actor, projectID, userID uuid.UUID) (preview api.RemovalPreview, err error) {
	db := s.platform.DB.WithContext(ctx)
	viewer, err := access.LoadMember(db, projectID, actor.ID)
	if err != nil {
		return preview, err
	}
	if err := viewer.RequireMemberRemoval(userID); err != nil {
		return preview, err
	}
	target, err := access.LoadMember(db, projectID, userID)
	if err != nil {
		return preview, err
	}
	for _, addCounts := range s.platform.Hooks.RemovalPreview {
		if err := addCounts(db, viewer, target, &preview); err != nil {
			return preview, err
		}
	}
	return preview, nil
}

// Remove ends a contributor's membership, at the owner's request or their own.
func (s *Service) Remove(ctx context.Context, actor access.Actor, projectID uuid.UUID, removal lifecycle.MemberRemoval) error {
	return s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error {
		if err := write.Member.RequireMemberRemoval(removal.UserID); err != nil {
			return err
		}
		if removal.ResetNoteLinks {
			if err := write.Member.RequireOwner(); err != nil {
				return err
			}
		}
		target, err := access.LoadMember(write.Tx.DB, projectID, removal.UserID)
		if err != nil {
			return err
		}
		if target.IsOwner() {
			return errOwnerMustTransfer
		}
		return s.endMembership(write, removal)
	})
}

// LeaveAllProjects locks every project of the user, deleted ones included, and ends their membership
// in those that they do not own.
func (s *Service) LeaveAllProjects(tx *database.Tx, userID uuid.UUID) error {
	return s.writeUserProjects(tx, userID, func(write *access.Write) error {
		if write.Member.IsOwner() {
			return nil
		}
		return s.endMembership(write, lifecycle.MemberRemoval{UserID: userID})
	})
}

func (s *Service) endMembership(write *access.Write, removal lifecycle.MemberRemoval) error {
	if err := updateMembership(write, removal.UserID, map[string]any{"status": "removed"}); err != nil {
		return err
	}
	if err := lifecycle.Run(s.platform.Hooks.MemberRemoved, write, removal); err != nil {
		return err
	}
	write.Tx.AfterCommit(func() {
		s.platform.Live.PublishProjectLoss(removal.UserID, write.ProjectID, write.Version)
		s.platform.Live.PublishResourceChange(removal.UserID, api.UserResourceProjects)
	})
	// The user's feed is now a 404, and resets if they rejoin.
	return write.Tx.Exec("DELETE FROM item_removals WHERE project_id = ? AND user_id = ?", write.ProjectID, removal.UserID).Error
}
