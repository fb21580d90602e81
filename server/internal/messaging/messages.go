package messaging

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/clock"
	"readback/internal/core"
	"readback/internal/eventlog"
	"readback/internal/problem"
)

// MaxBodyLength is the most code points in a message.
const MaxBodyLength = 2000

const maxClockSkew = 2 * time.Minute

// SendMessage returns the caller's message after it is committed. Repeating an id returns the stored message.
func (s *Service) SendMessage(ctx context.Context, caller core.Caller, request api.MessageRequest) (api.Message, error) {
	if err := problem.ValidateText("body", request.Body, MaxBodyLength); err != nil {
		return api.Message{}, err
	}
	if strings.TrimSpace(request.Body) == "" && request.MediaID == nil {
		return api.Message{}, problem.Invalid("body", "must not be blank without a mediaId")
	}
	createdAt, err := s.normalizeClientTime("createdAt", request.CreatedAt)
	if err != nil {
		return api.Message{}, err
	}
	media, err := s.getAttachment(ctx, caller, request)
	if err != nil {
		return api.Message{}, err
	}

	message, err := s.messages.Submit(ctx, caller.AgencyID, draft{
		id: request.ID, conversationID: request.ConversationID, body: request.Body, createdAt: createdAt,
		senderID: caller.UserID, senderKind: api.SenderKindUser, senderName: caller.DisplayName,
		ackRequired: request.AckRequired, mediaID: request.MediaID,
	})
	if err != nil {
		return api.Message{}, err
	}
	if message == nil {
		return s.getOwnMessage(ctx, caller, request.ID)
	}
	message.Media = media
	return *message, nil
}

// normalizeClientTime replaces a time from a fast clock with the server's, rather than losing the request.
func (s *Service) normalizeClientTime(field string, instant time.Time) (time.Time, error) {
	if instant.Unix() < 0 {
		return time.Time{}, problem.Invalid(field, "must not be before 1970-01-01T00:00:00Z")
	}
	if now := s.Clock.Now(); instant.After(now.Add(maxClockSkew)) {
		return now, nil
	}
	return clock.Normalize(instant), nil
}

func (s *Service) getAttachment(ctx context.Context, caller core.Caller, request api.MessageRequest) (*api.MediaItem, error) {
	if request.MediaID == nil {
		return nil, nil
	}
	items, err := s.hooks.ListMediaByID(ctx, s.Queries, caller.AgencyID, []uuid.UUID{*request.MediaID})
	if err != nil {
		return nil, err
	}
	if len(items) == 0 || items[0].AuthorID != caller.UserID || items[0].ConversationID != request.ConversationID {
		return nil, problem.Invalid("mediaId", "must name an item that the caller uploaded to this conversation")
	}
	return &items[0], nil
}

func (s *Service) getOwnMessage(ctx context.Context, caller core.Caller, id uuid.UUID) (api.Message, error) {
	messages, err := s.ListMessagesByID(ctx, s.Queries, caller.AgencyID, []uuid.UUID{id})
	if err != nil {
		return api.Message{}, err
	}
	if len(messages) == 0 || messages[0].SenderID != caller.UserID {
		return api.Message{}, problem.New(api.ProblemCodeIDConflict, "id %s belongs to another sender's message", id)
	}
	return messages[0], nil
}

// IntegrationMessage is a message from an agency system.
type IntegrationMessage struct {
	ConversationID  uuid.UUID
	IntegrationID   uuid.UUID
	IntegrationName string
	// Body is cut to MaxBodyLength code points.
	Body        string
	AckRequired bool
	IsSilent    bool
	// RecipientIDs are the members who receive the alert and acknowledge. Nil means every member.
	RecipientIDs []uuid.UUID
}

// PostIntegrationMessage stores a message in tx and returns its id.
func (s *Service) PostIntegrationMessage(ctx context.Context, tx *eventlog.Tx, message IntegrationMessage) (uuid.UUID, error) {
	if codePoints := []rune(message.Body); len(codePoints) > MaxBodyLength {
		message.Body = string(codePoints[:MaxBodyLength-1]) + "…"
	}
	id := uuid.New()
	outcomes, err := s.storeMessages(ctx, tx, []draft{{
		id: id, conversationID: message.ConversationID, body: message.Body, createdAt: tx.Now,
		senderID: message.IntegrationID, senderKind: api.SenderKindIntegration, senderName: message.IntegrationName,
		ackRequired: message.AckRequired, isSilent: message.IsSilent, recipientIDs: message.RecipientIDs,
	}})
	if err != nil {
		return uuid.Nil, err
	}
	return id, outcomes[0].Err
}
