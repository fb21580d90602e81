package tracking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/audit"
	"readback/internal/eventlog"
)

var (
	consoleLock   = api.ConsoleTrackingConfigRequest{Enabled: false, IntervalSec: 60, LockedByConsole: true}
	consoleChange = api.ConsoleTrackingConfigRequest{Enabled: true, IntervalSec: 15}
)

func (f fixture) setFromPhone(intervalSec api.IntervalSec, baseVersion int64) apitest.Response {
	return f.responder.Put("/tracking-config", api.TrackingConfigRequest{Enabled: true, IntervalSec: intervalSec, BaseVersion: &baseVersion})
}

func (f fixture) getConsoleConfig() api.TrackingConfig {
	return apitest.Decode[api.TrackingConfig](f.commander.Get(getConsolePath(f.responder.ID, "tracking-config")))
}

func (f fixture) confirmVersion(version int64) {
	f.responder.Post("/tracking-config/applied", api.AppliedVersionRequest{Version: version}).RequireStatus(http.StatusNoContent)
}

func TestTrackingIsOffAt60SecondsByDefault(t *testing.T) {
	f := setUp(t)

	config := apitest.Decode[api.TrackingConfig](f.responder.Get("/tracking-config"))

	assert.Equal(t, api.TrackingConfig{UserID: f.responder.ID, IntervalSec: 60, UpdatedBy: f.responder.ID, UpdatedAt: apitest.StartTime}, config)
}

func TestOwnChangeIsStoredAsApplied(t *testing.T) {
	f := setUp(t)

	config := apitest.Decode[api.TrackingConfig](f.setFromPhone(30, 0))

	assert.Equal(t, api.TrackingConfig{
		UserID: f.responder.ID, Enabled: true, IntervalSec: 30, UpdatedBy: f.responder.ID, UpdatedAt: apitest.StartTime, Version: 1, AppliedVersion: 1,
	}, config)
	assert.Equal(t, config, f.responder.GetSnapshot().TrackingConfig)
}

func TestRetriedOwnChangeMakesNoNewVersion(t *testing.T) {
	f := setUp(t)
	f.setFromPhone(30, 0)

	assert.EqualValues(t, 1, apitest.Decode[api.TrackingConfig](f.setFromPhone(30, 0)).Version)
}

func TestOfflineChangesWithOneBaseVersionAllApply(t *testing.T) {
	f := setUp(t)
	baseVersion := f.setFromConsole(consoleChange).Version

	f.setFromPhone(30, baseVersion).RequireStatus(http.StatusOK)
	f.setFromPhone(900, baseVersion).RequireStatus(http.StatusOK)

	assert.EqualValues(t, 900, f.getConsoleConfig().IntervalSec)
}

func TestConsoleChangeOverridesAQueuedChange(t *testing.T) {
	f := setUp(t)
	config := f.setFromConsole(consoleChange)

	refusal := f.setFromPhone(900, 0).RequireProblem(http.StatusConflict, api.ProblemCodeTrackingChanged)

	assert.Equal(t, &config, refusal.TrackingConfig)
}

func TestConsoleLockRefusesOwnChange(t *testing.T) {
	f := setUp(t)
	config := f.setFromConsole(consoleLock)

	refusal := f.setFromPhone(30, config.Version).RequireProblem(http.StatusConflict, api.ProblemCodeTrackingLocked)

	assert.Equal(t, &config, refusal.TrackingConfig)
	assert.Equal(t, config, f.getConsoleConfig())
}

func TestUnlockAllowsOwnChangeAgain(t *testing.T) {
	f := setUp(t)
	f.setFromConsole(consoleLock)

	config := f.setFromConsole(consoleChange)

	f.setFromPhone(30, config.Version).RequireStatus(http.StatusOK)
}

func TestConsoleChangeReachesOnlyItsUser(t *testing.T) {
	f := setUp(t)
	cursor := f.responder.GetSnapshot().Cursor

	config := f.setFromConsole(consoleLock)

	assert.Equal(t, []api.TrackingConfig{config}, apitest.ListEventData[api.TrackingConfig](f.responder, cursor, eventlog.TrackingConfigUpdated))
	assert.Empty(t, f.commander.ListEvents(cursor))
}

func TestConsoleChangeIsAudited(t *testing.T) {
	f := setUp(t)

	f.setFromConsole(consoleLock)

	entries, err := audit.ListEntries(t.Context(), f.server.Queries, f.agency.ID, 10)
	require.NoError(t, err)
	assert.Equal(t, []audit.Entry{{
		AgencyID: f.agency.ID, OccurredAt: apitest.StartTime, Actor: audit.UserActor(f.commander.ID),
		Action: "tracking.changed_by_console", TargetID: f.responder.ID,
		Details: map[string]any{"enabled": false, "intervalSec": 60.0, "lockedByConsole": true},
	}}, entries)
}

func TestConsoleSeesWhenThePhoneHasAppliedAChange(t *testing.T) {
	f := setUp(t)
	config := f.setFromConsole(consoleLock)
	require.Less(t, f.getConsoleConfig().AppliedVersion, config.Version)

	f.confirmVersion(config.Version)

	assert.Equal(t, config.Version, f.getConsoleConfig().AppliedVersion)
}

func TestOlderAndUnknownAppliedVersionsAreIgnored(t *testing.T) {
	f := setUp(t)
	for range 3 {
		f.setFromConsole(consoleLock)
	}
	f.confirmVersion(2)

	f.confirmVersion(1)
	f.confirmVersion(4)

	assert.EqualValues(t, 2, f.getConsoleConfig().AppliedVersion)
}

func TestUnsupportedIntervalIsRefused(t *testing.T) {
	f := setUp(t)

	refusal := f.setFromPhone(45, 0).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)

	assert.Equal(t, new("intervalSec"), refusal.Field)
}

func TestConsoleCannotReachAnotherAgency(t *testing.T) {
	f := setUp(t)
	outsider := f.server.CreateAgency().CreateUser(apitest.UserOptions{Role: api.RoleAdmin})

	outsider.Put(getConsolePath(f.responder.ID, "tracking-config"), consoleLock).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	for _, resource := range []string{"tracking-config", "fixes" + lastDay, "track.gpx" + lastDay} {
		outsider.Get(getConsolePath(f.responder.ID, resource)).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	}
}

func TestSignOutTurnsTrackingOff(t *testing.T) {
	f := setUp(t)
	f.setFromPhone(30, 0).RequireStatus(http.StatusOK)

	f.responder.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.False(t, f.getConsoleConfig().Enabled)
}

func TestSignOutOnASecondPhoneKeepsTrackingOn(t *testing.T) {
	f := setUp(t)
	f.setFromPhone(30, 0).RequireStatus(http.StatusOK)

	f.responder.SignInAgain(f.server).Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, f.getConsoleConfig().Enabled)
}

func TestSignOutKeepsTrackingThatTheConsoleLockedOn(t *testing.T) {
	f := setUp(t)
	lock := api.ConsoleTrackingConfigRequest{Enabled: true, IntervalSec: 30, LockedByConsole: true}
	f.commander.Put(getConsolePath(f.responder.ID, "tracking-config"), lock).RequireStatus(http.StatusOK)

	f.responder.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, f.getConsoleConfig().Enabled)
}
