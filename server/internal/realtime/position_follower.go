package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"readback/api"
	"readback/internal/core"
	"readback/internal/eventlog"
)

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
			f.runRead("tracking states", f.readChangedStates)
			f.runRead("vehicles", f.readChangedVehicles)
		}
	}
}

func (f *positionFollower) readChangedStates(ctx context.Context) error {
	// This comes first because the poller does not return a change twice.
	commandIDs, err := f.hub.Queries.ListCommandAudience(ctx, f.agencyID)
	if err != nil {
		return fmt.Errorf("list commanders and admins: %w", err)
	}
	changes, err := f.pollStates(ctx)
	if err != nil {
		return err
	}
	encoded := make([]json.RawMessage, len(changes))
	for index, change := range changes {
		if encoded[index], err = json.Marshal(change.State); err != nil {
			return err
		}
		changes[index].ViewerIDs = eventlog.UniteUserIDs(commandIDs, change.ViewerIDs)
	}

	f.mutex.Lock()
	defer f.mutex.Unlock()
	for index, change := range changes {
		for _, userID := range change.ViewerIDs {
			for _, socket := range f.socketsByUser[userID] {
				socket.queueItem(&socket.queue.trackingStates, encoded[index])
			}
		}
	}
	return nil
}

func (f *positionFollower) readChangedVehicles(ctx context.Context) error {
	vehicles, err := f.pollVehicles(ctx)
	if err != nil || len(vehicles) == 0 {
		return err
	}
	encoded := make([]json.RawMessage, len(vehicles))
	for index, vehicle := range vehicles {
		if encoded[index], err = json.Marshal(vehicle); err != nil {
			return err
		}
	}

	f.mutex.Lock()
	defer f.mutex.Unlock()
	for socket := range f.iterateSockets {
		for _, vehicle := range encoded {
			socket.queueItem(&socket.queue.vehicles, vehicle)
		}
	}
	return nil
}
