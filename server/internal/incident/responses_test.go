package incident_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/webhook"
	"readback/internal/webhook/webhooktest"
)

// tapStatus sets Engine 4's status as tapped at the given minute, and returns the unit.
func (f fixture) tapStatus(incident api.Incident, status api.UnitStatus, minute int) api.IncidentUnit {
	f.t.Helper()
	return apitest.Decode[api.Incident](putUnitStatus(f.firefighter, incident, status, getTestMinute(minute))).Units[0]
}

func TestDispatchHearsAcknowledgementThenStatus(t *testing.T) {
	f := setUp(t)
	receiver := webhooktest.AddReceiver(t, f.server, f.agency)
	fire := f.dispatchFire()
	message := f.firefighter.GetSnapshot().PendingAckMessages[0]

	f.firefighter.Acknowledge(message.ID).RequireStatus(http.StatusOK)
	f.tapStatus(fire, api.UnitStatusEnRoute, 0)

	requests := receiver.WaitForRequests(2)
	assert.Equal(t, webhook.DispatchAcknowledged, requests[0].Type)
	assert.Equal(t, fields{
		"integrationId": message.SenderID.String(), "incidentId": fire.ID.String(), "externalId": "F1", "unit": "Engine 4",
		"userId": f.firefighter.ID.String(), "userName": "Dana Reyes",
		"messageId": message.ID.String(), "source": "phone", "ackedAt": formatMinute(0),
	}, requests[0].Data)
	assert.Equal(t, webhook.UnitStatusChanged, requests[1].Type)
	assert.Subset(t, requests[1].Data, fields{"externalId": "F1", "unit": "Engine 4", "status": "enRoute", "changedAt": formatMinute(0)})
}

func TestRepeatedResponsesAreReportedOnce(t *testing.T) {
	f := setUp(t)
	webhooktest.AddReceiver(t, f.server, f.agency)
	fire := f.dispatchFire()
	message := f.firefighter.GetSnapshot().PendingAckMessages[0]

	for range 2 {
		f.firefighter.Acknowledge(message.ID).RequireStatus(http.StatusOK)
		f.tapStatus(fire, api.UnitStatusEnRoute, 0)
	}

	assert.Equal(t, 2, f.server.CountRows("webhook_deliveries"))
}

func TestQueuedStatusKeepsTimeOfTap(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()
	f.server.Clock.Advance(30 * time.Minute)

	unit := f.tapStatus(fire, api.UnitStatusOnScene, 6)

	assert.Equal(t, api.IncidentUnit{Name: "Engine 4", Status: api.UnitStatusOnScene, ChangedAt: getTestMinute(6)}, unit)
}

func TestOlderTapDoesNotReplaceNewerOne(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()
	f.server.Clock.Advance(30 * time.Minute)
	f.tapStatus(fire, api.UnitStatusOnScene, 6)

	assert.Equal(t, api.UnitStatusOnScene, f.tapStatus(fire, api.UnitStatusEnRoute, 1).Status)
}

func TestTapDatedInFutureDoesNotBlockLaterTaps(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()
	f.tapStatus(fire, api.UnitStatusEnRoute, 600)
	f.server.Clock.Advance(5 * time.Minute)

	assert.Equal(t, api.UnitStatusOnScene, f.tapStatus(fire, api.UnitStatusOnScene, 5).Status)
}

func TestDispatchUpdateDoesNotMoveBackResponderStatus(t *testing.T) {
	f := setUp(t)
	f.tapStatus(f.dispatchFire(), api.UnitStatusOnScene, 0)
	f.server.Clock.Advance(time.Minute)

	updated := f.sendUpdate(fields{"units": []fields{{"name": "Engine 4", "status": "dispatched"}}})

	assert.Equal(t, api.UnitStatusOnScene, updated.Units[0].Status)
}

func TestQueuedStatusIsAcceptedAfterIncidentCloses(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()
	f.sendUpdate(fields{"status": "closed"})

	assert.Equal(t, api.UnitStatusCleared, f.tapStatus(fire, api.UnitStatusCleared, 0).Status)
}

func TestUserOfUnassignedUnitCannotSetStatus(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()

	for _, user := range []*apitest.User{f.medic, f.commander} {
		putUnitStatus(user, fire, api.UnitStatusCleared, apitest.StartTime).RequireProblem(http.StatusForbidden, api.ProblemCodeUnitNotAssigned)
	}
}

func TestResponderCannotSetAnotherUnitsStatus(t *testing.T) {
	f := setUp(t)
	fire := f.sendUpdate(fields{"units": []string{"Engine 4", "Medic 2"}})
	request := api.UnitStatusRequest{Status: api.UnitStatusCleared, ChangedAt: apitest.StartTime, Unit: new("Engine 4")}

	f.medic.Put("/incidents/"+fire.ID.String()+"/unit-status", request).RequireProblem(http.StatusForbidden, api.ProblemCodeUnitNotAssigned)
}
