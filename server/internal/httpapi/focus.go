package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// GetFocus returns the user's Focus.
func (s *Server) GetFocus(ctx context.Context, _ api.GetFocusRequestObject) (api.GetFocusResponseObject, error) {
	loaded, err := s.Focus.Get(ctx, getActor(ctx))
	return api.GetFocus200JSONResponse(loaded), err
}

// ListFocusItems lists one section of Focus.
func (s *Server) ListFocusItems(ctx context.Context, request api.ListFocusItemsRequestObject) (api.ListFocusItemsResponseObject, error) {
	page, err := s.Focus.ListSection(ctx, getActor(ctx), request.Params)
	return api.ListFocusItems200JSONResponse(page), err
}

// MoveOverdueItems moves the user's overdue items to today.
func (s *Server) MoveOverdueItems(ctx context.Context, _ api.MoveOverdueItemsRequestObject) (api.MoveOverdueItemsResponseObject, error) {
	movedCount, err := s.Focus.MoveOverdue(ctx, getActor(ctx))
	return api.MoveOverdueItems200JSONResponse{Count: movedCount}, err
}
