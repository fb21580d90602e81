package license_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
	"readback/internal/license"
)

const day = 24 * time.Hour

// expiryTime is within the lifetime of a token issued at the start of a test.
var expiryTime = apitest.StartTime.Add(20 * day)

type fixture struct {
	t      *testing.T
	server *apitest.Server
	agency *apitest.Agency
	admin  *apitest.User
}

func setUp(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	agency := server.CreateAgency()
	f := fixture{t: t, server: server, agency: agency, admin: agency.CreateUser(apitest.UserOptions{Role: api.RoleAdmin})}
	f.setLicense(license.Update{Type: api.LicenseTypePilot, ExpiresAt: expiryTime})
	return f
}

func (f fixture) setLicense(update license.Update) {
	f.t.Helper()
	_, err := f.server.Licenses.Set(f.t.Context(), "cli:operator", f.agency.ID, update)
	require.NoError(f.t, err)
}

func (f fixture) advanceTo(instant time.Time) {
	f.server.Clock.Advance(instant.Sub(f.server.Clock.Now()))
}

func (f fixture) getStatus() api.LicenseStatus {
	return apitest.Decode[api.License](f.admin.Get("/license")).Status
}

// scanAt runs the notice scan at instant and returns how many notices exist afterwards.
func (f fixture) scanAt(instant time.Time) int {
	f.advanceTo(instant)
	f.server.RunScan(license.NoticeScanName)
	return f.server.CountRows("license_notices")
}

// waitForMailCount returns the number of unread mails once the outbox is empty.
func (f fixture) waitForMailCount() int {
	apitest.WaitUntil(f.t, "the outbox is empty", func() bool { return f.server.CountRows("outgoing_mail") == 0 })
	return len(f.server.Mailbox.ListUnread())
}

func TestLicenseIsValidUntilJustBeforeItsExpiry(t *testing.T) {
	f := setUp(t)

	f.advanceTo(expiryTime.Add(-time.Microsecond))

	expected := api.License{AgencyID: f.agency.ID, Type: api.LicenseTypePilot, Status: api.LicenseStatusActive, ExpiresAt: expiryTime}
	assert.Equal(t, expected, apitest.Decode[api.License](f.admin.Get("/license")))
	f.admin.Get("/teams").RequireStatus(http.StatusOK)
}

func TestLicenseIsExpiredExactlyAtItsExpiry(t *testing.T) {
	f := setUp(t)

	f.advanceTo(expiryTime)

	assert.Equal(t, api.LicenseStatusExpired, f.getStatus())
	f.admin.Get("/teams").RequireProblem(http.StatusForbidden, api.ProblemCodeLicenseInactive)
}

func TestInactiveStatusBlocksBeforeTheExpiry(t *testing.T) {
	f := setUp(t)

	for _, status := range []api.LicenseStatus{api.LicenseStatusSuspended, api.LicenseStatusExpired} {
		f.setLicense(license.Update{Status: status})

		assert.Equal(t, status, f.getStatus())
		f.admin.Get("/teams").RequireProblem(http.StatusForbidden, api.ProblemCodeLicenseInactive)
	}
}

func TestSuspendedLicensePastItsDateReadsAsExpired(t *testing.T) {
	f := setUp(t)
	f.setLicense(license.Update{Status: api.LicenseStatusSuspended})

	f.advanceTo(expiryTime)

	assert.Equal(t, api.LicenseStatusExpired, f.getStatus())
}

func TestMissingLicenseBlocksAndIsReported(t *testing.T) {
	f := setUp(t)

	f.server.Exec("DELETE FROM licenses")

	f.admin.Get("/license").RequireProblem(http.StatusNotFound, api.ProblemCodeLicenseMissing)
	f.admin.Get("/teams").RequireProblem(http.StatusForbidden, api.ProblemCodeLicenseInactive)
}

func TestRenewalRestoresAccessToStoredMessages(t *testing.T) {
	f := setUp(t)
	team := f.agency.CreateTeam("North", f.admin)
	f.admin.SendMessage(team.ConversationID, "Hydrant is dry")
	f.advanceTo(expiryTime)

	f.setLicense(license.Update{Type: api.LicenseTypeAnnual, ExpiresAt: expiryTime.Add(365 * day)})

	assert.Equal(t, "Hydrant is dry", f.admin.ListMessages(team.ConversationID)[0].Body)
}

func TestExtendingASuspendedLicenseKeepsItSuspended(t *testing.T) {
	f := setUp(t)
	f.setLicense(license.Update{Status: api.LicenseStatusSuspended})

	f.setLicense(license.Update{ExpiresAt: expiryTime.Add(365 * day)})

	assert.Equal(t, api.LicenseStatusSuspended, f.getStatus())
}

func TestChangeReachesPhonesAsAnEvent(t *testing.T) {
	f := setUp(t)
	responder := f.agency.CreateResponder()
	cursor := responder.GetSnapshot().Cursor

	f.setLicense(license.Update{Type: api.LicenseTypeAnnual})

	expected := api.License{AgencyID: f.agency.ID, Type: api.LicenseTypeAnnual, Status: api.LicenseStatusActive, ExpiresAt: expiryTime}
	assert.Equal(t, []api.License{expected}, apitest.ListEventData[api.License](responder, cursor, eventlog.LicenseUpdated))
}

