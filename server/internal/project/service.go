// Package project creates, lists, edits, deletes and purges projects.
package project

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
	"tercet/server/internal/validation"
)

type project struct {
	ID           uuid.UUID
	OwnerID      uuid.UUID
	Name         string
	Description  string
	Visibility   api.ProjectVisibility
	CoverColor   api.CoverColor
	CoverPattern api.CoverPattern
	CreatedAt    time.Time
	DeletedAt    *time.Time
}

// Service implements the project operations.
type Service struct {
	platform *platform.Platform
}

// NewService returns a Service.
func NewService(p *platform.Platform) *Service {
	return &Service{platform: p}
}

// Create creates a project that the actor owns.
func (s *Service) Create(ctx context.Context, actor access.Actor, request api.CreateProjectRequest) (api.Project, error) {
	name, err := validation.RequireText("name", request.Name)
	if err != nil {
		return api.Project{}, err
	}
	created := project{
		ID:           idempotency.ResolveID(ctx, request.ID),
		OwnerID:      actor.ID,
		Name:         name,
		Visibility:   api.ProjectVisibilityPrivate,
		CoverColor:   api.CoverColorTeal,
		CoverPattern: api.CoverPatternCircles,
		CreatedAt:    s.platform.Clock.Now(),
	}
	optional.Assign(&created.Description, request.Description)
	optional.Assign(&created.Visibility, request.Visibility)
	if request.Cover != nil {
		created.CoverColor, created.CoverPattern = request.Cover.Color, request.Cover.Pattern
	}

	err = idempotency.Transact(ctx, s.platform.DB, created.CreatedAt, func(tx *database.Tx) error {
		if err := actor.LockAccount(tx); err != nil {
			return err
		}
		if err := tx.Create(&created).Error; err != nil {
			return fmt.Errorf("create project %s: %w", created.ID, err)
		}
		tx.AfterCommit(func() { s.platform.Live.PublishResourceChange(actor.ID, api.UserResourceProjects) })
		return tx.Exec("INSERT INTO memberships (project_id, user_id, status, joined_at) VALUES (?, ?, 'active', ?)",
			created.ID, actor.ID, created.CreatedAt).Error
	})
	if err != nil {
		return api.Project{}, err
	}
	return s.Get(ctx, actor, created.ID)
}

// Update changes the given fields of a project that the actor owns.
func (s *Service) Update(ctx context.Context, actor access.Actor, projectID uuid.UUID, request api.UpdateProjectRequest) (api.Project, error) {
	columns, err := collectChanges(request)
	if err != nil {
		return api.Project{}, err
	}
	err = s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error {
		if err := write.Member.RequireOwner(); err != nil || len(columns) == 0 {
			return err
		}
		if err := write.Tx.Table("projects").Where("id = ?", projectID).Updates(columns).Error; err != nil {
			return fmt.Errorf("update project %s: %w", projectID, err)
		}
		if err := write.MarkChanged(api.ProjectResourceProject); err != nil {
			return err
		}
		if request.Visibility == nil || *request.Visibility == write.Member.Visibility {
			return nil
		}
		write.Member.Visibility = *request.Visibility
		if err := write.ResetChangeFeed(write.Version); err != nil {
			return err
		}
		return s.platform.Hooks.RunItemAccessChanged(write)
	})
	if err != nil {
		return api.Project{}, err
	}
	return s.Get(ctx, actor, projectID)
}

func collectChanges(request api.UpdateProjectRequest) (columns map[string]any, err error) {
	columns = map[string]any{}
	if request.Name != nil {
		if columns["name"], err = validation.RequireText("name", *request.Name); err != nil {
			return nil, err
		}
	}
	if request.Description != nil {
		columns["description"] = *request.Description
	}
	if request.Visibility != nil {
		columns["visibility"] = *request.Visibility
	}
	if request.Cover != nil {
		columns["cover_color"], columns["cover_pattern"] = request.Cover.Color, request.Cover.Pattern
	}
	return columns, nil
}
