package tracking_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
)

func TestFixKeepsEveryField(t *testing.T) {
	f := setUp(t)
	fix := newFix(1500 * time.Millisecond)
	fix.Heading, fix.BatteryPct = new(0.0), new(0)

	sendFixes(f.responder, fix)

	expected := api.LocationFix{
		UserID: f.responder.ID, Lat: fix.Lat, Lon: fix.Lon, AccuracyM: 8, Heading: new(0.0), BatteryPct: new(0), RecordedAt: fix.RecordedAt,
	}
	assert.Equal(t, []api.LocationFix{expected}, listPositions(f.responder))
}

func TestImpossibleHeadingAndBatteryAreStoredAsUnknown(t *testing.T) {
	f := setUp(t)
	fix := newFix(0)
	fix.Heading, fix.BatteryPct = new(-1.0), new(1<<32+50)

	sendFixes(f.responder, fix)

	position := listPositions(f.responder)[0]
	assert.Nil(t, position.Heading)
	assert.Nil(t, position.BatteryPct)
}

func TestLateFixesDoNotMoveTheMarkerBack(t *testing.T) {
	f := setUp(t)

	sendFixes(f.responder, newFix(0))
	sendFixes(f.responder, newFix(5*time.Minute), newFix(4*time.Minute))

	assert.Equal(t, newFix(0).RecordedAt, listPositions(f.responder)[0].RecordedAt)
	assert.Equal(t, 3, f.server.CountRows("location_fixes"))
}

func TestFutureFixDoesNotHideALaterCorrectOne(t *testing.T) {
	f := setUp(t)

	result := sendFixes(f.responder, newFix(-365*24*time.Hour))
	sendFixes(f.responder, newFix(0))

	assert.Equal(t, []api.Rejection{{Index: 0, Code: api.RejectionCodeFutureTimestamp}}, result.RejectedFixes)
	assert.Equal(t, newFix(0).RecordedAt, listPositions(f.responder)[0].RecordedAt)
}

func TestBadFixesAreRejectedOneByOne(t *testing.T) {
	f := setUp(t)
	fixes := newBacklog(4)
	fixes[0].Lat, fixes[0].Lon = 0, 0
	fixes[1].Lat, fixes[1].Lon = 0, 32.5
	fixes[2].Lat = 91
	fixes[3].AccuracyM = -1

	result := sendFixes(f.responder, fixes...)

	assert.Equal(t, 1, result.AcceptedCount)
	assert.Equal(t, []api.Rejection{
		{Index: 0, Code: api.RejectionCodeZeroCoordinates}, {Index: 2, Code: api.RejectionCodeOutOfRange}, {Index: 3, Code: api.RejectionCodeOutOfRange},
	}, result.RejectedFixes)
	assert.Equal(t, 32.5, listPositions(f.responder)[0].Lon)
}

func TestMarkerIsCurrentAfterTheFirstBatchOfABacklog(t *testing.T) {
	f := setUp(t)
	backlog := newBacklog(1200)

	sendFixes(f.responder, append(slices.Clone(backlog[:499]), backlog[1199])...)
	firstPosition := listPositions(f.responder)[0]
	sendFixes(f.responder, backlog[499:999]...)
	sendFixes(f.responder, backlog[999:1199]...)

	assert.Equal(t, backlog[1199].RecordedAt, firstPosition.RecordedAt)
	assert.Equal(t, firstPosition, listPositions(f.responder)[0])
	assert.Equal(t, 1200, f.server.CountRows("location_fixes"))
}

func TestRepeatedFixesAreAcceptedAndStoredOnce(t *testing.T) {
	f := setUp(t)
	sendFixes(f.responder, newFix(time.Minute))

	result := sendFixes(f.responder, newFix(time.Minute), newFix(0), newFix(0))

	assert.Equal(t, 3, result.AcceptedCount)
	assert.Equal(t, 2, f.server.CountRows("location_fixes"))
}

func TestConcurrentBatchesInOppositeOrdersAreStoredOnce(t *testing.T) {
	f := setUp(t)
	var senders sync.WaitGroup

	for index := range 8 {
		fixes := newBacklog(500)
		if index%2 == 0 {
			slices.Reverse(fixes)
		}
		senders.Go(func() {
			_, err := f.server.Tracking.CreateFixBatch(t.Context(), f.responder.Caller, fixes)
			assert.NoError(t, err)
		})
	}
	senders.Wait()

	assert.Equal(t, 500, f.server.CountRows("location_fixes"))
}

func TestBatchOver500IsRefusedWhole(t *testing.T) {
	f := setUp(t)

	refusal := f.responder.Post("/fixes/batch", api.FixBatchRequest{Fixes: newBacklog(501)}).
		RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)

	assert.Contains(t, refusal.Detail, "500")
	assert.Zero(t, f.server.CountRows("location_fixes"))
}

func TestBatchResponseCarriesAConsoleChange(t *testing.T) {
	f := setUp(t)
	config := f.setFromConsole(api.ConsoleTrackingConfigRequest{Enabled: false, IntervalSec: 300, LockedByConsole: true})

	result := sendFixes(f.responder)

	require.Zero(t, result.AcceptedCount)
	assert.Equal(t, config, result.TrackingConfig)
}
