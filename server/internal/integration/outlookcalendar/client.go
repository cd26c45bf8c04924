package outlookcalendar

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
)

type calendarClient struct {
	graph      graphClient
	calendarID string
}

// GetEvent excludes an event that has moved, since its ID finds it in any calendar of the mailbox.
func (c *calendarClient) GetEvent(ctx context.Context, eventID string) (calendar.Event, error) {
	var resource eventResource
	if err := c.graph.send(ctx, graphRequest{method: http.MethodGet, path: buildEventPath(eventID)}, &resource); err != nil {
		return calendar.Event{}, c.classifyEventError(ctx, err)
	}
	event, err := decodeEvent(resource)
	if err != nil || event.IsExcluded {
		return event, err
	}
	isInCalendar, err := c.containsEvent(ctx, event)
	event.IsExcluded = !isInCalendar
	return event, err
}

// containsEvent lists the calendar around event's start, because an event's "calendar" property is
// not expandable. The margin of a day covers an all-day event, which starts at local midnight.
func (c *calendarClient) containsEvent(ctx context.Context, event calendar.Event) (bool, error) {
	window := calendar.Window{Start: event.Schedule.Start.AddDate(0, 0, -1), End: event.Schedule.Start.AddDate(0, 0, 1)}
	link := c.graph.baseURL + buildCalendarPath(c.calendarID) + "/calendarView" + buildWindowQuery(window) + "&$select=id"
	resources, _, err := listAll[eventResource](ctx, c.graph, link)
	return slices.ContainsFunc(resources, func(resource eventResource) bool { return resource.ID == event.ID }), classifyCalendarError(err)
}

func (c *calendarClient) CreateEvent(ctx context.Context, creationKey uuid.UUID, fields calendar.Fields) (calendar.Event, bool, error) {
	write := encodePatch(calendar.Patch{Title: &fields.Title, Body: &fields.Body, Schedule: &fields.Schedule})
	write.TransactionID = creationKey.String()

	var created eventResource
	err := c.graph.send(ctx, graphRequest{method: http.MethodPost, path: buildCalendarPath(c.calendarID) + "/events", body: write}, &created)
	var response *graphError
	if errors.As(err, &response) && response.ExistingEventID != "" {
		existing, err := c.GetEvent(ctx, response.ExistingEventID)
		return existing, false, err
	}
	if err != nil {
		return calendar.Event{}, false, classifyCalendarError(err)
	}
	event, err := decodeEvent(created)
	return event, true, err
}

func (c *calendarClient) UpdateEvent(ctx context.Context, eventID, etag string, patch calendar.Patch) (calendar.Event, error) {
	var updated eventResource
	request := graphRequest{method: http.MethodPatch, path: buildEventPath(eventID), body: encodePatch(patch), ifMatch: etag}
	if err := c.graph.send(ctx, request, &updated); err != nil {
		return calendar.Event{}, c.classifyEventError(ctx, err)
	}
	return decodeEvent(updated)
}

func (c *calendarClient) DeleteEvent(ctx context.Context, eventID string) error {
	err := c.classifyEventError(ctx, c.graph.send(ctx, graphRequest{method: http.MethodDelete, path: buildEventPath(eventID)}, nil))
	if errors.Is(err, calendar.ErrEventNotFound) {
		return nil
	}
	return err
}

// classifyEventError reads the calendar to learn whether a 403 or 404 concerns only the event.
func (c *calendarClient) classifyEventError(ctx context.Context, err error) error {
	isNotFound := errors.Is(err, errNotFound)
	if !isNotFound && !errors.Is(err, provider.ErrTargetForbidden) {
		return err
	}
	resource, calendarErr := c.graph.getCalendar(ctx, c.calendarID)
	switch {
	case calendarErr != nil:
		return fmt.Errorf("verify calendar: %w", calendarErr)
	case isNotFound:
		return calendar.ErrEventNotFound
	case resource.CanEdit:
		return fmt.Errorf("%w: event is read-only", provider.ErrRejected)
	default:
		return err
	}
}

func (c *calendarClient) Subscribe(ctx context.Context, request calendar.SubscriptionRequest) (calendar.Subscription, error) {
	var created struct {
		ID string `json:"id"`
	}
	err := c.graph.send(ctx, graphRequest{method: http.MethodPost, path: "/subscriptions", body: map[string]string{
		"changeType":               "created,updated,deleted",
		"resource":                 buildCalendarPath(c.calendarID) + "/events",
		"notificationUrl":          request.URL,
		"lifecycleNotificationUrl": request.URL,
		"expirationDateTime":       request.ExpiresAt.Format(time.RFC3339),
		"clientState":              request.Token,
	}}, &created)
	return calendar.Subscription{ID: created.ID}, err
}

func (c *calendarClient) Unsubscribe(ctx context.Context, subscription calendar.Subscription) error {
	err := c.graph.send(ctx, graphRequest{method: http.MethodDelete, path: "/subscriptions/" + url.PathEscape(subscription.ID)}, nil)
	if errors.Is(err, errNotFound) {
		return nil
	}
	return err
}
