package realtime

import (
	"bytes"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"readback/api"
	"readback/internal/eventlog"
)

var frameBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// writeQueue joins the encoded items by hand, because encoding/json would scan them again for every socket.
func (s *socket) writeQueue(connection *websocket.Conn, taken queue) error {
	frame := frameBuffers.Get().(*bytes.Buffer)
	defer frameBuffers.Put(frame)

	if len(taken.events) > 0 {
		frame.Reset()
		fmt.Fprintf(frame, `{"type":"events","fromCursor":"%s","toCursor":"%s"`, s.sentCursor, taken.eventsCursor)
		writeArrayMember(frame, "items", taken.events)
		frame.WriteByte('}')
		s.sentCursor = taken.eventsCursor
		if err := writeText(connection, frame.Bytes()); err != nil {
			return err
		}
	}
	if len(taken.trackingStates) == 0 && len(taken.vehicles) == 0 {
		return nil
	}
	frame.Reset()
	frame.WriteString(`{"type":"positions"`)
	writeArrayMember(frame, "trackingStates", taken.trackingStates)
	writeArrayMember(frame, "vehicles", taken.vehicles)
	frame.WriteByte('}')
	return writeText(connection, frame.Bytes())
}

func writeArrayMember(frame *bytes.Buffer, name string, items []json.RawMessage) {
	frame.WriteString(`,"` + name + `":[`)
	for index, item := range items {
		if index > 0 {
			frame.WriteByte(',')
		}
		frame.Write(item)
	}
	frame.WriteByte(']')
}

// writeHeartbeat also pings: the heartbeat lets the phone detect a dead link, and the pong lets the server.
func (s *socket) writeHeartbeat(connection *websocket.Conn, through eventlog.Cursor) error {
	frame, err := json.Marshal(api.HeartbeatFrame{
		Type: api.HeartbeatFrameTypeHeartbeat, FromCursor: s.sentCursor.String(), ToCursor: through.String(), ServerTime: s.feed.hub.Clock.Now(),
	})
	if err != nil {
		return err
	}
	s.sentCursor = through
	if err := writeText(connection, frame); err != nil {
		return err
	}
	return connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
}

func writeText(connection *websocket.Conn, frame []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(websocket.TextMessage, frame)
}
