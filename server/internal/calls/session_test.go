package calls_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/calls"
	"madang/server/internal/testutil"
)

var offer = api.CallSignal{Type: api.CallSignalTypeOffer, Negotiation: 1, Sdp: new("v=0")}

// connectCall lets a resident of 101-101 accept a call from a manager.
func connectCall(server *testutil.Server) (manager, resident *testutil.Client, path string) {
	manager, resident = server.NewManager(), server.NewResident("101", "101")
	path = callHousehold(manager)
	resident.Post(path+"/accept", nil).RequireSuccess()
	return manager, resident, path
}

func TestSignalReachesPartyOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	replica := server.StartReplica()
	manager, resident, path := connectCall(server)
	socket := resident.ConnectTo(replica).OpenSocket()

	manager.Post(path+"/signals", offer).RequireSuccess()

	expected := `{"callId": "` + strings.TrimPrefix(path, "/calls/") + `", "signal": {"type": "offer", "negotiation": 1, "sdp": "v=0"}}`
	assert.JSONEq(t, expected, string(socket.WaitForEvent("call-signal").Data))
}

func TestSignalSkipsInvitedUserWhoDidNotAccept(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	housemate := server.NewResident("101", "101")
	manager, _, path := connectCall(server)
	socket := housemate.OpenSocket()

	manager.Post(path+"/signals", offer).RequireSuccess()
	manager.Post(path+"/end", api.CallEndInput{}).RequireSuccess()

	assert.Equal(t, []testutil.LiveEvent{{Topic: "calls"}}, socket.ReadEventsThrough("calls"))
}

func TestNonPartyCannotActInCall(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	housemate := server.NewResident("101", "101")
	_, _, path := connectCall(server)

	for _, outsider := range []*testutil.Client{housemate, server.NewResident("101", "102"), server.NewManager(), server.NewComplex().NewManager()} {
		outsider.Post(path+"/signals", offer).RequireNotFound()
		outsider.Post(path+"/heartbeat", nil).RequireNotFound()
		outsider.Post(path+"/end", api.CallEndInput{}).RequireNotFound()
	}
}

func TestUninvitedUserCannotAnswer(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewResident("101", "101")
	path, neighbour := callHousehold(server.NewManager()), server.NewResident("101", "102")

	neighbour.Post(path+"/accept", nil).RequireNotFound()
	neighbour.Post(path+"/decline", nil).RequireNotFound()
}

func TestEndedCallRefusesSignals(t *testing.T) {
	t.Parallel()
	manager, resident, path := connectCall(testutil.NewServer(t))

	resident.Post(path+"/end", api.CallEndInput{}).RequireSuccess()

	manager.Post(path+"/signals", offer).RequireProblem(http.StatusConflict, "call_not_active")
}

func TestHistoryHasDurationAndEachSide(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident, path := connectCall(server)
	server.Clock.Advance(42 * time.Second)

	manager.Post(path+"/end", api.CallEndInput{}).RequireSuccess()

	assert.Equal(t, new(42), listCalls(resident)[0].DurationSeconds)
	assert.Equal(t, api.CallInvolvementAnswered, listCalls(resident)[0].Involvement)
	assert.Equal(t, api.CallInvolvementPlaced, listCalls(manager)[0].Involvement)
}

func TestCallFailsWhenOnePartyStopsItsHeartbeat(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, _, path := connectCall(server)
	server.Clock.Advance(59 * time.Second)
	require.Equal(t, api.CallStatusActive, getStatus(manager, path))

	server.Clock.Advance(time.Second)
	server.RunDueTasks()

	assert.Equal(t, api.CallStatusFailed, listCalls(manager)[0].Status)
}

func TestHeartbeatsOfBothPartiesKeepCallActive(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident, path := connectCall(server)
	server.Clock.Advance(50 * time.Second)
	manager.Post(path+"/heartbeat", nil).RequireSuccess()
	resident.Post(path+"/heartbeat", nil).RequireSuccess()

	server.Clock.Advance(50 * time.Second)

	assert.Equal(t, api.CallStatusActive, getStatus(manager, path))
}

func TestRestartedPhoneCanCallAgainAtOnce(t *testing.T) {
	t.Parallel()
	manager, resident, abandonedPath := connectCall(testutil.NewServer(t))

	callOffice(resident)

	assert.Equal(t, api.CallStatusFailed, getStatus(manager, abandonedPath))
	assert.True(t, isRinging(manager))
}

func TestAccountDeletionEndsOpenCall(t *testing.T) {
	t.Parallel()
	manager, resident, path := connectCall(testutil.NewServer(t))

	resident.DeleteAccount(false)

	assert.Equal(t, api.CallStatusEnded, getStatus(manager, path))
}

func TestMoveOutDeletesHistory(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	_, resident, _ := connectCall(server)

	server.MoveOut(resident)

	assert.Zero(t, testutil.QueryValue[int](server, `SELECT count(*) FROM call_participants WHERE user_id = $1`, resident.UserID))
}

func TestRetentionDeletesCallsAfter90Days(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, _, _ := connectCall(server)
	server.Clock.Advance(91 * 24 * time.Hour)

	server.RunRetention()

	assert.Zero(t, testutil.QueryValue[int](server, `SELECT count(*) FROM call_participants WHERE user_id = $1`, manager.UserID))
}

func TestTURNCredentialMatchesCoturnVector(t *testing.T) {
	t.Parallel()
	turn := calls.TURN{URLs: []string{"turn:turn.example.test"}, Secret: "test-secret"}

	servers := turn.BuildICEServers("user1", time.Unix(1_800_000_000, 0).Add(-4*time.Hour))

	assert.Equal(t, []api.CallIceServer{{Urls: turn.URLs, Username: "1800000000:user1", Credential: "UAZkmTIUGRmhilTJ4s7M7bmtXDw="}}, servers)
}
