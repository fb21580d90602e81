package tracking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/directory"
	"readback/internal/problem"
)

func getState(ctx context.Context, queries *store.Queries, agencyID, userID uuid.UUID) (store.TrackingState, error) {
	row, err := queries.GetTrackingState(ctx, store.GetTrackingStateParams{AgencyID: agencyID, UserID: userID})
	if database.IsNotFound(err) {
		return row, problem.NotFound("user", userID)
	}
	return row, err
}

// ListStates returns the state of each active user that the caller may see, the caller included.
func (s *Service) ListStates(ctx context.Context, caller core.Caller) ([]api.TrackingState, error) {
	if caller.IsCommand() {
		rows, err := s.Queries.ListAgencyTrackingStates(ctx, caller.AgencyID)
		return mapRows(rows, toState), err
	}
	rows, err := s.Queries.ListPeerTrackingStates(ctx, store.ListPeerTrackingStatesParams{AgencyID: caller.AgencyID, ViewerID: caller.UserID})
	return mapRows(rows, toState), err
}

// ListPositions returns the latest fix of each user in ListStates that has one.
func (s *Service) ListPositions(ctx context.Context, caller core.Caller) ([]api.LocationFix, error) {
	states, err := s.ListStates(ctx, caller)
	positions := []api.LocationFix{}
	for _, state := range states {
		if state.Position != nil {
			positions = append(positions, *state.Position)
		}
	}
	return positions, err
}

// ListConsoleStates returns the configuration and latest fix of the agency's active users, by name.
func (s *Service) ListConsoleStates(ctx context.Context, agencyID uuid.UUID) ([]api.ConsoleTrackingState, error) {
	users, err := directory.ListUsers(ctx, s.Queries, agencyID, nil)
	if err != nil {
		return nil, err
	}
	rows, err := s.Queries.ListAgencyTrackingStates(ctx, agencyID)
	if err != nil {
		return nil, fmt.Errorf("list tracking states: %w", err)
	}
	rowsByUserID := make(map[uuid.UUID]store.TrackingState, len(rows))
	for _, row := range rows {
		rowsByUserID[row.UserID] = row
	}
	states := []api.ConsoleTrackingState{}
	for _, user := range users {
		if row, isActive := rowsByUserID[user.ID]; isActive {
			states = append(states, api.ConsoleTrackingState{User: user, TrackingConfig: toConfig(row), Position: toState(row).Position})
		}
	}
	return states, nil
}
