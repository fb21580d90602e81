-- +goose Up
-- The largest table. Its primary key serves deduplication, history and export, so an insert updates
-- one index. It has no foreign key, which would cost a lookup per row: users are never deleted.
CREATE TABLE location_fixes (
    user_id uuid NOT NULL,
    recorded_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    heading double precision,
    battery_pct integer,
    PRIMARY KEY (user_id, recorded_at)
);

-- changed_xid, here and in tracking_configs, is the transaction that last changed the row. Comparing
-- it with two snapshots finds the changes between them, however late a transaction commits. It has
-- no index, so that updates stay heap-only; both tables hold one row per user.
CREATE TABLE latest_positions (
    user_id uuid PRIMARY KEY REFERENCES users,
    agency_id uuid NOT NULL,
    recorded_at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    heading double precision,
    battery_pct integer,
    changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id()
) WITH (fillfactor = 70);
CREATE INDEX latest_positions_agency_index ON latest_positions (agency_id);

-- A user without a row has the default configuration of the tracking_states view.
CREATE TABLE tracking_configs (
    user_id uuid PRIMARY KEY REFERENCES users,
    agency_id uuid NOT NULL,
    enabled boolean NOT NULL,
    interval_sec integer NOT NULL CHECK (interval_sec IN (15, 30, 60, 300, 900)),
    locked_by_console boolean NOT NULL,
    updated_by uuid NOT NULL REFERENCES users,
    updated_at timestamptz NOT NULL,
    version bigint NOT NULL,
    -- The version that the console's latest change produced.
    console_version bigint NOT NULL,
    applied_version bigint NOT NULL,
    changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id()
);
CREATE INDEX tracking_configs_agency_index ON tracking_configs (agency_id);

CREATE VIEW tracking_states AS
SELECT
    users.id AS user_id,
    users.agency_id,
    users.is_active,
    coalesce(config.enabled, false)::boolean AS enabled,
    coalesce(config.interval_sec, 60)::integer AS interval_sec,
    coalesce(config.locked_by_console, false)::boolean AS locked_by_console,
    coalesce(config.updated_by, users.id)::uuid AS updated_by,
    coalesce(config.updated_at, users.created_at)::timestamptz AS updated_at,
    coalesce(config.version, 0)::bigint AS version,
    coalesce(config.console_version, 0)::bigint AS console_version,
    coalesce(config.applied_version, 0)::bigint AS applied_version,
    latest.recorded_at,
    latest.lat,
    latest.lon,
    latest.accuracy_m,
    latest.heading,
    latest.battery_pct
FROM users
LEFT JOIN tracking_configs config ON config.user_id = users.id
LEFT JOIN latest_positions latest ON latest.user_id = users.id;

-- +goose Down
DROP VIEW tracking_states;
DROP TABLE tracking_configs, latest_positions, location_fixes;
