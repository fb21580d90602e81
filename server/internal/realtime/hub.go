// Package realtime sends events and positions to phones over WebSockets.
//
// An instance runs one feed for each agency that has a socket on it. The feed reads and encodes each
// event once, and queues the same bytes on every socket in the event's audience.
package realtime

import (
	"context"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"

	"readback/api"
	"readback/internal/auth"
	"readback/internal/core"
	"readback/internal/problem"
)

// The close codes that tell a phone not to reconnect.
const (
	CloseSessionEnded    = 4401
	CloseLicenseInactive = 4403
)

var upgrader = websocket.Upgrader{
	Subprotocols:    []string{"bearer"},
	ReadBufferSize:  maxClientFrameBytes,
	WriteBufferPool: &sync.Pool{},
	// The token is the only credential, and a browser never sends it by itself, so any origin is safe.
	CheckOrigin: func(*http.Request) bool { return true },
	// The caller of Connect writes the response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Options holds what a hub needs beyond the shared dependencies.
type Options struct {
	Auth             *auth.Service
	NewStatePoller   func(agencyID uuid.UUID) core.Poller[core.TrackingChange]
	NewVehiclePoller func(agencyID uuid.UUID) core.Poller[api.Vehicle]
	SocketsPerUser   int
}

// Hub holds this instance's sockets.
type Hub struct {
	core.Dependencies
	options   Options
	signals   *signals
	openCount prometheus.Gauge
	// goroutines counts the sockets and the feeds.
	goroutines sync.WaitGroup

	mutex     sync.Mutex
	feeds     map[uuid.UUID]*feed
	isStopped bool
}

// NewHub returns a hub that follows the commits of this process.
func NewHub(dependencies core.Dependencies, options Options) *Hub {
	h := &Hub{
		Dependencies: dependencies, options: options, signals: newSignals(dependencies.Logger), feeds: map[uuid.UUID]*feed{},
		openCount: prometheus.NewGauge(prometheus.GaugeOpts{Name: "readback_websockets_open", Help: "Open WebSockets."}),
	}
	h.Events.OnCommit(h.wakeFeed)
	h.Events.OnCommit(h.signals.markChanged)
	return h
}

// GetCollector returns the hub's metrics.
func (h *Hub) GetCollector() prometheus.Collector {
	return h.openCount
}

// Run exchanges signals with the other instances until ctx ends, then closes every socket.
func (h *Hub) Run(ctx context.Context, redisClient redis.UniversalClient) {
	h.goroutines.Go(func() { h.signals.publishChanges(ctx, redisClient) })
	h.goroutines.Go(func() { h.signals.receiveChanges(ctx, redisClient, h.wakeFeed) })
	<-ctx.Done()

	h.mutex.Lock()
	h.isStopped = true
	for _, feed := range h.feeds {
		feed.closeForShutdown()
	}
	h.mutex.Unlock()
	h.goroutines.Wait()
}

// Connect upgrades the request and returns at once. After an error, no response has been written.
func (h *Hub) Connect(writer http.ResponseWriter, request *http.Request, identity auth.Identity) error {
	feed, err := h.acquireFeed(identity.Caller.AgencyID)
	if err != nil {
		return err
	}
	socket, err := feed.addSocket(request.Context(), identity)
	if err != nil {
		h.releaseFeed(feed)
		return err
	}
	release := func() {
		feed.removeSocket(socket)
		h.releaseFeed(feed)
	}
	// The feed sees only the session ends that come after the socket was added.
	if _, err := h.options.Auth.CheckSession(request.Context(), identity.Caller.SessionID); err != nil {
		release()
		return err
	}
	connection, err := upgrader.Upgrade(writer, request, writer.Header())
	if err != nil {
		release()
		return problem.New(api.ProblemCodeInvalidRequest, "the request must be a WebSocket handshake")
	}
	h.openCount.Inc()
	go func() {
		defer release()
		defer h.openCount.Dec()
		socket.serve(connection)
	}()
	return nil
}

func (h *Hub) acquireFeed(agencyID uuid.UUID) (*feed, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		return nil, errShuttingDown
	}
	if h.feeds[agencyID] == nil {
		h.feeds[agencyID] = newFeed(h, agencyID)
	}
	h.feeds[agencyID].referenceCount++
	h.goroutines.Add(1)
	return h.feeds[agencyID], nil
}

func (h *Hub) releaseFeed(feed *feed) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	defer h.goroutines.Done()
	if feed.referenceCount--; feed.referenceCount == 0 {
		delete(h.feeds, feed.agencyID)
		close(feed.released)
	}
}

func (h *Hub) wakeFeed(agencyID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if feed := h.feeds[agencyID]; feed != nil {
		notify(feed.wake)
	}
}

// notify leaves one pending signal in a channel of capacity one.
func notify(channel chan struct{}) {
	select {
	case channel <- struct{}{}:
	default:
	}
}
