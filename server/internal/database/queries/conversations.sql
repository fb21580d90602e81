-- name: InsertConversation :exec
INSERT INTO conversations (id, agency_id, kind, team_id, incident_id, direct_key, title_ciphertext, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: GetDirectConversationID :one
SELECT id FROM conversations WHERE agency_id = @agency_id AND direct_key = @direct_key::text;

-- name: IsActiveAgencyUser :one
SELECT EXISTS (SELECT FROM users WHERE agency_id = @agency_id AND id = @user_id AND is_active);

-- name: UpdateConversationTitle :exec
UPDATE conversations SET title_ciphertext = @title_ciphertext WHERE agency_id = @agency_id AND id = @id;

-- name: UpdateConversationIncidentEnded :exec
UPDATE conversations SET has_incident_ended = @has_incident_ended WHERE agency_id = @agency_id AND id = @id;

-- name: UpdateConversationHeads :exec
UPDATE conversations SET last_sequence = head.last_sequence, last_message_at = @now::timestamptz
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@last_sequences::bigint[]) AS last_sequence) AS head
WHERE conversations.id = head.id;

-- name: AddConversationMembers :execrows
INSERT INTO conversation_members (conversation_id, user_id, delivered_sequence, read_sequence)
SELECT conversations.id, users.id, conversations.last_sequence, conversations.last_sequence
FROM conversations JOIN users ON users.agency_id = conversations.agency_id
WHERE conversations.agency_id = @agency_id AND conversations.id = @conversation_id AND users.id = ANY (@user_ids::uuid[])
ON CONFLICT DO NOTHING;

-- name: RemoveOtherConversationMembers :many
DELETE FROM conversation_members
WHERE conversation_id = (SELECT id FROM conversations WHERE agency_id = @agency_id AND id = @conversation_id)
    AND user_id NOT IN (SELECT unnest(@user_ids::uuid[]))
RETURNING user_id;

-- name: IsConversationMember :one
SELECT EXISTS (SELECT FROM conversation_members WHERE conversation_id = @conversation_id AND user_id = @user_id);

-- name: ListConversationMemberships :many
SELECT id, last_sequence, last_message_at, has_incident_ended,
    ARRAY(SELECT user_id FROM conversation_members WHERE conversation_id = conversations.id)::uuid[] AS member_ids
FROM conversations
WHERE agency_id = @agency_id AND id = ANY (@ids::uuid[]);

-- name: ListConversationsByID :many
SELECT sqlc.embed(conversations), teams.name AS team_name
FROM conversations LEFT JOIN teams ON teams.id = conversations.team_id
WHERE conversations.agency_id = @agency_id AND conversations.id = ANY (@ids::uuid[]);

-- name: ListConversationReceipts :many
SELECT * FROM conversation_members WHERE conversation_id = ANY (@conversation_ids::uuid[]) ORDER BY conversation_id, user_id;

-- Sequences have no gaps, so only the user's own messages have to be counted.
-- name: ListUserConversations :many
SELECT conversations.id, last_message.id AS last_message_id,
    (conversations.last_sequence - members.read_sequence - (
        SELECT count(*) FROM messages AS own
        WHERE own.conversation_id = conversations.id AND own.sender_id = members.user_id AND own.sequence > members.read_sequence
    ))::bigint AS unread_count
FROM conversation_members AS members
JOIN conversations ON conversations.id = members.conversation_id
LEFT JOIN messages AS last_message
    ON last_message.conversation_id = conversations.id AND last_message.sequence = conversations.last_sequence
WHERE members.user_id = @user_id
    AND (sqlc.narg(conversation_id)::uuid IS NULL OR conversations.id = sqlc.narg(conversation_id))
    AND (NOT conversations.has_incident_ended OR conversations.last_message_at > @ended_incident_cutoff::timestamptz)
ORDER BY conversations.last_message_at DESC NULLS LAST, conversations.created_at DESC, conversations.id;

-- name: ListReceiptsByKey :many
SELECT members.* FROM conversation_members AS members
JOIN (SELECT unnest(@conversation_ids::uuid[]) AS conversation_id, unnest(@user_ids::uuid[]) AS user_id) AS keys
    ON keys.conversation_id = members.conversation_id AND keys.user_id = members.user_id;

-- Each (conversation, user) must appear once. Returns the receipts that advanced, with the current
-- members who sent the messages that they newly cover, and marks those messages delivered.
-- name: AdvanceReceipts :many
WITH reports AS (
    SELECT unnest(@conversation_ids::uuid[]) AS conversation_id, unnest(@user_ids::uuid[]) AS user_id,
        unnest(@delivered_sequences::bigint[]) AS delivered_sequence, unnest(@read_sequences::bigint[]) AS read_sequence
), changes AS (
    SELECT members.conversation_id, members.user_id,
        members.delivered_sequence AS old_delivered, members.read_sequence AS old_read,
        greatest(members.delivered_sequence, least(reports.delivered_sequence, conversations.last_sequence)) AS new_delivered,
        greatest(members.read_sequence, least(reports.read_sequence, conversations.last_sequence)) AS new_read
    FROM reports
    JOIN conversation_members AS members ON members.conversation_id = reports.conversation_id AND members.user_id = reports.user_id
    JOIN conversations ON conversations.id = members.conversation_id
), delivered AS (
    UPDATE messages SET is_delivered = true
    FROM changes
    WHERE messages.conversation_id = changes.conversation_id
        AND messages.sequence > changes.old_delivered AND messages.sequence <= changes.new_delivered
        AND NOT messages.is_delivered AND changes.user_id = ANY (messages.recipient_ids)
)
UPDATE conversation_members SET delivered_sequence = changes.new_delivered, read_sequence = changes.new_read
FROM changes
WHERE conversation_members.conversation_id = changes.conversation_id AND conversation_members.user_id = changes.user_id
    AND (changes.new_delivered > changes.old_delivered OR changes.new_read > changes.old_read)
RETURNING conversation_members.conversation_id, conversation_members.user_id, ARRAY(
    SELECT covered.sender_id FROM (
        SELECT sender_id FROM messages WHERE messages.conversation_id = changes.conversation_id
            AND sequence > changes.old_delivered AND sequence <= changes.new_delivered
        UNION
        SELECT sender_id FROM messages WHERE messages.conversation_id = changes.conversation_id
            AND sequence > changes.old_read AND sequence <= changes.new_read
    ) AS covered
    JOIN conversation_members AS senders ON senders.conversation_id = changes.conversation_id AND senders.user_id = covered.sender_id
)::uuid[] AS sender_ids;
