package tracking

import (
	"context"
	"fmt"
	"io"
	"iter"
	"strconv"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/database/store"
	"readback/internal/directory"
	"readback/internal/problem"
)

const historyPageSize = 1000

// HistoryQuery selects a user's fixes from From, inclusive, to To, exclusive.
type HistoryQuery struct {
	AgencyID uuid.UUID
	UserID   uuid.UUID
	From     time.Time
	To       time.Time
}

// ListHistory returns one page of fixes, oldest first. The cursor is the time of a page's first fix.
func (s *Service) ListHistory(ctx context.Context, query HistoryQuery, cursor *string) (api.LocationFixList, error) {
	if _, err := s.getHistoryUser(ctx, query); err != nil {
		return api.LocationFixList{}, err
	}
	if cursor != nil {
		microseconds, err := strconv.ParseInt(*cursor, 10, 64)
		if err != nil || microseconds < query.From.UnixMicro() || microseconds > query.To.UnixMicro() {
			return api.LocationFixList{}, problem.Invalid("cursor", "must be a value that the server returned for this time range")
		}
		query.From = time.UnixMicro(microseconds)
	}
	fixes, nextFrom, err := s.readHistoryPage(ctx, query)
	page := api.LocationFixList{Items: fixes}
	if nextFrom != nil {
		page.NextCursor = new(strconv.FormatInt(nextFrom.UnixMicro(), 10))
	}
	return page, err
}

// PrepareTrack validates query and returns a function that writes its fixes as GPX. The function
// reads one page at a time, so a slow download holds no database connection.
func (s *Service) PrepareTrack(ctx context.Context, query HistoryQuery) (func(io.Writer) error, error) {
	user, err := s.getHistoryUser(ctx, query)
	if err != nil {
		return nil, err
	}
	return func(writer io.Writer) error { return writeGPX(writer, user.DisplayName, s.iterateHistory(ctx, query)) }, nil
}

func (s *Service) getHistoryUser(ctx context.Context, query HistoryQuery) (api.User, error) {
	if query.To.Before(query.From) {
		return api.User{}, problem.Invalid("to", "must not be before from")
	}
	return directory.GetUser(ctx, s.Queries, query.AgencyID, query.UserID)
}

func (s *Service) iterateHistory(ctx context.Context, query HistoryQuery) iter.Seq2[api.LocationFix, error] {
	return func(yield func(api.LocationFix, error) bool) {
		for {
			fixes, nextFrom, err := s.readHistoryPage(ctx, query)
			if err != nil {
				yield(api.LocationFix{}, err)
				return
			}
			for _, fix := range fixes {
				if !yield(fix, nil) {
					return
				}
			}
			if nextFrom == nil {
				return
			}
			query.From = *nextFrom
		}
	}
}

func (s *Service) readHistoryPage(ctx context.Context, query HistoryQuery) (fixes []api.LocationFix, nextFrom *time.Time, err error) {
	rows, err := s.Queries.ListLocationFixes(ctx, store.ListLocationFixesParams{
		UserID: query.UserID, FromTime: query.From, ToTime: query.To, RowLimit: historyPageSize + 1,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list fixes: %w", err)
	}
	if len(rows) > historyPageSize {
		rows, nextFrom = rows[:historyPageSize], &rows[historyPageSize].RecordedAt
	}
	return mapRows(rows, toFix), nextFrom, nil
}
