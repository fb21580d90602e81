package incident

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/integration"
	"readback/internal/messaging"
)

// publishChange stores a change that comes from dispatch or a timeout, and tells the incident's channel.
func (s *Service) publishChange(ctx context.Context, tx *eventlog.Tx, sender integration.Integration, result change) error {
	if current := &result.current; current.ConversationID == nil && current.isActive() && len(current.Units) > 0 {
		current.ConversationID = new(uuid.New())
		if err := s.messages.CreateIncidentConversation(ctx, tx, *current.ConversationID, current.ID, current.getChannelTitle()); err != nil {
			return fmt.Errorf("create incident channel: %w", err)
		}
	}
	if err := s.saveChange(ctx, tx, &result); err != nil {
		return err
	}
	if result.current.ConversationID == nil {
		return nil
	}
	if result.current.isActive() {
		if err := s.updateMembers(ctx, tx, result.current.ID, *result.current.ConversationID); err != nil {
			return err
		}
	}
	if result.previous.ConversationID != nil {
		if err := s.announceChange(ctx, tx, sender, result); err != nil {
			return err
		}
	}
	return s.alertUnits(ctx, tx, sender, result)
}

// HandleUsersChanged runs in the transaction that creates or changes users, and updates the channels
// of active incidents. The channel of an ended incident keeps the members who worked it.
func (s *Service) HandleUsersChanged(ctx context.Context, tx *eventlog.Tx, _ []uuid.UUID) error {
	// The rows are not decrypted, so that a roster change needs no encryption key.
	rows, err := tx.ListActiveIncidentChannels(ctx, tx.AgencyID)
	if err != nil {
		return fmt.Errorf("list active incident channels: %w", err)
	}
	for _, row := range rows {
		if err := s.updateMembers(ctx, tx, row.ID, *row.ConversationID); err != nil {
			return err
		}
	}
	return nil
}

// updateMembers makes the users of the incident's units and the agency's commanders its channel's members.
func (s *Service) updateMembers(ctx context.Context, tx *eventlog.Tx, incidentID, conversationID uuid.UUID) error {
	memberIDs, err := tx.ListIncidentChannelMemberIDs(ctx, store.ListIncidentChannelMemberIDsParams{AgencyID: tx.AgencyID, IncidentID: incidentID})
	if err != nil {
		return fmt.Errorf("list incident channel members: %w", err)
	}
	return s.messages.SetMembers(ctx, tx, conversationID, memberIDs)
}

func (s *Service) announceChange(ctx context.Context, tx *eventlog.Tx, sender integration.Integration, result change) error {
	previous, current := result.previous, result.current
	if current.isActive() != previous.isActive() {
		if err := s.messages.SetIncidentEnded(ctx, tx, *current.ConversationID, !current.isActive()); err != nil {
			return err
		}
	}
	if title := current.getChannelTitle(); title != previous.getChannelTitle() {
		if err := s.messages.RenameIncidentConversation(ctx, tx, *current.ConversationID, title); err != nil {
			return err
		}
	}
	for _, text := range result.formatAnnouncements() {
		if _, err := s.messages.PostIntegrationMessage(ctx, tx, current.newMessage(sender, text)); err != nil {
			return fmt.Errorf("post incident announcement: %w", err)
		}
	}
	return nil
}

// alertUnits sends each newly assigned unit a message of which only its own users are recipients.
func (s *Service) alertUnits(ctx context.Context, tx *eventlog.Tx, sender integration.Integration, result change) error {
	current := result.current
	responderIDs, err := listResponderIDs(ctx, tx, current)
	if err != nil {
		return err
	}
	for _, unitName := range result.dispatchedUnits {
		message := current.newMessage(sender, current.formatDispatch(unitName))
		message.AckRequired = !current.IsExercise
		// Not nil, which would mean every member.
		message.RecipientIDs = append([]uuid.UUID{}, responderIDs[current.findUnit(unitName)]...)
		messageID, err := s.messages.PostIntegrationMessage(ctx, tx, message)
		if err != nil {
			return fmt.Errorf("post dispatch message: %w", err)
		}
		if err := tx.InsertIncidentDispatch(ctx, store.InsertIncidentDispatchParams{MessageID: messageID, IncidentID: current.ID, UnitName: unitName}); err != nil {
			return fmt.Errorf("insert incident dispatch: %w", err)
		}
	}
	return nil
}

func (r record) newMessage(sender integration.Integration, text string) messaging.IntegrationMessage {
	return messaging.IntegrationMessage{
		ConversationID: *r.ConversationID, IntegrationID: sender.ID, IntegrationName: sender.Name,
		Body: r.labelExercise(text), IsSilent: r.IsExercise,
	}
}

func (r record) getChannelTitle() string {
	return r.labelExercise(r.Title)
}
