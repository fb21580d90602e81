package heartrate

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/directory"
	"readback/internal/eventlog"
	"readback/internal/problem"
	"readback/internal/webhook"
)

const (
	noSignalTimeout = 2 * time.Minute
	uploadInterval  = time.Minute
)

// alertWebhook is the data of an hr_alert.raised webhook.
type alertWebhook struct {
	api.HrAlert
	UserName string `json:"userName"`
	Unit     string `json:"unit"`
}

// RaiseAlert stores an alert from the wearer's phone. It is accepted whatever the settings say,
// because it can have been queued before monitoring was turned off.
func (s *Service) RaiseAlert(ctx context.Context, caller core.Caller, request api.HrAlertRequest) (api.HrAlert, error) {
	var row store.HrAlert
	err := s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) (err error) {
		row, err = tx.GetHrAlert(ctx, request.ID)
		if database.IsNotFound(err) {
			row, err = s.createAlert(ctx, tx, caller.UserID, request)
		}
		if err == nil && row.UserID != caller.UserID {
			return problem.New(api.ProblemCodeIDConflict, "id %s belongs to another user's alert", request.ID)
		}
		return err
	})
	return toAlert(row), err
}

// raiseGapAlerts covers phones that are dead or out of range, which cannot report a gap themselves.
func (s *Service) raiseGapAlerts(ctx context.Context) error {
	now := s.Clock.Now()
	gaps, err := s.Queries.ListHrGaps(ctx, store.ListHrGapsParams{Now: now, Cutoff: now.Add(-noSignalTimeout - uploadInterval)})
	if err != nil {
		return fmt.Errorf("list heart rate gaps: %w", err)
	}
	var failures []error
	for _, gap := range gaps {
		request := api.HrAlertRequest{
			ID: uuid.New(), Kind: api.HrAlertKindNoSignal, Bpm: int(gap.LastBpm), RaisedAt: now, GapStartedAt: &gap.StartedAt,
		}
		failures = append(failures, s.Events.Append(ctx, gap.AgencyID, func(tx *eventlog.Tx) error {
			_, err := s.createAlert(ctx, tx, gap.UserID, request)
			return err
		}))
	}
	return errors.Join(failures...)
}

// createAlert returns the stored alert instead when the phone or an instance has already raised one for the gap.
func (s *Service) createAlert(ctx context.Context, tx *eventlog.Tx, userID uuid.UUID, request api.HrAlertRequest) (store.HrAlert, error) {
	alert := store.InsertHrAlertParams{
		ID: request.ID, AgencyID: tx.AgencyID, UserID: userID, Kind: string(request.Kind), Bpm: int32(request.Bpm), RaisedAt: request.RaisedAt,
	}
	// A wrong clock must not cost an alert, nor put one where it would cover later gaps.
	if alert.RaisedAt.After(tx.Now) {
		alert.RaisedAt = tx.Now
	}
	if request.Kind == api.HrAlertKindNoSignal {
		gapStart, err := getGapStart(ctx, tx, userID, alert.RaisedAt, request.GapStartedAt)
		if err != nil {
			return store.HrAlert{}, fmt.Errorf("find start of heart rate gap: %w", err)
		}
		row, err := tx.GetHrAlertOfGap(ctx, store.GetHrAlertOfGapParams{UserID: userID, GapStartedAt: gapStart, RaisedAt: alert.RaisedAt})
		if !database.IsNotFound(err) {
			return row, err
		}
		alert.GapStartedAt = &gapStart
	}
	row, err := tx.InsertHrAlert(ctx, alert)
	if err != nil {
		return store.HrAlert{}, fmt.Errorf("insert heart rate alert: %w", err)
	}
	return row, s.announceAlert(ctx, tx, row)
}

func getGapStart(ctx context.Context, tx *eventlog.Tx, userID uuid.UUID, raisedAt time.Time, reportedStart *time.Time) (time.Time, error) {
	if reportedStart != nil {
		return *reportedStart, nil
	}
	latestStart := raisedAt.Add(-noSignalTimeout)
	return tx.GetHrGapStart(ctx, store.GetHrGapStartParams{UserID: userID, Until: latestStart, Fallback: latestStart})
}

func (s *Service) announceAlert(ctx context.Context, tx *eventlog.Tx, row store.HrAlert) error {
	tx.Emit(eventlog.HrAlertRaised, row.ID, getAlertAudience(row))
	users, err := directory.ListUsers(ctx, tx.Queries, tx.AgencyID, []uuid.UUID{row.UserID})
	if err != nil {
		return err
	}
	data := alertWebhook{HrAlert: toAlert(row), UserName: users[0].DisplayName, Unit: users[0].Unit}
	return s.webhooks.Enqueue(ctx, tx, webhook.HrAlertRaised, data)
}

// AcknowledgeAlert closes an alert. A repeat keeps the first acknowledgement.
func (s *Service) AcknowledgeAlert(ctx context.Context, caller core.Caller, id uuid.UUID) (api.HrAlert, error) {
	var row store.HrAlert
	err := s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) (err error) {
		row, err = tx.GetHrAlert(ctx, id)
		if database.IsNotFound(err) || (err == nil && row.AgencyID != caller.AgencyID) {
			return problem.NotFound("heart rate alert", id)
		}
		if err != nil || row.AcknowledgedAt != nil {
			return err
		}
		tx.Emit(eventlog.HrAlertAcknowledged, id, getAlertAudience(row))
		row, err = tx.AcknowledgeHrAlert(ctx, store.AcknowledgeHrAlertParams{ID: id, UserID: caller.UserID, Now: tx.Now})
		return err
	})
	return toAlert(row), err
}

func getAlertAudience(row store.HrAlert) eventlog.Audience {
	return eventlog.Audience{UserIDs: []uuid.UUID{row.UserID}, Command: true}
}
