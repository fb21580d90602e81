package eventlog_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/internal/apitest"
	"readback/internal/eventlog"
)

// submitBatch makes requests share one batch, and returns those that were committed, in order. Their
// contexts are canceled before the batch starts.
func submitBatch(t *testing.T, requests []string, apply func(request string) error) (committed []string) {
	server, agencyID := apitest.NewServer(t), uuid.New()
	started, queued := make(chan struct{}), make(chan struct{})
	batcher := eventlog.NewBatcher(server.Events, func(_ context.Context, tx *eventlog.Tx, batch []string) ([]eventlog.Outcome[string], error) {
		for _, request := range batch {
			switch request {
			case "blocker":
				close(started)
				<-queued
			case "barrier":
			default:
				if err := apply(request); err != nil {
					return nil, err
				}
				tx.AfterCommit(func() { committed = append(committed, request) })
			}
		}
		return make([]eventlog.Outcome[string], len(batch)), nil
	})
	canceled, cancel := context.WithCancel(t.Context())
	cancel()
	submitCanceled := func(request string) {
		_, err := batcher.Submit(canceled, agencyID, request)
		require.ErrorIs(t, err, context.Canceled)
	}

	submitCanceled("blocker")
	<-started
	for _, request := range requests {
		submitCanceled(request)
	}
	close(queued)
	_, err := batcher.Submit(t.Context(), agencyID, "barrier")
	require.NoError(t, err)
	return committed
}

func TestCanceledRequestsAreCommittedInOrder(t *testing.T) {
	committed := submitBatch(t, []string{"first", "second"}, func(string) error { return nil })

	require.Equal(t, []string{"first", "second"}, committed)
}

func TestFailedRequestDoesNotReorderItsBatch(t *testing.T) {
	committed := submitBatch(t, []string{"first", "failing", "last"}, func(request string) error {
		if request == "failing" {
			return errRollback
		}
		return nil
	})

	require.Equal(t, []string{"first", "last"}, committed)
}

func TestPanicFailsOnlyItsRequest(t *testing.T) {
	committed := submitBatch(t, []string{"first", "panicking", "last"}, func(request string) error {
		if request == "panicking" {
			panic("raised by the test")
		}
		return nil
	})

	require.Equal(t, []string{"first", "last"}, committed)
}
