package messaging

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/problem"
)

// draft is a validated message that has no sequence yet.
type draft struct {
	id             uuid.UUID
	conversationID uuid.UUID
	senderID       uuid.UUID
	senderKind     api.SenderKind
	senderName     string
	body           string
	ackRequired    bool
	isSilent       bool
	mediaID        *uuid.UUID
	// recipientIDs is nil for every member except the sender.
	recipientIDs []uuid.UUID
	createdAt    time.Time
}

type membership = store.ListConversationMembershipsRow

// storeMessages stores drafts in order. The result for a draft whose id is already stored is nil.
func (s *Service) storeMessages(ctx context.Context, tx *eventlog.Tx, drafts []draft) ([]eventlog.Outcome[*api.Message], error) {
	isStored, conversations, err := loadDraftTargets(ctx, tx, drafts)
	if err != nil {
		return nil, err
	}
	outcomes := make([]eventlog.Outcome[*api.Message], len(drafts))
	var rows []store.InsertMessagesParams
	for index, draft := range drafts {
		if isStored[draft.id] {
			continue
		}
		conversation := conversations[draft.conversationID]
		if conversation == nil || (draft.senderKind == api.SenderKindUser && !slices.Contains(conversation.MemberIds, draft.senderID)) {
			outcomes[index].Err = problem.NotFound("conversation", draft.conversationID)
			continue
		}
		if isUnlisted(conversation, tx.Now) {
			// The message lists the channel again, and a phone whose snapshot left it out needs it first.
			EmitConversationUpdated(tx, conversation.ID)
		}
		conversation.LastSequence++
		row, err := s.buildMessageRow(tx, draft, conversation)
		if err != nil {
			return nil, err
		}
		rows = append(rows, row)
		isStored[draft.id] = true
		outcomes[index].Result = buildNewMessage(row, draft.body)
		tx.Emit(eventlog.MessageCreated, draft.id, eventlog.Audience{ConversationID: &conversation.ID})
	}
	return outcomes, insertMessages(ctx, tx, rows)
}

func isUnlisted(conversation *membership, now time.Time) bool {
	hasRecentMessage := conversation.LastMessageAt != nil && now.Sub(*conversation.LastMessageAt) < endedIncidentVisibility
	return conversation.HasIncidentEnded && !hasRecentMessage
}

func loadDraftTargets(ctx context.Context, tx *eventlog.Tx, drafts []draft) (isStored map[uuid.UUID]bool, conversations map[uuid.UUID]*membership, err error) {
	var ids, conversationIDs []uuid.UUID
	for _, draft := range drafts {
		ids, conversationIDs = append(ids, draft.id), append(conversationIDs, draft.conversationID)
	}
	storedIDs, err := tx.ListExistingMessageIDs(ctx, ids)
	if err != nil {
		return nil, nil, fmt.Errorf("list stored message ids: %w", err)
	}
	isStored = make(map[uuid.UUID]bool, len(drafts))
	for _, id := range storedIDs {
		isStored[id] = true
	}
	memberships, err := tx.ListConversationMemberships(ctx, store.ListConversationMembershipsParams{
		AgencyID: tx.AgencyID, Ids: slices.Compact(conversationIDs),
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list conversation members: %w", err)
	}
	return isStored, indexByID(memberships, func(row membership) uuid.UUID { return row.ID }), nil
}

func (s *Service) buildMessageRow(tx *eventlog.Tx, draft draft, conversation *membership) (store.InsertMessagesParams, error) {
	recipientIDs := draft.recipientIDs
	if recipientIDs == nil {
		recipientIDs = slices.DeleteFunc(slices.Clone(conversation.MemberIds), func(id uuid.UUID) bool { return id == draft.senderID })
	}
	pendingAckUserIDs := []uuid.UUID{}
	if draft.ackRequired {
		pendingAckUserIDs = recipientIDs
	}
	bodyCiphertext, err := s.Keyring.Encrypt(draft.id, []byte(draft.body))
	return store.InsertMessagesParams{
		ID: draft.id, AgencyID: tx.AgencyID, ConversationID: conversation.ID, Sequence: conversation.LastSequence,
		SenderID: draft.senderID, SenderKind: string(draft.senderKind), SenderName: draft.senderName,
		BodyCiphertext: bodyCiphertext, AckRequired: draft.ackRequired, IsSilent: draft.isSilent, MediaID: draft.mediaID,
		RecipientIds: recipientIDs, PendingAckUserIds: pendingAckUserIDs, CreatedAt: draft.createdAt, ReceivedAt: tx.Now,
	}, err
}

// buildNewMessage returns what reading the row back would return.
func buildNewMessage(row store.InsertMessagesParams, body string) *api.Message {
	return new(buildMessage(store.ListMessagesByIDRow{
		ID: row.ID, ConversationID: row.ConversationID, Sequence: row.Sequence,
		SenderID: row.SenderID, SenderKind: row.SenderKind, SenderName: row.SenderName,
		AckRequired: row.AckRequired, AckRecipientIds: row.PendingAckUserIds, IsSilent: row.IsSilent, MediaID: row.MediaID,
		CreatedAt: row.CreatedAt, ReceivedAt: row.ReceivedAt,
	}, body))
}

func insertMessages(ctx context.Context, tx *eventlog.Tx, rows []store.InsertMessagesParams) error {
	if len(rows) == 0 {
		return nil
	}
	if _, err := tx.InsertMessages(ctx, rows); err != nil {
		return fmt.Errorf("insert messages: %w", err)
	}
	lastSequences := map[uuid.UUID]int64{}
	for _, row := range rows {
		lastSequences[row.ConversationID] = row.Sequence
	}
	heads := store.UpdateConversationHeadsParams{Now: tx.Now}
	for id, lastSequence := range lastSequences {
		heads.Ids, heads.LastSequences = append(heads.Ids, id), append(heads.LastSequences, lastSequence)
	}
	return tx.UpdateConversationHeads(ctx, heads)
}
