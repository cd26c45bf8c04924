package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"os"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
)

// errNotFound is the body of every 404, so that an invisible resource looks like a missing one.
var errNotFound = apperror.NotFound("resource")

// WriteError ends a request with the RFC 9457 problem for err. Only an apperror.Error reaches the
// client as it is; the cause of a 5xx goes to the log.
func WriteError(c *gin.Context, err error) {
	problem := classifyError(err)
	if problem.Status >= http.StatusInternalServerError && c.Request.Context().Err() == nil {
		_ = c.Error(err)
	}
	c.Abort()
	if c.Writer.Written() {
		return
	}

	body := api.Problem{Status: problem.Status, Title: http.StatusText(problem.Status), Code: problem.Code, Detail: problem.Detail}
	if len(problem.FieldErrors) > 0 {
		body.FieldErrors = &problem.FieldErrors
	}
	if problem.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(problem.RetryAfter.Seconds()))))
	}
	c.Writer.Header().Del("Content-Length")
	c.Header("Content-Type", "application/problem+json")
	c.JSON(problem.Status, body)
}

func classifyError(err error) *apperror.Error {
	coded, isCoded := errors.AsType[*apperror.Error](err)
	if errors.Is(err, gorm.ErrRecordNotFound) || (isCoded && coded.Code == errNotFound.Code) {
		return errNotFound
	}
	if isCoded {
		return coded
	}
	if maxBytesError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", fmt.Sprintf("the request body exceeds %d bytes", maxBytesError.Limit))
	}
	switch {
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return apperror.Conflict("id_conflict", "an entity with this id already exists")
	case database.IsUnavailable(err), errors.Is(err, context.Canceled), errors.Is(err, context.DeadlineExceeded):
		unavailable := apperror.New(http.StatusServiceUnavailable, "unavailable", "the server is temporarily unavailable")
		unavailable.RetryAfter = time.Second
		return unavailable
	default:
		return apperror.New(http.StatusInternalServerError, "internal_error", "an unexpected error occurred")
	}
}

// writeDecodingError reports a request that could not be read or parsed. It discards the parser's
// message, which can quote the input.
func writeDecodingError(c *gin.Context, err error) {
	WriteError(c, classifyDecodingError(err))
}

func classifyDecodingError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return err
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return apperror.New(http.StatusRequestTimeout, "request_timeout", "the request body arrived too slowly")
	}
	return apperror.New(http.StatusBadRequest, "malformed_request", "a parameter or the body is missing, malformed or of another content type")
}
