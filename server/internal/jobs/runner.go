// Package jobs runs background work.
//
// A feature records each piece of work in a PostgreSQL row. A task carries only that row's id, and
// a periodic scan dispatches the unfinished rows again, so losing Redis loses nothing.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount       = 10
	enqueueTimeout    = 500 * time.Millisecond
	taskTimeout       = time.Minute
	taskCheckInterval = 200 * time.Millisecond
	uniquenessTTL     = 30 * time.Second
	shutdownTimeout   = 5 * time.Second
	dispatchQueueSize = 4096
)

// Handler does the work of the row with the given id. It can be called more than once, also
// concurrently, so it claims the row first. It records a failure and the next attempt time in the
// row; a returned error is only logged.
type Handler func(ctx context.Context, id uuid.UUID) error

type task struct {
	taskType string
	id       uuid.UUID
}

type scan struct {
	interval time.Duration
	run      func(ctx context.Context) error
}

// Runner holds the registered handlers and scans. Register them before Run.
type Runner struct {
	logger     *slog.Logger
	handlers   map[string]Handler
	scans      map[string]scan
	dispatched chan task
}

// NewRunner returns a runner that does nothing until Run is called.
func NewRunner(logger *slog.Logger) *Runner {
	return &Runner{
		logger:     logger,
		handlers:   map[string]Handler{},
		scans:      map[string]scan{},
		dispatched: make(chan task, dispatchQueueSize),
	}
}

// RegisterHandler makes handler do the tasks of the given type.
func (r *Runner) RegisterHandler(taskType string, handler Handler) {
	r.handlers[taskType] = handler
}

// RegisterScan makes every instance call run once per interval, with or without Redis. run must be idempotent.
func (r *Runner) RegisterScan(name string, interval time.Duration, run func(ctx context.Context) error) {
	r.scans[name] = scan{interval: interval, run: run}
}

// RunScan runs the named scan once.
func (r *Runner) RunScan(ctx context.Context, name string) error {
	scan, isRegistered := r.scans[name]
	if !isRegistered {
		return fmt.Errorf("scan %q is not registered", name)
	}
	return scan.run(ctx)
}

// Dispatch asks for a committed row's work to be done soon, and never blocks. The request is dropped
// when the same task is already queued or running, or when this process runs no workers; the
// feature's scan then finds the row.
func (r *Runner) Dispatch(taskType string, id uuid.UUID) {
	select {
	case r.dispatched <- task{taskType: taskType, id: id}:
	default:
	}
}

// Run runs the workers and scans until ctx ends.
func (r *Runner) Run(ctx context.Context, redisClient redis.UniversalClient) error {
	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:       workerCount,
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{r.logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(r.processTask)); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()

	client := asynq.NewClientFromRedisClient(redisClient)
	var group sync.WaitGroup
	for range workerCount {
		group.Go(func() { r.enqueueDispatchedTasks(ctx, client) })
	}
	for name, scan := range r.scans {
		group.Go(func() { r.repeatScan(ctx, name, scan) })
	}
	group.Wait()
	return nil
}

func (r *Runner) enqueueDispatchedTasks(ctx context.Context, client *asynq.Client) {
	for {
		select {
		case <-ctx.Done():
			return
		case task := <-r.dispatched:
			if err := enqueueTask(ctx, client, task); err != nil && ctx.Err() == nil {
				r.logger.Warn("enqueueing failed; running the task directly", "task_type", task.taskType, "error", err)
				r.runTask(ctx, task)
			}
		}
	}
}

func enqueueTask(ctx context.Context, client *asynq.Client, task task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := client.EnqueueContext(ctx, asynq.NewTask(task.taskType, task.id[:]), asynq.MaxRetry(0), asynq.Unique(uniquenessTTL))
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}

// processTask reports success to asynq whatever the result, because retries are scheduled in PostgreSQL.
func (r *Runner) processTask(ctx context.Context, queued *asynq.Task) error {
	id, err := uuid.FromBytes(queued.Payload())
	if err != nil || r.handlers[queued.Type()] == nil {
		return fmt.Errorf("task of type %q is not recognized: %w", queued.Type(), asynq.RevokeTask)
	}
	r.runTask(ctx, task{taskType: queued.Type(), id: id})
	return nil
}

func (r *Runner) runTask(ctx context.Context, task task) {
	ctx, cancel := context.WithTimeout(ctx, taskTimeout)
	defer cancel()
	if err := r.handlers[task.taskType](ctx, task.id); err != nil {
		r.logger.Warn("task failed", "task_type", task.taskType, "id", task.id, "error", err)
	}
}

func (r *Runner) repeatScan(ctx context.Context, name string, scan scan) {
	ticker := time.NewTicker(scan.interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := scan.run(ctx); err != nil && ctx.Err() == nil {
				r.logger.Error("scan failed", "scan", name, "error", err)
			}
		}
	}
}
