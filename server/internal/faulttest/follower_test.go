package faulttest

import (
	"context"
	"encoding/json"
	"net"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
)

// receiveBufferBytes keeps the kernel from absorbing what a paused follower does not read.
const receiveBufferBytes = 256 << 10

// messageRecord and ackRecord hold what the senders, the database and the followers must agree on.
type messageRecord struct {
	ID       uuid.UUID
	Sequence int64
	Body     string
}

type ackRecord struct {
	MessageID uuid.UUID
	UserID    uuid.UUID
}

// follower reads the event log over a WebSocket, and over REST after a gap. It compares only
// cursors, never ids, so that an event which the server stored twice is recorded twice.
type follower struct {
	*phone
	onAckRequired   func(messageID uuid.UUID)
	cursor          string
	connectionCount atomic.Int64
	// readMutex pauses reading while the test holds it.
	readMutex sync.Mutex

	mutex    sync.Mutex
	messages []messageRecord
	acks     []ackRecord
}

func (f *follower) run(ctx context.Context) {
	f.repeatUntilDone(ctx, func(address string) error { return f.followSocket(ctx, address) })
}

func (f *follower) followSocket(ctx context.Context, address string) error {
	connection, response, err := new(websocket.Dialer).DialContext(ctx, "ws://"+address+"/ws", f.newHeader())
	if response == nil {
		return errUnavailable
	}
	defer response.Body.Close()
	if err != nil {
		return classifyStatus(response, nil)
	}
	defer connection.Close()
	defer context.AfterFunc(ctx, func() { _ = connection.Close() })()
	if connection.NetConn().(*net.TCPConn).SetReadBuffer(receiveBufferBytes) != nil {
		return errUnavailable
	}
	f.connectionCount.Add(1)

	for {
		f.readMutex.Lock()
		f.readMutex.Unlock() //nolint:staticcheck,gocritic // Acquiring the mutex is the pause.
		var frame apitest.Frame
		if connection.ReadJSON(&frame) != nil {
			return errUnavailable
		}
		if err := f.applyFrame(ctx, address, frame); err != nil {
			return err
		}
	}
}

func (f *follower) applyFrame(ctx context.Context, address string, frame apitest.Frame) error {
	for f.cursor < frame.FromCursor {
		var page apitest.EventPage
		if err := f.sendRequest(ctx, http.MethodGet, "http://"+address+"/events?cursor="+f.cursor, nil, &page); err != nil {
			return err
		}
		if err := f.applyEvents(page.Items, page.NextCursor); err != nil {
			return err
		}
	}
	return f.applyEvents(frame.Items, frame.ToCursor)
}

func (f *follower) applyEvents(events []apitest.Event, toCursor string) error {
	for _, event := range events {
		if event.Cursor > f.cursor {
			if err := f.recordEvent(event); err != nil {
				return err
			}
		}
	}
	f.cursor = max(f.cursor, toCursor)
	return nil
}

func (f *follower) recordEvent(event apitest.Event) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	switch event.Type {
	case eventlog.MessageCreated:
		var message struct {
			messageRecord
			AckRequired bool
		}
		if err := json.Unmarshal(event.Data, &message); err != nil {
			return err
		}
		f.messages = append(f.messages, message.messageRecord)
		if message.AckRequired {
			f.onAckRequired(message.ID)
		}
	case eventlog.AckCreated:
		var ack api.Acknowledgement
		if err := json.Unmarshal(event.Data, &ack); err != nil {
			return err
		}
		f.acks = append(f.acks, ackRecord{MessageID: ack.MessageID, UserID: ack.UserID})
	}
	return nil
}

func (f *follower) hasReceived(messageCount, ackCount int) bool {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return len(f.messages) >= messageCount && len(f.acks) >= ackCount
}

func (f *follower) listReceived() ([]messageRecord, []ackRecord) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Clone(f.messages), slices.Clone(f.acks)
}
