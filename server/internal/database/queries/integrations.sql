-- name: InsertIntegration :execrows
INSERT INTO integrations (id, agency_id, name, kind, key_hash, time_zone, priority_table, speed_unit, auto_close_seconds, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT DO NOTHING;

-- name: GetIntegration :one
SELECT * FROM integrations WHERE agency_id = $1 AND id = $2;

-- name: GetIntegrationByKeyHash :one
SELECT * FROM integrations WHERE key_hash = $1;

-- name: LockIntegrationByName :one
SELECT * FROM integrations WHERE agency_id = $1 AND lower(name) = lower(sqlc.arg(name)) FOR NO KEY UPDATE;

-- name: ListIntegrations :many
SELECT * FROM integrations WHERE agency_id = $1 ORDER BY lower(name);

-- name: UpdateIntegrationSettings :exec
UPDATE integrations SET time_zone = $2, priority_table = $3, speed_unit = $4, auto_close_seconds = $5 WHERE id = $1;

-- name: UpdateIntegrationKey :exec
UPDATE integrations SET key_hash = $2, revoked_at = NULL WHERE id = $1;

-- name: RevokeIntegration :exec
UPDATE integrations SET revoked_at = coalesce(revoked_at, sqlc.arg(now)::timestamptz) WHERE id = $1;

-- name: RecordIntegrationMessage :exec
-- Writes at most once a second, so that a fleet's requests do not queue on this row.
UPDATE integrations SET last_message_at = sqlc.arg(now)::timestamptz
WHERE id = $1 AND (last_message_at IS NULL OR last_message_at <= sqlc.arg(now)::timestamptz - interval '1 second');

-- name: RecordIntegrationError :exec
UPDATE integrations SET last_error_ciphertext = $2, last_error_at = sqlc.arg(now)::timestamptz WHERE id = $1;
