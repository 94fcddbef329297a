package main

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"madang/server/internal/app"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/mail"
	"madang/server/internal/platform/postgres"
)

type serviceSettings struct {
	RedisURL string `env:"REDIS_URL,notEmpty"`
	SMTP     mail.SMTP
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
	pool, err := postgres.Open(ctx, settings.DatabaseURL, settings.PoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	adapters := app.Adapters{
		Clock: clockwork.NewRealClock(), Logger: slog.New(slog.NewJSONHandler(os.Stdout, nil)),
		Pool: pool, RedisURL: services.RedisURL, Mailer: services.SMTP,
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
	return server.Run(ctx, listener)
}
