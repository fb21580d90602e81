// Package fleet stores the vehicle positions that fleet systems report.
package fleet

import (
	"readback/internal/core"
	"readback/internal/integration"
)

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
	integrations *integration.Service
}

// NewService returns the service.
func NewService(dependencies core.Dependencies, integrations *integration.Service) *Service {
	return &Service{Dependencies: dependencies, integrations: integrations}
}
