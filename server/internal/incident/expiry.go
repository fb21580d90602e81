package incident

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/integration"
)

// closeOverdueIncidents closes the incidents that have expired or reached their auto-close time.
func (s *Service) closeOverdueIncidents(ctx context.Context) error {
	overdue, err := s.Queries.ListOverdueIncidents(ctx, store.ListOverdueIncidentsParams{Now: s.Clock.Now()})
	if err != nil {
		return fmt.Errorf("list overdue incidents: %w", err)
	}
	var failures []error
	for _, row := range overdue {
		failures = append(failures, s.Events.Append(ctx, row.AgencyID, func(tx *eventlog.Tx) error {
			return s.closeIfOverdue(ctx, tx, row.ID)
		}))
	}
	return errors.Join(failures...)
}

// closeIfOverdue checks again under the lock, since another instance or a new message may have come first.
func (s *Service) closeIfOverdue(ctx context.Context, tx *eventlog.Tx, id uuid.UUID) error {
	overdue, err := tx.ListOverdueIncidents(ctx, store.ListOverdueIncidentsParams{ID: &id, Now: tx.Now})
	if err != nil || len(overdue) == 0 {
		return err
	}
	stored, err := s.loadRecord(ctx, tx.Queries, tx.AgencyID, id)
	if err != nil {
		return err
	}
	sender, err := integration.Get(ctx, tx.Queries, tx.AgencyID, stored.integrationID)
	if err != nil {
		return err
	}
	closing := change{previous: stored, current: stored.clone(), isTimeout: true}
	closing.current.Status, closing.current.ClosedAt = api.IncidentStatusClosed, &overdue[0].Deadline
	return s.publishChange(ctx, tx, sender, closing)
}
