package realtime

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"readback/internal/eventlog"
)

const (
	heartbeatInterval = 14 * time.Second
	pongTimeout       = 45 * time.Second
	writeTimeout      = 20 * time.Second
	closeTimeout      = time.Second
	// maxQueuedBytes is how far a client may fall behind before it is disconnected and catches up over REST.
	maxQueuedBytes = 4 << 20
	// A client sends only control frames, which have at most 125 bytes.
	maxClientFrameBytes = 256
)

// queue holds what a socket has yet to send. Its items are shared with other sockets.
type queue struct {
	events         []json.RawMessage
	trackingStates []json.RawMessage
	vehicles       []json.RawMessage
	// eventsCursor is the end of the range that events covers.
	eventsCursor eventlog.Cursor
	byteCount    int
}

type socket struct {
	feed           *feed
	userID         uuid.UUID
	sessionID      uuid.UUID
	tokenExpiresAt time.Time
	wake           chan struct{}
	// sentCursor is the toCursor of the last frame. Only the writing goroutine uses it.
	sentCursor eventlog.Cursor

	// The feed's mutex guards these fields, and is held by callers of queueEvent, queueItem and close.
	queue     queue
	closeCode int
}

func (s *socket) queueEvent(event json.RawMessage, through eventlog.Cursor) {
	if s.closeCode == 0 {
		s.queue.eventsCursor = through
		s.queueItem(&s.queue.events, event)
	}
}

func (s *socket) queueItem(items *[]json.RawMessage, item json.RawMessage) {
	if s.closeCode != 0 {
		return
	}
	if s.queue.byteCount == 0 {
		notify(s.wake)
	}
	*items = append(*items, item)
	if s.queue.byteCount += len(item); s.queue.byteCount > maxQueuedBytes {
		s.queue = queue{}
		s.close(websocket.CloseTryAgainLater)
	}
}

// close ends the socket after what is already queued.
func (s *socket) close(code int) {
	if s.closeCode == 0 {
		s.closeCode = code
		notify(s.wake)
	}
}

// takeQueue empties the queue. Unless the socket is closing, nothing else up to feedCursor is for it.
func (s *socket) takeQueue() (taken queue, feedCursor eventlog.Cursor, closeCode int) {
	s.feed.mutex.Lock()
	defer s.feed.mutex.Unlock()
	taken, s.queue = s.queue, queue{}
	return taken, s.feed.cursor, s.closeCode
}

// serve is the connection's only writer, and returns when the connection has ended.
func (s *socket) serve(connection *websocket.Conn) {
	defer connection.Close()
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilDisconnected(connection)
	}()

	closeCode, err := s.writeFrames(connection, disconnected)
	if err != nil || closeCode == 0 {
		return
	}
	if connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(closeTimeout)) != nil {
		return
	}
	// Closing TCP before the client answers could reset the connection and discard the close code.
	select {
	case <-disconnected:
	case <-time.After(closeTimeout):
	}
}

// writeFrames returns the code to close with, or 0 when the client has disconnected.
func (s *socket) writeFrames(connection *websocket.Conn, disconnected <-chan struct{}) (int, error) {
	if err := s.writeHeartbeat(connection, s.sentCursor); err != nil {
		return 0, err
	}
	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	for {
		isHeartbeatDue := false
		select {
		case <-disconnected:
			return 0, nil
		case <-s.wake:
		case <-ticker.C:
			isHeartbeatDue = true
		}

		taken, feedCursor, closeCode := s.takeQueue()
		if err := s.writeQueue(connection, taken); err != nil || closeCode != 0 {
			return closeCode, err
		}
		if !s.feed.hub.Clock.Now().Before(s.tokenExpiresAt) {
			// The session itself may have been refreshed, so the phone reconnects with its current token.
			return websocket.CloseGoingAway, nil
		}
		if isHeartbeatDue {
			if err := s.writeHeartbeat(connection, feedCursor); err != nil {
				return 0, err
			}
		}
	}
}

// readUntilDisconnected handles control frames, and gives up on a client that stops answering pings.
func readUntilDisconnected(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxClientFrameBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}
