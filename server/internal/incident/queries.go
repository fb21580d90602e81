package incident

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/paging"
)

const (
	pageSize = 100
	// recentPeriod is how long an ended incident stays in the snapshot.
	recentPeriod = 24 * time.Hour
)

// Get returns one of the agency's incidents.
func (s *Service) Get(ctx context.Context, caller core.Caller, id uuid.UUID) (api.Incident, error) {
	var stored record
	err := database.ReadConsistently(ctx, s.Pool, func(queries *store.Queries) (err error) {
		stored, err = s.loadRecord(ctx, queries, caller.AgencyID, id)
		return err
	})
	return stored.Incident, err
}

// List returns one page of the agency's incidents, most recently reported first.
func (s *Service) List(ctx context.Context, caller core.Caller, parameters api.ListIncidentsParams) (page api.IncidentList, err error) {
	cursor, err := paging.ParseCursor(parameters.Cursor, paging.EndOfTime)
	if err != nil {
		return page, err
	}
	query := store.ListIncidentPageParams{
		AgencyID: caller.AgencyID, IncludesEnded: parameters.Status != nil && *parameters.Status == api.IncidentFilterAll,
		BeforeReportedAt: cursor.Time, BeforeID: cursor.ID, RowLimit: pageSize + 1,
	}
	err = database.ReadConsistently(ctx, s.Pool, func(queries *store.Queries) error {
		rows, err := queries.ListIncidentPage(ctx, query)
		if err != nil {
			return fmt.Errorf("list incidents: %w", err)
		}
		if len(rows) > pageSize {
			rows = rows[:pageSize]
			lastRow := rows[pageSize-1]
			page.NextCursor = paging.Cursor{Time: lastRow.ReportedAt, ID: lastRow.ID}.Format()
		}
		records, err := s.decodeRows(ctx, queries, rows)
		page.Items = toIncidents(records)
		return err
	})
	return page, err
}

// ListSnapshotIncidents returns the agency's active incidents and those that ended in the last 24 hours.
func (s *Service) ListSnapshotIncidents(ctx context.Context, queries *store.Queries, caller core.Caller) ([]api.Incident, error) {
	rows, err := queries.ListRecentIncidents(ctx, store.ListRecentIncidentsParams{AgencyID: caller.AgencyID, ClosedAfter: s.Clock.Now().Add(-recentPeriod)})
	if err != nil {
		return nil, fmt.Errorf("list recent incidents: %w", err)
	}
	records, err := s.decodeRows(ctx, queries, rows)
	return toIncidents(records), err
}

// listByID supplies the data of incident events.
func (s *Service) listByID(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]api.Incident, error) {
	records, err := s.loadRecords(ctx, queries, agencyID, ids)
	return toIncidents(records), err
}
