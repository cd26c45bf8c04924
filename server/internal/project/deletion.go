package project

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/lifecycle"
)

const restorePeriod = 30 * 24 * time.Hour

// Delete hides a project from everyone until it is restored or purged.
func (s *Service) Delete(ctx context.Context, actor access.Actor, projectID uuid.UUID) error {
	return s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error {
		if err := write.Member.RequireOwner(); err != nil {
			return err
		}
		if err := write.Tx.Exec("UPDATE projects SET deleted_at = ? WHERE id = ?", write.Now, projectID).Error; err != nil {
			return fmt.Errorf("delete project %s: %w", projectID, err)
		}
		return s.announceAvailability(write)
	})
}

// Restore undoes Delete within the restore period. Restoring a project that is not deleted succeeds.
func (s *Service) Restore(ctx context.Context, actor access.Actor, projectID uuid.UUID) (api.Project, error) {
	err := idempotency.Transact(ctx, s.platform.DB, s.platform.Clock.Now(), func(tx *database.Tx) error {
		write, err := s.platform.Locker.Lock(tx, projectID)
		if err != nil {
			return err
		}
		result := tx.Exec("UPDATE projects SET deleted_at = NULL WHERE id = ? AND owner_id = ? AND deleted_at > ?",
			projectID, actor.ID, write.Now.Add(-restorePeriod))
		if result.Error != nil {
			return fmt.Errorf("restore project %s: %w", projectID, result.Error)
		}
		if write.Member, err = access.LoadMember(tx.DB, projectID, actor.ID); err != nil {
			return err
		}
		if result.RowsAffected == 0 {
			return write.Member.RequireOwner()
		}
		if err := s.platform.Hooks.RunItemAccessChanged(write); err != nil {
			return err
		}
		return s.announceAvailability(write)
	})
	if err != nil {
		return api.Project{}, err
	}
	return s.Get(ctx, actor, projectID)
}

// announceAvailability tells members and invitees to refetch the lists that the project is in.
func (s *Service) announceAvailability(write *access.Write) error {
	var recipients []struct {
		UserID   uuid.UUID
		Resource api.UserResource
	}
	err := write.Tx.Raw(`
		SELECT user_id, ? AS resource FROM memberships WHERE project_id = ? AND status = 'active'
		UNION ALL SELECT users.id, ? FROM invitations JOIN users USING (email) WHERE project_id = ?`,
		api.UserResourceProjects, write.ProjectID, api.UserResourceInvitations, write.ProjectID).Scan(&recipients).Error
	write.Tx.AfterCommit(func() {
		for _, recipient := range recipients {
			s.platform.Live.PublishResourceChange(recipient.UserID, recipient.Resource)
			s.platform.Live.PublishResourceChange(recipient.UserID, api.UserResourceNotifications)
		}
	})
	return err
}

// ListDeleted returns a page of the actor's restorable projects, last deleted first.
func (s *Service) ListDeleted(ctx context.Context, actor access.Actor, cursor *string) (api.DeletedProjectList, error) {
	after, err := database.DecodeCursor[database.TimeKey](cursor)
	if err != nil {
		return api.DeletedProjectList{}, err
	}
	query := s.platform.DB.WithContext(ctx).Where("owner_id = ? AND deleted_at > ?", actor.ID, s.platform.Clock.Now().Add(-restorePeriod))
	if after != nil {
		query = query.Where("(deleted_at, id) < (?, ?)", after.Time, after.ID)
	}
	var rows []project
	if err := query.Order("deleted_at DESC, id DESC").Limit(database.PageSize + 1).Find(&rows).Error; err != nil {
		return api.DeletedProjectList{}, fmt.Errorf("list deleted projects: %w", err)
	}
	deleted := make([]api.DeletedProject, len(rows))
	for index, row := range rows {
		deleted[index] = api.DeletedProject{
			ID:        row.ID,
			Name:      row.Name,
			Cover:     api.ProjectCover{Color: row.CoverColor, Pattern: row.CoverPattern},
			DeletedAt: *row.DeletedAt,
			PurgeAt:   row.DeletedAt.Add(restorePeriod),
		}
	}
	deleted, nextCursor := database.CutPage(deleted, func(row api.DeletedProject) database.TimeKey {
		return database.TimeKey{Time: row.DeletedAt, ID: row.ID}
	})
	return api.DeletedProjectList{Data: deleted, NextCursor: nextCursor}, nil
}

// ExpireOwnedProjects ends the restore period of the user's deleted projects, so that the next purge
// takes them. It returns a 409 error if the user owns a project that is not deleted.
func ExpireOwnedProjects(tx *database.Tx, userID uuid.UUID, now time.Time) error {
	var ownedCount int64
	if err := tx.Table("projects").Where("owner_id = ? AND deleted_at IS NULL", userID).Count(&ownedCount).Error; err != nil {
		return fmt.Errorf("count owned projects: %w", err)
	}
	if ownedCount > 0 {
		return apperror.Conflict("owns_projects", fmt.Sprintf("%d owned projects must be transferred or deleted first", ownedCount))
	}
	return tx.Exec("UPDATE projects SET deleted_at = ? WHERE owner_id = ? AND deleted_at IS NOT NULL", now.Add(-restorePeriod), userID).Error
}

// PurgeExpired permanently deletes the projects whose restore period has ended.
func (s *Service) PurgeExpired(ctx context.Context) error {
	var projectIDs []uuid.UUID
	err := s.platform.DB.WithContext(ctx).Table("projects").Where("deleted_at <= ?", s.platform.Clock.Now().Add(-restorePeriod)).Pluck("id", &projectIDs).Error
	for _, projectID := range projectIDs {
		if purgeErr := s.purgeProject(ctx, projectID); purgeErr != nil {
			err = errors.Join(err, fmt.Errorf("purge project %s: %w", projectID, purgeErr))
		}
	}
	return err
}

func (s *Service) purgeProject(ctx context.Context, projectID uuid.UUID) error {
	if err := lifecycle.Run(s.platform.Hooks.ProjectPurging, ctx, projectID); err != nil {
		return err
	}
	return s.platform.DB.WithContext(ctx).Exec("DELETE FROM projects WHERE id = ?", projectID).Error
}
