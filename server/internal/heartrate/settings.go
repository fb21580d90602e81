package heartrate

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/problem"
)

const (
	defaultHighBpm = 160
	defaultLowBpm  = 45
)

// GetSnapshotSettings returns the caller's heart rate settings.
func (s *Service) GetSnapshotSettings(ctx context.Context, queries *store.Queries, caller core.Caller) (api.HrSettings, error) {
	settings, err := listSettings(ctx, queries, caller.AgencyID, []uuid.UUID{caller.UserID})
	if err != nil || len(settings) == 0 {
		return api.HrSettings{UserID: caller.UserID, HighBpm: defaultHighBpm, LowBpm: defaultLowBpm}, err
	}
	return settings[0], nil
}

// UpdateSettings stores the caller's settings. Monitoring needs a paired Wear OS watch with a sensor.
func (s *Service) UpdateSettings(ctx context.Context, caller core.Caller, request api.HrSettingsRequest) (api.HrSettings, error) {
	err := s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) error {
		hasWatch, err := tx.HasHeartRateWatch(ctx, caller.UserID)
		if err != nil {
			return fmt.Errorf("read watch: %w", err)
		}
		if request.Enabled && !hasWatch {
			return problem.New(api.ProblemCodeHrUnsupported, "enabled needs a paired watchB that has a heart rate sensor")
		}
		emitSettingsUpdated(tx, caller.UserID)
		return tx.UpsertHrSettings(ctx, store.UpsertHrSettingsParams{
			UserID: caller.UserID, AgencyID: caller.AgencyID, EnabledAt: tx.Now,
			IsEnabled: request.Enabled, HighBpm: int32(request.HighBpm), LowBpm: int32(request.LowBpm),
		})
	})
	return api.HrSettings{UserID: caller.UserID, Enabled: request.Enabled, HighBpm: request.HighBpm, LowBpm: request.LowBpm}, err
}

// UpdateWatch stores the caller's watch, and ends monitoring if it cannot measure heart rate.
func (s *Service) UpdateWatch(ctx context.Context, caller core.Caller, request api.WatchDeviceRequest) (api.WatchDevice, error) {
	watch := api.WatchDevice{
		UserID: caller.UserID, Platform: request.Platform, HasHrSensor: request.HasHrSensor, Paired: request.Paired, LastSeenAt: s.Clock.Now(),
	}
	if request.LastSeenAt != nil && request.LastSeenAt.Before(watch.LastSeenAt) {
		watch.LastSeenAt = request.LastSeenAt.UTC()
	}
	return watch, s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) error {
		err := tx.UpsertWatchDevice(ctx, store.UpsertWatchDeviceParams{
			UserID: caller.UserID, AgencyID: caller.AgencyID, SessionID: caller.SessionID,
			Platform: string(watch.Platform), HasHrSensor: watch.HasHrSensor, IsPaired: watch.Paired, LastSeenAt: watch.LastSeenAt,
		})
		if err != nil {
			return fmt.Errorf("store watch: %w", err)
		}
		return disableWithoutWatch(ctx, tx, caller.UserID)
	})
}

// HandleSessionEnd unpairs the watch of an ended session, in the transaction that ends it.
// Signing out on a second phone leaves the first one's monitoring running.
func (s *Service) HandleSessionEnd(ctx context.Context, tx *eventlog.Tx, userID uuid.UUID) error {
	if err := tx.UnpairWatchOfEndedSession(ctx, userID); err != nil {
		return fmt.Errorf("unpair watch: %w", err)
	}
	return disableWithoutWatch(ctx, tx, userID)
}

func disableWithoutWatch(ctx context.Context, tx *eventlog.Tx, userID uuid.UUID) error {
	hasWatch, err := tx.HasHeartRateWatch(ctx, userID)
	if err != nil || hasWatch {
		return err
	}
	changedRowCount, err := tx.DisableHrMonitoring(ctx, userID)
	if changedRowCount > 0 {
		emitSettingsUpdated(tx, userID)
	}
	return err
}

func emitSettingsUpdated(tx *eventlog.Tx, userID uuid.UUID) {
	tx.Emit(eventlog.HrSettingsUpdated, userID, eventlog.Audience{UserIDs: []uuid.UUID{userID}})
}

func listSettings(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, userIDs []uuid.UUID) ([]api.HrSettings, error) {
	rows, err := queries.ListHrSettings(ctx, store.ListHrSettingsParams{AgencyID: agencyID, UserIds: userIDs})
	if err != nil {
		return nil, fmt.Errorf("list heart rate settings: %w", err)
	}
	settings := make([]api.HrSettings, len(rows))
	for index, row := range rows {
		settings[index] = api.HrSettings{UserID: row.UserID, Enabled: row.IsEnabled, HighBpm: int(row.HighBpm), LowBpm: int(row.LowBpm)}
	}
	return settings, nil
}
