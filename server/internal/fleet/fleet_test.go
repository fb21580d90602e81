package fleet_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/core"
	"readback/internal/fleet"
	"readback/internal/integration"
	"readback/internal/integration/integrationtest"
)

type position struct {
	ExternalID string    `json:"externalId"`
	Unit       string    `json:"unit,omitempty"`
	Lat        float64   `json:"lat"`
	Lon        float64   `json:"lon"`
	RecordedAt time.Time `json:"recordedAt"`
}

type fixture struct {
	t         *testing.T
	server    *apitest.Server
	agency    *apitest.Agency
	sender    integrationtest.Sender
	responder *apitest.User
}

func setUp(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	agency := server.CreateAgency()
	sender := integrationtest.CreateSender(t, server, agency, core.IntegrationKindFleet)
	return fixture{t: t, server: server, agency: agency, sender: sender, responder: agency.CreateResponder()}
}

// newPosition returns a position of vehicle E4 recorded at the given minute from the clock's start.
func newPosition(lat float64, minute int) position {
	return position{ExternalID: "E4", Lat: lat, Lon: -122.3, RecordedAt: apitest.StartTime.Add(time.Duration(minute) * time.Minute)}
}

func (f fixture) sendPositions(positions ...position) api.VehicleBatchResult {
	f.t.Helper()
	return apitest.Decode[api.VehicleBatchResult](f.sender.Post("/integrations/positions", map[string]any{"positions": positions}))
}

func (f fixture) getOnlyVehicle() api.Vehicle {
	f.t.Helper()
	vehicles := apitest.Decode[api.VehicleList](f.responder.Get("/vehicles")).Items
	require.Len(f.t, vehicles, 1)
	return vehicles[0]
}

func TestLatePositionGoesToHistoryWithoutMovingVehicle(t *testing.T) {
	f := setUp(t)
	f.sendPositions(newPosition(47.5, 0))

	f.sendPositions(newPosition(47.1, -5), newPosition(47.2, -4))

	assert.Equal(t, 47.5, f.getOnlyVehicle().Lat)
	assert.Equal(t, 3, f.server.CountRows("vehicle_positions"))
}

func TestRedeliveredPositionIsStoredOnce(t *testing.T) {
	f := setUp(t)
	f.sendPositions(newPosition(47.5, 0))

	assert.Equal(t, 1, f.sendPositions(newPosition(47.5, 0)).AcceptedCount)
	assert.Equal(t, 1, f.server.CountRows("vehicle_positions"))
}

func TestImplausiblePositionsAreRejectedOneByOne(t *testing.T) {
	f := setUp(t)
	origin := position{ExternalID: "E4", RecordedAt: apitest.StartTime}

	result := f.sendPositions(newPosition(91, 0), newPosition(47.5, -1), origin, newPosition(47.9, 3))

	assert.Equal(t, api.VehicleBatchResult{AcceptedCount: 1, RejectedPositions: []api.Rejection{
		{Index: 0, Code: api.RejectionCodeOutOfRange},
		{Index: 2, Code: api.RejectionCodeZeroCoordinates},
		{Index: 3, Code: api.RejectionCodeFutureTimestamp},
	}}, result)
	assert.Equal(t, 47.5, f.getOnlyVehicle().Lat)
}

func TestConcurrentBatchesInOppositeOrderBothSucceed(t *testing.T) {
	f := setUp(t)
	ascending := make([]position, 200)
	for index := range ascending {
		ascending[index] = newPosition(47.5, 0)
		ascending[index].ExternalID = fmt.Sprint("V", index)
	}
	descending := slices.Clone(ascending)
	slices.Reverse(descending)

	var group sync.WaitGroup
	for _, batch := range [][]position{ascending, descending} {
		group.Go(func() {
			assert.Equal(t, http.StatusOK, f.sender.Post("/integrations/positions", map[string]any{"positions": batch}).Status)
		})
	}
	group.Wait()

	assert.Equal(t, 200, f.server.CountRows("vehicles"))
}

func TestOsmAndAcceptsEveryFormAndAnswersWithEmptyBody(t *testing.T) {
	f := setUp(t)

	responses := []apitest.Response{
		f.sender.Get("/integrations/osmand?id=query&lat=47.5&lon=-122.3"),
		f.sender.Post("/integrations/osmand?id=post&lat=47.5&lon=-122.3", nil),
		f.sender.PostBody("/integrations/osmand?id=form", "application/x-www-form-urlencoded", "lat=47.5&lon=-122.3"),
		f.sender.PostBody("/integrations/osmand", "application/json",
			`{"device_id": "json", "location": {"timestamp": "2027-03-01T12:00:00Z", "coords": {"latitude": 47.5, "longitude": -122.3}}}`),
	}

	for _, response := range responses {
		assert.Empty(t, response.RequireStatus(http.StatusOK).Body)
	}
	assert.Equal(t, 4, f.server.CountRows("vehicles"))
}

