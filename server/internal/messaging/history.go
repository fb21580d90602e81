package messaging

import (
	"context"
	"fmt"
	"math"
	"strconv"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/problem"
)

const defaultHistoryPageSize = 50

// ListHistory returns one page of a conversation's messages, newest first.
func (s *Service) ListHistory(ctx context.Context, caller core.Caller, conversationID uuid.UUID, page api.ListMessagesParams) (api.MessageList, error) {
	beforeSequence, err := parseHistoryStart(page)
	if err != nil {
		return api.MessageList{}, err
	}
	isMember, err := s.Queries.IsConversationMember(ctx, store.IsConversationMemberParams{ConversationID: conversationID, UserID: caller.UserID})
	if err != nil {
		return api.MessageList{}, fmt.Errorf("check membership: %w", err)
	}
	if !isMember {
		return api.MessageList{}, problem.NotFound("conversation", conversationID)
	}
	pageSize := defaultHistoryPageSize
	if page.Limit != nil {
		pageSize = *page.Limit
	}
	historyRows, err := s.Queries.ListMessageHistory(ctx, store.ListMessageHistoryParams{
		ConversationID: conversationID, BeforeSequence: beforeSequence, PageSize: int32(pageSize),
	})
	if err != nil {
		return api.MessageList{}, fmt.Errorf("list message history: %w", err)
	}
	rows := make([]store.ListMessagesByIDRow, len(historyRows))
	for index, row := range historyRows {
		rows[index] = store.ListMessagesByIDRow(row)
	}
	messages, err := s.buildMessages(ctx, s.Queries, caller.AgencyID, rows)
	if err != nil {
		return api.MessageList{}, err
	}
	list := api.MessageList{Items: messages}
	if len(messages) > 0 && messages[len(messages)-1].Sequence > 1 {
		list.NextCursor = new(strconv.FormatInt(messages[len(messages)-1].Sequence, 10))
	}
	return list, nil
}

func parseHistoryStart(page api.ListMessagesParams) (beforeSequence int64, err error) {
	switch {
	case page.Cursor != nil:
		if beforeSequence, err = strconv.ParseInt(*page.Cursor, 10, 64); err != nil {
			return 0, problem.Invalid("cursor", "must be the nextCursor of an earlier page")
		}
		return beforeSequence, nil
	case page.BeforeSequence != nil:
		return *page.BeforeSequence, nil
	default:
		return math.MaxInt64, nil
	}
}

// ListPendingAckMessages returns every message that awaits the caller's acknowledgement, oldest first.
func (s *Service) ListPendingAckMessages(ctx context.Context, queries *store.Queries, caller core.Caller) ([]api.Message, error) {
	rows, err := queries.ListPendingAckMessages(ctx, caller.UserID)
	if err != nil {
		return nil, fmt.Errorf("list pending acknowledgements: %w", err)
	}
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
	}
	return s.ListMessagesByID(ctx, queries, caller.AgencyID, ids)
}

// ListMessagesByID returns the agency's messages in the order of ids, whoever may see them.
func (s *Service) ListMessagesByID(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]api.Message, error) {
	rows, err := queries.ListMessagesByID(ctx, store.ListMessagesByIDParams{AgencyID: agencyID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("list messages by id: %w", err)
	}
	rowsByID := indexByID(rows, func(row store.ListMessagesByIDRow) uuid.UUID { return row.ID })
	orderedRows := make([]store.ListMessagesByIDRow, 0, len(rows))
	for _, id := range ids {
		if row := rowsByID[id]; row != nil {
			orderedRows = append(orderedRows, *row)
		}
	}
	return s.buildMessages(ctx, queries, agencyID, orderedRows)
}

// buildMessages decrypts rows and adds their acknowledgements and media.
func (s *Service) buildMessages(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, rows []store.ListMessagesByIDRow) ([]api.Message, error) {
	messages := make([]api.Message, len(rows))
	for index, row := range rows {
		body, err := s.Keyring.Decrypt(row.ID, row.BodyCiphertext)
		if err != nil {
			return nil, err
		}
		messages[index] = buildMessage(row, string(body))
	}
	if err := attachAcks(ctx, queries, messages); err != nil {
		return nil, err
	}
	return messages, s.attachMedia(ctx, queries, agencyID, messages)
}

func buildMessage(row store.ListMessagesByIDRow, body string) api.Message {
	deliveryState := api.DeliveryStateSent
	if row.IsDelivered {
		deliveryState = api.DeliveryStateDelivered
	}
	return api.Message{
		ID: row.ID, ConversationID: row.ConversationID, Sequence: row.Sequence,
		SenderID: row.SenderID, SenderKind: api.SenderKind(row.SenderKind), SenderName: row.SenderName,
		Body: body, MediaID: row.MediaID, IsSilent: row.IsSilent, DeliveryState: deliveryState,
		AckRequired: row.AckRequired, RecipientIds: row.AckRecipientIds, Acks: []api.Acknowledgement{}, AckClosedAt: row.AckClosedAt,
		CreatedAt: row.CreatedAt, ReceivedAt: row.ReceivedAt,
	}
}

func attachAcks(ctx context.Context, queries *store.Queries, messages []api.Message) error {
	var ids []uuid.UUID
	for _, message := range messages {
		if message.AckRequired {
			ids = append(ids, message.ID)
		}
	}
	if len(ids) == 0 {
		return nil
	}
	rows, err := queries.ListAcksByMessage(ctx, ids)
	if err != nil {
		return fmt.Errorf("list acknowledgements: %w", err)
	}
	messagesByID := indexByID(messages, getMessageID)
	for _, row := range rows {
		message := messagesByID[row.MessageID]
		message.Acks = append(message.Acks, buildAck(row))
	}
	return nil
}

func (s *Service) attachMedia(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, messages []api.Message) error {
	var ids []uuid.UUID
	for _, message := range messages {
		if message.MediaID != nil {
			ids = append(ids, *message.MediaID)
		}
	}
	if len(ids) == 0 {
		return nil
	}
	items, err := s.hooks.ListMediaByID(ctx, queries, agencyID, ids)
	if err != nil {
		return err
	}
	itemsByID := indexByID(items, func(item api.MediaItem) uuid.UUID { return item.ID })
	for index, message := range messages {
		if message.MediaID != nil {
			messages[index].Media = itemsByID[*message.MediaID]
		}
	}
	return nil
}
