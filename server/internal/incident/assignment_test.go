package incident_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"readback/api"
	"readback/internal/incident"
	"readback/internal/integration/integrationtest"
)

const dispatchMessages = "messages WHERE ack_required"

// sendUnitStatus posts Engine 4's status as dispatch knows it.
func (f fixture) sendUnitStatus(status api.UnitStatus) api.Incident {
	f.t.Helper()
	return f.sendUpdate(fields{"units": []fields{{"name": "Engine 4", "status": status}}})
}

func TestUnitAddedWithoutStatusAfterAutoCloseIsAlerted(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()
	f.server.Clock.Advance(12 * time.Hour)
	f.server.RunScan(incident.ExpiryScanName)

	f.sendUpdate(fields{"units": []string{"Medic 2"}})

	assert.Len(t, f.medic.GetSnapshot().PendingAckMessages, 1)
}

func TestUpdateWithoutStatusDoesNotReopenIncidentThatDispatchClosed(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()
	f.server.Clock.Advance(time.Hour)
	f.sendUpdate(fields{"status": "closed"})

	updated := f.sendUpdate(fields{"units": []string{"Medic 2"}})

	assert.Equal(t, api.IncidentStatusClosed, updated.Status)
}

func TestUnitIsAlertedAgainAfterDispatchConfirmsThatItCleared(t *testing.T) {
	f := setUp(t)
	f.tapStatus(f.dispatchFire(), api.UnitStatusCleared, 0)
	f.sendUnitStatus(api.UnitStatusCleared)

	f.sendUnitStatus(api.UnitStatusDispatched)

	assert.Equal(t, 2, f.server.CountRows(dispatchMessages))
}

func TestUnitStatusOlderThanItsClearingDoesNotAlertAgain(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()
	f.server.Clock.Advance(10 * time.Minute)
	f.sendUnitStatus(api.UnitStatusCleared)

	f.sendUpdate(fields{"units": []fields{{"name": "Engine 4", "status": "dispatched", "changedAt": formatMinute(0)}}})

	assert.Equal(t, 1, f.server.CountRows(dispatchMessages))
}

func TestChannelAnnouncesUnitThatDispatchClears(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()

	f.sendUnitStatus(api.UnitStatusCleared)

	assert.Equal(t, []string{"Engine 4 cleared by dispatch."}, f.listBodies(fire)[1:])
}

func TestPageWithoutIDSentToTwoInstancesAlertsOnce(t *testing.T) {
	f := setUp(t)
	otherInstanceSender := integrationtest.Sender{Client: f.server.StartInstance().NewClient(f.dispatch.Token)}
	const page = "CALL: Lift assist\nUNIT: Medic 2"

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, http.StatusOK, f.dispatch.PostBody(incidentsPath, "text/plain", page).Status) })
		group.Go(func() {
			assert.Equal(t, http.StatusOK, otherInstanceSender.PostBody(incidentsPath, "text/plain", page).Status)
		})
	}
	group.Wait()

	assert.Equal(t, 1, f.server.CountRows(dispatchMessages))
}
