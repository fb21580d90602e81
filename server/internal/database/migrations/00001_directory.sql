-- +goose Up
CREATE TABLE agencies (
    id uuid PRIMARY KEY,
    code text NOT NULL UNIQUE CHECK (code = upper(code)),
    name text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE licenses (
    agency_id uuid PRIMARY KEY REFERENCES agencies,
    type text NOT NULL CHECK (type IN ('annual', 'pilot')),
    status text NOT NULL CHECK (status IN ('active', 'expired', 'suspended')),
    expires_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    agency_id uuid NOT NULL REFERENCES agencies,
    -- Trimmed and lowercase.
    email text NOT NULL,
    display_name text NOT NULL,
    role text NOT NULL CHECK (role IN ('responder', 'commander', 'admin')),
    unit text NOT NULL,
    is_active boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    UNIQUE (agency_id, email)
);
-- Every position poll, incident change and heart rate alert lists these users.
CREATE INDEX users_command_index ON users (agency_id) WHERE role IN ('commander', 'admin') AND is_active;

CREATE TABLE teams (
    id uuid PRIMARY KEY,
    agency_id uuid NOT NULL REFERENCES agencies,
    name text NOT NULL,
    -- The team's channel, created in the same transaction.
    conversation_id uuid NOT NULL UNIQUE
);
CREATE UNIQUE INDEX teams_agency_name_key ON teams (agency_id, lower(name));

CREATE TABLE team_members (
    team_id uuid NOT NULL REFERENCES teams,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (team_id, user_id)
);
CREATE INDEX team_members_user_index ON team_members (user_id);

-- +goose Down
DROP TABLE team_members, teams, users, licenses, agencies;
