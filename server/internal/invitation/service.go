// Package invitation invites people to projects by email.
package invitation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
	"tercet/server/internal/project"
)

// pendingInvitation is an invitation to a project that is not deleted.
type pendingInvitation struct {
	ID          uuid.UUID
	ProjectID   uuid.UUID
	ProjectName string
	Email       string
	InviterID   uuid.UUID
	InviterName string
	// InviteeID is nil while Email has no account.
	InviteeID *uuid.UUID
	CreatedAt time.Time
	SentAt    time.Time
}

func (i pendingInvitation) toAPI() api.Invitation {
	return api.Invitation{
		ID:          i.ID,
		ProjectID:   i.ProjectID,
		ProjectName: i.ProjectName,
		Email:       i.Email,
		Inviter:     api.UserSummary{ID: i.InviterID, DisplayName: i.InviterName},
		CreatedAt:   i.CreatedAt,
		SentAt:      i.SentAt,
	}
}

// Service implements the invitation operations.
type Service struct {
	platform *platform.Platform
	projects *project.Service
}

// NewService returns a Service.
func NewService(p *platform.Platform, projects *project.Service) *Service {
	return &Service{platform: p, projects: projects}
}

// ListForProject returns a page of a project's invitations, which every member may see.
func (s *Service) ListForProject(ctx context.Context, actor access.Actor, projectID uuid.UUID, cursor *string) (api.InvitationList, error) {
	db := s.platform.DB.WithContext(ctx)
	if _, err := access.LoadMember(db, projectID, actor.ID); err != nil {
		return api.InvitationList{}, err
	}
	return loadPage(selectPending(db).Where("invitations.project_id = ?", projectID), cursor)
}

// ListReceived returns a page of the invitations to the actor's email.
func (s *Service) ListReceived(ctx context.Context, actor access.Actor, cursor *string) (api.InvitationList, error) {
	return loadPage(selectPending(s.platform.DB.WithContext(ctx)).Where("invitations.email = ?", actor.Email), cursor)
}

func selectPending(db *gorm.DB) *gorm.DB {
	return db.Table("invitations").
		Select("invitations.*, projects.name AS project_name, inviter.display_name AS inviter_name, invitee.id AS invitee_id").
		Joins(`JOIN projects ON projects.id = invitations.project_id AND projects.deleted_at IS NULL
			JOIN users inviter ON inviter.id = invitations.inviter_id
			LEFT JOIN users invitee ON invitee.email = invitations.email`)
}

func loadPending(db *gorm.DB, invitationID uuid.UUID) (pendingInvitation, error) {
	var found pendingInvitation
	result := selectPending(db).Where("invitations.id = ?", invitationID).Scan(&found)
	if result.Error == nil && result.RowsAffected == 0 {
		return found, apperror.NotFound("invitation")
	}
	return found, result.Error
}

func loadAll(query *gorm.DB) ([]api.Invitation, error) {
	var rows []pendingInvitation
	if err := query.Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list invitations: %w", err)
	}
	return optional.MapList(rows, pendingInvitation.toAPI), nil
}

func loadPage(query *gorm.DB, cursor *string) (api.InvitationList, error) {
	after, err := database.DecodeCursor[database.TimeKey](cursor)
	if err != nil {
		return api.InvitationList{}, err
	}
	if after != nil {
		query = query.Where("(invitations.created_at, invitations.id) < (?, ?)", after.Time, after.ID)
	}
	invitations, err := loadAll(query.Order("invitations.created_at DESC, invitations.id DESC").Limit(database.PageSize + 1))
	invitations, nextCursor := database.CutPage(invitations, func(row api.Invitation) database.TimeKey {
		return database.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	return api.InvitationList{Data: invitations, NextCursor: nextCursor}, err
}

// announceChange tells the project's members and the invitee that an invitation changed.
func (s *Service) announceChange(write *access.Write, inviteeID *uuid.UUID) error {
	if inviteeID != nil {
		write.Tx.AfterCommit(func() {
			s.platform.Live.PublishResourceChange(*inviteeID, api.UserResourceInvitations)
			s.platform.Live.PublishResourceChange(*inviteeID, api.UserResourceNotifications)
		})
	}
	return write.MarkChanged(api.ProjectResourceInvitations)
}
