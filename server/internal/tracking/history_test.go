package tracking_test

import (
	"encoding/xml"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
)

type trackPoint struct {
	Lat  string    `xml:"lat,attr"`
	Lon  string    `xml:"lon,attr"`
	Time time.Time `xml:"time"`
}

type gpxDocument struct {
	XMLName  xml.Name `xml:"http://www.topografix.com/GPX/1/1 gpx"`
	Name     string   `xml:"trk>name"`
	Segments []struct {
		Points []trackPoint `xml:"trkpt"`
	} `xml:"trk>trkseg"`
}

func (f fixture) sendBacklog(fixCount int) []api.Fix {
	backlog := newBacklog(fixCount)
	for batch := range slices.Chunk(backlog, 500) {
		sendFixes(f.responder, batch...)
	}
	return backlog
}

func (f fixture) listHistory(query string) api.LocationFixList {
	return apitest.Decode[api.LocationFixList](f.commander.Get(getConsolePath(f.responder.ID, "fixes"+query)))
}

func (f fixture) downloadTrack(t *testing.T) gpxDocument {
	t.Helper()
	response := f.commander.Get(getConsolePath(f.responder.ID, "track.gpx"+lastDay)).RequireStatus(http.StatusOK)
	var document gpxDocument
	require.NoError(t, xml.Unmarshal(response.Body, &document))
	return document
}

func TestHistoryIncludesFromAndExcludesTo(t *testing.T) {
	f := setUp(t)
	backlog := f.sendBacklog(4)

	page := f.listHistory(formatRange(backlog[1].RecordedAt, backlog[2].RecordedAt))

	require.Len(t, page.Items, 1)
	assert.Equal(t, backlog[1].RecordedAt, page.Items[0].RecordedAt)
}

func TestHistoryPagesWithoutGapOrRepeat(t *testing.T) {
	f := setUp(t)
	backlog := f.sendBacklog(2000)

	first := f.listHistory(lastDay)
	second := f.listHistory(lastDay + "&cursor=" + *first.NextCursor)

	fixes := slices.Concat(first.Items, second.Items)
	assert.True(t, slices.EqualFunc(backlog, fixes, func(sent api.Fix, stored api.LocationFix) bool { return sent.RecordedAt.Equal(stored.RecordedAt) }))
	assert.Nil(t, second.NextCursor)
}

func TestHistoryRefusesBadParameters(t *testing.T) {
	f := setUp(t)

	for expectedField, query := range map[string]string{
		"to":     formatRange(apitest.StartTime, apitest.StartTime.Add(-time.Hour)),
		"cursor": lastDay + "&cursor=abc",
	} {
		refusal := f.commander.Get(getConsolePath(f.responder.ID, "fixes"+query)).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
		assert.Equal(t, &expectedField, refusal.Field)
	}
}

func TestTrackHoldsEveryFixOfSeveralPages(t *testing.T) {
	f := setUp(t)
	backlog := f.sendBacklog(2001)

	points := f.downloadTrack(t).Segments[0].Points

	require.Len(t, points, 2001)
	assert.Equal(t, trackPoint{Lat: "47.6062095", Lon: "-122.3320708", Time: backlog[2000].RecordedAt}, points[2000])
}

func TestTrackKeepsMarkupInANameAsText(t *testing.T) {
	f := setUp(t)

	assert.Equal(t, "Dana <Engine 7> & Co", f.downloadTrack(t).Name)
}

func TestTrackStartsASegmentAfterAGap(t *testing.T) {
	f := setUp(t)
	sendFixes(f.responder, newFix(61*time.Minute), newFix(30*time.Minute), newFix(0))

	segments := f.downloadTrack(t).Segments

	require.Len(t, segments, 2)
	assert.Len(t, segments[1].Points, 2)
}

func TestTrackCoordinatesFollowTheGPXSchema(t *testing.T) {
	f := setUp(t)
	fix := newFix(0)
	fix.Lat, fix.Lon = 0.00000001, 180
	sendFixes(f.responder, fix)

	assert.Equal(t, []trackPoint{{Lat: "0.00000001", Lon: "-180", Time: fix.RecordedAt}}, f.downloadTrack(t).Segments[0].Points)
}
