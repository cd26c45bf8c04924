package testserver

import (
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// CountStatements counts the SQL statements that the server runs from now on, BEGIN and COMMIT aside.
func (s *Server) CountStatements(t testing.TB) *atomic.Int64 {
	t.Helper()
	var count atomic.Int64
	incrementCount := func(*gorm.DB) { count.Add(1) }
	callbacks := s.DB.Callback()
	for _, register := range []func(string, func(*gorm.DB)) error{
		callbacks.Query().Register, callbacks.Row().Register, callbacks.Raw().Register,
		callbacks.Create().Register, callbacks.Update().Register, callbacks.Delete().Register,
	} {
		require.NoError(t, register("test:count", incrementCount))
	}
	return &count
}
