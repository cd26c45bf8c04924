package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListChanges returns a page of a project's change feed.
func (s *Server) ListChanges(ctx context.Context, request api.ListChangesRequestObject) (api.ListChangesResponseObject, error) {
	changes, err := s.Changes.List(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListChanges200JSONResponse(changes), err
}
