package faulttest

import (
	"fmt"
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
)

func TestPostgreSQLRestartsLoseNothing(t *testing.T) {
	d := newDeployment(t)
	d.startInstance()
	traffic := d.startTraffic()

	for range 5 {
		traffic.queueMessages(200)
		traffic.waitForConfirmedMessages(traffic.queuedCount - 150)
		d.postgresProxy.beginOutage()
		traffic.waitForRetries()
		d.postgresProxy.endOutage()
	}

	traffic.requireConsistency()
}

func TestInstanceIsAliveButNotReadyWithoutPostgreSQL(t *testing.T) {
	d := newDeployment(t)
	d.startInstance()
	client := d.NewClient("")

	d.postgresProxy.beginOutage()

	client.Get("/healthz").RequireStatus(http.StatusOK)
	waitUntil(t, "the instance is not ready", func() bool { return client.Get("/readyz").Status == http.StatusServiceUnavailable })
	d.postgresProxy.endOutage()
	waitUntil(t, "the instance is ready", func() bool { return client.Get("/readyz").Status == http.StatusOK })
}

func TestFullDatabaseDiskLosesNothing(t *testing.T) {
	d := newDeployment(t)
	d.Exec(`CREATE TABLE full_disks ();
		CREATE FUNCTION check_disk() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			IF EXISTS (SELECT FROM full_disks) THEN RAISE disk_full; END IF;
			RETURN NULL;
		END $$`)
	for _, table := range []string{"events", "location_fixes"} {
		d.Exec(fmt.Sprintf("CREATE TRIGGER check_disk AFTER INSERT ON %s EXECUTE FUNCTION check_disk()", table))
	}
	d.startInstance()
	traffic := d.startTraffic()
	traffic.queueMessages(300)
	traffic.waitForConfirmedMessages(100)

	d.Exec("INSERT INTO full_disks DEFAULT VALUES")
	traffic.waitForRetries()
	d.Exec("DELETE FROM full_disks")

	traffic.requireConsistency()
}

func TestRedisStoppedAndEmptiedLosesNothing(t *testing.T) {
	d := newDeployment(t)
	d.startInstance()
	d.startInstance()
	traffic := d.startTraffic()
	traffic.queueMessages(300)
	traffic.waitForConfirmedMessages(100)

	d.redis.kill()
	traffic.queueMessages(100)
	traffic.requireConsistency()
	d.redis.start()

	waitUntil(t, "both instances subscribe again", func() bool { return d.redis.countSubscribers("readback:events") == 2 })
	traffic.queueMessages(100)
	traffic.requireConsistency()
}

func TestInstanceStartsSignsInAndStopsWithoutRedis(t *testing.T) {
	d := newDeployment(t)
	d.redis.kill()
	running := d.startInstance()

	d.requestCode(d.senders[0])

	d.signInWithMailedCode(d.senders[0])
	running.sendSignal(syscall.SIGTERM)
	require.Zero(t, running.waitForExit())
}

func TestSMTPOutageDelaysOnlyMail(t *testing.T) {
	d := newDeployment(t)
	running := d.startInstance()
	traffic := d.startTraffic()
	d.smtpProxy.beginOutage()

	d.requestCode(d.senders[0])
	running.waitForLine("task failed")

	traffic.queueMessages(100)
	traffic.requireConsistency()
	d.smtpProxy.endOutage()
	d.signInWithMailedCode(d.senders[0])
}

func TestUnsentMailOutlivesInstanceAndRedis(t *testing.T) {
	d := newDeployment(t)
	killed := d.startInstance()
	d.smtpProxy.beginOutage()
	d.requestCode(d.senders[0])
	killed.waitForLine("task failed")

	d.killInstance(killed)
	d.redis.kill()

	d.redis.start()
	d.smtpProxy.endOutage()
	d.startInstance()
	d.signInWithMailedCode(d.senders[0])
}

func (d *deployment) requestCode(user *apitest.User) {
	d.t.Helper()
	d.NewClient("").Post("/auth/code", api.CodeRequest{AgencyCode: d.agency.Code, Email: user.Email}).RequireStatus(http.StatusAccepted)
}

func (d *deployment) signInWithMailedCode(user *apitest.User) {
	d.t.Helper()
	waitUntil(d.t, "the mail arrives", func() bool { return len(d.Mailbox.ListUnread()) > 0 })
	request := api.VerifyRequest{AgencyCode: d.agency.Code, Email: user.Email, Code: d.Mailbox.TakeCode(user.Email)}
	d.NewClient("").Post("/auth/verify", request).RequireStatus(http.StatusOK)
}
