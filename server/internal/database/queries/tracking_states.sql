-- name: GetTrackingState :one
SELECT * FROM tracking_states WHERE agency_id = $1 AND user_id = $2;

-- name: ListAgencyTrackingStates :many
SELECT * FROM tracking_states WHERE agency_id = $1 AND is_active ORDER BY user_id;

-- name: ListPeerTrackingStates :many
SELECT * FROM tracking_states
WHERE tracking_states.agency_id = sqlc.arg(agency_id) AND is_active AND tracking_states.user_id = ANY(
    ARRAY(SELECT peer_id FROM position_peers WHERE position_peers.user_id = sqlc.arg(viewer_id)::uuid)
        || sqlc.arg(viewer_id)::uuid
)
ORDER BY tracking_states.user_id;

-- name: GetCurrentSnapshot :one
SELECT pg_current_snapshot()::text;

-- name: ListChangedTrackingStates :many
-- Returns the agency's states whose last change committed between two snapshots.
SELECT * FROM tracking_states
WHERE is_active AND tracking_states.user_id = ANY(ARRAY(
    SELECT changes.user_id
    FROM (
        SELECT user_id, changed_xid FROM latest_positions WHERE latest_positions.agency_id = sqlc.arg(agency_id)
        UNION ALL
        SELECT user_id, changed_xid FROM tracking_configs WHERE tracking_configs.agency_id = sqlc.arg(agency_id)
    ) changes
    WHERE NOT pg_visible_in_snapshot(changed_xid, (SELECT sqlc.arg(previous_snapshot)::text::pg_snapshot))
        AND pg_visible_in_snapshot(changed_xid, (SELECT sqlc.arg(current_snapshot)::text::pg_snapshot))
));

-- name: ListPositionPeers :many
SELECT user_id, array_agg(DISTINCT peer_id)::uuid[] AS peer_ids
FROM position_peers
WHERE user_id = ANY(sqlc.arg(user_ids)::uuid[])
GROUP BY user_id;

-- name: ListTrackingStatesByID :many
SELECT * FROM tracking_states WHERE agency_id = $1 AND user_id = ANY(sqlc.arg(user_ids)::uuid[]);
