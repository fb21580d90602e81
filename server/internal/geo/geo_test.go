package geo_test

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"readback/api"
	"readback/internal/geo"
)

func TestCheckPosition(t *testing.T) {
	now := time.Date(2027, 3, 1, 10, 0, 0, 0, time.UTC)
	tests := []struct {
		name         string
		lat, lon     float64
		clockOffset  time.Duration
		expectedCode api.RejectionCode
	}{
		{"accepts the equator", 0, 32.5, 0, ""},
		{"accepts the prime meridian", 51.48, 0, 0, ""},
		{"accepts the range limits", -90, 180, 0, ""},
		{"accepts an old position", 47.6, -122.3, -48 * time.Hour, ""},
		{"accepts exactly 2 minutes ahead", 47.6, -122.3, 2 * time.Minute, ""},
		{"rejects over 2 minutes ahead", 47.6, -122.3, 2*time.Minute + time.Millisecond, api.RejectionCodeFutureTimestamp},
		{"rejects zero coordinates", 0, 0, 0, api.RejectionCodeZeroCoordinates},
		{"rejects a latitude over 90", 90.001, 0, 0, api.RejectionCodeOutOfRange},
		{"rejects a longitude under -180", 0, -180.001, 0, api.RejectionCodeOutOfRange},
		{"rejects a time before 1970", 47.6, -122.3, -60 * 365 * 24 * time.Hour, api.RejectionCodeOutOfRange},
		{"rejects NaN", math.NaN(), 10, 0, api.RejectionCodeOutOfRange},
		{"rejects infinity", 10, math.Inf(1), 0, api.RejectionCodeOutOfRange},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			code, isRejected := geo.CheckPosition(test.lat, test.lon, now.Add(test.clockOffset), now)

			assert.Equal(t, test.expectedCode, code)
			assert.Equal(t, test.expectedCode != "", isRejected)
		})
	}
}
