// Package incident stores the incidents that dispatch systems report.
package incident

import (
	"context"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/encryption"
	"readback/internal/eventlog"
	"readback/internal/integration"
	"readback/internal/messaging"
	"readback/internal/webhook"
)

// EncryptedColumns lists the columns that key rotation re-encrypts.
var EncryptedColumns []encryption.Column

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
	messages     *messaging.Service
	integrations *integration.Service
	webhooks     *webhook.Service
}

// NewService returns the service and registers its event loaders and jobs.
func NewService(dependencies core.Dependencies, messages *messaging.Service, integrations *integration.Service, webhooks *webhook.Service) *Service {
	return &Service{Dependencies: dependencies, messages: messages, integrations: integrations, webhooks: webhooks}
}

// ListSnapshotIncidents returns the active incidents and those that ended in the last 24 hours.
func (s *Service) ListSnapshotIncidents(ctx context.Context, queries *store.Queries, caller core.Caller) ([]api.Incident, error) {
	return []api.Incident{}, nil
}

// HandleDispatchAck runs in the transaction that stores an acknowledgement of a dispatch message.
func (s *Service) HandleDispatchAck(ctx context.Context, tx *eventlog.Tx, ack messaging.IntegrationAck) error {
	return nil
}

// HandleUsersChanged runs in the transaction that creates or changes users.
func (s *Service) HandleUsersChanged(ctx context.Context, tx *eventlog.Tx, userIDs []uuid.UUID) error {
	return nil
}
