-- name: StoreVehiclePosition :batchexec
-- Adds the position to history, and creates the vehicle or moves it if the position is newer.
WITH history AS (
    INSERT INTO vehicle_positions (vehicle_id, lat, lon, speed_mps, heading, accuracy_m, recorded_at)
    VALUES (@id, @lat, @lon, @speed_mps, @heading, @accuracy_m, @recorded_at)
    ON CONFLICT DO NOTHING
)
INSERT INTO vehicles (id, agency_id, integration_id, external_id, unit, lat, lon, speed_mps, heading, accuracy_m, recorded_at)
VALUES (@id, @agency_id, @integration_id, @external_id, @unit, @lat, @lon, @speed_mps, @heading, @accuracy_m, @recorded_at)
ON CONFLICT (id) DO UPDATE SET
    lat = excluded.lat, lon = excluded.lon, speed_mps = excluded.speed_mps, heading = excluded.heading,
    accuracy_m = excluded.accuracy_m, recorded_at = excluded.recorded_at, changed_xid = pg_current_xact_id()
WHERE excluded.recorded_at > vehicles.recorded_at;

-- name: ListVehicles :many
SELECT sqlc.embed(vehicles), integrations.name AS integration_name
FROM vehicles
JOIN integrations ON integrations.id = vehicles.integration_id
WHERE vehicles.agency_id = $1
ORDER BY external_id, integrations.name;

-- name: ListChangedVehicles :many
-- Returns the vehicles whose last change committed between two snapshots.
SELECT * FROM vehicles
WHERE agency_id = $1
    AND NOT pg_visible_in_snapshot(changed_xid, (SELECT sqlc.arg(previous_snapshot)::text::pg_snapshot))
    AND pg_visible_in_snapshot(changed_xid, (SELECT sqlc.arg(current_snapshot)::text::pg_snapshot));

-- name: UpdateVehicleUnit :exec
UPDATE vehicles SET unit = $3, changed_xid = pg_current_xact_id() WHERE agency_id = $1 AND id = $2;
