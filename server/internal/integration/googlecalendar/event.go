package googlecalendar

import (
	"cmp"
	"errors"
	"fmt"
	"html"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	calendarapi "google.golang.org/api/calendar/v3"

	"tercet/server/internal/integration/calendar"
)

// A description has no content type. Google renders it as HTML when it holds markup, so text such
// as "Ana <ana@example.com>" must not match.
var markupPattern = regexp.MustCompile(`(?i)</?(a|b|i|u|p|br|div|span|ul|ol|li|strong|em|h[1-6]|table|html|html-blob)(\s[^<>]*)?/?>`)

// decodeEvent returns calendar.ErrEventNotFound for a cancelled event, and for a single event that
// has become a series, since its occurrences replace it.
func decodeEvent(resource *calendarapi.Event) (calendar.Event, error) {
	if resource.Status == "cancelled" || len(resource.Recurrence) > 0 {
		return calendar.Event{}, calendar.ErrEventNotFound
	}
	start, startErr := decodeTime(resource.Start)
	end, endErr := decodeTime(resource.End)
	updatedAt, updatedErr := time.Parse(time.RFC3339, resource.Updated)
	var originalStart time.Time
	var originalStartErr error
	if resource.RecurringEventId != "" {
		originalStart, originalStartErr = decodeTime(resource.OriginalStartTime)
	}
	if err := errors.Join(startErr, endErr, updatedErr, originalStartErr); err != nil {
		return calendar.Event{}, fmt.Errorf("decode event %s: %w", resource.Id, err)
	}

	event := calendar.Event{
		Fields: calendar.Fields{
			Title:    resource.Summary,
			Body:     decodeDescription(resource.Description),
			Schedule: calendar.NewSchedule(start, end, resource.Start.Date != ""),
		},
		ID:           resource.Id,
		ETag:         resource.Etag,
		SeriesID:     resource.RecurringEventId,
		MeetingKey:   calendar.NewMeetingKey(resource.ICalUID, originalStart),
		UpdatedAt:    updatedAt,
		HasAttendees: len(resource.Attendees) > 0,
		IsOrganizer:  isOrganizer(resource),
		IsExcluded: resource.Visibility == "private" || resource.Visibility == "confidential" ||
			(resource.EventType != "" && resource.EventType != "default"),
	}
	if creationKey, err := uuid.Parse(cmp.Or(resource.RecurringEventId, resource.Id)); err == nil {
		event.CreationKey = creationKey
	}
	return event, nil
}

// isOrganizer reports whether the calendar that resource was read from organizes it.
func isOrganizer(resource *calendarapi.Event) bool {
	return resource.Organizer != nil && resource.Organizer.Self
}

func decodeTime(value *calendarapi.EventDateTime) (time.Time, error) {
	if value == nil {
		return time.Time{}, errors.New("time is absent")
	}
	if value.Date != "" {
		return time.Parse(time.DateOnly, value.Date)
	}
	return time.Parse(time.RFC3339, value.DateTime)
}

func decodeDescription(description string) string {
	if markupPattern.MatchString(description) {
		return calendar.ConvertHTMLToText(description)
	}
	return description
}

func encodePatch(patch calendar.Patch) *calendarapi.Event {
	resource := &calendarapi.Event{}
	if patch.Title != nil {
		resource.Summary = *patch.Title
	}
	if patch.Body != nil {
		resource.Description = encodeDescription(*patch.Body)
		resource.ForceSendFields = []string{"Description"}
	}
	if patch.Schedule != nil {
		resource.Start = encodeTime(patch.Schedule.Start, patch.Schedule.AllDay)
		resource.End = encodeTime(patch.Schedule.ExclusiveEnd(), patch.Schedule.AllDay)
	}
	return resource
}

// encodeTime nulls the unused key, because PATCH merges it with the stored one otherwise.
func encodeTime(value time.Time, allDay bool) *calendarapi.EventDateTime {
	if allDay {
		return &calendarapi.EventDateTime{Date: value.Format(time.DateOnly), NullFields: []string{"DateTime"}}
	}
	return &calendarapi.EventDateTime{DateTime: value.Format(time.RFC3339), NullFields: []string{"Date"}}
}

// encodeDescription escapes text that Google would render as markup.
func encodeDescription(text string) string {
	if !strings.Contains(text, "<") && html.UnescapeString(text) == text {
		return text
	}
	return "<p>" + strings.ReplaceAll(html.EscapeString(text), "\n", "<br>") + "</p>"
}
