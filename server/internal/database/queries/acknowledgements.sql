-- name: ListAckTargets :many
SELECT messages.id, messages.conversation_id, messages.sender_id, messages.sender_kind, messages.ack_required,
    messages.recipient_ids, conversations.incident_id,
    ARRAY(SELECT user_id FROM conversation_members WHERE conversation_id = conversations.id)::uuid[] AS member_ids
FROM messages JOIN conversations ON conversations.id = messages.conversation_id
WHERE messages.agency_id = @agency_id AND messages.id = ANY (@ids::uuid[]);

-- name: InsertAcks :copyfrom
INSERT INTO acknowledgements (message_id, user_id, source, acked_at, received_at) VALUES ($1, $2, $3, $4, $5);

-- An acknowledgement also proves delivery.
-- name: RefreshPendingAckUsers :exec
UPDATE messages SET is_delivered = true, pending_ack_user_ids = ARRAY(
    SELECT unnest(messages.pending_ack_user_ids)
    EXCEPT
    SELECT user_id FROM acknowledgements WHERE message_id = messages.id
)
WHERE id = ANY (@ids::uuid[]);

-- name: ListAcksByMessage :many
SELECT * FROM acknowledgements WHERE message_id = ANY (@message_ids::uuid[]) ORDER BY acked_at, user_id;

-- name: ListAcksByKey :many
SELECT acknowledgements.* FROM acknowledgements
JOIN (SELECT unnest(@message_ids::uuid[]) AS message_id, unnest(@user_ids::uuid[]) AS user_id) AS keys
    ON keys.message_id = acknowledgements.message_id AND keys.user_id = acknowledgements.user_id;
