package eventlog

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/database/store"
	"readback/internal/problem"
)

const (
	// PageSize is the most events in a page.
	PageSize = 500
	// maxScannedEvents bounds the time that a page takes when few events are for the reader.
	maxScannedEvents = 100_000
)

// Reader is the user for whom a page is filtered.
type Reader struct {
	AgencyID  uuid.UUID
	UserID    uuid.UUID
	IsCommand bool
}

// Page is the EventPage of the API, with its items already encoded.
type Page struct {
	Items      []json.RawMessage `json:"items"`
	NextCursor string            `json:"nextCursor"`
	HasMore    bool              `json:"hasMore"`
}

// ReadPage returns the reader's next events after the given cursor.
func (l *Log) ReadPage(ctx context.Context, reader Reader, after Cursor) (Page, error) {
	head, err := GetHead(ctx, l.queries, reader.AgencyID)
	if err != nil {
		return Page{}, err
	}
	if after.Epoch != head.Epoch || after.Sequence > head.Sequence {
		return Page{}, problem.New(api.ProblemCodeCursorExpired, "cursor %s is not in the event log; take a new snapshot", after)
	}

	next := Cursor{Epoch: head.Epoch, Sequence: min(head.Sequence, after.Sequence+maxScannedEvents)}
	rows, err := l.queries.ListUserEvents(ctx, store.ListUserEventsParams{
		AgencyID: reader.AgencyID, UserID: reader.UserID, IsCommand: reader.IsCommand,
		AfterSequence: after.Sequence, ThroughSequence: next.Sequence, PageSize: PageSize,
	})
	if err != nil {
		return Page{}, fmt.Errorf("list events: %w", err)
	}
	if len(rows) == PageSize {
		next.Sequence = rows[PageSize-1].Sequence
	}
	items, err := l.encodeEvents(ctx, reader.AgencyID, head.Epoch, rows)
	if err != nil {
		return Page{}, err
	}
	items = slices.DeleteFunc(items, func(item json.RawMessage) bool { return item == nil })
	return Page{Items: items, NextCursor: next.String(), HasMore: next != head}, nil
}

// Broadcast is an event that is ready to be sent to everyone in its audience.
type Broadcast struct {
	Type     Type
	EntityID uuid.UUID
	// JSON is nil for an event that is not sent to clients.
	JSON json.RawMessage
	// IsForAgency means that every user receives the event, whatever UserIDs holds.
	IsForAgency bool
	UserIDs     []uuid.UUID
}

// ReadBroadcasts returns every event of the agency after the cursor, up to and including throughSequence.
func (l *Log) ReadBroadcasts(ctx context.Context, agencyID uuid.UUID, after Cursor, throughSequence int64) ([]Broadcast, error) {
	rows, err := l.queries.ListAgencyEvents(ctx, store.ListAgencyEventsParams{
		AgencyID: agencyID, AfterSequence: after.Sequence, ThroughSequence: throughSequence,
	})
	if err != nil {
		return nil, fmt.Errorf("list events: %w", err)
	}
	encoded, err := l.encodeEvents(ctx, agencyID, after.Epoch, rows)
	if err != nil {
		return nil, err
	}
	audiences, err := l.resolveAudiences(ctx, agencyID, rows)
	if err != nil {
		return nil, fmt.Errorf("resolve event audiences: %w", err)
	}
	broadcasts := make([]Broadcast, len(rows))
	for index, row := range rows {
		broadcasts[index] = Broadcast{
			Type: Type(row.Type), EntityID: row.EntityID, JSON: encoded[index],
			IsForAgency: row.AudienceAgency, UserIDs: audiences[index],
		}
	}
	return broadcasts, nil
}

// resolveAudiences returns the user ids that each row selects, by the rules of the ListUserEvents query.
func (l *Log) resolveAudiences(ctx context.Context, agencyID uuid.UUID, rows []store.Event) ([][]uuid.UUID, error) {
	memberIDs, err := l.listMemberIDs(ctx, agencyID, rows)
	if err != nil {
		return nil, err
	}
	var commandIDs []uuid.UUID
	if slices.ContainsFunc(rows, func(row store.Event) bool { return row.AudienceCommand }) {
		if commandIDs, err = l.queries.ListCommandAudience(ctx, agencyID); err != nil {
			return nil, err
		}
	}
	audiences := make([][]uuid.UUID, len(rows))
	for index, row := range rows {
		var userIDs []uuid.UUID
		if row.AudienceConversationID != nil {
			userIDs = memberIDs[*row.AudienceConversationID]
		}
		if row.AudienceCommand {
			userIDs = UniteUserIDs(userIDs, commandIDs)
		}
		audiences[index] = UniteUserIDs(userIDs, row.AudienceUserIds)
	}
	return audiences, nil
}

// UniteUserIDs returns each id of both lists once, and changes neither. first must have no duplicates.
func UniteUserIDs(first, second []uuid.UUID) []uuid.UUID {
	if len(second) == 0 {
		return first
	}
	united := slices.Concat(first, second)
	slices.SortFunc(united, func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	return slices.Compact(united)
}

func (l *Log) listMemberIDs(ctx context.Context, agencyID uuid.UUID, rows []store.Event) (map[uuid.UUID][]uuid.UUID, error) {
	var conversationIDs []uuid.UUID
	for _, row := range rows {
		if row.AudienceConversationID != nil {
			conversationIDs = append(conversationIDs, *row.AudienceConversationID)
		}
	}
	memberIDs := map[uuid.UUID][]uuid.UUID{}
	if len(conversationIDs) == 0 {
		return memberIDs, nil
	}
	conversations, err := l.queries.ListConversationMemberships(ctx, store.ListConversationMembershipsParams{
		AgencyID: agencyID, Ids: slices.Compact(conversationIDs),
	})
	for _, conversation := range conversations {
		memberIDs[conversation.ID] = conversation.MemberIds
	}
	return memberIDs, err
}
