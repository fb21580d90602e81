-- name: UpsertIncident :exec
INSERT INTO incidents (
    id, agency_id, integration_id, external_id, is_tombstone, status, priority, is_exercise, details_ciphertext,
    expires_at, reported_at, updated_at, last_activity_at, closed_at, conversation_id, version
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
ON CONFLICT (id) DO UPDATE SET
    is_tombstone = excluded.is_tombstone, status = excluded.status, priority = excluded.priority,
    is_exercise = excluded.is_exercise, details_ciphertext = excluded.details_ciphertext,
    expires_at = excluded.expires_at, reported_at = excluded.reported_at, updated_at = excluded.updated_at,
    last_activity_at = excluded.last_activity_at, closed_at = excluded.closed_at,
    conversation_id = excluded.conversation_id, version = excluded.version;

-- name: ListIncidentsByID :many
SELECT * FROM incidents
WHERE agency_id = $1 AND id = ANY(sqlc.arg(ids)::uuid[])
ORDER BY array_position(sqlc.arg(ids)::uuid[], id);

-- name: ListIncidentIDsByExternalID :many
SELECT id FROM incidents WHERE integration_id = $1 AND external_id = $2;

-- name: ListIncidentPage :many
SELECT * FROM incidents
WHERE agency_id = $1 AND NOT is_tombstone AND (status = 'active' OR sqlc.arg(includes_ended)::boolean)
    AND (reported_at, id) < (sqlc.arg(before_reported_at)::timestamptz, sqlc.arg(before_id)::uuid)
ORDER BY reported_at DESC, id DESC
LIMIT sqlc.arg(row_limit);

-- name: ListRecentIncidents :many
SELECT * FROM incidents
WHERE agency_id = $1 AND NOT is_tombstone AND (status = 'active' OR closed_at > sqlc.arg(closed_after)::timestamptz)
ORDER BY reported_at DESC, id DESC;

-- name: ListActiveIncidentChannels :many
SELECT id, conversation_id FROM incidents WHERE agency_id = $1 AND status = 'active' AND conversation_id IS NOT NULL;

-- name: ListOverdueIncidents :many
-- Returns the active incidents that are past their expiry or, without one, their auto-close time.
SELECT incidents.agency_id, incidents.id,
    coalesce(expires_at, last_activity_at + auto_close_seconds * interval '1 second')::timestamptz AS deadline
FROM incidents
JOIN integrations ON integrations.id = incidents.integration_id
WHERE status = 'active' AND (sqlc.narg(id)::uuid IS NULL OR incidents.id = sqlc.narg(id))
    AND coalesce(expires_at, last_activity_at + auto_close_seconds * interval '1 second') <= sqlc.arg(now)::timestamptz;

-- name: UpsertIncidentUnit :exec
INSERT INTO incident_units (incident_id, unit_index, name, status, changed_at, is_set_by_responder)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (incident_id, unit_index) DO UPDATE SET
    status = excluded.status, changed_at = excluded.changed_at, is_set_by_responder = excluded.is_set_by_responder;

-- name: ListIncidentUnits :many
SELECT * FROM incident_units WHERE incident_id = ANY(sqlc.arg(incident_ids)::uuid[]) ORDER BY incident_id, unit_index;

-- name: ListIncidentResponders :many
SELECT unit_index, user_id FROM incident_responders WHERE agency_id = $1 AND incident_id = $2;

-- name: ListIncidentChannelMemberIDs :many
SELECT user_id FROM incident_responders WHERE incident_responders.agency_id = $1 AND incident_id = $2
UNION
SELECT id FROM users WHERE users.agency_id = $1 AND role = 'commander' AND is_active;

-- name: InsertIncidentDispatch :exec
INSERT INTO incident_dispatches (message_id, incident_id, unit_name) VALUES ($1, $2, $3);

-- name: GetIncidentDispatch :one
SELECT incident_dispatches.unit_name, incidents.id AS incident_id, incidents.external_id, users.display_name
FROM incident_dispatches
JOIN incidents ON incidents.id = incident_dispatches.incident_id
JOIN users ON users.id = sqlc.arg(user_id)
WHERE incidents.agency_id = $1 AND message_id = $2;

-- name: InsertIncidentAliases :exec
INSERT INTO incident_aliases (integration_id, incident_id, identifier)
SELECT $1, $2, unnest(sqlc.arg(identifiers)::text[])
ON CONFLICT DO NOTHING;

-- name: ListIncidentIDsByAlias :many
SELECT incident_id FROM incident_aliases
WHERE integration_id = $1 AND identifier = ANY(sqlc.arg(identifiers)::text[])
GROUP BY incident_id
ORDER BY min(array_position(sqlc.arg(identifiers)::text[], identifier));

-- name: InsertIncidentDigest :exec
INSERT INTO incident_digests (integration_id, digest, incident_id, received_at) VALUES ($1, $2, $3, $4)
ON CONFLICT DO NOTHING;

-- name: ListIncidentIDsByDigest :many
SELECT incident_id FROM incident_digests
WHERE integration_id = $1 AND digest = $2 AND received_at > sqlc.arg(received_after)
ORDER BY incident_id;
