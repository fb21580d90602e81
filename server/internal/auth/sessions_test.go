package auth_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/database"
	"readback/internal/eventlog"
)

const day = 24 * time.Hour

func (s signInTest) refreshToken() *apitest.Client {
	return s.NewClient(apitest.Decode[api.Session](s.user.Post("/auth/refresh", nil)).Token)
}

func (s signInTest) endSessions(t *testing.T, end func(context.Context, *eventlog.Tx, uuid.UUID) (int, error)) {
	s.agency.Append(func(tx *eventlog.Tx) error {
		_, err := end(t.Context(), tx, s.user.ID)
		return err
	})
}

func requireRefused(client *apitest.Client, expectedCode api.ProblemCode) {
	client.Get("/conversations").RequireProblem(http.StatusUnauthorized, expectedCode)
}

func TestRefreshLeavesEarlierTokenValid(t *testing.T) {
	test := newSignInTest(t)
	test.Clock.Advance(day)

	test.refreshToken()

	test.user.Get("/conversations").RequireStatus(http.StatusOK)
}

func TestEachTokenExpiresThirtyDaysAfterItWasIssued(t *testing.T) {
	test := newSignInTest(t)
	test.Clock.Advance(day)
	refreshed := test.refreshToken()

	test.Clock.Advance(29 * day)

	requireRefused(test.user.Client, api.ProblemCodeUnauthorized)
	refreshed.Get("/conversations").RequireStatus(http.StatusOK)
}

func TestSignOutEndsEveryTokenOfSession(t *testing.T) {
	test := newSignInTest(t)
	test.Clock.Advance(day)
	refreshed := test.refreshToken()

	refreshed.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	requireRefused(test.user.Client, api.ProblemCodeUnauthorized)
	requireRefused(refreshed, api.ProblemCodeUnauthorized)
}

func TestEndedSessionDoesNotEraseThePhone(t *testing.T) {
	test := newSignInTest(t)

	test.endSessions(t, test.Auth.EndUserSessions)

	requireRefused(test.user.Client, api.ProblemCodeUnauthorized)
}

func TestRevocationReachesPhoneWhoseTokenHasExpired(t *testing.T) {
	test := newSignInTest(t)
	test.Clock.Advance(31 * day)

	test.endSessions(t, test.Auth.RevokeUserSessions)

	requireRefused(test.user.Client, api.ProblemCodeTokenRevoked)
}

func TestRevocationInvalidatesMailedCode(t *testing.T) {
	test := newSignInTest(t)
	code := test.receiveCode()

	test.endSessions(t, test.Auth.RevokeUserSessions)

	test.requireInvalidCode(test.user.Email, code)
}

func (s signInTest) waitForBlockedQueries(t *testing.T, expectedCount int) {
	apitest.WaitUntil(t, "the queries wait for a lock", func() bool {
		return s.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == expectedCount
	})
}

func TestSignInDuringUncommittedRevocationIsRefused(t *testing.T) {
	test := newSignInTest(t)
	code := test.receiveCode()
	responses := make(chan apitest.Response, 1)

	test.agency.Append(func(tx *eventlog.Tx) error {
		_, err := test.Auth.RevokeUserSessions(t.Context(), tx, test.user.ID)
		go func() { responses <- test.verifyCode(test.user.Email, code) }()
		test.waitForBlockedQueries(t, 1)
		return err
	})

	(<-responses).RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidCode)
}

func TestEndingSessionsIncludesUncommittedSignIn(t *testing.T) {
	test := newSignInTest(t)
	code := test.receiveCode()
	// Its connections are not taken from the pool that the test uses.
	otherInstance := signInTest{Server: test.StartInstance(), agency: test.agency}
	var signIn apitest.Response
	var group sync.WaitGroup

	require.NoError(t, database.Write(t.Context(), test.Pool, func(tx *database.Tx) error {
		// A sign-in deletes these rows in its last statement.
		_, err := tx.Connection.Exec(t.Context(), "SELECT FROM sign_in_attempts FOR UPDATE")
		group.Go(func() { signIn = otherInstance.verifyCode(test.user.Email, code) })
		test.waitForBlockedQueries(t, 1)
		group.Go(func() { test.endSessions(t, test.Auth.EndUserSessions) })
		test.waitForBlockedQueries(t, 2)
		return err
	}))
	group.Wait()

	requireRefused(test.NewClient(apitest.Decode[api.Session](signIn).Token), api.ProblemCodeUnauthorized)
}

func TestTokenWithoutServersSignatureIsRefused(t *testing.T) {
	test := newSignInTest(t)
	claims := jwt.RegisteredClaims{ID: test.user.Caller.SessionID.String(), ExpiresAt: jwt.NewNumericDate(apitest.StartTime.Add(day))}

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte(strings.Repeat("x", 32)),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		requireRefused(test.NewClient(token), api.ProblemCodeUnauthorized)
	}
}
