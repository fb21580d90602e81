-- name: LockEventCounter :one
INSERT INTO event_counters (agency_id, last_sequence) VALUES ($1, 0)
ON CONFLICT (agency_id) DO UPDATE SET last_sequence = event_counters.last_sequence
RETURNING last_sequence;

-- name: UpdateEventCounter :exec
UPDATE event_counters SET last_sequence = $2 WHERE agency_id = $1;

-- name: InsertEvents :copyfrom
INSERT INTO events (
    agency_id, sequence, type, entity_id, entity_user_id,
    audience_conversation_id, audience_user_ids, audience_command, audience_agency
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: GetEventHead :one
SELECT epoch, coalesce((SELECT last_sequence FROM event_counters WHERE agency_id = $1), 0)::bigint AS last_sequence
FROM event_epoch;

-- The clock keeps the new epoch above any that a restored backup has never seen.
-- name: RotateEventEpoch :one
UPDATE event_epoch SET epoch = greatest(epoch + 1, (extract(epoch FROM clock_timestamp()) * 1000)::bigint)
RETURNING epoch;

-- name: ListAgencyEvents :many
SELECT * FROM events
WHERE agency_id = @agency_id AND sequence > @after_sequence AND sequence <= @through_sequence
ORDER BY sequence;

-- name: ListUserEvents :many
SELECT * FROM events
WHERE agency_id = @agency_id AND sequence > @after_sequence AND sequence <= @through_sequence
    AND (
        audience_agency
        OR (audience_command AND @is_command::boolean)
        OR @user_id::uuid = ANY (audience_user_ids)
        OR audience_conversation_id IN (SELECT conversation_id FROM conversation_members WHERE user_id = @user_id)
    )
ORDER BY sequence
LIMIT @page_size;

-- name: ListCommandAudience :many
SELECT id FROM users WHERE agency_id = $1 AND role IN ('commander', 'admin') AND is_active;
