package fakecalendar

import (
	"cmp"
	"encoding/json"
	"net/http"
	"net/url"
	"time"

	"tercet/server/internal/integration/googlecalendar"
	"tercet/server/test/fakeoauth"
)

type object = map[string]any

type googleAPI struct{ *Server }

type googleCalendarHandler func(w http.ResponseWriter, request *http.Request, calendar *Calendar)

// NewGoogle returns a fake Google Calendar for baseURL, and the endpoints that reach it.
func NewGoogle(baseURL string, now func() time.Time) (*Server, googlecalendar.Endpoints) {
	g := googleAPI{newServer(baseURL, fakeoauth.Options{
		ProviderName:        "Google Calendar",
		Now:                 now,
		RequiresPKCE:        true,
		AccessTokenLifetime: time.Hour,
		GrantsRefreshToken: func(query url.Values) bool {
			return query.Get("access_type") == "offline" && query.Get("prompt") == "consent"
		},
	}, dialect{
		writeUnauthorized: func(w http.ResponseWriter) { writeGoogleError(w, http.StatusUnauthorized, "authError") },
		writeRateLimit:    func(w http.ResponseWriter) { writeGoogleError(w, http.StatusForbidden, "rateLimitExceeded") },
		writeOutage:       func(w http.ResponseWriter) { writeGoogleError(w, http.StatusInternalServerError, "backendError") },
		writeRejection:    func(w http.ResponseWriter) { writeGoogleError(w, http.StatusBadRequest, "invalid") },
		notify:            func(subscription Subscription) error { return notifyGoogleChannel(subscription, "exists") },
	})}

	const events = " /calendar/v3/calendars/{calendarId}/events"
	g.mux.HandleFunc("POST /oauth/revoke", g.revokeToken)
	g.handleAPI("GET /calendar/v3/users/me/calendarList", g.listCalendarEntries)
	g.handleAPI("GET /calendar/v3/users/me/calendarList/{calendarId}", g.requireCalendar(g.getCalendarEntry))
	g.handleAPI("POST /calendar/v3/calendars", g.insertCalendar)
	g.handleAPI("GET"+events, g.requireCalendar(g.listChanges))
	g.handleAPI("POST"+events, g.requireCalendar(g.insertEvent))
	g.handleAPI("GET"+events+"/{eventId}", g.requireEvent(g.getEvent))
	g.handleAPI("PATCH"+events+"/{eventId}", g.requireEvent(g.patchEvent))
	g.handleAPI("DELETE"+events+"/{eventId}", g.requireEvent(g.deleteEvent))
	g.handleAPI("POST"+events+"/watch", g.requireCalendar(g.watchEvents))
	g.handleAPI("POST /calendar/v3/channels/stop", g.stopChannel)

	return g.Server, googlecalendar.Endpoints{
		OAuth:     fakeoauth.BuildEndpoint(baseURL),
		RevokeURL: baseURL + "/oauth/revoke",
		APIURL:    baseURL + "/calendar/v3/",
	}
}

func (g googleAPI) requireCalendar(handler googleCalendarHandler) apiHandler {
	return func(w http.ResponseWriter, request *http.Request, account string) {
		calendarID := request.PathValue("calendarId")
		if calendarID == "primary" {
			calendarID = account
		}
		calendar := g.findCalendar(account, calendarID)
		switch {
		case calendar == nil:
			writeGoogleError(w, http.StatusNotFound, "notFound")
		case calendar.IsReadOnly && request.Method != http.MethodGet:
			writeGoogleError(w, http.StatusForbidden, "requiredAccessLevel")
		default:
			handler(w, request, calendar)
		}
	}
}

func (g googleAPI) revokeToken(w http.ResponseWriter, request *http.Request) {
	account := g.OAuth.FindRefreshTokenAccount(request.FormValue("token"))
	if account == "" {
		fakeoauth.WriteJSON(w, http.StatusBadRequest, object{"error": "invalid_token"})
		return
	}
	g.OAuth.RevokeAccount(account)
}

