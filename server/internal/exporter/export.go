// Package exporter writes what one member sees of a project as JSON or CSV. It reads in batches,
// so that memory does not grow with the project.
package exporter

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/platform"
	"tercet/server/internal/ratelimit"
)

var exportLimit = ratelimit.Limit{Name: "exports", MaxCount: 60, Window: time.Hour}

// Service implements the export operations.
type Service struct {
	platform *platform.Platform
}

// NewService returns a Service.
func NewService(p *platform.Platform) *Service {
	return &Service{platform: p}
}

// Export is an authorized export that has not been written yet.
type Export struct {
	db           *gorm.DB
	member       access.Member
	now          time.Time
	project      struct{ Name, Description string }
	tags         []api.Tag
	tagNamesByID map[uuid.UUID]string
	peopleByID   map[uuid.UUID]api.ExportedPerson
}

// Open checks that actor may export the project, and loads what every row refers to.
func (s *Service) Open(ctx context.Context, actor access.Actor, projectID uuid.UUID) (*Export, error) {
	db := s.platform.DB.WithContext(ctx)
	member, err := access.LoadMember(db, projectID, actor.ID)
	if err != nil {
		return nil, err
	}
	if err := exportLimit.Consume(db, s.platform.Clock.Now(), actor.ID.String()); err != nil {
		return nil, err
	}

	export := &Export{
		db:           db,
		member:       member,
		now:          s.platform.Clock.Now().In(actor.Location()),
		tagNamesByID: map[uuid.UUID]string{},
		peopleByID:   map[uuid.UUID]api.ExportedPerson{},
	}
	var people []struct {
		ID          uuid.UUID
		Name, Email string
	}
	err = errors.Join(
		db.Raw("SELECT name, description FROM projects WHERE id = ?", projectID).Scan(&export.project).Error,
		db.Where("project_id = ?", projectID).Order("normalized_name").Find(&export.tags).Error,
		db.Raw(`
			SELECT users.id, users.display_name AS name, users.email FROM memberships JOIN users ON users.id = user_id
			WHERE project_id = ? AND status = 'active'`, projectID).Scan(&people).Error,
	)
	if err != nil {
		return nil, fmt.Errorf("load project %s for export: %w", projectID, err)
	}
	for _, tag := range export.tags {
		export.tagNamesByID[tag.ID] = tag.Name
	}
	for _, person := range people {
		export.peopleByID[person.ID] = api.ExportedPerson{Name: person.Name, Email: person.Email}
	}
	return export, nil
}

// lookUpAll returns the values of the IDs that valuesByID has, never nil.
func lookUpAll[Value any](valuesByID map[uuid.UUID]Value, ids []uuid.UUID) []Value {
	values := []Value{}
	for _, id := range ids {
		if value, exists := valuesByID[id]; exists {
			values = append(values, value)
		}
	}
	return values
}
