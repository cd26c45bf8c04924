// Package database opens PostgreSQL, migrates it, and holds the helpers that queries share.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout        = 5 * time.Second
	connectionIdleTimeout = 5 * time.Minute
)

// defaultSessionSettings apply unless the URL's query sets them. JIT compilation takes longer
// than any of the queries. With the default random_page_cost, which assumes a spinning disk, the
// planner sorts a whole project instead of reading one page from an index. With the default
// parallel_setup_cost, it starts workers for a page that takes one process a millisecond.
var defaultSessionSettings = map[string]string{
	"jit":                                 "off",
	"random_page_cost":                    "1.1",
	"parallel_setup_cost":                 "3000",
	"lock_timeout":                        "5s",
	"idle_in_transaction_session_timeout": "60s",
	"timezone":                            "UTC",
}

func init() {
	// Scan formats its statement with the parameter values even when the logger discards it.
	logger.RecorderParamsFilter = func(_ context.Context, sql string, _ ...any) (string, []any) {
		return sql, nil
	}
}

// Open connects to the database at url with a pool of at most maxConnections.
func Open(url string, maxConnections int) (*gorm.DB, error) {
	connection, err := pgx.ParseConfig(url)
	if err != nil {
		// The parser's message can quote the password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	for name, value := range defaultSessionSettings {
		if _, isSet := connection.RuntimeParams[name]; !isSet {
			connection.RuntimeParams[name] = value
		}
	}
	// An unnamed statement is planned for its parameter values every time. See CachePlans.
	connection.DefaultQueryExecMode = pgx.QueryExecModeCacheDescribe
	if connection.ConnectTimeout == 0 {
		connection.ConnectTimeout = connectTimeout
	}

	pool := stdlib.OpenDB(*connection, stdlib.OptionAfterConnect(scanTimestampsInUTC))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		TranslateError:         true,
		Logger:                 logger.Discard,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func scanTimestampsInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
