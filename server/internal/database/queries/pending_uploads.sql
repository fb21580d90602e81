-- name: InsertPendingUpload :exec
INSERT INTO pending_uploads (id, started_at) VALUES ($1, $2);

-- name: DeletePendingUpload :execrows
DELETE FROM pending_uploads WHERE id = $1;

-- name: ListPendingUploadsStartedBefore :many
SELECT id FROM pending_uploads WHERE started_at < $1;
