package googlecalendar

import (
	"context"
	"encoding/hex"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	calendarapi "google.golang.org/api/calendar/v3"

	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
)

const pageSize = 1000

type calendarClient struct {
	service    *calendarapi.Service
	calendarID string
	// writableCalendars is loaded by the first findMovedEvent of a sync.
	writableCalendars []provider.Target
}

func (c *calendarClient) ListChanges(ctx context.Context, cursor string, window calendar.Window) (calendar.Changes, error) {
	call := c.service.Events.List(c.calendarID).SingleEvents(true).MaxResults(pageSize)
	if cursor == "" {
		call.TimeMin(window.Start.Format(time.RFC3339)).TimeMax(window.End.Format(time.RFC3339))
	} else {
		call.SyncToken(cursor)
	}

	var changes calendar.Changes
	err := call.Pages(ctx, func(page *calendarapi.Events) error {
		// This role lists every event without its text, which would erase the items' titles and bodies.
		if page.AccessRole == "freeBusyReader" {
			return fmt.Errorf("%w: accessRole is %s", provider.ErrTargetForbidden, page.AccessRole)
		}
		for _, resource := range page.Items {
			if resource.Status == "cancelled" {
				changes.UncertainIDs = append(changes.UncertainIDs, resource.Id)
				continue
			}
			event, err := decodeEvent(resource)
			if err != nil {
				slog.WarnContext(ctx, "skipped malformed Google event", "error", err)
				continue
			}
			changes.Events = append(changes.Events, event)
		}
		changes.Cursor = page.NextSyncToken
		return nil
	})
	return changes, classifyError(err, provider.ErrTargetMissing)
}

// GetEvent excludes an event that has moved, which leaves the same tombstone as a deleted one.
func (c *calendarClient) GetEvent(ctx context.Context, eventID string) (calendar.Event, error) {
	resource, err := c.service.Events.Get(c.calendarID, eventID).Context(ctx).Do()
	if err != nil {
		return calendar.Event{}, c.classifyEventError(ctx, err)
	}
	if resource.Status != "cancelled" {
		return decodeEvent(resource)
	}
	moved, err := c.findMovedEvent(ctx, eventID)
	if err != nil {
		return calendar.Event{}, err
	}
	moved.IsExcluded = true
	return moved, nil
}

// findMovedEvent returns the event from the account's calendar that now organizes it, or
// calendar.ErrEventNotFound. An attendee's copy has the same ID, and does not count.
func (c *calendarClient) findMovedEvent(ctx context.Context, eventID string) (calendar.Event, error) {
	if c.writableCalendars == nil {
		calendars, err := listWritableCalendars(ctx, c.service)
		if err != nil {
			return calendar.Event{}, fmt.Errorf("list calendars: %w", err)
		}
		c.writableCalendars = calendars
	}
	for _, candidate := range c.writableCalendars {
		if candidate.ID == c.calendarID {
			continue
		}
		resource, err := c.service.Events.Get(candidate.ID, eventID).Context(ctx).Do()
		switch err = classifyError(err, calendar.ErrEventNotFound); {
		case errors.Is(err, calendar.ErrEventNotFound), errors.Is(err, provider.ErrRejected), errors.Is(err, provider.ErrTargetForbidden):
		case err != nil:
			return calendar.Event{}, err
		case resource.Status != "cancelled" && isOrganizer(resource):
			return decodeEvent(resource)
		}
	}
	return calendar.Event{}, calendar.ErrEventNotFound
}

func (c *calendarClient) CreateEvent(ctx context.Context, creationKey uuid.UUID, fields calendar.Fields) (calendar.Event, bool, error) {
	resource := encodePatch(calendar.Patch{Title: &fields.Title, Body: &fields.Body, Schedule: &fields.Schedule})
	resource.Id = hex.EncodeToString(creationKey[:])

	created, err := c.service.Events.Insert(c.calendarID, resource).Context(ctx).Do()
	err = classifyError(err, provider.ErrTargetMissing)
	if errors.Is(err, errDuplicateID) {
		existing, err := c.GetEvent(ctx, resource.Id)
		return existing, false, err
	}
	if err != nil {
		return calendar.Event{}, false, err
	}
	event, err := decodeEvent(created)
	return event, true, err
}

func (c *calendarClient) UpdateEvent(ctx context.Context, eventID, etag string, patch calendar.Patch) (calendar.Event, error) {
	call := c.service.Events.Patch(c.calendarID, eventID, encodePatch(patch)).SendUpdates("all").Context(ctx)
	call.Header().Set("If-Match", etag)
	updated, err := call.Do()
	if err != nil {
		return calendar.Event{}, c.classifyEventError(ctx, err)
	}
	return decodeEvent(updated)
}

func (c *calendarClient) DeleteEvent(ctx context.Context, eventID string) error {
	err := c.classifyEventError(ctx, c.service.Events.Delete(c.calendarID, eventID).SendUpdates("all").Context(ctx).Do())
	if errors.Is(err, calendar.ErrEventNotFound) {
		return nil
	}
	return err
}

// classifyEventError tells a missing event from a missing calendar, which both answer 404.
func (c *calendarClient) classifyEventError(ctx context.Context, err error) error {
	err = classifyError(err, calendar.ErrEventNotFound)
	if !errors.Is(err, calendar.ErrEventNotFound) {
		return err
	}
	if _, listErr := c.service.Events.List(c.calendarID).MaxResults(1).Context(ctx).Do(); listErr != nil {
		return fmt.Errorf("verify calendar: %w", classifyError(listErr, provider.ErrTargetMissing))
	}
	return err
}

func (c *calendarClient) Subscribe(ctx context.Context, request calendar.SubscriptionRequest) (calendar.Subscription, error) {
	channel, err := c.service.Events.Watch(c.calendarID, &calendarapi.Channel{
		Id:         uuid.NewString(),
		Type:       "web_hook",
		Address:    request.URL,
		Token:      request.Token,
		Expiration: request.ExpiresAt.UnixMilli(),
	}).Context(ctx).Do()
	if err != nil {
		return calendar.Subscription{}, classifyError(err, provider.ErrTargetMissing)
	}
	return calendar.Subscription{ID: channel.Id, ResourceID: channel.ResourceId}, nil
}

func (c *calendarClient) Unsubscribe(ctx context.Context, subscription calendar.Subscription) error {
	channel := &calendarapi.Channel{Id: subscription.ID, ResourceId: subscription.ResourceID}
	err := classifyError(c.service.Channels.Stop(channel).Context(ctx).Do(), provider.ErrTargetMissing)
	if errors.Is(err, provider.ErrTargetMissing) {
		return nil
	}
	return err
}
