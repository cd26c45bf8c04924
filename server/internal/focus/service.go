package focus

import (
	"context"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
)

// Service serves the Focus operations of the API.
type Service struct {
	platform *platform.Platform
	writer   *item.Writer
}

// NewService returns a Service.
func NewService(p *platform.Platform, writer *item.Writer) *Service {
	return &Service{platform: p, writer: writer}
}

// Get returns the size and the first page of each section.
func (s *Service) Get(ctx context.Context, actor access.Actor) (api.Focus, error) {
	db := s.platform.DB.WithContext(ctx)
	selected, err := loadSelection(db, item.NewViewer(actor, s.platform.Clock.Now()))
	if err != nil {
		return api.Focus{}, err
	}
	counts, err := selected.countSections(db)
	if err != nil {
		return api.Focus{}, err
	}

	listFirstPage := func(section api.FocusSection, itemCount int) (api.ItemPage, error) {
		if itemCount == 0 {
			return api.ItemPage{Data: []api.Item{}, NextCursor: nullable.NewNullNullable[string]()}, nil
		}
		return selected.listSection(db, section, nil)
	}
	focus := api.Focus{
		Date:            types.Date{Time: selected.viewer.Today.FirstDate},
		Filter:          optional.ToNullable(selected.defaultFilter),
		OverdueCount:    counts.OverdueCount,
		TodayCount:      counts.TodayCount,
		DoneTodayCount:  counts.DoneTodayCount,
		OwnOverdueCount: counts.OwnOverdueCount,
		HiddenCount:     counts.HiddenCount,
	}
	if focus.Overdue, err = listFirstPage(api.FocusSectionOverdue, counts.OverdueCount); err != nil {
		return api.Focus{}, err
	}
	if focus.Today, err = listFirstPage(api.FocusSectionToday, counts.TodayCount); err != nil {
		return api.Focus{}, err
	}
	focus.DoneToday, err = listFirstPage(api.FocusSectionDoneToday, counts.DoneTodayCount)
	return focus, err
}

// ListSection returns a page of one section.
func (s *Service) ListSection(ctx context.Context, actor access.Actor, params api.ListFocusItemsParams) (api.ItemPage, error) {
	db := s.platform.DB.WithContext(ctx)
	selected, err := loadSelection(db, item.NewViewer(actor, s.platform.Clock.Now()))
	if err != nil {
		return api.ItemPage{}, err
	}
	return selected.listSection(db, params.Section, params.Cursor)
}
