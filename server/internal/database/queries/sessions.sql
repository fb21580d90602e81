-- name: InsertSession :exec
INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES ($1, $2, $3, $4);

-- name: ExtendSession :exec
UPDATE sessions SET expires_at = greatest(expires_at, @expires_at) WHERE id = @id;

-- One query serves authentication, authorization and the license check.
-- name: GetSessionCaller :one
SELECT sessions.ended_at, sessions.is_revoked, users.id AS user_id, users.agency_id, users.display_name,
    users.role, users.unit, users.is_active, licenses.status AS license_status, licenses.expires_at AS license_expires_at
FROM sessions
JOIN users ON users.id = sessions.user_id
LEFT JOIN licenses ON licenses.agency_id = users.agency_id
WHERE sessions.id = $1;

-- name: GetLicenseTerm :one
SELECT licenses.status, licenses.expires_at
FROM agencies LEFT JOIN licenses ON licenses.agency_id = agencies.id
WHERE agencies.id = $1;

-- name: EndSession :exec
UPDATE sessions SET ended_at = @now::timestamptz WHERE id = @id AND ended_at IS NULL;

-- name: EndUserSessions :many
UPDATE sessions SET ended_at = @now::timestamptz
WHERE user_id = @user_id AND ended_at IS NULL AND expires_at > @now
RETURNING id;

-- Ended and expired sessions are included: their phones still hold data.
-- name: RevokeUserSessions :exec
UPDATE sessions SET is_revoked = true, ended_at = coalesce(ended_at, @now::timestamptz) WHERE user_id = @user_id;

-- name: HasLiveSession :one
SELECT EXISTS (SELECT FROM sessions WHERE user_id = @user_id AND ended_at IS NULL AND expires_at > @now);
