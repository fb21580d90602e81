-- name: InsertOutgoingMail :exec
INSERT INTO outgoing_mail (id, recipient, subject, body_ciphertext, next_attempt_at, expires_at)
VALUES ($1, $2, $3, $4, $5, $6);

-- Moving next_attempt_at keeps other workers off the row, and retries it if this worker dies.
-- name: ClaimOutgoingMail :one
UPDATE outgoing_mail SET attempt_count = attempt_count + 1, next_attempt_at = @claimed_until
WHERE id = @id AND next_attempt_at <= @now AND expires_at > @now
RETURNING *;

-- name: RescheduleOutgoingMail :exec
UPDATE outgoing_mail SET next_attempt_at = $2 WHERE id = $1;

-- name: DeleteOutgoingMail :exec
DELETE FROM outgoing_mail WHERE id = $1;

-- name: DeleteExpiredOutgoingMail :execrows
DELETE FROM outgoing_mail WHERE expires_at <= @now;

-- name: ListDueOutgoingMailIDs :many
SELECT id FROM outgoing_mail WHERE next_attempt_at <= @now ORDER BY next_attempt_at LIMIT 500;
