//go:build integration

package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
	"madang/server/internal/testutil/mqtttest"
)

func TestCoreRequestsSucceedWithoutRedis(t *testing.T) {
	t.Parallel()
	broker := mqtttest.StartBroker(t)
	pair := startReplicaPair(t, "MQTT_URL="+broker.GetURL())
	door, bookingPath := pair.NewDoorDevice("entrance", "101"), pair.createSession(10)
	broker.ConnectEquipment(door, mqtttest.ConfirmCommand)
	resident := pair.first.Connect(pair.resident)

	pair.Redis.Kill()

	resident.Post("/auth/login", api.LoginInput{Email: resident.Email, Password: testutil.Password}).RequireSuccess()
	resident.Get("/home").RequireSuccess()
	resident.Get("/fee-statements").RequireSuccess()
	resident.Post(bookingPath, nil).RequireSuccess()
	assert.Equal(t, api.DoorOpenResultOpened, openDoorManually(resident, door).Result)
	assert.Equal(t, api.DoorOpenResultOpened, openDoorManually(pair.second.Connect(resident), door).Result)
}

func TestBroadcastAcceptedWithoutRedisIsSentOnceRedisIsBack(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	pair.Redis.Kill()
	id := pair.sendBroadcast(pair.first, nil)

	pair.Redis.Start()

	pair.waitUntilBroadcastIsSent(id)
	assert.Len(t, pair.resident.ListNotificationLinks(), 1)
}

func TestBroadcastIsDeliveredOnceWhenRedisIsEmptiedMidway(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	release := pair.blockWrites("inbox_items")
	id := pair.sendBroadcast(pair.first, nil)
	pair.waitUntilWriteIsBlocked()

	pair.Redis.Kill()
	pair.Redis.Start()
	testutil.WaitUntil(t, "the sweep has started a second run of the task", func() bool {
		return pair.countRows(`pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`) > 1
	})
	release()

	pair.waitUntilBroadcastIsSent(id)
	assert.Len(t, pair.resident.ListNotificationLinks(), 1)
}

func TestScheduledBroadcastTakesEffectOnceWithTwoReplicas(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)

	pair.waitUntilBroadcastIsSent(pair.sendBroadcast(pair.first, new(time.Now().Add(3*time.Second))))

	assert.Len(t, pair.resident.ListNotificationLinks(), 1)
}

func TestConnectedAppIsToldToRefetchAfterRedisOutage(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	socket := pair.second.Connect(pair.resident).OpenSocket()
	pair.first.Connect(pair.manager).Post("/notices", api.NoticeInput{Title: "단수", Body: "내용"}).RequireSuccess()
	socket.WaitForEvent("notices")

	pair.Redis.Kill()
	pair.Redis.Start()

	assert.Equal(t, "ready", socket.WaitForEvent("ready").Topic)
}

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

func TestMetricsCountLiveConnections(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)

	pair.first.Connect(pair.resident).OpenSocket()

	assert.InDelta(t, 1, pair.first.ReadMetric("madang_live_connections"), 0)
}
