// Package integration stores the agency systems that call the API, and their keys.
package integration

import (
	"context"

	"readback/api"
	"readback/internal/core"
	"readback/internal/problem"
)

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
}

// NewService returns the service and registers its event loaders and jobs.
func NewService(dependencies core.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// AuthenticateKey returns the integration that owns key, or an unauthorized problem.
func (s *Service) AuthenticateKey(ctx context.Context, key string) (core.IntegrationCaller, error) {
	return core.IntegrationCaller{}, problem.New(api.ProblemCodeUnauthorized, "the integration key is missing or invalid")
}
