-- name: InsertWebhookEndpoint :execrows
INSERT INTO webhook_endpoints (id, agency_id, name, target_ciphertext, event_types, allowed_networks, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT DO NOTHING;

-- name: GetWebhookEndpointByName :one
SELECT * FROM webhook_endpoints WHERE agency_id = $1 AND lower(name) = lower(sqlc.arg(name));

-- name: GetWebhookEndpointOfDelivery :one
SELECT * FROM webhook_endpoints
WHERE webhook_endpoints.id = (SELECT endpoint_id FROM webhook_deliveries WHERE webhook_deliveries.id = $1);

-- name: ListWebhookEndpoints :many
SELECT sqlc.embed(webhook_endpoints),
    (SELECT count(*) FROM webhook_deliveries WHERE endpoint_id = webhook_endpoints.id AND state = 'pending') AS pending_count
FROM webhook_endpoints
WHERE agency_id = $1
ORDER BY lower(name);

-- name: ListSubscribedWebhookEndpointIDs :many
SELECT id FROM webhook_endpoints
WHERE agency_id = $1 AND disabled_at IS NULL AND sqlc.arg(event_type)::text = ANY(event_types)
FOR KEY SHARE;

-- name: SetWebhookEndpointDisabledAt :exec
UPDATE webhook_endpoints SET disabled_at = $2 WHERE id = $1;

-- name: DeleteWebhookEndpoint :exec
DELETE FROM webhook_endpoints WHERE id = $1;

-- name: InsertWebhookDelivery :exec
INSERT INTO webhook_deliveries (id, endpoint_id, event_type, body_ciphertext, state, next_attempt_at, created_at)
VALUES ($1, $2, $3, $4, 'pending', sqlc.arg(now), sqlc.arg(now));

-- name: ClaimNextWebhookDelivery :one
-- Only an endpoint's oldest pending delivery can be claimed, which keeps its deliveries in order.
UPDATE webhook_deliveries
SET attempt_count = attempt_count + 1, next_attempt_at = sqlc.arg(claimed_until), last_attempt_at = sqlc.arg(now)::timestamptz
WHERE state = 'pending' AND next_attempt_at <= sqlc.arg(now)::timestamptz AND webhook_deliveries.id = (
    SELECT oldest.id FROM webhook_deliveries oldest
    JOIN webhook_endpoints ON webhook_endpoints.id = oldest.endpoint_id
    WHERE oldest.endpoint_id = sqlc.arg(endpoint_id) AND oldest.state = 'pending' AND disabled_at IS NULL
    ORDER BY oldest.sequence
    LIMIT 1
)
RETURNING *;

-- name: FinishWebhookAttempt :exec
-- attempt_count keeps a worker whose claim has expired from overwriting a later attempt.
UPDATE webhook_deliveries SET state = $3, next_attempt_at = $4, last_result = $5 WHERE id = $1 AND attempt_count = $2;

-- name: ListDueWebhookDeliveryIDs :many
SELECT oldest.id
FROM webhook_endpoints
CROSS JOIN LATERAL (
    SELECT webhook_deliveries.id, next_attempt_at FROM webhook_deliveries
    WHERE endpoint_id = webhook_endpoints.id AND state = 'pending'
    ORDER BY sequence
    LIMIT 1
) oldest
WHERE disabled_at IS NULL AND oldest.next_attempt_at <= sqlc.arg(now)::timestamptz;

-- name: RetryWebhookDeliveriesNow :exec
UPDATE webhook_deliveries SET next_attempt_at = sqlc.arg(now) WHERE endpoint_id = $1 AND state = 'pending';

-- name: ListWebhookDeliveries :many
SELECT * FROM webhook_deliveries WHERE endpoint_id = $1 ORDER BY sequence DESC LIMIT sqlc.arg(row_limit);

-- name: DeleteFinishedWebhookDeliveries :exec
DELETE FROM webhook_deliveries WHERE state <> 'pending' AND created_at < sqlc.arg(created_before);
