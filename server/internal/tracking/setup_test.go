package tracking_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/apitest"
)

type fixture struct {
	server    *apitest.Server
	agency    *apitest.Agency
	responder *apitest.User
	commander *apitest.User
}

func setUp(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	agency := server.CreateAgency()
	return fixture{
		server: server, agency: agency,
		responder: agency.CreateUser(apitest.UserOptions{Name: "Dana <Engine 7> & Co", Unit: "Engine 7"}),
		commander: agency.CreateUser(apitest.UserOptions{Role: api.RoleCommander}),
	}
}

// newFix returns a fix recorded age before the test clock's start.
func newFix(age time.Duration) api.Fix {
	return api.Fix{Lat: 47.6062095, Lon: -122.3320708, AccuracyM: 8, RecordedAt: apitest.StartTime.Add(-age)}
}

// newBacklog returns fixes 15 s apart, oldest first, the last one 15 s old.
func newBacklog(fixCount int) []api.Fix {
	fixes := make([]api.Fix, fixCount)
	for index := range fixes {
		fixes[index] = newFix(time.Duration(fixCount-index) * 15 * time.Second)
	}
	return fixes
}

func sendFixes(user *apitest.User, fixes ...api.Fix) api.FixBatchResult {
	return apitest.Decode[api.FixBatchResult](user.Post("/fixes/batch", api.FixBatchRequest{Fixes: append([]api.Fix{}, fixes...)}))
}

func listPositions(user *apitest.User) []api.LocationFix {
	return apitest.Decode[api.LocationFixList](user.Get("/positions")).Items
}

func getConsolePath(userID uuid.UUID, resource string) string {
	return "/console/users/" + userID.String() + "/" + resource
}

func formatRange(from, to time.Time) string {
	return "?" + url.Values{"from": {from.Format(time.RFC3339Nano)}, "to": {to.Format(time.RFC3339Nano)}}.Encode()
}

var lastDay = formatRange(apitest.StartTime.Add(-24*time.Hour), apitest.StartTime.Add(time.Hour))

func (f fixture) setFromConsole(request api.ConsoleTrackingConfigRequest) api.TrackingConfig {
	return apitest.Decode[api.TrackingConfig](f.commander.Put(getConsolePath(f.responder.ID, "tracking-config"), request))
}
