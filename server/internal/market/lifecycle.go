package market

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/backend"
	"madang/server/internal/market/db"
)

const withdrawnListingRetentionDays = 180

// WithdrawListingsOfMember takes the listings of a leaving member off the market.
func (h Handler) WithdrawListingsOfMember(ctx context.Context, tx pgx.Tx, membership backend.EndedMembership) error {
	listings, err := db.New(tx).WithdrawListingsOfSeller(ctx, db.WithdrawListingsOfSellerParams{
		ComplexID: membership.ComplexID, SellerID: membership.UserID, Now: h.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("withdraw listings of user %s: %w", membership.UserID, err)
	}
	for _, listing := range listings {
		if err := h.propagateChange(ctx, tx, listing); err != nil {
			return err
		}
	}
	return nil
}

// DeleteAccountContent deletes the chat messages and listing titles of an account whose owner chose that.
// The end of the membership has withdrawn the rest of each listing.
func DeleteAccountContent(ctx context.Context, tx pgx.Tx, account backend.DeletedAccount) error {
	if !account.DeleteContent {
		return nil
	}
	queries := db.New(tx)
	if err := queries.ClearTitlesOfSeller(ctx, account.UserID); err != nil {
		return fmt.Errorf("clear listing titles of user %s: %w", account.UserID, err)
	}
	messages, err := queries.DeleteMessagesOfSender(ctx, account.UserID)
	if err != nil {
		return fmt.Errorf("delete messages of user %s: %w", account.UserID, err)
	}
	return withdrawNotifications(ctx, tx, messages...)
}

// DeleteWithdrawnListings is the retention step for withdrawn listings and their chats.
func DeleteWithdrawnListings(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteWithdrawnListings(ctx, now.AddDate(0, 0, -withdrawnListingRetentionDays))
}
