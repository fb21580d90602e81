-- name: GetAgency :one
SELECT * FROM agencies WHERE id = $1;

-- name: GetAgencyByCode :one
SELECT * FROM agencies WHERE code = $1;

-- name: ListAgencies :many
SELECT * FROM agencies ORDER BY code;

-- name: InsertAgency :execrows
INSERT INTO agencies (id, code, name, created_at) VALUES ($1, $2, $3, $4) ON CONFLICT (code) DO NOTHING;

-- name: CountAgencyUsersAndTeams :one
SELECT
    (SELECT count(*) FROM users WHERE users.agency_id = sqlc.arg(agency_id) AND is_active) AS active_user_count,
    (SELECT count(*) FROM teams WHERE teams.agency_id = sqlc.arg(agency_id)) AS team_count;
