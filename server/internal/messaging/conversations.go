package messaging

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/eventlog"
)

// endedIncidentVisibility is how long after its last message the channel of an ended incident is listed.
const endedIncidentVisibility = 7 * 24 * time.Hour

// ListConversations returns the caller's conversations, most recent message first. queries must
// belong to a consistent read.
func (s *Service) ListConversations(ctx context.Context, queries *store.Queries, caller core.Caller) ([]api.Conversation, error) {
	return s.listConversations(ctx, queries, caller, nil)
}

func (s *Service) listConversations(ctx context.Context, queries *store.Queries, caller core.Caller, onlyID *uuid.UUID) ([]api.Conversation, error) {
	rows, err := queries.ListUserConversations(ctx, store.ListUserConversationsParams{
		UserID: caller.UserID, ConversationID: onlyID, EndedIncidentCutoff: s.Clock.Now().Add(-endedIncidentVisibility),
	})
	if err != nil {
		return nil, fmt.Errorf("list conversations: %w", err)
	}
	var conversationIDs, lastMessageIDs []uuid.UUID
	for _, row := range rows {
		conversationIDs = append(conversationIDs, row.ID)
		if row.LastMessageID != nil {
			lastMessageIDs = append(lastMessageIDs, *row.LastMessageID)
		}
	}
	states, err := s.listConversationStates(ctx, queries, caller.AgencyID, conversationIDs)
	if err != nil {
		return nil, err
	}
	lastMessages, err := s.ListMessagesByID(ctx, queries, caller.AgencyID, lastMessageIDs)
	if err != nil {
		return nil, err
	}
	pendingAckCounts, err := countPendingAcks(ctx, queries, caller.UserID)
	if err != nil {
		return nil, err
	}

	statesByID := indexByID(states, getConversationID)
	lastMessagesByConversation := indexByID(lastMessages, func(message api.Message) uuid.UUID { return message.ConversationID })
	conversations := make([]api.Conversation, len(rows))
	for index, row := range rows {
		state := statesByID[row.ID]
		conversations[index] = api.Conversation{
			ID: state.ID, Kind: state.Kind, TeamID: state.TeamID, IncidentID: state.IncidentID, Title: state.Title,
			MemberIds: state.MemberIds, Receipts: state.Receipts, LastSequence: state.LastSequence, LastMessageAt: state.LastMessageAt,
			LastMessage: lastMessagesByConversation[row.ID], UnreadCount: int(row.UnreadCount), PendingAckCount: pendingAckCounts[row.ID],
		}
	}
	return conversations, nil
}

func countPendingAcks(ctx context.Context, queries *store.Queries, userID uuid.UUID) (map[uuid.UUID]int, error) {
	rows, err := queries.ListPendingAckMessages(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list pending acknowledgements: %w", err)
	}
	countsByConversation := map[uuid.UUID]int{}
	for _, row := range rows {
		countsByConversation[row.ConversationID]++
	}
	return countsByConversation, nil
}

func (s *Service) listConversationStates(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]api.ConversationState, error) {
	rows, err := queries.ListConversationsByID(ctx, store.ListConversationsByIDParams{AgencyID: agencyID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("list conversations by id: %w", err)
	}
	members, err := queries.ListConversationReceipts(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list conversation members: %w", err)
	}
	states := make([]api.ConversationState, len(rows))
	for index, row := range rows {
		if states[index], err = s.buildConversationState(row.Conversation, row.TeamName); err != nil {
			return nil, err
		}
	}
	statesByID := indexByID(states, getConversationID)
	for _, member := range members {
		if state := statesByID[member.ConversationID]; state != nil {
			state.MemberIds = append(state.MemberIds, member.UserID)
			state.Receipts = append(state.Receipts, buildReceipt(member))
		}
	}
	return states, nil
}

func (s *Service) buildConversationState(row store.Conversation, teamName *string) (api.ConversationState, error) {
	state := api.ConversationState{
		ID: row.ID, Kind: api.ConversationKind(row.Kind), TeamID: row.TeamID, IncidentID: row.IncidentID, Title: teamName,
		LastSequence: row.LastSequence, LastMessageAt: row.LastMessageAt, MemberIds: api.IDList{}, Receipts: []api.Receipt{},
	}
	if row.TitleCiphertext == nil {
		return state, nil
	}
	title, err := s.Keyring.Decrypt(row.ID, row.TitleCiphertext)
	state.Title = new(string(title))
	return state, err
}

func loadConversationReferences(_ context.Context, _ *store.Queries, _ uuid.UUID, keys []eventlog.Key) (map[eventlog.Key]any, error) {
	references := make(map[eventlog.Key]any, len(keys))
	for _, key := range keys {
		references[key] = api.ConversationReference{ConversationID: key.ID}
	}
	return references, nil
}
