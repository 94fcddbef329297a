package seed

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
)

// demoListing has a chat when it has messages. The first one is the buyer's.
type demoListing struct {
	login, title, description, picture string
	price                              int
	state                              api.ListingState
	age                                time.Duration
	messages                           []demoReply
}

var demoListings = []demoListing{
	{login: "neighbour3", title: "어린이 자전거 18인치", price: 35000, state: api.ListingStateOnSale, age: 50 * time.Minute, picture: "bicycle",
		description: "아이가 커서 내놓아요. 1년 탔고 보조 바퀴도 같이 드려요. 105동 1층에서 뵐 수 있어요.",
		messages: []demoReply{
			{"resident", "안녕하세요, 자전거 아직 있나요?"}, {"neighbour3", "네, 있어요."}, {"resident", "여섯 살 아이가 타도 될까요?"},
			{"neighbour3", "키 110 cm 정도면 잘 맞아요."}, {"neighbour3", "내일 저녁에 한번 태워 보세요."},
		}},
	{login: "neighbour2", title: "몬스테라 화분 나눔", state: api.ListingStateOnSale, age: 4 * time.Hour, picture: "plant",
		description: "분갈이하면서 나눈 포기예요. 물은 일주일에 한 번이면 돼요."},
	{login: "resident", title: "원목 식탁 의자", price: 20000, state: api.ListingStateReserved, age: 28 * time.Hour, picture: "chair",
		description: "흔들림 없고 깨끗해요. 직접 가져가셔야 해요.",
		messages:    []demoReply{{"resident2", "토요일 오전에 가지러 가도 될까요?"}, {"resident", "네, 예약해 둘게요."}}},
	{login: "neighbour4", title: "거실 스탠드 조명", price: 15000, state: api.ListingStateSold, age: 75 * time.Hour, picture: "lamp",
		description: "전구 포함이에요.",
		messages:    []demoReply{{"resident", "지금 가지러 갈게요."}, {"neighbour4", "잘 쓰세요. 감사합니다!"}}},
	{login: "neighbour1", title: "초등 과학 전집 40권", price: 40000, state: api.ListingStateOnSale, age: 98 * time.Hour,
		description: "낙서 없고 빠진 권도 없어요."},
}

func (d *Demo) seedListing(ctx context.Context, listing demoListing) error {
	photoURLs, err := d.uploadCommunityPicture(ctx, listing.login, listing.picture)
	if err != nil {
		return err
	}
	input := api.NewListing{
		ID: uuid.New(), Title: listing.title, Description: listing.description, Price: listing.price, PhotoUrls: photoURLs, State: api.ListingStateOnSale,
	}
	if err := d.CallAPI(ctx, listing.login, http.MethodPost, "/listings", input, nil); err != nil {
		return err
	}
	createdAt := d.Now.Add(-listing.age)
	if len(listing.messages) > 0 {
		if err := d.seedChat(ctx, input.ID, listing.messages, createdAt); err != nil {
			return err
		}
	}
	return d.executeSQL(ctx, `UPDATE listings SET state = $2, created_at = $3 WHERE id = $1`, input.ID, string(listing.state), createdAt)
}

// seedChat leaves the last message unread when the chat started within the last hour.
func (d *Demo) seedChat(ctx context.Context, listingID uuid.UUID, messages []demoReply, sentAt time.Time) error {
	var chat api.Chat
	if err := d.CallAPI(ctx, messages[0].login, http.MethodPut, "/listings/"+listingID.String()+"/chat", nil, &chat); err != nil {
		return err
	}
	for _, message := range messages {
		sentAt = sentAt.Add(6 * time.Minute)
		err := d.executeSQL(ctx, `INSERT INTO chat_messages (id, complex_id, chat_id, sender_id, text, created_at) VALUES ($1, $2, $3, $4, $5, $6)`,
			uuid.New(), d.ComplexID, chat.ID, d.Accounts[message.login].UserID, message.text, sentAt)
		if err != nil {
			return err
		}
	}
	readAt := sentAt
	if d.Now.Sub(sentAt) < time.Hour {
		readAt = sentAt.Add(-time.Minute)
	}
	return d.executeSQL(ctx, `UPDATE chats SET updated_at = $2, buyer_read_at = $3, seller_read_at = $3 WHERE id = $1`, chat.ID, sentAt, readAt)
}
