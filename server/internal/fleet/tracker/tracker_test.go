package tracker_test

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/fleet/tracker"
	"readback/internal/problem"
)

const (
	batchItem   = `{"externalId": "E4", "unit": "Engine 4", "lat": 47.6, "lon": -122.3, "speedMps": 12.5, "heading": 90, "accuracyM": 6, "recordedAt": "2027-03-01T20:00:00Z"}`
	batchBody   = `{"positions": [` + batchItem + `]}`
	osmAndQuery = "id=E4&lat=47.6&lon=-122.3&speed=25&bearing=90&accuracy=6&timestamp=1803931200"
	osmAndBody  = `{"device_id": "E4", "location": {"timestamp": "2027-03-01T20:00:00.000Z",
		"coords": {"latitude": 47.6, "longitude": -122.3, "speed": 12.5, "heading": 90, "accuracy": 6}}}`
	traccarBody = `{"device": {"uniqueId": "E4"}, "position": {"valid": true, "latitude": 47.6, "longitude": -122.3,
		"speed": 36, "course": 90, "accuracy": 6, "fixTime": "2027-03-01T20:00:00.000+0000"}}`
)

var (
	recordedAt = time.Date(2027, 3, 1, 20, 0, 0, 0, time.UTC)
	options    = tracker.Options{TimeZone: time.UTC, MpsPerSpeedUnit: 0.5, ReceivedAt: recordedAt.Add(time.Minute)}
)

type parser func(body []byte, options tracker.Options) ([]tracker.Position, error)

func parseQuery(query []byte, options tracker.Options) ([]tracker.Position, error) {
	return tracker.ParseOsmAndParameters(string(query), "", options)
}

func editBody(body string, replacements ...string) []byte {
	return []byte(strings.NewReplacer(replacements...).Replace(body))
}

func parseOnePosition(t *testing.T, parse parser, body []byte) tracker.Position {
	t.Helper()
	positions, err := parse(body, options)
	require.NoError(t, err)
	require.Len(t, positions, 1)
	return positions[0]
}

func newExpectedPosition() tracker.Position {
	return tracker.Position{
		ExternalID: "E4", Lat: 47.6, Lon: -122.3, SpeedMps: new(12.5), Heading: new(90.0), AccuracyM: new(6.0), RecordedAt: recordedAt,
	}
}

func TestParseBatchReadsEveryField(t *testing.T) {
	expected := newExpectedPosition()
	expected.Unit = "Engine 4"

	assert.Equal(t, expected, parseOnePosition(t, tracker.ParseBatch, editBody(batchBody)))
}

func TestParseBatchAccepts500Positions(t *testing.T) {
	positions, err := tracker.ParseBatch(editBody(batchBody, "[", "["+strings.Repeat(batchItem+",", 499)), options)

	require.NoError(t, err)
	assert.Len(t, positions, 500)
}

func TestParseOsmAndParametersAcceptsEverySpelling(t *testing.T) {
	replacements := map[string][]string{
		"as sent":            {},
		"deviceid":           {"id=", "deviceid="},
		"heading":            {"bearing", "heading"},
		"location":           {"lat=47.6&lon=", "location=47.6,"},
		"milliseconds":       {"1803931200", "1803931200000"},
		"ISO 8601":           {"1803931200", "2027-03-01T14%3A00%3A00-06%3A00"},
		"unescaped offset":   {"1803931200", "2027-03-01T21:00:00+01:00"},
		"date and time":      {"1803931200", "2027-03-01+20:00:00"},
		"valid and unknowns": {"id=", "valid=true&fuel=24&id="},
	}
	for name, replacement := range replacements {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, newExpectedPosition(), parseOnePosition(t, parseQuery, editBody(osmAndQuery, replacement...)))
		})
	}
}

func TestParseOsmAndParametersMergesQueryAndForm(t *testing.T) {
	query, form, _ := strings.Cut(osmAndQuery, "&")

	positions, err := tracker.ParseOsmAndParameters(query, form+"\n", options)

	require.NoError(t, err)
	assert.Equal(t, []tracker.Position{newExpectedPosition()}, positions)
}

func TestParseOsmAndParametersUsesReceiptTimeWithoutTimestamp(t *testing.T) {
	assert.Equal(t, options.ReceivedAt, parseOnePosition(t, parseQuery, editBody(osmAndQuery, "1803931200", "")).RecordedAt)
}

func TestParseOsmAndParametersDoesNotReadHdopAsAccuracy(t *testing.T) {
	assert.Nil(t, parseOnePosition(t, parseQuery, editBody(osmAndQuery, "accuracy", "hdop")).AccuracyM)
}

func TestParseOsmAndJSONReadsEveryField(t *testing.T) {
	assert.Equal(t, newExpectedPosition(), parseOnePosition(t, tracker.ParseOsmAndJSON, editBody(osmAndBody)))
}

func TestParseOsmAndJSONReadsNegativeValuesAsUnknown(t *testing.T) {
	position := parseOnePosition(t, tracker.ParseOsmAndJSON, editBody(osmAndBody, "12.5", "-1", "90", "-1"))

	assert.Nil(t, position.SpeedMps)
	assert.Nil(t, position.Heading)
}

