package invitation

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/lifecycle"
	"tercet/server/internal/validation"
)

// Invite invites one email to a project that the actor owns.
func (s *Service) Invite(ctx context.Context, actor access.Actor, projectID uuid.UUID, rawEmail string) (api.Invitation, error) {
	email, err := validation.NormalizeEmail("email", rawEmail)
	if err != nil {
		return api.Invitation{}, err
	}
	batch, err := s.inviteNormalized(ctx, actor, projectID, []string{email})
	switch {
	case err != nil:
		return api.Invitation{}, err
	case len(batch.MemberEmails) > 0:
		return api.Invitation{}, apperror.Conflict("already_member", "email belongs to a member of the project")
	case len(batch.Invitations) == 0:
		return api.Invitation{}, apperror.NotFound("invitation")
	}
	return batch.Invitations[0], nil
}

// InviteAll invites several emails, either all of them or none.
func (s *Service) InviteAll(ctx context.Context, actor access.Actor, projectID uuid.UUID, rawEmails []string) (api.InvitationBatch, error) {
	emails := make([]string, len(rawEmails))
	for index, rawEmail := range rawEmails {
		email, err := validation.NormalizeEmail(fmt.Sprintf("emails.%d", index), rawEmail)
		if err != nil {
			return api.InvitationBatch{}, err
		}
		emails[index] = email
	}
	return s.inviteNormalized(ctx, actor, projectID, emails)
}

func (s *Service) inviteNormalized(ctx context.Context, actor access.Actor, projectID uuid.UUID, emails database.TextArray) (batch api.InvitationBatch, err error) {
	err = s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error {
		if err := write.Member.RequireOwner(); err != nil {
			return err
		}
		memberEmails, err := filterMemberEmails(write.Tx.DB, projectID, emails)
		if err != nil {
			return err
		}
		for _, email := range emails {
			if slices.Contains(memberEmails, email) {
				continue
			}
			if err := s.createInvitation(write, email); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return batch, err
	}

	// An idempotent replay skips the write, and with it the membership check.
	db := s.platform.DB.WithContext(ctx)
	if _, err := access.LoadMember(db, projectID, actor.ID); err != nil {
		return batch, err
	}
	if batch.MemberEmails, err = filterMemberEmails(db, projectID, emails); err != nil {
		return batch, err
	}
	batch.Invitations, err = loadAll(selectPending(db).
		Where("invitations.project_id = ? AND invitations.email = ANY(?)", projectID, emails).Order("invitations.email"))
	return batch, err
}

// createInvitation does nothing for an email that is already invited.
func (s *Service) createInvitation(write *access.Write, email string) error {
	id := uuid.New()
	result := write.Tx.Exec(`
		INSERT INTO invitations (id, project_id, email, inviter_id, created_at, sent_at) VALUES (?, ?, ?, ?, ?, ?)
		ON CONFLICT (project_id, email) DO NOTHING`, id, write.ProjectID, email, write.Member.UserID, write.Now, write.Now)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	created, err := loadPending(write.Tx.DB, id)
	if err != nil {
		return err
	}
	if err := s.enqueueMail(write, created); err != nil {
		return err
	}
	if err := s.announceChange(write, created.InviteeID); err != nil || created.InviteeID == nil {
		return err
	}
	return lifecycle.Run(s.platform.Hooks.UserInvited, write, lifecycle.Invitation{ID: id, InviterID: created.InviterID, InviteeID: *created.InviteeID})
}

func filterMemberEmails(db *gorm.DB, projectID uuid.UUID, emails database.TextArray) ([]string, error) {
	memberEmails := []string{}
	err := db.Raw(`
		SELECT users.email FROM users JOIN memberships ON memberships.user_id = users.id
		WHERE users.email = ANY(?) AND memberships.project_id = ? AND memberships.status = 'active'
		ORDER BY users.email`, emails, projectID).Scan(&memberEmails).Error
	return memberEmails, err
}

// Resend mails an invitation again.
func (s *Service) Resend(ctx context.Context, actor access.Actor, invitationID uuid.UUID) (api.Invitation, error) {
	err := s.writeAsOwner(ctx, actor, invitationID, func(write *access.Write, pending pendingInvitation) error {
		if err := write.Tx.Exec("UPDATE invitations SET sent_at = ? WHERE id = ?", write.Now, invitationID).Error; err != nil {
			return fmt.Errorf("update invitation %s: %w", invitationID, err)
		}
		if err := s.enqueueMail(write, pending); err != nil {
			return err
		}
		return write.MarkChanged(api.ProjectResourceInvitations)
	})
	if err != nil {
		return api.Invitation{}, err
	}
	resent, err := loadPending(s.platform.DB.WithContext(ctx), invitationID)
	return resent.toAPI(), err
}

// Revoke withdraws an invitation.
func (s *Service) Revoke(ctx context.Context, actor access.Actor, invitationID uuid.UUID) error {
	return s.writeAsOwner(ctx, actor, invitationID, s.deleteInvitation)
}

func (s *Service) writeAsOwner(ctx context.Context, actor access.Actor, invitationID uuid.UUID, operation func(*access.Write, pendingInvitation) error) error {
	db := s.platform.DB.WithContext(ctx)
	pending, err := loadPending(db, invitationID)
	if err != nil {
		return err
	}
	// An idempotent replay skips the membership check under the lock.
	if _, err := access.LoadMember(db, pending.ProjectID, actor.ID); err != nil {
		return err
	}
	return s.platform.Locker.Write(ctx, pending.ProjectID, actor.ID, func(write *access.Write) error {
		if err := write.Member.RequireOwner(); err != nil {
			return err
		}
		return operation(write, pending)
	})
}

// deleteInvitation returns a 404 error if the invitation was answered or revoked since it was loaded.
func (s *Service) deleteInvitation(write *access.Write, pending pendingInvitation) error {
	result := write.Tx.Exec("DELETE FROM invitations WHERE id = ?", pending.ID)
	if result.Error != nil {
		return fmt.Errorf("delete invitation %s: %w", pending.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NotFound("invitation")
	}
	return s.announceChange(write, pending.InviteeID)
}
