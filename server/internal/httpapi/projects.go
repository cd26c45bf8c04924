package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListProjects returns a page of the user's projects.
func (s *Server) ListProjects(ctx context.Context, request api.ListProjectsRequestObject) (api.ListProjectsResponseObject, error) {
	page, err := s.Projects.List(ctx, getActor(ctx), request.Params)
	return api.ListProjects200JSONResponse(page), err
}

// CreateProject creates a project that the user owns.
func (s *Server) CreateProject(ctx context.Context, request api.CreateProjectRequestObject) (api.CreateProjectResponseObject, error) {
	created, err := s.Projects.Create(ctx, getActor(ctx), *request.Body)
	return api.CreateProject201JSONResponse(created), err
}

// GetProject returns a project.
func (s *Server) GetProject(ctx context.Context, request api.GetProjectRequestObject) (api.GetProjectResponseObject, error) {
	found, err := s.Projects.Get(ctx, getActor(ctx), request.ID)
	return api.GetProject200JSONResponse(found), err
}

// UpdateProject edits a project.
func (s *Server) UpdateProject(ctx context.Context, request api.UpdateProjectRequestObject) (api.UpdateProjectResponseObject, error) {
	updated, err := s.Projects.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateProject200JSONResponse(updated), err
}

// GetTransparencyPreview counts the items that a switch to transparent reveals.
func (s *Server) GetTransparencyPreview(ctx context.Context, request api.GetTransparencyPreviewRequestObject) (api.GetTransparencyPreviewResponseObject, error) {
	preview, err := s.Projects.PreviewTransparency(ctx, getActor(ctx), request.ID)
	return api.GetTransparencyPreview200JSONResponse(preview), err
}

// DeleteProject deletes a project restorably.
func (s *Server) DeleteProject(ctx context.Context, request api.DeleteProjectRequestObject) (api.DeleteProjectResponseObject, error) {
	return api.DeleteProject204Response{}, s.Projects.Delete(ctx, getActor(ctx), request.ID)
}

// RestoreProject restores a deleted project.
func (s *Server) RestoreProject(ctx context.Context, request api.RestoreProjectRequestObject) (api.RestoreProjectResponseObject, error) {
	restored, err := s.Projects.Restore(ctx, getActor(ctx), request.ID)
	return api.RestoreProject200JSONResponse(restored), err
}

// ListDeletedProjects returns a page of the user's restorable projects.
func (s *Server) ListDeletedProjects(ctx context.Context, request api.ListDeletedProjectsRequestObject) (api.ListDeletedProjectsResponseObject, error) {
	page, err := s.Projects.ListDeleted(ctx, getActor(ctx), request.Params.Cursor)
	return api.ListDeletedProjects200JSONResponse(page), err
}
