package main

import (
	_ "embed"
	"html/template"
	"net/http"
	"time"

	"tercet/server/internal/config"
	"tercet/server/test/fakedropbox"
	"tercet/server/test/fakeoauth"
	"tercet/server/test/fakeslack"
)

//go:embed connectors.html
var connectorPagesSource string

var connectorPages = template.Must(template.New("connectors").Parse(connectorPagesSource))

// setUpConnectors hands in the fakes of Slack and Dropbox, and adds their pages and the index of
// every provider's page.
func (e *environment) setUpConnectors() {
	e.config.Connectors = config.Connectors{Slack: fakeoauth.Credentials, SlackSigningSecret: fakeslack.SigningSecret, Dropbox: fakeoauth.Credentials}
	dependencies := &e.dependencies.Connectors

	var slack slackPage
	slack.fake, dependencies.SlackEndpoints = fakeslack.New(e.getProviderURL("slack"), e.config.PublicURL, time.Now)
	e.mountProvider("slack", slack.fake)
	e.addFormPage("/dev/providers/slack", "slack", slack.listChannels, slack.submit)

	var dropbox dropboxPage
	dropbox.fake, dependencies.DropboxEndpoints = fakedropbox.New(e.getProviderURL("dropbox"), e.config.PublicURL, time.Now)
	e.mountProvider("dropbox", dropbox.fake)
	e.addFormPage("/dev/providers/dropbox", "dropbox", dropbox.listFolders, dropbox.submit)

	e.routes.HandleFunc("GET /dev/providers", func(w http.ResponseWriter, _ *http.Request) { renderConnectorPage(w, "index", nil) })
}

// addFormPage serves a page whose forms post to its own path.
func (e *environment) addFormPage(path, templateName string, loadData func() any, submit func(*http.Request) error) {
	e.routes.HandleFunc("GET "+path, func(w http.ResponseWriter, _ *http.Request) { renderConnectorPage(w, templateName, loadData()) })
	e.routes.HandleFunc("POST "+path, func(w http.ResponseWriter, request *http.Request) {
		if err := submit(request); err != nil {
			writeOutcome(w, err)
			return
		}
		http.Redirect(w, request, path, http.StatusSeeOther)
	})
}

func renderConnectorPage(w http.ResponseWriter, templateName string, data any) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	_ = connectorPages.ExecuteTemplate(w, templateName, data)
}
