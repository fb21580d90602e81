package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/problem"
)

// OpenDirectConversation returns the caller's conversation with another user, and creates it if there is none.
func (s *Service) OpenDirectConversation(ctx context.Context, caller core.Caller, userID uuid.UUID) (api.Conversation, error) {
	if userID == caller.UserID {
		return api.Conversation{}, problem.Invalid("userId", "must not be the caller's own id")
	}
	var conversations []api.Conversation
	err := s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) error {
		conversationID, err := s.ensureDirectConversation(ctx, tx, caller.UserID, userID)
		if err != nil {
			return err
		}
		conversations, err = s.listConversations(ctx, tx.Queries, caller, &conversationID)
		return err
	})
	if err != nil {
		return api.Conversation{}, err
	}
	return conversations[0], nil
}

func (s *Service) ensureDirectConversation(ctx context.Context, tx *eventlog.Tx, callerID, userID uuid.UUID) (uuid.UUID, error) {
	directKey := min(callerID.String(), userID.String()) + max(callerID.String(), userID.String())
	conversationID, err := tx.GetDirectConversationID(ctx, store.GetDirectConversationIDParams{AgencyID: tx.AgencyID, DirectKey: directKey})
	if !database.IsNotFound(err) {
		return conversationID, err
	}

	isActive, err := tx.IsActiveAgencyUser(ctx, store.IsActiveAgencyUserParams{AgencyID: tx.AgencyID, UserID: userID})
	if err != nil {
		return uuid.Nil, err
	}
	if !isActive {
		return uuid.Nil, problem.NotFound("user", userID)
	}
	conversationID = uuid.New()
	err = tx.InsertConversation(ctx, store.InsertConversationParams{
		ID: conversationID, AgencyID: tx.AgencyID, Kind: string(api.ConversationKindDirect), DirectKey: &directKey, CreatedAt: tx.Now,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert direct conversation: %w", err)
	}
	return conversationID, s.SetMembers(ctx, tx, conversationID, []uuid.UUID{callerID, userID})
}
