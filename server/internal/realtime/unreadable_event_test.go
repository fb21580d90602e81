package realtime_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"readback/internal/apitest"
)

func TestUnreadableEventDoesNotStallAgency(t *testing.T) {
	crew := apitest.NewCrew(t)
	otherKey := "other:" + crew.Server.Variables["ENCRYPTION_KEYS"][len("test:"):]
	instanceWithOtherKey := crew.Server.StartInstance("ENCRYPTION_KEYS=" + otherKey)
	socket := crew.Receiver.OpenSocket()

	instanceWithOtherKey.NewClient(crew.Sender.Token).SendMessage(crew.ConversationID, "Unreadable")

	require.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
	reconnected := crew.Receiver.OpenSocket()
	sent := crew.Sender.SendMessage(crew.ConversationID, "Readable")
	require.Equal(t, sent.ID, readMessage(reconnected).ID)
}
