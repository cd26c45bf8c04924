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

// GetEvent verifies the event's calendar, since its ID can find it in any folder of the mailbox.
func (c *calendarClient) GetEvent(ctx context.Context, eventID string) (calendar.Event, error) {
	var resource eventResource
	if err := c.graph.send(ctx, graphRequest{method: http.MethodGet, path: buildEventPath(eventID)}, &resource); err != nil {
		return calendar.Event{}, c.classifyEventError(ctx, err)
	}
	event, err := decodeEvent(resource)
	if err != nil || event.IsExcluded {
		return event, err
	}
	switch isInCalendar, err := c.containsEvent(ctx, c.calendarID, event); {
	case err != nil:
		return calendar.Event{}, err
	case isInCalendar:
		return event, nil
	default:
		return c.findMovedEvent(ctx, event)
	}
}

// findMovedEvent returns event as excluded if another calendar of the account lists it. Otherwise it
// is in a folder such as Deleted Items, and the result is calendar.ErrEventNotFound.
func (c *calendarClient) findMovedEvent(ctx context.Context, event calendar.Event) (calendar.Event, error) {
	calendars, err := c.graph.listWritableCalendars(ctx)
	if err != nil {
		return calendar.Event{}, fmt.Errorf("list calendars: %w", err)
	}
	for _, candidate := range calendars {
		if candidate.ID == c.calendarID {
			continue
		}
		switch isInCalendar, err := c.containsEvent(ctx, candidate.ID, event); {
		case errors.Is(err, provider.ErrTargetMissing), errors.Is(err, provider.ErrTargetForbidden):
		case err != nil:
			return calendar.Event{}, err
		case isInCalendar:
			event.IsExcluded = true
			return event, nil
		}
	}
	return calendar.Event{}, calendar.ErrEventNotFound
}

// containsEvent lists the calendar around event's start, because an event's "calendar" property is
// not expandable. The margin of a day covers an all-day event, which starts at local midnight.
func (c *calendarClient) containsEvent(ctx context.Context, calendarID string, event calendar.Event) (bool, error) {
	window := calendar.Window{Start: event.Schedule.Start.AddDate(0, 0, -1), End: event.Schedule.Start.AddDate(0, 0, 1)}
	link := c.graph.baseURL + buildCalendarPath(calendarID) + "/calendarView" + buildWindowQuery(window) + "&$select=id"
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
