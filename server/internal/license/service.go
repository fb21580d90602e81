package license

import (
	"readback/internal/core"
)

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
}

// NewService returns the service and registers its event loaders and jobs.
func NewService(dependencies core.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
