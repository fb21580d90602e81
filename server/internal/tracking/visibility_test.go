package tracking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
)

func listVisibleUserIDs(user *apitest.User) []uuid.UUID {
	var userIDs []uuid.UUID
	for _, state := range apitest.Decode[api.TrackingStateList](user.Get("/tracking-states")).Items {
		userIDs = append(userIDs, state.UserID)
	}
	return userIDs
}

func TestResponderSeesOnlyThemselvesAndTeammates(t *testing.T) {
	f := setUp(t)
	teammate, otherResponder := f.agency.CreateResponder(), f.agency.CreateResponder()
	f.agency.CreateTeam("North", f.responder, teammate)
	f.agency.CreateTeam("Rescue", f.responder, teammate)
	f.agency.CreateTeam("South", teammate, otherResponder)

	assert.ElementsMatch(t, []uuid.UUID{f.responder.ID, teammate.ID}, listVisibleUserIDs(f.responder))
}

func TestCommanderSeesTheirWholeAgencyAndNoOther(t *testing.T) {
	f := setUp(t)
	f.server.CreateAgency().CreateResponder()

	assert.ElementsMatch(t, []uuid.UUID{f.responder.ID, f.commander.ID}, listVisibleUserIDs(f.commander))
}

func TestPositionIsHiddenAfterLeavingTheTeam(t *testing.T) {
	f := setUp(t)
	teammate := f.agency.CreateResponder()
	team := f.agency.CreateTeam("North", f.responder, teammate)
	sendFixes(f.responder, newFix(0))
	require.Len(t, listPositions(teammate), 1)

	team.SetMembers(teammate)

	assert.Empty(t, listPositions(teammate))
}

func TestDeactivatedUserIsHidden(t *testing.T) {
	f := setUp(t)
	sendFixes(f.responder, newFix(0))

	_, err := f.server.Directory.SetUserActive(t.Context(), "test", f.agency.ID, f.responder.Email, false)

	require.NoError(t, err)
	assert.Empty(t, listPositions(f.commander))
}

func TestUnitsOfAnIncidentSeeEachOtherUntilOneClears(t *testing.T) {
	f := setUp(t)
	medic := f.agency.CreateUser(apitest.UserOptions{Unit: "Medic 3"})
	incidentID := f.agency.CreateIncident("Structure fire", "Engine 7", "Medic 3")
	require.Contains(t, listVisibleUserIDs(medic), f.responder.ID)

	f.server.Clock.Advance(time.Minute)
	medic.Put("/incidents/"+incidentID.String()+"/unit-status", api.UnitStatusRequest{Status: api.UnitStatusCleared, ChangedAt: f.server.Clock.Now()}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{medic.ID}, listVisibleUserIDs(medic))
	assert.Equal(t, []uuid.UUID{f.responder.ID}, listVisibleUserIDs(f.responder))
}

func TestConsoleListsConfigurationAndPositionOfEveryActiveUser(t *testing.T) {
	f := setUp(t)
	config := f.setFromConsole(consoleLock)
	sendFixes(f.responder, newFix(0))

	states := apitest.Decode[api.ConsoleTrackingStateList](f.commander.Get("/console/tracking-states")).Items

	require.Len(t, states, 2)
	assert.Equal(t, api.ConsoleTrackingState{User: f.responder.GetSnapshot().User, TrackingConfig: config, Position: &listPositions(f.responder)[0]}, states[0])
	assert.Nil(t, states[1].Position)
}
