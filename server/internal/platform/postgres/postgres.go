// Package postgres opens the connection pool, runs migrations and classifies database errors.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"madang/server/internal/platform/apperror"
	"madang/server/migrations"
)

const connectTimeout = 3 * time.Second

// Querier is a pool or a transaction. It satisfies the DBTX interface of every sqlc package.
type Querier interface {
	Exec(context.Context, string, ...any) (pgconn.CommandTag, error)
	Query(context.Context, string, ...any) (pgx.Rows, error)
	QueryRow(context.Context, string, ...any) pgx.Row
	CopyFrom(context.Context, pgx.Identifier, []string, pgx.CopyFromSource) (int64, error)
}

// Open connects to databaseURL with at most poolSize connections.
func Open(ctx context.Context, databaseURL string, poolSize int32) (*pgxpool.Pool, error) {
	settings, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	settings.MaxConns = poolSize
	settings.AfterConnect = registerUUIDCodec
	settings.ConnConfig.ConnectTimeout = connectTimeout
	pool, err := pgxpool.NewWithConfig(ctx, settings)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, DescribeConnectError(settings.ConnConfig, err)
	}
	return pool, nil
}

// DescribeConnectError returns one line that names the address and the remedy.
func DescribeConnectError(settings *pgx.ConnConfig, err error) error {
	var serverError *pgconn.PgError
	if !errors.As(err, &serverError) {
		return fmt.Errorf("PostgreSQL is unreachable at %s:%d; start it or change DATABASE_URL", settings.Host, settings.Port)
	}
	if serverError.Code == "28000" {
		return fmt.Errorf("PostgreSQL refused role %q; create it with `sudo -u postgres createuser --createdb %s` or change DATABASE_URL: %w",
			settings.User, settings.User, serverError)
	}
	return fmt.Errorf("PostgreSQL at %s:%d refused the connection; check DATABASE_URL: %w", settings.Host, settings.Port, serverError)
}

// Migrate applies pending migrations under a session lock, so that replicas can start together.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	database := stdlib.OpenDBFromPool(pool)
	provider, err := goose.NewProvider(goose.DialectPostgres, database, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return errors.Join(fmt.Errorf("apply migrations: %w", err), provider.Close())
	}
	return provider.Close()
}

// IsNoRows reports whether a :one query matched nothing.
func IsNoRows(err error) bool { return errors.Is(err, pgx.ErrNoRows) }

// IsViolation reports whether err violates the named constraint or unique index.
func IsViolation(err error, constraint string) bool {
	var serverError *pgconn.PgError
	return errors.As(err, &serverError) && serverError.ConstraintName == constraint
}

// WrapLookupError converts the non-nil error of a :one query: no rows becomes a 404 for resource id.
func WrapLookupError(err error, resource string, id any) error {
	if IsNoRows(err) {
		return apperror.NotFound(resource, id)
	}
	return fmt.Errorf("query %s %v: %w", resource, id, err)
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildSearchPattern returns an ILIKE pattern that matches search as a literal substring, or nil without a search.
func BuildSearchPattern(search *string) *string {
	if search == nil || strings.TrimSpace(*search) == "" {
		return nil
	}
	return new("%" + likeEscaper.Replace(strings.TrimSpace(*search)) + "%")
}
