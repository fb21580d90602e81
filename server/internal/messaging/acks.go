package messaging

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/problem"
)

// IntegrationAck is a user's acknowledgement of an integration's message.
type IntegrationAck struct {
	api.Acknowledgement
	ConversationID uuid.UUID
	IntegrationID  uuid.UUID
	IncidentID     *uuid.UUID
}

type ackTarget = store.ListAckTargetsRow

// Acknowledge stores the caller's acknowledgement. A repeat returns the first one.
func (s *Service) Acknowledge(ctx context.Context, caller core.Caller, request api.AckRequest) (api.Acknowledgement, error) {
	ackedAt, err := s.normalizeClientTime("ackedAt", request.AckedAt)
	if err != nil {
		return api.Acknowledgement{}, err
	}
	ack := api.Acknowledgement{MessageID: request.MessageID, UserID: caller.UserID, Source: request.Source, AckedAt: ackedAt}
	return s.acks.Submit(ctx, caller.AgencyID, ack)
}

func (s *Service) storeAcks(ctx context.Context, tx *eventlog.Tx, acks []api.Acknowledgement) ([]eventlog.Outcome[api.Acknowledgement], error) {
	keys := make([]eventlog.Key, len(acks))
	for index, ack := range acks {
		keys[index] = eventlog.Key{ID: ack.MessageID, UserID: ack.UserID}
	}
	storedAcks, err := listAcksByKey(ctx, tx.Queries, keys)
	if err != nil {
		return nil, err
	}
	messageIDs, _ := eventlog.SplitKeys(keys)
	targetRows, err := tx.ListAckTargets(ctx, store.ListAckTargetsParams{AgencyID: tx.AgencyID, Ids: slices.Compact(messageIDs)})
	if err != nil {
		return nil, fmt.Errorf("list acknowledged messages: %w", err)
	}
	targets := indexByID(targetRows, func(target ackTarget) uuid.UUID { return target.ID })

	outcomes := make([]eventlog.Outcome[api.Acknowledgement], len(acks))
	var newAcks []api.Acknowledgement
	for index, ack := range acks {
		key := keys[index]
		if _, isStored := storedAcks[key]; !isStored {
			if outcomes[index].Err = authorizeAck(ack, targets[key.ID]); outcomes[index].Err != nil {
				continue
			}
			storedAcks[key] = ack
			newAcks = append(newAcks, ack)
			tx.EmitKey(eventlog.AckCreated, key, eventlog.Audience{ConversationID: &targets[key.ID].ConversationID})
		}
		outcomes[index].Result = storedAcks[key]
	}
	if err := insertAcks(ctx, tx, newAcks); err != nil {
		return nil, err
	}
	return outcomes, s.reportIntegrationAcks(ctx, tx, newAcks, targets)
}

func authorizeAck(ack api.Acknowledgement, target *ackTarget) error {
	switch {
	case target == nil || !slices.Contains(target.MemberIds, ack.UserID):
		return problem.NotFound("message", ack.MessageID)
	case !target.AckRequired:
		return problem.New(api.ProblemCodeNotRecipient, "message %s does not ask for an acknowledgement", ack.MessageID)
	case !slices.Contains(target.RecipientIds, ack.UserID):
		return problem.New(api.ProblemCodeNotRecipient, "the caller is not a recipient of message %s", ack.MessageID)
	default:
		return nil
	}
}

func insertAcks(ctx context.Context, tx *eventlog.Tx, acks []api.Acknowledgement) error {
	if len(acks) == 0 {
		return nil
	}
	rows := make([]store.InsertAcksParams, len(acks))
	messageIDs := make([]uuid.UUID, len(acks))
	for index, ack := range acks {
		messageIDs[index] = ack.MessageID
		rows[index] = store.InsertAcksParams{
			MessageID: ack.MessageID, UserID: ack.UserID, Source: string(ack.Source), AckedAt: ack.AckedAt, ReceivedAt: tx.Now,
		}
	}
	if _, err := tx.InsertAcks(ctx, rows); err != nil {
		return fmt.Errorf("insert acknowledgements: %w", err)
	}
	return tx.RefreshPendingAckUsers(ctx, slices.Compact(messageIDs))
}

func (s *Service) reportIntegrationAcks(ctx context.Context, tx *eventlog.Tx, acks []api.Acknowledgement, targets map[uuid.UUID]*ackTarget) error {
	for _, ack := range acks {
		target := targets[ack.MessageID]
		if api.SenderKind(target.SenderKind) != api.SenderKindIntegration {
			continue
		}
		err := s.hooks.OnIntegrationAck(ctx, tx, IntegrationAck{
			Acknowledgement: ack, ConversationID: target.ConversationID, IntegrationID: target.SenderID, IncidentID: target.IncidentID,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func listAcksByKey(ctx context.Context, queries *store.Queries, keys []eventlog.Key) (map[eventlog.Key]api.Acknowledgement, error) {
	messageIDs, userIDs := eventlog.SplitKeys(keys)
	rows, err := queries.ListAcksByKey(ctx, store.ListAcksByKeyParams{MessageIds: messageIDs, UserIds: userIDs})
	if err != nil {
		return nil, fmt.Errorf("list acknowledgements: %w", err)
	}
	acks := make(map[eventlog.Key]api.Acknowledgement, len(rows))
	for _, row := range rows {
		acks[eventlog.Key{ID: row.MessageID, UserID: row.UserID}] = buildAck(row)
	}
	return acks, nil
}

func loadAcks(ctx context.Context, queries *store.Queries, _ uuid.UUID, keys []eventlog.Key) (map[eventlog.Key]any, error) {
	acks, err := listAcksByKey(ctx, queries, keys)
	entities := make(map[eventlog.Key]any, len(acks))
	for key, ack := range acks {
		entities[key] = ack
	}
	return entities, err
}

func buildAck(row store.Acknowledgement) api.Acknowledgement {
	return api.Acknowledgement{MessageID: row.MessageID, UserID: row.UserID, Source: api.AckSource(row.Source), AckedAt: row.AckedAt}
}
