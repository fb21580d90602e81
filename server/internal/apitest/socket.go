package apitest

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/eventlog"
)

// Frame has the fields of every kind of frame.
type Frame struct {
	Type           string              `json:"type"`
	FromCursor     string              `json:"fromCursor"`
	ToCursor       string              `json:"toCursor"`
	Items          []Event             `json:"items"`
	TrackingStates []api.TrackingState `json:"trackingStates"`
	Vehicles       []api.Vehicle       `json:"vehicles"`
}

// Socket is an open WebSocket. Reading checks each frame against the OpenAPI document, and that the
// cursor ranges follow each other without a gap.
type Socket struct {
	Connection *websocket.Conn
	// Cursor is the toCursor of the last frame that was read.
	Cursor string

	t            testing.TB
	unreadEvents []Event
}

// DialSocket attempts the handshake. The socket is nil when the server refuses it.
func (c *Client) DialSocket(header http.Header) (*Socket, Response) {
	t := c.server.t
	t.Helper()
	if header == nil {
		header = http.Header{"Authorization": {"Bearer " + c.Token}}
	}
	connection, received, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(c.server.URL, "http", "ws", 1)+"/ws", header)
	require.NotNil(t, received, "dial: %v", err)
	defer received.Body.Close()
	response := Response{Status: received.StatusCode, Header: received.Header, t: t}
	if err != nil {
		response.Body, err = io.ReadAll(received.Body)
		require.NoError(t, err)
		return nil, response
	}
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Connection: connection, t: t}, response
}

// OpenSocket connects and reads the first heartbeat.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket, response := c.DialSocket(nil)
	response.RequireStatus(http.StatusSwitchingProtocols)
	frame, err := socket.readNextFrame(time.Now().Add(Timeout))
	require.NoError(c.server.t, err)
	require.Equal(c.server.t, "heartbeat", frame.Type)
	return socket
}

func (s *Socket) readNextFrame(deadline time.Time) (Frame, error) {
	s.t.Helper()
	require.NoError(s.t, s.Connection.SetReadDeadline(deadline))
	_, data, err := s.Connection.ReadMessage()
	if err != nil {
		return Frame{}, err
	}
	operations, err := loadOperations()
	require.NoError(s.t, err)
	var value any
	require.NoError(s.t, json.Unmarshal(data, &value))
	require.NoError(s.t, operations["GET /ws"].Route.Spec.Components.Schemas["Frame"].Value.VisitJSON(value))

	var frame Frame
	require.NoError(s.t, json.Unmarshal(data, &frame))
	if frame.Type != "positions" {
		if s.Cursor != "" {
			require.Equal(s.t, s.Cursor, frame.FromCursor)
		}
		s.Cursor = frame.ToCursor
	}
	s.unreadEvents = append(s.unreadEvents, frame.Items...)
	return frame, nil
}

// ReadFrame returns the next frame of the given type.
func (s *Socket) ReadFrame(frameType string) Frame {
	s.t.Helper()
	for deadline := time.Now().Add(Timeout); ; {
		frame, err := s.readNextFrame(deadline)
		require.NoError(s.t, err)
		if frame.Type == frameType {
			return frame
		}
	}
}

// ReadEvent returns the next event of the given type, and discards the events before it.
func (s *Socket) ReadEvent(eventType eventlog.Type) Event {
	s.t.Helper()
	for {
		if len(s.unreadEvents) == 0 {
			s.ReadFrame("events")
		}
		event := s.unreadEvents[0]
		if s.unreadEvents = s.unreadEvents[1:]; event.Type == eventType {
			return event
		}
	}
}

// ReadEventData returns the data of the next event of the given type.
func ReadEventData[Data any](socket *Socket, eventType eventlog.Type) Data {
	socket.t.Helper()
	var data Data
	require.NoError(socket.t, json.Unmarshal(socket.ReadEvent(eventType).Data, &data))
	return data
}

// ReadCloseCode reads until the server closes the socket, and returns the code.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	for deadline := time.Now().Add(Timeout); ; {
		_, err := s.readNextFrame(deadline)
		if closeErr, isClosed := errors.AsType[*websocket.CloseError](err); isClosed {
			return closeErr.Code
		}
		require.NoError(s.t, err)
	}
}
