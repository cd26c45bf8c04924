package outlookcalendar

import (
	"cmp"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/integration/calendar"
)

// Graph's times have no offset. They are read and written in UTC, which needs no mapping of
// Windows zone names; an all-day time is midnight on its date in every zone.
const dateTimeLayout = "2006-01-02T15:04:05"

type dateTimeResource struct {
	DateTime string `json:"dateTime"`
	TimeZone string `json:"timeZone"`
}

type bodyResource struct {
	ContentType string `json:"contentType"`
	Content     string `json:"content"`
}

type eventResource struct {
	ID             string           `json:"id"`
	ETag           string           `json:"@odata.etag"`
	Removed        *struct{}        `json:"@removed"`
	Type           string           `json:"type"`
	SeriesMasterID string           `json:"seriesMasterId"`
	UID            string           `json:"uid"`
	ICalUID        string           `json:"iCalUId"`
	TransactionID  string           `json:"transactionId"`
	Subject        string           `json:"subject"`
	Body           bodyResource     `json:"body"`
	Start          dateTimeResource `json:"start"`
	End            dateTimeResource `json:"end"`
	OriginalStart  time.Time        `json:"originalStart"`
	IsAllDay       bool             `json:"isAllDay"`
	IsCancelled    bool             `json:"isCancelled"`
	IsOrganizer    bool             `json:"isOrganizer"`
	Sensitivity    string           `json:"sensitivity"`
	LastModified   time.Time        `json:"lastModifiedDateTime"`
	Attendees      []struct{}       `json:"attendees"`
}

// eventWrite is the body of a create or an update. Omitted fields keep their values.
type eventWrite struct {
	TransactionID string            `json:"transactionId,omitempty"`
	Subject       *string           `json:"subject,omitempty"`
	Body          *bodyResource     `json:"body,omitempty"`
	Start         *dateTimeResource `json:"start,omitempty"`
	End           *dateTimeResource `json:"end,omitempty"`
	IsAllDay      *bool             `json:"isAllDay,omitempty"`
}

// expandOccurrence completes a delta's occurrence, which has only its IDs and times.
func expandOccurrence(occurrence, master eventResource) eventResource {
	expanded := master
	expanded.ID, expanded.ETag = occurrence.ID, cmp.Or(occurrence.ETag, master.ETag)
	expanded.Type, expanded.SeriesMasterID = occurrence.Type, master.ID
	expanded.Start, expanded.End = occurrence.Start, occurrence.End
	return expanded
}

// decodeEvent returns calendar.ErrEventNotFound for a cancelled event, and for a single event that
// has become a series, since its occurrences replace it.
func decodeEvent(resource eventResource) (calendar.Event, error) {
	if resource.IsCancelled || resource.Type == "seriesMaster" {
		return calendar.Event{}, calendar.ErrEventNotFound
	}
	start, startErr := time.Parse(dateTimeLayout, resource.Start.DateTime)
	end, endErr := time.Parse(dateTimeLayout, resource.End.DateTime)
	if err := errors.Join(startErr, endErr); err != nil {
		return calendar.Event{}, fmt.Errorf("decode event %s: %w", resource.ID, err)
	}
	var originalStart time.Time
	if resource.SeriesMasterID != "" {
		originalStart = cmp.Or(resource.OriginalStart, start)
	}

	event := calendar.Event{
		Fields: calendar.Fields{
			Title:    resource.Subject,
			Body:     decodeBody(resource.Body),
			Schedule: calendar.NewSchedule(start, end, resource.IsAllDay),
		},
		ID:           resource.ID,
		ETag:         resource.ETag,
		SeriesID:     resource.SeriesMasterID,
		MeetingKey:   calendar.NewMeetingKey(cmp.Or(resource.UID, resource.ICalUID), originalStart),
		UpdatedAt:    resource.LastModified.Truncate(time.Microsecond),
		HasAttendees: len(resource.Attendees) > 0,
		IsOrganizer:  resource.IsOrganizer,
		IsExcluded:   resource.Sensitivity != "" && resource.Sensitivity != "normal",
	}
	if creationKey, err := uuid.Parse(resource.TransactionID); err == nil {
		event.CreationKey = creationKey
	}
	return event, nil
}

func decodeBody(body bodyResource) string {
	if strings.EqualFold(body.ContentType, "html") {
		// Outlook's documents are pretty-printed, so only their markup holds line breaks.
		return calendar.ConvertHTMLToText(strings.NewReplacer("\r", "", "\n", "").Replace(body.Content))
	}
	return body.Content
}

func encodePatch(patch calendar.Patch) eventWrite {
	write := eventWrite{Subject: patch.Title}
	if patch.Body != nil {
		write.Body = &bodyResource{ContentType: "text", Content: *patch.Body}
	}
	if patch.Schedule != nil {
		write.Start = &dateTimeResource{DateTime: patch.Schedule.Start.Format(dateTimeLayout), TimeZone: "UTC"}
		write.End = &dateTimeResource{DateTime: patch.Schedule.ExclusiveEnd().Format(dateTimeLayout), TimeZone: "UTC"}
		write.IsAllDay = &patch.Schedule.AllDay
	}
	return write
}
