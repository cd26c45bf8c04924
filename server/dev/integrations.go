package main

import (
	_ "embed"
	"encoding/json"
	"net/http"
	"time"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
	"tercet/server/test/fakeoauth"
)

// previewReturnPath ends an authorization in the browser preview, which has no URL scheme.
const previewReturnPath = "/dev/providers/return"

const previewReturnPage = `<!doctype html><title>Returning to Tercet</title>
<script>opener.postMessage({ returnUrl: location.href }, '*');</script>`

//go:embed calendars.html
var calendarsPage string

// setUpIntegrations hands in the fake calendar providers, and adds their pages and the route that
// sets an entitlement.
func (e *environment) setUpIntegrations() {
	dependencies := &e.dependencies.Integrations
	dependencies.ExtraReturnURLs = []string{previewReturnPath}
	e.config.Integrations.Google, e.config.Integrations.Microsoft = fakeoauth.Credentials, fakeoauth.Credentials

	var google, outlook *fakecalendar.Server
	google, dependencies.GoogleEndpoints = fakecalendar.NewGoogle(e.getProviderURL("google"), time.Now)
	outlook, dependencies.OutlookEndpoints = fakecalendar.NewOutlook(e.getProviderURL("outlook"), time.Now)
	for name, fake := range map[string]*fakecalendar.Server{"google": google, "outlook": outlook} {
		e.mountProvider(name, fake)
		calendarEditor{fake}.addRoutes(e.routes, "/dev/api/providers/"+name)
	}

	e.routes.HandleFunc("GET /dev/providers/calendars", servePage(calendarsPage))
	e.routes.HandleFunc("GET "+previewReturnPath, servePage(previewReturnPage))
	e.routes.HandleFunc("POST /dev/api/subscription", e.setEntitlement)
}

func (e *environment) getProviderURL(name string) string {
	return e.config.PublicURL + "/dev/providers/" + name
}

// mountProvider serves a fake provider at getProviderURL(name).
func (e *environment) mountProvider(name string, fake http.Handler) {
	e.routes.Handle("/dev/providers/"+name+"/", http.StripPrefix("/dev/providers/"+name, fake))
}

func (e *environment) setEntitlement(w http.ResponseWriter, request *http.Request) {
	var body struct {
		Email       string
		Entitlement api.Entitlement
		ExpiresAt   *time.Time
	}
	err := json.NewDecoder(request.Body).Decode(&body)
	if err == nil {
		err = e.app.API.Subscriptions.ApplyByEmail(request.Context(), body.Email, body.Entitlement, body.ExpiresAt)
	}
	writeOutcome(w, err)
}

func servePage(page string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		_, _ = w.Write([]byte(page))
	}
}

func writeOutcome(w http.ResponseWriter, err error) {
	if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}
