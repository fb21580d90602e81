package cli_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/cli"
	"readback/internal/directory"
)

const (
	rosterHeader = "email,name,role,unit,teams"
	anaRow       = "ana@example.org,Ana Díaz,admin,Engine 7,North|Rescue"
	bobRow       = "bob@example.org,Bob Hale,,,north;NORTH"
)

func TestImportCreatesUsersTeamsAndChannels(t *testing.T) {
	o := newOperator(t)

	output := o.requireSuccess("user import", writeRoster(t, rosterHeader, anaRow, bobRow))

	assert.Equal(t, "Users: 2 new, 0 changed, 0 unchanged. Teams: 2 new.\n", output)
	assert.Equal(t, 3, o.server.CountRows("conversation_members"))
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	o := newOperator(t)
	path := writeRoster(t, rosterHeader, anaRow, bobRow)
	o.requireSuccess("user import", path)
	eventCount, auditEntryCount := o.server.CountRows("events"), o.server.CountRows("audit_entries")

	output := o.requireSuccess("user import", path)

	assert.Equal(t, "Users: 0 new, 0 changed, 2 unchanged. Teams: 0 new.\n", output)
	assert.Equal(t, eventCount, o.server.CountRows("events"))
	assert.Equal(t, auditEntryCount, o.server.CountRows("audit_entries"))
}

func TestImportMovesAListedUserAndLeavesOthersAlone(t *testing.T) {
	o := newOperator(t)
	movedUser, unlistedUser := o.agency.CreateResponder(), o.agency.CreateResponder()
	o.agency.CreateTeam("North", movedUser, unlistedUser)

	o.requireSuccess("user import", writeRoster(t, rosterHeader, movedUser.Email+",Ana,,,South"))

	teams := runForJSON[[]api.Team](o, "team list")
	assert.Equal(t, []uuid.UUID{unlistedUser.ID}, teams[0].MemberIds)
	assert.Equal(t, []uuid.UUID{movedUser.ID}, teams[1].MemberIds)
}

func TestImportKeepsTheValuesOfAbsentColumns(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateUser(apitest.UserOptions{Role: api.RoleAdmin, Unit: "Engine 7"})
	o.agency.CreateTeam("North", user)
	expected := user.GetSnapshot().User
	expected.DisplayName = "Ana"

	o.requireSuccess("user import", writeRoster(t, "Name;E-mail", "Ana;"+user.Email))

	assert.Equal(t, expected, user.GetSnapshot().User)
}

func TestImportDoesNotReactivate(t *testing.T) {
	o := newOperator(t)
	path := writeRoster(t, rosterHeader, anaRow)
	o.requireSuccess("user import", path)
	o.requireSuccess("user deactivate", "--email", "ana@example.org")

	result := runForJSON[directory.ImportResult](o, "user import", path)

	assert.Equal(t, []string{"ana@example.org"}, result.DeactivatedEmails)
	assert.Zero(t, o.server.CountRows("users WHERE is_active"))
}

func TestDryRunReportsTheChangesWithoutMakingThem(t *testing.T) {
	o := newOperator(t)
	path := writeRoster(t, rosterHeader, anaRow, bobRow)

	preview := runForJSON[directory.ImportResult](o, "user import", path, "--dry-run")

	assert.Zero(t, o.server.CountRows("users")+o.server.CountRows("teams")+o.server.CountRows("audit_entries"))
	assert.Equal(t, runForJSON[directory.ImportResult](o, "user import", path), preview)
}

func TestImportWithOneInvalidCellStoresNothing(t *testing.T) {
	o := newOperator(t)

	result := o.run("user import", writeRoster(t, rosterHeader, anaRow, "bob@example.org,Bob,chief"))

	assert.Equal(t, cli.ExitFailure, result.exitCode)
	assert.Contains(t, result.stderr, "line 3, column 3 (role)")
	assert.Zero(t, o.server.CountRows("users"))
}

func TestImportThatFailsInTheDatabaseStoresNothing(t *testing.T) {
	o := newOperator(t)
	o.server.Exec("ALTER TABLE audit_entries ADD CHECK (action <> 'user.created')")

	result := o.run("user import", writeRoster(t, rosterHeader, anaRow))

	assert.Equal(t, cli.ExitFailure, result.exitCode)
	assert.Zero(t, o.server.CountRows("users")+o.server.CountRows("teams"))
}

func TestImportReadsTheNamedEncoding(t *testing.T) {
	o := newOperator(t)

	o.requireSuccess("user import", "--encoding", "windows-1252", writeRoster(t, "email,name", "ana@example.org,Ana D\xedaz"))

	assert.Equal(t, "Ana Díaz", runForJSON[[]directory.Account](o, "user list")[0].DisplayName)
}

func TestImportStores10000Rows(t *testing.T) {
	o := newOperator(t)
	lines := []string{rosterHeader}
	for index := range 10_000 {
		lines = append(lines, fmt.Sprintf("user%[1]d@example.org,User %[1]d,responder,Engine %d,Team %d", index, index/4, index/25))
	}

	o.requireSuccess("user import", writeRoster(t, lines...))

	assert.Equal(t, 10_000, o.server.CountRows("conversation_members"))
}
