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
	describe := func(class error) error {
		return fmt.Errorf("%w: Google status %d, reason %q", class, response.Code, reason)
	}

	switch reason {
	case "rateLimitExceeded", "userRateLimitExceeded", "quotaExceeded", "dailyLimitExceeded":
		return describe(provider.NewRateLimitError(response.Header))
	case "fullSyncRequired":
		return describe(calendar.ErrCursorExpired)
	case "deleted":
		return describe(notFound)
	case "duplicate":
		return describe(errDuplicateID)
	case "requiredAccessLevel":
		return describe(provider.ErrTargetForbidden)
	case "insufficientPermissions":
		return describe(provider.ErrGrantRevoked)
	case "forbidden", "forbiddenForNonOrganizer":
		return describe(provider.ErrRejected)
	}
	switch response.Code {
	case http.StatusTooManyRequests:
		return describe(provider.NewRateLimitError(response.Header))
	case http.StatusNotFound:
		return describe(notFound)
	case http.StatusPreconditionFailed:
		return describe(calendar.ErrETagMismatch)
	case http.StatusBadRequest:
		return describe(provider.ErrRejected)
	default:
		return describe(errors.New("request failed"))
	}
}
