package tracking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/internal/core"
	"readback/internal/database/store"
)

// NewStatePoller returns a poller of the agency's changed positions and configurations. It compares
// PostgreSQL snapshots rather than times, so it reports a late commit and repeats no change. After
// an error, the next call covers both periods.
func (s *Service) NewStatePoller(agencyID uuid.UUID) core.Poller[core.TrackingChange] {
	var previousSnapshot string
	return func(ctx context.Context) ([]core.TrackingChange, error) {
		currentSnapshot, err := s.Queries.GetCurrentSnapshot(ctx)
		if err != nil {
			return nil, fmt.Errorf("get current snapshot: %w", err)
		}
		if previousSnapshot == "" {
			previousSnapshot = currentSnapshot
		}
		if previousSnapshot == currentSnapshot {
			return nil, nil
		}
		changes, err := s.listChanges(ctx, store.ListChangedTrackingStatesParams{
			AgencyID: agencyID, PreviousSnapshot: previousSnapshot, CurrentSnapshot: currentSnapshot,
		})
		if err != nil {
			return nil, err
		}
		previousSnapshot = currentSnapshot
		return changes, nil
	}
}

// listChanges reads the viewers after the states, so that a fix stored after a user has left a team
// never reaches that team.
func (s *Service) listChanges(ctx context.Context, period store.ListChangedTrackingStatesParams) ([]core.TrackingChange, error) {
	rows, err := s.Queries.ListChangedTrackingStates(ctx, period)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	peerRows, err := s.Queries.ListPositionPeers(ctx, mapRows(rows, func(row store.TrackingState) uuid.UUID { return row.UserID }))
	if err != nil {
		return nil, fmt.Errorf("list position peers: %w", err)
	}
	peerIDsByUserID := make(map[uuid.UUID][]uuid.UUID, len(peerRows))
	for _, row := range peerRows {
		peerIDsByUserID[row.UserID] = row.PeerIds
	}
	return mapRows(rows, func(row store.TrackingState) core.TrackingChange {
		// A user with peers is among them.
		viewerIDs, hasPeers := peerIDsByUserID[row.UserID]
		if !hasPeers {
			viewerIDs = []uuid.UUID{row.UserID}
		}
		return core.TrackingChange{State: toState(row), ViewerIDs: viewerIDs}
	}), nil
}
