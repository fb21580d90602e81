package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/eventlog"
)

// Positions go out to groups of sockets with a pause between them. Thousands of frames at once would
// take every CPU, and the messages of that moment would wait behind them.
const (
	minPositionGroupSize  = 100
	maxPositionGroupCount = 100
	positionGroupPause    = 5 * time.Millisecond
)

// positionChanges holds the encoded changes of one poll.
type positionChanges struct {
	statesByViewerID map[uuid.UUID][]json.RawMessage
	vehicles         []json.RawMessage
}

// positionFollower sends the tracking states and vehicles that changed in the last second.
type positionFollower struct {
	*feed
	pollStates   core.Poller[core.TrackingChange]
	pollVehicles core.Poller[api.Vehicle]
}

func (f *positionFollower) setStartingPoint(ctx context.Context) error {
	if _, err := f.pollStates(ctx); err != nil {
		return err
	}
	_, err := f.pollVehicles(ctx)
	return err
}

func (f *positionFollower) run() {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-f.released:
			return
		case <-ticker.C:
			f.queueChanges(f.readChanges())
		}
	}
}

func (f *positionFollower) readChanges() (changes positionChanges) {
	f.runRead("tracking states", func(ctx context.Context) (err error) {
		changes.statesByViewerID, err = f.readChangedStates(ctx)
		return err
	})
	f.runRead("vehicles", func(ctx context.Context) (err error) {
		changes.vehicles, err = f.readChangedVehicles(ctx)
		return err
	})
	return changes
}

func (f *positionFollower) readChangedStates(ctx context.Context) (map[uuid.UUID][]json.RawMessage, error) {
	// This comes first because the poller does not return a change twice.
	commandIDs, err := f.hub.Queries.ListCommandAudience(ctx, f.agencyID)
	if err != nil {
		return nil, fmt.Errorf("list commanders and admins: %w", err)
	}
	changes, err := f.pollStates(ctx)
	if err != nil {
		return nil, err
	}
	statesByViewerID := map[uuid.UUID][]json.RawMessage{}
	for _, change := range changes {
		encoded, err := json.Marshal(change.State)
		if err != nil {
			return nil, err
		}
		for _, viewerID := range eventlog.UniteUserIDs(commandIDs, change.ViewerIDs) {
			statesByViewerID[viewerID] = append(statesByViewerID[viewerID], encoded)
		}
	}
	return statesByViewerID, nil
}

func (f *positionFollower) readChangedVehicles(ctx context.Context) ([]json.RawMessage, error) {
	vehicles, err := f.pollVehicles(ctx)
	if err != nil {
		return nil, err
	}
	encoded := make([]json.RawMessage, len(vehicles))
	for index, vehicle := range vehicles {
		if encoded[index], err = json.Marshal(vehicle); err != nil {
			return nil, err
		}
	}
	return encoded, nil
}

func (f *positionFollower) queueChanges(changes positionChanges) {
	if len(changes.statesByViewerID) == 0 && len(changes.vehicles) == 0 {
		return
	}
	f.mutex.Lock()
	sockets := slices.Collect(f.iterateSockets)
	f.mutex.Unlock()

	for group := range slices.Chunk(sockets, max(minPositionGroupSize, len(sockets)/maxPositionGroupCount)) {
		f.queueOnSockets(group, changes)
		time.Sleep(positionGroupPause)
	}
}

func (f *positionFollower) queueOnSockets(sockets []*socket, changes positionChanges) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for _, socket := range sockets {
		for _, state := range changes.statesByViewerID[socket.userID] {
			socket.queueItem(&socket.queue.trackingStates, state)
		}
		for _, vehicle := range changes.vehicles {
			socket.queueItem(&socket.queue.vehicles, vehicle)
		}
	}
}
