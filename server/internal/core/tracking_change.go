package core

import (
	"context"

	"github.com/google/uuid"

	"readback/api"
)

// Poller returns what has changed in one agency since its previous call. It is called once a second
// from one goroutine, for as long as the agency has a socket on this instance. The first call only
// sets the starting point; its result is discarded.
type Poller[Change any] func(ctx context.Context) ([]Change, error)

// TrackingChange is a user's changed tracking state.
type TrackingChange struct {
	State api.TrackingState
	// ViewerIDs lists who may see the state. Commanders and admins see it whether listed or not.
	ViewerIDs []uuid.UUID
}
