package testserver

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/database"
	"tercet/server/migrations"
)

const defaultDatabaseURL = "postgres://localhost:5432/postgres?sslmode=disable"

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}

// CreateDatabase returns the URL of a new, migrated database on the PostgreSQL server that
// DATABASE_URL names. The database is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	connection, err := pgx.ParseConfig(serverURL.String())
	require.NoError(t, err)

	// Tests never crash PostgreSQL, so they need not wait for its log to reach the disk.
	options := serverURL.Query()
	options.Set("synchronous_commit", "off")
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      strconv.Itoa(int(connection.Port)),
		User:                      connection.User,
		Password:                  connection.Password,
		Database:                  "postgres",
		Options:                   options.Encode(),
		TestRole:                  &pgtestdb.Role{Username: connection.User, Password: connection.Password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}
