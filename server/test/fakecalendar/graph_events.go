package fakecalendar

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"tercet/server/test/fakeoauth"
)

const graphTimeLayout = "2006-01-02T15:04:05.0000000"

type graphTime struct{ DateTime, TimeZone string }

type graphEventWrite struct {
	TransactionID string
	Subject       *string
	Body          *struct{ ContentType, Content string }
	Start, End    *graphTime
	IsAllDay      *bool
	Attendees     *[]struct{ EmailAddress struct{ Address string } }
}

func (g graphAPI) requireEvent(handler func(http.ResponseWriter, *http.Request, *Event)) apiHandler {
	return func(w http.ResponseWriter, request *http.Request, account string) {
		event := g.events[request.PathValue("eventId")]
		if event == nil || (event.IsDeleted && !event.IsInDeletedItems) || g.findCalendar(account, event.CalendarID) == nil {
			writeGraphError(w, http.StatusNotFound, "ErrorItemNotFound")
			return
		}
		handler(w, request, event)
	}
}

func (g graphAPI) getEvent(w http.ResponseWriter, request *http.Request, event *Event) {
	fakeoauth.WriteJSON(w, http.StatusOK, g.encodeEvent(request, *event))
}

func (g graphAPI) createEvent(w http.ResponseWriter, request *http.Request, calendar *Calendar) {
	body, _ := io.ReadAll(request.Body)
	event, errorCode := applyGraphWrite(body, Event{CalendarID: calendar.ID, creationDigest: string(body)})
	if errorCode != "" {
		writeGraphError(w, http.StatusBadRequest, errorCode)
		return
	}
	existing := g.findTransaction(event.transactionID)
	switch {
	case existing == nil:
		fakeoauth.WriteJSON(w, http.StatusCreated, g.encodeEvent(request, *g.addEvent(event)))
	case existing.creationDigest == event.creationDigest:
		fakeoauth.WriteJSON(w, http.StatusCreated, g.encodeEvent(request, *existing))
	default:
		fakeoauth.WriteJSON(w, http.StatusBadRequest, object{"error": object{
			"code": "ErrorDuplicateTransactionId", "@event.existingEventId": existing.ID,
		}})
	}
}

func (g graphAPI) findTransaction(transactionID string) *Event {
	for _, event := range g.events {
		if transactionID != "" && event.transactionID == transactionID && !event.IsDeleted {
			return event
		}
	}
	return nil
}

func (g graphAPI) patchEvent(w http.ResponseWriter, request *http.Request, event *Event) {
	body, _ := io.ReadAll(request.Body)
	patched, errorCode := applyGraphWrite(body, *event)
	ifMatch := request.Header.Get("If-Match")
	switch {
	case ifMatch != "" && ifMatch != formatGraphETag(*event):
		writeGraphError(w, http.StatusPreconditionFailed, "ErrorIrresolvableConflict")
	case event.IsInvitation:
		writeGraphError(w, http.StatusForbidden, "ErrorAccessDenied")
	case errorCode != "":
		writeGraphError(w, http.StatusBadRequest, errorCode)
	case event.SeriesID != "" && patched.Start.Sub(event.originalStart).Abs() >= 7*24*time.Hour:
		writeGraphError(w, http.StatusBadRequest, "ErrorOccurrenceCrossingBoundary")
	default:
		g.editEvent(event, func(event *Event) { *event = patched })
		g.getEvent(w, request, event)
	}
}

func (g graphAPI) deleteEvent(w http.ResponseWriter, _ *http.Request, event *Event) {
	g.editEvent(event, markDeleted)
	w.WriteHeader(http.StatusNoContent)
}

// applyGraphWrite merges body into event, or returns the code of a 400.
func applyGraphWrite(body []byte, event Event) (merged Event, errorCode string) {
	var write graphEventWrite
	if json.Unmarshal(body, &write) != nil {
		return event, "UnableToDeserializePostBody"
	}
	if event.ID == "" {
		event.transactionID = write.TransactionID
	}
	if write.Subject != nil {
		event.Title = *write.Subject
	}
	if write.Body != nil {
		event.Body, event.IsBodyHTML = write.Body.Content, write.Body.ContentType == "html"
	}
	if write.IsAllDay != nil {
		event.AllDay = *write.IsAllDay
	}
	if write.Attendees != nil {
		event.Attendees = nil
		for _, attendee := range *write.Attendees {
			event.Attendees = append(event.Attendees, attendee.EmailAddress.Address)
		}
	}
	if !mergeGraphTime(&event.Start, write.Start) || !mergeGraphTime(&event.End, write.End) || event.End.Before(event.Start) {
		return event, "ErrorPropertyValidationFailure"
	}
	const day = 24 * time.Hour
	isWholeDays := event.Start.Truncate(day).Equal(event.Start) && event.End.Truncate(day).Equal(event.End) && event.End.After(event.Start)
	if event.AllDay && !isWholeDays {
		return event, "ErrorInvalidRequest"
	}
	return event, ""
}

func mergeGraphTime(stored *time.Time, patch *graphTime) (isValid bool) {
	if patch == nil {
		return !stored.IsZero()
	}
	value, err := time.Parse("2006-01-02T15:04:05", patch.DateTime)
	*stored = value
	return err == nil && patch.TimeZone == "UTC"
}

func (g graphAPI) encodeEvent(request *http.Request, event Event) object {
	preferences := request.Header.Get("Prefer")
	resource := object{
		"@odata.etag":           formatGraphETag(event),
		"id":                    event.ID,
		"type":                  "singleInstance",
		"uid":                   event.UID,
		"iCalUId":               "040000008200E000" + event.ID,
		"transactionId":         event.transactionID,
		"subject":               event.Title,
		"body":                  object{"contentType": "text", "content": strings.ReplaceAll(event.Body, "\n", "\r\n") + "\r\n"},
		"start":                 object{"dateTime": event.Start.Format(graphTimeLayout), "timeZone": "UTC"},
		"end":                   object{"dateTime": event.End.Format(graphTimeLayout), "timeZone": "UTC"},
		"originalStartTimeZone": "Pacific Standard Time",
		"isAllDay":              event.AllDay,
		"isCancelled":           event.IsCancelled,
		"isOrganizer":           !event.IsInvitation,
		"sensitivity":           "normal",
		"lastModifiedDateTime":  event.UpdatedAt.Add(700*time.Nanosecond).UTC().Format(graphTimeLayout) + "Z",
	}
	if !strings.Contains(preferences, `IdType="ImmutableId"`) {
		resource["id"] = event.ID + "-in-" + event.CalendarID
	}
	if event.IsBodyHTML || !strings.Contains(preferences, `outlook.body-content-type="text"`) {
		document := "<html>\r\n<head>\r\n<style>p {margin:0}</style>\r\n</head>\r\n<body>\r\n" + event.Body + "\r\n</body>\r\n</html>"
		resource["body"] = object{"contentType": "html", "content": document}
	}
	attendees := []object{}
	for _, address := range event.Attendees {
		attendees = append(attendees, object{"emailAddress": object{"address": address}})
	}
	resource["attendees"] = attendees
	if event.IsPrivate {
		resource["sensitivity"] = "private"
	}
	switch {
	case event.isMaster:
		resource["type"] = "seriesMaster"
	case event.isException:
		resource["type"], resource["seriesMasterId"], resource["originalStart"] = "exception", event.SeriesID, event.originalStart
	case event.SeriesID != "":
		resource["type"], resource["seriesMasterId"] = "occurrence", event.SeriesID
	}
	return resource
}

func formatGraphETag(event Event) string {
	return fmt.Sprintf(`W/"%d"`, event.revision)
}
