// Package core holds what every feature shares: its dependencies, and the identity of its callers.
package core

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"readback/internal/clock"
	"readback/internal/database/store"
	"readback/internal/encryption"
	"readback/internal/eventlog"
	"readback/internal/jobs"
	"readback/internal/mail"
)

// Dependencies is passed to the constructor of every feature's service.
type Dependencies struct {
	Pool *pgxpool.Pool
	// Queries runs outside any transaction.
	Queries *store.Queries
	Clock   clock.Clock
	Keyring *encryption.Keyring
	Events  *eventlog.Log
	Jobs    *jobs.Runner
	Mail    *mail.Outbox
	Logger  *slog.Logger
}
