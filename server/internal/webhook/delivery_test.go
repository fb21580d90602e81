package webhook_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/internal/apitest"
	"readback/internal/eventlog"
	"readback/internal/webhook"
	"readback/internal/webhook/webhooktest"
)

type fixture struct {
	t        *testing.T
	server   *apitest.Server
	agency   *apitest.Agency
	receiver *webhooktest.Receiver
}

func setUp(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	agency := server.CreateAgency()
	return fixture{t: t, server: server, agency: agency, receiver: webhooktest.AddReceiver(t, server, agency)}
}

// enqueue commits one webhook per number, each in its own transaction.
func (f fixture) enqueue(numbers ...int) {
	for _, number := range numbers {
		f.agency.Append(func(tx *eventlog.Tx) error {
			return f.server.Webhooks.Enqueue(f.t.Context(), tx, webhook.UnitStatusChanged, map[string]int{"number": number})
		})
	}
}

func (f fixture) respondWith(statusCode int) {
	f.receiver.SetResponder(func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(statusCode) })
}

// waitForOldestResult waits until an attempt at the oldest delivery is recorded, and returns that delivery.
func (f fixture) waitForOldestResult() webhook.Delivery {
	var oldest webhook.Delivery
	apitest.WaitUntil(f.t, "an attempt is recorded", func() bool {
		deliveries, err := f.server.Webhooks.ListDeliveries(f.t.Context(), f.agency.ID, f.receiver.Name, 100)
		require.NoError(f.t, err)
		oldest = deliveries[len(deliveries)-1]
		return oldest.LastResult != ""
	})
	return oldest
}

func (f fixture) waitForNumbers(count int) []int {
	var numbers []int
	for _, request := range f.receiver.WaitForRequests(count) {
		numbers = append(numbers, int(request.Data["number"].(float64)))
	}
	return numbers
}

func TestDeliveriesArriveOnceAndInOrderWithSeveralInstances(t *testing.T) {
	f := setUp(t)
	f.server.StartInstance()
	expectedNumbers := make([]int, 40)
	for index := range expectedNumbers {
		expectedNumbers[index] = index
	}

	f.enqueue(expectedNumbers...)

	assert.Equal(t, expectedNumbers, f.waitForNumbers(len(expectedNumbers)))
}

func TestRolledBackEventIsNotDelivered(t *testing.T) {
	f := setUp(t)

	err := f.server.Events.Append(t.Context(), f.agency.ID, func(tx *eventlog.Tx) error {
		require.NoError(t, f.server.Webhooks.Enqueue(t.Context(), tx, webhook.UnitStatusChanged, map[string]int{"number": 1}))
		return errors.New("roll back")
	})
	f.enqueue(2)

	require.Error(t, err)
	assert.Equal(t, []int{2}, f.waitForNumbers(1))
}

func TestOnlyAgencysSubscribedEndpointsGetDelivery(t *testing.T) {
	f := setUp(t)
	webhooktest.AddReceiver(t, f.server, f.agency, string(webhook.HrAlertRaised))
	webhooktest.AddReceiver(t, f.server, f.server.CreateAgency())

	f.enqueue(1)

	assert.Equal(t, 1, f.server.CountRows("webhook_deliveries"))
}

func TestDeliveriesSurviveReceiverOutageInOrder(t *testing.T) {
	f := setUp(t)
	f.receiver.SetResponder(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })
	f.enqueue(1, 2, 3)
	f.waitForOldestResult()

	f.receiver.SetResponder(nil)
	f.server.Clock.Advance(time.Second)

	assert.Equal(t, []int{1, 1, 2, 3}, f.waitForNumbers(4))
}

func TestRetryKeepsWebhookID(t *testing.T) {
	f := setUp(t)
	f.respondWith(http.StatusInternalServerError)
	f.enqueue(1)
	f.waitForOldestResult()

	f.server.Clock.Advance(time.Second)

	requests := f.receiver.WaitForRequests(2)
	assert.Equal(t, requests[0].ID, requests[1].ID)
}

