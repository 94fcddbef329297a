// Package tasks runs background work on asynq. A PostgreSQL row is the source of truth for every task,
// so a task that Redis loses is enqueued again.
package tasks

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
)

const enqueueTimeout = 250 * time.Millisecond

// RowTask processes rows that are pending in PostgreSQL.
type RowTask struct {
	Name string
	// ListDue returns the rows that are pending and due at now. It runs every few seconds and needs a partial index.
	ListDue func(ctx context.Context, now time.Time) ([]uuid.UUID, error)
	// Process must be idempotent and must check that the row is still due. After an error the row is processed
	// again on the next sweep, so a permanent failure has to be stored in the row.
	Process func(ctx context.Context, id uuid.UUID) error
}

// PeriodicTask runs once per Period across all replicas. Run must be idempotent.
type PeriodicTask struct {
	Name   string
	Period time.Duration
	Run    func(ctx context.Context) error
}

// Queue registers and enqueues tasks. Register every task before Run.
type Queue struct {
	redis         redis.UniversalClient
	client        *asynq.Client
	clock         clockwork.Clock
	logger        *slog.Logger
	rowTasks      []RowTask
	periodicTasks []PeriodicTask
}

// NewQueue returns a queue without tasks.
func NewQueue(client redis.UniversalClient, clock clockwork.Clock, logger *slog.Logger) *Queue {
	return &Queue{redis: client, client: asynq.NewClientFromRedisClient(client), clock: clock, logger: logger}
}

// RegisterRowTask adds task.
func (q *Queue) RegisterRowTask(task RowTask) { q.rowTasks = append(q.rowTasks, task) }

// RegisterPeriodicTask adds task.
func (q *Queue) RegisterPeriodicTask(task PeriodicTask) {
	q.periodicTasks = append(q.periodicTasks, task)
}

// Enqueue starts the row task name for a committed row without waiting for the next sweep. It never fails the caller.
func (q *Queue) Enqueue(ctx context.Context, name string, id uuid.UUID) {
	if err := q.enqueueRow(context.WithoutCancel(ctx), name, id); err != nil {
		q.logger.Warn("enqueue task", "task", name, "id", id, "error", err)
	}
}

// ProcessDueRows processes due rows in the calling goroutine, without Redis, and returns their count.
func (q *Queue) ProcessDueRows(ctx context.Context) (int, error) {
	rowCount := 0
	for _, task := range q.rowTasks {
		ids, err := task.ListDue(ctx, q.clock.Now())
		if err != nil {
			return rowCount, fmt.Errorf("list due rows of %s: %w", task.Name, err)
		}
		for _, id := range ids {
			if err := task.Process(ctx, id); err != nil {
				return rowCount, fmt.Errorf("process %s %s: %w", task.Name, id, err)
			}
		}
		rowCount += len(ids)
	}
	return rowCount, nil
}

// RunPeriodicTask runs the periodic task name in the calling goroutine.
func (q *Queue) RunPeriodicTask(ctx context.Context, name string) error {
	for _, task := range q.periodicTasks {
		if task.Name == name {
			return task.Run(ctx)
		}
	}
	return fmt.Errorf("periodic task %q is not registered", name)
}

func (q *Queue) enqueueRow(ctx context.Context, name string, id uuid.UUID) error {
	return q.enqueueOnce(ctx, asynq.NewTask(name, id[:], asynq.TaskID(name+":"+id.String())))
}

func (q *Queue) enqueueOnce(ctx context.Context, task *asynq.Task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, task); !errors.Is(err, asynq.ErrTaskIDConflict) {
		return err
	}
	return nil
}