// listCalendarEntries returns one calendar a page.
func (g googleAPI) listCalendarEntries(w http.ResponseWriter, request *http.Request, account string) {
	calendars := g.listAccountCalendars(account)
	pageToken := cmp.Or(request.FormValue("pageToken"), calendars[0].ID)
	page := object{}
	for index, calendar := range calendars {
		if calendar.ID != pageToken {
			continue
		}
		if !calendar.IsReadOnly || request.FormValue("minAccessRole") != "writer" {
			page["items"] = []object{encodeGoogleCalendar(calendar)}
		}
		if index+1 < len(calendars) {
			page["nextPageToken"] = calendars[index+1].ID
		}
	}
	fakeoauth.WriteJSON(w, http.StatusOK, page)
}

func (g googleAPI) getCalendarEntry(w http.ResponseWriter, _ *http.Request, calendar *Calendar) {
	fakeoauth.WriteJSON(w, http.StatusOK, encodeGoogleCalendar(calendar))
}

func (g googleAPI) insertCalendar(w http.ResponseWriter, request *http.Request, account string) {
	var body struct{ Summary string }
	if json.NewDecoder(request.Body).Decode(&body) != nil || body.Summary == "" {
		writeGoogleError(w, http.StatusBadRequest, "required")
		return
	}
	fakeoauth.WriteJSON(w, http.StatusOK, encodeGoogleCalendar(g.addCalendar(Calendar{Account: account, Name: body.Summary})))
}

func (g googleAPI) watchEvents(w http.ResponseWriter, request *http.Request, calendar *Calendar) {
	var body struct{ ID, Type, Address, Token, Expiration string }
	if json.NewDecoder(request.Body).Decode(&body) != nil || body.Type != "web_hook" || len(body.ID) > 64 || len(body.Token) > 256 {
		writeGoogleError(w, http.StatusBadRequest, "invalid")
		return
	}
	subscription := Subscription{ID: body.ID, CalendarID: calendar.ID, URL: body.Address, Token: body.Token}
	g.subscriptions[body.ID] = subscription
	// Google may deliver the first notification before this response, and ignores its result.
	_ = notifyGoogleChannel(subscription, "sync")
	fakeoauth.WriteJSON(w, http.StatusOK, object{"id": body.ID, "resourceId": "resource-" + body.ID, "expiration": body.Expiration})
}

func (g googleAPI) stopChannel(w http.ResponseWriter, request *http.Request, _ string) {
	var body struct{ ID, ResourceID string }
	if json.NewDecoder(request.Body).Decode(&body) != nil || g.subscriptions[body.ID].ID == "" || body.ResourceID != "resource-"+body.ID {
		writeGoogleError(w, http.StatusNotFound, "notFound")
		return
	}
	delete(g.subscriptions, body.ID)
	w.WriteHeader(http.StatusNoContent)
}

func notifyGoogleChannel(subscription Subscription, resourceState string) error {
	_, err := postWebhook(subscription.URL, http.Header{
		"X-Goog-Channel-Id":     {subscription.ID},
		"X-Goog-Channel-Token":  {subscription.Token},
		"X-Goog-Resource-State": {resourceState},
	}, nil)
	return err
}

func encodeGoogleCalendar(calendar *Calendar) object {
	return object{"id": calendar.ID, "summary": calendar.Name, "primary": calendar.ID == calendar.Account, "accessRole": getGoogleAccessRole(calendar)}
}

func getGoogleAccessRole(calendar *Calendar) string {
	switch {
	case calendar.IsFreeBusyOnly:
		return "freeBusyReader"
	case calendar.IsReadOnly:
		return "reader"
	default:
		return "owner"
	}
}

func writeGoogleError(w http.ResponseWriter, status int, reason string) {
	fakeoauth.WriteJSON(w, status, object{"error": object{
		"code": status, "message": reason, "errors": []object{{"domain": "calendar", "reason": reason, "message": reason}},
	}})
}
