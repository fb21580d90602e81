package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const missingDatabaseCode = "3D000"

// createDatabase creates the database that url names, unless it exists.
func createDatabase(ctx context.Context, url string) error {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	const advice = "set DATABASE_URL=postgres://user:password@host:5432/readback_dev"
	refusal, isRefusal := errors.AsType[*pgconn.PgError](err)
	switch {
	case !isRefusal:
		return fmt.Errorf("cannot reach PostgreSQL at %s:%d: start it, or %s", config.Host, config.Port, advice)
	case refusal.Code != missingDatabaseCode:
		return fmt.Errorf("PostgreSQL refused the connection (%s): %s", refusal.Message, advice)
	default:
		return runDatabaseCommand(ctx, url, "CREATE DATABASE %s")
	}
}

func dropDatabase(ctx context.Context, url string) error {
	return runDatabaseCommand(ctx, url, "DROP DATABASE %s WITH (FORCE)")
}

// runDatabaseCommand runs format, with the quoted name of url's database, in the postgres database.
func runDatabaseCommand(ctx context.Context, url, format string) error {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	command := fmt.Sprintf(format, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, command); err != nil {
		return fmt.Errorf("%s: %w", command, err)
	}
	return nil
}
