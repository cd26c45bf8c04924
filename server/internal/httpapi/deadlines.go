package httpapi

import (
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	// bodyTimeout limits a whole request body that is not a file.
	bodyTimeout = 60 * time.Second
	// stallTimeout limits each read of an upload, and each write of a download.
	stallTimeout = 30 * time.Second
	// TransferTimeout limits a whole upload or download. A 50 MB file passes at 30 kB/s.
	TransferTimeout = 30 * time.Minute
)

// limitBodyDuration applies to every route, because net/http also waits for the body of a request
// that was refused. It clears the deadline when the body has been read.
func limitBodyDuration(c *gin.Context) {
	if c.Request.ContentLength != 0 {
		// A deadline fails only on a closed connection, which the read reports.
		_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(bodyTimeout))
	}
}

// transfer holds the deadlines of one upload or download.
type transfer struct {
	controller *http.ResponseController
	expiresAt  time.Time
}

func startTransfer(writer http.ResponseWriter) transfer {
	return transfer{controller: http.NewResponseController(writer), expiresAt: time.Now().Add(TransferTimeout)}
}

func (t transfer) getNextDeadline() time.Time {
	return time.Now().Add(min(stallTimeout, time.Until(t.expiresAt)))
}

// stallLimitedBody is a request body that fails when the client stops sending.
type stallLimitedBody struct {
	io.ReadCloser
	transfer transfer
	err      error
}

func limitReadStalls(c *gin.Context) io.ReadCloser {
	return &stallLimitedBody{ReadCloser: c.Request.Body, transfer: startTransfer(c.Writer)}
}

func (b *stallLimitedBody) Read(buffer []byte) (count int, err error) {
	// A deadline that is set after the end of the body would cancel the request's context.
	if b.err == nil {
		_ = b.transfer.controller.SetReadDeadline(b.transfer.getNextDeadline())
		count, b.err = b.ReadCloser.Read(buffer)
	}
	return count, b.err
}

// stallLimitedWriter is a response that fails when the client stops reading.
type stallLimitedWriter struct {
	http.ResponseWriter
	transfer transfer
}

func limitWriteStalls(writer http.ResponseWriter) http.ResponseWriter {
	return stallLimitedWriter{ResponseWriter: writer, transfer: startTransfer(writer)}
}

func (w stallLimitedWriter) Write(content []byte) (int, error) {
	_ = w.transfer.controller.SetWriteDeadline(w.transfer.getNextDeadline())
	return w.ResponseWriter.Write(content)
}
