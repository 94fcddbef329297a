package market

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/community"
	"madang/server/internal/market/db"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// ReadListing returns a listing that the caller in ctx can see.
func ReadListing(ctx context.Context, tx pgx.Tx, id uuid.UUID) (community.Content, error) {
	listing, err := findListing(ctx, tx, id)
	if err != nil {
		return community.Content{}, err
	}
	content := community.Content{Text: strings.TrimSpace(listing.Title + "\n" + listing.Description), PhotoURLs: listing.PhotoUrls, Link: buildListingLink(id)}
	if listing.Seller != nil {
		content.AuthorID = &listing.Seller.ID
	}
	return content, nil
}

// ReadMessage returns a message of a chat in which the caller in ctx takes part.
func ReadMessage(ctx context.Context, tx pgx.Tx, id uuid.UUID) (community.Content, error) {
	message, err := db.New(tx).GetMessage(ctx, db.GetMessageParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return community.Content{}, postgres.WrapLookupError(err, "message", id)
	}
	_, err = findChat(ctx, tx, message.ChatID)
	return toMessageContent(message), err
}

// RemoveListing withdraws a listing of any seller, who can still read reason.
func (h Handler) RemoveListing(ctx context.Context, tx pgx.Tx, id uuid.UUID, reason string) (community.Content, error) {
	listing, err := db.New(tx).WithdrawListing(ctx, db.WithdrawListingParams{
		ID: id, ComplexID: principal.FromContext(ctx).ComplexID, RemovalReason: &reason, Now: h.Clock.Now(),
	})
	if err != nil {
		return community.Content{}, postgres.WrapLookupError(err, "listing", id)
	}
	return community.Content{AuthorID: listing.SellerID, Text: listing.Title, Link: buildListingLink(id)}, h.propagateChange(ctx, tx, listing)
}

// RemoveMessage deletes a message of any sender.
func RemoveMessage(ctx context.Context, tx pgx.Tx, id uuid.UUID) (community.Content, error) {
	message, err := db.New(tx).DeleteMessage(ctx, db.DeleteMessageParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return community.Content{}, postgres.WrapLookupError(err, "message", id)
	}
	return toMessageContent(message), withdrawNotifications(ctx, tx, message)
}

func buildListingLink(id uuid.UUID) string { return "/market/" + id.String() }

func toMessageContent(message db.ChatMessage) community.Content {
	return community.Content{AuthorID: message.SenderID, Text: message.Text, Link: buildChatLink(message.ChatID)}
}
