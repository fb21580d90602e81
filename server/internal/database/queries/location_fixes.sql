-- name: InsertFixBatch :exec
-- Stores a batch and moves the latest position in one statement. Arrays cannot carry nulls here, so
-- a negative heading or battery level stands for null. Rows go in by time, so that two overlapping
-- batches lock them in the same order.
WITH batch AS (
    SELECT unnest(sqlc.arg(recorded_ats)::timestamptz[]) AS recorded_at,
        unnest(sqlc.arg(lats)::double precision[]) AS lat,
        unnest(sqlc.arg(lons)::double precision[]) AS lon,
        unnest(sqlc.arg(accuracies_m)::double precision[]) AS accuracy_m,
        unnest(sqlc.arg(headings)::double precision[]) AS heading,
        unnest(sqlc.arg(battery_pcts)::integer[]) AS battery_pct
), inserted AS (
    INSERT INTO location_fixes (user_id, received_at, recorded_at, lat, lon, accuracy_m, heading, battery_pct)
    SELECT sqlc.arg(user_id), sqlc.arg(received_at), recorded_at, lat, lon, accuracy_m,
        CASE WHEN heading >= 0 THEN heading END, CASE WHEN battery_pct >= 0 THEN battery_pct END
    FROM batch
    ORDER BY recorded_at
    ON CONFLICT DO NOTHING
    RETURNING user_id, recorded_at, lat, lon, accuracy_m, heading, battery_pct
)
INSERT INTO latest_positions (agency_id, user_id, recorded_at, lat, lon, accuracy_m, heading, battery_pct)
SELECT sqlc.arg(agency_id), * FROM inserted ORDER BY recorded_at DESC LIMIT 1
ON CONFLICT (user_id) DO UPDATE
SET recorded_at = excluded.recorded_at, lat = excluded.lat, lon = excluded.lon, accuracy_m = excluded.accuracy_m,
    heading = excluded.heading, battery_pct = excluded.battery_pct, changed_xid = excluded.changed_xid
WHERE excluded.recorded_at > latest_positions.recorded_at;

-- name: ListLocationFixes :many
SELECT * FROM location_fixes
WHERE user_id = $1 AND recorded_at >= sqlc.arg(from_time) AND recorded_at < sqlc.arg(to_time)
ORDER BY recorded_at
LIMIT sqlc.arg(row_limit);
