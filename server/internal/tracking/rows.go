package tracking

import (
	"readback/api"
	"readback/internal/database/store"
)

func toConfig(row store.TrackingState) api.TrackingConfig {
	return api.TrackingConfig{
		UserID:          row.UserID,
		Enabled:         row.Enabled,
		IntervalSec:     api.IntervalSec(row.IntervalSec),
		LockedByConsole: row.LockedByConsole,
		UpdatedBy:       row.UpdatedBy,
		UpdatedAt:       row.UpdatedAt,
		Version:         row.Version,
		AppliedVersion:  row.AppliedVersion,
	}
}

func toState(row store.TrackingState) api.TrackingState {
	state := api.TrackingState{UserID: row.UserID, Enabled: row.Enabled, IntervalSec: api.IntervalSec(row.IntervalSec)}
	if row.RecordedAt != nil {
		state.Position = new(toFix(store.LocationFix{
			UserID:     row.UserID,
			RecordedAt: *row.RecordedAt,
			Lat:        *row.Lat,
			Lon:        *row.Lon,
			AccuracyM:  *row.AccuracyM,
			Heading:    row.Heading,
			BatteryPct: row.BatteryPct,
		}))
	}
	return state
}

func toFix(row store.LocationFix) api.LocationFix {
	fix := api.LocationFix{
		UserID:     row.UserID,
		Lat:        row.Lat,
		Lon:        row.Lon,
		AccuracyM:  row.AccuracyM,
		Heading:    row.Heading,
		RecordedAt: row.RecordedAt,
	}
	if row.BatteryPct != nil {
		fix.BatteryPct = new(int(*row.BatteryPct))
	}
	return fix
}

func mapRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}
