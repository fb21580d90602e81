package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/database/store"
	"readback/internal/eventlog"
)

// CreateTeamConversation creates a team's channel without members. Its title is always the team's name.
func (s *Service) CreateTeamConversation(ctx context.Context, tx *eventlog.Tx, conversationID, teamID uuid.UUID) error {
	return tx.InsertConversation(ctx, store.InsertConversationParams{
		ID: conversationID, AgencyID: tx.AgencyID, Kind: string(api.ConversationKindTeam), TeamID: &teamID, CreatedAt: tx.Now,
	})
}

// CreateIncidentConversation creates an incident's channel without members.
func (s *Service) CreateIncidentConversation(ctx context.Context, tx *eventlog.Tx, conversationID, incidentID uuid.UUID, title string) error {
	titleCiphertext, err := s.Keyring.Encrypt(conversationID, []byte(title))
	if err != nil {
		return err
	}
	return tx.InsertConversation(ctx, store.InsertConversationParams{
		ID: conversationID, AgencyID: tx.AgencyID, Kind: string(api.ConversationKindIncident),
		IncidentID: &incidentID, TitleCiphertext: titleCiphertext, CreatedAt: tx.Now,
	})
}

// SetMembers makes userIDs the conversation's only members. It emits nothing when they already are.
func (s *Service) SetMembers(ctx context.Context, tx *eventlog.Tx, conversationID uuid.UUID, userIDs []uuid.UUID) error {
	removedIDs, err := tx.RemoveOtherConversationMembers(ctx, store.RemoveOtherConversationMembersParams{
		AgencyID: tx.AgencyID, ConversationID: conversationID, UserIds: userIDs,
	})
	if err != nil {
		return fmt.Errorf("remove conversation members: %w", err)
	}
	addedCount, err := tx.AddConversationMembers(ctx, store.AddConversationMembersParams{
		AgencyID: tx.AgencyID, ConversationID: conversationID, UserIds: userIDs,
	})
	if err != nil {
		return fmt.Errorf("add conversation members: %w", err)
	}
	if len(removedIDs) > 0 {
		tx.Emit(eventlog.ConversationLeft, conversationID, eventlog.Audience{UserIDs: removedIDs})
	}
	if len(removedIDs) > 0 || addedCount > 0 {
		EmitConversationUpdated(tx, conversationID)
	}
	return nil
}

// EmitConversationUpdated sends the conversation's state to its members. Call it after renaming a team.
func EmitConversationUpdated(tx *eventlog.Tx, conversationID uuid.UUID) {
	tx.Emit(eventlog.ConversationUpdated, conversationID, eventlog.Audience{ConversationID: &conversationID})
}

// RenameIncidentConversation replaces the title of an incident's channel.
func (s *Service) RenameIncidentConversation(ctx context.Context, tx *eventlog.Tx, conversationID uuid.UUID, title string) error {
	titleCiphertext, err := s.Keyring.Encrypt(conversationID, []byte(title))
	if err != nil {
		return err
	}
	EmitConversationUpdated(tx, conversationID)
	return tx.UpdateConversationTitle(ctx, store.UpdateConversationTitleParams{
		AgencyID: tx.AgencyID, ID: conversationID, TitleCiphertext: titleCiphertext,
	})
}

// SetIncidentEnded records whether a channel's incident has ended. Once it has, the integration's
// messages no longer await acknowledgement, and the channel is listed only while it has recent messages.
func (s *Service) SetIncidentEnded(ctx context.Context, tx *eventlog.Tx, conversationID uuid.UUID, hasEnded bool) error {
	err := tx.UpdateConversationIncidentEnded(ctx, store.UpdateConversationIncidentEndedParams{
		AgencyID: tx.AgencyID, ID: conversationID, HasIncidentEnded: hasEnded,
	})
	if err != nil {
		return fmt.Errorf("update incident channel: %w", err)
	}
	if !hasEnded {
		// A phone whose snapshot left the channel out needs it again.
		EmitConversationUpdated(tx, conversationID)
		return nil
	}
	messageIDs, err := tx.CloseIntegrationMessageAcks(ctx, store.CloseIntegrationMessageAcksParams{
		AgencyID: tx.AgencyID, ConversationID: conversationID, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("close acknowledgements: %w", err)
	}
	for _, messageID := range messageIDs {
		tx.Emit(eventlog.MessageUpdated, messageID, eventlog.Audience{ConversationID: &conversationID})
	}
	return nil
}
