package fakecalendar

import (
	"bytes"
	"cmp"
	"crypto/rand"
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"tercet/server/internal/integration/outlookcalendar"
	"tercet/server/test/fakeoauth"
)

type graphAPI struct{ *Server }

// NewOutlook returns a fake Microsoft Graph for baseURL, and the endpoints that reach it.
func NewOutlook(baseURL string, now func() time.Time) (*Server, outlookcalendar.Endpoints) {
	g := graphAPI{newServer(baseURL, fakeoauth.Options{
		ProviderName:        "Outlook Calendar",
		Now:                 now,
		RequiresPKCE:        true,
		AccessTokenLifetime: time.Hour,
		RotatesRefreshToken: true,
		GrantsRefreshToken:  func(query url.Values) bool { return strings.Contains(query.Get("scope"), "offline_access") },
	}, dialect{
		writeUnauthorized: func(w http.ResponseWriter) {
			writeGraphError(w, http.StatusUnauthorized, "InvalidAuthenticationToken")
		},
		writeRateLimit: func(w http.ResponseWriter) {
			w.Header().Set("Retry-After", "2.128")
			writeGraphError(w, http.StatusTooManyRequests, "TooManyRequests")
		},
		writeOutage:    func(w http.ResponseWriter) { http.Error(w, "Bad Gateway", http.StatusBadGateway) },
		writeRejection: func(w http.ResponseWriter) { writeGraphError(w, http.StatusBadRequest, "BadRequest") },
		notify: func(subscription Subscription) error {
			return PostGraphNotifications(subscription.URL, object{
				"subscriptionId": subscription.ID, "clientState": subscription.Token, "changeType": "updated",
			})
		},
	})}

	g.handleAPI("GET /v1.0/me/calendar", g.requireCalendar(g.getCalendar))
	g.handleAPI("GET /v1.0/me/calendars", g.listCalendarPage)
	g.handleAPI("POST /v1.0/me/calendars", g.createCalendar)
	g.handleAPI("GET /v1.0/me/calendars/{calendarId}", g.requireCalendar(g.getCalendar))
	g.handleAPI("GET /v1.0/me/calendars/{calendarId}/calendarView", g.requireCalendar(g.listCalendarView))
	g.handleAPI("GET /v1.0/me/calendars/{calendarId}/calendarView/delta", g.requireCalendar(g.listDelta))
	g.handleAPI("POST /v1.0/me/calendars/{calendarId}/events", g.requireCalendar(g.createEvent))
	g.handleAPI("GET /v1.0/me/events/{eventId}", g.requireEvent(g.getEvent))
	g.handleAPI("PATCH /v1.0/me/events/{eventId}", g.requireEvent(g.patchEvent))
	g.handleAPI("DELETE /v1.0/me/events/{eventId}", g.requireEvent(g.deleteEvent))
	g.handleAPI("GET /v1.0/me/events/{eventId}/instances", g.requireEvent(g.listInstances))
	g.handleAPI("POST /v1.0/subscriptions", g.createSubscription)
	g.handleAPI("DELETE /v1.0/subscriptions/{subscriptionId}", g.deleteSubscription)

	return g.Server, outlookcalendar.Endpoints{OAuth: fakeoauth.BuildEndpoint(baseURL), APIURL: baseURL + "/v1.0"}
}

// PostGraphNotifications delivers entries as one batch.
func PostGraphNotifications(notificationURL string, entries ...map[string]any) error {
	body, err := json.Marshal(object{"value": entries})
	if err != nil {
		return err
	}
	_, err = postWebhook(notificationURL, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(body))
	return err
}

func (g graphAPI) requireCalendar(handler func(http.ResponseWriter, *http.Request, *Calendar)) apiHandler {
	return func(w http.ResponseWriter, request *http.Request, account string) {
		calendar := g.findCalendar(account, cmp.Or(request.PathValue("calendarId"), account))
		switch {
		case calendar == nil:
			writeGraphError(w, http.StatusNotFound, "ErrorItemNotFound")
		case calendar.IsReadOnly && request.Method != http.MethodGet:
			writeGraphError(w, http.StatusForbidden, "ErrorAccessDenied")
		default:
			handler(w, request, calendar)
		}
	}
}

