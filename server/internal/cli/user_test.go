package cli_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/audit"
	"readback/internal/cli"
	"readback/internal/directory"
	"readback/internal/eventlog"
)

func TestAddedUserCanSignIn(t *testing.T) {
	o := newOperator(t)
	team := o.agency.CreateTeam("North")

	account := runForJSON[directory.Account](o, "user add", "--email", " Ana@Example.org", "--name", "Ana Díaz", "--teams", "north")

	client := o.server.NewClient("")
	client.Post("/auth/code", api.CodeRequest{AgencyCode: o.agency.Code, Email: "ana@example.org"})
	code := o.server.Mailbox.TakeCode("ana@example.org")
	session := apitest.Decode[api.Session](client.Post("/auth/verify", api.VerifyRequest{AgencyCode: o.agency.Code, Email: "ana@example.org", Code: code}))
	assert.Equal(t, api.User{
		ID: account.ID, AgencyID: o.agency.ID, DisplayName: "Ana Díaz", Role: api.RoleResponder, TeamIds: []uuid.UUID{team.ID}, IsActive: true,
	}, session.User)
}

func TestUserUpdateReachesOpenSockets(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateUser(apitest.UserOptions{Name: "Ana", Unit: "Engine 7"})
	socket := o.agency.CreateResponder().OpenSocket()

	o.requireSuccess("user update", "--email", user.Email, "--role", "Commander", "--unit", "")

	assert.Equal(t, api.User{
		ID: user.ID, AgencyID: o.agency.ID, DisplayName: "Ana", Role: api.RoleCommander, TeamIds: []uuid.UUID{}, IsActive: true,
	}, apitest.ReadEventData[api.User](socket, eventlog.UserUpdated))
}

func TestUserUpdateIsAuditedWithPreviousValues(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateResponder()
	o.agency.CreateTeam("North", user)
	o.agency.CreateTeam("South")

	o.requireSuccess("user update", "--email", user.Email, "--new-email", "ana@example.org", "--teams", "South")

	entries := runForJSON[[]audit.Entry](o, "audit list")
	require.Len(t, entries, 1)
	assert.Equal(t, audit.Entry{
		AgencyID: o.agency.ID, OccurredAt: entries[0].OccurredAt, Actor: audit.CommandLineActor(), Action: "user.updated", TargetID: user.ID,
		Details: map[string]any{"email": "ana@example.org", "previousEmail": user.Email, "joinedTeams": []any{"South"}, "leftTeams": []any{"North"}},
	}, entries[0])
}

func TestUnitChangeJoinsTheIncidentChannel(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateResponder()
	o.agency.CreateIncident("Structure fire", "Engine 7")

	o.requireSuccess("user update", "--email", user.Email, "--unit", "engine 7")

	conversations := user.GetSnapshot().Conversations
	require.Len(t, conversations, 1)
	assert.Equal(t, api.ConversationKindIncident, conversations[0].Kind)
}

func TestDeactivationEndsSessionsAndMemberships(t *testing.T) {
	o := newOperator(t)
	user, teammate := o.agency.CreateResponder(), o.agency.CreateResponder()
	o.agency.CreateTeam("North", user, teammate)
	socket := user.OpenSocket()

	o.requireSuccess("user deactivate", "--email", user.Email)

	assert.Equal(t, 4401, socket.ReadCloseCode())
	user.Get("/teams").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized)
	assert.Equal(t, []uuid.UUID{teammate.ID}, teammate.GetSnapshot().Conversations[0].MemberIds)
}

func TestReactivationRestoresTeamsButNotOldTokens(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateResponder()
	o.agency.CreateTeam("North", user)
	o.requireSuccess("user deactivate", "--email", user.Email)

	o.requireSuccess("user reactivate", "--email", user.Email)

	user.Get("/teams").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized)
	assert.Len(t, user.SignInAgain(o.server).GetSnapshot().Conversations, 1)
}

func TestRevokedPhoneIsToldToEraseItsData(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateResponder()

	o.requireSuccess("user revoke-tokens", "--email", user.Email)

	user.Get("/teams").RequireProblem(http.StatusUnauthorized, api.ProblemCodeTokenRevoked)
	user.SignInAgain(o.server).Get("/teams").RequireStatus(http.StatusOK)
	assert.Contains(t, o.requireSuccess("audit list"), "user.tokens_revoked")
}

func TestUserListAndShowNameTheTeams(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateResponder()
	o.agency.CreateTeam("Rescue", user)
	o.agency.CreateTeam("North", user)

	assert.Contains(t, o.requireSuccess("user list"), "North, Rescue")
	assert.Contains(t, o.requireSuccess("user show", "--email", user.Email), "North, Rescue")
}

func TestRefusedDirectoryChangeStoresNothing(t *testing.T) {
	o := newOperator(t)
	first, second := o.agency.CreateResponder(), o.agency.CreateResponder()
	outsider := o.server.CreateAgency().CreateResponder()
	o.agency.CreateTeam("North")
	o.agency.CreateTeam("South")
	tests := []struct {
		command       string
		arguments     []string
		expectedError string
	}{
		{"user add", []string{"--email", first.Email, "--name", "Ana"}, "already exists"},
		{"user add", []string{"--email", "ana@example.org", "--name", "Ana", "--teams", "Nroth"}, `team "Nroth" was not found`},
		{"user add", []string{"--email", "ana", "--name", "Ana"}, "--email: email must be one address"},
		{"user update", []string{"--email", first.Email, "--new-email", second.Email}, "already exists"},
		{"user update", []string{"--email", first.Email}, "expected at least one of"},
		{"user deactivate", []string{"--email", outsider.Email}, "was not found"},
		{"team create", []string{"--team", "NORTH"}, `team "North" already exists`},
		{"team create", []string{"--team", "East, West"}, "must not be empty or contain"},
		{"team rename", []string{"--team", "North", "--new-name", "south"}, `team "South" already exists`},
		{"team add-member", []string{"--team", "North", "--email", outsider.Email}, "was not found"},
	}

	for _, test := range tests {
		result := o.run(test.command, test.arguments...)

		assert.NotEqual(t, cli.ExitSuccess, result.exitCode)
		assert.Contains(t, result.stderr, test.expectedError)
	}
	assert.Zero(t, o.server.CountRows("audit_entries"))
}
