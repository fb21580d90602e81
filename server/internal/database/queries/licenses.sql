-- name: GetLicense :one
SELECT * FROM licenses WHERE agency_id = $1;

-- name: UpsertLicense :exec
INSERT INTO licenses (agency_id, type, status, expires_at, updated_at) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (agency_id) DO UPDATE
SET type = excluded.type, status = excluded.status, expires_at = excluded.expires_at, updated_at = excluded.updated_at;

-- name: InsertLicenseChange :exec
INSERT INTO license_changes (agency_id, type, status, expires_at, changed_at, changed_by) VALUES ($1, $2, $3, $4, $5, $6);

-- name: ListLicenseChanges :many
SELECT * FROM license_changes WHERE agency_id = $1 ORDER BY id DESC;

-- name: ClaimDueLicenseNotices :many
-- Records and returns the notices that are due and not yet recorded. A concurrent caller waits for
-- this transaction and gets none of them.
WITH claimed AS (
    INSERT INTO license_notices (user_id, expires_at, kind, created_at)
    SELECT users.id, licenses.expires_at,
        CASE WHEN licenses.status = 'expired' OR licenses.expires_at <= sqlc.arg(now) THEN 'expired' ELSE 'expiring' END,
        sqlc.arg(now)
    FROM licenses
    JOIN users ON users.agency_id = licenses.agency_id AND users.role = 'admin' AND users.is_active
    WHERE licenses.status = 'expired' OR licenses.expires_at <= sqlc.arg(warning_limit)
    ORDER BY users.id
    ON CONFLICT DO NOTHING
    RETURNING user_id, expires_at, kind
)
SELECT claimed.kind, claimed.expires_at, users.email, agencies.name AS agency_name,
    licenses.type AS license_type
FROM claimed
JOIN users ON users.id = claimed.user_id
JOIN agencies ON agencies.id = users.agency_id
JOIN licenses ON licenses.agency_id = agencies.id;

-- name: DeleteLicenseExpiredNotices :exec
DELETE FROM license_notices USING users
WHERE users.id = license_notices.user_id AND users.agency_id = $1 AND license_notices.expires_at = $2 AND license_notices.kind = 'expired';
