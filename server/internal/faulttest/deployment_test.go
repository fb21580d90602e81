package faulttest

import (
	"encoding/json"
	"maps"
	"net"
	"net/url"
	"os"
	"os/exec"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"readback/internal/apitest"
)

const (
	senderCount   = 8
	receiverCount = 2
	// Each deployment opens up to 9 connections, and PostgreSQL's default of 100 is shared by all packages.
	maxParallelDeployments = 3
)

var deploymentSlots = make(chan struct{}, maxParallelDeployments)

// deployment is one team's agency, its dependencies and the instances of the production binary.
type deployment struct {
	// Server is stopped. It creates fixtures and reads the database; its clients call the newest instance.
	*apitest.Server
	t         *testing.T
	agency    *apitest.Agency
	team      *apitest.Team
	senders   []*apitest.User
	receivers []*apitest.User

	environment   map[string]string
	postgresProxy *proxy
	smtpProxy     *proxy
	redis         *redisServer

	mutex     sync.Mutex
	instances []*instance
}

type instance struct {
	*process
	address string
}

// newDeployment starts no instance.
func newDeployment(t *testing.T) *deployment {
	t.Parallel()
	deploymentSlots <- struct{}{}
	t.Cleanup(func() { <-deploymentSlots })

	server := apitest.NewServer(t)
	server.Stop()
	server.Clock.Set(time.Now())
	server.HTTPClient.Timeout = timeout
	d := &deployment{Server: server, t: t, agency: server.CreateAgency(), environment: maps.Clone(server.Variables), redis: startRedis(t)}
	d.senders, d.receivers = d.createUsers(senderCount), d.createUsers(receiverCount)
	d.team = d.agency.CreateTeam("Engine 7", slices.Concat(d.senders, d.receivers)...)

	databaseURL, err := url.Parse(d.Config.DatabaseURL)
	require.NoError(t, err)
	d.postgresProxy = startProxy(t, databaseURL.Host)
	databaseURL.Host = d.postgresProxy.address
	d.environment["DATABASE_URL"] = databaseURL.String()
	d.smtpProxy = startProxy(t, net.JoinHostPort(d.environment["SMTP_HOST"], d.environment["SMTP_PORT"]))
	d.environment["SMTP_HOST"], d.environment["SMTP_PORT"], err = net.SplitHostPort(d.smtpProxy.address)
	require.NoError(t, err)
	d.environment["REDIS_URL"] = "redis://" + d.redis.proxy.address
	return d
}

func (d *deployment) createUsers(userCount int) []*apitest.User {
	users := make([]*apitest.User, userCount)
	for index := range users {
		users[index] = d.agency.CreateResponder()
	}
	return users
}

func (d *deployment) newReadbackCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(binaryPath, arguments...)
	command.Env = []string{"HOME=" + os.Getenv("HOME")}
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func (d *deployment) startInstance() *instance {
	d.t.Helper()
	process := startProcess(d.t, d.newReadbackCommand("serve"))
	var listening struct{ Address string }
	require.NoError(d.t, json.Unmarshal([]byte(process.waitForLine(`"msg":"listening"`)), &listening), "readback serve did not start")
	started := &instance{process: process, address: listening.Address}
	d.URL = "http://" + started.address
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.instances = append(d.instances, started)
	return started
}

// removeInstance stops routing new requests to the instance, as a load balancer would.
func (d *deployment) removeInstance(removed *instance) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.instances = slices.DeleteFunc(d.instances, func(candidate *instance) bool { return candidate == removed })
}

func (d *deployment) killInstance(killed *instance) {
	d.removeInstance(killed)
	killed.kill()
}

// selectAddress splits the phones between the instances.
func (d *deployment) selectAddress(phoneIndex int) (address string, isAvailable bool) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if len(d.instances) == 0 {
		return "", false
	}
	return d.instances[phoneIndex%len(d.instances)].address, true
}

// blockWrites holds the agency's event counter, so that each message stays in flight until unblock is called.
func (d *deployment) blockWrites() (unblock func()) {
	d.t.Helper()
	connection, err := pgx.ConnectConfig(d.t.Context(), d.Pool.Config().ConnConfig)
	require.NoError(d.t, err)
	unblock = sync.OnceFunc(func() { require.NoError(d.t, connection.PgConn().Conn().Close()) })
	d.t.Cleanup(unblock)
	_, err = connection.Exec(d.t.Context(), "BEGIN; SELECT FROM event_counters FOR UPDATE")
	require.NoError(d.t, err)
	return unblock
}

func (d *deployment) waitForBlockedWrite() {
	d.t.Helper()
	waitUntil(d.t, "a write waits for the event counter", func() bool {
		return d.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	})
}
