// Package market implements second-hand listings and the chats between their sellers and buyers.
package market

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/community"
	"madang/server/internal/market/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// The live topics that make the app refetch listings, and chats with their messages.
const (
	ListingsTopic = "listings"
	ChatsTopic    = "chats"
)

// Handler implements the /listings and /chats operations.
type Handler struct{ backend.Services }

// ListListings returns one page of the market or of a search.
func (h Handler) ListListings(ctx context.Context, request api.ListListingsRequestObject) (api.ListListingsResponseObject, error) {
	caller, params := principal.FromContext(ctx), request.Params
	page, err := pagination.Parse(params.Limit, params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	filter := db.ListListingsParams{
		ComplexID: caller.ComplexID, ViewerID: caller.UserID, State: (*string)(params.State),
		Search:    strings.TrimSpace(convert.ValueOrZero(params.Search)),
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	}
	if convert.ValueOrZero(params.Mine) {
		filter.SellerID = &caller.UserID
	}
	var rows []db.ListListingsRow
	err = community.RunFeedQuery(ctx, h.Services, filter.Search, func(querier postgres.Querier) (err error) {
		rows, err = db.New(querier).ListListings(ctx, filter)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("list listings: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListListingsRow) pagination.Key {
		return pagination.Key{Time: row.Listing.CreatedAt, ID: row.Listing.ID}
	})
	return api.ListListings200JSONResponse{Items: convert.Slice(rows, toListing), NextCursor: nextCursor}, nil
}

// GetListing returns one listing.
func (h Handler) GetListing(ctx context.Context, request api.GetListingRequestObject) (api.GetListingResponseObject, error) {
	listing, err := findListing(ctx, h.Pool, request.ID)
	return api.GetListing200JSONResponse(listing), err
}

func findListing(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Listing, error) {
	caller := principal.FromContext(ctx)
	row, err := db.New(querier).GetListing(ctx, db.GetListingParams{ComplexID: caller.ComplexID, ID: id, ViewerID: caller.UserID})
	if err != nil {
		return api.Listing{}, postgres.WrapLookupError(err, "listing", id)
	}
	return toListing(db.ListListingsRow(row)), nil
}

func toListing(row db.ListListingsRow) api.Listing {
	listing := row.Listing
	return api.Listing{
		ID: listing.ID, Seller: community.ToMember(listing.SellerID, row.Nickname, row.PhotoURL),
		Title: listing.Title, Description: listing.Description, Price: listing.Price, PhotoUrls: listing.PhotoUrls,
		State: api.ListingState(listing.State), RemovalReason: listing.RemovalReason, ChatCount: row.ChatCount, CreatedAt: listing.CreatedAt,
	}
}
