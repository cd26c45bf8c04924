package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"tercet/server/migrations"
)

const (
	migrationConnectionCount  = 2
	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 600
)

// Migrate applies the pending migrations. Concurrent calls wait for each other.
func Migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// MigrateURL is Migrate on a connection of its own to the database at url.
func MigrateURL(ctx context.Context, url string) error {
	db, err := Open(url, migrationConnectionCount)
	if err != nil {
		return err
	}
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return errors.Join(Migrate(ctx, pool), pool.Close())
}
