package realtime_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"readback/internal/apitest"
)

// These tests wait for a real heartbeat interval, so they run in parallel.

func TestPeriodicHeartbeatAdvancesPastEventsOfOthers(t *testing.T) {
	t.Parallel()
	crew := apitest.NewCrew(t)
	socket := crew.Agency.CreateResponder().OpenSocket()
	crew.Sender.SendMessage(crew.ConversationID, "For the crew only")

	frame := socket.ReadFrame("heartbeat")

	require.Equal(t, crew.Sender.GetSnapshot().Cursor, frame.ToCursor)
}

func TestPeriodicHeartbeatIsFollowedByPing(t *testing.T) {
	t.Parallel()
	crew := apitest.NewCrew(t)
	socket := crew.Receiver.OpenSocket()
	pingCount := 0
	socket.Connection.SetPingHandler(func(string) error {
		pingCount++
		return nil
	})

	socket.ReadFrame("heartbeat")
	crew.Sender.SendMessage(crew.ConversationID, "After the ping")
	readMessage(socket)

	require.Equal(t, 2, pingCount)
}
