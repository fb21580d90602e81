package incident_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
	"readback/internal/incident"
)

// changeUser applies an SQL assignment to user and runs the hook that the directory runs.
func (f fixture) changeUser(user *apitest.User, assignment string) {
	f.server.Exec("UPDATE users SET "+assignment+" WHERE id = $1", user.ID)
	f.agency.Append(func(tx *eventlog.Tx) error {
		return f.server.Incidents.HandleUsersChanged(f.t.Context(), tx, []uuid.UUID{user.ID})
	})
}

func TestIncidentWithoutUnitHasNoChannel(t *testing.T) {
	assert.Nil(t, setUp(t).sendUpdate(nil).ConversationID)
}

func TestChannelHoldsAssignedUnitAndCommanders(t *testing.T) {
	f := setUp(t)

	f.dispatchFire()

	assert.ElementsMatch(t, []uuid.UUID{f.firefighter.ID, f.commander.ID}, f.getMemberIDs())
}

func TestAssignedUnitGetsAckRequiredMessageFromIntegration(t *testing.T) {
	f := setUp(t)

	f.dispatchFire()

	pending := f.firefighter.GetSnapshot().PendingAckMessages
	require.Len(t, pending, 1)
	assert.Equal(t, "Structure fire\n18 Wharf Road\nEngine 4 dispatched · Priority 2", pending[0].Body)
	assert.Equal(t, f.dispatch.Name, pending[0].SenderName)
	assert.Equal(t, []uuid.UUID{f.firefighter.ID}, pending[0].RecipientIds)
}

func TestAddedUnitAloneIsAlerted(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()

	f.sendUpdate(fields{"units": []string{"Engine 4", "Medic 2"}})

	assert.Len(t, f.medic.GetSnapshot().PendingAckMessages, 1)
	assert.Len(t, f.firefighter.GetSnapshot().PendingAckMessages, 1)
}

func TestUnitWithoutUsersAlertsNoOne(t *testing.T) {
	f := setUp(t)

	f.sendUpdate(fields{"units": []string{"Ladder 9"}})

	assert.Empty(t, f.commander.GetSnapshot().PendingAckMessages)
}

func TestChangesAppearAsPlainMessages(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()

	f.sendUpdate(fields{"address": "20 Wharf Road", "priority": "critical", "notes": []string{"Roof is sagging"}, "status": "cancelled"})

	assert.Equal(t,
		[]string{"Address changed to 20 Wharf Road", "Priority changed to Priority 1.", "Note: Roof is sagging", "Incident cancelled."},
		f.listBodies(fire)[1:])
	assert.Equal(t, 1, f.server.CountRows("messages WHERE ack_required"))
}

func TestChannelFollowsIncidentTitle(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()

	f.sendUpdate(fields{"title": "Second alarm"})

	assert.Equal(t, "Second alarm", *f.firefighter.GetSnapshot().Conversations[0].Title)
}

func TestClosedIncidentStaysReadableAndAwaitsNoAcknowledgement(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()

	f.sendUpdate(fields{"status": "closed"})

	assert.Empty(t, f.firefighter.GetSnapshot().PendingAckMessages)
	assert.Len(t, f.firefighter.ListMessages(*fire.ConversationID), 2)
}

func TestExerciseMessagesAreLabelledSilentAndNotAckRequired(t *testing.T) {
	f := setUp(t)
	exercise := f.sendUpdate(fields{"isExercise": true, "units": []string{"Engine 4"}})
	f.sendUpdate(fields{"notes": []string{"Use the training tower"}})

	messages := f.firefighter.ListMessages(*exercise.ConversationID)

	require.Len(t, messages, 2)
	for _, message := range messages {
		assert.Regexp(t, "^EXERCISE: ", message.Body)
		assert.True(t, message.IsSilent)
		assert.False(t, message.AckRequired)
	}
}

func TestChannelMembershipFollowsUnit(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()

	f.changeUser(f.medic, "unit = 'engine 4'")
	f.changeUser(f.firefighter, "unit = 'Ladder 1'")

	assert.ElementsMatch(t, []uuid.UUID{f.medic.ID, f.commander.ID}, f.getMemberIDs())
}

func TestChannelMembershipFollowsRole(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()

	f.changeUser(f.medic, "role = 'commander'")

	assert.Contains(t, f.getMemberIDs(), f.medic.ID)
}

func TestChannelMembershipFollowsDeactivation(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()

	f.changeUser(f.firefighter, "is_active = false")

	assert.Equal(t, []uuid.UUID{f.commander.ID}, f.getMemberIDs())
}

func TestEndedIncidentKeepsMembersWhoWorkedIt(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()
	f.sendUpdate(fields{"status": "closed"})

	f.changeUser(f.firefighter, "unit = 'Ladder 1'")
	f.changeUser(f.medic, "unit = 'Engine 4'")

	assert.ElementsMatch(t, []uuid.UUID{f.firefighter.ID, f.commander.ID}, f.getMemberIDs())
}

func TestIncidentClosesAtItsExpiry(t *testing.T) {
	f := setUp(t)
	flood := f.getReceivedIncident(f.postCAP("Alert", "A1", 0))

	f.server.Clock.Advance(time.Hour)
	f.server.RunScan(incident.ExpiryScanName)

	expired := f.getIncident(flood.ID)
	assert.Equal(t, api.IncidentStatusClosed, expired.Status)
	assert.Equal(t, flood.ExpiresAt, expired.ClosedAt)
}

func TestIncidentWithExpiryOutlastsAutoCloseTime(t *testing.T) {
	f := setUp(t)
	f.sendUpdate(fields{"expiresAt": formatMinute(48 * 60)})

	f.server.Clock.Advance(47 * time.Hour)
	f.server.RunScan(incident.ExpiryScanName)

	assert.Len(t, f.listIncidents(""), 1)
}

func TestIncidentCloses12HoursAfterItsLastUpdate(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()
	f.server.Clock.Advance(time.Hour)
	f.postUpdate(fields{"notes": []string{"Overhaul"}}).RequireStatus(http.StatusOK)

	f.server.Clock.Advance(12*time.Hour - time.Second)
	f.server.RunScan(incident.ExpiryScanName)
	assert.Len(t, f.listIncidents(""), 1)
	f.server.Clock.Advance(time.Second)
	f.server.RunScan(incident.ExpiryScanName)
	assert.Empty(t, f.listIncidents(""))
}

func TestSeveralInstancesCloseIncidentOnce(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()
	instances := []*apitest.Server{f.server, f.server.StartInstance(), f.server.StartInstance()}
	f.server.Clock.Advance(12 * time.Hour)

	var group sync.WaitGroup
	for _, instance := range instances {
		group.Go(func() { assert.NoError(t, instance.Jobs.RunScan(t.Context(), incident.ExpiryScanName)) })
	}
	group.Wait()

	assert.Equal(t, []string{"Incident closed automatically: no further updates from dispatch."}, f.listBodies(fire)[1:])
}

func TestNewPageReopensAutoClosedIncidentAndAlertsAgain(t *testing.T) {
	f := setUp(t)
	f.sendText("ID: T1\nCALL: Fire\nUNIT: Engine 4")
	f.server.Clock.Advance(12 * time.Hour)
	f.server.RunScan(incident.ExpiryScanName)

	reopened := f.sendText("ID: T1\nCALL: Rekindle\nUNIT: Engine 4")

	assert.Equal(t, api.IncidentStatusActive, reopened.Status)
	assert.Len(t, f.firefighter.GetSnapshot().PendingAckMessages, 1)
}
