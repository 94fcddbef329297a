package tasks_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/platform/tasks"
	"madang/server/internal/testutil"
)

func startQueue(t *testing.T, rowTasks ...tasks.RowTask) (*tasks.Queue, *miniredis.Miniredis) {
	server := miniredis.RunT(t)
	client := redis.NewClient(&redis.Options{Addr: server.Addr()})
	t.Cleanup(func() { _ = client.Close() })
	queue := tasks.NewQueue(client, clockwork.NewFakeClock(), slog.New(slog.DiscardHandler))
	for _, task := range rowTasks {
		queue.RegisterRowTask(task)
	}
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, queue.Run(t.Context())) })
	t.Cleanup(group.Wait)
	return queue, server
}

func listNoRows(context.Context, time.Time) ([]uuid.UUID, error) { return nil, nil }

func TestFailingSweepOfOneTaskHoldsUpNoOtherTask(t *testing.T) {
	t.Parallel()
	var isProcessed atomic.Bool
	failing := tasks.RowTask{
		Name: "failing", ListDue: func(context.Context, time.Time) ([]uuid.UUID, error) { return nil, errors.New("query failed") },
	}
	working := tasks.RowTask{
		Name: "working", ListDue: func(context.Context, time.Time) ([]uuid.UUID, error) { return []uuid.UUID{uuid.New()}, nil },
		Process: func(context.Context, uuid.UUID) error {
			isProcessed.Store(true)
			return nil
		},
	}

	startQueue(t, failing, working)

	testutil.WaitUntil(t, "the working task has run", isProcessed.Load)
}

func TestPanickingTaskReleasesItsIDForTheNextSweep(t *testing.T) {
	t.Parallel()
	var runCount atomic.Int32
	queue, server := startQueue(t, tasks.RowTask{Name: "panicking", ListDue: listNoRows, Process: func(context.Context, uuid.UUID) error {
		runCount.Add(1)
		panic("defect")
	}})
	id := uuid.New()

	testutil.WaitUntil(t, "the task has run", func() bool {
		queue.Enqueue(t.Context(), "panicking", id)
		return runCount.Load() > 0
	})

	testutil.WaitUntil(t, "Redis has no task with the id", func() bool { return !server.Exists("asynq:{default}:t:panicking:" + id.String()) })
}
