-- +goose Up
CREATE TABLE event_epoch (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    epoch bigint NOT NULL
);
INSERT INTO event_epoch (epoch) VALUES ((extract(epoch FROM clock_timestamp()) * 1000)::bigint);

-- No foreign key: the transaction that creates an agency locks its counter first.
CREATE TABLE event_counters (
    agency_id uuid PRIMARY KEY,
    last_sequence bigint NOT NULL
);

-- The audience is the union of the four audience columns.
CREATE TABLE events (
    agency_id uuid NOT NULL,
    sequence bigint NOT NULL,
    type text NOT NULL,
    entity_id uuid NOT NULL,
    entity_user_id uuid NOT NULL,
    audience_conversation_id uuid,
    audience_user_ids uuid[],
    audience_command boolean NOT NULL,
    audience_agency boolean NOT NULL,
    PRIMARY KEY (agency_id, sequence)
);

CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    agency_id uuid NOT NULL REFERENCES agencies,
    kind text NOT NULL CHECK (kind IN ('team', 'direct', 'incident')),
    team_id uuid,
    incident_id uuid,
    -- The two user ids of a direct conversation, in order.
    direct_key text UNIQUE,
    -- The title of an incident channel. A team channel has its team's name.
    title_ciphertext bytea,
    has_incident_ended boolean NOT NULL DEFAULT false,
    last_sequence bigint NOT NULL DEFAULT 0,
    last_message_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE TABLE conversation_members (
    conversation_id uuid NOT NULL REFERENCES conversations,
    user_id uuid NOT NULL REFERENCES users,
    delivered_sequence bigint NOT NULL,
    read_sequence bigint NOT NULL,
    PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_user_index ON conversation_members (user_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    agency_id uuid NOT NULL,
    conversation_id uuid NOT NULL REFERENCES conversations,
    sequence bigint NOT NULL,
    sender_id uuid NOT NULL,
    sender_kind text NOT NULL CHECK (sender_kind IN ('user', 'integration')),
    sender_name text NOT NULL,
    body_ciphertext bytea NOT NULL,
    ack_required boolean NOT NULL,
    is_silent boolean NOT NULL,
    is_delivered boolean NOT NULL DEFAULT false,
    media_id uuid,
    recipient_ids uuid[] NOT NULL,
    -- The recipients whose acknowledgement is still awaited.
    pending_ack_user_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    ack_closed_at timestamptz,
    UNIQUE (conversation_id, sequence)
);
CREATE INDEX messages_sender_index ON messages (conversation_id, sender_id, sequence);
CREATE INDEX messages_pending_ack_index ON messages USING gin (pending_ack_user_ids)
    WITH (fastupdate = off) WHERE ack_required;

CREATE TABLE acknowledgements (
    message_id uuid NOT NULL REFERENCES messages,
    user_id uuid NOT NULL REFERENCES users,
    source text NOT NULL CHECK (source IN ('phone', 'watch')),
    acked_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (message_id, user_id)
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    ended_at timestamptz,
    -- True when an administrator revoked the phone, which then erases its data.
    is_revoked boolean NOT NULL DEFAULT false
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE sign_in_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    code_hmac bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_user_index ON sign_in_codes (user_id);

-- Keyed by what was typed, so that an unknown account is limited exactly like a known one.
CREATE TABLE sign_in_attempts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_hmac bytea NOT NULL,
    kind text NOT NULL CHECK (kind IN ('code_request', 'wrong_code')),
    attempted_at timestamptz NOT NULL
);
CREATE INDEX sign_in_attempts_account_index ON sign_in_attempts (account_hmac, kind, attempted_at);

-- A row is deleted once its mail is sent or has expired.
CREATE TABLE outgoing_mail (
    id uuid PRIMARY KEY,
    recipient text NOT NULL,
    subject text NOT NULL,
    body_ciphertext bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE outgoing_mail, sign_in_attempts, sign_in_codes, sessions, acknowledgements, messages,
    conversation_members, conversations, events, event_counters, event_epoch;
