//go:build integration

package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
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
