package faulttest

import (
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func ignoreAckRequest(uuid.UUID) {}

func TestClientThatStopsReadingCatchesUpAfterDisconnection(t *testing.T) {
	// 12 MB exceeds the server's queue for a socket together with the kernel's buffers.
	const messageCount = 1500
	d := newDeployment(t)
	d.startInstance()
	traffic := d.startTraffic()
	traffic.bodySuffix = strings.Repeat("🚒", 1980)
	stalled := traffic.startFollower(d.senders[0], ignoreAckRequest)
	traffic.waitForConnections(1)
	stalled.readMutex.Lock()
	resumeReading := sync.OnceFunc(stalled.readMutex.Unlock)
	t.Cleanup(resumeReading)

	traffic.queueMessages(messageCount)
	waitUntil(t, "another client has every message", func() bool { return traffic.followers[0].hasReceived(messageCount, 0) })
	resumeReading()

	traffic.requireConsistency()
	require.Greater(t, stalled.connectionCount.Load(), int64(1))
}

func TestThousandClientsReconnectingAtOnceMissNothing(t *testing.T) {
	d := newDeployment(t)
	users := d.createUsers(1000)
	d.team.SetMembers(slices.Concat(d.senders, d.receivers, users)...)
	killed := d.startInstance()
	traffic := d.startTraffic()
	for _, user := range users {
		traffic.startFollower(user, ignoreAckRequest)
	}
	traffic.waitForConnections(1)

	d.killInstance(killed)
	traffic.queueMessages(19)
	d.startInstance()

	traffic.waitForConnections(2)
	traffic.requireConsistency()
}
