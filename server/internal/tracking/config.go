package tracking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/audit"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/problem"
)

// GetConfig returns the tracking configuration of one of the agency's users.
func GetConfig(ctx context.Context, queries *store.Queries, agencyID, userID uuid.UUID) (api.TrackingConfig, error) {
	row, err := getState(ctx, queries, agencyID, userID)
	return toConfig(row), err
}

// GetSnapshotConfig returns the caller's tracking configuration from the snapshot's transaction.
func (s *Service) GetSnapshotConfig(ctx context.Context, queries *store.Queries, caller core.Caller) (api.TrackingConfig, error) {
	return GetConfig(ctx, queries, caller.AgencyID, caller.UserID)
}

func listConfigs(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, userIDs []uuid.UUID) ([]api.TrackingConfig, error) {
	rows, err := queries.ListTrackingStatesByID(ctx, store.ListTrackingStatesByIDParams{AgencyID: agencyID, UserIds: userIDs})
	return mapRows(rows, toConfig), err
}

// UpdateOwnConfig applies a change made on the caller's phone, unless the console overrides it.
func (s *Service) UpdateOwnConfig(ctx context.Context, caller core.Caller, request api.TrackingConfigRequest) (api.TrackingConfig, error) {
	var config api.TrackingConfig
	err := s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) error {
		current, err := getState(ctx, tx.Queries, caller.AgencyID, caller.UserID)
		if err != nil {
			return err
		}
		if err := checkConsoleOverride(current, request.BaseVersion); err != nil {
			return err
		}
		config = toConfig(current)
		if config.Enabled == request.Enabled && config.IntervalSec == request.IntervalSec {
			return nil
		}
		config, err = saveOwnChange(ctx, tx, current, request.Enabled, request.IntervalSec)
		return err
	})
	return config, err
}

// HandleSignOut turns tracking off when a user signs out of their last phone, so that the roster shows
// someone who is off duty as off and not as stale. A console lock keeps its setting.
func (s *Service) HandleSignOut(ctx context.Context, tx *eventlog.Tx, userID uuid.UUID) error {
	isSignedIn, err := tx.HasLiveSession(ctx, store.HasLiveSessionParams{UserID: userID, Now: tx.Now})
	if err != nil || isSignedIn {
		return err
	}
	current, err := getState(ctx, tx.Queries, tx.AgencyID, userID)
	if err != nil || !current.Enabled || current.LockedByConsole {
		return err
	}
	_, err = saveOwnChange(ctx, tx, current, false, api.IntervalSec(current.IntervalSec))
	return err
}

func saveOwnChange(ctx context.Context, tx *eventlog.Tx, current store.TrackingState, enabled bool, intervalSec api.IntervalSec) (api.TrackingConfig, error) {
	config := toConfig(current)
	config.Enabled, config.IntervalSec = enabled, intervalSec
	config.UpdatedBy, config.UpdatedAt = config.UserID, tx.Now
	config.Version++
	// A phone applies its own change before the server hears of it.
	config.AppliedVersion = config.Version
	return config, saveConfig(ctx, tx, config, current.ConsoleVersion)
}

func checkConsoleOverride(current store.TrackingState, baseVersion *int64) error {
	var refusal *problem.Error
	switch {
	case current.LockedByConsole:
		refusal = problem.New(api.ProblemCodeTrackingLocked, "tracking is locked by the console")
	case baseVersion != nil && current.ConsoleVersion > *baseVersion:
		refusal = problem.New(api.ProblemCodeTrackingChanged,
			"the console changed tracking in version %d, after baseVersion %d", current.ConsoleVersion, *baseVersion)
	default:
		return nil
	}
	refusal.TrackingConfig = new(toConfig(current))
	return refusal
}

// UpdateConsoleConfig sets a user's tracking for a commander. Unchanged values also make a new
// version, which overrides a change that is still queued on the phone.
func (s *Service) UpdateConsoleConfig(
	ctx context.Context, caller core.Caller, userID uuid.UUID, request api.ConsoleTrackingConfigRequest,
) (api.TrackingConfig, error) {
	var config api.TrackingConfig
	err := s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) (err error) {
		if config, err = GetConfig(ctx, tx.Queries, caller.AgencyID, userID); err != nil {
			return err
		}
		config.Enabled, config.IntervalSec, config.LockedByConsole = request.Enabled, request.IntervalSec, request.LockedByConsole
		config.UpdatedBy, config.UpdatedAt = caller.UserID, tx.Now
		config.Version++
		return saveConfig(ctx, tx, config, config.Version)
	})
	return config, err
}

func saveConfig(ctx context.Context, tx *eventlog.Tx, config api.TrackingConfig, consoleVersion int64) error {
	err := tx.UpsertTrackingConfig(ctx, store.UpsertTrackingConfigParams{
		UserID:          config.UserID,
		AgencyID:        tx.AgencyID,
		Enabled:         config.Enabled,
		IntervalSec:     int32(config.IntervalSec),
		LockedByConsole: config.LockedByConsole,
		UpdatedBy:       config.UpdatedBy,
		UpdatedAt:       config.UpdatedAt,
		Version:         config.Version,
		ConsoleVersion:  consoleVersion,
		AppliedVersion:  config.AppliedVersion,
	})
	if err != nil {
		return fmt.Errorf("store tracking configuration: %w", err)
	}
	tx.Emit(eventlog.TrackingConfigUpdated, config.UserID, eventlog.Audience{UserIDs: []uuid.UUID{config.UserID}})
	action := "tracking.changed_by_user"
	if consoleVersion == config.Version {
		action = "tracking.changed_by_console"
	}
	return audit.Record(ctx, tx.Queries, audit.Entry{
		AgencyID:   tx.AgencyID,
		OccurredAt: tx.Now,
		Actor:      audit.UserActor(config.UpdatedBy),
		Action:     action,
		TargetID:   config.UserID,
		Details:    map[string]any{"enabled": config.Enabled, "intervalSec": config.IntervalSec, "lockedByConsole": config.LockedByConsole},
	})
}

// ConfirmConfig records that the caller's phone has applied version. It ignores an older version,
// and a newer one than is stored, which a phone can hold after a database restore.
func (s *Service) ConfirmConfig(ctx context.Context, caller core.Caller, version int64) error {
	return s.Queries.SetAppliedTrackingVersion(ctx, store.SetAppliedTrackingVersionParams{UserID: caller.UserID, AppliedVersion: version})
}
