package realtime_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
	"readback/internal/realtime"
)

func TestSignOutClosesSessionSocketOnAnotherInstance(t *testing.T) {
	crew := apitest.NewCrew(t)
	socket := crew.Server.StartInstance().NewClient(crew.Receiver.Token).OpenSocket()

	crew.Receiver.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, realtime.CloseSessionEnded, socket.ReadCloseCode())
}

func TestSignOutKeepsSocketOfSecondPhone(t *testing.T) {
	crew := apitest.NewCrew(t)
	socket := crew.Receiver.SignInAgain(crew.Server).OpenSocket()

	crew.Receiver.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	sent := crew.Sender.SendMessage(crew.ConversationID, "Still connected")

	require.Equal(t, sent.ID, readMessage(socket).ID)
}

func TestRevocationClosesSocket(t *testing.T) {
	crew := apitest.NewCrew(t)
	socket := crew.Receiver.OpenSocket()

	crew.Agency.Append(func(tx *eventlog.Tx) error {
		_, err := crew.Server.Auth.RevokeUserSessions(t.Context(), tx, crew.Receiver.ID)
		return err
	})

	require.Equal(t, realtime.CloseSessionEnded, socket.ReadCloseCode())
}

func TestSuspensionClosesSocketsOnEveryInstance(t *testing.T) {
	crew := apitest.NewCrew(t)
	sockets := []*apitest.Socket{crew.Sender.OpenSocket(), crew.Receiver.SignInAgain(crew.Server.StartInstance()).OpenSocket()}

	crew.Agency.SetLicense(api.LicenseStatusSuspended, apitest.StartTime.Add(time.Hour))

	for _, socket := range sockets {
		require.Equal(t, realtime.CloseLicenseInactive, socket.ReadCloseCode())
	}
}

func TestLicenseExpiryClosesSocket(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Agency.SetLicense(api.LicenseStatusActive, apitest.StartTime.Add(time.Hour))
	socket := crew.Receiver.OpenSocket()

	crew.Server.Clock.Advance(time.Hour)

	require.Equal(t, realtime.CloseLicenseInactive, socket.ReadCloseCode())
}

func TestEpochRotationMakesClientReconnect(t *testing.T) {
	crew := apitest.NewCrew(t)
	socket := crew.Receiver.OpenSocket()

	_, err := crew.Server.Events.RotateEpoch(t.Context())

	require.NoError(t, err)
	require.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
	require.Greater(t, crew.Receiver.OpenSocket().Cursor, socket.Cursor)
}

func TestShutdownClosesSocket(t *testing.T) {
	crew := apitest.NewCrew(t)
	socket := crew.Receiver.OpenSocket()

	crew.Server.Stop()

	require.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}

func TestOversizedClientFrameClosesSocket(t *testing.T) {
	socket := apitest.NewCrew(t).Receiver.OpenSocket()

	require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(strings.Repeat("x", 257))))

	require.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
}

func TestSocketBeyondUserLimitIsRefused(t *testing.T) {
	crew := apitest.NewCrew(t, "LIMIT_SOCKETS_PER_USER=1")
	crew.Receiver.OpenSocket()

	_, response := crew.Receiver.DialSocket(nil)

	response.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	require.Equal(t, "5", response.Header.Get("Retry-After"))
}

func TestDisconnectedSocketNoLongerCountsTowardsLimit(t *testing.T) {
	crew := apitest.NewCrew(t, "LIMIT_SOCKETS_PER_USER=1")

	require.NoError(t, crew.Receiver.OpenSocket().Connection.Close())

	apitest.WaitUntil(t, "a new socket is accepted", func() bool {
		socket, _ := crew.Receiver.DialSocket(nil)
		return socket != nil
	})
}

func TestClientThatStopsReadingIsDisconnectedWithoutDelayingOthers(t *testing.T) {
	// The total exceeds the socket's queue together with the kernel's buffers.
	const roundCount, eventsPerRound = 20, 100
	crew := apitest.NewCrew(t)
	large := crew.Sender.SendMessage(crew.ConversationID, strings.Repeat("🚒", 2000))
	stalled, reading := crew.Receiver.OpenSocket(), crew.Sender.OpenSocket()

	for range roundCount {
		crew.Agency.Append(func(tx *eventlog.Tx) error {
			for range eventsPerRound {
				tx.Emit(eventlog.MessageUpdated, large.ID, eventlog.Audience{ConversationID: &crew.ConversationID})
			}
			return nil
		})
		require.Len(t, reading.ReadFrame("events").Items, eventsPerRound)
	}

	require.Equal(t, websocket.CloseTryAgainLater, stalled.ReadCloseCode())
	require.Less(t, stalled.Cursor, reading.Cursor)
}
