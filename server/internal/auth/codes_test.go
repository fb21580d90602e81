package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/auth"
	"readback/internal/mail"
)

// A code has six digits, so this is never correct.
const wrongCode = "0000000"

type signInTest struct {
	*apitest.Server
	agency *apitest.Agency
	user   *apitest.User
}

func newSignInTest(t *testing.T) signInTest {
	server := apitest.NewServer(t)
	agency := server.CreateAgency()
	return signInTest{Server: server, agency: agency, user: agency.CreateResponder()}
}

func (s signInTest) requestCode(email string) apitest.Response {
	return s.NewClient("").Post("/auth/code", api.CodeRequest{AgencyCode: s.agency.Code, Email: email})
}

func (s signInTest) receiveCode() string {
	s.requestCode(s.user.Email).RequireStatus(http.StatusAccepted)
	return s.Mailbox.TakeCode(s.user.Email)
}

func (s signInTest) verifyCode(email, code string) apitest.Response {
	return s.NewClient("").Post("/auth/verify", api.VerifyRequest{AgencyCode: s.agency.Code, Email: email, Code: code})
}

func (s signInTest) requireInvalidCode(email, code string) {
	s.verifyCode(email, code).RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidCode)
}

func (s signInTest) enterWrongCodes(email string, attemptCount int) {
	for range attemptCount {
		s.requireInvalidCode(email, wrongCode)
	}
}

func TestMailedCodeStartsSession(t *testing.T) {
	test := newSignInTest(t)

	session := apitest.Decode[api.Session](test.verifyCode(test.user.Email, test.receiveCode()))

	require.Equal(t, test.agency.Code, session.Agency.Code)
	require.Equal(t, api.LicenseStatusActive, session.License.Status)
	require.Equal(t, test.user.ID, test.NewClient(session.Token).GetSnapshot().User.ID)
}

func TestSignInSucceedsWithoutLicense(t *testing.T) {
	test := newSignInTest(t)
	test.Exec("DELETE FROM licenses")

	require.Nil(t, apitest.Decode[api.Session](test.verifyCode(test.user.Email, test.receiveCode())).License)
}

func TestFirstOfTwoCodesPastedWithSpacesAtMinuteSevenConsumesBoth(t *testing.T) {
	test := newSignInTest(t)
	first, second := test.receiveCode(), test.receiveCode()
	test.Clock.Advance(7 * time.Minute)

	test.verifyCode(test.user.Email, " "+first[:3]+" "+first[3:]+"\u00a0").RequireStatus(http.StatusOK)

	test.requireInvalidCode(test.user.Email, first)
	test.requireInvalidCode(test.user.Email, second)
}

func TestOnlyThreeNewestCodesAreValid(t *testing.T) {
	test := newSignInTest(t)
	codes := []string{test.receiveCode(), test.receiveCode(), test.receiveCode(), test.receiveCode()}

	test.requireInvalidCode(test.user.Email, codes[0])
	test.verifyCode(test.user.Email, codes[1]).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	test := newSignInTest(t)
	code := test.receiveCode()

	test.Clock.Advance(10 * time.Minute)

	test.requireInvalidCode(test.user.Email, code)
}

func TestCodeDoesNotSignInAnotherUser(t *testing.T) {
	test := newSignInTest(t)

	test.requireInvalidCode(test.agency.CreateResponder().Email, test.receiveCode())
}

func TestConcurrentUsesOfCodeStartOneSession(t *testing.T) {
	test := newSignInTest(t)
	code, sessionCount := test.receiveCode(), test.CountRows("sessions")

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { test.verifyCode(test.user.Email, code) })
	}
	group.Wait()

	require.Equal(t, sessionCount+1, test.CountRows("sessions"))
}

func TestAddressWithCapitalAndTrailingSpaceIsSameAccount(t *testing.T) {
	test := newSignInTest(t)
	typedEmail := "U" + test.user.Email[1:] + " "
	test.agency.Code = strings.ToLower(test.agency.Code) + " "

	test.requestCode(typedEmail).RequireStatus(http.StatusAccepted)

	test.verifyCode(typedEmail, test.Mailbox.TakeCode(test.user.Email)).RequireStatus(http.StatusOK)
}

func TestAddressWithCapitalAndTrailingSpaceSharesRateLimit(t *testing.T) {
	test := newSignInTest(t)

	test.enterWrongCodes("U"+test.user.Email[1:]+" ", 5)

	test.verifyCode(test.user.Email, wrongCode).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}

