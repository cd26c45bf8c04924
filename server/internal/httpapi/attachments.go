package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListAttachments lists an item's attachments.
func (s *Server) ListAttachments(ctx context.Context, request api.ListAttachmentsRequestObject) (api.ListAttachmentsResponseObject, error) {
	page, err := s.Attachments.List(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListAttachments200JSONResponse(page), err
}

// DeleteAttachment deletes an attachment and its file.
func (s *Server) DeleteAttachment(ctx context.Context, request api.DeleteAttachmentRequestObject) (api.DeleteAttachmentResponseObject, error) {
	return api.DeleteAttachment204Response{}, s.Attachments.Delete(ctx, getActor(ctx), request.ID)
}
