-- name: InsertHrAlert :one
INSERT INTO hr_alerts (id, agency_id, user_id, kind, bpm, raised_at, gap_started_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
RETURNING *;

-- Not restricted by agency, because an id is unique across agencies. The caller checks the owner.
-- name: GetHrAlert :one
SELECT * FROM hr_alerts WHERE id = $1;

-- name: GetHrAlertOfGap :one
SELECT * FROM hr_alerts
WHERE user_id = @user_id AND kind = 'noSignal' AND raised_at > @gap_started_at AND gap_started_at < @raised_at::timestamptz
ORDER BY raised_at
LIMIT 1;

-- name: ListHrAlertsByID :many
SELECT * FROM hr_alerts WHERE agency_id = @agency_id AND id = ANY (@ids::uuid[]);

-- name: ListOpenHrAlerts :many
SELECT * FROM hr_alerts
WHERE agency_id = @agency_id AND acknowledged_at IS NULL AND (@is_command::boolean OR user_id = @user_id)
ORDER BY raised_at DESC, id DESC;

-- name: ListHrAlerts :many
SELECT * FROM hr_alerts
WHERE agency_id = @agency_id
    AND (sqlc.narg(is_open)::boolean IS NULL OR (acknowledged_at IS NULL) = sqlc.narg(is_open))
    AND (raised_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY raised_at DESC, id DESC
LIMIT @row_limit;

-- name: AcknowledgeHrAlert :one
UPDATE hr_alerts SET acknowledged_by = @user_id::uuid, acknowledged_at = @now::timestamptz WHERE id = @id RETURNING *;
