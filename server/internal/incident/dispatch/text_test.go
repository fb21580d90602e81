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

const completePage = `ID: F27-0412
CALL: Structure fire
PRI: 1
ADDR: 18 Wharf Road
APT: 4B
CITY: Port Ellis
ST: WA
GPS: 47.6062, -122.3321
UNIT: Engine 4, Medic 2
DATE: 03/01/2027
TIME: 13:57:00
PLACE: Ellis Cannery
X: 1st Ave / Dock St
INFO: Caller says: smoke showing
MAP: 14-C
Second caller confirms
`

// parsePageLines parses a CALL line followed by lines.
func parsePageLines(t *testing.T, lines string) dispatch.Update {
	t.Helper()
	update, err := dispatch.ParseText("CALL: Fire\n"+lines, newOptions())
	require.NoError(t, err)
	return update
}

func TestParseTextReadsEveryLabel(t *testing.T) {
	update, err := dispatch.ParseText(completePage, newOptions())

	require.NoError(t, err)
	assert.Equal(t, dispatch.Update{
		ExternalID: "F27-0412", Type: "Structure fire", Title: "Structure fire",
		Priority: api.IncidentPriorityCritical, Status: api.IncidentStatusActive,
		Address:  "18 Wharf Road, Apt 4B, Port Ellis, WA",
		Position: dispatch.NewNullable(&api.Coordinate{Lat: 47.6062, Lon: -122.3321}),
		Units:    []dispatch.Unit{{Name: "Engine 4"}, {Name: "Medic 2"}},
		Notes: []dispatch.Note{
			{Text: "Place: Ellis Cannery"}, {Text: "Cross streets: 1st Ave / Dock St"}, {Text: "Caller says: smoke showing"},
			{Text: "MAP: 14-C"}, {Text: "Second caller confirms"},
		},
		ReportedAt:             new(receivedAt.Add(-3 * time.Minute)),
		KeepsEarlierReportTime: true,
	}, update)
}

func TestParseTextAcceptsEveryLineEnding(t *testing.T) {
	expected, err := dispatch.ParseText(completePage, newOptions())
	require.NoError(t, err)

	for _, lineEnding := range []string{"\r\n", "\r", " \n\n"} {
		actual, err := dispatch.ParseText(strings.ReplaceAll(completePage, "\n", lineEnding), newOptions())

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestParseTextAcceptsLabelsAndCodesInAnyCase(t *testing.T) {
	assert.Equal(t, api.IncidentPriorityHigh, parsePageLines(t, " pri :d").Priority)
}

func TestParseTextIgnoresEmptyValues(t *testing.T) {
	assert.Equal(t, parsePageLines(t, ""), parsePageLines(t, "PRI:\nADDR:\nGPS:\nUNIT: ,\nX:\nINFO:"))
}

func TestParseTextIgnoresFramingCharacters(t *testing.T) {
	update, err := dispatch.ParseText("\x02CALL: Fire\x03\x00\x00", newOptions())

	require.NoError(t, err)
	assert.Equal(t, parsePageLines(t, ""), update)
}

func TestParseTextCollectsUnitsFromSeveralLines(t *testing.T) {
	update := parsePageLines(t, "UNIT: Engine\u00a0 4;Medic 2\nUNIT: Ladder 1")

	assert.Equal(t, []dispatch.Unit{{Name: "Engine 4"}, {Name: "Medic 2"}, {Name: "Ladder 1"}}, update.Units)
}

func TestParseTextKeepsRepeatedLabelAsNote(t *testing.T) {
	update := parsePageLines(t, "ID: F1\nID: driver has a state license")

	assert.Equal(t, "F1", update.ExternalID)
	assert.Equal(t, []string{"ID: driver has a state license"}, getNoteTexts(update))
}

func TestParseTextKeepsUnreadableValueAsNote(t *testing.T) {
	for _, line := range []string{"GPS: 47 36 22 N 122 19 55 W", "GPS: 147.6, -122.3", "GPS: 47,6 122,3", "TIME: noon", "PRI: 9", "APT: 4B"} {
		t.Run(line, func(t *testing.T) {
			update := parsePageLines(t, line)

			assert.Equal(t, []string{line}, getNoteTexts(update))
			assert.False(t, update.Position.IsPresent)
			assert.Nil(t, update.ReportedAt)
			assert.Empty(t, update.Address)
		})
	}
}

func TestParseTextClearsPositionForZeroCoordinates(t *testing.T) {
	assert.Equal(t, dispatch.NewNullable[api.Coordinate](nil), parsePageLines(t, "GPS: 0.000,0.000").Position)
}

func TestParseTextReadsReportTimeInIntegrationZone(t *testing.T) {
	for _, lines := range []string{
		"DATE: 3/1/27\nTIME: 2:00 pm", "DATE: 2027-03-01\nTIME: 1400", "DATE: 03-01-2027\nTIME: 14:00", "TIME: 14:00:00",
	} {
		assert.Equal(t, &receivedAt, parsePageLines(t, lines).ReportedAt, lines)
	}
}

func TestParseTextDatesTimeBeforeMidnightToPreviousDay(t *testing.T) {
	options := newOptions()
	options.ReceivedAt = time.Date(2027, 3, 2, 0, 1, 0, 0, options.TimeZone)

	update, err := dispatch.ParseText("CALL: Fire\nTIME: 23:59", options)

	require.NoError(t, err)
	assert.Equal(t, options.ReceivedAt.Add(-2*time.Minute).UTC(), *update.ReportedAt)
}

func TestParseTextReadsTimeInRepeatedHourAsCurrentOccurrence(t *testing.T) {
	zone, err := time.LoadLocation("America/Los_Angeles")
	require.NoError(t, err)
	secondOccurrence := time.Date(2027, 11, 7, 9, 10, 0, 0, time.UTC)

	update, err := dispatch.ParseText("CALL: Fire\nTIME: 01:10", dispatch.Options{TimeZone: zone, ReceivedAt: secondOccurrence})

	require.NoError(t, err)
	assert.Equal(t, secondOccurrence, *update.ReportedAt)
}

func TestParseTextRefusesTextWithoutCallOrID(t *testing.T) {
	_, err := dispatch.ParseText("Structure fire at 18 Wharf Road", newOptions())

	assertInvalidField(t, "CALL", err)
}

func FuzzParseText(f *testing.F) {
	f.Add(completePage)
	f.Add("call:Fall\rgps:NaN,Inf\runit:;\rtime:25:61")
	f.Add("ID: \x00\n:\n")
	f.Fuzz(func(t *testing.T, text string) {
		update, err := dispatch.ParseText(text, newOptions())

		assertRefusedOrStorable(t, err, update)
	})
}
