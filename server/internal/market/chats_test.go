package market_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func sendMessage(client *testutil.Client, chatPath, text string) testutil.Response {
	return client.Post(chatPath+"/messages", api.NewReply{ID: uuid.New(), Text: text})
}

func listMessageTexts(client *testutil.Client, chatPath string) []string {
	page := testutil.Decode[api.ChatMessagePage](client.Get(chatPath + "/messages"))
	return convert.Slice(page.Items, func(message api.ChatMessage) string { return message.Text })
}

func listChats(client *testutil.Client) []api.Chat {
	return testutil.Decode[api.ChatPage](client.Get("/chats")).Items
}

func countLockWaiters(server *testutil.Server) int {
	return testutil.QueryValue[int](server, `SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`)
}

func TestOneChatPerListingAndBuyer(t *testing.T) {
	server, seller, buyer := newMarket(t)
	listingID := seller.CreateListing("의자")

	chatPath := buyer.OpenChat(listingID)

	assert.Equal(t, chatPath, buyer.OpenChat(listingID))
	assert.NotEqual(t, chatPath, server.NewResident("102", "102").OpenChat(listingID))
}

func TestSellerCannotOpenChatOnOwnListing(t *testing.T) {
	_, seller, _ := newMarket(t)

	seller.Put("/listings/"+seller.CreateListing("의자").String()+"/chat", nil).RequireProblem(http.StatusConflict, "own_listing")
}

func TestChatWithoutMessagesIsNotListed(t *testing.T) {
	_, seller, buyer := newMarket(t)

	buyer.OpenChat(seller.CreateListing("의자"))

	assert.Empty(t, listChats(seller))
}

func TestChatPagesMergeBuyingAndSellingByLatestMessage(t *testing.T) {
	_, user, neighbour := newMarket(t)
	user.CreateChatMessage(user.OpenChat(neighbour.CreateListing("의자")), "1")
	neighbour.CreateChatMessage(neighbour.OpenChat(user.CreateListing("책상")), "2")
	user.CreateChatMessage(user.OpenChat(neighbour.CreateListing("화분")), "3")

	firstPage := testutil.Decode[api.ChatPage](user.Get("/chats?limit=2"))
	secondPage := testutil.Decode[api.ChatPage](user.Get("/chats?limit=2&cursor=" + *firstPage.NextCursor))

	lastMessages := convert.Slice(append(firstPage.Items, secondPage.Items...), func(chat api.Chat) string { return chat.LastMessage })
	assert.Equal(t, []string{"3", "2", "1"}, lastMessages)
}

func TestRewordedRetryOfMessageIsRefused(t *testing.T) {
	_, seller, buyer := newMarket(t)
	chatPath := buyer.OpenChat(seller.CreateListing("의자"))
	input := api.NewReply{ID: buyer.CreateChatMessage(chatPath, "만 원에 살게요"), Text: "오천 원에 살게요"}

	buyer.Post(chatPath+"/messages", input).RequireProblem(http.StatusConflict, "id_in_use")

	assert.Equal(t, []string{"만 원에 살게요"}, listMessageTexts(seller, chatPath))
}

func TestOnlyParticipantsReachChat(t *testing.T) {
	server, seller, buyer := newMarket(t)
	chatPath := buyer.OpenChat(seller.CreateListing("의자"))
	buyersRelative := server.NewResident("102", "101")

	buyersRelative.Get(chatPath).RequireNotFound()
	buyersRelative.Get(chatPath + "/messages").RequireNotFound()
	buyersRelative.Put(chatPath+"/read", nil).RequireNotFound()
	sendMessage(buyersRelative, chatPath, "안녕하세요").RequireNotFound()
	server.NewManager().Get(chatPath+"/messages").RequireProblem(http.StatusForbidden, "wrong_role")
}

func TestMessagesOfTheSameInstantKeepTheirOrder(t *testing.T) {
	_, seller, buyer := newMarket(t)
	chatPath := buyer.OpenChat(seller.CreateListing("의자"))

	for _, text := range []string{"1", "2", "3", "4", "5"} {
		sendMessage(buyer, chatPath, text).RequireSuccess()
	}

	assert.Equal(t, []string{"5", "4", "3", "2", "1"}, listMessageTexts(seller, chatPath))
}

func TestMessageReachesCounterpartLiveAndInInbox(t *testing.T) {
	_, seller, buyer := newMarket(t)
	chatPath := buyer.OpenChat(seller.CreateListing("의자"))
	socket := seller.OpenSocket()

	buyer.CreateChatMessage(chatPath, "살게요")

	socket.WaitForEvent("chats")
	assert.Equal(t, []string{chatPath}, seller.ListNotificationLinks())
}

func TestUnreadCountIncludesOnlyCounterpartsMessagesSinceReading(t *testing.T) {
	_, seller, buyer := newMarket(t)
	chatPath := buyer.OpenChat(seller.CreateListing("의자"))
	buyer.CreateChatMessage(chatPath, "읽은 메시지")
	seller.Put(chatPath+"/read", nil).RequireSuccess()

	buyer.CreateChatMessage(chatPath, "새 메시지")

	assert.Equal(t, 1, listChats(seller)[0].UnreadCount)
	assert.Zero(t, listChats(buyer)[0].UnreadCount)
}

