package testutil

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"madang/server/dev/fake"
	"madang/server/internal/app"
	"madang/server/internal/backend"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/live"
	"madang/server/internal/platform/postgres"
)

const (
	maxTaskRounds = 20
	waitTimeout   = 30 * time.Second
)

// Seoul is the time zone of test complexes.
var Seoul = time.FixedZone("KST", 9*60*60)

// StartTime is the initial time of the fake clock, a Wednesday.
var StartTime = time.Date(2027, time.March, 10, 10, 0, 0, 0, Seoul)

// Server is the wired app with fakes and one complex. Task workers do not run unless StartWorkers is called.
type Server struct {
	*Complex
	Services backend.Services
	Clock    *clockwork.FakeClock
	Fakes    *fake.Set
	URL      string
	t        testing.TB
	settings config.Config
	adapters app.Adapters
	redis    *miniredis.Miniredis
}

// Option changes the settings or adapters before the app is wired.
type Option func(settings *config.Config, adapters *app.Adapters)

// NewServer starts a server that stops after the test.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return NewServerWithData(t, func(*app.App) error { return nil }, options...)
}

// NewServerWithData is NewServer with a step that fills the empty database.
func NewServerWithData(t testing.TB, loadData func(*app.App) error, options ...Option) *Server {
	t.Helper()
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL": NewDatabase(t), "DATABASE_POOL_SIZE": "5", "PASSWORD_COST": "4",
		"TOKEN_SECRET": "test-token-secret-0000000000000000", "SUPPORT_EMAIL": "support@example.test",
	})
	require.NoError(t, err)
	server := &Server{t: t, Clock: clockwork.NewFakeClockAt(StartTime), Fakes: &fake.Set{}, settings: settings}
	server.redis = miniredis.RunT(t)
	pool, err := postgres.Open(t.Context(), settings.DatabaseURL, settings.PoolSize)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	server.adapters = app.Adapters{Clock: server.Clock, Logger: logger, Pool: pool, RedisURL: "redis://" + server.redis.Addr()}
	server.Fakes.Install(&server.adapters)
	for _, applyOption := range options {
		applyOption(&server.settings, &server.adapters)
	}
	require.NoError(t, loadData(server.startApp()))
	server.Complex = server.NewComplex()
	return server
}

// StartReplica starts a second app on the same database, Redis, clock and fakes. Reach it with Client.ConnectTo.
func (s *Server) StartReplica() *Server {
	replica := *s
	replica.startApp()
	return &replica
}

// WithURL returns a view of the server whose clients call another process on the same database.
func (s *Server) WithURL(url string) *Server {
	view := *s
	view.URL = url
	return &view
}

// StartWorkers processes tasks through asynq, as in production.
func (s *Server) StartWorkers() { s.runInBackground(s.Services.Tasks.Run) }

// RunDueTasks processes every row task that is due on the fake clock, including those that result from it.
func (s *Server) RunDueTasks() {
	s.t.Helper()
	for range maxTaskRounds {
		rowCount, err := s.Services.Tasks.ProcessDueRows(s.t.Context())
		require.NoError(s.t, err)
		if rowCount == 0 {
			return
		}
	}
	s.t.Fatalf("rows are still due after %d rounds", maxTaskRounds)
}

// RunPeriodicTask runs one periodic task now.
func (s *Server) RunPeriodicTask(name string) {
	s.t.Helper()
	require.NoError(s.t, s.Services.Tasks.RunPeriodicTask(s.t.Context(), name))
}

// SetTime moves the fake clock to instant.
func (s *Server) SetTime(instant time.Time) { s.Clock.Advance(instant.Sub(s.Clock.Now())) }

// ExecuteSQL arranges state that no operation can create.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Services.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// QueryValue returns the single value of a query.
func QueryValue[Value any](server *Server, query string, arguments ...any) Value {
	server.t.Helper()
	var value Value
	require.NoError(server.t, server.Services.Pool.QueryRow(server.t.Context(), query, arguments...).Scan(&value))
	return value
}

// WaitUntil polls condition, and fails the test on timeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(10 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

func (s *Server) startApp() *app.App {
	wired, err := app.New(s.settings, s.adapters)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = wired.Close() })
	httpServer := httptest.NewUnstartedServer(nil)
	httpServer.Config = app.NewHTTPServer(wired.Handler)
	httpServer.Start()
	s.t.Cleanup(httpServer.Close)
	s.Services, s.URL = wired.Services, httpServer.URL
	subscriberCount := s.countLiveSubscribers()
	s.runInBackground(wired.Services.Live.Run)
	WaitUntil(s.t, "the replica has subscribed", func() bool { return s.countLiveSubscribers() > subscriberCount })
	return wired
}

func (s *Server) countLiveSubscribers() int {
	return s.redis.PubSubNumSub(live.RedisChannel)[live.RedisChannel]
}

func (s *Server) runInBackground(run func(ctx context.Context) error) {
	var group sync.WaitGroup
	group.Go(func() {
		if err := run(s.t.Context()); err != nil {
			s.t.Error(err)
		}
	})
	s.t.Cleanup(group.Wait)
}
