package app_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/platform/live"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

func TestLiveEventReachesOnlyItsAudience(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	recipient := server.NewResident("101", "1203")
	recipientSocket, neighbourSocket := recipient.OpenSocket(), server.NewResident("101", "1202").OpenSocket()

	server.Services.Live.Publish(principal.Audience{ComplexID: server.ComplexID, HouseholdIDs: []uuid.UUID{recipient.HouseholdID}}, live.Event{Topic: "private"})
	server.Services.Live.Publish(principal.Audience{ComplexID: server.ComplexID}, live.Event{Topic: "marker"})

	assert.Len(t, recipientSocket.ReadEventsThrough("marker"), 2)
	assert.Len(t, neighbourSocket.ReadEventsThrough("marker"), 1)
}

func TestLiveEventReachesAnotherReplica(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	socket := server.NewResident("101", "1203").ConnectTo(server.StartReplica()).OpenSocket()

	server.Services.Live.Publish(principal.Audience{ComplexID: server.ComplexID}, live.Event{Topic: "chat", Data: "안녕"})

	assert.JSONEq(t, `"안녕"`, string(socket.WaitForEvent("chat").Data))
}

func TestSocketWithInvalidTokenIsClosed(t *testing.T) {
	t.Parallel()
	testutil.NewServer(t).NewClientWithToken("invalid").DialSocket().RequireAccessClosed()
}

func TestSignOutClosesSocket(t *testing.T) {
	t.Parallel()
	resident := testutil.NewServer(t).NewResident("101", "1203")
	socket := resident.OpenSocket()

	resident.Post("/auth/logout", nil).RequireSuccess()

	socket.RequireAccessClosed()
}

func TestClientThatDoesNotReadHoldsUpNobody(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	stalled := server.NewResident("101", "1202")
	stalled.OpenSocket()
	healthySocket := server.NewResident("101", "1203").OpenSocket()
	largeEvent := live.Event{Topic: "large", Data: make([]byte, 16<<10)}

	for range 600 {
		server.Services.Live.Publish(principal.Audience{ComplexID: server.ComplexID, UserIDs: []uuid.UUID{stalled.UserID}}, largeEvent)
	}
	server.Services.Live.Publish(principal.Audience{ComplexID: server.ComplexID}, live.Event{Topic: "marker"})

	assert.Len(t, healthySocket.ReadEventsThrough("marker"), 1)
}