func TestResendDoesNotResetWrongAttemptLimit(t *testing.T) {
	test := newSignInTest(t)
	test.enterWrongCodes(test.user.Email, 5)
	test.Clock.Advance(4 * time.Minute)

	response := test.verifyCode(test.user.Email, test.receiveCode())

	response.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	require.Equal(t, "360", response.Header.Get("Retry-After"))
}

func TestWrongAttemptLimitEndsAfterTenMinutes(t *testing.T) {
	test := newSignInTest(t)
	test.enterWrongCodes(test.user.Email, 5)

	test.Clock.Advance(10 * time.Minute)

	test.verifyCode(test.user.Email, test.receiveCode()).RequireStatus(http.StatusOK)
}

func TestTwentyWrongAttemptsBlockAccountForRestOfDay(t *testing.T) {
	test := newSignInTest(t)
	for range 4 {
		test.enterWrongCodes(test.user.Email, 5)
		test.Clock.Advance(time.Hour)
	}

	response := test.verifyCode(test.user.Email, test.receiveCode())

	response.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	require.Equal(t, "72000", response.Header.Get("Retry-After"))
}

func TestRetryAfterCoversBothWrongAttemptLimits(t *testing.T) {
	test := newSignInTest(t)
	for _, interval := range []time.Duration{time.Hour, time.Hour, 22*time.Hour - time.Minute} {
		test.enterWrongCodes(test.user.Email, 5)
		test.Clock.Advance(interval)
	}
	test.enterWrongCodes(test.user.Email, 5)

	response := test.verifyCode(test.user.Email, wrongCode)

	require.Equal(t, "600", response.Header.Get("Retry-After"))
}

func TestConcurrentWrongAttemptsDoNotExceedLimit(t *testing.T) {
	test := newSignInTest(t)

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() { test.verifyCode(test.user.Email, wrongCode) })
	}
	group.Wait()

	require.Equal(t, 5, test.CountRows("sign_in_attempts"))
}

func TestUnknownAddressGetsSameResponsesAsKnownOne(t *testing.T) {
	test := newSignInTest(t)

	for _, email := range []string{test.user.Email, "nobody@example.org"} {
		for range 10 {
			test.requestCode(email).RequireStatus(http.StatusAccepted)
		}
		test.requestCode(email).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
		test.enterWrongCodes(email, 5)
		test.verifyCode(email, wrongCode).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	}
}

func TestDeactivatedUserGetsNoCode(t *testing.T) {
	test := newSignInTest(t)
	test.Exec("UPDATE users SET is_active = false")

	test.requestCode(test.user.Email).RequireStatus(http.StatusAccepted)

	require.Zero(t, test.CountRows("sign_in_codes"))
}

func TestAddressWithNulIsRefused(t *testing.T) {
	refusal := newSignInTest(t).requestCode("a\x00@example.org").RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)

	require.Equal(t, "email", *refusal.Field)
}

func TestCodeArrivesWhileRedisIsDown(t *testing.T) {
	test := newSignInTest(t)
	test.Redis.Close()

	test.verifyCode(test.user.Email, test.receiveCode()).RequireStatus(http.StatusOK)
}

func TestCodeArrivesAfterSMTPRecovers(t *testing.T) {
	test := newSignInTest(t)
	test.Mailbox.IsRefusing.Store(true)
	test.requestCode(test.user.Email).RequireStatus(http.StatusAccepted)
	apitest.WaitUntil(t, "sending has failed", func() bool { return strings.Contains(test.Logs.String(), "task failed") })

	test.Mailbox.IsRefusing.Store(false)
	test.Redis.FlushAll()
	test.Clock.Advance(5 * time.Second)
	test.RunScan(mail.ScanName)

	test.verifyCode(test.user.Email, test.Mailbox.TakeCode(test.user.Email)).RequireStatus(http.StatusOK)
}

func TestCleanupDeletesOldCodesAndAttempts(t *testing.T) {
	test := newSignInTest(t)
	test.receiveCode()
	test.Clock.Advance(25 * time.Hour)
	test.receiveCode()

	test.RunScan(auth.CleanupScanName)

	require.Equal(t, 1, test.CountRows("sign_in_codes"))
	require.Equal(t, 1, test.CountRows("sign_in_attempts"))
}
