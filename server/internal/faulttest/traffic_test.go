package faulttest

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
)

const (
	maxMessageCount = 20_000
	// Every tenth message needs an acknowledgement from each receiver, and is followed by a fix.
	messagesPerAckAndFix = 10
)

type fixRecord struct {
	UserID     uuid.UUID
	RecordedAt time.Time
}

// traffic is the load of a test, and the record of what the server has confirmed.
type traffic struct {
	*deployment
	// bodySuffix is set before queueMessages to make the messages larger.
	bodySuffix string

	ctx         context.Context
	goroutines  sync.WaitGroup
	startCursor string
	// queue holds the index of each message that no sender has taken.
	queue        chan int
	queuedCount  int
	senderPhones []*phone
	followers    []*follower

	recordMutex      sync.Mutex
	confirmedCount   int
	messagesBySender map[uuid.UUID][]messageRecord
	acks             []ackRecord
	fixes            []fixRecord
}

// startTraffic connects the deployment's senders and receivers. They are idle until queueMessages.
func (d *deployment) startTraffic() *traffic {
	d.t.Helper()
	head, err := eventlog.GetHead(d.t.Context(), d.Queries, d.agency.ID)
	require.NoError(d.t, err)
	tr := &traffic{
		deployment: d, ctx: d.t.Context(), startCursor: head.String(),
		queue: make(chan int, maxMessageCount), messagesBySender: map[uuid.UUID][]messageRecord{},
	}
	d.t.Cleanup(tr.goroutines.Wait)
	for index, user := range d.senders {
		sender := &phone{deployment: d, user: user, index: index}
		tr.senderPhones = append(tr.senderPhones, sender)
		tr.goroutines.Go(func() { consumeQueue(tr.ctx, tr.queue, func(index int) { tr.sendMessage(sender, index) }) })
	}
	for _, user := range d.receivers {
		ackQueue := make(chan uuid.UUID, maxMessageCount)
		receiver := tr.startFollower(user, func(messageID uuid.UUID) { ackQueue <- messageID })
		tr.goroutines.Go(func() { consumeQueue(tr.ctx, ackQueue, func(id uuid.UUID) { tr.sendAck(receiver.phone, id) }) })
	}
	tr.waitForConnections(1)
	return tr
}

func (tr *traffic) startFollower(user *apitest.User, onAckRequired func(messageID uuid.UUID)) *follower {
	started := &follower{
		phone: &phone{deployment: tr.deployment, user: user, index: len(tr.followers)}, cursor: tr.startCursor, onAckRequired: onAckRequired,
	}
	tr.followers = append(tr.followers, started)
	tr.goroutines.Go(func() { started.run(tr.ctx) })
	return started
}

func consumeQueue[Item any](ctx context.Context, queue <-chan Item, send func(item Item)) {
	for ctx.Err() == nil {
		select {
		case <-ctx.Done():
		case item := <-queue:
			send(item)
		}
	}
}

// queueMessages returns at once. Each sender sends one message at a time.
func (tr *traffic) queueMessages(messageCount int) {
	for range messageCount {
		tr.queuedCount++
		tr.queue <- tr.queuedCount
	}
}

func (tr *traffic) sendMessage(sender *phone, index int) {
	request := sender.user.NewMessageRequest(tr.team.ConversationID, fmt.Sprintf("Message %d%s", index, tr.bodySuffix))
	request.AckRequired = index%messagesPerAckAndFix == 0
	var confirmed messageRecord
	if !sender.postUntilConfirmed(tr.ctx, "/messages", request, &confirmed) {
		return
	}
	tr.recordMutex.Lock()
	tr.confirmedCount++
	record := messageRecord{ID: request.ID, Sequence: confirmed.Sequence, Body: request.Body}
	tr.messagesBySender[sender.user.ID] = append(tr.messagesBySender[sender.user.ID], record)
	tr.recordMutex.Unlock()
	if request.AckRequired {
		tr.sendFix(sender, tr.Clock.Now().Add(time.Duration(index)*time.Millisecond))
	}
}

func (tr *traffic) sendFix(sender *phone, recordedAt time.Time) {
	request := api.FixBatchRequest{Fixes: []api.Fix{{Lat: 47.6, Lon: -122.3, AccuracyM: 8, RecordedAt: recordedAt}}}
	if sender.postUntilConfirmed(tr.ctx, "/fixes/batch", request, &api.FixBatchResult{}) {
		tr.recordMutex.Lock()
		defer tr.recordMutex.Unlock()
		tr.fixes = append(tr.fixes, fixRecord{UserID: sender.user.ID, RecordedAt: recordedAt})
	}
}

func (tr *traffic) sendAck(receiver *phone, messageID uuid.UUID) {
	request := api.AckRequest{MessageID: messageID, Source: api.AckSourcePhone, AckedAt: tr.Clock.Now()}
	if receiver.postUntilConfirmed(tr.ctx, "/acks", request, &api.Acknowledgement{}) {
		tr.recordMutex.Lock()
		defer tr.recordMutex.Unlock()
		tr.acks = append(tr.acks, ackRecord{MessageID: messageID, UserID: receiver.user.ID})
	}
}

// waitForConfirmedMessages counts from the start of the test.
func (tr *traffic) waitForConfirmedMessages(messageCount int) {
	tr.t.Helper()
	waitUntil(tr.t, fmt.Sprintf("%d messages are confirmed", messageCount), func() bool {
		tr.recordMutex.Lock()
		defer tr.recordMutex.Unlock()
		return tr.confirmedCount >= messageCount
	})
}

// waitForConnections waits until each follower has connected connectionCount times.
func (tr *traffic) waitForConnections(connectionCount int64) {
	tr.t.Helper()
	for _, follower := range tr.followers {
		waitUntil(tr.t, "each follower connects", func() bool { return follower.connectionCount.Load() >= connectionCount })
	}
}

// waitForRetries waits until every sender has had a request fail. It queues a message for each.
func (tr *traffic) waitForRetries() {
	tr.t.Helper()
	for _, sender := range tr.senderPhones {
		sender.retryCount.Store(0)
	}
	tr.queueMessages(senderCount)
	for _, sender := range tr.senderPhones {
		waitUntil(tr.t, "each sender retries", func() bool { return sender.retryCount.Load() > 0 })
	}
}
