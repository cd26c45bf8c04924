package jobs

import (
	"errors"
	"time"
)

// A job is attempted for about a day before it is marked as failed.
const (
	maxAttemptCount    = 100
	firstRetryDelay    = 2 * time.Second
	maxRetryDelay      = 15 * time.Minute
	failedJobRetention = 30 * 24 * time.Hour
)

type permanentError struct{ error }

func (e permanentError) Unwrap() error { return e.error }

// MarkPermanent wraps a handler's error to mark the job as failed without a retry.
func MarkPermanent(err error) error {
	return permanentError{err}
}

// planRetry returns the outbox columns to set after attempt number attemptCount returned err.
func planRetry(err error, attemptCount int, now time.Time) map[string]any {
	columns := map[string]any{"last_error": err.Error()}
	_, isPermanent := errors.AsType[permanentError](err)
	if isPermanent || attemptCount >= maxAttemptCount {
		columns["failed_at"] = now
	} else {
		columns["run_at"] = now.Add(getRetryDelay(attemptCount))
	}
	return columns
}

func getRetryDelay(attemptCount int) time.Duration {
	const maxDoublingCount = 16
	return min(firstRetryDelay<<min(attemptCount-1, maxDoublingCount), maxRetryDelay)
}
