// Command madang is the production server and the operator's tool.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"madang/server/internal/platform/config"
	"madang/server/internal/platform/postgres"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "madang",
		Short:             "Server for the Madang apartment app",
		SilenceUsage:      true,
		PersistentPreRunE: func(*cobra.Command, []string) error { return config.LoadEnvFile(".env") },
	}
	root.AddCommand(newServeCommand(), newMigrateCommand(), newCreateComplexCommand(), newAddManagerCommand())
	return root
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return useDatabase(command.Context(), func(pool *pgxpool.Pool) error { return postgres.Migrate(command.Context(), pool) })
		},
	}
}

// useDatabase serves the commands that need no setting other than DATABASE_URL.
func useDatabase(ctx context.Context, body func(pool *pgxpool.Pool) error) error {
	settings, err := env.ParseAs[struct {
		DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	}]()
	if err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, settings.DatabaseURL, 2)
	if err != nil {
		return err
	}
	defer pool.Close()
	return body(pool)
}
