package payload_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/internal/integration/payload"
)

func loadZone(t *testing.T, name string) *time.Location {
	t.Helper()
	zone, err := time.LoadLocation(name)
	require.NoError(t, err)
	return zone
}

func TestParseTimeAroundDaylightSavingChanges(t *testing.T) {
	tests := []struct{ name, zone, value, receivedAt, expected string }{
		{"first occurrence, west of UTC", "America/Los_Angeles", "2027-11-07 01:50:00", "2027-11-07T08:50:01Z", "2027-11-07T08:50:00Z"},
		{"second occurrence, west of UTC", "America/Los_Angeles", "2027-11-07 01:10:00", "2027-11-07T09:10:01Z", "2027-11-07T09:10:00Z"},
		{"first occurrence, east of UTC", "Europe/Berlin", "2027-10-31 02:50:00", "2027-10-31T00:50:01Z", "2027-10-31T00:50:00Z"},
		{"second occurrence, east of UTC", "Europe/Berlin", "2027-10-31 02:10:00", "2027-10-31T01:10:01Z", "2027-10-31T01:10:00Z"},
		{"first occurrence received after the change", "America/Los_Angeles", "2027-11-07 01:50:00", "2027-11-07T09:30:00Z", "2027-11-07T08:50:00Z"},
		{"second occurrence from a fast clock", "America/Los_Angeles", "2027-11-07 01:10:00", "2027-11-07T09:09:00Z", "2027-11-07T09:10:00Z"},
		{"before the repeated hour", "America/Los_Angeles", "2027-11-07 00:50:00", "2027-11-07T12:00:00Z", "2027-11-07T07:50:00Z"},
		{"future time after the repeated hour", "America/Los_Angeles", "2027-11-07 02:10:00", "2027-11-07T08:00:00Z", "2027-11-07T10:10:00Z"},
		{"after the skipped hour", "America/Los_Angeles", "2027-03-14 03:10:00", "2027-03-14T10:10:01Z", "2027-03-14T10:10:00Z"},
		{"in the skipped hour", "America/Los_Angeles", "2027-03-14 02:10:00", "2027-03-14T10:10:01Z", "2027-03-14T10:10:00Z"},
		{"with an offset", "America/Los_Angeles", "2027-11-07T01:10:00-07:00", "2027-11-07T09:10:01Z", "2027-11-07T08:10:00Z"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			receivedAt, err := time.Parse(time.RFC3339, test.receivedAt)
			require.NoError(t, err)

			parsed, err := payload.ParseTime("updatedAt", test.value, loadZone(t, test.zone), receivedAt)

			require.NoError(t, err)
			assert.Equal(t, test.expected, parsed.Format(time.RFC3339))
		})
	}
}

func TestParseExpiryReadsRepeatedHourAsSecondOccurrence(t *testing.T) {
	expiresAt, err := payload.ParseExpiry("expiresAt", "2027-11-07 01:40:00", loadZone(t, "America/Los_Angeles"))

	require.NoError(t, err)
	assert.Equal(t, time.Date(2027, 11, 7, 9, 40, 0, 0, time.UTC), expiresAt)
}
