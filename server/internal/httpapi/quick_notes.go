package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListQuickNotes returns a page of a project's quick notes.
func (s *Server) ListQuickNotes(ctx context.Context, request api.ListQuickNotesRequestObject) (api.ListQuickNotesResponseObject, error) {
	page, err := s.QuickNotes.List(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListQuickNotes200JSONResponse(page), err
}

// CreateQuickNote adds a quick note to a project.
func (s *Server) CreateQuickNote(ctx context.Context, request api.CreateQuickNoteRequestObject) (api.CreateQuickNoteResponseObject, error) {
	note, err := s.QuickNotes.Create(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreateQuickNote201JSONResponse(note), err
}

// GetQuickNote returns a quick note with its content.
func (s *Server) GetQuickNote(ctx context.Context, request api.GetQuickNoteRequestObject) (api.GetQuickNoteResponseObject, error) {
	note, err := s.QuickNotes.Get(ctx, getActor(ctx), request.ID)
	return api.GetQuickNote200JSONResponse(note), err
}

// UpdateQuickNote changes a quick note's content, tags or sharing.
func (s *Server) UpdateQuickNote(ctx context.Context, request api.UpdateQuickNoteRequestObject) (api.UpdateQuickNoteResponseObject, error) {
	note, err := s.QuickNotes.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateQuickNote200JSONResponse(note), err
}

// DeleteQuickNote deletes a quick note and its history.
func (s *Server) DeleteQuickNote(ctx context.Context, request api.DeleteQuickNoteRequestObject) (api.DeleteQuickNoteResponseObject, error) {
	return api.DeleteQuickNote204Response{}, s.QuickNotes.Delete(ctx, getActor(ctx), request.ID)
}

// ListQuickNoteVersions returns a page of a quick note's history.
func (s *Server) ListQuickNoteVersions(ctx context.Context, request api.ListQuickNoteVersionsRequestObject) (api.ListQuickNoteVersionsResponseObject, error) {
	page, err := s.QuickNotes.ListVersions(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListQuickNoteVersions200JSONResponse(page), err
}

// GetQuickNoteVersion returns the content of an earlier version.
func (s *Server) GetQuickNoteVersion(ctx context.Context, request api.GetQuickNoteVersionRequestObject) (api.GetQuickNoteVersionResponseObject, error) {
	content, err := s.QuickNotes.GetVersion(ctx, getActor(ctx), request.ID, request.Version)
	return api.GetQuickNoteVersion200JSONResponse(content), err
}

// RestoreQuickNoteVersion saves an earlier version as the newest one.
func (s *Server) RestoreQuickNoteVersion(ctx context.Context, request api.RestoreQuickNoteVersionRequestObject) (api.RestoreQuickNoteVersionResponseObject, error) {
	note, err := s.QuickNotes.RestoreVersion(ctx, getActor(ctx), request.ID, request.Version)
	return api.RestoreQuickNoteVersion200JSONResponse(note), err
}

// GetSharedNote returns a quick note to a link visitor.
func (s *Server) GetSharedNote(ctx context.Context, request api.GetSharedNoteRequestObject) (api.GetSharedNoteResponseObject, error) {
	note, err := s.QuickNotes.GetShared(ctx, request.ShareToken)
	return api.GetSharedNote200JSONResponse(note), err
}

// GetSharedNoteStatus returns the version that an open share page polls.
func (s *Server) GetSharedNoteStatus(ctx context.Context, request api.GetSharedNoteStatusRequestObject) (api.GetSharedNoteStatusResponseObject, error) {
	status, err := s.QuickNotes.GetSharedStatus(ctx, request.ShareToken)
	return api.GetSharedNoteStatus200JSONResponse(status), err
}

// UpdateSharedNote saves a link visitor's edit.
func (s *Server) UpdateSharedNote(ctx context.Context, request api.UpdateSharedNoteRequestObject) (api.UpdateSharedNoteResponseObject, error) {
	note, err := s.QuickNotes.UpdateShared(ctx, request.ShareToken, getClientIP(ctx), *request.Body)
	return api.UpdateSharedNote200JSONResponse(note), err
}