func TestFailingEndpointDoesNotDelayAnother(t *testing.T) {
	f := setUp(t)
	f.respondWith(http.StatusInternalServerError)
	healthyReceiver := webhooktest.AddReceiver(t, f.server, f.agency)

	f.enqueue(1, 2)

	assert.Len(t, healthyReceiver.WaitForRequests(2), 2)
}

func TestDeliveriesSurviveRedisRestart(t *testing.T) {
	f := setUp(t)
	f.enqueue(1)
	f.server.Redis.Close()
	f.enqueue(2)

	f.server.Redis.FlushAll()
	require.NoError(t, f.server.Redis.Restart())
	f.enqueue(3)

	assert.Equal(t, []int{1, 2, 3}, f.waitForNumbers(3))
}

func TestDeliveriesContinueWithoutRedis(t *testing.T) {
	f := setUp(t)
	f.server.Redis.Close()

	f.enqueue(1, 2)

	assert.Equal(t, []int{1, 2}, f.waitForNumbers(2))
}

func TestDeliveriesSurviveServerRestart(t *testing.T) {
	f := setUp(t)
	f.server.Stop()
	f.enqueue(1, 2)

	f.server.StartInstance()

	assert.Equal(t, []int{1, 2}, f.waitForNumbers(2))
}

func TestDeliveryClaimedByCrashedServerIsRetried(t *testing.T) {
	f := setUp(t)
	f.server.Stop()
	f.enqueue(1, 2)
	f.server.Exec(`UPDATE webhook_deliveries SET attempt_count = 1, next_attempt_at = next_attempt_at + interval '20 seconds'
		WHERE sequence = (SELECT min(sequence) FROM webhook_deliveries)`)

	f.server.StartInstance()
	f.server.Clock.Advance(20 * time.Second)

	assert.Equal(t, []int{1, 2}, f.waitForNumbers(2))
}

func TestRetryAfterSetsNextAttempt(t *testing.T) {
	f := setUp(t)
	f.receiver.SetResponder(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "600")
		writer.WriteHeader(http.StatusTooManyRequests)
	})

	f.enqueue(1)

	assert.Equal(t, apitest.StartTime.Add(10*time.Minute), *f.waitForOldestResult().NextAttemptAt)
}

func TestDeliveryFailsAfter24HoursAndNextOneProceeds(t *testing.T) {
	f := setUp(t)
	f.respondWith(http.StatusInternalServerError)
	f.enqueue(1, 2)
	f.waitForOldestResult()

	f.server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, []int{1, 1, 2}, f.waitForNumbers(3))
	assert.Equal(t, webhook.DeliveryFailed, f.waitForOldestResult().State)
}

func TestGoneDisablesEndpointUntilItIsEnabled(t *testing.T) {
	f := setUp(t)
	f.respondWith(http.StatusGone)
	f.enqueue(1)
	f.waitForOldestResult()
	f.enqueue(2)

	f.receiver.SetResponder(nil)
	require.NoError(t, f.server.Webhooks.EnableEndpoint(t.Context(), "test", f.agency.ID, f.receiver.Name))
	f.enqueue(3)

	assert.Equal(t, []int{1, 1, 3}, f.waitForNumbers(3))
}

func TestDeliveryLogIsPurgedAfter30Days(t *testing.T) {
	f := setUp(t)
	f.enqueue(1)
	f.waitForOldestResult()
	f.server.Clock.Advance(31 * 24 * time.Hour)
	f.enqueue(2)

	f.server.RunScan(webhook.PurgeScanName)

	assert.Equal(t, 1, f.server.CountRows("webhook_deliveries"))
}

func TestSecretAndBodyAreEncryptedAtRest(t *testing.T) {
	f := setUp(t)

	f.enqueue(1)

	assert.Zero(t, f.server.CountRows("webhook_endpoints WHERE position('whsec_' IN target_ciphertext) > 0"))
	assert.Zero(t, f.server.CountRows("webhook_deliveries WHERE position('number' IN body_ciphertext) > 0"))
}
