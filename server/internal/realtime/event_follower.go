package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"

	"readback/internal/core"
	"readback/internal/eventlog"
)

const (
	maxEventsPerRead = 500
	// maxFailedReads is how often in a row the same events may fail to load before the feed skips them.
	maxFailedReads = 3
)

// eventFollower is the only writer of its feed's cursor once the feed has started.
type eventFollower struct {
	*feed
	// license is the last term that was read, so that expiry closes the sockets even while PostgreSQL is down.
	license         core.LicenseTerm
	failedReadCount int
}

func (f *eventFollower) run() {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-f.released:
			return
		case <-f.wake:
			f.runRead("events", f.readNewEvents)
		case <-ticker.C:
			// In this order, a license event is queued before the close that it causes.
			f.runRead("license", f.readLicense)
			f.runRead("events", f.readNewEvents)
			if !f.license.IsValid(f.hub.Clock.Now()) {
				f.closeSockets(CloseLicenseInactive)
			}
		}
	}
}

func (f *eventFollower) readLicense(ctx context.Context) error {
	term, err := f.hub.Queries.GetLicenseTerm(ctx, f.agencyID)
	if err == nil {
		f.license = core.LicenseTerm(term)
	}
	return err
}

func (f *eventFollower) readNewEvents(ctx context.Context) error {
	head, err := eventlog.GetHead(ctx, f.hub.Queries, f.agencyID)
	if err != nil || head == f.cursor {
		return err
	}
	if head.Epoch != f.cursor.Epoch || head.Sequence < f.cursor.Sequence {
		f.setCursor(head)
		return nil
	}
	through := eventlog.Cursor{Epoch: head.Epoch, Sequence: min(head.Sequence, f.cursor.Sequence+maxEventsPerRead)}
	broadcasts, err := f.hub.Events.ReadBroadcasts(ctx, f.agencyID, f.cursor, through.Sequence)
	if err != nil {
		// A stalled feed would withhold every later event and session end while its heartbeats continue.
		// The closed phones authenticate again and catch up over REST.
		if f.failedReadCount++; f.failedReadCount == maxFailedReads {
			f.failedReadCount = 0
			f.setCursor(head)
		}
		return err
	}
	f.failedReadCount = 0
	f.queueBroadcasts(broadcasts, through)
	if through != head {
		notify(f.wake)
	}
	return nil
}

func (f *eventFollower) queueBroadcasts(broadcasts []eventlog.Broadcast, through eventlog.Cursor) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.closeEndedSessions(broadcasts)
	for _, broadcast := range broadcasts {
		if broadcast.JSON == nil {
			continue
		}
		if broadcast.IsForAgency {
			for socket := range f.iterateSockets {
				socket.queueEvent(broadcast.JSON, through)
			}
			continue
		}
		for _, userID := range broadcast.UserIDs {
			for _, socket := range f.socketsByUser[userID] {
				socket.queueEvent(broadcast.JSON, through)
			}
		}
	}
	f.cursor = through
}

// closeEndedSessions runs before the other events of a read are queued, so that a closed socket's
// last frame never claims a range of which it holds only a part.
func (f *eventFollower) closeEndedSessions(broadcasts []eventlog.Broadcast) {
	hasEnded := map[uuid.UUID]bool{}
	for _, broadcast := range broadcasts {
		if broadcast.Type == eventlog.SessionEnded {
			hasEnded[broadcast.EntityID] = true
		}
	}
	if len(hasEnded) == 0 {
		return
	}
	for socket := range f.iterateSockets {
		if hasEnded[socket.sessionID] {
			socket.close(CloseSessionEnded)
		}
	}
}
