// Package tracker decodes the formats in which fleet systems send vehicle positions. It has no state.
package tracker

import (
	"math"
	"time"

	"readback/internal/integration/payload"
)

const mpsPerKnot = 1852.0 / 3600

// Options are the integration's settings and the receipt time.
type Options struct {
	// TimeZone applies to a timestamp without an offset.
	TimeZone *time.Location
	// MpsPerSpeedUnit converts the speed parameter of an OsmAnd query.
	MpsPerSpeedUnit float64
	ReceivedAt      time.Time
}

// Position is one decoded report. Its coordinates are not yet checked for range.
type Position struct {
	ExternalID string
	// Unit is the sender's suggestion for a vehicle that has no unit yet.
	Unit       string
	Lat        float64
	Lon        float64
	SpeedMps   *float64
	Heading    *float64
	AccuracyM  *float64
	RecordedAt time.Time
}

// setMeasurements stores the optional values, and drops those that trackers use to mean "unknown".
func (position *Position) setMeasurements(speed *float64, mpsPerSpeedUnit float64, heading, accuracyM *float64) {
	if speed != nil && *speed >= 0 {
		position.SpeedMps = new(*speed * mpsPerSpeedUnit)
	}
	if heading != nil && *heading >= 0 && *heading <= 360 {
		position.Heading = new(math.Mod(*heading, 360))
	}
	if accuracyM != nil && *accuracyM >= 0 {
		position.AccuracyM = accuracyM
	}
}

// setCoordinates stores lat and lon, which the sender's format calls latField and lonField.
func (position *Position) setCoordinates(latField string, lat *float64, lonField string, lon *float64) error {
	if lat == nil {
		return payload.NewRequiredError(latField)
	}
	if lon == nil {
		return payload.NewRequiredError(lonField)
	}
	position.Lat, position.Lon = *lat, *lon
	return nil
}

// setRecordedAt stores the ISO 8601 time in value.
func (position *Position) setRecordedAt(field, value string, options Options) (err error) {
	if value == "" {
		return payload.NewRequiredError(field)
	}
	position.RecordedAt, err = payload.ParseTime(field, value, options.TimeZone, options.ReceivedAt)
	return err
}
