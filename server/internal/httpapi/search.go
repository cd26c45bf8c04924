package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// SearchContent searches projects, items, comments and quick notes.
func (s *Server) SearchContent(ctx context.Context, request api.SearchContentRequestObject) (api.SearchContentResponseObject, error) {
	results, err := s.Search.Search(ctx, getActor(ctx), request.Params)
	return api.SearchContent200JSONResponse(results), err
}
