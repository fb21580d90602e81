// Package webhooktest receives an agency's webhooks on a loopback listener in tests.
package webhooktest

import (
	"crypto/rand"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"slices"
	"sync"
	"testing"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/internal/apitest"
	"readback/internal/webhook"
)

// Request is a webhook whose signature has been verified.
type Request struct {
	ID   string            `json:"-"`
	Type webhook.EventType `json:"type"`
	Data map[string]any    `json:"data"`
}

// Receiver is an endpoint that records every request, and answers 200 until SetResponder is called.
type Receiver struct {
	Name string

	t         testing.TB
	mutex     sync.Mutex
	verifier  *standardwebhooks.Webhook
	responder http.HandlerFunc
	requests  []Request
}

// AddReceiver starts a receiver and adds it as an endpoint for eventTypes, or for every type.
func AddReceiver(t testing.TB, server *apitest.Server, agency *apitest.Agency, eventTypes ...string) *Receiver {
	t.Helper()
	receiver := &Receiver{t: t, Name: "Receiver " + rand.Text()[:6]}
	listener := httptest.NewUnstartedServer(receiver)
	t.Cleanup(listener.Close)
	secret, err := server.Webhooks.AddEndpoint(t.Context(), "test", agency.ID, webhook.EndpointInput{
		Name: receiver.Name, URL: "http://" + listener.Listener.Addr().String(), EventTypes: eventTypes,
		AllowedNetworks: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")},
	})
	require.NoError(t, err)
	receiver.verifier, err = standardwebhooks.NewWebhook(secret)
	require.NoError(t, err)
	listener.Start()
	return receiver
}

// ServeHTTP implements http.Handler.
func (r *Receiver) ServeHTTP(writer http.ResponseWriter, received *http.Request) {
	body, err := io.ReadAll(received.Body)
	assert.NoError(r.t, err)
	// The server's clock is a fake, so the timestamp is not current.
	assert.NoError(r.t, r.verifier.VerifyIgnoringTimestamp(body, received.Header))
	request := Request{ID: received.Header.Get(standardwebhooks.HeaderWebhookID)}
	assert.NoError(r.t, json.Unmarshal(body, &request))

	r.mutex.Lock()
	r.requests = append(r.requests, request)
	responder := r.responder
	r.mutex.Unlock()
	if responder != nil {
		responder(writer, received)
	}
}

// SetResponder makes responder answer later requests. Nil restores the answer 200.
func (r *Receiver) SetResponder(responder http.HandlerFunc) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.responder = responder
}

// WaitForRequests waits until at least count requests have arrived, and returns them all in order.
func (r *Receiver) WaitForRequests(count int) []Request {
	r.t.Helper()
	var requests []Request
	apitest.WaitUntil(r.t, "the webhooks arrive", func() bool {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		requests = slices.Clone(r.requests)
		return len(requests) >= count
	})
	return requests
}
