package board

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/board/db"
	"madang/server/internal/community"
	"madang/server/internal/media"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

const mediaKind = "post"

var postingRule = ratelimit.Rule{Name: "posting", Limit: 30, Window: time.Hour}

// CreatePost publishes a post. A prompt retry with the same id replaces the content, so a correction is not lost.
func (h Handler) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	caller, input, now := principal.FromContext(ctx), request.Body, h.Clock.Now()
	if err := h.Limiter.Consume(ctx, postingRule, caller.UserID.String()); err != nil {
		return nil, err
	}
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		post, err := db.New(tx).UpsertPost(ctx, db.UpsertPostParams{
			ID: input.ID, ComplexID: caller.ComplexID, AuthorID: caller.UserID, IsOfficial: caller.IsStaff(),
			Topic: string(input.Topic), Text: strings.TrimSpace(input.Text), PhotoUrls: input.PhotoUrls,
			Now: now, CorrectionCutoff: community.GetCorrectionCutoff(now),
		})
		if postgres.IsNoRows(err) {
			return community.NewIDConflict("post", input.ID)
		}
		if err != nil {
			return fmt.Errorf("create post %s: %w", input.ID, err)
		}
		return attachPhotos(ctx, tx, post)
	})
	if err != nil {
		return nil, err
	}
	post, err := h.findPost(ctx, input.ID)
	return api.CreatePost201JSONResponse(post), err
}

// UpdatePost replaces the content of the caller's visible post.
func (h Handler) UpdatePost(ctx context.Context, request api.UpdatePostRequestObject) (api.UpdatePostResponseObject, error) {
	caller, input := principal.FromContext(ctx), request.Body
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		post, err := db.New(tx).UpdatePost(ctx, db.UpdatePostParams{
			ID: request.ID, ComplexID: caller.ComplexID, AuthorID: caller.UserID,
			Topic: string(input.Topic), Text: strings.TrimSpace(input.Text), PhotoUrls: input.PhotoUrls,
		})
		if err != nil {
			return postgres.WrapLookupError(err, "post", request.ID)
		}
		return attachPhotos(ctx, tx, post)
	})
	if err != nil {
		return nil, err
	}
	post, err := h.findPost(ctx, request.ID)
	return api.UpdatePost200JSONResponse(post), err
}

// DeletePost deletes the caller's post with its comments, photos and notifications.
func (h Handler) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	caller := principal.FromContext(ctx)
	return api.DeletePost204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		post, err := db.New(tx).DeletePost(ctx, db.DeletePostParams{ComplexID: caller.ComplexID, ID: request.ID, AuthorID: caller.UserID})
		if err != nil {
			return postgres.WrapLookupError(err, "post", request.ID)
		}
		return deleteReferences(ctx, tx, post)
	})
}

// LikePost adds the caller's like.
func (h Handler) LikePost(ctx context.Context, request api.LikePostRequestObject) (api.LikePostResponseObject, error) {
	return api.LikePost204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		post, err := lockVisiblePost(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		return db.New(tx).CreateLike(ctx, db.CreateLikeParams{ComplexID: post.ComplexID, PostID: post.ID, UserID: principal.FromContext(ctx).UserID})
	})
}

// UnlikePost removes the caller's like.
func (h Handler) UnlikePost(ctx context.Context, request api.UnlikePostRequestObject) (api.UnlikePostResponseObject, error) {
	params := db.DeleteLikeParams{PostID: request.ID, UserID: principal.FromContext(ctx).UserID}
	return api.UnlikePost204Response{}, db.New(h.Pool).DeleteLike(ctx, params)
}

// attachPhotos gives the photos the same readers as the post.
func attachPhotos(ctx context.Context, tx pgx.Tx, post db.Post) error {
	readers := community.SelectMembers(post.ComplexID)
	if post.Status != string(api.PostStatusVisible) {
		readers = community.SelectUser(post.ComplexID, post.AuthorID)
	}
	return media.Attach(ctx, tx, media.Owner{Kind: mediaKind, ID: post.ID}, post.PhotoUrls, readers)
}

// deleteReferences releases the photos and notifications of deleted posts.
func deleteReferences(ctx context.Context, tx pgx.Tx, posts ...db.Post) error {
	for _, post := range posts {
		if err := media.Detach(ctx, tx, media.Owner{Kind: mediaKind, ID: post.ID}); err != nil {
			return err
		}
		if err := notifications.DeleteByLink(ctx, tx, post.ComplexID, buildPostLink(post.ID)); err != nil {
			return fmt.Errorf("delete notifications of post %s: %w", post.ID, err)
		}
	}
	return nil
}
