package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListWorkloads counts each member's assigned items.
func (s *Server) ListWorkloads(ctx context.Context, request api.ListWorkloadsRequestObject) (api.ListWorkloadsResponseObject, error) {
	page, err := s.Workloads.List(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListWorkloads200JSONResponse(page), err
}
