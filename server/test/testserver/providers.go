package testserver

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"tercet/server/internal/config"
	"tercet/server/test/fakecalendar"
	"tercet/server/test/fakedropbox"
	"tercet/server/test/fakeoauth"
	"tercet/server/test/fakeslack"
)

// startFakeProviders serves a fake of each provider, and points s.Config and s.Dependencies at them.
func (s *Server) startFakeProviders(t testing.TB) {
	s.Config.Integrations.Google, s.Config.Integrations.Microsoft = fakeoauth.Credentials, fakeoauth.Credentials
	s.Config.Connectors = config.Connectors{Slack: fakeoauth.Credentials, SlackSigningSecret: fakeslack.SigningSecret, Dropbox: fakeoauth.Credentials}
	serveFake(t, func(baseURL string) http.Handler {
		s.Google, s.Dependencies.Integrations.GoogleEndpoints = fakecalendar.NewGoogle(baseURL, s.Clock.Now)
		return s.Google
	})
	serveFake(t, func(baseURL string) http.Handler {
		s.Outlook, s.Dependencies.Integrations.OutlookEndpoints = fakecalendar.NewOutlook(baseURL, s.Clock.Now)
		return s.Outlook
	})
	serveFake(t, func(baseURL string) http.Handler {
		s.Slack, s.Dependencies.Connectors.SlackEndpoints = fakeslack.New(baseURL, s.Config.PublicURL, s.Clock.Now)
		return s.Slack
	})
	serveFake(t, func(baseURL string) http.Handler {
		s.Dropbox, s.Dependencies.Connectors.DropboxEndpoints = fakedropbox.New(baseURL, s.Config.PublicURL, s.Clock.Now)
		return s.Dropbox
	})
}

// serveFake serves a fake provider on loopback until the test ends.
func serveFake(t testing.TB, newFake func(baseURL string) http.Handler) {
	server := httptest.NewUnstartedServer(nil)
	server.Config.Handler = newFake("http://" + server.Listener.Addr().String())
	server.Start()
	t.Cleanup(server.Close)
}
