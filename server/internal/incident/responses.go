package incident

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/clock"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/messaging"
	"readback/internal/problem"
	"readback/internal/webhook"
)

// responseData is the part of a webhook's data that says who responded to which call.
type responseData struct {
	IntegrationID uuid.UUID `json:"integrationId"`
	IncidentID    uuid.UUID `json:"incidentId"`
	ExternalID    string    `json:"externalId"`
	Unit          string    `json:"unit"`
	UserID        uuid.UUID `json:"userId"`
	UserName      string    `json:"userName"`
}

type unitStatusData struct {
	responseData
	Status    api.UnitStatus `json:"status"`
	ChangedAt time.Time      `json:"changedAt"`
}

type acknowledgementData struct {
	responseData
	MessageID uuid.UUID     `json:"messageId"`
	Source    api.AckSource `json:"source"`
	AckedAt   time.Time     `json:"ackedAt"`
}

// SetUnitStatus sets the status of the caller's own unit as of the time of the tap, and tells
// dispatch. It also applies to an ended incident, because a tap can wait in a phone's queue.
func (s *Service) SetUnitStatus(ctx context.Context, caller core.Caller, id uuid.UUID, request api.UnitStatusRequest) (api.Incident, error) {
	var result change
	err := s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) error {
		stored, err := s.loadRecord(ctx, tx.Queries, caller.AgencyID, id)
		if err != nil {
			return err
		}
		index, err := findOwnUnit(stored, caller, request.Unit)
		if err != nil {
			return err
		}
		result = change{previous: stored, current: stored.clone()}
		tappedAt := getEarlierTime(clock.Normalize(request.ChangedAt), tx.Now)
		if !stored.acceptsResponderStatus(index, request.Status, tappedAt) {
			return nil
		}
		result.current.setUnitStatus(index, request.Status, tappedAt, true)
		if err := s.saveChange(ctx, tx, &result); err != nil {
			return err
		}
		return s.webhooks.Enqueue(ctx, tx, webhook.UnitStatusChanged, unitStatusData{
			responseData: responseData{
				IntegrationID: stored.integrationID, IncidentID: id, ExternalID: stored.ExternalID,
				Unit: stored.Units[index].Name, UserID: caller.UserID, UserName: caller.DisplayName,
			},
			Status: request.Status, ChangedAt: tappedAt,
		})
	})
	return result.current.Incident, err
}

// findOwnUnit returns the index of the caller's unit. requestedUnit guards a queued tap against a
// change of the caller's unit in the meantime.
func findOwnUnit(stored record, caller core.Caller, requestedUnit *string) (int, error) {
	if requestedUnit != nil && !isSameUnit(*requestedUnit, caller.Unit) {
		return 0, problem.New(api.ProblemCodeUnitNotAssigned, "unit %q is not the caller's unit %q", *requestedUnit, caller.Unit)
	}
	index := stored.findUnit(caller.Unit)
	if index < 0 {
		return 0, problem.New(api.ProblemCodeUnitNotAssigned, "the caller's unit %q is not assigned to incident %s", caller.Unit, stored.ID)
	}
	return index, nil
}

// HandleDispatchAck runs in the transaction that stores an acknowledgement of a dispatch message, and tells dispatch.
func (s *Service) HandleDispatchAck(ctx context.Context, tx *eventlog.Tx, ack messaging.IntegrationAck) error {
	row, err := tx.GetIncidentDispatch(ctx, store.GetIncidentDispatchParams{AgencyID: tx.AgencyID, MessageID: ack.MessageID, UserID: ack.UserID})
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get incident dispatch: %w", err)
	}
	return s.webhooks.Enqueue(ctx, tx, webhook.DispatchAcknowledged, acknowledgementData{
		responseData: responseData{
			IntegrationID: ack.IntegrationID, IncidentID: row.IncidentID, ExternalID: row.ExternalID,
			Unit: row.UnitName, UserID: ack.UserID, UserName: row.DisplayName,
		},
		MessageID: ack.MessageID, Source: ack.Source, AckedAt: ack.AckedAt,
	})
}
