package tracking_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/core"
)

// startPoller returns a function that polls once.
func (f fixture) startPoller(t *testing.T) func() []core.TrackingChange {
	poller := f.server.Tracking.NewStatePoller(f.agency.ID)
	poll := func() []core.TrackingChange {
		changes, err := poller(t.Context())
		require.NoError(t, err)
		return changes
	}
	poll()
	return poll
}

func TestPollerReportsTheNewestFixOnce(t *testing.T) {
	f := setUp(t)
	poll := f.startPoller(t)
	sendFixes(f.responder, newFix(time.Minute))
	sendFixes(f.responder, newFix(0))

	changes := poll()

	require.Len(t, changes, 1)
	assert.Equal(t, newFix(0).RecordedAt, changes[0].State.Position.RecordedAt)
	assert.Equal(t, []uuid.UUID{f.responder.ID}, changes[0].ViewerIDs)
	assert.Empty(t, poll())
}

func TestPollerIgnoresLateFixesAndOtherAgencies(t *testing.T) {
	f := setUp(t)
	sendFixes(f.responder, newFix(0))
	poll := f.startPoller(t)

	sendFixes(f.responder, newFix(time.Minute))
	sendFixes(f.server.CreateAgency().CreateResponder(), newFix(0))

	assert.Empty(t, poll())
}

func TestPollerReportsAConfigurationChange(t *testing.T) {
	f := setUp(t)
	poll := f.startPoller(t)

	f.setFromConsole(consoleChange)

	changes := poll()
	require.Len(t, changes, 1)
	assert.Equal(t, api.TrackingState{UserID: f.responder.ID, Enabled: true, IntervalSec: 15}, changes[0].State)
}

func TestPollerReportsACommitThatALaterOneOvertook(t *testing.T) {
	f := setUp(t)
	poll := f.startPoller(t)
	tx, err := f.server.Pool.Begin(t.Context())
	require.NoError(t, err)
	slowService := *f.server.Tracking
	slowService.Queries = f.server.Queries.WithTx(tx)
	_, err = slowService.CreateFixBatch(t.Context(), f.responder.Caller, []api.Fix{newFix(0)})
	require.NoError(t, err)
	sendFixes(f.commander, newFix(0))
	assert.Len(t, poll(), 1)

	require.NoError(t, tx.Commit(t.Context()))

	changes := poll()
	require.Len(t, changes, 1)
	assert.Equal(t, f.responder.ID, changes[0].State.UserID)
}

func TestPollerListsTeammatesAndIncidentPeersOnceEach(t *testing.T) {
	f := setUp(t)
	teammate := f.agency.CreateUser(apitest.UserOptions{Unit: "Engine 7"})
	medic := f.agency.CreateUser(apitest.UserOptions{Unit: "Medic 3"})
	f.agency.CreateResponder()
	f.agency.CreateTeam("North", f.responder, teammate)
	f.agency.CreateIncident("Structure fire", "Engine 7", "Medic 3")
	poll := f.startPoller(t)

	sendFixes(f.responder, newFix(0))

	assert.ElementsMatch(t, []uuid.UUID{f.responder.ID, teammate.ID, medic.ID}, poll()[0].ViewerIDs)
}

func TestPollerDropsAViewerWhoLeftTheTeam(t *testing.T) {
	f := setUp(t)
	team := f.agency.CreateTeam("North", f.responder, f.agency.CreateResponder())
	poll := f.startPoller(t)

	team.SetMembers(f.responder)
	sendFixes(f.responder, newFix(0))

	assert.Equal(t, []uuid.UUID{f.responder.ID}, poll()[0].ViewerIDs)
}

func TestTeammateOnAnotherInstanceReceivesTheFixLive(t *testing.T) {
	f := setUp(t)
	teammate := f.agency.CreateResponder()
	f.agency.CreateTeam("North", f.responder, teammate)
	socket := teammate.SignInAgain(f.server.StartInstance()).OpenSocket()

	sendFixes(f.responder, newFix(0))

	assert.Equal(t, listPositions(teammate)[0], *socket.ReadFrame("positions").TrackingStates[0].Position)
}

func TestLivePositionsStopForAUserWhoLeftTheTeam(t *testing.T) {
	f := setUp(t)
	formerTeammate := f.agency.CreateResponder()
	team := f.agency.CreateTeam("North", f.responder, formerTeammate)
	socket := formerTeammate.OpenSocket()

	team.SetMembers(f.responder)
	sendFixes(f.responder, newFix(0))
	sendFixes(formerTeammate, newFix(0))

	states := socket.ReadFrame("positions").TrackingStates
	require.Len(t, states, 1)
	assert.Equal(t, formerTeammate.ID, states[0].UserID)
}
