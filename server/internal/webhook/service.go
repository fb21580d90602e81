// Package webhook delivers events to an agency's systems, following Standard Webhooks 1.0.
//
// Delivery is at least once and in order per endpoint. Each delivery is a PostgreSQL row written in
// the transaction of its event, so a restart of the receiver, Redis or the server loses none.
package webhook

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/encryption"
	"readback/internal/eventlog"
)

// EventType is the `type` of a webhook's body.
type EventType string

// The event types.
const (
	UnitStatusChanged    EventType = "unit.status_changed"
	DispatchAcknowledged EventType = "dispatch.acknowledged"
	HrAlertRaised        EventType = "hr_alert.raised"
)

// EventTypes lists every event type.
var EventTypes = []EventType{UnitStatusChanged, DispatchAcknowledged, HrAlertRaised}

// The names of the periodic scans.
const (
	RetryScanName = "webhook_retry"
	PurgeScanName = "webhook_purge"
)

const (
	taskType             = "webhook:deliver"
	retryScanInterval    = time.Second
	purgeScanInterval    = time.Hour
	deliveryLogRetention = 30 * 24 * time.Hour
)

// EncryptedColumns lists the columns that key rotation re-encrypts.
var EncryptedColumns = []encryption.Column{
	{Table: "webhook_endpoints", Name: "target_ciphertext"},
	{Table: "webhook_deliveries", Name: "body_ciphertext"},
}

// Service manages endpoints and delivers their webhooks.
type Service struct {
	core.Dependencies
}

// NewService returns a service and registers its jobs.
func NewService(dependencies core.Dependencies) *Service {
	service := &Service{dependencies}
	dependencies.Jobs.RegisterHandler(taskType, service.deliverPending)
	dependencies.Jobs.RegisterScan(RetryScanName, retryScanInterval, service.dispatchDueDeliveries)
	dependencies.Jobs.RegisterScan(PurgeScanName, purgeScanInterval, service.purgeDeliveryLog)
	return service
}

type body struct {
	Type      EventType `json:"type"`
	Timestamp time.Time `json:"timestamp"`
	Data      any       `json:"data"`
}

// Enqueue stores a webhook with data for each endpoint that subscribes to eventType. They are sent
// only if tx commits. Holding the agency's counter makes their order the order of the commits.
func (s *Service) Enqueue(ctx context.Context, tx *eventlog.Tx, eventType EventType, data any) error {
	endpointIDs, err := tx.ListSubscribedWebhookEndpointIDs(ctx, store.ListSubscribedWebhookEndpointIDsParams{
		AgencyID: tx.AgencyID, EventType: string(eventType),
	})
	if err != nil {
		return fmt.Errorf("list webhook endpoints: %w", err)
	}
	encodedBody, err := json.Marshal(body{Type: eventType, Timestamp: tx.Now, Data: data})
	if err != nil {
		return fmt.Errorf("encode %s webhook: %w", eventType, err)
	}
	for _, endpointID := range endpointIDs {
		id := uuid.New()
		ciphertext, err := s.Keyring.Encrypt(id, encodedBody)
		if err != nil {
			return err
		}
		err = tx.InsertWebhookDelivery(ctx, store.InsertWebhookDeliveryParams{
			ID: id, EndpointID: endpointID, EventType: string(eventType), BodyCiphertext: ciphertext, Now: tx.Now,
		})
		if err != nil {
			return fmt.Errorf("insert webhook delivery: %w", err)
		}
		tx.AfterCommit(func() { s.Jobs.Dispatch(taskType, id) })
	}
	return nil
}

func (s *Service) dispatchDueDeliveries(ctx context.Context) error {
	ids, err := s.Queries.ListDueWebhookDeliveryIDs(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list due webhook deliveries: %w", err)
	}
	for _, id := range ids {
		s.Jobs.Dispatch(taskType, id)
	}
	return nil
}

func (s *Service) purgeDeliveryLog(ctx context.Context) error {
	return s.Queries.DeleteFinishedWebhookDeliveries(ctx, s.Clock.Now().Add(-deliveryLogRetention))
}
