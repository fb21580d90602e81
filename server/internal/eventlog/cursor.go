package eventlog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/internal/database/store"
	"readback/internal/problem"
)

// The fixed widths make a later cursor compare greater as a string.
const cursorFormat = "%012x-%012x"

// Cursor is a position in an agency's log: the last event that a reader has passed.
type Cursor struct {
	Epoch    int64
	Sequence int64
}

func (c Cursor) String() string {
	return fmt.Sprintf(cursorFormat, c.Epoch, c.Sequence)
}

// ParseCursor reverses Cursor.String.
func ParseCursor(text string) (Cursor, error) {
	var cursor Cursor
	_, err := fmt.Sscanf(text, cursorFormat, &cursor.Epoch, &cursor.Sequence)
	if err != nil || cursor.Sequence < 0 || cursor.String() != text {
		return Cursor{}, problem.Invalid("cursor", "must be a value that the server returned")
	}
	return cursor, nil
}

// GetHead returns the cursor of the agency's newest event.
func GetHead(ctx context.Context, queries *store.Queries, agencyID uuid.UUID) (Cursor, error) {
	head, err := queries.GetEventHead(ctx, agencyID)
	if err != nil {
		return Cursor{}, fmt.Errorf("read head of event log: %w", err)
	}
	return Cursor{Epoch: head.Epoch, Sequence: head.LastSequence}, nil
}

// RotateEpoch invalidates every cursor, so that each client takes a new snapshot, and returns the new epoch.
func (l *Log) RotateEpoch(ctx context.Context) (int64, error) {
	return l.queries.RotateEventEpoch(ctx)
}
