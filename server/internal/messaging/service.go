// Package messaging stores conversations, messages, receipts and acknowledgements.
package messaging

import (
	"context"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/encryption"
	"readback/internal/eventlog"
)

// EncryptedColumns lists the columns that key rotation re-encrypts.
var EncryptedColumns = []encryption.Column{
	{Table: "messages", Name: "body_ciphertext"},
	{Table: "conversations", Name: "title_ciphertext"},
}

// Hooks are supplied by the features that depend on this package.
type Hooks struct {
	// ListMediaByID returns the agency's media items with the given ids, whoever may see them.
	ListMediaByID func(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]api.MediaItem, error)
	// OnIntegrationAck runs in the transaction that stores a user's first acknowledgement of an integration's message.
	OnIntegrationAck func(ctx context.Context, tx *eventlog.Tx, ack IntegrationAck) error
}

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
	hooks    Hooks
	messages *eventlog.Batcher[draft, *api.Message]
	acks     *eventlog.Batcher[api.Acknowledgement, api.Acknowledgement]
	receipts *eventlog.Batcher[[]api.Receipt, struct{}]
}

// NewService returns the service and registers its event loaders. Call SetHooks before using it.
func NewService(dependencies core.Dependencies) *Service {
	s := &Service{Dependencies: dependencies}
	s.messages = eventlog.NewBatcher(s.Events, s.storeMessages)
	s.acks = eventlog.NewBatcher(s.Events, s.storeAcks)
	s.receipts = eventlog.NewBatcher(s.Events, storeReceipts)

	s.Events.RegisterLoader(eventlog.NewLoader(s.ListMessagesByID, getMessageID), eventlog.MessageCreated, eventlog.MessageUpdated)
	s.Events.RegisterLoader(eventlog.NewLoader(s.listConversationStates, getConversationID), eventlog.ConversationUpdated)
	s.Events.RegisterLoader(loadConversationReferences, eventlog.ConversationLeft)
	s.Events.RegisterLoader(loadAcks, eventlog.AckCreated)
	s.Events.RegisterLoader(loadReceipts, eventlog.ReceiptUpdated)
	return s
}

// SetHooks completes the service.
func (s *Service) SetHooks(hooks Hooks) {
	s.hooks = hooks
}

func indexByID[Entity any](entities []Entity, getID func(entity Entity) uuid.UUID) map[uuid.UUID]*Entity {
	entitiesByID := make(map[uuid.UUID]*Entity, len(entities))
	for index, entity := range entities {
		entitiesByID[getID(entity)] = &entities[index]
	}
	return entitiesByID
}

func getMessageID(message api.Message) uuid.UUID { return message.ID }

func getConversationID(conversation api.ConversationState) uuid.UUID { return conversation.ID }
