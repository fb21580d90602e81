package dispatch_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/incident/dispatch"
)

const completeJSON = `{
	"externalId": "F27-0412", "type": "Structure fire", "title": " Fire at the cannery ", "priority": "critical",
	"status": "active", "address": "18 Wharf Road", "lat": 47.6062095, "lon": -122.3320708, "isExercise": false,
	"area": {"circles": [{"lat": 47.6, "lon": -122.3, "radiusM": 150}]},
	"notes": ["Smoke showing", {"text": "Gate code 4471", "createdAt": "2027-03-01T19:58:00Z"}],
	"units": ["Engine 4", {"name": "Medic 2", "status": "enRoute"}],
	"reportedAt": "2027-03-01T19:57:00Z", "updatedAt": "2027-03-01T13:59:00-06:00", "expiresAt": "2027-03-02T00:00:00Z"
}`

// parseJSONFields parses the required fields followed by fields.
func parseJSONFields(fields string) (dispatch.Update, error) {
	return dispatch.ParseJSON([]byte(`{"externalId": "F1", "title": "Fire", `+fields+`}`), newOptions())
}

func TestParseJSONReadsEveryField(t *testing.T) {
	update, err := dispatch.ParseJSON([]byte(completeJSON), newOptions())

	require.NoError(t, err)
	assert.Equal(t, dispatch.Update{
		ExternalID: "F27-0412", Type: "Structure fire", Title: "Fire at the cannery",
		Priority: api.IncidentPriorityCritical, Status: api.IncidentStatusActive, Address: "18 Wharf Road",
		Position: dispatch.NewNullable(&api.Coordinate{Lat: 47.6062095, Lon: -122.3320708}),
		Area: dispatch.NewNullable(&api.IncidentArea{
			Polygons: [][]api.Coordinate{}, Circles: []api.AreaCircle{{Lat: 47.6, Lon: -122.3, RadiusM: 150}},
		}),
		Notes:      []dispatch.Note{{Text: "Smoke showing"}, {Text: "Gate code 4471", CreatedAt: new(receivedAt.Add(-2 * time.Minute))}},
		Units:      []dispatch.Unit{{Name: "Engine 4"}, {Name: "Medic 2", Status: api.UnitStatusEnRoute}},
		IsExercise: new(false),
		ReportedAt: new(receivedAt.Add(-3 * time.Minute)),
		UpdatedAt:  new(receivedAt.Add(-time.Minute)),
		ExpiresAt:  dispatch.NewNullable(new(receivedAt.Add(4 * time.Hour))),
	}, update)
}

func TestParseJSONLeavesAbsentAndEmptyFieldsUnset(t *testing.T) {
	update, err := parseJSONFields(`"vendorField": 7, "address": "", "lat": "", "lon": ""`)

	require.NoError(t, err)
	assert.Equal(t, dispatch.Update{ExternalID: "F1", Title: "Fire"}, update)
}

func TestParseJSONClearsNullFields(t *testing.T) {
	update, err := parseJSONFields(`"lat": null, "lon": null, "area": null, "expiresAt": null`)

	require.NoError(t, err)
	assert.Equal(t, dispatch.NewNullable[api.Coordinate](nil), update.Position)
	assert.Equal(t, dispatch.NewNullable[api.IncidentArea](nil), update.Area)
	assert.Equal(t, dispatch.NewNullable[time.Time](nil), update.ExpiresAt)
}

func TestParseJSONReadsZeroCoordinatesAsNoPosition(t *testing.T) {
	update, err := parseJSONFields(`"lat": 0, "lon": 0`)

	require.NoError(t, err)
	assert.Nil(t, update.Position.Value)
}

func TestParseJSONReadsQuotedCoordinates(t *testing.T) {
	update, err := parseJSONFields(`"lat": "47.6", "lon": " -122.3"`)

	require.NoError(t, err)
	assert.Equal(t, &api.Coordinate{Lat: 47.6, Lon: -122.3}, update.Position.Value)
}

func TestParseJSONKeepsEveryDigitOfNumericID(t *testing.T) {
	update, err := dispatch.ParseJSON([]byte(`{"externalId": 20270301000000412, "title": "Fire"}`), newOptions())

	require.NoError(t, err)
	assert.Equal(t, "20270301000000412", update.ExternalID)
}

func TestParseJSONReadsPriorityCodeFromTable(t *testing.T) {
	update, err := parseJSONFields(`"priority": 1`)

	require.NoError(t, err)
	assert.Equal(t, api.IncidentPriorityCritical, update.Priority)
}

func TestParseJSONReadsTimeWithoutOffsetInIntegrationZone(t *testing.T) {
	update, err := parseJSONFields(`"reportedAt": "2027-03-01 14:00:00"`)

	require.NoError(t, err)
	assert.Equal(t, &receivedAt, update.ReportedAt)
}

func TestParseJSONNamesInvalidField(t *testing.T) {
	tests := []struct{ fields, expectedField string }{
		{`"externalId": " "`, "externalId"},
		{`"externalId": "a\u0000b"`, "externalId"},
		{`"externalId": "` + strings.Repeat("x", 256) + `"`, "externalId"},
		{`"externalId": true`, "externalId"},
		{`"title": ""`, "title"},
		{`"title": 5`, "title"},
		{`"priority": "urgent"`, "priority"},
		{`"status": "done"`, "status"},
		{`"lat": 47.6`, "lon"},
		{`"lat": 91, "lon": 10`, "lat"},
		{`"lat": 10, "lon": -181`, "lon"},
		{`"lat": "north", "lon": 10`, "lat"},
		{`"area": {"polygons": [[{"lat": 1, "lon": 1}]]}`, "area.polygons[0]"},
		{`"area": {"circles": [{"lat": 1, "lon": 1, "radiusM": -1}]}`, "area.circles[0]"},
		{`"units": "Engine 4"`, "units"},
		{`"units": ["Engine 4", ""]`, "units[1].name"},
		{`"units": [{"name": "Engine 4", "status": "lost"}]`, "units[0].status"},
		{`"notes": [{"text": "Smoke", "createdAt": "noon"}]`, "notes[0].createdAt"},
		{`"updatedAt": "03/01/2027"`, "updatedAt"},
		{`"reportedAt": "0001-01-01T00:00:00Z"`, "reportedAt"},
		{`"type": `, "body"},
	}
	for _, test := range tests {
		t.Run(test.expectedField, func(t *testing.T) {
			_, err := parseJSONFields(test.fields)

			assertInvalidField(t, test.expectedField, err)
		})
	}
}

func TestParseJSONKeepsExpiryForEmptyValue(t *testing.T) {
	update, err := parseJSONFields(`"expiresAt": ""`)

	require.NoError(t, err)
	assert.False(t, update.ExpiresAt.IsPresent)
}

func FuzzParseJSON(f *testing.F) {
	f.Add([]byte(completeJSON))
	f.Add([]byte(`{"externalId": 7, "title": "Fire", "lat": null, "lon": null, "units": [4, null], "notes": [null]}`))
	f.Add([]byte(`[]`))
	f.Fuzz(func(t *testing.T, body []byte) {
		update, err := dispatch.ParseJSON(body, newOptions())

		assertRefusedOrStorable(t, err, update)
	})
}
