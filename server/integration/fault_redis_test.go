//go:build integration

package integration

import (
	"syscall"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
	"madang/server/internal/testutil/cluster"
	"madang/server/internal/testutil/mqtttest"
)

func flushRedis(t *testing.T, process *cluster.Process) {
	client := redis.NewClient(&redis.Options{Addr: process.Address})
	defer client.Close()
	require.NoError(t, client.FlushAll(t.Context()).Err())
}

func TestCoreRequestsSucceedDuringRedisFault(t *testing.T) {
	t.Parallel()
	for name, causeFault := range map[string]func(*testing.T, *cluster.Process){
		"killed":       func(_ *testing.T, process *cluster.Process) { process.Kill() },
		"unresponsive": func(_ *testing.T, process *cluster.Process) { process.SendSignal(syscall.SIGSTOP) },
		"emptied":      flushRedis,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			broker := mqtttest.StartBroker(t)
			pair := startReplicaPair(t, "MQTT_URL="+broker.GetURL())
			door, bookingPath := pair.NewDoorDevice("entrance", "101"), pair.createSession(10)
			broker.ConnectEquipment(door, mqtttest.ConfirmCommand)
			publicationPath, publication := pair.previewFees()
			resident := pair.first.Connect(pair.resident)

			causeFault(t, pair.Redis)

			resident.Post("/auth/login", api.LoginInput{Email: resident.Email, Password: testutil.Password}).RequireSuccess()
			resident.Get("/home").RequireSuccess()
			pair.second.Connect(pair.manager).Post(publicationPath, publication).RequireSuccess()
			resident.Get("/fee-statements").RequireSuccess()
			resident.Post(bookingPath, nil).RequireSuccess()
			assert.Equal(t, api.DoorOpenResultOpened, openDoorManually(resident, door).Result)
		})
	}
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
