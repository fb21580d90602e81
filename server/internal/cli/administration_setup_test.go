package cli_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"readback/internal/apitest"
	"readback/internal/cli"
)

type commandResult struct {
	exitCode int
	stdout   string
	stderr   string
}

func runReadback(t *testing.T, arguments ...string) commandResult {
	t.Helper()
	var stdout, stderr strings.Builder
	exitCode := cli.Run(t.Context(), append([]string{"readback"}, arguments...), &stdout, &stderr)
	return commandResult{exitCode: exitCode, stdout: stdout.String(), stderr: stderr.String()}
}

// operator runs commands for one agency of a running server.
type operator struct {
	t      *testing.T
	server *apitest.Server
	agency *apitest.Agency
}

func newOperator(t *testing.T) operator {
	server := apitest.NewServer(t)
	for name, value := range server.Variables {
		t.Setenv(name, value)
	}
	return operator{t: t, server: server, agency: server.CreateAgency()}
}

// run executes a command, such as "user add", with the --agency flag and arguments.
func (o operator) run(command string, arguments ...string) commandResult {
	o.t.Helper()
	return runReadback(o.t, append(append(strings.Fields(command), "--agency", o.agency.Code), arguments...)...)
}

func (o operator) requireSuccess(command string, arguments ...string) string {
	o.t.Helper()
	result := o.run(command, arguments...)
	require.Equal(o.t, cli.ExitSuccess, result.exitCode, result.stderr)
	return result.stdout
}

func runForJSON[Value any](o operator, command string, arguments ...string) Value {
	o.t.Helper()
	var value Value
	require.NoError(o.t, json.Unmarshal([]byte(o.requireSuccess(command, append(arguments, "--json")...)), &value))
	return value
}

func writeRoster(t *testing.T, lines ...string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "roster.csv")
	require.NoError(t, os.WriteFile(path, []byte(strings.Join(lines, "\r\n")), 0o600))
	return path
}
