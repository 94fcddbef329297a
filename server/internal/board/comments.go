package board

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/board/db"
	"madang/server/internal/community"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

var commentingRule = ratelimit.Rule{Name: "commenting", Limit: 120, Window: time.Hour}

// ListComments returns one page of a post's comments.
func (h Handler) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Ascending)
	if err != nil {
		return nil, err
	}
	if _, err := h.findPost(ctx, request.ID); err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListComments(ctx, db.ListCommentsParams{
		PostID: request.ID, ViewerID: principal.FromContext(ctx).UserID,
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list comments of post %s: %w", request.ID, err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListCommentsRow) pagination.Key {
		return pagination.Key{Time: row.Comment.CreatedAt, ID: row.Comment.ID}
	})
	return api.ListComments200JSONResponse{Items: convert.Slice(rows, toComment), NextCursor: nextCursor}, nil
}

// CreateComment adds a comment and notifies the author of the post.
func (h Handler) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	caller, input := principal.FromContext(ctx), request.Body
	if err := h.Limiter.Consume(ctx, commentingRule, caller.UserID.String()); err != nil {
		return nil, err
	}
	return api.CreateComment204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		post, err := lockVisiblePost(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		createdCount, err := queries.CreateComment(ctx, db.CreateCommentParams{
			ID: input.ID, ComplexID: post.ComplexID, PostID: post.ID, AuthorID: caller.UserID, IsOfficial: caller.IsStaff(),
			Text: strings.TrimSpace(input.Text), Now: h.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("create comment %s: %w", input.ID, err)
		}
		if createdCount == 1 {
			return h.notifyPostAuthor(ctx, tx, post, *input)
		}
		storedText, err := queries.GetOwnCommentText(ctx, db.GetOwnCommentTextParams{ID: input.ID, PostID: post.ID, AuthorID: caller.UserID})
		if postgres.IsNoRows(err) {
			return community.NewIDConflict("comment", input.ID)
		}
		if err != nil {
			return fmt.Errorf("query comment %s: %w", input.ID, err)
		}
		return community.RequireSameText("comment", input.ID, storedText, input.Text)
	})
}

// UpdateComment replaces the text of the caller's comment.
func (h Handler) UpdateComment(ctx context.Context, request api.UpdateCommentRequestObject) (api.UpdateCommentResponseObject, error) {
	caller := principal.FromContext(ctx)
	_, err := db.New(h.Pool).UpdateComment(ctx, db.UpdateCommentParams{
		ComplexID: caller.ComplexID, ID: request.ID, AuthorID: caller.UserID, Text: strings.TrimSpace(request.Body.Text),
	})
	if err != nil {
		return nil, postgres.WrapLookupError(err, "comment", request.ID)
	}
	return api.UpdateComment204Response{}, nil
}

// DeleteComment deletes the caller's comment.
func (h Handler) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	return api.DeleteComment204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		_, err := deleteComment(ctx, tx, request.ID, new(principal.FromContext(ctx).UserID))
		return err
	})
}

// deleteComment deletes a comment of authorID, or of any author for nil.
func deleteComment(ctx context.Context, tx pgx.Tx, id uuid.UUID, authorID *uuid.UUID) (db.Comment, error) {
	comment, err := db.New(tx).DeleteComment(ctx, db.DeleteCommentParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id, AuthorID: authorID})
	if err != nil {
		return comment, postgres.WrapLookupError(err, "comment", id)
	}
	return comment, withdrawNotifications(ctx, tx, comment)
}

// withdrawNotifications removes the excerpts of deleted comments from the inboxes of the posts' authors.
func withdrawNotifications(ctx context.Context, tx pgx.Tx, comments ...db.Comment) error {
	for _, comment := range comments {
		if err := notifications.DeleteByKey(ctx, tx, comment.ComplexID, buildCommentKey(comment.ID)); err != nil {
			return err
		}
	}
	return nil
}

func buildCommentKey(id uuid.UUID) string { return "comment:" + id.String() }

func (h Handler) notifyPostAuthor(ctx context.Context, tx pgx.Tx, post db.Post, comment api.NewReply) error {
	commenterID := principal.FromContext(ctx).UserID
	if post.AuthorID == nil || *post.AuthorID == commenterID {
		return nil
	}
	isBlocked, err := db.New(tx).IsBlocked(ctx, db.IsBlockedParams{BlockerID: *post.AuthorID, BlockedID: commenterID})
	if err != nil || isBlocked {
		return err
	}
	author := community.SelectUser(post.ComplexID, post.AuthorID)
	h.PublishAfterCommit(tx, author, LiveTopic)
	return notifications.Send(ctx, tx, h.Services, author, notifications.Message{
		Category: notifications.Community, Link: buildPostLink(post.ID), DeduplicationKey: new(buildCommentKey(comment.ID)),
		Title: notifications.Text{Korean: "내 글에 댓글이 달렸어요", English: "New comment on your post"},
		Body:  notifications.NewVerbatimText(community.BuildExcerpt(comment.Text)),
	})
}

func toComment(row db.ListCommentsRow) api.Comment {
	comment := row.Comment
	return api.Comment{
		ID: comment.ID, Author: community.ToMember(comment.AuthorID, row.Nickname, row.PhotoURL), Official: comment.IsOfficial,
		Text: comment.Text, Edited: comment.Edited, CreatedAt: comment.CreatedAt,
	}
}
