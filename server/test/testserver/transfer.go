package testserver

import "testing"

// TransferFakes holds the fakes of import, export and calendar feeds.
type TransferFakes struct{}

// setUpTransfer edits s.Config and s.Dependencies before the application is built.
func (s *Server) setUpTransfer(_ testing.TB) {}
