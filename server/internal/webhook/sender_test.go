package webhook

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"sync/atomic"
	"testing"
	"time"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/internal/database/store"
)

// newLoopbackRequest returns a request to a listener of the test's own, which it is allowed to reach.
func newLoopbackRequest(t *testing.T, handler http.HandlerFunc) request {
	receiver := httptest.NewServer(handler)
	t.Cleanup(receiver.Close)
	return request{
		target:          target{URL: receiver.URL + "/hook?token=private", Secret: generateSecret()},
		allowedNetworks: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")},
		messageID:       "msg_1", body: []byte(`{"type":"test"}`), sentAt: time.Now(),
	}
}

func TestSendSignsRequest(t *testing.T) {
	var body []byte
	var header http.Header
	webhookRequest := newLoopbackRequest(t, func(_ http.ResponseWriter, received *http.Request) {
		var err error
		body, err = io.ReadAll(received.Body)
		assert.NoError(t, err)
		header = received.Header
	})
	verifier, err := standardwebhooks.NewWebhook(webhookRequest.target.Secret)
	require.NoError(t, err)

	_, err = webhookRequest.send(t.Context())

	require.NoError(t, err)
	assert.NoError(t, verifier.Verify(body, header))
}

func TestSendDoesNotFollowRedirect(t *testing.T) {
	webhookRequest := newLoopbackRequest(t, func(writer http.ResponseWriter, received *http.Request) {
		if received.URL.Path == "/hook" {
			http.Redirect(writer, received, "/moved", http.StatusTemporaryRedirect)
		}
	})

	answer, err := webhookRequest.send(t.Context())

	require.NoError(t, err)
	assert.Equal(t, http.StatusTemporaryRedirect, answer.statusCode)
}

func TestSendDoesNotConnectToUnlistedPrivateAddress(t *testing.T) {
	var requestCount atomic.Int32
	webhookRequest := newLoopbackRequest(t, func(http.ResponseWriter, *http.Request) { requestCount.Add(1) })
	webhookRequest.allowedNetworks = nil

	_, err := webhookRequest.send(t.Context())

	require.ErrorContains(t, err, "address 127.0.0.1 is not public")
	assert.NotContains(t, err.Error(), "token=private")
	assert.Zero(t, requestCount.Load())
}

func TestCheckAddressRefusesNonPublicAddresses(t *testing.T) {
	for _, address := range []string{
		"127.0.0.1", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1", "0.0.0.0", "224.0.0.1", "255.255.255.255",
		"::1", "::", "fe80::1%eth0", "fd00::1", "::ffff:10.1.2.3", "64:ff9b::a01:203", "2002:a01:203::",
	} {
		assert.Error(t, checkAddress(netip.MustParseAddr(address), true, nil), address)
	}
}

func TestCheckAddressAcceptsPublicAddressOnlyOverTLS(t *testing.T) {
	for _, address := range []string{"93.184.216.34", "2606:2800:220:1::1"} {
		assert.NoError(t, checkAddress(netip.MustParseAddr(address), true, nil), address)
		assert.ErrorContains(t, checkAddress(netip.MustParseAddr(address), false, nil), "https", address)
	}
}

func TestCheckAddressAcceptsOnlyListedPrivateNetwork(t *testing.T) {
	network, err := ParseNetwork("10.20.0.0/16")
	require.NoError(t, err)

	assert.NoError(t, checkAddress(netip.MustParseAddr("10.20.0.5"), false, []netip.Prefix{network}))
	assert.Error(t, checkAddress(netip.MustParseAddr("10.21.0.5"), false, []netip.Prefix{network}))
}

func TestParseRetryAfter(t *testing.T) {
	now := time.Date(2027, 3, 1, 10, 0, 0, 0, time.UTC)
	expectedDelays := map[string]time.Duration{
		"120": 2 * time.Minute, "Mon, 01 Mar 2027 10:05:00 GMT": 5 * time.Minute, "Mon, 01 Mar 2027 09:00:00 GMT": 0, "-5": 0, "": 0,
	}
	for header, expectedDelay := range expectedDelays {
		assert.Equal(t, expectedDelay, parseRetryAfter(header, now), header)
	}
}

func TestDecideOutcomeState(t *testing.T) {
	createdAt := time.Date(2027, 3, 1, 10, 0, 0, 0, time.UTC)
	tests := []struct {
		name          string
		statusCode    int
		sendErr       error
		age           time.Duration
		expectedState DeliveryState
	}{
		{"204 succeeds", 204, nil, 0, DeliveryDelivered},
		{"a redirect is retried", 302, nil, 0, DeliveryPending},
		{"400 is retried", 400, nil, 0, DeliveryPending},
		{"a network error is retried for 24 hours", 0, errors.New("connection refused"), retryPeriod - time.Second, DeliveryPending},
		{"an error after 24 hours is final", 500, nil, retryPeriod, DeliveryFailed},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			delivery := store.WebhookDelivery{CreatedAt: createdAt, AttemptCount: 1}

			result := decideOutcome(delivery, response{statusCode: test.statusCode}, test.sendErr, createdAt.Add(test.age))

			assert.Equal(t, test.expectedState, result.state)
		})
	}
}

func TestRetryDelayDoublesUpToLimit(t *testing.T) {
	for attemptCount, fullDelay := range map[int]time.Duration{1: time.Second, 4: 8 * time.Second, 1000: maxRetryDelay} {
		assert.InEpsilon(t, fullDelay, getRetryDelay(attemptCount), 0.2)
	}
}
