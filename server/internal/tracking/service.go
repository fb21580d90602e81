// Package tracking stores location fixes and tracking configurations, and decides who sees them.
package tracking

import (
	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"readback/api"
	"readback/internal/core"
	"readback/internal/eventlog"
)

// Service implements the tracking routes and the live position source.
type Service struct {
	core.Dependencies
	// fixUploads keeps fixes to half of the pool. When many phones regain a signal at once, their
	// backlogs wait here, and not ahead of messages in the pool's queue.
	fixUploads *semaphore.Weighted
}

// NewService returns the service and registers its event loader.
func NewService(dependencies core.Dependencies) *Service {
	loader := eventlog.NewLoader(listConfigs, func(config api.TrackingConfig) uuid.UUID { return config.UserID })
	dependencies.Events.RegisterLoader(loader, eventlog.TrackingConfigUpdated)
	uploadLimit := max(1, int64(dependencies.Pool.Config().MaxConns)/2)
	return &Service{Dependencies: dependencies, fixUploads: semaphore.NewWeighted(uploadLimit)}
}
