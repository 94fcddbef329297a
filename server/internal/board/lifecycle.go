package board

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/backend"
	"madang/server/internal/board/db"
)

const removedPostRetentionDays = 30

// DeleteAccountContent deletes the posts and comments of an account whose owner chose that.
func DeleteAccountContent(ctx context.Context, tx pgx.Tx, account backend.DeletedAccount) error {
	if !account.DeleteContent {
		return nil
	}
	queries := db.New(tx)
	comments, err := queries.DeleteCommentsOfAuthor(ctx, account.UserID)
	if err != nil {
		return fmt.Errorf("delete comments of user %s: %w", account.UserID, err)
	}
	if err := withdrawNotifications(ctx, tx, comments...); err != nil {
		return err
	}
	posts, err := queries.DeletePostsOfAuthor(ctx, account.UserID)
	if err != nil {
		return fmt.Errorf("delete posts of user %s: %w", account.UserID, err)
	}
	return deleteReferences(ctx, tx, posts...)
}

// DeleteRemovedPosts is the retention step for posts that a manager removed.
func DeleteRemovedPosts(ctx context.Context, tx pgx.Tx, now time.Time) error {
	posts, err := db.New(tx).DeleteRemovedPosts(ctx, now.AddDate(0, 0, -removedPostRetentionDays))
	if err != nil {
		return fmt.Errorf("delete removed posts: %w", err)
	}
	return deleteReferences(ctx, tx, posts...)
}
