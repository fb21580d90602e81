// Package paging encodes the cursors of lists that are ordered by time.
package paging

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"readback/internal/problem"
)

// EndOfTime is later than every stored time. It starts a list that is ordered newest first.
var EndOfTime = time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)

// Cursor is a position in a list. ID breaks ties, and is zero where times are unique.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// Format returns the cursor as the nextCursor of a page.
func (c Cursor) Format() *string {
	return new(fmt.Sprintf("%d_%s", c.Time.UnixMicro(), c.ID))
}

// ParseCursor reads the cursor parameter. Without one, it returns a cursor at start.
func ParseCursor(text *string, start time.Time) (Cursor, error) {
	if text == nil {
		return Cursor{Time: start}, nil
	}
	timeText, idText, _ := strings.Cut(*text, "_")
	microseconds, timeErr := strconv.ParseInt(timeText, 10, 64)
	id, idErr := uuid.Parse(idText)
	instant := time.UnixMicro(microseconds).UTC()
	if timeErr != nil || idErr != nil || instant.Year() < 1 || instant.After(EndOfTime) {
		return Cursor{}, problem.Invalid("cursor", "must be the nextCursor of an earlier page")
	}
	return Cursor{Time: instant, ID: id}, nil
}
