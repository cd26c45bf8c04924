package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListTags returns a page of a project's tags.
func (s *Server) ListTags(ctx context.Context, request api.ListTagsRequestObject) (api.ListTagsResponseObject, error) {
	page, err := s.Tags.List(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListTags200JSONResponse(page), err
}

// CreateTag adds a tag to a project.
func (s *Server) CreateTag(ctx context.Context, request api.CreateTagRequestObject) (api.CreateTagResponseObject, error) {
	created, err := s.Tags.Create(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreateTag201JSONResponse(created), err
}

// UpdateTag renames or recolors a tag.
func (s *Server) UpdateTag(ctx context.Context, request api.UpdateTagRequestObject) (api.UpdateTagResponseObject, error) {
	updated, err := s.Tags.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateTag200JSONResponse(updated), err
}

// DeleteTag deletes a tag.
func (s *Server) DeleteTag(ctx context.Context, request api.DeleteTagRequestObject) (api.DeleteTagResponseObject, error) {
	return api.DeleteTag204Response{}, s.Tags.Delete(ctx, getActor(ctx), request.ID)
}
