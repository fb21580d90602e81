package heartrate

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/paging"
)

const alertPageSize = 100

// ListAlerts returns one page of the agency's alerts, newest first.
func (s *Service) ListAlerts(ctx context.Context, caller core.Caller, parameters api.ListHrAlertsParams) (api.HrAlertList, error) {
	cursor, err := paging.ParseCursor(parameters.Cursor, paging.EndOfTime)
	if err != nil {
		return api.HrAlertList{}, err
	}
	query := store.ListHrAlertsParams{AgencyID: caller.AgencyID, BeforeTime: cursor.Time, BeforeID: cursor.ID, RowLimit: alertPageSize + 1}
	if parameters.State != nil {
		query.IsOpen = new(*parameters.State == api.HrAlertStateOpen)
	}
	rows, err := s.Queries.ListHrAlerts(ctx, query)
	if err != nil {
		return api.HrAlertList{}, fmt.Errorf("list heart rate alerts: %w", err)
	}
	if len(rows) <= alertPageSize {
		return api.HrAlertList{Items: toAlerts(rows)}, nil
	}
	lastRow := rows[alertPageSize-1]
	nextCursor := paging.Cursor{Time: lastRow.RaisedAt, ID: lastRow.ID}
	return api.HrAlertList{Items: toAlerts(rows[:alertPageSize]), NextCursor: nextCursor.Format()}, nil
}

// ListSnapshotAlerts returns the open alerts that the caller may see.
func (s *Service) ListSnapshotAlerts(ctx context.Context, queries *store.Queries, caller core.Caller) ([]api.HrAlert, error) {
	rows, err := queries.ListOpenHrAlerts(ctx, store.ListOpenHrAlertsParams{
		AgencyID: caller.AgencyID, UserID: caller.UserID, IsCommand: caller.IsCommand(),
	})
	return toAlerts(rows), err
}

func listAlertsByID(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]api.HrAlert, error) {
	rows, err := queries.ListHrAlertsByID(ctx, store.ListHrAlertsByIDParams{AgencyID: agencyID, Ids: ids})
	return toAlerts(rows), err
}

func toAlerts(rows []store.HrAlert) []api.HrAlert {
	alerts := make([]api.HrAlert, len(rows))
	for index, row := range rows {
		alerts[index] = toAlert(row)
	}
	return alerts
}

func toAlert(row store.HrAlert) api.HrAlert {
	state := api.HrAlertStateOpen
	if row.AcknowledgedAt != nil {
		state = api.HrAlertStateAcknowledged
	}
	return api.HrAlert{
		ID: row.ID, UserID: row.UserID, Kind: api.HrAlertKind(row.Kind), Bpm: int(row.Bpm), RaisedAt: row.RaisedAt,
		State: state, AcknowledgedBy: row.AcknowledgedBy, AcknowledgedAt: row.AcknowledgedAt,
	}
}
