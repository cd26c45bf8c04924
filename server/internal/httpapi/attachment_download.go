package httpapi

import (
	"context"
	"mime"
	"net/http"
	"os"
	"strconv"
	"time"

	"tercet/server/internal/api"
	"tercet/server/internal/media"
)

// DownloadAttachment sends an attachment's file.
func (s *Server) DownloadAttachment(ctx context.Context, request api.DownloadAttachmentRequestObject) (api.DownloadAttachmentResponseObject, error) {
	loaded, content, err := s.Attachments.OpenContent(ctx, getActor(ctx), request.ID)
	return fileResponse{timeouts: s.Timeouts, request: getRequest(ctx), file: loaded.File, content: content}, err
}

// DownloadThumbnail sends the preview of an image attachment.
func (s *Server) DownloadThumbnail(ctx context.Context, request api.DownloadThumbnailRequestObject) (api.DownloadThumbnailResponseObject, error) {
	loaded, content, err := s.Attachments.OpenThumbnail(ctx, getActor(ctx), request.ID)
	thumbnail := media.File{StorageKey: loaded.StorageKey, FileName: "thumbnail.jpg", MimeType: "image/jpeg"}
	return fileResponse{timeouts: s.Timeouts, request: getRequest(ctx), file: thumbnail, content: content}, err
}

// fileResponse replaces the generated responses, which ignore Range and conditional requests.
type fileResponse struct {
	timeouts Timeouts
	request  *http.Request
	file     media.File
	content  *os.File
}

func (r fileResponse) VisitDownloadAttachmentResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("Content-Type", r.file.MimeType)
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.file.FileName}))
	header.Set("Content-Security-Policy", "sandbox")
	// The default "no-store" stays, since a copy in a phone's HTTP cache would outlive sign-out.
	header.Set("ETag", strconv.Quote(r.file.StorageKey.String()))
	http.ServeContent(r.timeouts.limitWriteStalls(writer), r.request, "", time.Time{}, r.content)
	return r.content.Close()
}

func (r fileResponse) VisitDownloadThumbnailResponse(writer http.ResponseWriter) error {
	return r.VisitDownloadAttachmentResponse(writer)
}
