package invitation

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
)

// Accept makes the invitee a contributor without permissions. Accepting again returns the project.
func (s *Service) Accept(ctx context.Context, actor access.Actor, invitationID uuid.UUID) (api.Project, error) {
	err := s.answerInvitation(ctx, actor, invitationID, func(write *access.Write) error {
		return s.addMember(write, actor, invitationID)
	})
	if err != nil && !apperror.HasStatus(err, http.StatusNotFound) {
		return api.Project{}, err
	}
	var membership struct{ ProjectID uuid.UUID }
	err = s.platform.DB.WithContext(ctx).Table("memberships").Take(&membership, "user_id = ? AND invitation_id = ?", actor.ID, invitationID).Error
	if err != nil {
		return api.Project{}, err
	}
	return s.projects.Get(ctx, actor, membership.ProjectID)
}

// Decline deletes an invitation to the actor.
func (s *Service) Decline(ctx context.Context, actor access.Actor, invitationID uuid.UUID) error {
	return s.answerInvitation(ctx, actor, invitationID, func(*access.Write) error { return nil })
}

// answerInvitation deletes an invitation to the actor, and runs operation in the same write.
func (s *Service) answerInvitation(ctx context.Context, actor access.Actor, invitationID uuid.UUID, operation func(*access.Write) error) error {
	pending, err := loadPending(s.platform.DB.WithContext(ctx), invitationID)
	if err != nil {
		return err
	}
	if pending.Email != actor.Email {
		return apperror.NotFound("invitation")
	}
	return s.platform.Locker.WriteAsSystem(ctx, pending.ProjectID, func(write *access.Write) error {
		if err := s.deleteInvitation(write, pending); err != nil {
			return err
		}
		return operation(write)
	})
}

func (s *Service) addMember(write *access.Write, actor access.Actor, invitationID uuid.UUID) error {
	if err := actor.LockAccount(write.Tx); err != nil {
		return err
	}
	err := write.Tx.Exec(`
		INSERT INTO memberships (project_id, user_id, status, reset_version, invitation_id, joined_at)
		VALUES (?, ?, 'active', ?, ?, ?)
		ON CONFLICT (project_id, user_id) DO UPDATE SET status = 'active', reset_version = excluded.reset_version,
			invitation_id = excluded.invitation_id, joined_at = excluded.joined_at,
			can_manage_project_filters = DEFAULT, can_install_integrations = DEFAULT, allowed_providers = DEFAULT`,
		write.ProjectID, actor.ID, write.Version, invitationID, write.Now).Error
	if err != nil {
		return fmt.Errorf("add member %s: %w", actor.ID, err)
	}
	write.Tx.AfterCommit(func() { s.platform.Live.PublishResourceChange(actor.ID, api.UserResourceProjects) })
	return write.MarkChanged(api.ProjectResourceMembers, api.ProjectResourceProject)
}
