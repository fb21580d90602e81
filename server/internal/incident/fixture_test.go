package incident_test

import (
	"fmt"
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/core"
	"readback/internal/integration/integrationtest"
)

const incidentsPath = "/integrations/incidents"

type fields = map[string]any

// fixture is an agency with a dispatch system, a commander and one responder on each of two units.
type fixture struct {
	t           *testing.T
	server      *apitest.Server
	agency      *apitest.Agency
	dispatch    integrationtest.Sender
	commander   *apitest.User
	firefighter *apitest.User
	medic       *apitest.User
}

func setUp(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	agency := server.CreateAgency()
	return fixture{
		t: t, server: server, agency: agency,
		dispatch:    integrationtest.CreateSender(t, server, agency, core.IntegrationKindDispatch),
		commander:   agency.CreateUser(apitest.UserOptions{Role: api.RoleCommander}),
		firefighter: agency.CreateUser(apitest.UserOptions{Name: "Dana Reyes", Unit: "Engine 4"}),
		medic:       agency.CreateUser(apitest.UserOptions{Unit: "Medic 2"}),
	}
}

// postUpdate posts changes to the incident F1.
func (f fixture) postUpdate(changes fields) apitest.Response {
	body := fields{"externalId": "F1", "title": "Structure fire"}
	maps.Copy(body, changes)
	return f.dispatch.Post(incidentsPath, body)
}

// sendUpdate posts changes to the incident F1 and returns it.
func (f fixture) sendUpdate(changes fields) api.Incident {
	f.t.Helper()
	return f.getReceivedIncident(f.postUpdate(changes))
}

// dispatchFire creates the incident F1 with Engine 4 assigned.
func (f fixture) dispatchFire() api.Incident {
	f.t.Helper()
	return f.sendUpdate(fields{"address": "18 Wharf Road", "priority": "high", "units": []string{"Engine 4"}})
}

func (f fixture) sendText(text string) api.Incident {
	f.t.Helper()
	return f.getReceivedIncident(f.dispatch.PostBody(incidentsPath, "text/plain", text))
}

// postCAP posts a message sent at the given minute that expires in an hour and references identifiers.
func (f fixture) postCAP(messageType, identifier string, minute int, referencedIdentifiers ...string) apitest.Response {
	var references string
	for _, referenced := range referencedIdentifiers {
		references += fmt.Sprintf("county,%s,%s ", referenced, formatMinute(-30))
	}
	return f.dispatch.PostBody(incidentsPath, "application/cap+xml", fmt.Sprintf(
		`<alert><identifier>%s</identifier><sent>%s</sent><status>Actual</status><msgType>%s</msgType><references>%s</references>
		<info><event>Flood</event><headline>Bulletin %[1]s</headline><expires>%[5]s</expires></info></alert>`,
		identifier, formatMinute(minute), messageType, references, formatMinute(60)))
}

func (f fixture) getReceivedIncident(response apitest.Response) api.Incident {
	f.t.Helper()
	receipts := apitest.Decode[api.IncidentReceiptList](response).Items
	require.Len(f.t, receipts, 1)
	return f.getIncident(receipts[0].ID)
}

func (f fixture) getIncident(id uuid.UUID) api.Incident {
	f.t.Helper()
	return apitest.Decode[api.Incident](f.commander.Get("/incidents/" + id.String()))
}

func (f fixture) listIncidents(query string) []api.Incident {
	f.t.Helper()
	return apitest.Decode[api.IncidentList](f.commander.Get("/incidents" + query)).Items
}

// listBodies returns the text of the incident's channel, oldest first.
func (f fixture) listBodies(incident api.Incident) []string {
	f.t.Helper()
	var bodies []string
	for _, message := range f.commander.ListMessages(*incident.ConversationID) {
		bodies = append([]string{message.Body}, bodies...)
	}
	return bodies
}

func (f fixture) getMemberIDs() []uuid.UUID {
	f.t.Helper()
	conversations := f.commander.GetSnapshot().Conversations
	require.Len(f.t, conversations, 1)
	return conversations[0].MemberIds
}

func putUnitStatus(user *apitest.User, incident api.Incident, status api.UnitStatus, changedAt time.Time) apitest.Response {
	return user.Put("/incidents/"+incident.ID.String()+"/unit-status", api.UnitStatusRequest{Status: status, ChangedAt: changedAt})
}

// getTestMinute returns the time that many minutes after the fake clock's start.
func getTestMinute(minute int) time.Time {
	return apitest.StartTime.Add(time.Duration(minute) * time.Minute)
}

func formatMinute(minute int) string {
	return getTestMinute(minute).Format(time.RFC3339)
}
