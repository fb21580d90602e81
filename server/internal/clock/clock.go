// Package clock supplies the current time, so that tests can replace it.
package clock

import "time"

// Clock returns the current time in UTC, at the microsecond precision that PostgreSQL stores.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return Normalize(time.Now())
}

// Normalize returns instant as PostgreSQL would return it after storing it.
func Normalize(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}
