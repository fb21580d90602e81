-- name: GetAgency :one
SELECT * FROM agencies WHERE id = $1;

-- name: GetAgencyByCode :one
SELECT * FROM agencies WHERE code = $1;
