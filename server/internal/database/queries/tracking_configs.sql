-- name: UpsertTrackingConfig :exec
INSERT INTO tracking_configs (
    user_id, agency_id, enabled, interval_sec, locked_by_console, updated_by, updated_at, version, console_version, applied_version
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (user_id) DO UPDATE
SET enabled = excluded.enabled, interval_sec = excluded.interval_sec, locked_by_console = excluded.locked_by_console,
    updated_by = excluded.updated_by, updated_at = excluded.updated_at, version = excluded.version,
    console_version = excluded.console_version,
    applied_version = greatest(tracking_configs.applied_version, excluded.applied_version), changed_xid = excluded.changed_xid;

-- name: SetAppliedTrackingVersion :exec
UPDATE tracking_configs SET applied_version = sqlc.arg(applied_version)
WHERE user_id = $1 AND applied_version < sqlc.arg(applied_version) AND version >= sqlc.arg(applied_version);
