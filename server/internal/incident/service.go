// Package incident stores the incidents that dispatch systems report, alerts the assigned units in
// each incident's channel, and reports their responses back.
//
// Every change runs under the agency's event log lock, so an incident has one writer at a time.
package incident

import (
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/encryption"
	"readback/internal/eventlog"
	"readback/internal/messaging"
	"readback/internal/webhook"
)

// ExpiryScanName is the name of the scan that closes expired and inactive incidents.
const ExpiryScanName = "incident_expiry"

const expiryScanInterval = 2 * time.Second

// EncryptedColumns lists the columns that key rotation re-encrypts.
var EncryptedColumns = []encryption.Column{{Table: "incidents", Name: "details_ciphertext"}}

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
	messages *messaging.Service
	webhooks *webhook.Service
}

// NewService returns the service and registers its event loader and scan.
func NewService(dependencies core.Dependencies, messages *messaging.Service, webhooks *webhook.Service) *Service {
	s := &Service{Dependencies: dependencies, messages: messages, webhooks: webhooks}
	s.Events.RegisterLoader(eventlog.NewLoader(s.listByID, func(incident api.Incident) uuid.UUID { return incident.ID }), eventlog.IncidentUpdated)
	s.Jobs.RegisterScan(ExpiryScanName, expiryScanInterval, s.closeOverdueIncidents)
	return s
}
