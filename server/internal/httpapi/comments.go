package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListComments lists an item's thread.
func (s *Server) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	page, err := s.Comments.List(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListComments200JSONResponse(page), err
}

// CreateComment adds a comment to an item.
func (s *Server) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	created, err := s.Comments.Create(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreateComment201JSONResponse(created), err
}

// UpdateComment edits a comment.
func (s *Server) UpdateComment(ctx context.Context, request api.UpdateCommentRequestObject) (api.UpdateCommentResponseObject, error) {
	updated, err := s.Comments.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateComment200JSONResponse(updated), err
}

// DeleteComment deletes a comment.
func (s *Server) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	return api.DeleteComment204Response{}, s.Comments.Delete(ctx, getActor(ctx), request.ID)
}
