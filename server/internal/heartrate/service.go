// Package heartrate stores watches, heart rate samples and alerts.
package heartrate

import (
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/eventlog"
	"readback/internal/webhook"
)

// GapScanName names the periodic scan that raises noSignal alerts.
const GapScanName = "heart_rate_gaps"

const gapScanInterval = 5 * time.Second

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
	webhooks *webhook.Service
}

// NewService returns the service and registers its event loaders and jobs.
func NewService(dependencies core.Dependencies, webhooks *webhook.Service) *Service {
	s := &Service{Dependencies: dependencies, webhooks: webhooks}
	s.Events.RegisterLoader(
		eventlog.NewLoader(listSettings, func(settings api.HrSettings) uuid.UUID { return settings.UserID }),
		eventlog.HrSettingsUpdated,
	)
	s.Events.RegisterLoader(
		eventlog.NewLoader(listAlertsByID, func(alert api.HrAlert) uuid.UUID { return alert.ID }),
		eventlog.HrAlertRaised, eventlog.HrAlertAcknowledged,
	)
	s.Jobs.RegisterScan(GapScanName, gapScanInterval, s.raiseGapAlerts)
	return s
}
