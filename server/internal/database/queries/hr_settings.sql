-- name: UpsertWatchDevice :exec
INSERT INTO watch_devices (user_id, agency_id, session_id, platform, has_hr_sensor, is_paired, last_seen_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (user_id) DO UPDATE SET
    session_id = excluded.session_id, platform = excluded.platform, has_hr_sensor = excluded.has_hr_sensor,
    is_paired = excluded.is_paired, last_seen_at = excluded.last_seen_at;

-- name: UnpairWatchOfEndedSession :exec
UPDATE watch_devices SET is_paired = false
FROM sessions
WHERE watch_devices.user_id = $1 AND is_paired AND sessions.id = session_id AND sessions.ended_at IS NOT NULL;

-- name: HasHeartRateWatch :one
SELECT EXISTS (SELECT FROM watch_devices WHERE user_id = $1 AND is_paired AND has_hr_sensor AND platform = 'watchB');

-- name: ListHrSettings :many
SELECT * FROM hr_settings WHERE agency_id = @agency_id AND user_id = ANY (@user_ids::uuid[]);

-- name: UpsertHrSettings :exec
INSERT INTO hr_settings (user_id, agency_id, is_enabled, high_bpm, low_bpm, enabled_at)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (user_id) DO UPDATE SET
    is_enabled = excluded.is_enabled, high_bpm = excluded.high_bpm, low_bpm = excluded.low_bpm,
    enabled_at = CASE WHEN hr_settings.is_enabled THEN hr_settings.enabled_at ELSE excluded.enabled_at END;

-- name: DisableHrMonitoring :execrows
UPDATE hr_settings SET is_enabled = false WHERE user_id = $1 AND is_enabled;
