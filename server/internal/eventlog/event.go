package eventlog

import "github.com/google/uuid"

// Type says what happened. Except for internal types, it is the `type` that clients receive.
type Type string

// The event types. Each needs a Loader, except SessionEnded.
const (
	MessageCreated        Type = "message.created"
	MessageUpdated        Type = "message.updated"
	AckCreated            Type = "ack.created"
	ReceiptUpdated        Type = "receipt.updated"
	ConversationUpdated   Type = "conversation.updated"
	ConversationLeft      Type = "conversation.left"
	UserUpdated           Type = "user.updated"
	TeamUpdated           Type = "team.updated"
	LicenseUpdated        Type = "license.updated"
	TrackingConfigUpdated Type = "tracking_config.updated"
	IncidentUpdated       Type = "incident.updated"
	MediaCreated          Type = "media.created"
	HrSettingsUpdated     Type = "hr_settings.updated"
	HrAlertRaised         Type = "hr_alert.raised"
	HrAlertAcknowledged   Type = "hr_alert.acknowledged"

	// SessionEnded is internal: it has no audience, and makes every instance close the session's sockets.
	SessionEnded Type = "session.ended"
)

// Key identifies the entity that an event is about.
type Key struct {
	ID uuid.UUID
	// UserID is set only for an entity that exists once per user, such as an acknowledgement.
	UserID uuid.UUID
}

// Audience says who receives an event: the union of its fields, evaluated when the event is read.
type Audience struct {
	// ConversationID selects the conversation's current members.
	ConversationID *uuid.UUID
	UserIDs        []uuid.UUID
	// Command selects the agency's commanders and admins.
	Command bool
	// Agency selects every user of the agency.
	Agency bool
}
