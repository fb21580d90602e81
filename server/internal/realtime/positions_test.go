package realtime_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"readback/api"
	"readback/internal/apitest"
)

func TestPositionReachesEveryGroupOfSockets(t *testing.T) {
	t.Parallel()
	crew := apitest.NewCrew(t, "LIMIT_SOCKETS_PER_USER=1000")
	sockets := make([]*apitest.Socket, 150)
	for index := range sockets {
		sockets[index] = crew.Receiver.OpenSocket()
	}

	fix := api.Fix{Lat: 47.6, Lon: -122.3, AccuracyM: 8, RecordedAt: apitest.StartTime}
	crew.Sender.Post("/fixes/batch", api.FixBatchRequest{Fixes: []api.Fix{fix}}).RequireStatus(http.StatusOK)

	for _, socket := range sockets {
		assert.Equal(t, crew.Sender.ID, socket.ReadFrame("positions").TrackingStates[0].UserID)
	}
}
