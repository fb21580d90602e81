-- name: InsertMediaItem :execrows
INSERT INTO media_items (
    id, agency_id, author_id, conversation_id, type, upload_id, identity_ciphertext, content_type,
    size_bytes, thumbnail_content_type, caption_ciphertext, annotation_layer_ciphertext, lat, lon,
    width_px, height_px, duration_ms, captured_at, uploaded_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
ON CONFLICT (id) DO NOTHING;

-- name: ListMediaItemsByID :many
SELECT sqlc.embed(media_items), users.display_name AS author_name
FROM media_items JOIN users ON users.id = media_items.author_id
WHERE media_items.agency_id = @agency_id AND media_items.id = ANY (@ids::uuid[])
ORDER BY media_items.sequence DESC;

-- name: ListVisibleMediaIDs :many
-- With pinned_since, lists only the items that have a position and were uploaded since then.
SELECT id, sequence FROM media_items
WHERE agency_id = @agency_id AND sequence < @before_sequence
    AND (@is_command::boolean
        OR conversation_id IN (SELECT conversation_id FROM conversation_members WHERE user_id = @user_id))
    AND (sqlc.narg(pinned_since)::timestamptz IS NULL
        OR (lat IS NOT NULL AND uploaded_at >= sqlc.narg(pinned_since)))
ORDER BY sequence DESC
LIMIT @row_limit;
