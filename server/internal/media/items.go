package media

import (
	"context"
	"encoding/json"
	"fmt"
	"math"
	"strconv"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/problem"
)

const (
	pageSize    = 50
	pinLifetime = 24 * time.Hour
	// maxPinCount bounds the size of a snapshot. The newest pins are kept.
	maxPinCount = 500
)

// GetItem returns an item that the caller may see.
func (s *Service) GetItem(ctx context.Context, caller core.Caller, id uuid.UUID) (api.MediaItem, error) {
	row, err := s.getVisibleRow(ctx, caller, id)
	if err != nil {
		return api.MediaItem{}, err
	}
	return s.decryptItem(row)
}

// getVisibleRow applies the same rule as the ListVisibleMediaIDs query.
func (s *Service) getVisibleRow(ctx context.Context, caller core.Caller, id uuid.UUID) (itemRow, error) {
	row, err := findRow(ctx, s.Queries, caller.AgencyID, id)
	if err != nil {
		return itemRow{}, err
	}
	if row == nil {
		return itemRow{}, problem.NotFound("media item", id)
	}
	if caller.IsCommand() {
		return *row, nil
	}
	isMember, err := isConversationMember(ctx, s.Queries, caller, row.MediaItem.ConversationID)
	if err != nil {
		return itemRow{}, err
	}
	if !isMember {
		return itemRow{}, problem.NotFound("media item", id)
	}
	return *row, nil
}

// ListItems returns one page of the items that the caller may see, most recent upload first.
func (s *Service) ListItems(ctx context.Context, caller core.Caller, cursor *string) (api.MediaItemList, error) {
	filter := newVisibilityFilter(caller, pageSize+1)
	if cursor != nil {
		sequence, err := strconv.ParseInt(*cursor, 10, 64)
		if err != nil {
			return api.MediaItemList{}, problem.Invalid("cursor", "must be a nextCursor of this list")
		}
		filter.BeforeSequence = sequence
	}
	rows, err := s.Queries.ListVisibleMediaIDs(ctx, filter)
	if err != nil {
		return api.MediaItemList{}, fmt.Errorf("list visible media: %w", err)
	}
	var page api.MediaItemList
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		page.NextCursor = new(strconv.FormatInt(rows[pageSize-1].Sequence, 10))
	}
	page.Items, err = s.ListMediaByID(ctx, s.Queries, caller.AgencyID, getIDs(rows))
	return page, err
}

// ListSnapshotPins returns the items with a position that the caller may see, uploaded in the last 24 hours.
func (s *Service) ListSnapshotPins(ctx context.Context, queries *store.Queries, caller core.Caller) ([]api.MediaItem, error) {
	filter := newVisibilityFilter(caller, maxPinCount)
	filter.PinnedSince = new(s.Clock.Now().Add(-pinLifetime))
	rows, err := queries.ListVisibleMediaIDs(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list media pins: %w", err)
	}
	return s.ListMediaByID(ctx, queries, caller.AgencyID, getIDs(rows))
}

func newVisibilityFilter(caller core.Caller, rowLimit int32) store.ListVisibleMediaIDsParams {
	return store.ListVisibleMediaIDsParams{
		AgencyID:       caller.AgencyID,
		UserID:         caller.UserID,
		IsCommand:      caller.IsCommand(),
		BeforeSequence: math.MaxInt64,
		RowLimit:       rowLimit,
	}
}

func getIDs(rows []store.ListVisibleMediaIDsRow) []uuid.UUID {
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
	}
	return ids
}

// ListMediaByID returns the agency's items with the given ids. It does not check who may see them.
func (s *Service) ListMediaByID(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]api.MediaItem, error) {
	rows, err := queries.ListMediaItemsByID(ctx, store.ListMediaItemsByIDParams{AgencyID: agencyID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("list media items: %w", err)
	}
	items := make([]api.MediaItem, len(rows))
	for index, row := range rows {
		if items[index], err = s.decryptItem(row); err != nil {
			return nil, err
		}
	}
	return items, nil
}

type itemRow = store.ListMediaItemsByIDRow

// findRow returns nil when the agency has no item with the given id.
func findRow(ctx context.Context, queries *store.Queries, agencyID, id uuid.UUID) (*itemRow, error) {
	rows, err := queries.ListMediaItemsByID(ctx, store.ListMediaItemsByIDParams{AgencyID: agencyID, Ids: []uuid.UUID{id}})
	if err != nil {
		return nil, fmt.Errorf("get media item %s: %w", id, err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return &rows[0], nil
}

func isConversationMember(ctx context.Context, queries *store.Queries, caller core.Caller, conversationID uuid.UUID) (bool, error) {
	isMember, err := queries.IsConversationMember(ctx, store.IsConversationMemberParams{ConversationID: conversationID, UserID: caller.UserID})
	if err != nil {
		return false, fmt.Errorf("check membership of conversation %s: %w", conversationID, err)
	}
	return isMember, nil
}

func (s *Service) decryptItem(row itemRow) (api.MediaItem, error) {
	stored := row.MediaItem
	caption, err := s.Keyring.Decrypt(stored.ID, stored.CaptionCiphertext)
	if err != nil {
		return api.MediaItem{}, err
	}
	layerJSON, err := s.Keyring.Decrypt(stored.ID, stored.AnnotationLayerCiphertext)
	if err != nil {
		return api.MediaItem{}, err
	}
	item := api.MediaItem{
		ID:             stored.ID,
		AuthorID:       stored.AuthorID,
		AuthorName:     row.AuthorName,
		ConversationID: stored.ConversationID,
		Type:           api.MediaType(stored.Type),
		ContentType:    stored.ContentType,
		SizeBytes:      stored.SizeBytes,
		FileURL:        fmt.Sprintf("/media/%s/file", stored.ID),
		Caption:        string(caption),
		Lat:            stored.Lat,
		Lon:            stored.Lon,
		CapturedAt:     stored.CapturedAt.UTC(),
		WidthPx:        convertOptional[int](stored.WidthPx),
		HeightPx:       convertOptional[int](stored.HeightPx),
		DurationMs:     convertOptional[int](stored.DurationMs),
	}
	if stored.ThumbnailContentType != nil {
		item.ThumbnailURL = new(fmt.Sprintf("/media/%s/thumbnail", stored.ID))
	}
	if err := json.Unmarshal(layerJSON, &item.AnnotationLayer); err != nil {
		return api.MediaItem{}, fmt.Errorf("decode annotation layer of media item %s: %w", stored.ID, err)
	}
	return item, nil
}

func convertOptional[To, From int | int32](value *From) *To {
	if value == nil {
		return nil
	}
	return new(To(*value))
}
