// Package member lists a project's members, and changes or ends their memberships.
package member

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
)

var errOwnerMustTransfer = apperror.Conflict("owner_must_transfer", "the owner's membership changes only by transferring the project")

type memberView struct {
	access.Member
	DisplayName string
	Email       string
	JoinedAt    time.Time
}

func (v memberView) toAPI() api.Member {
	permissions := v.Permissions()
	return api.Member{
		UserID:                  v.UserID,
		DisplayName:             v.DisplayName,
		Email:                   v.Email,
		Role:                    v.Role(),
		CanManageProjectFilters: permissions.CanManageProjectFilters,
		CanInstallIntegrations:  permissions.CanInstallIntegrations,
		AllowedProviders:        permissions.AllowedProviders,
		JoinedAt:                v.JoinedAt,
	}
}

// Service implements the membership operations.
type Service struct {
	platform *platform.Platform
}

// NewService returns a Service.
func NewService(p *platform.Platform) *Service {
	return &Service{platform: p}
}

// List returns a page of a project's active members, in the order that they joined.
func (s *Service) List(ctx context.Context, actor access.Actor, projectID uuid.UUID, cursor *string) (api.MemberList, error) {
	db := s.platform.DB.WithContext(ctx)
	if _, err := access.LoadMember(db, projectID, actor.ID); err != nil {
		return api.MemberList{}, err
	}
	after, err := database.DecodeCursor[database.TimeKey](cursor)
	if err != nil {
		return api.MemberList{}, err
	}
	query := selectViews(db, projectID).Order("memberships.joined_at, memberships.user_id").Limit(database.PageSize + 1)
	if after != nil {
		query = query.Where("(memberships.joined_at, memberships.user_id) > (?, ?)", after.Time, after.ID)
	}
	var views []memberView
	if err := query.Find(&views).Error; err != nil {
		return api.MemberList{}, fmt.Errorf("list members of project %s: %w", projectID, err)
	}
	members, nextCursor := database.CutPage(optional.MapList(views, memberView.toAPI), func(row api.Member) database.TimeKey {
		return database.TimeKey{Time: row.JoinedAt, ID: row.UserID}
	})
	return api.MemberList{Data: members, NextCursor: nextCursor}, nil
}

func selectViews(db *gorm.DB, projectID uuid.UUID) *gorm.DB {
	return db.Table("memberships").
		Select(access.MemberColumns+", users.display_name, users.email, memberships.joined_at").
		Joins("JOIN projects ON projects.id = memberships.project_id JOIN users ON users.id = memberships.user_id").
		Where("memberships.project_id = ? AND memberships.status = 'active'", projectID)
}

func updateMembership(write *access.Write, userID uuid.UUID, columns map[string]any) error {
	err := write.Tx.Table("memberships").Where("project_id = ? AND user_id = ?", write.ProjectID, userID).Updates(columns).Error
	if err != nil {
		return fmt.Errorf("update membership of user %s: %w", userID, err)
	}
	return write.MarkChanged(api.ProjectResourceMembers, api.ProjectResourceProject)
}
