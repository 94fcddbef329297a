package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/backend"
	"madang/server/internal/notifications/db"
	"madang/server/internal/platform/principal"
)

// DeleteByLink deletes the notifications about a subject that no longer exists, without a live event.
func DeleteByLink(ctx context.Context, tx pgx.Tx, complexID uuid.UUID, link string) error {
	if err := db.New(tx).DeleteNotificationsByLink(ctx, db.DeleteNotificationsByLinkParams{ComplexID: complexID, Link: link}); err != nil {
		return fmt.Errorf("delete notifications with link %s: %w", link, err)
	}
	return nil
}

// WithdrawByLink deletes the notifications with link in the complex of audience, whose badges then update.
func WithdrawByLink(ctx context.Context, tx pgx.Tx, services backend.Services, audience principal.Audience, link string) error {
	services.PublishAfterCommit(tx, audience, liveTopic)
	return DeleteByLink(ctx, tx, audience.ComplexID, link)
}

// DeleteByKey is DeleteByLink for one of several messages with the same link. key is its DeduplicationKey.
func DeleteByKey(ctx context.Context, tx pgx.Tx, complexID uuid.UUID, key string) error {
	if err := db.New(tx).DeleteNotificationByKey(ctx, db.DeleteNotificationByKeyParams{ComplexID: complexID, DeduplicationKey: key}); err != nil {
		return fmt.Errorf("delete notification with key %s: %w", key, err)
	}
	return nil
}

// WithdrawByKey deletes the notification with key in the complex of audience, whose badges then update.
func WithdrawByKey(ctx context.Context, tx pgx.Tx, services backend.Services, audience principal.Audience, key string) error {
	services.PublishAfterCommit(tx, audience, liveTopic)
	return DeleteByKey(ctx, tx, audience.ComplexID, key)
}
