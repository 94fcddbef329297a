package market

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/community"
	"madang/server/internal/market/db"
	"madang/server/internal/media"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

var listingRule = ratelimit.Rule{Name: "listing", Limit: 60, Window: time.Hour}

// CreateListing publishes a listing. A prompt retry with the same id replaces the content, so a correction is not lost.
func (h Handler) CreateListing(ctx context.Context, request api.CreateListingRequestObject) (api.CreateListingResponseObject, error) {
	caller, input, now := principal.FromContext(ctx), request.Body, h.Clock.Now()
	if err := h.Limiter.Consume(ctx, listingRule, caller.UserID.String()); err != nil {
		return nil, err
	}
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		listing, err := db.New(tx).UpsertListing(ctx, db.UpsertListingParams{
			ID: input.ID, ComplexID: caller.ComplexID, SellerID: caller.UserID, Title: strings.TrimSpace(input.Title),
			Description: input.Description, Price: input.Price, PhotoUrls: input.PhotoUrls, State: string(input.State),
			Now: now, CorrectionCutoff: community.GetCorrectionCutoff(now),
		})
		if postgres.IsNoRows(err) {
			return community.NewIDConflict("listing", input.ID)
		}
		if err != nil {
			return fmt.Errorf("create listing %s: %w", input.ID, err)
		}
		return attachPhotos(ctx, tx, listing)
	})
	if err != nil {
		return nil, err
	}
	listing, err := findListing(ctx, h.Pool, input.ID)
	return api.CreateListing201JSONResponse(listing), err
}

// UpdateListing replaces the content of the caller's listing.
func (h Handler) UpdateListing(ctx context.Context, request api.UpdateListingRequestObject) (api.UpdateListingResponseObject, error) {
	caller, input := principal.FromContext(ctx), request.Body
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		listing, err := db.New(tx).UpdateListing(ctx, db.UpdateListingParams{
			ID: request.ID, ComplexID: caller.ComplexID, SellerID: caller.UserID, Title: strings.TrimSpace(input.Title),
			Description: input.Description, Price: input.Price, PhotoUrls: input.PhotoUrls, State: string(input.State),
		})
		if err != nil {
			return postgres.WrapLookupError(err, "listing", request.ID)
		}
		return h.propagateChange(ctx, tx, listing)
	})
	if err != nil {
		return nil, err
	}
	listing, err := findListing(ctx, h.Pool, request.ID)
	return api.UpdateListing200JSONResponse(listing), err
}

// SetListingState switches the caller's listing between on sale, reserved and sold.
func (h Handler) SetListingState(ctx context.Context, request api.SetListingStateRequestObject) (api.SetListingStateResponseObject, error) {
	caller := principal.FromContext(ctx)
	return api.SetListingState204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		listing, err := db.New(tx).SetListingState(ctx, db.SetListingStateParams{
			ID: request.ID, ComplexID: caller.ComplexID, SellerID: caller.UserID, State: string(request.Body.State),
		})
		if err != nil {
			return postgres.WrapLookupError(err, "listing", request.ID)
		}
		return h.propagateChange(ctx, tx, listing)
	})
}

// DeleteListing withdraws the caller's listing.
func (h Handler) DeleteListing(ctx context.Context, request api.DeleteListingRequestObject) (api.DeleteListingResponseObject, error) {
	caller := principal.FromContext(ctx)
	return api.DeleteListing204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		listing, err := db.New(tx).WithdrawListing(ctx, db.WithdrawListingParams{
			ID: request.ID, ComplexID: caller.ComplexID, SellerID: &caller.UserID, Now: h.Clock.Now(),
		})
		if err != nil {
			return postgres.WrapLookupError(err, "listing", request.ID)
		}
		return h.propagateChange(ctx, tx, listing)
	})
}

// propagateChange updates the photos of a changed listing and the screens of its buyers.
func (h Handler) propagateChange(ctx context.Context, tx pgx.Tx, listing db.Listing) error {
	buyerIDs, err := db.New(tx).ListBuyerIDs(ctx, listing.ID)
	if err != nil {
		return fmt.Errorf("list buyers of listing %s: %w", listing.ID, err)
	}
	if len(buyerIDs) > 0 {
		buyers := principal.Audience{ComplexID: listing.ComplexID, UserIDs: buyerIDs}
		h.PublishAfterCommit(tx, buyers, ChatsTopic)
		h.PublishAfterCommit(tx, buyers, ListingsTopic)
	}
	return attachPhotos(ctx, tx, listing)
}

func attachPhotos(ctx context.Context, tx pgx.Tx, listing db.Listing) error {
	return media.Attach(ctx, tx, media.Owner{Kind: "listing", ID: listing.ID}, listing.PhotoUrls, community.SelectMembers(listing.ComplexID))
}
