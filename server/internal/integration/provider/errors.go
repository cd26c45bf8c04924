package provider

import (
	"errors"
	"fmt"
	"net/http"
	"time"
)

// Clients wrap these errors. Any other error is treated as a temporary outage.
var (
	ErrGrantRevoked    = errors.New("OAuth grant is revoked or expired")
	ErrScopeMissing    = errors.New("OAuth grant lacks a required scope")
	ErrTargetMissing   = errors.New("target does not exist at the provider")
	ErrTargetForbidden = errors.New("account lacks access to the target")
	ErrStorageFull     = errors.New("account has no storage space left")
	// ErrRejected means that repeating this request cannot succeed, though other requests can.
	ErrRejected = errors.New("provider rejected the request")
)

const maxRetryAfter = 24 * time.Hour

// RateLimitError means that no request may be sent for RetryAfter.
type RateLimitError struct {
	// RetryAfter is zero when the provider named no delay.
	RetryAfter time.Duration
}

func (e *RateLimitError) Error() string {
	return fmt.Sprintf("provider rate limit exceeded, Retry-After %s", e.RetryAfter)
}

// NewRateLimitError reads the Retry-After header, in seconds with an optional fraction.
func NewRateLimitError(header http.Header) *RateLimitError {
	retryAfter, err := time.ParseDuration(header.Get("Retry-After") + "s")
	if err != nil {
		return &RateLimitError{}
	}
	return &RateLimitError{RetryAfter: min(max(retryAfter, 0), maxRetryAfter)}
}

// IsIntegrationWide reports whether err will also fail the integration's next request.
func IsIntegrationWide(err error) bool {
	var rateLimit *RateLimitError
	return errors.As(err, &rateLimit) ||
		errors.Is(err, ErrGrantRevoked) ||
		errors.Is(err, ErrTargetMissing) ||
		errors.Is(err, ErrTargetForbidden) ||
		errors.Is(err, ErrStorageFull)
}
