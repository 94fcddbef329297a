// Package retention deletes records whose retention period has ended.
package retention

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/backend"
	"madang/server/internal/platform/tasks"
)

// TaskName identifies the daily task.
const TaskName = "retention"

// NewTask runs every Retention hook in its own transaction. A hook that fails does not stop the others.
func NewTask(services backend.Services) tasks.PeriodicTask {
	runHooks := func(ctx context.Context) error {
		var failures []error
		for index, runHook := range services.Hooks.Retention {
			if err := services.RunTransaction(ctx, func(tx pgx.Tx) error { return runHook(ctx, tx, services.Clock.Now()) }); err != nil {
				failures = append(failures, fmt.Errorf("run Retention hook at index %d: %w", index, err))
			}
		}
		return errors.Join(failures...)
	}
	return tasks.PeriodicTask{Name: TaskName, Period: 24 * time.Hour, Run: runHooks}
}
