package eventlog

import (
	"context"
	"fmt"
	"runtime/debug"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	maxBatchSize = 500
	batchTimeout = 10 * time.Second
)

// Outcome is the result of one request of a batch. Err refuses that request without affecting the others.
type Outcome[Result any] struct {
	Result Result
	Err    error
}

// BatchChange applies requests in order and returns one outcome for each. It must be idempotent.
type BatchChange[Request, Result any] func(ctx context.Context, tx *Tx, requests []Request) ([]Outcome[Result], error)

// Batcher lets the requests that wait for one agency's counter share a single Append. It adds no
// delay: a request that finds the agency idle is committed alone.
type Batcher[Request, Result any] struct {
	log    *Log
	change BatchChange[Request, Result]

	mutex sync.Mutex
	// queues has a key for each agency whose goroutine is running.
	queues map[uuid.UUID][]submission[Request, Result]
}

type submission[Request, Result any] struct {
	request Request
	outcome chan Outcome[Result]
}

// NewBatcher returns a batcher that applies change.
func NewBatcher[Request, Result any](log *Log, change BatchChange[Request, Result]) *Batcher[Request, Result] {
	return &Batcher[Request, Result]{log: log, change: change, queues: map[uuid.UUID][]submission[Request, Result]{}}
}

// Submit returns the request's result after its batch has committed. When ctx ends first, the request
// is still applied in its turn.
func (b *Batcher[Request, Result]) Submit(ctx context.Context, agencyID uuid.UUID, request Request) (Result, error) {
	submitted := submission[Request, Result]{request: request, outcome: make(chan Outcome[Result], 1)}
	b.mutex.Lock()
	queue, isRunning := b.queues[agencyID]
	b.queues[agencyID] = append(queue, submitted)
	b.mutex.Unlock()
	if !isRunning {
		go b.processQueue(agencyID)
	}

	select {
	case outcome := <-submitted.outcome:
		return outcome.Result, outcome.Err
	case <-ctx.Done():
		var zero Result
		return zero, ctx.Err()
	}
}

func (b *Batcher[Request, Result]) processQueue(agencyID uuid.UUID) {
	for batch := b.takeBatch(agencyID); len(batch) > 0; batch = b.takeBatch(agencyID) {
		// The batch belongs to no single request, so one client's disconnection must not cancel it.
		ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
		b.commitBatch(ctx, agencyID, batch)
		cancel()
	}
}

func (b *Batcher[Request, Result]) takeBatch(agencyID uuid.UUID) []submission[Request, Result] {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	queue := b.queues[agencyID]
	if len(queue) == 0 {
		delete(b.queues, agencyID)
		return nil
	}
	size := min(len(queue), maxBatchSize)
	b.queues[agencyID] = queue[size:]
	return queue[:size]
}

func (b *Batcher[Request, Result]) commitBatch(ctx context.Context, agencyID uuid.UUID, batch []submission[Request, Result]) {
	requests := make([]Request, len(batch))
	for index, submitted := range batch {
		requests[index] = submitted.request
	}
	var outcomes []Outcome[Result]
	err := b.log.Append(ctx, agencyID, func(tx *Tx) (err error) {
		// No request's recovery covers this goroutine, so a panic would end the process.
		defer func() {
			if recovered := recover(); recovered != nil {
				err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
			}
		}()
		outcomes, err = b.change(ctx, tx, requests)
		return err
	})

	switch {
	case err == nil:
		for index, submitted := range batch {
			submitted.outcome <- outcomes[index]
		}
	case len(batch) == 1:
		batch[0].outcome <- Outcome[Result]{Err: err}
	default:
		// One request may have caused the failure, so each gets a transaction of its own.
		for single := range slices.Chunk(batch, 1) {
			b.commitBatch(ctx, agencyID, single)
		}
	}
}
