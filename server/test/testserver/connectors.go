package testserver

import "testing"

// ConnectorFakes holds the fakes of Slack and Dropbox.
type ConnectorFakes struct{}

// setUpConnectors edits s.Config and s.Dependencies before the application is built.
func (s *Server) setUpConnectors(_ testing.TB) {}
