package testserver

import "testing"

// IntegrationFakes holds the fakes of subscriptions and calendar integrations.
type IntegrationFakes struct{}

// setUpIntegrations edits s.Config and s.Dependencies before the application is built.
func (s *Server) setUpIntegrations(_ testing.TB) {}
