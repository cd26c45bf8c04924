package outlookcalendar

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
)

// preferences go on every request: without ImmutableId, moving an event changes its ID.
const preferences = `IdType="ImmutableId", outlook.body-content-type="text", odata.maxpagesize=250`

var errNotFound = errors.New("resource not found")

// graphClient sends JSON requests to Microsoft Graph.
type graphClient struct {
	httpClient *http.Client
	baseURL    string
}

type graphRequest struct {
	method string
	// path is relative to the base URL, and may have a query.
	path    string
	body    any
	ifMatch string
}

type graphPage[T any] struct {
	Value     []T    `json:"value"`
	NextLink  string `json:"@odata.nextLink"`
	DeltaLink string `json:"@odata.deltaLink"`
}

// graphError omits the response's message, because it can quote the event's text.
type graphError struct {
	Code            string `json:"code"`
	ExistingEventID string `json:"@event.existingEventId"`
	status          int
	header          http.Header
}

func (e *graphError) Error() string {
	return fmt.Sprintf("Graph status %d, code %q", e.status, e.Code)
}

// Unwrap returns the provider-neutral error, or nil for an outage.
func (e *graphError) Unwrap() error {
	switch {
	case e.status == http.StatusTooManyRequests,
		e.status == http.StatusServiceUnavailable && e.header.Get("Retry-After") != "":
		return provider.NewRateLimitError(e.header)
	case e.status == http.StatusGone,
		strings.EqualFold(e.Code, "syncStateNotFound"), strings.EqualFold(e.Code, "syncStateInvalid"):
		return calendar.ErrCursorExpired
	case e.status == http.StatusNotFound:
		return errNotFound
	case e.status == http.StatusPreconditionFailed:
		return calendar.ErrETagMismatch
	case e.status == http.StatusForbidden:
		return provider.ErrTargetForbidden
	case e.status == http.StatusInsufficientStorage:
		return provider.ErrStorageFull
	case e.status == http.StatusBadRequest, e.status == http.StatusConflict && e.Code == "ErrorFolderExists":
		return provider.ErrRejected
	default:
		return nil
	}
}

// send decodes the response into result, unless result is nil.
func (c graphClient) send(ctx context.Context, request graphRequest, result any) error {
	var body io.Reader
	if request.body != nil {
		encoded, err := json.Marshal(request.body)
		if err != nil {
			return err
		}
		body = bytes.NewReader(encoded)
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.method, c.baseURL+request.path, body)
	if err != nil {
		return err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("Prefer", preferences)
	if request.ifMatch != "" {
		httpRequest.Header.Set("If-Match", request.ifMatch)
	}

	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return err
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode >= http.StatusBadRequest {
		return decodeError(response)
	}
	if result == nil {
		return nil
	}
	return json.NewDecoder(response.Body).Decode(result)
}

func decodeError(response *http.Response) error {
	var body struct {
		Error graphError `json:"error"`
	}
	// A gateway's error page is not JSON, and its status alone classifies it.
	_ = json.NewDecoder(response.Body).Decode(&body)
	body.Error.status, body.Error.header = response.StatusCode, response.Header
	return &body.Error
}

// listAll follows nextLink from link to the last page, and returns that page's deltaLink too.
func listAll[T any](ctx context.Context, client graphClient, link string) (values []T, deltaLink string, err error) {
	for link != "" {
		// The access token must not follow a link to another origin.
		path, isOwnLink := strings.CutPrefix(link, client.baseURL+"/")
		if !isOwnLink {
			return nil, "", fmt.Errorf("%w: link is outside %s", calendar.ErrCursorExpired, client.baseURL)
		}
		var page graphPage[T]
		if err := client.send(ctx, graphRequest{method: http.MethodGet, path: "/" + path}, &page); err != nil {
			return nil, "", err
		}
		values = append(values, page.Value...)
		link, deltaLink = page.NextLink, page.DeltaLink
	}
	return values, deltaLink, nil
}

func (c graphClient) getCalendar(ctx context.Context, calendarID string) (calendarResource, error) {
	var resource calendarResource
	err := c.send(ctx, graphRequest{method: http.MethodGet, path: buildCalendarPath(calendarID)}, &resource)
	return resource, classifyCalendarError(err)
}

// classifyCalendarError is for requests where a 404 refers to the calendar.
func classifyCalendarError(err error) error {
	if errors.Is(err, errNotFound) {
		return fmt.Errorf("%w: %w", provider.ErrTargetMissing, err)
	}
	return err
}
