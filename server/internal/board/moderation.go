package board

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/board/db"
	"madang/server/internal/community"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// ReadPost returns a post that the caller in ctx can see.
func ReadPost(ctx context.Context, tx pgx.Tx, id uuid.UUID) (community.Content, error) {
	post, err := lockVisiblePost(ctx, tx, id)
	return toPostContent(post), err
}

// ReadComment returns a comment on a post that the caller in ctx can see.
func ReadComment(ctx context.Context, tx pgx.Tx, id uuid.UUID) (community.Content, error) {
	comment, err := db.New(tx).GetComment(ctx, db.GetCommentParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return community.Content{}, postgres.WrapLookupError(err, "comment", id)
	}
	_, err = lockVisiblePost(ctx, tx, comment.PostID)
	return toCommentContent(comment), err
}

// HidePost hides a visible post. Any other post is not found.
func HidePost(ctx context.Context, tx pgx.Tx, id uuid.UUID) (community.Content, error) {
	return changePostStatus(ctx, tx, db.ChangePostStatusParams{ID: id, Status: "hidden", PreviousStatuses: []string{"visible"}})
}

// RestorePost makes a hidden post visible. Any other post is not found.
func RestorePost(ctx context.Context, tx pgx.Tx, id uuid.UUID) (community.Content, error) {
	return changePostStatus(ctx, tx, db.ChangePostStatusParams{ID: id, Status: "visible", PreviousStatuses: []string{"hidden"}})
}

// RemovePost removes a visible or hidden post. Its author can read it, with reason, until retention deletes it.
func RemovePost(ctx context.Context, tx pgx.Tx, id uuid.UUID, reason string, now time.Time) (community.Content, error) {
	return changePostStatus(ctx, tx, db.ChangePostStatusParams{
		ID: id, Status: "removed", PreviousStatuses: []string{"visible", "hidden"}, RemovalReason: &reason, RemovedAt: &now,
	})
}

// RemoveComment deletes a comment of any author.
func RemoveComment(ctx context.Context, tx pgx.Tx, id uuid.UUID) (community.Content, error) {
	comment, err := deleteComment(ctx, tx, id, nil)
	return toCommentContent(comment), err
}

func changePostStatus(ctx context.Context, tx pgx.Tx, change db.ChangePostStatusParams) (community.Content, error) {
	change.ComplexID = principal.FromContext(ctx).ComplexID
	post, err := db.New(tx).ChangePostStatus(ctx, change)
	if err != nil {
		return community.Content{}, postgres.WrapLookupError(err, "post", change.ID)
	}
	return toPostContent(post), attachPhotos(ctx, tx, post)
}

func toPostContent(post db.Post) community.Content {
	return community.Content{AuthorID: post.AuthorID, Text: post.Text, PhotoURLs: post.PhotoUrls, Link: buildPostLink(post.ID)}
}

func toCommentContent(comment db.Comment) community.Content {
	return community.Content{AuthorID: comment.AuthorID, Text: comment.Text, Link: buildPostLink(comment.PostID)}
}
