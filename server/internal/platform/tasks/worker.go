package tasks

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	sweepInterval = 5 * time.Second
	workerCount   = 6
)

// Run processes tasks and sweeps for due work until ctx ends.
func (q *Queue) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:              workerCount,
		TaskCheckInterval:        100 * time.Millisecond,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           func(int, error, *asynq.Task) time.Duration { return time.Second },
		LogLevel:                 asynq.FatalLevel,
	})
	if err := server.Start(q.buildMux()); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	defer server.Shutdown()
	ticker := time.NewTicker(sweepInterval)
	defer ticker.Stop()
	for {
		if err := q.enqueueDueWork(ctx); err != nil && ctx.Err() == nil {
			q.logger.Warn("sweep for due tasks", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
		}
	}
}

func (q *Queue) buildMux() *asynq.ServeMux {
	mux := asynq.NewServeMux()
	mux.Use(q.revokeOnFailure)
	for _, task := range q.rowTasks {
		mux.HandleFunc(task.Name, func(ctx context.Context, message *asynq.Task) error {
			return task.Process(ctx, uuid.UUID(message.Payload()))
		})
	}
	for _, task := range q.periodicTasks {
		mux.HandleFunc(task.Name, func(ctx context.Context, _ *asynq.Task) error { return task.Run(ctx) })
	}
	return mux
}

// revokeOnFailure logs an error or a panic and leaves the retry to the next sweep. asynq would archive the task after
// its own retries, and an archived task keeps its id, which blocks every later sweep.
func (q *Queue) revokeOnFailure(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) (err error) {
		defer func() {
			if value := recover(); value != nil {
				err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
			}
			if err != nil {
				q.logger.Error("process task", "task", task.Type(), "error", err)
				err = asynq.RevokeTask
			}
		}()
		return next.ProcessTask(ctx, task)
	})
}

func (q *Queue) enqueueDueWork(ctx context.Context) error {
	now := q.clock.Now()
	for _, task := range q.periodicTasks {
		// The retained id of the period makes every further enqueue in that period a duplicate.
		taskID := fmt.Sprintf("%s:%d", task.Name, now.Truncate(task.Period).Unix())
		if err := q.enqueueOnce(ctx, asynq.NewTask(task.Name, nil, asynq.TaskID(taskID), asynq.Retention(task.Period))); err != nil {
			return fmt.Errorf("enqueue %s: %w", task.Name, err)
		}
	}
	var failures []error
	for _, task := range q.rowTasks {
		failures = append(failures, q.enqueueDueRows(ctx, task, now))
	}
	return errors.Join(failures...)
}

func (q *Queue) enqueueDueRows(ctx context.Context, task RowTask, now time.Time) error {
	ids, err := task.ListDue(ctx, now)
	if err != nil {
		return fmt.Errorf("list due rows of %s: %w", task.Name, err)
	}
	for _, id := range ids {
		if err := q.enqueueRow(ctx, task.Name, id); err != nil {
			return fmt.Errorf("enqueue %s %s: %w", task.Name, id, err)
		}
	}
	return nil
}