func TestOsmAndSpeedUsesIntegrationUnit(t *testing.T) {
	f := setUp(t)
	_, err := f.server.Integrations.UpdateSettings(t.Context(), integrationtest.Actor, f.agency.ID, f.sender.Name, func(settings *integration.Settings) error {
		settings.SpeedUnit = integration.SpeedUnitKilometersPerHour
		return nil
	})
	require.NoError(t, err)

	f.sender.Get("/integrations/osmand?id=E4&lat=47.5&lon=-122.3&speed=36").RequireStatus(http.StatusOK)

	assert.InDelta(t, 10, *f.getOnlyVehicle().SpeedMps, 1e-9)
}

func TestRejectedOsmAndPositionGets200AndBecomesLastError(t *testing.T) {
	f := setUp(t)

	f.sender.Get("/integrations/osmand?id=E4&lat=0&lon=0").RequireStatus(http.StatusOK)

	statuses, err := f.server.Integrations.List(t.Context(), f.agency.ID)
	require.NoError(t, err)
	assert.Contains(t, *statuses[0].LastError, "zero_coordinates")
}

func TestTraccarPositionCreatesVehicle(t *testing.T) {
	f := setUp(t)

	f.sender.PostBody("/integrations/traccar", "application/json",
		`{"device": {"uniqueId": "E4"}, "position": {"latitude": 47.5, "longitude": -122.3, "fixTime": "2027-03-01T12:00:00Z"}}`,
	).RequireStatus(http.StatusOK)

	assert.Equal(t, "E4", f.getOnlyVehicle().ExternalID)
}

func TestAssignedUnitOutlastsUnitInLaterPosition(t *testing.T) {
	f := setUp(t)
	f.sendPositions(newPosition(47.5, -1))
	_, err := f.server.Fleet.AssignUnit(t.Context(), integrationtest.Actor, f.agency.ID, fleet.UnitAssignment{ExternalID: "E4", Unit: "Engine 4"})
	require.NoError(t, err)
	later := newPosition(47.6, 0)
	later.Unit = "Reserve"

	f.sendPositions(later)

	assert.Equal(t, "Engine 4", f.getOnlyVehicle().Unit)
}

func TestAssignUnitRefusesVehicleThatSeveralIntegrationsReport(t *testing.T) {
	f := setUp(t)
	f.sendPositions(newPosition(47.5, 0))
	f.sender = integrationtest.CreateSender(t, f.server, f.agency, core.IntegrationKindFleet)
	f.sendPositions(newPosition(47.6, 0))

	_, err := f.server.Fleet.AssignUnit(t.Context(), integrationtest.Actor, f.agency.ID, fleet.UnitAssignment{ExternalID: "E4", Unit: "Engine 4"})

	assert.ErrorContains(t, err, "integration is required")
}

func TestAnotherAgencySeesNoVehicles(t *testing.T) {
	f := setUp(t)
	f.sendPositions(newPosition(47.5, 0))

	assert.Empty(t, apitest.Decode[api.VehicleList](f.server.CreateAgency().CreateResponder().Get("/vehicles")).Items)
}

func TestPollerReturnsEachMoveOnce(t *testing.T) {
	f := setUp(t)
	poll := f.server.Fleet.NewVehiclePoller(f.agency.ID)
	_, err := poll(t.Context())
	require.NoError(t, err)
	f.sendPositions(newPosition(47.5, 0))

	moved, firstErr := poll(t.Context())
	f.sendPositions(newPosition(47.1, -5))
	unmoved, secondErr := poll(t.Context())

	require.NoError(t, firstErr)
	require.NoError(t, secondErr)
	assert.Equal(t, []api.Vehicle{f.getOnlyVehicle()}, moved)
	assert.Empty(t, unmoved)
}

func TestVehicleReachesSocketOnAnotherInstance(t *testing.T) {
	f := setUp(t)
	socket := f.responder.SignInAgain(f.server.StartInstance()).OpenSocket()

	f.sendPositions(newPosition(47.5, 0))

	assert.Equal(t, []api.Vehicle{f.getOnlyVehicle()}, socket.ReadFrame("positions").Vehicles)
}
