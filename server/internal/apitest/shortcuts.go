package apitest

import (
	"encoding/json"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/eventlog"
)

// Event is an event whose data is not yet decoded.
type Event struct {
	Type   eventlog.Type   `json:"type"`
	Cursor string          `json:"cursor"`
	Data   json.RawMessage `json:"data"`
}

// EventPage is a response of GET /events.
type EventPage struct {
	Items      []Event `json:"items"`
	NextCursor string  `json:"nextCursor"`
	HasMore    bool    `json:"hasMore"`
}

// GetSnapshot returns the user's snapshot.
func (c *Client) GetSnapshot() api.Snapshot {
	c.server.t.Helper()
	return Decode[api.Snapshot](c.Get("/snapshot"))
}

// ListEvents returns the events of every page after cursor.
func (c *Client) ListEvents(cursor string) []Event {
	c.server.t.Helper()
	var events []Event
	for page := (EventPage{NextCursor: cursor, HasMore: true}); page.HasMore; {
		page = Decode[EventPage](c.Get("/events?cursor=" + page.NextCursor))
		events = append(events, page.Items...)
	}
	return events
}

// ListEventData returns the data of the user's events of one type after cursor.
func ListEventData[Data any](user *User, cursor string, eventType eventlog.Type) []Data {
	user.server.t.Helper()
	var items []Data
	for _, event := range user.ListEvents(cursor) {
		if event.Type == eventType {
			var data Data
			require.NoError(user.server.t, json.Unmarshal(event.Data, &data))
			items = append(items, data)
		}
	}
	return items
}

// NewMessageRequest returns a valid request with a new id.
func (c *Client) NewMessageRequest(conversationID uuid.UUID, body string) api.MessageRequest {
	return api.MessageRequest{ID: uuid.New(), ConversationID: conversationID, Body: body, CreatedAt: c.server.Clock.Now()}
}

// SendMessage sends a message that needs no acknowledgement.
func (c *Client) SendMessage(conversationID uuid.UUID, body string) api.Message {
	c.server.t.Helper()
	return Decode[api.Message](c.Post("/messages", c.NewMessageRequest(conversationID, body)))
}

// SendAckRequiredMessage sends a message that its recipients must acknowledge.
func (c *Client) SendAckRequiredMessage(conversationID uuid.UUID, body string) api.Message {
	c.server.t.Helper()
	request := c.NewMessageRequest(conversationID, body)
	request.AckRequired = true
	return Decode[api.Message](c.Post("/messages", request))
}

// Acknowledge acknowledges a message from the phone.
func (c *Client) Acknowledge(messageID uuid.UUID) Response {
	c.server.t.Helper()
	return c.Post("/acks", api.AckRequest{MessageID: messageID, Source: api.AckSourcePhone, AckedAt: c.server.Clock.Now()})
}

// ListMessages returns the newest page of a conversation's history.
func (c *Client) ListMessages(conversationID uuid.UUID) []api.Message {
	c.server.t.Helper()
	return Decode[api.MessageList](c.Get("/conversations/" + conversationID.String() + "/messages")).Items
}
