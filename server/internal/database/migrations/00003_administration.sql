-- +goose Up
CREATE TABLE audit_entries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    agency_id uuid NOT NULL REFERENCES agencies,
    occurred_at timestamptz NOT NULL,
    -- "cli:<operating system user>" or "user:<user id>".
    actor text NOT NULL,
    action text NOT NULL,
    target_id uuid,
    details jsonb NOT NULL
);
CREATE INDEX audit_entries_agency_time_index ON audit_entries (agency_id, occurred_at, id);

CREATE TABLE license_changes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    agency_id uuid NOT NULL REFERENCES agencies,
    type text NOT NULL,
    status text NOT NULL,
    expires_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    changed_by text NOT NULL
);
CREATE INDEX license_changes_agency_index ON license_changes (agency_id, id);

-- The primary key makes each notice once-only across instances. A renewal changes expires_at,
-- so the next term gets its own notices.
CREATE TABLE license_notices (
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL,
    kind text NOT NULL CHECK (kind IN ('expiring', 'expired')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, expires_at, kind)
);

-- +goose Down
DROP TABLE license_notices, license_changes, audit_entries;
