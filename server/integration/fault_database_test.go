//go:build integration

package integration

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

func TestServerAnswers503WithoutDatabaseAndRecovers(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	resident := pair.first.Connect(pair.resident)
	resident.Get("/home").RequireSuccess()
	settings := pair.Services.Pool.Config().ConnConfig
	databaseName := settings.Database
	settings.Database = "postgres"
	admin, err := pgx.ConnectConfig(t.Context(), settings)
	require.NoError(t, err)
	defer admin.Close(t.Context())
	executeSQL := func(statement string, arguments ...any) {
		_, err := admin.Exec(t.Context(), statement, arguments...)
		require.NoError(t, err)
	}

	executeSQL(`ALTER DATABASE ` + databaseName + ` ALLOW_CONNECTIONS false`)
	executeSQL(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user`, databaseName)

	for range 10 {
		resident.Get("/home").RequireProblem(http.StatusServiceUnavailable, "unavailable")
	}
	executeSQL(`ALTER DATABASE ` + databaseName + ` ALLOW_CONNECTIONS true`)
	resident.Get("/home").RequireSuccess()
}
