// Package app wires the features, middleware and background work into one server.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"madang/server/internal/backend"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/live"
	"madang/server/internal/platform/mail"
	"madang/server/internal/platform/metrics"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/platform/tasks"
)

const shutdownTimeout = 15 * time.Second

// Adapters are the external systems. The entry point passes production implementations or fakes.
type Adapters struct {
	Clock    clockwork.Clock
	Logger   *slog.Logger
	Pool     *pgxpool.Pool
	RedisURL string
	Mailer   mail.Mailer
	Push     PushAdapters
	Media    MediaAdapters
	Entry    EntryAdapters
	Calls    CallAdapters
	Chargers ChargerAdapters
}

// App is a wired server.
type App struct {
	Services backend.Services
	// Handler serves the API. An entry point may wrap it before Run.
	Handler    http.Handler
	closeRedis func() error
	metrics    *metrics.Metrics
}

// New wires every feature. It fails when an operation of the contract has no access list.
func New(settings config.Config, adapters Adapters) (*App, error) {
	redisClient, err := openRedis(adapters.RedisURL)
	if err != nil {
		return nil, err
	}
	services := backend.Services{
		Config: settings, Pool: adapters.Pool, Clock: adapters.Clock, Logger: adapters.Logger,
		Limiter: ratelimit.Limiter{Pool: adapters.Pool, Clock: adapters.Clock},
		Tasks:   tasks.NewQueue(redisClient, adapters.Clock, adapters.Logger),
		Live:    live.NewHub(redisClient, adapters.Logger),
		Hooks:   &backend.Hooks{},
	}
	features, err := wireFeatures(services, adapters)
	if err != nil {
		return nil, err
	}
	collectors := metrics.New(adapters.Pool)
	collectors.RegisterGauge("madang_live_connections", "Open WebSocket connections.", services.Live.CountConnections)
	router, err := newRouter(services, features, collectors)
	if err != nil {
		return nil, err
	}
	return &App{Services: services, Handler: router, closeRedis: redisClient.Close, metrics: collectors}, nil
}

// Close releases the Redis connections.
func (a *App) Close() error { return a.closeRedis() }

// openRedis returns a client that connects on first use and honours context deadlines.
func openRedis(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a redis:// or rediss:// URL")
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}

// Run serves requests, metrics, tasks and live updates until ctx ends, then waits for running requests.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	if address := a.Services.Config.MetricsAddress; address != "" {
		metricsListener, err := net.Listen("tcp", address)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		group.Go(func() error { return serveHTTP(ctx, metricsListener, a.metrics.NewHandler()) })
	}
	group.Go(func() error { return a.Services.Tasks.Run(ctx) })
	group.Go(func() error { return a.Services.Live.Run(ctx) })
	group.Go(func() error { return serveHTTP(ctx, listener, a.Handler) })
	a.Services.Logger.Info("listening", "address", listener.Addr().String())
	return group.Wait()
}

// NewHTTPServer returns a server for handler with the production timeouts and header limit.
func NewHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute,
		WriteTimeout:      3 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
	}
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := NewHTTPServer(handler)
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}
