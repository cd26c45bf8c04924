// Package tag manages a project's tags, which every member may change.
package tag

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/lifecycle"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
	"tercet/server/internal/validation"
)

// DefaultColor is the color of a tag that is created without one.
const DefaultColor = "#4CCFCF"

var errDuplicateName = apperror.InvalidField("name", "duplicate", "the project already has a tag with this name")

// Service implements the tag operations.
type Service struct {
	platform *platform.Platform
}

// NewService returns a Service.
func NewService(p *platform.Platform) *Service {
	return &Service{platform: p}
}

// NormalizeName returns the form in which tag names are compared: tags.normalized_name.
func NormalizeName(name string) string {
	return norm.NFC.String(cases.Fold().String(name))
}

// List returns a page of a project's tags, ordered by name.
func (s *Service) List(ctx context.Context, actor access.Actor, projectID uuid.UUID, cursor *string) (api.TagList, error) {
	db := s.platform.DB.WithContext(ctx)
	if _, err := access.LoadMember(db, projectID, actor.ID); err != nil {
		return api.TagList{}, err
	}
	afterName, err := database.DecodeCursor[string](cursor)
	if err != nil {
		return api.TagList{}, err
	}
	query := db.Where("project_id = ?", projectID).Order("normalized_name").Limit(database.PageSize + 1)
	if afterName != nil {
		query = query.Where("normalized_name > ?", NormalizeName(*afterName))
	}
	var tags []api.Tag
	err = query.Find(&tags).Error
	tags, nextCursor := database.CutPage(tags, func(row api.Tag) string { return row.Name })
	return api.TagList{Data: tags, NextCursor: nextCursor}, err
}

// Create adds a tag to a project.
func (s *Service) Create(ctx context.Context, actor access.Actor, projectID uuid.UUID, request api.CreateTagRequest) (api.Tag, error) {
	name, err := validation.RequireText("name", request.Name)
	if err != nil {
		return api.Tag{}, err
	}
	created := api.Tag{ID: idempotency.ResolveID(ctx, request.ID), ProjectID: projectID, Name: name, Color: DefaultColor}
	optional.Assign(&created.Color, request.Color)
	err = s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error { return Insert(write, created) })
	if err != nil {
		return api.Tag{}, err
	}
	return s.loadVisible(ctx, actor, created.ID)
}

// Insert stores validated tags in the locked project, with one statement. A duplicate name is a 422
// error.
func Insert(write *access.Write, tags ...api.Tag) error {
	var ids database.UUIDArray
	var names, normalizedNames, colors database.TextArray
	for _, created := range tags {
		ids = append(ids, created.ID)
		names = append(names, created.Name)
		normalizedNames = append(normalizedNames, NormalizeName(created.Name))
		colors = append(colors, created.Color)
	}
	result := write.Tx.Exec(`
		INSERT INTO tags (project_id, id, name, normalized_name, color)
		SELECT ?::uuid, * FROM unnest(?::uuid[], ?::text[], ?::text[], ?::text[])
		ON CONFLICT (project_id, normalized_name) DO NOTHING`,
		write.ProjectID, ids, names, normalizedNames, colors)
	if result.Error != nil {
		return fmt.Errorf("insert %d tags: %w", len(tags), result.Error)
	}
	if int(result.RowsAffected) < len(tags) {
		return errDuplicateName
	}
	return write.MarkChanged(api.ProjectResourceTags)
}

// Update renames or recolors a tag.
func (s *Service) Update(ctx context.Context, actor access.Actor, tagID uuid.UUID, request api.UpdateTagRequest) (api.Tag, error) {
	columns := map[string]any{}
	if request.Name != nil {
		name, err := validation.RequireText("name", *request.Name)
		if err != nil {
			return api.Tag{}, err
		}
		columns["name"], columns["normalized_name"] = name, NormalizeName(name)
	}
	if request.Color != nil {
		columns["color"] = *request.Color
	}
	existing, err := s.loadVisible(ctx, actor, tagID)
	if err != nil || len(columns) == 0 {
		return existing, err
	}

	err = s.platform.Locker.Write(ctx, existing.ProjectID, actor.ID, func(write *access.Write) error {
		err := write.Tx.Table("tags").Where("id = ? AND project_id = ?", tagID, write.ProjectID).Updates(columns).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return errDuplicateName
		}
		if err != nil {
			return fmt.Errorf("update tag %s: %w", tagID, err)
		}
		return write.MarkChanged(api.ProjectResourceTags, api.ProjectResourceFilters)
	})
	if err != nil {
		return api.Tag{}, err
	}
	return s.loadVisible(ctx, actor, tagID)
}

// Delete deletes a tag, and takes it off everything that carries it.
func (s *Service) Delete(ctx context.Context, actor access.Actor, tagID uuid.UUID) error {
	existing, err := s.loadVisible(ctx, actor, tagID)
	if err != nil {
		return err
	}
	return s.platform.Locker.Write(ctx, existing.ProjectID, actor.ID, func(write *access.Write) error {
		if err := lifecycle.Run(s.platform.Hooks.TagDeleted, write, tagID); err != nil {
			return err
		}
		if err := write.Tx.Exec("DELETE FROM tags WHERE id = ? AND project_id = ?", tagID, write.ProjectID).Error; err != nil {
			return fmt.Errorf("delete tag %s: %w", tagID, err)
		}
		return write.MarkChanged(api.ProjectResourceTags, api.ProjectResourceFilters, api.ProjectResourceQuickNotes)
	})
}

func (s *Service) loadVisible(ctx context.Context, actor access.Actor, tagID uuid.UUID) (api.Tag, error) {
	db := s.platform.DB.WithContext(ctx)
	var found api.Tag
	if err := db.Take(&found, "id = ?", tagID).Error; err != nil {
		return api.Tag{}, fmt.Errorf("load tag %s: %w", tagID, err)
	}
	_, err := access.LoadMember(db, found.ProjectID, actor.ID)
	return found, err
}
