-- +goose Up
-- Pairs of users who see each other's position: they share a team, or an active incident that
-- neither's unit has cleared. A pair can repeat. Commanders and admins see everyone besides.
CREATE VIEW position_peers AS
SELECT own.user_id, peer.user_id AS peer_id
FROM team_members own
JOIN team_members peer ON peer.team_id = own.team_id
UNION ALL
SELECT own.user_id, peer.user_id AS peer_id
FROM active_incident_responders own
JOIN active_incident_responders peer ON peer.incident_id = own.incident_id;

-- Finds the users of an incident's unit without reading the whole agency.
CREATE INDEX users_unit_index ON users (agency_id, lower(btrim(unit)));

-- +goose Down
DROP INDEX users_unit_index;
DROP VIEW position_peers;
