// Command dev is the development server: the production wiring with fakes, demo data and a control page.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"madang/server/dev/database"
	"madang/server/dev/fake"
	"madang/server/dev/panel"
	"madang/server/dev/seed"
	"madang/server/internal/app"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/postgres"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and drop it on exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runWithDatabase(ctx, *isTemporary)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithDatabase(ctx context.Context, isTemporary bool) error {
	databaseURL, err := database.LoadURL()
	if err != nil {
		return err
	}
	if isTemporary {
		if databaseURL, err = database.CreateTemporary(ctx, databaseURL); err != nil {
			return err
		}
		err = runServer(ctx, databaseURL, isTemporary)
		return errors.Join(err, database.Drop(context.WithoutCancel(ctx), databaseURL))
	}
	if err := database.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	return runServer(ctx, databaseURL, isTemporary)
}

func runServer(ctx context.Context, databaseURL string, isTemporary bool) error {
	variables := map[string]string{
		"TOKEN_SECRET": "development-only-token-secret-000", "SUPPORT_EMAIL": "support@madang.test", "PASSWORD_COST": "6",
	}
	maps.Copy(variables, env.ToMap(os.Environ()))
	variables["DATABASE_URL"] = databaseURL
	settings, err := config.Parse(variables)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.Address())
	if err != nil {
		return fmt.Errorf("%w; set PORT to use another port", err)
	}
	// Request lines would scroll the test logins out of the terminal.
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: slog.LevelWarn}))
	adapters := app.Adapters{Clock: clockwork.NewRealClock(), Logger: logger}
	if adapters.Pool, err = postgres.Open(ctx, databaseURL, settings.PoolSize); err != nil {
		return err
	}
	defer adapters.Pool.Close()
	if err := postgres.Migrate(ctx, adapters.Pool); err != nil {
		return err
	}
	if adapters.RedisURL, err = getRedisURL(); err != nil {
		return err
	}
	fakes := &fake.Set{}
	fakes.Install(&adapters)
	fakes.Media.Speech.Voice = findVoice()
	// A temporary database keeps the in-memory bucket, which ends with it.
	if !isTemporary {
		if adapters.Media.Bucket, err = openMediaDirectory(adapters.Pool.Config().ConnConfig.Database); err != nil {
			return err
		}
	}
	server, err := app.New(settings, adapters)
	if err != nil {
		return err
	}
	defer server.Close()
	demo, err := seed.Load(ctx, server)
	if err != nil {
		return err
	}
	server.Handler = addDevelopmentRoutes(server.Handler, panel.NewHandler(fakes, demo))
	fmt.Printf("API: http://%[1]s\nControl page: http://%[1]s/dev\n%s", listener.Addr(), seed.DescribeLogins())
	return server.Run(ctx, listener)
}

// addDevelopmentRoutes adds the control page, and CORS for the browser preview.
func addDevelopmentRoutes(apiHandler, panelHandler http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", apiHandler)
	mux.Handle("/dev", panelHandler)
	mux.Handle("/dev/", panelHandler)
	corsSettings := cors.DefaultConfig()
	corsSettings.AllowAllOrigins = true
	corsSettings.AddAllowHeaders("Authorization", "Range")
	router := gin.New()
	router.Use(cors.New(corsSettings))
	router.Any("/*path", gin.WrapH(mux))
	return router
}