func TestParseTraccarConvertsKnots(t *testing.T) {
	position := parseOnePosition(t, tracker.ParseTraccar, editBody(traccarBody))

	assert.InDelta(t, 18.52, *position.SpeedMps, 1e-9)
	position.SpeedMps = new(12.5)
	assert.Equal(t, newExpectedPosition(), position)
}

func TestParseTraccarReadsZeroAccuracyAsUnknown(t *testing.T) {
	assert.Nil(t, parseOnePosition(t, tracker.ParseTraccar, editBody(traccarBody, `"accuracy": 6`, `"accuracy": 0`)).AccuracyM)
}

func TestParsersIgnoreReportsWithoutFix(t *testing.T) {
	tests := map[string]struct {
		parse parser
		body  []byte
	}{
		"OsmAnd valid=false": {parseQuery, []byte(osmAndQuery + "&valid=false")},
		"OsmAnd valid=0":     {parseQuery, []byte(osmAndQuery + "&valid=0")},
		"OsmAnd heartbeat":   {tracker.ParseOsmAndJSON, []byte(`{"device_id": "E4", "location": {}}`)},
		"Traccar invalid":    {tracker.ParseTraccar, editBody(traccarBody, "true", "false")},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			positions, err := test.parse(test.body, options)

			require.NoError(t, err)
			assert.Empty(t, positions)
		})
	}
}

func TestParsersNameInvalidField(t *testing.T) {
	tests := []struct {
		parse         parser
		body          []byte
		expectedField string
	}{
		{tracker.ParseBatch, []byte(`{}`), "positions"},
		{tracker.ParseBatch, editBody(batchBody, "[", "["+strings.Repeat(batchItem+",", 500)), "positions"},
		{tracker.ParseBatch, editBody(batchBody, `"E4"`, `""`), "positions[0].externalId"},
		{tracker.ParseBatch, editBody(batchBody, "47.6", "null"), "positions[0].lat"},
		{tracker.ParseBatch, editBody(batchBody, "2027-03-01T", ""), "positions[0].recordedAt"},
		{parseQuery, editBody(osmAndQuery, "id=E4", ""), "id"},
		{parseQuery, editBody(osmAndQuery, "E4", "E%004"), "id"},
		{parseQuery, editBody(osmAndQuery, "47.6", "47,6"), "lat"},
		{parseQuery, editBody(osmAndQuery, "-122.3", ""), "lon"},
		{parseQuery, editBody(osmAndQuery, "=25", "=NaN"), "speed"},
		{parseQuery, editBody(osmAndQuery, "1803931200", "1e300"), "timestamp"},
		{parseQuery, editBody(osmAndQuery, "E4", "%zz"), "query"},
		{tracker.ParseOsmAndJSON, editBody(osmAndBody, "47.6", `"north"`), "location.coords.latitude"},
		{tracker.ParseOsmAndJSON, editBody(osmAndBody, "device_id", "device"), "device_id"},
		{tracker.ParseTraccar, []byte(`{"event": {}}`), "position"},
		{tracker.ParseTraccar, editBody(traccarBody, "fixTime", "time"), "position.fixTime"},
		{tracker.ParseTraccar, []byte(`{"position"`), "body"},
	}
	for _, test := range tests {
		t.Run(test.expectedField, func(t *testing.T) {
			_, err := test.parse(test.body, options)

			var refusal *problem.Error
			require.ErrorAs(t, err, &refusal)
			assert.Equal(t, test.expectedField, refusal.Field)
		})
	}
}

// fuzzParser checks that parse either refuses an input or returns positions that can be stored.
func fuzzParser(f *testing.F, parse parser, seeds ...string) {
	for _, seed := range seeds {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		positions, err := parse(body, options)
		if err != nil {
			require.True(t, problem.HasCode(err, api.ProblemCodeInvalidRequest), "error is not a refusal: %v", err)
		}
		for _, position := range positions {
			require.NotEmpty(t, position.ExternalID)
			require.NoError(t, problem.ValidateText("externalId", position.ExternalID, 255))
			_, err := json.Marshal(position)
			require.NoError(t, err)
		}
	})
}

func FuzzParseBatch(f *testing.F) {
	fuzzParser(f, tracker.ParseBatch, batchBody, `{"positions": [null]}`)
}

func FuzzParseOsmAndParameters(f *testing.F) {
	fuzzParser(f, parseQuery, osmAndQuery, "deviceid=7&location=1,2&timestamp=2027-03-01+20:00:00&heading=360")
}

func FuzzParseOsmAndJSON(f *testing.F) {
	fuzzParser(f, tracker.ParseOsmAndJSON, osmAndBody, `{"device_id": 7, "location": {"coords": {}}}`)
}

func FuzzParseTraccar(f *testing.F) {
	fuzzParser(f, tracker.ParseTraccar, traccarBody, `{"position": {"valid": false}}`)
}
