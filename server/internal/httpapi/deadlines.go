package httpapi

import (
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// Timeouts limits how long the server waits for a client.
type Timeouts struct {
	Header time.Duration
	// Body limits a whole request body that is not a file.
	Body time.Duration
	// Stall limits each read of an upload, and each write of a download.
	Stall time.Duration
	// Transfer limits a whole upload or download.
	Transfer time.Duration
}

// DefaultTimeouts lets a 50 MB file pass at 30 kB/s.
var DefaultTimeouts = Timeouts{Header: 10 * time.Second, Body: time.Minute, Stall: 30 * time.Second, Transfer: 30 * time.Minute}

// limitBodyDuration applies to every route, because net/http also waits for the body of a request
// that was refused. It clears the deadline when the body has been read.
func (t Timeouts) limitBodyDuration(c *gin.Context) {
	if c.Request.ContentLength != 0 {
		// A deadline fails only on a closed connection, which the read reports.
		_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(t.Body))
	}
}

// discardTimeout limits how long a refusal waits for the rest of the request body.
const discardTimeout = 5 * time.Second

// discardRefusedBody reads the rest of a refused request that has "Connection: close", as many
// proxies send. net/http would close that socket with unread data, and the resulting TCP reset
// can reach the client instead of the response.
func discardRefusedBody(c *gin.Context) {
	body := c.Request.Body
	c.Next()
	if c.Request.Close && c.Request.ContentLength != 0 && c.Writer.Status() >= http.StatusBadRequest {
		// The connection closes next, so neither error changes the outcome.
		_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(discardTimeout))
		_, _ = io.Copy(io.Discard, body)
	}
}

// transfer holds the deadlines of one upload or download.
type transfer struct {
	controller   *http.ResponseController
	stallTimeout time.Duration
	expiresAt    time.Time
}

func (t Timeouts) startTransfer(writer http.ResponseWriter) transfer {
	return transfer{controller: http.NewResponseController(writer), stallTimeout: t.Stall, expiresAt: time.Now().Add(t.Transfer)}
}

func (t transfer) getNextDeadline() time.Time {
	return time.Now().Add(min(t.stallTimeout, time.Until(t.expiresAt)))
}

// stallLimitedBody is a request body that fails when the client stops sending.
type stallLimitedBody struct {
	io.ReadCloser
	transfer transfer
	err      error
}

func (t Timeouts) limitReadStalls(c *gin.Context) io.ReadCloser {
	return &stallLimitedBody{ReadCloser: c.Request.Body, transfer: t.startTransfer(c.Writer)}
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

func (t Timeouts) limitWriteStalls(writer http.ResponseWriter) http.ResponseWriter {
	return stallLimitedWriter{ResponseWriter: writer, transfer: t.startTransfer(writer)}
}

func (w stallLimitedWriter) Write(content []byte) (int, error) {
	_ = w.transfer.controller.SetWriteDeadline(w.transfer.getNextDeadline())
	return w.ResponseWriter.Write(content)
}
