-- name: InsertMessages :copyfrom
INSERT INTO messages (
    id, agency_id, conversation_id, sequence, sender_id, sender_kind, sender_name, body_ciphertext,
    ack_required, is_silent, media_id, recipient_ids, pending_ack_user_ids, created_at, received_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15);

-- Not restricted by agency, because a client-generated id can collide with that of any agency.
-- The subquery forces an index lookup per id. With `id = ANY`, a connection that prepared the
-- statement while the table was small keeps scanning all of it until the next ANALYZE.
-- name: ListExistingMessageIDs :many
SELECT requested.id::uuid FROM (SELECT unnest(@ids::uuid[]) AS id) AS requested
WHERE (SELECT true FROM messages WHERE messages.id = requested.id);

-- LIMIT forces an index lookup per id, as in ListExistingMessageIDs.
-- name: ListMessagesByID :many
SELECT found.* FROM (SELECT unnest(@ids::uuid[]) AS id) AS requested
CROSS JOIN LATERAL (
    SELECT messages.id, conversation_id, sequence, sender_id, sender_kind, sender_name, body_ciphertext, ack_required,
        is_silent, is_delivered, media_id, created_at, received_at, ack_closed_at,
        (CASE WHEN ack_required THEN recipient_ids END)::uuid[] AS ack_recipient_ids
    FROM messages WHERE messages.id = requested.id AND agency_id = @agency_id LIMIT 1
) AS found;

-- Has the columns of ListMessagesByID. Going through the ids would read a page of the primary key for
-- each message, which is seldom cached in a long history.
-- name: ListMessageHistory :many
SELECT id, conversation_id, sequence, sender_id, sender_kind, sender_name, body_ciphertext, ack_required,
    is_silent, is_delivered, media_id, created_at, received_at, ack_closed_at,
    (CASE WHEN ack_required THEN recipient_ids END)::uuid[] AS ack_recipient_ids
FROM messages
WHERE conversation_id = @conversation_id AND sequence < @before_sequence
ORDER BY sequence DESC
LIMIT @page_size;

-- name: ListPendingAckMessages :many
SELECT messages.id, messages.conversation_id FROM messages
WHERE ack_required AND pending_ack_user_ids @> ARRAY[@user_id::uuid]
    AND EXISTS (
        SELECT FROM conversation_members AS members
        WHERE members.conversation_id = messages.conversation_id AND members.user_id = @user_id
    )
ORDER BY received_at, sequence;

-- name: CloseIntegrationMessageAcks :many
UPDATE messages SET ack_closed_at = @now::timestamptz, pending_ack_user_ids = '{}'
WHERE agency_id = @agency_id AND conversation_id = @conversation_id
    AND sender_kind = 'integration' AND ack_required AND ack_closed_at IS NULL
RETURNING id;
