// Package tracking stores location fixes and tracking configurations, and decides who sees them.
package tracking

import (
	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/eventlog"
)

// Service implements the tracking routes and the live position source.
type Service struct {
	core.Dependencies
}

// NewService returns the service and registers its event loader.
func NewService(dependencies core.Dependencies) *Service {
	loader := eventlog.NewLoader(listConfigs, func(config api.TrackingConfig) uuid.UUID { return config.UserID })
	dependencies.Events.RegisterLoader(loader, eventlog.TrackingConfigUpdated)
	return &Service{Dependencies: dependencies}
}
