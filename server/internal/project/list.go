package project

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/changefeed"
	"tercet/server/internal/database"
)

const avatarCount = 5

// projectView is a project as one of its members sees it.
type projectView struct {
	access.Member
	Name         string
	Description  string
	CoverColor   api.CoverColor
	CoverPattern api.CoverPattern
	OwnerName    string
	CreatedAt    time.Time
}

type memberSummary struct {
	memberCount int
	avatars     []api.UserSummary
}

// Get returns a project of which the actor is a member.
func (s *Service) Get(ctx context.Context, actor access.Actor, projectID uuid.UUID) (api.Project, error) {
	db := s.platform.DB.WithContext(ctx)
	var views []projectView
	if err := selectViews(db, actor.ID).Where("projects.id = ?", projectID).Scan(&views).Error; err != nil {
		return api.Project{}, fmt.Errorf("load project %s: %w", projectID, err)
	}
	if len(views) == 0 {
		return api.Project{}, apperror.NotFound("project")
	}
	projects, err := s.buildProjects(db, actor, views)
	if err != nil {
		return api.Project{}, err
	}
	return projects[0], nil
}

// List returns a page of the actor's projects, newest first.
func (s *Service) List(ctx context.Context, actor access.Actor, params api.ListProjectsParams) (api.ProjectList, error) {
	after, err := database.DecodeCursor[database.TimeKey](params.Cursor)
	if err != nil {
		return api.ProjectList{}, err
	}
	db := s.platform.DB.WithContext(ctx)
	query := selectViews(db, actor.ID).Order("projects.created_at DESC, projects.id DESC").Limit(database.PageSize + 1)
	if after != nil {
		query = query.Where("(projects.created_at, projects.id) < (?, ?)", after.Time, after.ID)
	}
	if params.Role != nil {
		query = query.Where("(projects.owner_id = memberships.user_id) = ?", *params.Role == api.ProjectRoleOwner)
	}
	var views []projectView
	if err := query.Scan(&views).Error; err != nil {
		return api.ProjectList{}, fmt.Errorf("list projects: %w", err)
	}
	views, nextCursor := database.CutPage(views, func(view projectView) database.TimeKey {
		return database.TimeKey{Time: view.CreatedAt, ID: view.ProjectID}
	})
	projects, err := s.buildProjects(db, actor, views)
	return api.ProjectList{Data: projects, NextCursor: nextCursor}, err
}

func selectViews(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("memberships").
		Select(access.MemberColumns+`, projects.name, projects.description, projects.cover_color,
			projects.cover_pattern, projects.created_at, owner.display_name AS owner_name`).
		Joins("JOIN projects ON projects.id = memberships.project_id JOIN users owner ON owner.id = projects.owner_id").
		Where("memberships.user_id = ? AND memberships.status = 'active' AND projects.deleted_at IS NULL", userID)
}

// buildProjects adds counts and avatars, with a number of queries that does not depend on len(views).
func (s *Service) buildProjects(db *gorm.DB, actor access.Actor, views []projectView) ([]api.Project, error) {
	members := make([]access.Member, len(views))
	projectIDs := make(database.UUIDArray, len(views))
	for index, view := range views {
		members[index], projectIDs[index] = view.Member, view.ProjectID
	}
	countsByProject, err := countItems(db, actor, members, s.platform.Clock.Now())
	if err != nil {
		return nil, err
	}
	summariesByProject, err := summarizeMembers(db, projectIDs)
	if err != nil {
		return nil, err
	}

	projects := make([]api.Project, len(views))
	for index, view := range views {
		counts, summary := countsByProject[view.ProjectID], summariesByProject[view.ProjectID]
		projects[index] = api.Project{
			ID:               view.ProjectID,
			OwnerID:          view.OwnerID,
			Owner:            api.UserSummary{ID: view.OwnerID, DisplayName: view.OwnerName},
			Name:             view.Name,
			Description:      view.Description,
			Visibility:       view.Visibility,
			Cover:            api.ProjectCover{Color: view.CoverColor, Pattern: view.CoverPattern},
			Role:             view.Role(),
			Permissions:      view.Permissions(),
			OpenItemCount:    counts.OpenCount,
			OverdueItemCount: counts.OverdueCount,
			DoneItemCount:    counts.DoneCount,
			TotalItemCount:   counts.TotalCount,
			MemberCount:      summary.memberCount,
			Members:          summary.avatars,
			Version:          view.ProjectVersion,
			ChangeCursor:     changefeed.GetCurrentCursor(view.Member),
			CreatedAt:        view.CreatedAt,
		}
	}
	return projects, nil
}

func summarizeMembers(db *gorm.DB, projectIDs database.UUIDArray) (map[uuid.UUID]memberSummary, error) {
	var rows []struct {
		api.UserSummary
		ProjectID   uuid.UUID
		MemberCount int
	}
	err := db.Raw(`
		SELECT ranked.project_id, ranked.member_count, users.id, users.display_name
		FROM (
			SELECT project_id, user_id, count(*) OVER (PARTITION BY project_id) AS member_count,
				row_number() OVER (PARTITION BY project_id ORDER BY joined_at, user_id) AS join_rank
			FROM memberships WHERE project_id = ANY(?) AND status = 'active'
		) ranked JOIN users ON users.id = ranked.user_id
		WHERE ranked.join_rank <= ? ORDER BY ranked.join_rank`, projectIDs, avatarCount).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("summarize members: %w", err)
	}
	summaries := map[uuid.UUID]memberSummary{}
	for _, row := range rows {
		summaries[row.ProjectID] = memberSummary{row.MemberCount, append(summaries[row.ProjectID].avatars, row.UserSummary)}
	}
	return summaries, nil
}
