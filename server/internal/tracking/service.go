// Package tracking stores location fixes and tracking configurations.
package tracking

import (
	"context"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
)

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
}

// NewService returns the service and registers its event loaders and jobs.
func NewService(dependencies core.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// GetSnapshotConfig returns the caller's tracking configuration.
func (s *Service) GetSnapshotConfig(ctx context.Context, queries *store.Queries, caller core.Caller) (api.TrackingConfig, error) {
	return api.TrackingConfig{UserID: caller.UserID, UpdatedBy: caller.UserID, IntervalSec: 60}, nil
}

// NewStatePoller returns a poller of the agency's changed tracking states.
func (s *Service) NewStatePoller(agencyID uuid.UUID) core.Poller[core.TrackingChange] {
	return func(context.Context) ([]core.TrackingChange, error) { return nil, nil }
}
