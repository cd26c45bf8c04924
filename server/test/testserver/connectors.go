package testserver

import (
	"net/http"
	"testing"

	"tercet/server/internal/config"
	"tercet/server/test/fakedropbox"
	"tercet/server/test/fakeoauth"
	"tercet/server/test/fakeslack"
)

// ConnectorFakes holds the fakes of Slack and Dropbox.
type ConnectorFakes struct {
	Slack   *fakeslack.Server
	Dropbox *fakedropbox.Server
}

// setUpConnectors edits s.Config and s.Dependencies before the application is built.
func (s *Server) setUpConnectors(t testing.TB) {
	s.Config.Connectors = config.Connectors{Slack: fakeoauth.Credentials, SlackSigningSecret: fakeslack.SigningSecret, Dropbox: fakeoauth.Credentials}
	serveFake(t, func(baseURL string) http.Handler {
		s.Slack, s.Dependencies.Connectors.SlackEndpoints = fakeslack.New(baseURL, s.Config.PublicURL, s.Clock.Now)
		return s.Slack
	})
	serveFake(t, func(baseURL string) http.Handler {
		s.Dropbox, s.Dependencies.Connectors.DropboxEndpoints = fakedropbox.New(baseURL, s.Config.PublicURL, s.Clock.Now)
		return s.Dropbox
	})
}
