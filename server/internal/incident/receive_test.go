package incident_test

import (
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/core"
	"readback/internal/eventlog"
	"readback/internal/integration/integrationtest"
)

func TestReceiptNamesUnitsThatMatchNoUser(t *testing.T) {
	f := setUp(t)

	receipts := apitest.Decode[api.IncidentReceiptList](f.postUpdate(fields{"units": []string{" ENGINE 4 ", "Ladder 9"}})).Items

	assert.Equal(t, []string{"Ladder 9"}, receipts[0].UnmatchedUnits)
}

func TestIncidentReachesEveryUserOfAgencyAsEvent(t *testing.T) {
	f := setUp(t)
	cursor := f.medic.GetSnapshot().Cursor

	fire := f.dispatchFire()

	assert.Equal(t, []api.Incident{fire}, apitest.ListEventData[api.Incident](f.medic, cursor, eventlog.IncidentUpdated))
}

func TestRedeliveryAfterUpdateChangesNothing(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()
	updated := f.sendUpdate(fields{"address": "20 Wharf Road"})
	cursor := f.commander.GetSnapshot().Cursor
	f.server.Clock.Advance(time.Hour)

	redelivered := f.dispatchFire()

	assert.Equal(t, updated, redelivered)
	assert.Empty(t, f.commander.ListEvents(cursor))
}

func TestConcurrentDeliveriesAlertOnce(t *testing.T) {
	f := setUp(t)

	var group sync.WaitGroup
	for attempt := range 8 {
		group.Go(func() { f.postUpdate(fields{"units": []string{"Engine 4"}, "attempt": attempt}) })
	}
	group.Wait()

	assert.Len(t, f.listIncidents(""), 1)
	assert.Len(t, f.firefighter.GetSnapshot().PendingAckMessages, 1)
}

func TestOlderMessageIsNotApplied(t *testing.T) {
	f := setUp(t)
	newer := f.sendUpdate(fields{"address": "20 Wharf Road", "updatedAt": formatMinute(-1)})

	result := f.sendUpdate(fields{"address": "18 Wharf Road", "updatedAt": formatMinute(-2)})

	assert.Equal(t, newer, result)
}

func TestClosingUnknownIncidentKeepsDelayedOriginalFromOpeningIt(t *testing.T) {
	f := setUp(t)
	cursor := f.firefighter.GetSnapshot().Cursor

	f.postUpdate(fields{"status": "closed"}).RequireStatus(http.StatusOK)
	f.postUpdate(fields{"status": "active", "units": []string{"Engine 4"}}).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listIncidents("?status=all"))
	assert.Empty(t, f.firefighter.GetSnapshot().Incidents)
	assert.Empty(t, f.firefighter.ListEvents(cursor))
}

func TestIntegrationsHaveSeparateExternalIDs(t *testing.T) {
	f := setUp(t)
	first := f.dispatchFire()
	f.dispatch = integrationtest.CreateSender(t, f.server, f.agency, core.IntegrationKindDispatch)

	assert.NotEqual(t, first.ID, f.dispatchFire().ID)
}

func TestTextWithoutIDIsDuplicateForFiveMinutesOnly(t *testing.T) {
	f := setUp(t)
	const page = "CALL: Lift assist\nADDR: 4 Elm Street"
	first := f.sendText(page)

	f.server.Clock.Advance(5*time.Minute - time.Second)
	duplicate := f.sendText(page)
	f.server.Clock.Advance(time.Second)
	secondCall := f.sendText(page)

	assert.Equal(t, first.ID, duplicate.ID)
	assert.NotEqual(t, first.ID, secondCall.ID)
}

func TestTextWithoutCallUpdatesKnownIncident(t *testing.T) {
	f := setUp(t)
	f.sendText("ID: T1\nCALL: Fall\nUNIT: Medic 2")

	updated := f.sendText("ID: T1\nUNIT: Engine 4")

	assert.Equal(t, "Fall", updated.Title)
	assert.Len(t, updated.Units, 2)
}

func TestTextIsDecodedFromItsCharset(t *testing.T) {
	f := setUp(t)

	incident := f.getReceivedIncident(f.dispatch.PostBody(incidentsPath, "text/plain; charset=windows-1252", "CALL: Fire\nADDR: 2 Ca\xf1ada Road"))

	assert.Equal(t, "2 Cañada Road", incident.Address)
}

func TestMalformedMessageIsRefusedAndChangesNothing(t *testing.T) {
	f := setUp(t)
	tests := []struct {
		contentType, body string
		expectedStatus    int
		expectedDetail    string
	}{
		{"application/json", `{"externalId": "F1"}`, http.StatusBadRequest, "title is required"},
		{"text/plain", "ID: T1\nUNIT: Engine 4", http.StatusBadRequest, "CALL is required"},
		{"text/xml", "<alert>", http.StatusBadRequest, "not well-formed XML"},
		{"text/plain; charset=klingon", "CALL: Fire", http.StatusBadRequest, "unknown charset"},
		{"application/pdf", "%PDF", http.StatusUnsupportedMediaType, "Content-Type must be"},
		{"text/plain", "CALL: Fire" + strings.Repeat(" ", 1<<20), http.StatusRequestEntityTooLarge, "at most 1048576 bytes"},
	}
	for _, test := range tests {
		response := f.dispatch.PostBody(incidentsPath, test.contentType, test.body).RequireStatus(test.expectedStatus)

		assert.Contains(t, string(response.Body), test.expectedDetail)
	}
	assert.Zero(t, f.server.CountRows("incidents"))
}

