package testserver

import "testing"

// QuickNoteFakes holds the fakes of quick notes.
type QuickNoteFakes struct{}

// setUpQuickNotes edits s.Config and s.Dependencies before the application is built.
func (s *Server) setUpQuickNotes(_ testing.TB) {}
