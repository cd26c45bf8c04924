package filter

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
)

// Service serves the filter operations of the API.
type Service struct {
	platform *platform.Platform
}

// NewService returns a Service.
func NewService(p *platform.Platform) *Service {
	return &Service{platform: p}
}

// List returns a page of the filters that actor sees, oldest first.
func (s *Service) List(ctx context.Context, actor access.Actor, params api.ListFiltersParams) (api.FilterPage, error) {
	after, err := database.DecodeCursor[int64](params.Cursor)
	if err != nil {
		return api.FilterPage{}, err
	}
	db := s.platform.DB.WithContext(ctx)
	query := queryVisible(db, actor.ID).Where("filters.sequence_number > ?", optional.Get(after))
	if params.ProjectID != nil {
		if _, err := access.LoadMember(db, *params.ProjectID, actor.ID); err != nil {
			return api.FilterPage{}, err
		}
		query = query.Where("filters.project_id = ?", *params.ProjectID)
	}

	var filters []Filter
	if err := query.Order("filters.sequence_number").Limit(database.PageSize + 1).Find(&filters).Error; err != nil {
		return api.FilterPage{}, fmt.Errorf("list filters: %w", err)
	}
	filters, nextCursor := database.CutPage(filters, func(last Filter) int64 { return last.SequenceNumber })
	return api.FilterPage{
		Data:       optional.MapList(filters, func(listed Filter) api.Filter { return listed.ToAPI(actor.ID) }),
		NextCursor: nextCursor,
	}, nil
}

// CountMatches returns the number of items that actor sees and that params select.
func (s *Service) CountMatches(ctx context.Context, actor access.Actor, params api.CountItemsParams) (int, error) {
	db := s.platform.DB.WithContext(ctx)
	viewer := item.NewViewer(actor, s.platform.Clock.Now())
	criteria := item.Criteria{
		State:      optional.Get(params.State),
		Types:      optional.Get(params.Type),
		Statuses:   optional.Get(params.Status),
		TagIDs:     optional.Get(params.TagID),
		AssigneeID: params.AssigneeID,
	}
	if params.ProjectID != nil {
		member, err := access.LoadMember(db, *params.ProjectID, actor.ID)
		if err != nil {
			return 0, err
		}
		return item.Count(db, member.VisibleItems(), criteria.BuildCondition(viewer))
	}

	var err error
	if criteria.TagIDs, err = expandTagsByName(db, actor.ID, criteria.TagIDs); err != nil {
		return 0, err
	}
	return item.Count(db, access.BuildProjectItemsCondition(actor.ID), criteria.BuildCondition(viewer))
}

func (s *Service) getFilter(ctx context.Context, actor access.Actor, filterID uuid.UUID) (api.Filter, error) {
	loaded, err := loadVisible(s.platform.DB.WithContext(ctx), actor.ID, filterID)
	return loaded.ToAPI(actor.ID), err
}
