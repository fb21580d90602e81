-- name: GetSignInUser :one
SELECT users.id, users.agency_id, users.email, agencies.name AS agency_name
FROM users JOIN agencies ON agencies.id = users.agency_id
WHERE agencies.code = @agency_code AND users.email = @email AND users.is_active;

-- name: InsertSignInCode :exec
INSERT INTO sign_in_codes (user_id, code_hmac, expires_at) VALUES ($1, $2, $3);

-- name: ListNewestSignInCodes :many
SELECT code_hmac FROM sign_in_codes WHERE user_id = @user_id AND expires_at > @now ORDER BY id DESC LIMIT @code_count;

-- name: DeleteUserSignInCodes :execrows
DELETE FROM sign_in_codes WHERE user_id = $1;

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now;

-- name: LockSignInAccount :exec
SELECT pg_advisory_xact_lock(hashtextextended(encode(@account_hmac::bytea, 'hex'), 0));

-- name: InsertSignInAttempt :exec
INSERT INTO sign_in_attempts (account_hmac, kind, attempted_at) VALUES ($1, $2, $3);

-- name: ListSignInAttemptTimes :many
SELECT attempted_at FROM sign_in_attempts WHERE account_hmac = $1 AND kind = $2 ORDER BY attempted_at DESC;

-- name: DeleteSignInAttempts :exec
DELETE FROM sign_in_attempts WHERE account_hmac = $1 AND kind = $2;

-- name: DeleteOldSignInAttempts :exec
DELETE FROM sign_in_attempts WHERE attempted_at < @before;
