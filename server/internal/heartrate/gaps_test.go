package heartrate_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/heartrate"
)

// countAlertsAfter moves the clock, scans for gaps and returns the number of stored alerts.
func (f fixture) countAlertsAfter(duration time.Duration) int {
	f.server.Clock.Advance(duration)
	f.server.RunScan(heartrate.GapScanName)
	return f.server.CountRows("hr_alerts")
}

func TestServerAllowsForTheUploadIntervalBeforeRaisingNoSignal(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))
	f.uploadSample(90, f.server.Clock.Now())

	assert.Equal(t, 0, f.countAlertsAfter(3*time.Minute-time.Second))
	assert.Equal(t, 1, f.countAlertsAfter(time.Second))
}

func TestServerRaisesOneAlertPerGap(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))
	f.countAlertsAfter(3 * time.Minute)

	assert.Equal(t, 1, f.countAlertsAfter(time.Hour))
	f.uploadSample(90, f.server.Clock.Now())
	assert.Equal(t, 2, f.countAlertsAfter(3*time.Minute))
}

func TestServerRaisesNothingForAGapThatThePhoneReported(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))
	f.server.Clock.Advance(2 * time.Minute)
	f.raiseAlert(f.newAlertRequest(api.HrAlertKindNoSignal))

	assert.Equal(t, 1, f.countAlertsAfter(10*time.Minute))
}

func TestPhonesLateAlertReturnsTheServersAlertForTheSameGap(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))
	f.server.Clock.Advance(2 * time.Minute)
	queuedRequest := f.newAlertRequest(api.HrAlertKindNoSignal)
	f.countAlertsAfter(5 * time.Minute)

	alert := f.raiseAlert(queuedRequest)

	assert.NotEqual(t, queuedRequest.ID, alert.ID)
	assert.Equal(t, []api.HrAlert{alert}, f.listAlerts("").Items)
}

func TestPhonesAlertForALaterGapIsKeptBeforeItsSamplesArrive(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))
	f.countAlertsAfter(3 * time.Minute)
	f.server.Clock.Advance(10 * time.Minute)
	request := f.newAlertRequest(api.HrAlertKindNoSignal)
	request.GapStartedAt = new(request.RaisedAt.Add(-2 * time.Minute))

	assert.Equal(t, request.ID, f.raiseAlert(request).ID)
}

func TestServerRaisesNothingAfterSignOut(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))

	f.wearer.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 0, f.countAlertsAfter(time.Hour))
}

func TestServerRaisesNothingWithoutAValidLicense(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))

	f.agency.SetLicense(api.LicenseStatusActive, f.server.Clock.Now().Add(time.Minute))

	assert.Equal(t, 0, f.countAlertsAfter(time.Hour))
}

func TestServerWaitsForPhonesToResumeAfterARenewal(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))
	f.agency.SetLicense(api.LicenseStatusSuspended, f.server.Clock.Now().AddDate(1, 0, 0))
	f.server.Clock.Advance(time.Hour)

	f.server.Exec("UPDATE licenses SET status = 'active', updated_at = $1", f.server.Clock.Now())

	assert.Equal(t, 0, f.countAlertsAfter(2*time.Minute))
}

func TestServerWaitsForSamplesAfterANewSignIn(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(apitest.NewServer(t))
	f.server.Exec("UPDATE sessions SET expires_at = $1", f.server.Clock.Now())
	f.server.Clock.Advance(time.Hour)

	f.wearer.SignInAgain(f.server).Put("/watch-device", wearOSWatch).RequireStatus(http.StatusOK)

	assert.Equal(t, 0, f.countAlertsAfter(2*time.Minute))
	assert.Equal(t, 1, f.countAlertsAfter(time.Minute))
}
