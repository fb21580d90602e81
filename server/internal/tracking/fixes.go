package tracking

import (
	"context"
	"fmt"
	"math"
	"time"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/geo"
)

// unknownMeasurement is the value that InsertFixBatch stores as null.
const unknownMeasurement = -1

// CreateFixBatch stores the caller's valid fixes and lists the rejected ones. It stores them even
// while tracking is off, because a backlog was recorded earlier.
func (s *Service) CreateFixBatch(ctx context.Context, caller core.Caller, fixes []api.Fix) (api.FixBatchResult, error) {
	now := s.Clock.Now()
	batch := store.InsertFixBatchParams{AgencyID: caller.AgencyID, UserID: caller.UserID, ReceivedAt: now}
	rejections := []api.Rejection{}
	for index, fix := range fixes {
		if code, isRejected := checkFix(fix, now); isRejected {
			rejections = append(rejections, api.Rejection{Index: index, Code: code})
		} else {
			appendFix(&batch, fix)
		}
	}
	if err := s.fixUploads.Acquire(ctx, 1); err != nil {
		return api.FixBatchResult{}, err
	}
	defer s.fixUploads.Release(1)
	if err := s.Queries.InsertFixBatch(ctx, batch); err != nil {
		return api.FixBatchResult{}, fmt.Errorf("insert fixes: %w", err)
	}
	config, err := GetConfig(ctx, s.Queries, caller.AgencyID, caller.UserID)
	return api.FixBatchResult{AcceptedCount: len(batch.RecordedAts), RejectedFixes: rejections, TrackingConfig: config}, err
}

func checkFix(fix api.Fix, now time.Time) (code api.RejectionCode, isRejected bool) {
	if fix.AccuracyM < 0 {
		return api.RejectionCodeOutOfRange, true
	}
	return geo.CheckPosition(fix.Lat, fix.Lon, fix.RecordedAt, now)
}

// appendFix stores an impossible heading or battery level as unknown: the position is still good.
func appendFix(batch *store.InsertFixBatchParams, fix api.Fix) {
	heading, batteryPct := float64(unknownMeasurement), int32(unknownMeasurement)
	if fix.Heading != nil && *fix.Heading >= 0 && *fix.Heading <= 360 {
		heading = math.Mod(*fix.Heading, 360)
	}
	if fix.BatteryPct != nil && *fix.BatteryPct >= 0 && *fix.BatteryPct <= 100 {
		batteryPct = int32(*fix.BatteryPct)
	}
	batch.RecordedAts = append(batch.RecordedAts, fix.RecordedAt)
	batch.Lats = append(batch.Lats, fix.Lat)
	batch.Lons = append(batch.Lons, fix.Lon)
	batch.AccuraciesM = append(batch.AccuraciesM, fix.AccuracyM)
	batch.Headings = append(batch.Headings, heading)
	batch.BatteryPcts = append(batch.BatteryPcts, batteryPct)
}
