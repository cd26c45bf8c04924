package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const duplicateDatabaseState = "42P04"

// createDatabase creates the database that url names, unless it exists.
func createDatabase(ctx context.Context, url string) error {
	if connection, err := pgx.Connect(ctx, url); err == nil {
		return connection.Close(ctx)
	}
	err := executeOnServer(ctx, url, "CREATE DATABASE %s")
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok && serverErr.Code == duplicateDatabaseState {
		return nil
	}
	return err
}

func dropDatabase(ctx context.Context, url string) error {
	return executeOnServer(ctx, url, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeOnServer formats a statement with the name of url's database, and runs it from the
// maintenance database.
func executeOnServer(ctx context.Context, url, statementFormat string) error {
	configuration, err := pgx.ParseConfig(url)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{configuration.Database}.Sanitize())
	configuration.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, configuration)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
