package cli_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/cli"
	"readback/internal/database/databasetest"
)

func TestHelpNeedsNoConfiguration(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	result := runReadback(t, "user", "import", "--help")

	assert.Equal(t, cli.ExitSuccess, result.exitCode)
	assert.Contains(t, result.stdout, "--dry-run")
}

func TestInvalidCommandLineExitsWithUsageCode(t *testing.T) {
	for commandLine, expectedError := range map[string]string{
		"":                            "expected a command",
		"user remove":                 `unknown command "remove"`,
		"user list":                   `"agency" not set`,
		"user list --agency A --fast": "-fast",
		"user revoke-tokens --agency A --email a@example.org --email b@example.org": "can't duplicate this flag",
		"user import --agency A":                      "missing argument FILE",
		"agency create --code A --name Harbor County": `unexpected argument "County"`,
	} {
		result := runReadback(t, strings.Fields(commandLine)...)

		assert.Equal(t, cli.ExitUsage, result.exitCode, commandLine)
		assert.Contains(t, result.stderr, expectedError)
		assert.Empty(t, result.stdout)
	}
}

func TestCommandOnAnOldSchemaSaysToMigrate(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.NewUnmigratedURL(t))

	result := runReadback(t, "agency", "list")

	assert.Equal(t, cli.ExitFailure, result.exitCode)
	assert.Contains(t, result.stderr, "readback migrate")
}

func TestFirstAgencyNeedsOnlyTheDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.NewUnmigratedURL(t))
	rosterPath := writeRoster(t, "email,name,role,unit,teams", "ana@example.org,Ana Díaz,admin,Engine 7,North|Rescue")

	for _, arguments := range [][]string{
		{"migrate"},
		{"migrate"},
		{"agency", "create", "--code", "harbor", "--name", "Harbor County Fire"},
		strings.Fields("license set --agency HARBOR --type pilot --status active --expires-at 2999-09-30T00:00:00Z"),
		{"user", "import", "--agency", "HARBOR", rosterPath},
	} {
		result := runReadback(t, arguments...)
		require.Equal(t, cli.ExitSuccess, result.exitCode, result.stderr)
	}

	assert.Equal(t, ""+
		"CODE    NAME                LICENSE  ACTIVE USERS  TEAMS\n"+
		"HARBOR  Harbor County Fire  active   1             2\n", runReadback(t, "agency", "list").stdout)
}

func TestRepeatedAgencyCodeIsRefused(t *testing.T) {
	o := newOperator(t)

	result := runReadback(t, "agency", "create", "--code", strings.ToLower(o.agency.Code), "--name", "Other")

	assert.Equal(t, cli.ExitFailure, result.exitCode)
	assert.Contains(t, result.stderr, "already exists")
}

func TestTablesEscapeTerminalControlCharacters(t *testing.T) {
	o := newOperator(t)
	o.server.Exec("UPDATE agencies SET name = $1", "Harbor\x1b[2J\tFire\u202e")

	assert.Contains(t, o.requireSuccess("agency show"), `Harbor\x1b[2J\tFire\u202e`)
}

func TestEpochRotationExpiresEveryCursor(t *testing.T) {
	o := newOperator(t)
	responder := o.agency.CreateResponder()
	cursor := responder.GetSnapshot().Cursor

	require.Equal(t, cli.ExitSuccess, runReadback(t, "epoch", "rotate").exitCode)

	responder.Get("/events?cursor="+cursor).RequireProblem(http.StatusGone, api.ProblemCodeCursorExpired)
}
