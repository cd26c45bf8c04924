package fakecalendar

import (
	"cmp"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"regexp"
	"time"

	"tercet/server/test/fakeoauth"
)

var (
	googleEventIDPattern = regexp.MustCompile(`^[a-v0-9]{5,}$`)
	// Responses use the calendar's zone.
	googleCalendarZone = time.FixedZone("America/Denver", -7*60*60)
)

type googleEventWrite struct {
	ID          string
	Summary     *string
	Description *string
	Start, End  object
	Attendees   *[]struct{ Email string }
}

func (g googleAPI) requireEvent(handler func(http.ResponseWriter, *http.Request, *Event)) apiHandler {
	return g.requireCalendar(func(w http.ResponseWriter, request *http.Request, calendar *Calendar) {
		event := g.events[request.PathValue("eventId")]
		switch {
		case event != nil && event.CalendarID == calendar.ID:
			handler(w, request, event)
		case event != nil && event.formerCalendarID == calendar.ID && request.Method == http.MethodGet:
			handler(w, request, &Event{ID: event.ID, IsDeleted: true})
		default:
			writeGoogleError(w, http.StatusNotFound, "notFound")
		}
	})
}

func (g googleAPI) listChanges(w http.ResponseWriter, request *http.Request, calendar *Calendar) {
	query := request.URL.Query()
	if query.Has("syncToken") && (query.Has("timeMin") || query.Has("timeMax")) {
		writeGoogleError(w, http.StatusBadRequest, "invalid")
		return
	}
	token := cmp.Or(query.Get("pageToken"), query.Get("syncToken"))
	if token == "" {
		// A page may be empty and still have a successor, so a full listing starts with one.
		position, _ := g.newCursor(query.Get("timeMin"), query.Get("timeMax"))
		fakeoauth.WriteJSON(w, http.StatusOK, object{"items": []object{}, "nextPageToken": position.encode()})
		return
	}
	position, isValid := g.decodeCursor(token)
	if !isValid {
		writeGoogleError(w, http.StatusGone, "fullSyncRequired")
		return
	}

	events, next, isLastPage := g.readPage(calendar, position)
	items := []object{}
	for _, event := range events {
		if calendar.IsFreeBusyOnly {
			event.Title, event.Body = "", ""
		}
		if !event.isMaster {
			items = append(items, encodeGoogleEvent(event))
		}
	}
	tokenKey := "nextPageToken"
	if isLastPage {
		tokenKey = "nextSyncToken"
	}
	fakeoauth.WriteJSON(w, http.StatusOK, object{"accessRole": getGoogleAccessRole(calendar), "items": items, tokenKey: next.encode()})
}

func (g googleAPI) getEvent(w http.ResponseWriter, _ *http.Request, event *Event) {
	fakeoauth.WriteJSON(w, http.StatusOK, encodeGoogleEvent(*event))
}

func (g googleAPI) insertEvent(w http.ResponseWriter, request *http.Request, calendar *Calendar) {
	event, reason := applyGoogleWrite(request, Event{CalendarID: calendar.ID})
	switch {
	case reason != "":
		writeGoogleError(w, http.StatusBadRequest, reason)
	case event.ID != "" && !googleEventIDPattern.MatchString(event.ID):
		writeGoogleError(w, http.StatusBadRequest, "invalid")
	case g.events[event.ID] != nil:
		writeGoogleError(w, http.StatusConflict, "duplicate")
	default:
		g.getEvent(w, request, g.addEvent(event))
	}
}

func (g googleAPI) patchEvent(w http.ResponseWriter, request *http.Request, event *Event) {
	patched, reason := applyGoogleWrite(request, *event)
	ifMatch := request.Header.Get("If-Match")
	switch {
	case ifMatch != "" && ifMatch != formatGoogleETag(*event):
		writeGoogleError(w, http.StatusPreconditionFailed, "conditionNotMet")
	case event.IsInvitation:
		writeGoogleError(w, http.StatusForbidden, "forbiddenForNonOrganizer")
	case reason != "":
		writeGoogleError(w, http.StatusBadRequest, reason)
	default:
		g.editEvent(event, func(event *Event) { *event = patched })
		g.getEvent(w, request, event)
	}
}

