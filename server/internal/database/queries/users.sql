-- name: ListUserAccounts :many
-- A null filter matches every user of the agency.
SELECT sqlc.embed(users),
    array_remove(array_agg(team_id ORDER BY team_id), NULL)::uuid[] AS team_ids
FROM users
LEFT JOIN team_members ON team_members.user_id = users.id
WHERE agency_id = sqlc.arg(agency_id)
    AND (sqlc.narg(ids)::uuid[] IS NULL OR id = ANY(sqlc.narg(ids)::uuid[]))
    AND (sqlc.narg(emails)::text[] IS NULL OR email = ANY(sqlc.narg(emails)::text[]))
GROUP BY users.id
ORDER BY display_name, id;

-- name: UpsertUsers :exec
INSERT INTO users (agency_id, created_at, id, email, display_name, role, unit, is_active)
SELECT sqlc.arg(agency_id), sqlc.arg(created_at),
    unnest(sqlc.arg(ids)::uuid[]),
    unnest(sqlc.arg(emails)::text[]),
    unnest(sqlc.arg(display_names)::text[]),
    unnest(sqlc.arg(roles)::text[]),
    unnest(sqlc.arg(units)::text[]),
    unnest(sqlc.arg(active_flags)::boolean[])
ON CONFLICT (id) DO UPDATE
SET email = excluded.email, display_name = excluded.display_name, role = excluded.role,
    unit = excluded.unit, is_active = excluded.is_active;
