package market

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/community"
	"madang/server/internal/market/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// OpenChat returns the caller's chat about a listing, and creates it unless the listing is sold.
func (h Handler) OpenChat(ctx context.Context, request api.OpenChatRequestObject) (api.OpenChatResponseObject, error) {
	buyerID, queries := principal.FromContext(ctx).UserID, db.New(h.Pool)
	listing, err := findListing(ctx, h.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	if listing.Seller != nil && listing.Seller.ID == buyerID {
		return nil, apperror.Conflict("own_listing", "the caller is the seller of listing %s", listing.ID)
	}
	if err := queries.CreateChat(ctx, db.CreateChatParams{ListingID: listing.ID, BuyerID: buyerID, Now: h.Clock.Now()}); err != nil {
		return nil, fmt.Errorf("create chat for listing %s: %w", listing.ID, err)
	}
	chatID, err := queries.GetChatID(ctx, db.GetChatIDParams{ListingID: listing.ID, BuyerID: buyerID})
	if postgres.IsNoRows(err) {
		return nil, newListingClosedError(listing.ID)
	}
	if err != nil {
		return nil, fmt.Errorf("query chat for listing %s: %w", listing.ID, err)
	}
	chat, err := findChat(ctx, h.Pool, chatID)
	return api.OpenChat200JSONResponse(chat), err
}

// ListChats returns one page of the caller's chats.
func (h Handler) ListChats(ctx context.Context, request api.ListChatsRequestObject) (api.ListChatsResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	caller := principal.FromContext(ctx)
	rows, err := db.New(h.Pool).ListChats(ctx, db.ListChatsParams{
		ComplexID: caller.ComplexID, ViewerID: caller.UserID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list chats of user %s: %w", caller.UserID, err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ChatSummary) pagination.Key {
		return pagination.Key{Time: row.UpdatedAt, ID: row.ID}
	})
	return api.ListChats200JSONResponse{Items: convert.Slice(rows, toChat), NextCursor: nextCursor}, nil
}

// GetChat returns one of the caller's chats.
func (h Handler) GetChat(ctx context.Context, request api.GetChatRequestObject) (api.GetChatResponseObject, error) {
	chat, err := findChat(ctx, h.Pool, request.ID)
	return api.GetChat200JSONResponse(chat), err
}

// MarkChatRead clears the caller's unread count.
func (h Handler) MarkChatRead(ctx context.Context, request api.MarkChatReadRequestObject) (api.MarkChatReadResponseObject, error) {
	caller := principal.FromContext(ctx)
	_, err := db.New(h.Pool).MarkChatRead(ctx, db.MarkChatReadParams{ComplexID: caller.ComplexID, ID: request.ID, ViewerID: caller.UserID})
	if err != nil {
		return nil, postgres.WrapLookupError(err, "chat", request.ID)
	}
	return api.MarkChatRead204Response{}, nil
}

// findChat returns a chat in which the caller takes part and has not blocked the counterpart.
func findChat(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Chat, error) {
	caller := principal.FromContext(ctx)
	row, err := db.New(querier).GetChat(ctx, db.GetChatParams{ComplexID: caller.ComplexID, ID: id, ViewerID: caller.UserID})
	if err != nil {
		return api.Chat{}, postgres.WrapLookupError(err, "chat", id)
	}
	return toChat(row), nil
}

func newListingClosedError(listingID uuid.UUID) error {
	return apperror.Conflict("listing_closed", "listing %s is sold or withdrawn", listingID).WithTitle("Listing closed")
}

func toChat(row db.ChatSummary) api.Chat {
	listing := api.ChatListing{
		ID: row.ListingID, Title: row.Title, Price: row.Price,
		State: api.ListingState(row.State), Withdrawn: row.WithdrawnAt != nil,
	}
	if len(row.PhotoUrls) > 0 {
		listing.PhotoURL = &row.PhotoUrls[0]
	}
	state := api.ChatStateOpen
	switch {
	case listing.Withdrawn || listing.State == api.ListingStateSold:
		state = api.ChatStateListingClosed
	case !row.IsCounterpartReachable:
		state = api.ChatStateRecipientUnavailable
	}
	return api.Chat{
		ID: row.ID, Listing: listing, Counterpart: community.ToMember(row.CounterpartID, row.Nickname, row.PhotoURL),
		State: state, LastMessage: community.BuildExcerpt(row.LastMessage), UnreadCount: row.UnreadCount, UpdatedAt: row.UpdatedAt,
	}
}
