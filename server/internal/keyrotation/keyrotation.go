// Package keyrotation re-encrypts stored values under the keyring's first key.
package keyrotation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"readback/internal/encryption"
)

const (
	batchSize = 500
	// maxPassCount bounds the passes that pick up rows which another transaction had locked.
	maxPassCount = 5
)

// Result counts the values of one column that were re-encrypted.
type Result struct {
	Table            string `json:"table"`
	Column           string `json:"column"`
	ReencryptedCount int    `json:"reencryptedCount"`
}

// Rotate re-encrypts every value of columns that is under another key. Each batch commits by
// itself, so Rotate can be interrupted and run again, and the server can keep running. Without an
// error, no value needs another key any more.
func Rotate(ctx context.Context, pool *pgxpool.Pool, keyring *encryption.Keyring, columns []encryption.Column) ([]Result, error) {
	var results []Result
	for _, column := range columns {
		rotation := columnRotation{
			pool: pool, keyring: keyring,
			table: pgx.Identifier{column.Table}.Sanitize(), column: pgx.Identifier{column.Name}.Sanitize(),
		}
		if err := rotation.run(ctx); err != nil {
			return nil, fmt.Errorf("re-encrypt %s.%s: %w", column.Table, column.Name, err)
		}
		results = append(results, Result{Table: column.Table, Column: column.Name, ReencryptedCount: rotation.reencryptedCount})
	}
	return results, nil
}

type columnRotation struct {
	pool    *pgxpool.Pool
	keyring *encryption.Keyring
	// table and column are quoted identifiers.
	table            string
	column           string
	reencryptedCount int
}

// formatQuery substitutes the table for %[1]s, the column for %[2]s, and for %[3]s the condition that
// the value does not start with the key prefix $1.
func (r *columnRotation) formatQuery(format string) string {
	return fmt.Sprintf(format, r.table, r.column, fmt.Sprintf("substring(%s FOR length($1::bytea)) <> $1", r.column))
}

func (r *columnRotation) run(ctx context.Context) error {
	var remainingCount int
	for range maxPassCount {
		for firstID, hasMore := uuid.Nil, true; hasMore; {
			ids, err := r.reencryptBatch(ctx, firstID)
			if err != nil {
				return err
			}
			r.reencryptedCount += len(ids)
			if hasMore = len(ids) > 0; hasMore {
				firstID = ids[len(ids)-1]
			}
		}
		query := r.formatQuery("SELECT count(*) FROM %[1]s WHERE %[3]s")
		if err := r.pool.QueryRow(ctx, query, r.keyring.CurrentPrefix()).Scan(&remainingCount); err != nil || remainingCount == 0 {
			return err
		}
	}
	return fmt.Errorf("%d values are still under another key: check that every instance has the new key first in ENCRYPTION_KEYS, "+
		"then run the command again", remainingCount)
}

// reencryptBatch returns the ids that it re-encrypted, in order. It skips locked rows, so it never
// waits for the server and cannot deadlock with it.
func (r *columnRotation) reencryptBatch(ctx context.Context, firstID uuid.UUID) (ids []uuid.UUID, err error) {
	err = pgx.BeginFunc(ctx, r.pool, func(tx pgx.Tx) error {
		query := r.formatQuery("SELECT id, %[2]s FROM %[1]s WHERE id >= $2 AND %[3]s ORDER BY id LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED")
		rows, err := tx.Query(ctx, query, r.keyring.CurrentPrefix(), firstID, batchSize)
		if err != nil {
			return err
		}
		var id uuid.UUID
		var ciphertext []byte
		var newCiphertexts [][]byte
		_, err = pgx.ForEachRow(rows, []any{&id, &ciphertext}, func() error {
			plaintext, err := r.keyring.Decrypt(id, ciphertext)
			if err != nil {
				return err
			}
			newCiphertext, err := r.keyring.Encrypt(id, plaintext)
			ids, newCiphertexts = append(ids, id), append(newCiphertexts, newCiphertext)
			return err
		})
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, r.formatQuery("UPDATE %[1]s SET %[2]s = batch.ciphertext "+
			"FROM unnest($1::uuid[], $2::bytea[]) AS batch (id, ciphertext) WHERE %[1]s.id = batch.id"), ids, newCiphertexts)
		return err
	})
	return ids, err
}
