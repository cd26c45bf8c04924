package account

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/lifecycle"
	"tercet/server/internal/project"
)

// formerMemberName replaces a deleted account's name on the items and comments that remain.
const formerMemberName = "Former member"

// Delete erases the actor's personal data, memberships and sessions, unless they own a project.
func (s *Service) Delete(ctx context.Context, actor access.Actor) error {
	return database.Transact(ctx, s.platform.DB, func(tx *database.Tx) error {
		// The project locks come before the user's row lock, the order that every other write uses.
		if err := s.members.LeaveAllProjects(tx, actor.ID); err != nil {
			return err
		}
		err := tx.Exec("UPDATE users SET email = NULL, password_hash = NULL, display_name = ?, time_zone = 'UTC', deleted_at = ? WHERE id = ?",
			formerMemberName, s.platform.Clock.Now(), actor.ID).Error
		if err != nil {
			return fmt.Errorf("anonymize user %s: %w", actor.ID, err)
		}
		if err := project.ExpireOwnedProjects(tx, actor.ID, s.platform.Clock.Now()); err != nil {
			return err
		}
		if err := requireNoContributorRole(tx, actor.ID); err != nil {
			return err
		}
		if err := lifecycle.Run(s.platform.Hooks.AccountDeleted, tx, actor.ID); err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM sign_in_codes WHERE email = ?", actor.Email).Error; err != nil {
			return fmt.Errorf("delete code: %w", err)
		}
		return s.revokeSessions(tx, actor.ID, uuid.Nil)
	})
}

// requireNoContributorRole detects an invitation that was accepted before the user's row was locked.
func requireNoContributorRole(tx *database.Tx, userID uuid.UUID) error {
	var hasJoined bool
	err := tx.Raw(`
		SELECT EXISTS (SELECT FROM memberships JOIN projects ON projects.id = memberships.project_id
		WHERE user_id = ? AND status = 'active' AND owner_id <> user_id)`, userID).Scan(&hasJoined).Error
	if err == nil && hasJoined {
		return apperror.New(http.StatusServiceUnavailable, "unavailable", "the user joined a project during the deletion; retry")
	}
	return err
}
