package httpapi

import (
	"context"
	"io"
	"net/http"

	"tercet/server/internal/api"
)

// ExportProjectJSON streams a project in the form that imports back.
func (s *Server) ExportProjectJSON(ctx context.Context, request api.ExportProjectJSONRequestObject) (api.ExportProjectJSONResponseObject, error) {
	export, err := s.Exports.Open(ctx, getActor(ctx), request.ID)
	return exportResponse{server: s, contentType: "application/json", write: export.WriteJSON}, err
}

// ExportProjectCsv streams a project's items for a spreadsheet.
func (s *Server) ExportProjectCsv(ctx context.Context, request api.ExportProjectCsvRequestObject) (api.ExportProjectCsvResponseObject, error) {
	export, err := s.Exports.Open(ctx, getActor(ctx), request.ID)
	return exportResponse{server: s, contentType: "text/csv; charset=utf-8", write: export.WriteCSV}, err
}

// exportResponse replaces the generated responses, which need the whole body in advance.
type exportResponse struct {
	server      *Server
	contentType string
	write       func(io.Writer) error
}

func (r exportResponse) VisitExportProjectJSONResponse(writer http.ResponseWriter) error {
	return r.stream(writer)
}

func (r exportResponse) VisitExportProjectCsvResponse(writer http.ResponseWriter) error {
	return r.stream(writer)
}

func (r exportResponse) stream(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", r.contentType)
	writer.Header().Set("Content-Disposition", "attachment")
	if err := r.write(r.server.Timeouts.limitWriteStalls(writer)); err != nil {
		// The status is already sent. Dropping the connection keeps a partial file from looking whole.
		r.server.Platform.Logger.Warn("export aborted", "error", err)
		panic(http.ErrAbortHandler)
	}
	return nil
}