func (g googleAPI) deleteEvent(w http.ResponseWriter, _ *http.Request, event *Event) {
	if event.IsDeleted {
		writeGoogleError(w, http.StatusGone, "deleted")
		return
	}
	g.editEvent(event, markDeleted)
	w.WriteHeader(http.StatusNoContent)
}

// applyGoogleWrite merges the request's body into event, or returns the reason of a 400.
func applyGoogleWrite(request *http.Request, event Event) (merged Event, reason string) {
	var write googleEventWrite
	if json.NewDecoder(request.Body).Decode(&write) != nil {
		return event, "parseError"
	}
	event.ID = cmp.Or(event.ID, write.ID)
	if write.Summary != nil {
		event.Title = *write.Summary
	}
	if write.Description != nil {
		event.Body = *write.Description
	}
	if write.Attendees != nil {
		event.Attendees = nil
		for _, attendee := range *write.Attendees {
			event.Attendees = append(event.Attendees, attendee.Email)
		}
	}

	start, isStartDate, isStartValid := mergeGoogleTime(event.Start, event.AllDay, write.Start)
	end, isEndDate, isEndValid := mergeGoogleTime(event.End, event.AllDay, write.End)
	if !isStartValid || !isEndValid || isStartDate != isEndDate {
		return event, "invalid"
	}
	if end.Before(start) || (isStartDate && end.Equal(start)) {
		return event, "timeRangeEmpty"
	}
	event.Start, event.End, event.AllDay = start, end, isStartDate
	return event, ""
}

// mergeGoogleTime applies patch key by key, so "date" stays beside a new "dateTime" unless nulled.
func mergeGoogleTime(stored time.Time, allDay bool, patch object) (value time.Time, isDate, isValid bool) {
	merged := object{}
	if !stored.IsZero() {
		merged = encodeGoogleTime(stored, allDay)
	}
	maps.Copy(merged, patch)
	date, isDate := merged["date"].(string)
	dateTime, isDateTime := merged["dateTime"].(string)

	value, err := time.Parse(time.RFC3339, dateTime)
	if isDate {
		value, err = time.Parse(time.DateOnly, date)
	}
	return value.UTC().Truncate(time.Second), isDate, err == nil && isDate != isDateTime
}

func encodeGoogleEvent(event Event) object {
	resource := object{"id": event.ID, "status": "cancelled"}
	if event.SeriesID != "" {
		resource["recurringEventId"] = event.SeriesID
		resource["originalStartTime"] = encodeGoogleTime(event.originalStart, event.AllDay)
	}
	if event.IsDeleted || event.IsCancelled {
		return resource
	}
	maps.Copy(resource, object{
		"status":    "confirmed",
		"etag":      formatGoogleETag(event),
		"iCalUID":   event.UID,
		"eventType": "default",
		"organizer": object{"self": !event.IsInvitation},
		"updated":   event.UpdatedAt.UTC().Format("2006-01-02T15:04:05.000Z"),
		"start":     encodeGoogleTime(event.Start, event.AllDay),
		"end":       encodeGoogleTime(event.End, event.AllDay),
	})
	if event.Title != "" {
		resource["summary"] = event.Title
	}
	if event.Body != "" {
		resource["description"] = event.Body
	}
	var attendees []object
	for _, address := range event.Attendees {
		attendees = append(attendees, object{"email": address})
	}
	if attendees != nil {
		resource["attendees"] = attendees
	}
	if event.isMaster {
		resource["recurrence"] = []string{"RRULE:FREQ=WEEKLY"}
	}
	if event.IsPrivate {
		resource["visibility"] = "private"
	}
	if event.IsWorkingLocation {
		resource["eventType"] = "workingLocation"
	}
	return resource
}

func encodeGoogleTime(value time.Time, allDay bool) object {
	if allDay {
		return object{"date": value.Format(time.DateOnly)}
	}
	return object{"dateTime": value.In(googleCalendarZone).Format(time.RFC3339), "timeZone": googleCalendarZone.String()}
}

func formatGoogleETag(event Event) string {
	return fmt.Sprintf(`"%d"`, event.revision)
}
