// Package apperror defines the coded error that the API reports to clients.
package apperror

import (
	"errors"
	"net/http"
	"time"

	"tercet/server/internal/api"
)

// Error is a refusal that is safe to send to a client. Any other error becomes a 5xx.
type Error struct {
	Status      int
	Code        string
	Detail      string
	FieldErrors []api.FieldError
	RetryAfter  time.Duration
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// New returns an error with an HTTP status, a stable snake_case code and a technical detail.
func New(status int, code, detail string) *Error {
	return &Error{Status: status, Code: code, Detail: detail}
}

// Unauthenticated reports a missing, invalid, expired or revoked session token.
func Unauthenticated() *Error {
	return New(http.StatusUnauthorized, "unauthenticated", "a valid session token is required")
}

// NotFound reports a resource that does not exist, or that the user cannot see.
func NotFound(resource string) *Error {
	return New(http.StatusNotFound, "not_found", resource+" not found")
}

// PermissionDenied reports a visible resource that the user may not change.
func PermissionDenied(detail string) *Error {
	return New(http.StatusForbidden, "permission_denied", detail)
}

// Conflict reports a request that the current state does not allow.
func Conflict(code, detail string) *Error {
	return New(http.StatusConflict, code, detail)
}

// InvalidField reports one invalid parameter or property.
func InvalidField(field, code, detail string) *Error {
	return InvalidFields([]api.FieldError{{Field: field, Code: code, Detail: detail}})
}

// InvalidFields reports one or more invalid parameters or properties.
func InvalidFields(fieldErrors []api.FieldError) *Error {
	first := fieldErrors[0]
	err := New(http.StatusUnprocessableEntity, "validation_failed", first.Field+": "+first.Detail)
	err.FieldErrors = fieldErrors
	return err
}

// HasStatus reports whether err wraps an Error with that HTTP status.
func HasStatus(err error, status int) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Status == status
}
