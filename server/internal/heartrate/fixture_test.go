package heartrate_test

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/apitest"
)

var (
	wearOSWatch     = api.WatchDeviceRequest{Platform: api.WatchPlatformWatchB, HasHrSensor: true, Paired: true}
	enabledSettings = api.HrSettingsRequest{Enabled: true, HighBpm: 160, LowBpm: 45}
)

type fixture struct {
	server    *apitest.Server
	agency    *apitest.Agency
	wearer    *apitest.User
	commander *apitest.User
}

func newFixture(server *apitest.Server) fixture {
	agency := server.CreateAgency()
	return fixture{server, agency, agency.CreateResponder(), agency.CreateUser(apitest.UserOptions{Role: api.RoleCommander})}
}

func newMonitoredFixture(server *apitest.Server) fixture {
	f := newFixture(server)
	f.wearer.Put("/watch-device", wearOSWatch).RequireStatus(http.StatusOK)
	f.wearer.Put("/hr/settings", enabledSettings).RequireStatus(http.StatusOK)
	return f
}

func (f fixture) uploadSample(bpm int, recordedAt time.Time) api.HrSamplesResult {
	request := api.HrSamplesRequest{Samples: []api.HrSample{{Bpm: bpm, RecordedAt: recordedAt}}}
	return apitest.Decode[api.HrSamplesResult](f.wearer.Post("/hr/samples", request))
}

func (f fixture) newAlertRequest(kind api.HrAlertKind) api.HrAlertRequest {
	return api.HrAlertRequest{ID: uuid.New(), Kind: kind, Bpm: 170, RaisedAt: f.server.Clock.Now()}
}

func (f fixture) raiseAlert(request api.HrAlertRequest) api.HrAlert {
	return apitest.Decode[api.HrAlert](f.wearer.Post("/hr/alerts", request))
}

func (f fixture) listAlerts(query string) api.HrAlertList {
	return apitest.Decode[api.HrAlertList](f.commander.Get("/console/hr-alerts" + query))
}
