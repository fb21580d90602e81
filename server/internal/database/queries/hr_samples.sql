-- name: InsertHrSamples :exec
INSERT INTO hr_samples (user_id, agency_id, recorded_at, bpm)
SELECT @user_id, @agency_id, unnest(@recorded_ats::timestamptz[]), unnest(@bpms::integer[])
ON CONFLICT DO NOTHING;

-- name: ListHrSamples :many
SELECT * FROM hr_samples
WHERE agency_id = @agency_id AND user_id = @user_id AND recorded_at >= @from_time AND recorded_at < @to_time
ORDER BY recorded_at
LIMIT @row_limit;

-- The last sign of life at or before a time: a sample, or the start of monitoring.
-- name: GetHrGapStart :one
SELECT coalesce(
    greatest(
        (SELECT max(recorded_at) FROM hr_samples WHERE hr_samples.user_id = @user_id AND recorded_at <= @until),
        (SELECT enabled_at FROM hr_settings WHERE hr_settings.user_id = @user_id AND enabled_at <= @until)
    ),
    @fallback::timestamptz
)::timestamptz;

-- Monitored users who are signed in, licensed and silent since the cutoff, and whose gap has no alert.
-- A phone is silent while blocked or signed out, so a license change or a sign-in restarts the timeout.
-- name: ListHrGaps :many
SELECT settings.agency_id, settings.user_id, coalesce(sample.bpm, 0)::integer AS last_bpm,
    greatest(sample.recorded_at, settings.enabled_at)::timestamptz AS started_at
FROM hr_settings AS settings
JOIN watch_devices USING (user_id)
JOIN sessions ON sessions.id = watch_devices.session_id AND sessions.ended_at IS NULL AND sessions.expires_at > @now
JOIN licenses ON licenses.agency_id = settings.agency_id AND licenses.status = 'active' AND licenses.expires_at > @now
LEFT JOIN LATERAL (
    SELECT recorded_at, bpm FROM hr_samples WHERE hr_samples.user_id = settings.user_id ORDER BY recorded_at DESC LIMIT 1
) AS sample ON true
WHERE settings.is_enabled
    AND greatest(sample.recorded_at, settings.enabled_at, licenses.updated_at, sessions.created_at) <= @cutoff::timestamptz
    AND NOT EXISTS (
        SELECT FROM hr_alerts
        WHERE hr_alerts.user_id = settings.user_id AND kind = 'noSignal'
            AND raised_at > greatest(sample.recorded_at, settings.enabled_at)
    );