func TestCAPUpdateFindsIncidentThroughAnyEarlierIdentifier(t *testing.T) {
	f := setUp(t)
	original := f.getReceivedIncident(f.postCAP("Alert", "A1", -30))
	f.postCAP("Update", "A2", -20, "A1").RequireStatus(http.StatusOK)

	updated := f.getReceivedIncident(f.postCAP("Update", "A3", -10, "A2"))

	assert.Equal(t, original.ID, updated.ID)
	assert.Equal(t, "Bulletin A3", updated.Title)
}

func TestCAPAlertAfterItsUpdateIsNotApplied(t *testing.T) {
	f := setUp(t)
	updated := f.getReceivedIncident(f.postCAP("Update", "A2", -20, "A1"))

	assert.Equal(t, updated, f.getReceivedIncident(f.postCAP("Alert", "A1", -30)))
}

func TestCAPCancelEndsEveryReferencedIncidentAndKeepsItsFields(t *testing.T) {
	f := setUp(t)
	f.postCAP("Alert", "A1", -30).RequireStatus(http.StatusOK)
	f.postCAP("Alert", "B1", -29).RequireStatus(http.StatusOK)

	f.postCAP("Cancel", "C1", -10, "A1", "B1").RequireStatus(http.StatusOK)

	incidents := f.listIncidents("?status=all")
	require.Len(t, incidents, 2)
	for _, incident := range incidents {
		assert.Equal(t, api.IncidentStatusCancelled, incident.Status)
		assert.Equal(t, "Bulletin "+incident.ExternalID, incident.Title)
	}
}

func TestCAPCancelBeforeItsAlertsShowsNothing(t *testing.T) {
	f := setUp(t)

	f.postCAP("Cancel", "C1", -10, "A1", "B1").RequireStatus(http.StatusOK)
	f.postCAP("Alert", "A1", -30).RequireStatus(http.StatusOK)
	f.postCAP("Alert", "B1", -30).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listIncidents("?status=all"))
}

func TestCAPTestMessageDoesNotCancelRealIncident(t *testing.T) {
	f := setUp(t)
	flood := f.getReceivedIncident(f.postCAP("Alert", "A1", -30))

	f.dispatch.PostBody(incidentsPath, "text/xml", `<alert><identifier>T1</identifier><sent>2027-03-01T12:00:00Z</sent><status>Test</status>
		<msgType>Cancel</msgType><references>county,A1,2027-03-01T11:30:00Z</references></alert>`).RequireStatus(http.StatusOK)

	assert.Equal(t, flood, f.getIncident(flood.ID))
}

func TestIgnoredCAPMessageGetsEmptyReceiptList(t *testing.T) {
	f := setUp(t)

	assert.Empty(t, apitest.Decode[api.IncidentReceiptList](f.postCAP("Ack", "A1", 0)).Items)
}

func TestIncidentTextIsEncryptedAtRestAndNotLogged(t *testing.T) {
	f := setUp(t)

	f.dispatchFire()

	assert.Zero(t, f.server.CountRows("incidents WHERE incidents::text LIKE '%Wharf%' OR position('Wharf' IN details_ciphertext) > 0"))
	assert.NotContains(t, f.server.Logs.String(), "Wharf")
}

func TestAnotherAgencyCannotSeeIncident(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()
	outsider := f.server.CreateAgency().CreateUser(apitest.UserOptions{Unit: "Engine 4"})

	outsider.Get("/incidents/"+fire.ID.String()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	putUnitStatus(outsider, fire, api.UnitStatusEnRoute, apitest.StartTime).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	assert.Empty(t, apitest.Decode[api.IncidentList](outsider.Get("/incidents?status=all")).Items)
}

func TestListIncludesEndedIncidentsOnlyOnRequest(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()

	f.sendUpdate(fields{"status": "closed"})

	assert.Empty(t, f.listIncidents(""))
	assert.Len(t, f.listIncidents("?status=all"), 1)
}

func TestListPagesThroughIncidentsWithSameReportTime(t *testing.T) {
	f := setUp(t)
	for number := range 101 {
		f.postUpdate(fields{"externalId": strconv.Itoa(number)}).RequireStatus(http.StatusOK)
	}

	firstPage := apitest.Decode[api.IncidentList](f.commander.Get("/incidents"))
	lastPage := apitest.Decode[api.IncidentList](f.commander.Get("/incidents?cursor=" + *firstPage.NextCursor))

	assert.Len(t, firstPage.Items, 100)
	require.Len(t, lastPage.Items, 1)
	assert.NotContains(t, firstPage.Items, lastPage.Items[0])
	assert.Nil(t, lastPage.NextCursor)
}

func TestListRefusesInvalidCursor(t *testing.T) {
	setUp(t).commander.Get("/incidents?cursor=x").RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}

func TestSnapshotKeepsEndedIncidentFor24Hours(t *testing.T) {
	f := setUp(t)
	f.dispatchFire()
	f.sendUpdate(fields{"status": "closed"})

	f.server.Clock.Advance(24*time.Hour - time.Second)
	assert.Len(t, f.medic.GetSnapshot().Incidents, 1)
	f.server.Clock.Advance(time.Second)
	assert.Empty(t, f.medic.GetSnapshot().Incidents)
}
