//go:build integration

package integration

import (
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
	"madang/server/internal/testutil/mqtttest"
)

func TestChatMessageReachesSellerOnAnotherReplica(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	seller, buyer := pair.first.Connect(pair.resident), pair.second.Connect(pair.NewResident("102", "501"))
	listingID := uuid.New()
	seller.Post("/listings", api.NewListing{ID: listingID, Title: "의자", PhotoUrls: []string{}, State: api.ListingStateOnSale}).RequireSuccess()
	chat := testutil.Decode[api.Chat](buyer.Put("/listings/"+listingID.String()+"/chat", nil))
	socket := seller.OpenSocket()

	buyer.Post("/chats/"+chat.ID.String()+"/messages", map[string]any{"id": uuid.New(), "text": "아직 있나요?"}).RequireSuccess()

	socket.WaitForEvent("notifications")
	assert.Contains(t, string(seller.Get("/chats/"+chat.ID.String()+"/messages").Body), "아직 있나요?")
}

func TestCallSignalReachesPartyOnAnotherReplica(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	manager, resident := pair.first.Connect(pair.manager), pair.second.Connect(pair.resident)
	socket, callID := resident.OpenSocket(), uuid.NewString()
	manager.Post("/calls", map[string]any{"id": callID, "video": false, "building": "101", "number": "1203"}).RequireSuccess()
	resident.Post("/calls/"+callID+"/accept", nil).RequireSuccess()

	manager.Post("/calls/"+callID+"/signals", map[string]any{"type": "offer", "negotiation": 1, "sdp": "v=0"}).RequireSuccess()

	assert.Contains(t, string(socket.WaitForEvent("call-signal").Data), "v=0")
}

func TestCallRingsOnAnotherReplica(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	resident, callID := pair.second.Connect(pair.resident), uuid.NewString()
	socket := resident.OpenSocket()

	pair.first.Connect(pair.manager).Post("/calls", map[string]any{"id": callID, "video": false, "building": "101", "number": "1203"}).RequireSuccess()

	socket.WaitForEvent("calls")
	assert.Contains(t, string(resident.Get("/calls").Body), callID)
}

func TestConcurrentDoorRepliesReachTheReplicaThatSentTheCommand(t *testing.T) {
	t.Parallel()
	broker := mqtttest.StartBroker(t)
	pair := startReplicaPair(t, "MQTT_URL="+broker.GetURL())
	door, residents := pair.NewDoorDevice("entrance", ""), pair.NewResidentBatch(10)
	broker.ConnectEquipment(door, mqtttest.ConfirmCommand)

	statusCounts := testutil.CountConcurrentStatuses(len(residents), func(index int) testutil.Response {
		response := requestDoorOpening(pair.selectReplica(index).Connect(residents[index]), door, "manual")
		assert.JSONEq(t, `{"result":"opened"}`, string(response.Body))
		return response
	})

	assert.Equal(t, map[int]int{http.StatusOK: len(residents)}, statusCounts)
}

func TestScheduledBroadcastTakesEffectOnceWithTwoReplicas(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)

	pair.waitUntilBroadcastIsSent(pair.sendBroadcast(pair.first, new(time.Now().Add(3*time.Second))))

	assert.Len(t, pair.resident.ListNotificationLinks(), 1)
}

func TestPeriodicTaskRunsOncePerPeriodAcrossReplicasAndRestarts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	// Each run of the hourly media cleanup executes one DELETE.
	server.ExecuteSQL(`
		CREATE TABLE cleanup_runs AS SELECT now() AS started_at WITH NO DATA;
		CREATE FUNCTION record_cleanup_run() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN INSERT INTO cleanup_runs VALUES (now()); RETURN NULL; END';
		CREATE TRIGGER record_run AFTER DELETE ON media_files EXECUTE FUNCTION record_cleanup_run()`)
	pair := startReplicaPairOn(t, server)
	testutil.WaitUntil(t, "the cleanup has run", func() bool { return pair.countRows(`cleanup_runs`) > 0 })

	// A replica sweeps when it starts, and the queue is in order, so a duplicate would run before the broadcast.
	pair.second.SendSignal(syscall.SIGTERM)
	pair.second.WaitForExit()
	pair.second.Start()
	pair.waitUntilBroadcastIsSent(pair.sendBroadcast(pair.second, nil))

	assert.Zero(t, pair.countRows(`(SELECT FROM cleanup_runs GROUP BY date_trunc('hour', started_at, 'UTC') HAVING count(*) > 1) repeated_hours`))
}

func TestClientThatDoesNotReadIsDisconnectedAndHoldsUpNobody(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	caller, stalled := pair.first.Connect(pair.manager), pair.second.Connect(pair.resident)
	stalled.OpenSocket()
	healthySocket, callID := pair.second.Connect(pair.NewResident("102", "501")).OpenSocket(), uuid.NewString()
	caller.Post("/calls", map[string]any{"id": callID, "video": false, "building": "101", "number": "1203"}).RequireSuccess()
	stalled.Post("/calls/"+callID+"/accept", nil).RequireSuccess()
	require.InDelta(t, 2, pair.second.ReadMetric("madang_live_connections"), 0)
	largestSignal := map[string]any{"type": "offer", "negotiation": 1, "sdp": strings.Repeat("a", 32_000)}

	// If the replica queued without a bound, this loop would fail at the rate limit of 600 signals.
	for pair.second.ReadMetric("madang_live_connections") > 1 {
		caller.Post("/calls/"+callID+"/signals", largestSignal).RequireSuccess()
	}

	caller.Post("/notices", api.NoticeInput{Title: "단수", Body: "내용"}).RequireSuccess()
	assert.Equal(t, "notices", healthySocket.WaitForEvent("notices").Topic)
}
