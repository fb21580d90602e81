-- name: InsertAuditEntries :copyfrom
INSERT INTO audit_entries (agency_id, occurred_at, actor, action, target_id, details) VALUES ($1, $2, $3, $4, $5, $6);

-- name: ListAuditEntries :many
SELECT * FROM audit_entries WHERE agency_id = $1 ORDER BY occurred_at DESC, id DESC LIMIT sqlc.arg(row_limit)::bigint;
