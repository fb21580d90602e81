package webhook

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"readback/internal/database"
	"readback/internal/database/store"
)

// DeliveryState says whether a webhook is still being tried.
type DeliveryState string

// The delivery states.
const (
	DeliveryPending   DeliveryState = "pending"
	DeliveryDelivered DeliveryState = "delivered"
	DeliveryFailed    DeliveryState = "failed"
)

const (
	// claimDuration is how long a delivery waits when its worker stops without recording a result.
	claimDuration   = requestTimeout + 5*time.Second
	recordTimeout   = 3 * time.Second
	firstRetryDelay = time.Second
	maxRetryDelay   = 5 * time.Minute
	retryPeriod     = 24 * time.Hour
)

// outcome is what follows from one attempt.
type outcome struct {
	state            DeliveryState
	nextAttemptAt    time.Time
	description      string
	disablesEndpoint bool
}

// deliverPending sends, oldest first, the due deliveries of the endpoint that deliveryID belongs to.
func (s *Service) deliverPending(ctx context.Context, deliveryID uuid.UUID) error {
	endpoint, err := s.Queries.GetWebhookEndpointOfDelivery(ctx, deliveryID)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get webhook endpoint: %w", err)
	}
	for hasTimeForAttempt(ctx) {
		now := s.Clock.Now()
		delivery, err := s.Queries.ClaimNextWebhookDelivery(ctx, store.ClaimNextWebhookDeliveryParams{
			EndpointID: endpoint.ID, Now: now, ClaimedUntil: now.Add(claimDuration),
		})
		if database.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim webhook delivery: %w", err)
		}
		answer, sendErr := s.sendDelivery(ctx, endpoint, delivery)
		if err := s.recordOutcome(ctx, delivery, decideOutcome(delivery, answer, sendErr, s.Clock.Now())); err != nil {
			return err
		}
	}
	return nil
}

// hasTimeForAttempt reports whether a request can end before the task does. The retry scan
// continues a backlog that one task could not finish.
func hasTimeForAttempt(ctx context.Context) bool {
	deadline, hasDeadline := ctx.Deadline()
	return ctx.Err() == nil && (!hasDeadline || time.Until(deadline) > requestTimeout)
}

func (s *Service) sendDelivery(ctx context.Context, endpoint store.WebhookEndpoint, delivery store.WebhookDelivery) (response, error) {
	target, err := s.decryptTarget(endpoint)
	if err != nil {
		return response{}, err
	}
	body, err := s.Keyring.Decrypt(delivery.ID, delivery.BodyCiphertext)
	if err != nil {
		return response{}, err
	}
	return request{
		target: target, allowedNetworks: endpoint.AllowedNetworks, messageID: getMessageID(delivery.ID), body: body, sentAt: s.Clock.Now(),
	}.send(ctx)
}

// getMessageID returns the webhook-id header, which is the same for every attempt.
func getMessageID(deliveryID uuid.UUID) string {
	return "msg_" + strings.ReplaceAll(deliveryID.String(), "-", "")
}

func decideOutcome(delivery store.WebhookDelivery, answer response, sendErr error, now time.Time) outcome {
	result := outcome{state: DeliveryPending, nextAttemptAt: now, description: fmt.Sprintf("HTTP %d", answer.statusCode)}
	if sendErr != nil {
		result.description = fmt.Sprintf("%.300v", sendErr)
	}
	switch {
	case answer.statusCode >= http.StatusOK && answer.statusCode < http.StatusMultipleChoices:
		result.state = DeliveryDelivered
	case answer.statusCode == http.StatusGone:
		result.disablesEndpoint = true
	case now.Sub(delivery.CreatedAt) >= retryPeriod:
		result.state = DeliveryFailed
	default:
		result.nextAttemptAt = now.Add(max(getRetryDelay(int(delivery.AttemptCount)), min(answer.retryAfter, retryPeriod)))
	}
	return result
}

// getRetryDelay doubles with each attempt up to maxRetryDelay, less up to a fifth as jitter.
func getRetryDelay(attemptCount int) time.Duration {
	const maxDoublingCount = 20
	delay := min(firstRetryDelay<<min(attemptCount-1, maxDoublingCount), maxRetryDelay)
	return delay - rand.N(delay/5)
}

func (s *Service) recordOutcome(ctx context.Context, delivery store.WebhookDelivery, result outcome) error {
	// A shutdown cancels ctx. Recording the attempt anyway lets the next instance retry at once.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), recordTimeout)
	defer cancel()
	if result.state == DeliveryFailed || result.disablesEndpoint {
		s.Logger.Error("webhook delivery stopped", "endpoint_id", delivery.EndpointID, "delivery_id", delivery.ID, "result", result.description)
	}
	return database.Write(ctx, s.Pool, func(tx *database.Tx) error {
		if result.disablesEndpoint {
			disabled := store.SetWebhookEndpointDisabledAtParams{ID: delivery.EndpointID, DisabledAt: new(s.Clock.Now())}
			if err := tx.SetWebhookEndpointDisabledAt(ctx, disabled); err != nil {
				return fmt.Errorf("disable webhook endpoint: %w", err)
			}
		}
		return tx.FinishWebhookAttempt(ctx, store.FinishWebhookAttemptParams{
			ID: delivery.ID, AttemptCount: delivery.AttemptCount,
			State: string(result.state), NextAttemptAt: result.nextAttemptAt, LastResult: result.description,
		})
	})
}
