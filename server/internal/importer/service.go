// Package importer previews and imports files into a project.
package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/comment"
	"tercet/server/internal/importfile"
	"tercet/server/internal/item"
	"tercet/server/internal/platform"
	"tercet/server/internal/quicknote"
	"tercet/server/internal/ratelimit"
	"tercet/server/internal/reminder"
	"tercet/server/internal/tag"
)

var fileLimit = ratelimit.Limit{Name: "import_files", MaxCount: 200, Window: time.Hour}

// Service implements the import operations.
type Service struct {
	platform *platform.Platform
	items    *item.Writer
}

// NewService returns a Service.
func NewService(p *platform.Platform, items *item.Writer) *Service {
	return &Service{platform: p, items: items}
}

// Request names a file and the project to import it into.
type Request struct {
	ProjectID uuid.UUID
	File      io.Reader
	// DateOrder is empty when the user has not chosen one.
	DateOrder api.DateOrder
}

// Preview describes what Import would create.
func (s *Service) Preview(ctx context.Context, actor access.Actor, request Request) (api.ImportPreview, error) {
	file, err := s.readFile(ctx, actor, request)
	if err != nil {
		return api.ImportPreview{}, err
	}
	plan, err := buildPlan(s.platform.DB.WithContext(ctx), request.ProjectID, file)
	if err != nil {
		return api.ImportPreview{}, err
	}
	return plan.buildPreview(), nil
}

// Import creates the content of a file in one transaction, without alerts.
func (s *Service) Import(ctx context.Context, actor access.Actor, request Request) (api.ImportResult, error) {
	file, err := s.readFile(ctx, actor, request)
	if err != nil {
		return api.ImportResult{}, err
	}
	if file.AmbiguousDate != "" {
		return api.ImportResult{}, apperror.New(http.StatusUnprocessableEntity, "import_ambiguous_dates",
			fmt.Sprintf("date %q reads both ways; dateOrder is required", file.AmbiguousDate))
	}
	plan, err := buildPlan(s.platform.DB.WithContext(ctx), request.ProjectID, file)
	if err != nil {
		return api.ImportResult{}, err
	}
	err = s.platform.Locker.Write(ctx, request.ProjectID, actor.ID, func(write *access.Write) error {
		return s.storePlan(write, plan)
	})
	return api.ImportResult{ItemCount: len(plan.items) + len(plan.quickNotes)}, err
}

func (s *Service) readFile(ctx context.Context, actor access.Actor, request Request) (*importfile.Result, error) {
	db, now := s.platform.DB.WithContext(ctx), s.platform.Clock.Now()
	if _, err := access.LoadMember(db, request.ProjectID, actor.ID); err != nil {
		return nil, err
	}
	if err := fileLimit.Consume(db, now, actor.ID.String()); err != nil {
		return nil, err
	}
	content, err := io.ReadAll(io.LimitReader(request.File, importfile.MaxSizeBytes+1))
	if err != nil {
		return nil, err
	}
	if len(content) > importfile.MaxSizeBytes {
		return nil, apperror.New(http.StatusRequestEntityTooLarge, "import_too_large",
			fmt.Sprintf("file exceeds %d bytes", importfile.MaxSizeBytes))
	}

	file, err := importfile.Parse(content, importfile.Options{Now: now.In(actor.Location()), DateOrder: request.DateOrder})
	if fileError, isFileError := errors.AsType[*importfile.FileError](err); isFileError {
		return nil, apperror.New(http.StatusUnprocessableEntity, fileError.Code, fileError.Detail)
	}
	return file, err
}

func (s *Service) storePlan(write *access.Write, plan *plan) error {
	if len(plan.tags.created) > 0 {
		if err := tag.Insert(write, plan.tags.created...); err != nil {
			return err
		}
	}
	if len(plan.items) > 0 {
		if _, err := s.items.CreateMany(write, plan.items); err != nil {
			return err
		}
	}
	if len(plan.comments) > 0 {
		if err := comment.AddMany(write, plan.comments); err != nil {
			return err
		}
	}
	if err := reminder.Import(write, plan.remindersByItemID); err != nil {
		return err
	}
	if len(plan.quickNotes) > 0 {
		return quicknote.Import(write, plan.quickNotes)
	}
	return nil
}
