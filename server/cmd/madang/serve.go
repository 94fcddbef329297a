package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/spf13/cobra"

	"madang/server/internal/app"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/mail"
	"madang/server/internal/platform/postgres"
)

type serviceSettings struct {
	RedisURL string `env:"REDIS_URL,notEmpty"`
	SMTP     mail.SMTP
	// ShutdownDelay gives the proxy's health check time to notice a shutdown.
	ShutdownDelay time.Duration `env:"SHUTDOWN_DELAY" envDefault:"5s"`
}

// redisLogger keeps go-redis's messages in the JSON log.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations and serve the API",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	settings, settingsErr := config.Parse(env.ToMap(os.Environ()))
	services, servicesErr := env.ParseAs[serviceSettings]()
	if err := errors.Join(settingsErr, servicesErr); err != nil {
		return err
	}
	if err := services.SMTP.Validate(); err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	slog.SetDefault(logger) // net/http and other libraries log through the log package.
	redis.SetLogger(redisLogger{logger})
	pool, err := postgres.Open(ctx, settings.DatabaseURL, settings.PoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	adapters := app.Adapters{
		Clock: clockwork.NewRealClock(), Logger: logger, Pool: pool, RedisURL: services.RedisURL, Mailer: services.SMTP,
	}
	err = errors.Join(
		openPushAdapters(ctx, &adapters), openMediaAdapters(ctx, &adapters), openEntryAdapters(ctx, &adapters),
		openCallAdapters(ctx, &adapters), openChargerAdapters(ctx, &adapters),
	)
	if err != nil {
		return err
	}
	server, err := app.New(settings, adapters)
	if err != nil {
		return err
	}
	defer server.Close()
	listener, err := net.Listen("tcp", settings.Address())
	if err != nil {
		return err
	}
	server.Handler = reportShutdown(ctx, server.Handler)
	return server.Run(delayCancellation(ctx, services.ShutdownDelay), listener)
}
