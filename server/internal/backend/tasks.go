package backend

import (
	"context"

	"github.com/google/uuid"

	"madang/server/internal/platform/tasks"
)

// TaskQueue is implemented by tasks.Queue. The interface keeps go-redis's types out of Services: the compiler
// would otherwise generate their 3,000 method wrappers again in every feature package, which takes seconds each.
type TaskQueue interface {
	RegisterRowTask(task tasks.RowTask)
	RegisterPeriodicTask(task tasks.PeriodicTask)
	Enqueue(ctx context.Context, name string, id uuid.UUID)
	ProcessDueRows(ctx context.Context) (int, error)
	RunPeriodicTask(ctx context.Context, name string) error
	Run(ctx context.Context) error
}
