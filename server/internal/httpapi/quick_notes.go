package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListQuickNotes implements GET /projects/{id}/quick-notes.
func (s *Server) ListQuickNotes(ctx context.Context, request api.ListQuickNotesRequestObject) (api.ListQuickNotesResponseObject, error) {
	page, err := s.QuickNotes.List(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListQuickNotes200JSONResponse(page), err
}

// CreateQuickNote implements POST /projects/{id}/quick-notes.
func (s *Server) CreateQuickNote(ctx context.Context, request api.CreateQuickNoteRequestObject) (api.CreateQuickNoteResponseObject, error) {
	note, err := s.QuickNotes.Create(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreateQuickNote201JSONResponse(note), err
}

// GetQuickNote implements GET /quick-notes/{id}.
func (s *Server) GetQuickNote(ctx context.Context, request api.GetQuickNoteRequestObject) (api.GetQuickNoteResponseObject, error) {
	note, err := s.QuickNotes.Get(ctx, getActor(ctx), request.ID)
	return api.GetQuickNote200JSONResponse(note), err
}

// UpdateQuickNote implements PATCH /quick-notes/{id}.
func (s *Server) UpdateQuickNote(ctx context.Context, request api.UpdateQuickNoteRequestObject) (api.UpdateQuickNoteResponseObject, error) {
	note, err := s.QuickNotes.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateQuickNote200JSONResponse(note), err
}

// DeleteQuickNote implements DELETE /quick-notes/{id}.
func (s *Server) DeleteQuickNote(ctx context.Context, request api.DeleteQuickNoteRequestObject) (api.DeleteQuickNoteResponseObject, error) {
	return api.DeleteQuickNote204Response{}, s.QuickNotes.Delete(ctx, getActor(ctx), request.ID)
}

// ListQuickNoteVersions implements GET /quick-notes/{id}/versions.
func (s *Server) ListQuickNoteVersions(ctx context.Context, request api.ListQuickNoteVersionsRequestObject) (api.ListQuickNoteVersionsResponseObject, error) {
	page, err := s.QuickNotes.ListVersions(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListQuickNoteVersions200JSONResponse(page), err
}

// GetQuickNoteVersion implements GET /quick-notes/{id}/versions/{version}.
func (s *Server) GetQuickNoteVersion(ctx context.Context, request api.GetQuickNoteVersionRequestObject) (api.GetQuickNoteVersionResponseObject, error) {
	content, err := s.QuickNotes.GetVersion(ctx, getActor(ctx), request.ID, request.Version)
	return api.GetQuickNoteVersion200JSONResponse(content), err
}

// RestoreQuickNoteVersion implements POST /quick-notes/{id}/versions/{version}/restore.
func (s *Server) RestoreQuickNoteVersion(ctx context.Context, request api.RestoreQuickNoteVersionRequestObject) (api.RestoreQuickNoteVersionResponseObject, error) {
	note, err := s.QuickNotes.RestoreVersion(ctx, getActor(ctx), request.ID, request.Version)
	return api.RestoreQuickNoteVersion200JSONResponse(note), err
}

// GetSharedNote implements GET /shared-notes/{shareToken}.
func (s *Server) GetSharedNote(ctx context.Context, request api.GetSharedNoteRequestObject) (api.GetSharedNoteResponseObject, error) {
	note, err := s.QuickNotes.GetShared(ctx, request.ShareToken)
	return api.GetSharedNote200JSONResponse(note), err
}

// GetSharedNoteStatus implements GET /shared-notes/{shareToken}/status.
func (s *Server) GetSharedNoteStatus(ctx context.Context, request api.GetSharedNoteStatusRequestObject) (api.GetSharedNoteStatusResponseObject, error) {
	status, err := s.QuickNotes.GetSharedStatus(ctx, request.ShareToken)
	return api.GetSharedNoteStatus200JSONResponse(status), err
}

// UpdateSharedNote implements PATCH /shared-notes/{shareToken}.
func (s *Server) UpdateSharedNote(ctx context.Context, request api.UpdateSharedNoteRequestObject) (api.UpdateSharedNoteResponseObject, error) {
	note, err := s.QuickNotes.UpdateShared(ctx, request.ShareToken, getClientIP(ctx), *request.Body)
	return api.UpdateSharedNote200JSONResponse(note), err
}
