package realtime

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"readback/api"
	"readback/internal/auth"
	"readback/internal/eventlog"
	"readback/internal/problem"
)

const (
	pollInterval = time.Second
	// readTimeout keeps a connection to PostgreSQL that has stopped answering from stalling a feed.
	readTimeout = 10 * time.Second
	// socketRetryAfter is the Retry-After of a refused socket.
	socketRetryAfter = 5 * time.Second
)

var errShuttingDown = problem.New(api.ProblemCodeUnavailable, "the server is shutting down")

// feed follows one agency's log and positions for the sockets on this instance.
type feed struct {
	hub      *Hub
	agencyID uuid.UUID
	wake     chan struct{}
	released chan struct{}
	// referenceCount is guarded by the hub's mutex.
	referenceCount int

	startMutex sync.Mutex
	isStarted  bool

	// mutex also guards the queue of every socket.
	mutex sync.Mutex
	// cursor is the last event that has been queued on the sockets.
	cursor        eventlog.Cursor
	socketsByUser map[uuid.UUID][]*socket
	isShutDown    bool
}

func newFeed(hub *Hub, agencyID uuid.UUID) *feed {
	return &feed{
		hub: hub, agencyID: agencyID, socketsByUser: map[uuid.UUID][]*socket{},
		wake: make(chan struct{}, 1), released: make(chan struct{}),
	}
}

// ensureStarted fixes the starting points before the first socket is added, so that whatever a phone
// fetches after it connects leaves no gap before the live changes.
func (f *feed) ensureStarted(ctx context.Context, identity auth.Identity) error {
	f.startMutex.Lock()
	defer f.startMutex.Unlock()
	if f.isStarted {
		return nil
	}
	positions := &positionFollower{
		feed: f, pollStates: f.hub.options.NewStatePoller(f.agencyID), pollVehicles: f.hub.options.NewVehiclePoller(f.agencyID),
	}
	if err := positions.setStartingPoint(ctx); err != nil {
		return err
	}
	head, err := eventlog.GetHead(ctx, f.hub.Queries, f.agencyID)
	if err != nil {
		return err
	}
	f.setCursor(head)
	events := &eventFollower{feed: f, license: identity.License}
	f.hub.goroutines.Go(events.run)
	f.hub.goroutines.Go(positions.run)
	f.isStarted = true
	// A commit during the start may have signalled before this feed existed.
	notify(f.wake)
	return nil
}

func (f *feed) addSocket(ctx context.Context, identity auth.Identity) (*socket, error) {
	if err := f.ensureStarted(ctx, identity); err != nil {
		return nil, err
	}
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.isShutDown {
		return nil, errShuttingDown
	}
	userID, limit := identity.Caller.UserID, f.hub.options.SocketsPerUser
	if len(f.socketsByUser[userID]) >= limit {
		return nil, problem.RateLimited(socketRetryAfter, "a user may have at most %d open sockets", limit)
	}
	socket := &socket{
		feed: f, userID: userID, sessionID: identity.Caller.SessionID, tokenExpiresAt: identity.TokenExpiresAt,
		sentCursor: f.cursor, wake: make(chan struct{}, 1),
	}
	f.socketsByUser[userID] = append(f.socketsByUser[userID], socket)
	return socket, nil
}

func (f *feed) removeSocket(removed *socket) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	remaining := slices.DeleteFunc(f.socketsByUser[removed.userID], func(socket *socket) bool { return socket == removed })
	if f.socketsByUser[removed.userID] = remaining; len(remaining) == 0 {
		delete(f.socketsByUser, removed.userID)
	}
}

// iterateSockets yields every socket. The caller holds the mutex.
func (f *feed) iterateSockets(yield func(socket *socket) bool) {
	for _, sockets := range f.socketsByUser {
		for _, socket := range sockets {
			if !yield(socket) {
				return
			}
		}
	}
}

func (f *feed) closeSockets(code int) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for socket := range f.iterateSockets {
		socket.close(code)
	}
}

func (f *feed) closeForShutdown() {
	f.mutex.Lock()
	f.isShutDown = true
	f.mutex.Unlock()
	f.closeSockets(websocket.CloseGoingAway)
}

// setCursor moves the feed without queuing events, and so closes the sockets that would miss them.
func (f *feed) setCursor(cursor eventlog.Cursor) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.cursor = cursor
	for socket := range f.iterateSockets {
		socket.close(websocket.CloseServiceRestart)
	}
}

// runRead runs one read of PostgreSQL. A failure is only logged, because the next poll repeats the read.
func (f *feed) runRead(name string, read func(ctx context.Context) error) {
	ctx, cancel := context.WithTimeout(context.Background(), readTimeout)
	defer cancel()
	if err := read(ctx); err != nil {
		f.hub.Logger.Error("realtime read failed", "read", name, "agency_id", f.agencyID, "error", err)
	}
}
