// Package ratelimit counts requests in PostgreSQL, so that limits hold across replicas.
package ratelimit

import (
	"context"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/ratelimit/db"
	"madang/server/internal/platform/secret"
)

// Rule allows Limit requests per subject in a fixed Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter uses its own connection. Call it outside transactions.
type Limiter struct {
	Pool  *pgxpool.Pool
	Clock clockwork.Clock
}

// Consume counts one request of subject, and returns a 429 error above the limit.
func (l Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	now := l.Clock.Now()
	requestCount, err := db.New(l.Pool).IncrementCounter(ctx, db.IncrementCounterParams{
		Key: buildKey(rule, subject), Now: now, ExpiresAt: now.Add(rule.Window),
	})
	if err != nil {
		return fmt.Errorf("increment rate limit %s: %w", rule.Name, err)
	}
	if requestCount > rule.Limit {
		return apperror.New(apperror.KindRateLimited, "rate_limited", "%s allows %d requests per %s", rule.Name, rule.Limit, rule.Window)
	}
	return nil
}

// Reset clears the counter of subject.
func (l Limiter) Reset(ctx context.Context, rule Rule, subject string) error {
	return db.New(l.Pool).DeleteCounter(ctx, buildKey(rule, subject))
}

// DeleteExpired removes the counters whose window has ended.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteExpiredCounters(ctx, now)
}

// buildKey hashes subject, which can be an email or IP address.
func buildKey(rule Rule, subject string) string {
	return rule.Name + ":" + hex.EncodeToString(secret.Hash(subject)[:16])
}
