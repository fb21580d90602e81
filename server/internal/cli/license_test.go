package cli_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/cli"
	"readback/internal/license"
)

func TestLicenseSuspensionClosesOpenSockets(t *testing.T) {
	o := newOperator(t)
	socket := o.agency.CreateResponder().OpenSocket()

	output := o.requireSuccess("license set", "--status", "suspended")

	assert.Contains(t, output, "Its users are blocked")
	assert.Equal(t, 4403, socket.ReadCloseCode())
}

func TestLicenseExpiryIsConvertedToUTC(t *testing.T) {
	o := newOperator(t)

	o.requireSuccess("license set", "--expires-at", "2999-09-30T00:00:00-07:00")

	assert.Equal(t, time.Date(2999, 9, 30, 7, 0, 0, 0, time.UTC), runForJSON[api.License](o, "license show").ExpiresAt)
}

func TestLicenseHistoryListsTheNewestChangeFirst(t *testing.T) {
	o := newOperator(t)
	o.requireSuccess("license set", "--status", "suspended")
	o.requireSuccess("license set", "--status", "active")

	changes := runForJSON[[]license.Change](o, "license history")

	require.Len(t, changes, 2)
	assert.Equal(t, "active", changes[0].Status)
}

func TestLicenseChangeThatLeavesUsersBlockedNamesTheFlagToSet(t *testing.T) {
	o := newOperator(t)

	assert.Contains(t, o.requireSuccess("license set", "--status", "expired", "--expires-at", "2020-01-01T00:00:00Z"), "a later --expires-at")
	assert.Contains(t, o.requireSuccess("license set", "--expires-at", "2999-01-01T00:00:00Z"), "--status active")
}

func TestInvalidLicenseFlagExitsWithUsageCode(t *testing.T) {
	o := newOperator(t)

	for _, arguments := range [][]string{{"--type", "trial"}, {"--status", "on"}, {"--type", "pilot", "--status", ""}} {
		assert.Equal(t, cli.ExitUsage, o.run("license set", arguments...).exitCode, arguments)
	}
}

func TestInvalidLicenseIsNotStored(t *testing.T) {
	o := newOperator(t)
	o.server.Exec("DELETE FROM licenses")

	for expectedError, arguments := range map[string][]string{
		"expected at least one of":        {},
		"needs a type and an expiry time": {"--type", "pilot"},
		"must be an RFC 3339 time":        {"--type", "pilot", "--expires-at", "30/09/2027"},
		"type must be annual or pilot":    {"--type", "trial", "--expires-at", "2999-01-01T00:00:00Z"},
		"status must be active":           {"--type", "pilot", "--status", "on", "--expires-at", "2999-01-01T00:00:00Z"},
	} {
		result := o.run("license set", arguments...)

		assert.NotEqual(t, cli.ExitSuccess, result.exitCode)
		assert.Contains(t, result.stderr, expectedError)
	}
	assert.Contains(t, runReadback(t, "license", "list").stdout, "missing")
}
