-- +goose Up
CREATE TABLE media_items (
    id uuid PRIMARY KEY,
    -- Orders the list of items.
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    agency_id uuid NOT NULL REFERENCES agencies,
    author_id uuid NOT NULL REFERENCES users,
    conversation_id uuid NOT NULL REFERENCES conversations,
    type text NOT NULL CHECK (type IN ('photo', 'video')),
    -- Names the objects in storage. It differs from id, so two uploads of one id share no object.
    upload_id uuid NOT NULL UNIQUE,
    -- The age identity that decrypts the file and the thumbnail.
    identity_ciphertext bytea NOT NULL,
    content_type text NOT NULL,
    size_bytes bigint NOT NULL,
    thumbnail_content_type text,
    caption_ciphertext bytea NOT NULL,
    annotation_layer_ciphertext bytea NOT NULL,
    lat double precision,
    lon double precision CHECK ((lat IS NULL) = (lon IS NULL)),
    width_px integer,
    height_px integer,
    duration_ms integer,
    captured_at timestamptz NOT NULL,
    uploaded_at timestamptz NOT NULL
);
CREATE INDEX media_items_agency_sequence_index ON media_items (agency_id, sequence);
CREATE INDEX media_items_pin_index ON media_items (agency_id, uploaded_at) WHERE lat IS NOT NULL;

-- Uploads whose objects belong to no item yet. A row that outlives its request, as after a crash,
-- names objects to delete.
CREATE TABLE pending_uploads (
    id uuid PRIMARY KEY,
    started_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE pending_uploads, media_items;
