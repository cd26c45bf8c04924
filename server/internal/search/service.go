// Package search finds projects, items, comments and quick notes by substring.
package search

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/platform"
	"tercet/server/internal/searchtext"
)

// PageSize is the maximum number of results in a section.
const PageSize = 20

// QuickNoteSource searches the quick notes that actor can view, in one project or in all.
type QuickNoteSource interface {
	Search(
		ctx context.Context, actor access.Actor, query searchtext.Query, projectID *uuid.UUID, cursor *string,
	) (api.SearchHitPage, error)
}

// Service serves the search operation of the API.
type Service struct {
	platform   *platform.Platform
	quickNotes QuickNoteSource
}

// NewService returns a Service.
func NewService(p *platform.Platform, quickNotes QuickNoteSource) *Service {
	return &Service{platform: p, quickNotes: quickNotes}
}

// Search returns the matches that actor sees, in every section or in the requested one.
func (s *Service) Search(ctx context.Context, actor access.Actor, params api.SearchContentParams) (api.SearchResults, error) {
	if params.Cursor != nil && params.Section == nil {
		return api.SearchResults{}, apperror.InvalidField("section", "required", "cursor requires section")
	}
	db := s.platform.DB.WithContext(ctx)
	scope, err := loadScope(db, actor.ID, params.ProjectID)
	if err != nil {
		return api.SearchResults{}, err
	}
	current := searcher{db: db, scope: scope, query: searchtext.ParseQuery(params.Query), cursor: params.Cursor}
	includesSection := func(section api.SearchSection) bool {
		return len(current.query) > 0 && (params.Section == nil || *params.Section == section)
	}

	results := newEmptyResults()
	if includesSection(api.SearchSectionProjects) && params.ProjectID == nil {
		results.Projects, err = current.findProjects()
	}
	if err == nil && includesSection(api.SearchSectionItems) {
		results.Items, err = current.findItems()
	}
	if err == nil && includesSection(api.SearchSectionComments) {
		results.Comments, err = current.findComments()
	}
	if err == nil && includesSection(api.SearchSectionQuickNotes) {
		results.QuickNotes, err = s.quickNotes.Search(ctx, actor, current.query, params.ProjectID, params.Cursor)
	}
	return results, err
}

func loadScope(db *gorm.DB, userID uuid.UUID, projectID *uuid.UUID) (access.Scope, error) {
	if projectID == nil {
		return access.LoadScope(db, userID)
	}
	member, err := access.LoadMember(db, *projectID, userID)
	return access.NewScope(userID, member), err
}

func newEmptyResults() api.SearchResults {
	noCursor := nullable.NewNullNullable[string]()
	noHits := api.SearchHitPage{Data: []api.SearchHit{}, NextCursor: noCursor}
	return api.SearchResults{
		Projects:   noHits,
		Items:      api.ItemPage{Data: []api.Item{}, NextCursor: noCursor},
		Comments:   noHits,
		QuickNotes: noHits,
	}
}
