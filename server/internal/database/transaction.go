package database

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"readback/internal/database/store"
)

// writeOptions makes PostgreSQL release the locks of an instance that freezes or loses its network.
var writeOptions = pgx.TxOptions{BeginQuery: "BEGIN; SET LOCAL idle_in_transaction_session_timeout = '20s'"}

// Tx is an open transaction with the generated queries bound to it.
type Tx struct {
	*store.Queries
	// Connection runs the statements that sqlc cannot generate.
	Connection  pgx.Tx
	afterCommit []func()
}

// AfterCommit runs callback once the transaction has committed, and never if it rolls back.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// Write runs change in a transaction, which commits unless change fails. A change that clients
// must learn of uses eventlog.Log.Append instead.
func Write(ctx context.Context, pool *pgxpool.Pool, change func(tx *Tx) error) error {
	var tx Tx
	err := pgx.BeginTxFunc(ctx, pool, writeOptions, func(connection pgx.Tx) error {
		tx = Tx{Queries: store.New(connection), Connection: connection}
		return change(&tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}

// ReadConsistently runs read in a read-only transaction whose queries all see the same state.
func ReadConsistently(ctx context.Context, pool *pgxpool.Pool, read func(queries *store.Queries) error) error {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, pool, options, func(connection pgx.Tx) error {
		return read(store.New(connection))
	})
}
