// Package geo holds the rules that phone fixes and vehicle positions share.
package geo

import (
	"time"

	"readback/api"
)

// MaxClockSkew is how far ahead of the server's clock a reported time may be.
const MaxClockSkew = 2 * time.Minute

// IsInRange reports whether lat is within ±90 and lon within ±180 degrees. NaN is out of range.
func IsInRange(lat, lon float64) bool {
	return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180
}

// CheckPosition returns the reason to reject a position, and whether there is one.
func CheckPosition(lat, lon float64, recordedAt, now time.Time) (code api.RejectionCode, isRejected bool) {
	switch {
	case !IsInRange(lat, lon), recordedAt.Unix() < 0:
		return api.RejectionCodeOutOfRange, true
	case lat == 0 && lon == 0:
		// Receivers report (0, 0) before they have a fix.
		return api.RejectionCodeZeroCoordinates, true
	case recordedAt.After(now.Add(MaxClockSkew)):
		return api.RejectionCodeFutureTimestamp, true
	default:
		return "", false
	}
}