func (g graphAPI) getCalendar(w http.ResponseWriter, _ *http.Request, calendar *Calendar) {
	fakeoauth.WriteJSON(w, http.StatusOK, encodeGraphCalendar(calendar))
}

// listCalendarPage returns one calendar a page.
func (g graphAPI) listCalendarPage(w http.ResponseWriter, request *http.Request, account string) {
	calendars := g.listAccountCalendars(account)
	index := max(0, slices.IndexFunc(calendars, func(calendar *Calendar) bool { return calendar.ID == request.FormValue("$skiptoken") }))
	page := object{"value": []object{encodeGraphCalendar(calendars[index])}}
	if index+1 < len(calendars) {
		page["@odata.nextLink"] = g.baseURL + "/v1.0/me/calendars?$skiptoken=" + url.QueryEscape(calendars[index+1].ID)
	}
	fakeoauth.WriteJSON(w, http.StatusOK, page)
}

func (g graphAPI) createCalendar(w http.ResponseWriter, request *http.Request, account string) {
	var body struct{ Name string }
	if json.NewDecoder(request.Body).Decode(&body) != nil || body.Name == "" {
		writeGraphError(w, http.StatusBadRequest, "ErrorInvalidRequest")
		return
	}
	if slices.ContainsFunc(g.listAccountCalendars(account), func(calendar *Calendar) bool { return calendar.Name == body.Name }) {
		writeGraphError(w, http.StatusConflict, "ErrorFolderExists")
		return
	}
	fakeoauth.WriteJSON(w, http.StatusCreated, encodeGraphCalendar(g.addCalendar(Calendar{Account: account, Name: body.Name})))
}

func (g graphAPI) createSubscription(w http.ResponseWriter, request *http.Request, account string) {
	var body struct {
		Resource, NotificationURL, LifecycleNotificationURL, ClientState string
		ExpirationDateTime                                               time.Time
	}
	err := json.NewDecoder(request.Body).Decode(&body)
	calendarID, _ := url.PathUnescape(strings.TrimSuffix(strings.TrimPrefix(body.Resource, "/me/calendars/"), "/events"))
	switch {
	case err != nil || g.findCalendar(account, calendarID) == nil || body.ExpirationDateTime.Sub(g.now()) > 4230*time.Minute:
		writeGraphError(w, http.StatusBadRequest, "InvalidRequest")
	case len(g.listSubscriptions(calendarID)) > 0:
		writeGraphError(w, http.StatusConflict, "Conflict")
	case !validateGraphEndpoint(body.NotificationURL) || !validateGraphEndpoint(body.LifecycleNotificationURL):
		writeGraphError(w, http.StatusBadRequest, "ValidationError")
	default:
		subscription := Subscription{ID: rand.Text(), CalendarID: calendarID, URL: body.NotificationURL, Token: body.ClientState}
		g.subscriptions[subscription.ID] = subscription
		fakeoauth.WriteJSON(w, http.StatusCreated, object{"id": subscription.ID})
	}
}

func (g graphAPI) deleteSubscription(w http.ResponseWriter, request *http.Request, _ string) {
	if _, exists := g.subscriptions[request.PathValue("subscriptionId")]; !exists {
		writeGraphError(w, http.StatusNotFound, "ResourceNotFound")
		return
	}
	delete(g.subscriptions, request.PathValue("subscriptionId"))
	w.WriteHeader(http.StatusNoContent)
}

func validateGraphEndpoint(endpointURL string) bool {
	token := "Validation: Testing client application reachability <" + rand.Text() + ">"
	response, err := postWebhook(endpointURL+"?validationToken="+url.QueryEscape(token), nil, nil)
	return err == nil && response == token
}

func encodeGraphCalendar(calendar *Calendar) object {
	return object{"id": calendar.ID, "name": calendar.Name, "canEdit": !calendar.IsReadOnly, "owner": object{"address": calendar.Account}}
}

func writeGraphError(w http.ResponseWriter, status int, code string) {
	fakeoauth.WriteJSON(w, status, object{"error": object{"code": code, "message": code}})
}