func TestSoldListingRefusesMessageAndKeepsHistory(t *testing.T) {
	_, seller, buyer := newMarket(t)
	listingID := seller.CreateListing("의자")
	chatPath := buyer.OpenChat(listingID)
	buyer.CreateChatMessage(chatPath, "살게요")
	setState(seller, listingID, api.ListingStateSold).RequireSuccess()

	problem := sendMessage(buyer, chatPath, "늦은 메시지").RequireProblem(http.StatusConflict, "listing_closed")

	assert.Equal(t, "Listing closed", problem.Title)
	assert.Equal(t, []string{"살게요"}, listMessageTexts(buyer, chatPath))
}

func TestSoldListingRefusesNewChat(t *testing.T) {
	_, seller, buyer := newMarket(t)
	listingID := seller.CreateListing("의자")
	setState(seller, listingID, api.ListingStateSold).RequireSuccess()

	buyer.Put("/listings/"+listingID.String()+"/chat", nil).RequireProblem(http.StatusConflict, "listing_closed")
}

func TestWithdrawnListingRefusesMessageAndKeepsHistory(t *testing.T) {
	_, seller, buyer := newMarket(t)
	listingID := seller.CreateListing("의자")
	chatPath := buyer.OpenChat(listingID)
	buyer.CreateChatMessage(chatPath, "살게요")

	seller.Delete("/listings/" + listingID.String()).RequireSuccess()

	sendMessage(buyer, chatPath, "늦은 메시지").RequireProblem(http.StatusConflict, "listing_closed")
	assert.Equal(t, []string{"살게요"}, listMessageTexts(buyer, chatPath))
}

func TestRetryOfDeliveredMessageSucceedsAfterSale(t *testing.T) {
	_, seller, buyer := newMarket(t)
	listingID := seller.CreateListing("의자")
	chatPath := buyer.OpenChat(listingID)
	id := buyer.CreateChatMessage(chatPath, "살게요")
	setState(seller, listingID, api.ListingStateSold).RequireSuccess()

	buyer.Post(chatPath+"/messages", api.NewReply{ID: id, Text: "살게요"}).RequireSuccess()

	assert.Len(t, listMessageTexts(seller, chatPath), 1)
}

func TestMessageDuringUncommittedSaleIsRefused(t *testing.T) {
	server, seller, buyer := newMarket(t)
	chatPath := buyer.OpenChat(seller.CreateListing("의자"))
	sale, err := server.Services.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = sale.Exec(t.Context(), `UPDATE listings SET state = 'sold'`)
	require.NoError(t, err)
	responses := make(chan testutil.Response)

	go func() { responses <- sendMessage(buyer, chatPath, "살게요") }()
	testutil.WaitUntil(t, "the message waits for the sale", func() bool { return countLockWaiters(server) == 1 })
	require.NoError(t, sale.Commit(t.Context()))

	(<-responses).RequireProblem(http.StatusConflict, "listing_closed")
}

func TestNoMessageIsStoredAfterSaleReturns(t *testing.T) {
	_, seller, buyer := newMarket(t)
	listingID := seller.CreateListing("의자")
	chatPath := buyer.OpenChat(listingID)
	var senders sync.WaitGroup
	for range 16 {
		senders.Go(func() {
			assert.Contains(t, []int{http.StatusNoContent, http.StatusConflict}, sendMessage(buyer, chatPath, "살게요").Status)
		})
	}

	setState(seller, listingID, api.ListingStateSold).RequireSuccess()
	messagesAtSale := listMessageTexts(seller, chatPath)
	senders.Wait()

	assert.Equal(t, messagesAtSale, listMessageTexts(seller, chatPath))
}

func TestMessageToMovedOutBuyerIsRefused(t *testing.T) {
	server, seller, buyer := newMarket(t)
	chatPath := buyer.OpenChat(seller.CreateListing("의자"))

	server.MoveOut(buyer)

	sendMessage(seller, chatPath, "언제 오세요?").RequireProblem(http.StatusConflict, "recipient_unavailable")
}

func TestChatOutlivesDeletedAccount(t *testing.T) {
	_, seller, buyer := newMarket(t)
	chatPath := buyer.OpenChat(seller.CreateListing("의자"))
	buyer.CreateChatMessage(chatPath, "살게요")

	buyer.DeleteAccount(false)

	assert.Nil(t, listChats(seller)[0].Counterpart)
	assert.Equal(t, []string{"살게요"}, listMessageTexts(seller, chatPath))
}

func TestAccountDeletionCanDeleteMessages(t *testing.T) {
	_, seller, buyer := newMarket(t)
	chatPath := buyer.OpenChat(seller.CreateListing("의자"))
	buyer.CreateChatMessage(chatPath, "살게요")

	buyer.DeleteAccount(true)

	assert.Empty(t, listMessageTexts(seller, chatPath))
}

func TestAccountDeletionWithdrawsNotificationsOfDeletedMessages(t *testing.T) {
	_, seller, buyer := newMarket(t)
	buyer.CreateChatMessage(buyer.OpenChat(seller.CreateListing("의자")), "살게요")

	buyer.DeleteAccount(true)

	assert.Empty(t, seller.ListNotificationLinks())
}

func TestAccountDeletionCanDeleteListingTitles(t *testing.T) {
	_, seller, buyer := newMarket(t)
	buyer.CreateChatMessage(buyer.OpenChat(seller.CreateListing("의자")), "살게요")

	seller.DeleteAccount(true)

	assert.Empty(t, listChats(buyer)[0].Listing.Title)
}
