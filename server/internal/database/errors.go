package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// transientStatePrefixes are the SQLSTATE classes and codes that a retry can clear: connection
// exception, transaction rollback, insufficient resources, lock timeout and operator intervention.
var transientStatePrefixes = []string{"08", "40", "53", "55P03", "57"}

// IsUnavailable reports whether err means that the database is unreachable or busy.
func IsUnavailable(err error) bool {
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		for _, prefix := range transientStatePrefixes {
			if strings.HasPrefix(serverErr.Code, prefix) {
				return true
			}
		}
	}
	_, isConnectErr := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkErr := errors.AsType[*net.OpError](err)
	return isConnectErr || isNetworkErr || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}
