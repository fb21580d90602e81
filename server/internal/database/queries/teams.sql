-- name: ListTeamsWithMembers :many
-- Null ids match every team of the agency. Deactivated users keep their rows but are not members.
SELECT teams.id, teams.name, teams.conversation_id,
    array_remove(array_agg(users.id ORDER BY users.id), NULL)::uuid[] AS member_ids
FROM teams
LEFT JOIN team_members ON team_members.team_id = teams.id
LEFT JOIN users ON users.id = team_members.user_id AND users.is_active
WHERE teams.agency_id = sqlc.arg(agency_id)
    AND (sqlc.narg(ids)::uuid[] IS NULL OR teams.id = ANY(sqlc.narg(ids)::uuid[]))
GROUP BY teams.id
ORDER BY teams.name, teams.id;

-- name: UpsertTeams :exec
INSERT INTO teams (agency_id, id, name, conversation_id)
SELECT sqlc.arg(agency_id),
    unnest(sqlc.arg(ids)::uuid[]),
    unnest(sqlc.arg(names)::text[]),
    unnest(sqlc.arg(conversation_ids)::uuid[])
ON CONFLICT (id) DO UPDATE SET name = excluded.name;

-- name: DeleteTeamMemberships :exec
DELETE FROM team_members WHERE user_id IN (SELECT unnest(sqlc.arg(user_ids)::uuid[]));

-- name: InsertTeamMemberships :exec
INSERT INTO team_members (team_id, user_id)
SELECT unnest(sqlc.arg(team_ids)::uuid[]), unnest(sqlc.arg(user_ids)::uuid[]);
