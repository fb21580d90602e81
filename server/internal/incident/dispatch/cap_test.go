package dispatch_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"readback/api"
	"readback/internal/incident/dispatch"
)

const floodAlert = `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
  <identifier>FL-2</identifier>
  <sender>alerts@county.example</sender>
  <sent>2027-03-01T14:00:00-06:00</sent>
  <status>Actual</status>
  <msgType>Alert</msgType>
  <info>
    <event>Flood</event>
    <severity>Severe</severity>
    <expires>2027-03-01T18:00:00-06:00</expires>
    <headline>Mill Creek is over its banks</headline>
    <description>Water &lt;b&gt;rising&lt;/b&gt;.</description>
    <instruction><![CDATA[ Avoid Low Road. ]]></instruction>
    <area><areaDesc>Mill Creek</areaDesc><polygon>47,-122 47,-121 48,-121 47,-122</polygon></area>
  </info>
</alert>`

// editAlert returns floodAlert with each old text replaced by the new text that follows it.
func editAlert(replacements ...string) []byte {
	return []byte(strings.NewReplacer(replacements...).Replace(floodAlert))
}

func parseOneAlert(t *testing.T, body []byte) dispatch.Update {
	t.Helper()
	updates, err := dispatch.ParseCAP(body, newOptions())
	require.NoError(t, err)
	require.Len(t, updates, 1)
	return updates[0]
}

func TestParseCAPReadsAlert(t *testing.T) {
	assert.Equal(t, dispatch.Update{
		ExternalID: "FL-2", Aliases: []string{"FL-2"}, Type: "Flood", Title: "Mill Creek is over its banks",
		Priority: api.IncidentPriorityHigh, Status: api.IncidentStatusActive, Address: "Mill Creek",
		Position: dispatch.NewNullable(&api.Coordinate{Lat: 47.5, Lon: -121.5}),
		Area: dispatch.NewNullable(&api.IncidentArea{
			Polygons: [][]api.Coordinate{{{Lat: 47, Lon: -122}, {Lat: 47, Lon: -121}, {Lat: 48, Lon: -121}, {Lat: 47, Lon: -122}}},
			Circles:  []api.AreaCircle{},
		}),
		Notes:      []dispatch.Note{{Text: "Water <b>rising</b>."}, {Text: "Avoid Low Road."}},
		IsExercise: new(false),
		ExpiresAt:  dispatch.NewNullable(new(receivedAt.Add(4 * time.Hour))),
		ReportedAt: &receivedAt, UpdatedAt: &receivedAt, KeepsEarlierReportTime: true, IsFullRecord: true,
	}, parseOneAlert(t, editAlert()))
}

func TestParseCAPGivesSameResultForEquivalentDocuments(t *testing.T) {
	utf16Alert, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(`<?xml version="1.0" encoding="UTF-16"?>` + floodAlert)
	require.NoError(t, err)
	documents := map[string][]byte{
		"version 1.1":       editAlert("cap:1.2", "cap:1.1"),
		"namespace prefix":  editAlert("<![", "<![", "</", "</cap:", "<", "<cap:", "xmlns", "xmlns:cap"),
		"envelope":          []byte("<envelope><content>" + floodAlert + "</content></envelope>"),
		"byte order mark":   []byte("\ufeff" + floodAlert),
		"UTF-16":            []byte(utf16Alert),
		"signs and commas":  editAlert("47,-121 ", "+47,-121, "),
		"empty polygon":     editAlert("<polygon>", "<polygon/><polygon>"),
		"unreadable circle": editAlert("<polygon>", "<circle>here</circle><polygon>"),
		"empty status":      editAlert("Actual", ""),
	}
	for name, document := range documents {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, parseOneAlert(t, editAlert()), parseOneAlert(t, document))
		})
	}
}

func TestParseCAPDecodesDeclaredCharset(t *testing.T) {
	body := editAlert("<alert", `<?xml version="1.0" encoding="ISO-8859-1"?><alert`, "Mill Creek<", "R\xedo Seco<")

	assert.Equal(t, "Río Seco", parseOneAlert(t, body).Address)
}

func TestParseCAPReadsReferencesEarliestFirst(t *testing.T) {
	for _, separator := range []string{" ", ",", "\n  "} {
		references := "County EOC,FL-1,2027-03-01T19:00:00Z" + separator + "other,FL-0,2027-03-01T18:00:00Z"

		update := parseOneAlert(t, editAlert("<info>", "<references>"+references+"</references><info>"))

		assert.Equal(t, []string{"FL-0", "FL-1", "FL-2"}, update.Aliases)
		assert.Equal(t, "FL-0", update.ExternalID)
		assert.Equal(t, receivedAt.Add(-2*time.Hour), *update.ReportedAt)
	}
}

func TestParseCAPPrefersIncidentsTokenAsExternalID(t *testing.T) {
	body := editAlert("<info>", "<references>s,FL-1,2027-03-01T19:00:00Z</references><incidents>storm-9 storm-10</incidents><info>")

	assert.Equal(t, "storm-9", parseOneAlert(t, body).ExternalID)
}

func TestParseCAPReadsNoFieldsFromCancel(t *testing.T) {
	assert.Equal(t,
		dispatch.Update{ExternalID: "FL-2", Aliases: []string{"FL-2"}, Status: api.IncidentStatusCancelled, UpdatedAt: &receivedAt},
		parseOneAlert(t, editAlert(">Alert<", ">Cancel<")))
}

