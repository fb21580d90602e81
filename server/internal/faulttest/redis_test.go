package faulttest

import (
	"net"
	"os/exec"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// redisServer is a real Redis that stores nothing on disk, so each start finds it empty.
type redisServer struct {
	t       *testing.T
	proxy   *proxy
	process *process
}

func startRedis(t *testing.T) *redisServer {
	r := &redisServer{t: t, proxy: startProxy(t, "")}
	r.start()
	return r
}

func (r *redisServer) start() {
	r.t.Helper()
	// Another process can take the port before Redis binds it.
	for range 3 {
		address := findFreeAddress(r.t)
		host, port, err := net.SplitHostPort(address)
		require.NoError(r.t, err)
		r.process = startProcess(r.t, exec.Command("redis-server", "--bind", host, "--port", port, "--save", "", "--dir", r.t.TempDir()))
		if r.process.waitForLine("Ready to accept connections") != "" {
			r.proxy.setTarget(address)
			r.proxy.endOutage()
			return
		}
	}
	require.FailNow(r.t, "redis-server did not start")
}

func (r *redisServer) kill() {
	r.proxy.beginOutage()
	r.process.kill()
}

func (r *redisServer) countSubscribers(channel string) int {
	client := redis.NewClient(&redis.Options{Addr: r.proxy.address, ReadTimeout: timeout})
	defer client.Close()
	counts, err := client.PubSubNumSub(r.t.Context(), channel).Result()
	require.NoError(r.t, err)
	return int(counts[channel])
}

func findFreeAddress(t *testing.T) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}
