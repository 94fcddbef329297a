// Package backend holds the dependencies that every feature handler receives.
package backend

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"madang/server/internal/platform/config"
	"madang/server/internal/platform/live"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

// Services is embedded in each feature's Handler.
type Services struct {
	Config  config.Config
	Pool    *pgxpool.Pool
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Limiter ratelimit.Limiter
	Tasks   TaskQueue
	Live    *live.Hub
	Hooks   *Hooks
}

type transaction struct {
	pgx.Tx
	commitCallbacks []func()
}

// RunTransaction commits when body returns nil and rolls back otherwise.
// body must not use Pool: a second connection can deadlock an exhausted pool.
func (s Services) RunTransaction(ctx context.Context, body func(tx pgx.Tx) error) error {
	var wrapper transaction
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		wrapper.Tx = tx
		return body(&wrapper)
	})
	if err != nil {
		return err
	}
	for _, callback := range wrapper.commitCallbacks {
		callback()
	}
	return nil
}

// RunAfterCommit defers callback until tx commits. tx must come from RunTransaction.
func (Services) RunAfterCommit(tx pgx.Tx, callback func()) {
	wrapper := tx.(*transaction)
	wrapper.commitCallbacks = append(wrapper.commitCallbacks, callback)
}

// PublishAfterCommit tells the connected members of audience to refetch topic once tx commits.
func (s Services) PublishAfterCommit(tx pgx.Tx, audience principal.Audience, topic string) {
	s.RunAfterCommit(tx, func() { s.Live.Publish(audience, live.Event{Topic: topic}) })
}

// EnqueueAfterCommit starts the row task name for id once tx commits.
func (s Services) EnqueueAfterCommit(ctx context.Context, tx pgx.Tx, name string, id uuid.UUID) {
	s.RunAfterCommit(tx, func() { s.Tasks.Enqueue(ctx, name, id) })
}
