// Package eventlog stores, for each agency, the ordered log of changes that clients follow.
//
// A writer holds its agency's counter row until it commits, so events become visible in sequence
// order and a reader that follows a cursor misses none. Events hold ids; the entities are loaded
// when the events are read.
package eventlog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"readback/internal/clock"
	"readback/internal/database"
	"readback/internal/database/store"
)

// Log appends and reads events. Register loaders and listeners before the first use.
type Log struct {
	pool      *pgxpool.Pool
	queries   *store.Queries
	clock     clock.Clock
	loaders   map[Type]Loader
	listeners []func(agencyID uuid.UUID)
}

// New returns a log without loaders or listeners.
func New(pool *pgxpool.Pool, clock clock.Clock) *Log {
	return &Log{pool: pool, queries: store.New(pool), clock: clock, loaders: map[Type]Loader{}}
}

// OnCommit calls listener after this process commits events. The listener must not block.
func (l *Log) OnCommit(listener func(agencyID uuid.UUID)) {
	l.listeners = append(l.listeners, listener)
}

// Tx is a transaction that holds its agency's counter, and so excludes the agency's other writers.
type Tx struct {
	*database.Tx
	AgencyID uuid.UUID
	// Now is the time at which the counter was acquired.
	Now time.Time

	lastSequence int64
	events       []store.InsertEventsParams
}

// Emit adds an event about the entity with the given id.
func (tx *Tx) Emit(eventType Type, entityID uuid.UUID, audience Audience) {
	tx.EmitKey(eventType, Key{ID: entityID}, audience)
}

// EmitKey adds an event about the entity with the given key.
func (tx *Tx) EmitKey(eventType Type, key Key, audience Audience) {
	tx.lastSequence++
	tx.events = append(tx.events, store.InsertEventsParams{
		AgencyID:               tx.AgencyID,
		Sequence:               tx.lastSequence,
		Type:                   string(eventType),
		EntityID:               key.ID,
		EntityUserID:           key.UserID,
		AudienceConversationID: audience.ConversationID,
		AudienceUserIds:        audience.UserIDs,
		AudienceCommand:        audience.Command,
		AudienceAgency:         audience.Agency,
	})
}

// Append locks the agency's counter, runs change, and commits the change together with the events
// that it emitted. change must query through tx only, and must make no network call.
func (l *Log) Append(ctx context.Context, agencyID uuid.UUID, change func(tx *Tx) error) error {
	return database.Write(ctx, l.pool, func(databaseTx *database.Tx) error {
		lastSequence, err := databaseTx.LockEventCounter(ctx, agencyID)
		if err != nil {
			return fmt.Errorf("lock event counter: %w", err)
		}
		tx := &Tx{Tx: databaseTx, AgencyID: agencyID, Now: l.clock.Now(), lastSequence: lastSequence}
		if err := change(tx); err != nil {
			return err
		}
		return l.storeEvents(ctx, tx)
	})
}

func (l *Log) storeEvents(ctx context.Context, tx *Tx) error {
	if len(tx.events) == 0 {
		return nil
	}
	if _, err := tx.InsertEvents(ctx, tx.events); err != nil {
		return fmt.Errorf("insert events: %w", err)
	}
	counter := store.UpdateEventCounterParams{AgencyID: tx.AgencyID, LastSequence: tx.lastSequence}
	if err := tx.UpdateEventCounter(ctx, counter); err != nil {
		return fmt.Errorf("update event counter: %w", err)
	}
	for _, listener := range l.listeners {
		tx.AfterCommit(func() { listener(tx.AgencyID) })
	}
	return nil
}
