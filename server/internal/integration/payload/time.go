package payload

import (
	"strings"
	"time"

	"readback/internal/clock"
	"readback/internal/problem"
)

// The years that a timestamp may have. Anything else is a sender's placeholder or a wrong unit.
const (
	minYear = 1900
	maxYear = 9000
)

// senderClockTolerance is how far after its receipt an ambiguous local time still counts as past.
const senderClockTolerance = 5 * time.Minute

// The layouts also match fractional seconds, which time.Parse accepts after any seconds field.
var (
	offsetLayouts = []string{time.RFC3339, "2006-01-02T15:04:05Z0700", "2006-01-02T15:04:05Z07", "2006-01-02T15:04Z07:00"}
	localLayouts  = []string{"2006-01-02T15:04:05", "2006-01-02T15:04"}
)

// ParseTime reads the ISO 8601 time of a past event, with T or a space after the date. A value
// without an offset is resolved by ResolveLocalTime.
func ParseTime(field, value string, zone *time.Location, receivedAt time.Time) (time.Time, error) {
	normalized := strings.Replace(strings.ToUpper(strings.TrimSpace(value)), " ", "T", 1)
	if parsed, isValid := ParseWithLayouts(offsetLayouts, normalized); isValid {
		return normalizeTime(field, parsed)
	}
	if wallTime, isValid := ParseWithLayouts(localLayouts, normalized); isValid {
		return normalizeTime(field, ResolveLocalTime(wallTime, zone, receivedAt))
	}
	return time.Time{}, problem.Invalid(field, "must be an ISO 8601 time such as 2027-03-01T14:05:00Z; got %.40q", value)
}

// ParseExpiry is ParseTime for a future event: an ambiguous local time is its second occurrence.
func ParseExpiry(field, value string, zone *time.Location) (time.Time, error) {
	return ParseTime(field, value, zone, time.Date(maxYear, time.December, 31, 0, 0, 0, 0, time.UTC))
}

// ParseWithLayouts parses text with the first of layouts that matches. A time without an offset is in UTC.
func ParseWithLayouts(layouts []string, text string) (parsed time.Time, isValid bool) {
	for _, layout := range layouts {
		if parsed, err := time.Parse(layout, text); err == nil {
			return parsed, true
		}
	}
	return time.Time{}, false
}

// ResolveLocalTime returns the instant at which zone's clocks show the fields of wallTime, which is
// in UTC. When daylight saving time ends, an hour occurs twice and time.Date may choose either. The
// result is then the second occurrence, unless that is still in the future at receivedAt.
func ResolveLocalTime(wallTime time.Time, zone *time.Location, receivedAt time.Time) time.Time {
	getOffset := func(instant time.Time) time.Duration {
		_, seconds := instant.In(zone).Zone()
		return time.Duration(seconds) * time.Second
	}
	withEarlierOffset := wallTime.Add(-getOffset(wallTime.AddDate(0, 0, -1)))
	withLaterOffset := wallTime.Add(-getOffset(wallTime.AddDate(0, 0, 1)))
	showsWallTime := func(instant time.Time) bool { return instant.Add(getOffset(instant)).Equal(wallTime) }

	isLaterOffsetInFuture := withLaterOffset.After(receivedAt.Add(senderClockTolerance))
	if !showsWallTime(withLaterOffset) || (showsWallTime(withEarlierOffset) && isLaterOffsetInFuture) {
		return withEarlierOffset
	}
	return withLaterOffset
}

// normalizeTime returns value in UTC at PostgreSQL's precision, so that it equals its stored form.
func normalizeTime(field string, value time.Time) (time.Time, error) {
	if year := value.Year(); year < minYear || year > maxYear {
		return time.Time{}, problem.Invalid(field, "must be between the years %d and %d; got %d", minYear, maxYear, year)
	}
	return clock.Normalize(value), nil
}
