-- +goose Up
CREATE TABLE watch_devices (
    user_id uuid PRIMARY KEY REFERENCES users,
    agency_id uuid NOT NULL REFERENCES agencies,
    -- The session of the phone that the watch is paired with.
    session_id uuid NOT NULL,
    platform text NOT NULL CHECK (platform IN ('watchA', 'watchB', 'watchC')),
    has_hr_sensor boolean NOT NULL,
    is_paired boolean NOT NULL,
    last_seen_at timestamptz NOT NULL
);

CREATE TABLE hr_settings (
    user_id uuid PRIMARY KEY REFERENCES users,
    agency_id uuid NOT NULL REFERENCES agencies,
    is_enabled boolean NOT NULL,
    high_bpm integer NOT NULL,
    low_bpm integer NOT NULL,
    -- When monitoring was last turned on.
    enabled_at timestamptz NOT NULL
);

CREATE TABLE hr_samples (
    user_id uuid NOT NULL REFERENCES users,
    recorded_at timestamptz NOT NULL,
    agency_id uuid NOT NULL,
    bpm integer NOT NULL,
    PRIMARY KEY (user_id, recorded_at)
);

CREATE TABLE hr_alerts (
    id uuid PRIMARY KEY,
    agency_id uuid NOT NULL REFERENCES agencies,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('high', 'low', 'noSignal')),
    bpm integer NOT NULL,
    raised_at timestamptz NOT NULL,
    gap_started_at timestamptz CHECK ((gap_started_at IS NOT NULL) = (kind = 'noSignal')),
    acknowledged_by uuid REFERENCES users,
    acknowledged_at timestamptz
);
CREATE INDEX hr_alerts_agency_index ON hr_alerts (agency_id, raised_at, id);
CREATE INDEX hr_alerts_open_index ON hr_alerts (agency_id) WHERE acknowledged_at IS NULL;
CREATE INDEX hr_alerts_user_index ON hr_alerts (user_id, raised_at);

-- +goose Down
DROP TABLE hr_alerts, hr_samples, hr_settings, watch_devices;
