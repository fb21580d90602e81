package heartrate

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/directory"
	"readback/internal/geo"
	"readback/internal/paging"
	"readback/internal/problem"
)

const (
	minSampleBpm   = 1
	maxSampleBpm   = 300
	samplePageSize = 1000
)

// StoreSamples stores the caller's valid samples. A repeated recordedAt counts as accepted.
func (s *Service) StoreSamples(ctx context.Context, caller core.Caller, samples []api.HrSample) (api.HrSamplesResult, error) {
	result := api.HrSamplesResult{RejectedSamples: []api.Rejection{}}
	rows := store.InsertHrSamplesParams{UserID: caller.UserID, AgencyID: caller.AgencyID}
	latestTime := s.Clock.Now().Add(geo.MaxClockSkew)
	for index, sample := range samples {
		switch {
		case sample.Bpm < minSampleBpm || sample.Bpm > maxSampleBpm:
			result.RejectedSamples = append(result.RejectedSamples, api.Rejection{Index: index, Code: api.RejectionCodeOutOfRange})
		case sample.RecordedAt.After(latestTime):
			result.RejectedSamples = append(result.RejectedSamples, api.Rejection{Index: index, Code: api.RejectionCodeFutureTimestamp})
		default:
			rows.RecordedAts, rows.Bpms = append(rows.RecordedAts, sample.RecordedAt), append(rows.Bpms, int32(sample.Bpm))
			result.AcceptedCount++
		}
	}
	if err := s.Queries.InsertHrSamples(ctx, rows); err != nil {
		return api.HrSamplesResult{}, fmt.Errorf("insert heart rate samples: %w", err)
	}
	return result, nil
}

// ListSamples returns one page of the samples of a user of the caller's agency, oldest first.
func (s *Service) ListSamples(ctx context.Context, caller core.Caller, userID uuid.UUID, parameters api.ListUserHrSamplesParams) (api.HeartRateSampleList, error) {
	if !parameters.To.After(parameters.From) {
		return api.HeartRateSampleList{}, problem.Invalid("to", "must be later than from")
	}
	cursor, err := paging.ParseCursor(parameters.Cursor, parameters.From)
	if err != nil {
		return api.HeartRateSampleList{}, err
	}
	users, err := directory.ListUsers(ctx, s.Queries, caller.AgencyID, []uuid.UUID{userID})
	if err != nil {
		return api.HeartRateSampleList{}, err
	}
	if len(users) == 0 {
		return api.HeartRateSampleList{}, problem.NotFound("user", userID)
	}
	rows, err := s.Queries.ListHrSamples(ctx, store.ListHrSamplesParams{
		AgencyID: caller.AgencyID, UserID: userID, FromTime: cursor.Time, ToTime: parameters.To, RowLimit: samplePageSize + 1,
	})
	if err != nil {
		return api.HeartRateSampleList{}, fmt.Errorf("list heart rate samples: %w", err)
	}

	page := api.HeartRateSampleList{Items: []api.HeartRateSample{}}
	if len(rows) > samplePageSize {
		page.NextCursor = paging.Cursor{Time: rows[samplePageSize].RecordedAt}.Format()
		rows = rows[:samplePageSize]
	}
	for _, row := range rows {
		page.Items = append(page.Items, api.HeartRateSample{UserID: row.UserID, Bpm: int(row.Bpm), RecordedAt: row.RecordedAt})
	}
	return page, nil
}
