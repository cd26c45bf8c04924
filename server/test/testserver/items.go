package testserver

import "testing"

// ItemFakes holds the fakes of items, attachments and notifications.
type ItemFakes struct{}

// setUpItems edits s.Config and s.Dependencies before the application is built.
func (s *Server) setUpItems(_ testing.TB) {}
