package heartrate_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"readback/api"
	"readback/internal/apitest"
)

func TestSettingsDefaultToOffAt160And45(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))

	settings := apitest.Decode[api.HrSettings](f.wearer.Get("/hr/settings"))

	assert.Equal(t, api.HrSettings{UserID: f.wearer.ID, HighBpm: 160, LowBpm: 45}, settings)
}

func TestEnablingIsRefusedWithoutAWearOSSensor(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))
	for _, watch := range []api.WatchDeviceRequest{
		{Platform: api.WatchPlatformWatchA, HasHrSensor: true, Paired: true},
		{Platform: api.WatchPlatformWatchB, HasHrSensor: false, Paired: true},
		{Platform: api.WatchPlatformWatchB, HasHrSensor: true, Paired: false},
	} {
		f.wearer.Put("/watch-device", watch).RequireStatus(http.StatusOK)

		f.wearer.Put("/hr/settings", enabledSettings).RequireProblem(http.StatusConflict, api.ProblemCodeHrUnsupported)
	}
}

func TestThresholdOutOfRangeIsRefusedByName(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))

	refusal := f.wearer.Put("/hr/settings", api.HrSettingsRequest{HighBpm: 221, LowBpm: 45}).
		RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)

	assert.Contains(t, refusal.Detail, "highBpm")
}

func TestUnpairingTurnsMonitoringOff(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))

	f.wearer.Put("/watch-device", api.WatchDeviceRequest{Platform: api.WatchPlatformWatchB, HasHrSensor: true}).RequireStatus(http.StatusOK)

	assert.False(t, f.wearer.GetSnapshot().HrSettings.Enabled)
}

func TestSignOutOnASecondPhoneKeepsMonitoringOn(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))

	f.wearer.SignInAgain(f.server).Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, f.wearer.GetSnapshot().HrSettings.Enabled)
}
