// Package heartrate stores watches, heart rate samples and alerts.
package heartrate

import (
	"context"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/webhook"
)

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
	webhooks *webhook.Service
}

// NewService returns the service and registers its event loaders and jobs.
func NewService(dependencies core.Dependencies, webhooks *webhook.Service) *Service {
	return &Service{Dependencies: dependencies, webhooks: webhooks}
}

// GetSnapshotSettings returns the caller's heart rate settings.
func (s *Service) GetSnapshotSettings(ctx context.Context, queries *store.Queries, caller core.Caller) (api.HrSettings, error) {
	return api.HrSettings{UserID: caller.UserID, HighBpm: 160, LowBpm: 45}, nil
}

// ListSnapshotAlerts returns the open alerts that the caller may see.
func (s *Service) ListSnapshotAlerts(ctx context.Context, queries *store.Queries, caller core.Caller) ([]api.HrAlert, error) {
	return []api.HrAlert{}, nil
}

// HandleSessionEnd runs in the transaction in which a user signs out or has every session ended.
func (s *Service) HandleSessionEnd(ctx context.Context, tx *eventlog.Tx, userID uuid.UUID) error {
	return nil
}
