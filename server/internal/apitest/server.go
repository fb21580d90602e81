// Package apitest runs the whole server for a test, on real PostgreSQL with an in-process Redis, an
// SMTP sink and a fake clock. Every response is checked against the OpenAPI document.
package apitest

import (
	"context"
	"encoding/base64"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"

	"readback/internal/application"
	"readback/internal/clock/clocktest"
	"readback/internal/config"
	"readback/internal/database/databasetest"
)

// Timeout is how long a test waits for a condition before it fails.
const Timeout = 30 * time.Second

const pollInterval = 10 * time.Millisecond

// StartTime is the time at which the fake clock starts.
var StartTime = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)

// Server is one running instance. The embedded application gives direct access to its services.
type Server struct {
	*application.Application
	URL string
	// Clock is shared by the instances of a test.
	Clock   *clocktest.Fake
	Redis   *miniredis.Miniredis
	Mailbox *Mailbox
	Logs    *LogBuffer
	// Variables holds the instance's configuration, as a command would read it from its environment.
	Variables  map[string]string
	HTTPClient *http.Client
	// Stop shuts the instance down gracefully. It also runs when the test ends.
	Stop func()

	t testing.TB
}

// NewServer starts an instance on a new database. Each override is a variable such as "LIMIT_SOCKETS_PER_USER=2".
func NewServer(t testing.TB, overrides ...string) *Server {
	t.Helper()
	redis := miniredis.RunT(t)
	mailbox := newMailbox(t)
	template := &Server{t: t, Clock: clocktest.NewFake(StartTime), Redis: redis, Mailbox: mailbox, Variables: map[string]string{
		"DATABASE_URL":      databasetest.NewURL(t),
		"REDIS_URL":         "redis://" + redis.Addr(),
		"LISTEN_ADDRESS":    "127.0.0.1:0",
		"JWT_SECRET":        strings.Repeat("s", 32),
		"ENCRYPTION_KEYS":   "test:" + base64.StdEncoding.EncodeToString([]byte(strings.Repeat("k", 32))),
		"MEDIA_STORAGE_URL": "file://" + t.TempDir(),
		"SMTP_HOST":         mailbox.sink.Host,
		"SMTP_PORT":         strconv.Itoa(mailbox.sink.Port),
		"SMTP_FROM":         "readback@example.org",
		"SMTP_TLS_MODE":     "none",
	}}
	return template.StartInstance(overrides...)
}

// StartInstance starts another instance on the same PostgreSQL, Redis and storage.
func (s *Server) StartInstance(overrides ...string) *Server {
	s.t.Helper()
	instance := &Server{
		t: s.t, Clock: s.Clock, Redis: s.Redis, Mailbox: s.Mailbox, Logs: &LogBuffer{}, Variables: maps.Clone(s.Variables),
		HTTPClient: &http.Client{Timeout: Timeout, Transport: &http.Transport{MaxIdleConnsPerHost: 64}},
	}
	for _, override := range overrides {
		name, value, _ := strings.Cut(override, "=")
		instance.Variables[name] = value
	}
	settings, err := config.Parse(instance.Variables)
	require.NoError(s.t, err)
	instance.Application, err = application.Open(s.t.Context(), settings, application.Options{
		Clock: s.Clock, Logger: slog.New(slog.NewTextHandler(instance.Logs, nil)),
	})
	require.NoError(s.t, err)
	s.t.Cleanup(instance.Close)
	instance.run()
	return instance
}

func (s *Server) run() {
	ctx, cancel := context.WithCancel(context.Background())
	listening, stopped := make(chan net.Addr, 1), make(chan error, 1)
	go func() {
		stopped <- s.Run(ctx, application.RunOptions{OnListening: func(address net.Addr) { listening <- address }})
	}()
	s.t.Cleanup(cancel)
	select {
	case address := <-listening:
		s.URL = "http://" + address.String()
	case err := <-stopped:
		require.FailNow(s.t, "the server did not start", "%v", err)
	}
	s.Stop = sync.OnceFunc(func() {
		s.HTTPClient.CloseIdleConnections()
		cancel()
		require.NoError(s.t, <-stopped)
	})
	s.t.Cleanup(func() {
		s.Stop()
		if s.t.Failed() {
			s.t.Log("server errors:\n" + s.Logs.listErrors())
		}
	})
}

// RunScan runs a periodic scan once, without waiting for its interval.
func (s *Server) RunScan(name string) {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.RunScan(s.t.Context(), name))
}

// CountRows returns the result of `SELECT count(*) FROM ` followed by from.
func (s *Server) CountRows(from string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+from, arguments...).Scan(&rowCount))
	return rowCount
}

// WaitUntil polls isMet on the test's goroutine, and fails the test after Timeout.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	ticker, timeout := time.NewTicker(pollInterval), time.After(Timeout)
	defer ticker.Stop()
	for !isMet() {
		select {
		case <-ticker.C:
		case <-timeout:
			require.FailNow(t, "timed out waiting until "+description)
		}
	}
}

// LogBuffer collects an instance's log.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(line)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

func (b *LogBuffer) listErrors() string {
	var lines strings.Builder
	for line := range strings.Lines(b.String()) {
		if !strings.Contains(line, "level=INFO") {
			lines.WriteString(line)
		}
	}
	return lines.String()
}
