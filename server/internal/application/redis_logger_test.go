package application_test

import (
	"strings"
	"testing"

	"readback/internal/apitest"
)

// A process has one Redis logger, so this test must not run in parallel with another server.
func TestRedisOutageIsReportedInStructuredLog(t *testing.T) {
	server := apitest.NewServer(t)

	server.Redis.Close()

	apitest.WaitUntil(t, "the log has the Redis client's warning", func() bool {
		return strings.Contains(server.Logs.String(), `level=WARN msg="Redis client warning"`)
	})
}
