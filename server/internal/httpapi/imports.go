package httpapi

import (
	"context"
	"mime/multipart"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/importer"
	"tercet/server/internal/optional"
)

// PreviewImport describes what importing the uploaded file would create.
func (s *Server) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	importRequest, err := newImportRequest(request.ID, request.Body, request.Params.DateOrder)
	if err != nil {
		return nil, err
	}
	preview, err := s.Imports.Preview(ctx, getActor(ctx), importRequest)
	return api.PreviewImport200JSONResponse(preview), err
}

// CreateImport imports the uploaded file.
func (s *Server) CreateImport(ctx context.Context, request api.CreateImportRequestObject) (api.CreateImportResponseObject, error) {
	importRequest, err := newImportRequest(request.ID, request.Body, request.Params.DateOrder)
	if err != nil {
		return nil, err
	}
	result, err := s.Imports.Import(ctx, getActor(ctx), importRequest)
	return api.CreateImport201JSONResponse(result), err
}

func newImportRequest(projectID uuid.UUID, body *multipart.Reader, dateOrder *api.DateOrder) (importer.Request, error) {
	part, err := findFilePart(body)
	return importer.Request{ProjectID: projectID, File: uploadReader{part}, DateOrder: optional.Get(dateOrder)}, err
}
