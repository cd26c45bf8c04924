package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"os"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/attachment"
	"tercet/server/internal/media"
	"tercet/server/internal/optional"
)

// Clients retry a 408, so an upload that a weak connection cut short is not dropped.
var errIncompleteUpload = apperror.New(http.StatusRequestTimeout, "incomplete_upload", "the request ended before the file did")

// UploadAttachment streams the multipart field "file" into a new attachment.
func (s *Server) UploadAttachment(ctx context.Context, request api.UploadAttachmentRequestObject) (api.UploadAttachmentResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	upload := attachment.Upload{ID: request.Params.AttachmentID, FileName: part.FileName(), Content: uploadReader{part}}
	optional.Assign(&upload.FileName, request.Params.FileName)
	created, err := s.Attachments.Create(ctx, getActor(ctx), request.ID, upload)
	return api.UploadAttachment201JSONResponse(created), err
}

func findFilePart(body *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := body.NextPart()
		if errors.Is(err, os.ErrDeadlineExceeded) || errors.Is(err, io.ErrUnexpectedEOF) {
			return nil, errIncompleteUpload
		}
		if err != nil {
			return nil, apperror.InvalidField("file", "required", "the multipart body must have a field named file")
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// uploadReader reports a failure to read the request as the client's, and not as a server error.
type uploadReader struct{ part io.Reader }

func (r uploadReader) Read(buffer []byte) (int, error) {
	count, err := r.part.Read(buffer)
	if err == nil || errors.Is(err, io.EOF) {
		return count, err
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return count, media.ErrFileTooLarge
	}
	return count, errIncompleteUpload
}
