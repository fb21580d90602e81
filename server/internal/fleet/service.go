// Package fleet stores the vehicle positions that fleet systems report.
package fleet

import (
	"context"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/integration"
)

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
	integrations *integration.Service
}

// NewService returns the service and registers its event loaders and jobs.
func NewService(dependencies core.Dependencies, integrations *integration.Service) *Service {
	return &Service{Dependencies: dependencies, integrations: integrations}
}

// NewVehiclePoller returns a poller of the agency's changed vehicles.
func (s *Service) NewVehiclePoller(agencyID uuid.UUID) core.Poller[api.Vehicle] {
	return func(context.Context) ([]api.Vehicle, error) { return nil, nil }
}