func TestParseCAPClosesOnAllClear(t *testing.T) {
	body := editAlert("<severity>", "<responseType>Monitor</responseType><responseType>AllClear</responseType><severity>")

	assert.Equal(t, api.IncidentStatusClosed, parseOneAlert(t, body).Status)
}

func TestParseCAPClosesWhenExpiryIsNotAfterSent(t *testing.T) {
	assert.Equal(t, api.IncidentStatusClosed, parseOneAlert(t, editAlert("T18:00", "T14:00")).Status)
}

func TestParseCAPMarksExercises(t *testing.T) {
	for _, status := range []string{"Test", "Exercise"} {
		assert.True(t, *parseOneAlert(t, editAlert("Actual", status)).IsExercise, status)
	}
}

func TestParseCAPIgnoresMessagesThatAreNotIncidents(t *testing.T) {
	for _, replacement := range [][]string{{"Actual", "System"}, {"Actual", "Draft"}, {">Alert<", ">Ack<"}, {">Alert<", ">Error<"}} {
		updates, err := dispatch.ParseCAP(editAlert(replacement...), newOptions())

		require.NoError(t, err)
		assert.Empty(t, updates, replacement[1])
	}
}

func TestParseCAPMergesAreasOfEnglishBlocks(t *testing.T) {
	body := editAlert(
		"<info>", "<info><language>es</language><event>Crecida</event><area><areaDesc>Arroyo</areaDesc></area></info><info>",
		"</info>", "</info><info><language>en-US</language><area><areaDesc>Mill Creek</areaDesc></area><area><areaDesc>Low Road</areaDesc></area></info>")

	update := parseOneAlert(t, body)

	assert.Equal(t, "Flood", update.Type)
	assert.Equal(t, "Mill Creek; Low Road", update.Address)
}

func TestParseCAPUsesFirstBlockWithoutEnglish(t *testing.T) {
	assert.Equal(t, "Flood", parseOneAlert(t, editAlert("<info>", "<info><language>fr-CA</language>")).Type)
}

func TestParseCAPPrefersCircleCenter(t *testing.T) {
	update := parseOneAlert(t, editAlert("</polygon>", "</polygon><circle>47.1,-121.9 2.5</circle>"))

	assert.Equal(t, &api.Coordinate{Lat: 47.1, Lon: -121.9}, update.Position.Value)
	assert.Equal(t, []api.AreaCircle{{Lat: 47.1, Lon: -121.9, RadiusM: 2500}}, update.Area.Value.Circles)
}

func TestParseCAPCentersPolygonAcrossAntimeridian(t *testing.T) {
	update := parseOneAlert(t, editAlert(",-122", ",179", ",-121", ",-177"))

	assert.Equal(t, &api.Coordinate{Lat: 47.5, Lon: -179}, update.Position.Value)
}

func TestParseCAPReadsEveryAlertInEnvelope(t *testing.T) {
	updates, err := dispatch.ParseCAP([]byte("<feed>"+floodAlert+string(editAlert("FL-2", "FL-3"))+"</feed>"), newOptions())

	require.NoError(t, err)
	require.Len(t, updates, 2)
	assert.Equal(t, "FL-3", updates[1].ExternalID)
}

func TestParseCAPNamesInvalidField(t *testing.T) {
	documents := map[string][]byte{
		"body":       []byte(floodAlert[:200]),
		"alert":      []byte("<html/>"),
		"identifier": editAlert("FL-2", ""),
		"sent":       editAlert("2027-03-01T14:00:00-06:00", "today"),
		"info":       editAlert("info>", "note>"),
		"event":      editAlert("Flood", "", "Mill Creek is over its banks", ""),
	}
	for expectedField, document := range documents {
		t.Run(expectedField, func(t *testing.T) {
			_, err := dispatch.ParseCAP(document, newOptions())

			assertInvalidField(t, expectedField, err)
		})
	}
}

func TestParseCAPDoesNotExpandDeclaredEntities(t *testing.T) {
	_, err := dispatch.ParseCAP(editAlert("<alert", `<!DOCTYPE alert [<!ENTITY name "Fire">]><alert`, "Flood", "&name;"), newOptions())

	assertInvalidField(t, "body", err)
}

func TestParseCAPRefusesEnvelopeWithOver100Alerts(t *testing.T) {
	_, err := dispatch.ParseCAP([]byte("<feed>"+strings.Repeat(floodAlert, 101)+"</feed>"), newOptions())

	assert.ErrorContains(t, err, "at most 100 alert elements")
}

func TestParseCAPRefuses1000References(t *testing.T) {
	references := "<references>" + strings.Repeat("county,FL-1,2027-03-01T13:00:00-06:00 ", 1000) + "</references>"

	_, err := dispatch.ParseCAP(editAlert("<info>", references+"<info>"), newOptions())

	assertInvalidField(t, "references", err)
}

func FuzzParseCAP(f *testing.F) {
	f.Add(editAlert())
	f.Add(editAlert(">Alert<", ">Cancel<", "<info>", "<references>s,FL-1,2027-03-01T19:00:00Z,</references><info>"))
	f.Add(editAlert("<alert", `<?xml version="1.0" encoding="ISO-8859-1"?><alert`, "</polygon>", "</polygon><circle>1,2 1e308</circle>"))
	f.Fuzz(func(t *testing.T, body []byte) {
		updates, err := dispatch.ParseCAP(body, newOptions())

		assertRefusedOrStorable(t, err, updates...)
	})
}