func TestHistoryKeepsEachChangeAndNoRepeat(t *testing.T) {
	f := setUp(t)
	f.server.Clock.Advance(day)
	f.setLicense(license.Update{Status: api.LicenseStatusSuspended})
	f.setLicense(license.Update{Status: api.LicenseStatusSuspended})

	changes, err := f.server.Licenses.ListHistory(t.Context(), f.agency.ID)

	require.NoError(t, err)
	assert.Equal(t, []license.Change{
		{Type: "pilot", Status: "suspended", ExpiresAt: expiryTime, ChangedAt: apitest.StartTime.Add(day), ChangedBy: "cli:operator"},
		{Type: "pilot", Status: "active", ExpiresAt: expiryTime, ChangedAt: apitest.StartTime, ChangedBy: "cli:operator"},
	}, changes)
}

func TestWarningIsSentExactly14DaysBeforeExpiry(t *testing.T) {
	f := setUp(t)

	assert.Zero(t, f.scanAt(expiryTime.Add(-14*day-time.Microsecond)))
	assert.Equal(t, 1, f.scanAt(expiryTime.Add(-14*day)))

	assert.Contains(t, f.server.Mailbox.TakeMail(f.admin.Email).Body, "pilot Readback license of Test County Fire expires on 21 March 2027 at 12:00 UTC")
}

func TestExpiryNoticeIsSentExactlyAtExpiry(t *testing.T) {
	f := setUp(t)
	require.Equal(t, 1, f.scanAt(expiryTime.Add(-time.Microsecond)))
	f.server.Mailbox.TakeMail(f.admin.Email)

	assert.Equal(t, 2, f.scanAt(expiryTime))

	assert.Contains(t, f.server.Mailbox.TakeMail(f.admin.Email).Body, "has expired")
}

func TestSeveralInstancesSendEachNoticeOnce(t *testing.T) {
	f := setUp(t)
	instances := []*apitest.Server{f.server, f.server.StartInstance()}

	for index, instant := range []time.Time{expiryTime.Add(-day), expiryTime} {
		f.advanceTo(instant)
		var scans sync.WaitGroup
		for scanIndex := range 6 {
			scans.Go(func() { assert.NoError(t, instances[scanIndex%2].Jobs.RunScan(t.Context(), license.NoticeScanName)) })
		}
		scans.Wait()

		assert.Equal(t, index+1, f.waitForMailCount())
	}
}

func TestRenewedLicenseGetsItsOwnNotices(t *testing.T) {
	f := setUp(t)
	require.Equal(t, 1, f.scanAt(expiryTime.Add(-day)))
	renewedExpiryTime := expiryTime.Add(365 * day)

	f.setLicense(license.Update{ExpiresAt: renewedExpiryTime})

	assert.Equal(t, 1, f.scanAt(expiryTime))
	assert.Equal(t, 2, f.scanAt(renewedExpiryTime.Add(-day)))
	assert.Equal(t, 3, f.scanAt(renewedExpiryTime))
}

func TestReinstatedLicenseStillGetsItsNoticeAtExpiry(t *testing.T) {
	f := setUp(t)
	f.setLicense(license.Update{Status: api.LicenseStatusExpired})
	f.scanAt(apitest.StartTime)
	require.Contains(t, f.server.Mailbox.TakeMail(f.admin.Email).Body, "has expired")
	f.setLicense(license.Update{Status: api.LicenseStatusActive})

	f.scanAt(expiryTime)

	assert.Equal(t, 1, f.waitForMailCount())
}

func TestChangeToAnExpiredLicenseRepeatsNoNotice(t *testing.T) {
	f := setUp(t)
	f.scanAt(expiryTime)
	f.server.Mailbox.TakeMail(f.admin.Email)

	f.setLicense(license.Update{Type: api.LicenseTypeAnnual})
	f.scanAt(expiryTime)

	assert.Zero(t, f.waitForMailCount())
}

func TestNoticesGoOnlyToTheAgencysActiveAdmins(t *testing.T) {
	f := setUp(t)
	f.agency.CreateUser(apitest.UserOptions{Role: api.RoleCommander})
	f.server.CreateAgency().CreateUser(apitest.UserOptions{Role: api.RoleAdmin})
	formerAdmin := f.agency.CreateUser(apitest.UserOptions{Role: api.RoleAdmin})
	_, err := f.server.Directory.SetUserActive(t.Context(), "cli:operator", f.agency.ID, formerAdmin.Email, false)
	require.NoError(t, err)

	f.scanAt(expiryTime)

	require.Equal(t, 1, f.waitForMailCount())
	assert.Equal(t, f.admin.Email, f.server.Mailbox.ListUnread()[0].To)
}

func TestSuspendedLicenseGetsItsNoticesToo(t *testing.T) {
	f := setUp(t)
	f.setLicense(license.Update{Status: api.LicenseStatusSuspended})

	assert.Equal(t, 1, f.scanAt(expiryTime.Add(-day)))
	assert.Equal(t, 2, f.scanAt(expiryTime))
}
