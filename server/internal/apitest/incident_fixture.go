package apitest

import (
	"crypto/rand"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/core"
	"readback/internal/integration"
)

// CreateIncident dispatches units to a new incident through a new integration, and returns the incident's id.
func (a *Agency) CreateIncident(title string, units ...string) uuid.UUID {
	s := a.server
	s.t.Helper()
	credential, err := s.Integrations.Create(s.t.Context(), "test", a.ID, integration.Input{
		Name: "Dispatch " + rand.Text(), Kind: core.IntegrationKindDispatch, Settings: integration.NewDefaultSettings(),
	})
	require.NoError(s.t, err)
	response := s.NewClient(credential.Key).Post("/integrations/incidents", map[string]any{"externalId": "1", "title": title, "units": units})
	return Decode[api.IncidentReceiptList](response).Items[0].ID
}
