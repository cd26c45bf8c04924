// Package calendar declares the provider-neutral calendar client that the sync engine uses.
package calendar

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/integration/provider"
)

// Errors of a Client, besides those of package provider.
var (
	ErrCursorExpired = errors.New("change cursor has expired")
	ErrEventNotFound = errors.New("event is deleted or cancelled")
	ErrETagMismatch  = errors.New("event changed since its ETag was read")
)

// Schedule is an event's times. All-day values are dates at 00:00 UTC, and End is inclusive.
type Schedule struct {
	Start  time.Time `json:"start"`
	End    time.Time `json:"end"`
	AllDay bool      `json:"allDay"`
}

// Fields are the values that sync in both directions. Body is plain text.
type Fields struct {
	Title    string   `json:"title"`
	Body     string   `json:"body"`
	Schedule Schedule `json:"schedule"`
}

// Patch holds the fields to write. A nil field is left unchanged.
type Patch struct {
	Title    *string
	Body     *string
	Schedule *Schedule
}

// Event is a single event, or one occurrence of a series, that is not cancelled.
type Event struct {
	Fields
	ID   string `json:"id"`
	ETag string `json:"etag"`
	// SeriesID is empty for a single event.
	SeriesID string `json:"seriesId"`
	// MeetingKey is equal for the copies of one meeting in its attendees' calendars.
	MeetingKey string `json:"meetingKey"`
	// CreationKey is the key that was passed to CreateEvent, for an event that Tercet created and
	// for the occurrences of such an event that has become a series.
	CreationKey uuid.UUID `json:"creationKey"`
	UpdatedAt   time.Time `json:"updatedAt"`
	// HasAttendees means that deleting the event can send cancellations.
	HasAttendees bool `json:"hasAttendees"`
	// IsOrganizer is false for an invitation, whose organizer is another calendar.
	IsOrganizer bool `json:"isOrganizer"`
	// IsExcluded marks a private event, an entry that is not a meeting, such as a working location,
	// and an event that has moved to another calendar of the account.
	IsExcluded bool `json:"isExcluded"`
}

// Window bounds a full listing.
type Window struct {
	Start time.Time `json:"start"`
	End   time.Time `json:"end"`
}

// Overlaps reports whether any part of schedule lies in the window.
func (w Window) Overlaps(schedule Schedule) bool {
	return !schedule.End.Before(w.Start) && schedule.Start.Before(w.End)
}

// Changes is the result of reading a change cursor to its end.
type Changes struct {
	Events []Event
	// UncertainIDs name events, and series, whose members may be deleted unless they are in Events.
	// Only GetEvent tells a deletion from a move out of the window or a replayed tombstone.
	UncertainIDs []string
	Cursor       string
}

// Subscription is a webhook registration for a calendar's changes.
type Subscription struct {
	ID         string `json:"id"`
	ResourceID string `json:"resourceId"`
}

// SubscriptionRequest asks for notifications at URL that carry Token.
type SubscriptionRequest struct {
	URL       string
	Token     string
	ExpiresAt time.Time
}

// Notification is one entry of a webhook request.
type Notification struct {
	Token string
	// NeedsRenewal is set when the provider has removed the subscription or is about to.
	NeedsRenewal bool
}

// Client reads and writes one calendar.
type Client interface {
	// ListChanges returns the changes after cursor, or every event in window if cursor is empty.
	ListChanges(ctx context.Context, cursor string, window Window) (Changes, error)
	GetEvent(ctx context.Context, eventID string) (Event, error)
	// CreateEvent returns the existing event, unchanged, when creationKey was used before. isWritten
	// reports that the event was created from these fields.
	CreateEvent(ctx context.Context, creationKey uuid.UUID, fields Fields) (event Event, isWritten bool, err error)
	UpdateEvent(ctx context.Context, eventID, etag string, patch Patch) (Event, error)
	// DeleteEvent succeeds when the event is already deleted.
	DeleteEvent(ctx context.Context, eventID string) error
	Subscribe(ctx context.Context, request SubscriptionRequest) (Subscription, error)
	// Unsubscribe succeeds when the subscription no longer exists.
	Unsubscribe(ctx context.Context, subscription Subscription) error
}

// Provider is a calendar service.
type Provider interface {
	provider.Provider
	OpenCalendar(ctx context.Context, client *http.Client, calendarID string) (Client, error)
	// ParseNotifications decodes a webhook request without verifying its tokens.
	ParseNotifications(request *http.Request) ([]Notification, error)
}

// NewMeetingKey identifies a meeting by its iCalendar UID. originalStart tells a series'
// occurrences apart, and is zero for a single event.
func NewMeetingKey(uid string, originalStart time.Time) string {
	if uid == "" || originalStart.IsZero() {
		return uid
	}
	return uid + "/" + originalStart.UTC().Format(time.RFC3339)
}

// NewSchedule converts a provider's times, whose all-day end is exclusive.
func NewSchedule(start, exclusiveEnd time.Time, allDay bool) Schedule {
	end := exclusiveEnd
	if allDay {
		end = end.AddDate(0, 0, -1)
	}
	if end.Before(start) {
		end = start
	}
	return Schedule{Start: start.UTC(), End: end.UTC(), AllDay: allDay}
}

// ExclusiveEnd returns the end as providers store it.
func (s Schedule) ExclusiveEnd() time.Time {
	if s.AllDay {
		return s.End.AddDate(0, 0, 1)
	}
	return s.End
}
