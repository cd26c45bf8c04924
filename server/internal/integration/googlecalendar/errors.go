package googlecalendar

import (
	"errors"
	"fmt"
	"net/http"

	"google.golang.org/api/googleapi"

	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
)

var errDuplicateID = errors.New("event ID already exists")

// classifyError maps a Google error to the provider-neutral errors. notFound is what a 404 means
// for the request. It branches on the reason first, because 403 and 410 have several meanings.
func classifyError(err, notFound error) error {
	var response *googleapi.Error
	if !errors.As(err, &response) {
		return err
	}
	var reason string
	if len(response.Errors) > 0 {
		reason = response.Errors[0].Reason
	}
	// The response's message is omitted, because it can quote the event's text.
	wrapErrorClass := func(class error) error {
		return fmt.Errorf("%w: Google status %d, reason %q", class, response.Code, reason)
	}

	switch reason {
	case "rateLimitExceeded", "userRateLimitExceeded", "quotaExceeded", "dailyLimitExceeded":
		return wrapErrorClass(provider.NewRateLimitError(response.Header))
	case "fullSyncRequired":
		return wrapErrorClass(calendar.ErrCursorExpired)
	case "deleted":
		return wrapErrorClass(notFound)
	case "duplicate":
		return wrapErrorClass(errDuplicateID)
	case "requiredAccessLevel":
		return wrapErrorClass(provider.ErrTargetForbidden)
	case "insufficientPermissions":
		return wrapErrorClass(provider.ErrGrantRevoked)
	case "forbidden", "forbiddenForNonOrganizer":
		return wrapErrorClass(provider.ErrRejected)
	}
	switch response.Code {
	case http.StatusTooManyRequests:
		return wrapErrorClass(provider.NewRateLimitError(response.Header))
	case http.StatusNotFound:
		return wrapErrorClass(notFound)
	case http.StatusPreconditionFailed:
		return wrapErrorClass(calendar.ErrETagMismatch)
	case http.StatusBadRequest:
		return wrapErrorClass(provider.ErrRejected)
	default:
		return wrapErrorClass(errors.New("request failed"))
	}
}
