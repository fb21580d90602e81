package faulttest

import (
	"net"
	"net/http"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
)

func TestTwentyKillsDuringThousandSendsEachLoseNothing(t *testing.T) {
	const roundCount, sendsPerRound = 20, 1000
	d := newDeployment(t)
	running := d.startInstance()
	traffic := d.startTraffic()

	for round := range roundCount {
		traffic.queueMessages(sendsPerRound)
		// Each round is interrupted at a later point, from its 20th send to its 780th.
		traffic.waitForConfirmedMessages(round*sendsPerRound + 20 + round*40)
		d.killInstance(running)
		running = d.startInstance()
		traffic.waitForConfirmedMessages((round + 1) * sendsPerRound)
	}

	traffic.requireConsistency()
}

func TestKillingOneOfTwoInstancesLosesNothing(t *testing.T) {
	d := newDeployment(t)
	killed := d.startInstance()
	d.startInstance()
	traffic := d.startTraffic()
	traffic.queueMessages(1000)
	traffic.waitForConfirmedMessages(400)

	d.killInstance(killed)

	traffic.queueMessages(100)
	traffic.requireConsistency()
}

func TestUploadOutlivesItsInstance(t *testing.T) {
	d := newDeployment(t)
	killed := d.startInstance()
	photo := d.newPhoto()
	item := apitest.Decode[api.MediaItem](photo.upload())
	d.startInstance()

	d.killInstance(killed)

	require.Equal(t, photo.file, d.receivers[0].Get(item.FileURL).RequireStatus(http.StatusOK).Body)
}

// A frozen process, like a host that loses power, leaves its connections to PostgreSQL open.
func TestInstanceFrozenInsideWriteDoesNotBlockOtherInstance(t *testing.T) {
	d := newDeployment(t)
	frozen := d.startInstance()
	traffic := d.startTraffic()
	unblock := d.blockWrites()
	traffic.queueMessages(1)
	d.waitForBlockedWrite()
	frozen.sendSignal(syscall.SIGSTOP)
	unblock()
	d.removeInstance(frozen)
	d.startInstance()

	traffic.queueMessages(100)

	traffic.waitForConfirmedMessages(100)
	frozen.kill()
	traffic.requireConsistency()
}

func TestShutdownFinishesRequestInFlight(t *testing.T) {
	d := newDeployment(t)
	running := d.startInstance()
	socket := d.receivers[0].OpenSocket()
	unblock := d.blockWrites()
	sender := &phone{deployment: d, user: d.senders[0]}
	result := make(chan error, 1)
	go func() {
		request := sender.user.NewMessageRequest(d.team.ConversationID, "Evacuate")
		result <- sender.sendRequest(t.Context(), http.MethodPost, d.URL+"/messages", request, &api.Message{})
	}()
	d.waitForBlockedWrite()

	running.sendSignal(syscall.SIGTERM)
	require.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
	waitUntil(t, "the instance refuses connections", func() bool {
		connection, err := net.Dial("tcp", running.address)
		return err != nil || connection.Close() != nil
	})
	unblock()

	require.NoError(t, <-result)
	require.Zero(t, running.waitForExit())
	require.Equal(t, 1, d.CountRows("messages"))
}

func TestRollingRestartUnderLoadLosesNothing(t *testing.T) {
	d := newDeployment(t)
	oldInstances := []*instance{d.startInstance(), d.startInstance()}
	traffic := d.startTraffic()

	for _, old := range oldInstances {
		traffic.queueMessages(300)
		traffic.waitForConfirmedMessages(traffic.queuedCount - 200)
		d.removeInstance(old)
		old.sendSignal(syscall.SIGTERM)
		require.Zero(t, old.waitForExit())
		d.startInstance()
	}

	traffic.requireConsistency()
}
