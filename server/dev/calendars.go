package main

import (
	"encoding/json"
	"io"
	"net/http"

	"tercet/server/test/fakecalendar"
	"tercet/server/test/fakeoauth"
)

// calendarEditor is the JSON API behind calendars.html. It edits a fake provider as that provider's
// own user would, and then sends the provider's webhooks.
type calendarEditor struct {
	fake *fakecalendar.Server
}

func (c calendarEditor) addRoutes(routes *http.ServeMux, prefix string) {
	const events = "/calendars/{calendarId}/events"
	routes.HandleFunc("GET "+prefix+"/calendars", c.listCalendars)
	routes.HandleFunc("POST "+prefix+events, c.addEvent)
	routes.HandleFunc("PATCH "+prefix+events+"/{eventId}", c.editEvent)
	routes.HandleFunc("DELETE "+prefix+events+"/{eventId}", c.deleteEvent)
	routes.HandleFunc("POST "+prefix+"/accounts/{account}/revoke", c.revokeAccount)
}

func (c calendarEditor) listCalendars(w http.ResponseWriter, _ *http.Request) {
	type calendarWithEvents struct {
		fakecalendar.Calendar
		Events []fakecalendar.Event `json:"events"`
	}
	calendars := []calendarWithEvents{}
	for _, calendar := range c.fake.ListCalendars() {
		calendars = append(calendars, calendarWithEvents{calendar, c.fake.ListEvents(calendar.ID)})
	}
	fakeoauth.WriteJSON(w, http.StatusOK, calendars)
}

func (c calendarEditor) addEvent(w http.ResponseWriter, request *http.Request) {
	event := fakecalendar.Event{CalendarID: request.PathValue("calendarId")}
	err := json.NewDecoder(request.Body).Decode(&event)
	if err == nil {
		c.fake.AddEvent(event)
	}
	c.finishEdit(w, request, err)
}

// editEvent changes the fields that the body has.
func (c calendarEditor) editEvent(w http.ResponseWriter, request *http.Request) {
	body, err := io.ReadAll(request.Body)
	if err == nil {
		c.fake.EditEvent(request.PathValue("eventId"), func(event *fakecalendar.Event) { err = json.Unmarshal(body, event) })
	}
	c.finishEdit(w, request, err)
}

func (c calendarEditor) deleteEvent(w http.ResponseWriter, request *http.Request) {
	c.fake.DeleteEvent(request.PathValue("eventId"))
	c.finishEdit(w, request, nil)
}

func (c calendarEditor) revokeAccount(w http.ResponseWriter, request *http.Request) {
	c.fake.OAuth.RevokeAccount(request.PathValue("account"))
	writeOutcome(w, nil)
}

func (c calendarEditor) finishEdit(w http.ResponseWriter, request *http.Request, err error) {
	if err == nil {
		err = c.fake.NotifySubscribers(request.PathValue("calendarId"))
	}
	writeOutcome(w, err)
}
