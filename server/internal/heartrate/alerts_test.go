package heartrate_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
	"readback/internal/webhook"
	"readback/internal/webhook/webhooktest"
)

func TestRepeatedAlertIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))
	request := f.newAlertRequest(api.HrAlertKindHigh)

	f.raiseAlert(request)
	alert := f.raiseAlert(request)

	assert.Equal(t, []api.HrAlert{alert}, f.listAlerts("").Items)
}

func TestAlertIDOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))
	request := f.newAlertRequest(api.HrAlertKindHigh)
	f.raiseAlert(request)

	f.agency.CreateResponder().Post("/hr/alerts", request).RequireProblem(http.StatusConflict, api.ProblemCodeIDConflict)
}

func TestNewEpisodeRaisesAnAlertWhileAnEarlierOneIsOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))

	f.raiseAlert(f.newAlertRequest(api.HrAlertKindHigh))
	f.raiseAlert(f.newAlertRequest(api.HrAlertKindHigh))

	assert.Len(t, f.listAlerts("?state=open").Items, 2)
}

func TestAlertEventReachesCommandAndNoTeammate(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))
	teammate := f.agency.CreateResponder()
	f.agency.CreateTeam("Engine 7", f.wearer, teammate)
	cursor := f.commander.GetSnapshot().Cursor

	alert := f.raiseAlert(f.newAlertRequest(api.HrAlertKindLow))

	assert.Equal(t, []api.HrAlert{alert}, apitest.ListEventData[api.HrAlert](f.commander, cursor, eventlog.HrAlertRaised))
	assert.Empty(t, apitest.ListEventData[api.HrAlert](teammate, cursor, eventlog.HrAlertRaised))
}

func TestAlertReachesCommandOverTheWebSocket(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))
	socket := f.commander.OpenSocket()

	alert := f.raiseAlert(f.newAlertRequest(api.HrAlertKindHigh))

	assert.Equal(t, alert, apitest.ReadEventData[api.HrAlert](socket, eventlog.HrAlertRaised))
}

func TestAlertWebhookNamesTheWearer(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))
	receiver := webhooktest.AddReceiver(t, f.server, f.agency)
	f.wearer = f.agency.CreateUser(apitest.UserOptions{Name: "Alex Rivera", Unit: "E7"})

	alert := f.raiseAlert(f.newAlertRequest(api.HrAlertKindHigh))

	request := receiver.WaitForRequests(1)[0]
	assert.Equal(t, webhook.HrAlertRaised, request.Type)
	assert.Subset(t, request.Data, map[string]any{
		"id": alert.ID.String(), "kind": "high", "bpm": 170.0, "userName": "Alex Rivera", "unit": "E7",
	})
}

func TestSnapshotShowsAnOpenAlertToCommandAndNoOtherResponder(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))

	alert := f.raiseAlert(f.newAlertRequest(api.HrAlertKindHigh))

	assert.Equal(t, []api.HrAlert{alert}, f.commander.GetSnapshot().HrAlerts)
	assert.Empty(t, f.agency.CreateResponder().GetSnapshot().HrAlerts)
}

func TestSecondAcknowledgementKeepsTheFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))
	path := "/console/hr-alerts/" + f.raiseAlert(f.newAlertRequest(api.HrAlertKindHigh)).ID.String() + "/acknowledge"
	f.commander.Post(path, nil).RequireStatus(http.StatusOK)

	alert := apitest.Decode[api.HrAlert](f.agency.CreateUser(apitest.UserOptions{Role: api.RoleAdmin}).Post(path, nil))

	assert.Equal(t, &f.commander.ID, alert.AcknowledgedBy)
	assert.Empty(t, f.listAlerts("?state=open").Items)
}

func TestAnotherAgencysCommanderCannotAcknowledge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	f, other := newFixture(server), newFixture(server)
	alert := f.raiseAlert(f.newAlertRequest(api.HrAlertKindHigh))

	other.commander.Post("/console/hr-alerts/"+alert.ID.String()+"/acknowledge", nil).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestAlertListPagesThroughAlertsOfTheSameTime(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))
	f.server.Exec(`INSERT INTO hr_alerts (id, agency_id, user_id, kind, bpm, raised_at)
		SELECT gen_random_uuid(), $1, $2, 'high', 170, now() FROM generate_series(1, 101)`, f.agency.ID, f.wearer.ID)

	firstPage := f.listAlerts("")
	secondPage := f.listAlerts("?cursor=" + *firstPage.NextCursor)

	assert.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}
