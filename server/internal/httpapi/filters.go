package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListFilters lists saved filters.
func (s *Server) ListFilters(ctx context.Context, request api.ListFiltersRequestObject) (api.ListFiltersResponseObject, error) {
	page, err := s.Filters.List(ctx, getActor(ctx), request.Params)
	return api.ListFilters200JSONResponse(page), err
}

// CreateFilter saves a filter.
func (s *Server) CreateFilter(ctx context.Context, request api.CreateFilterRequestObject) (api.CreateFilterResponseObject, error) {
	created, err := s.Filters.Create(ctx, getActor(ctx), *request.Body)
	return api.CreateFilter201JSONResponse(created), err
}

// UpdateFilter changes a filter.
func (s *Server) UpdateFilter(ctx context.Context, request api.UpdateFilterRequestObject) (api.UpdateFilterResponseObject, error) {
	updated, err := s.Filters.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateFilter200JSONResponse(updated), err
}

// DeleteFilter deletes a filter.
func (s *Server) DeleteFilter(ctx context.Context, request api.DeleteFilterRequestObject) (api.DeleteFilterResponseObject, error) {
	return api.DeleteFilter204Response{}, s.Filters.Delete(ctx, getActor(ctx), request.ID)
}

// CountItems counts the items that match criteria.
func (s *Server) CountItems(ctx context.Context, request api.CountItemsRequestObject) (api.CountItemsResponseObject, error) {
	matchCount, err := s.Filters.CountMatches(ctx, getActor(ctx), request.Params)
	return api.CountItems200JSONResponse{Count: matchCount}, err
}
