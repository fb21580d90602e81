-- +goose Up
CREATE TABLE integrations (
    id uuid PRIMARY KEY,
    agency_id uuid NOT NULL REFERENCES agencies,
    name text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('dispatch', 'fleet')),
    -- SHA-256 of the key.
    key_hash bytea NOT NULL UNIQUE,
    time_zone text NOT NULL,
    -- The sender's uppercase priority codes, each mapped to an incident priority.
    priority_table jsonb NOT NULL,
    speed_unit text NOT NULL,
    auto_close_seconds integer NOT NULL CHECK (auto_close_seconds > 0),
    created_at timestamptz NOT NULL,
    revoked_at timestamptz,
    last_message_at timestamptz,
    -- Encrypted because a refusal can quote the message.
    last_error_ciphertext bytea,
    last_error_at timestamptz
);
CREATE UNIQUE INDEX integrations_agency_name_key ON integrations (agency_id, lower(name));

CREATE TABLE incidents (
    id uuid PRIMARY KEY,
    agency_id uuid NOT NULL REFERENCES agencies,
    integration_id uuid NOT NULL REFERENCES integrations,
    external_id text NOT NULL,
    -- A tombstone records that an unknown incident was closed. No user sees it.
    is_tombstone boolean NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'closed', 'cancelled')),
    priority text NOT NULL CHECK (priority IN ('critical', 'high', 'medium', 'low', 'unknown')),
    is_exercise boolean NOT NULL,
    -- JSON with the type, title, address, coordinates, area and notes.
    details_ciphertext bytea NOT NULL,
    expires_at timestamptz,
    reported_at timestamptz NOT NULL,
    -- By the sender's clock; it orders the sender's messages.
    updated_at timestamptz NOT NULL,
    -- By the server's clock; the auto-close time counts from it.
    last_activity_at timestamptz NOT NULL,
    closed_at timestamptz,
    -- The incident's channel, created with its first unit.
    conversation_id uuid UNIQUE,
    version bigint NOT NULL,
    UNIQUE (integration_id, external_id)
);
CREATE INDEX incidents_reported_index ON incidents (agency_id, reported_at DESC, id DESC);
CREATE INDEX incidents_active_index ON incidents (agency_id) WHERE status = 'active';
CREATE INDEX incidents_closed_index ON incidents (agency_id, closed_at);

CREATE TABLE incident_units (
    incident_id uuid NOT NULL REFERENCES incidents,
    -- The order of assignment, from 0.
    unit_index integer NOT NULL,
    -- Trimmed, in the sender's letter case.
    name text NOT NULL,
    status text NOT NULL CHECK (status IN ('dispatched', 'enRoute', 'onScene', 'cleared')),
    changed_at timestamptz NOT NULL,
    is_set_by_responder boolean NOT NULL,
    PRIMARY KEY (incident_id, unit_index)
);

-- The ack-required messages that alerted an incident's units.
CREATE TABLE incident_dispatches (
    message_id uuid PRIMARY KEY,
    incident_id uuid NOT NULL REFERENCES incidents,
    unit_name text NOT NULL
);
CREATE INDEX incident_dispatches_incident_index ON incident_dispatches (incident_id);

-- The CAP identifiers that belong to an incident.
CREATE TABLE incident_aliases (
    integration_id uuid NOT NULL REFERENCES integrations,
    identifier text NOT NULL,
    incident_id uuid NOT NULL REFERENCES incidents,
    PRIMARY KEY (integration_id, identifier)
);

-- A digest of each dispatch message received, to recognize a redelivery.
CREATE TABLE incident_digests (
    integration_id uuid NOT NULL REFERENCES integrations,
    digest bytea NOT NULL,
    incident_id uuid NOT NULL REFERENCES incidents,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (integration_id, digest, incident_id)
);

-- The active users of each unit of an incident.
CREATE VIEW incident_responders AS
SELECT incidents.agency_id, incidents.id AS incident_id, incidents.status AS incident_status,
       incident_units.unit_index, incident_units.status AS unit_status, users.id AS user_id
FROM incidents
JOIN incident_units ON incident_units.incident_id = incidents.id
JOIN users ON users.agency_id = incidents.agency_id AND lower(btrim(users.unit)) = lower(incident_units.name)
WHERE users.is_active;

-- Users whose unit is on an active incident and has not cleared. Those who share an incident_id
-- see each other's position.
CREATE VIEW active_incident_responders AS
SELECT agency_id, incident_id, user_id
FROM incident_responders
WHERE incident_status = 'active' AND unit_status <> 'cleared';

-- A vehicle and its latest position.
CREATE TABLE vehicles (
    id uuid PRIMARY KEY,
    agency_id uuid NOT NULL REFERENCES agencies,
    integration_id uuid NOT NULL REFERENCES integrations,
    external_id text NOT NULL,
    unit text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    speed_mps double precision,
    heading double precision,
    accuracy_m double precision,
    recorded_at timestamptz NOT NULL,
    -- The transaction that last changed the row, as in latest_positions.
    changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
    UNIQUE (integration_id, external_id)
);
CREATE INDEX vehicles_agency_index ON vehicles (agency_id);

CREATE TABLE vehicle_positions (
    vehicle_id uuid NOT NULL REFERENCES vehicles,
    recorded_at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    speed_mps double precision,
    heading double precision,
    accuracy_m double precision,
    PRIMARY KEY (vehicle_id, recorded_at)
);

CREATE TABLE webhook_endpoints (
    id uuid PRIMARY KEY,
    agency_id uuid NOT NULL REFERENCES agencies,
    name text NOT NULL,
    -- JSON with the signing secret and the URL, which can hold a token.
    target_ciphertext bytea NOT NULL,
    event_types text[] NOT NULL,
    -- The private networks that the endpoint may resolve to.
    allowed_networks cidr[] NOT NULL,
    created_at timestamptz NOT NULL,
    disabled_at timestamptz
);
CREATE UNIQUE INDEX webhook_endpoints_agency_name_key ON webhook_endpoints (agency_id, lower(name));

CREATE TABLE webhook_deliveries (
    id uuid PRIMARY KEY,
    -- Rows are inserted under the agency's event log lock, so this is commit order per endpoint.
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    endpoint_id uuid NOT NULL REFERENCES webhook_endpoints ON DELETE CASCADE,
    event_type text NOT NULL,
    body_ciphertext bytea NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'delivered', 'failed')),
    attempt_count integer NOT NULL DEFAULT 0,
    -- An attempt in progress moves this into the future, as a lease.
    next_attempt_at timestamptz NOT NULL,
    last_attempt_at timestamptz,
    last_result text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL
);
CREATE INDEX webhook_deliveries_endpoint_index ON webhook_deliveries (endpoint_id, sequence);
CREATE INDEX webhook_deliveries_pending_index ON webhook_deliveries (endpoint_id, sequence) WHERE state = 'pending';

-- +goose Down
DROP VIEW active_incident_responders, incident_responders;
DROP TABLE webhook_deliveries, webhook_endpoints, vehicle_positions, vehicles, incident_digests,
    incident_aliases, incident_dispatches, incident_units, incidents, integrations;
