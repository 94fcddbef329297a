// Package board implements the residents' message board: posts, likes and comments.
package board

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/board/db"
	"madang/server/internal/community"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// LiveTopic makes the app refetch posts and comments.
const LiveTopic = "posts"

// Handler implements the /posts and /comments operations.
type Handler struct{ backend.Services }

// ListPosts returns one page of the feed or of a search.
func (h Handler) ListPosts(ctx context.Context, request api.ListPostsRequestObject) (api.ListPostsResponseObject, error) {
	caller, params := principal.FromContext(ctx), request.Params
	page, err := pagination.Parse(params.Limit, params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	filter := db.ListPostsParams{
		ComplexID: caller.ComplexID, ViewerID: caller.UserID, Topic: (*string)(params.Topic),
		Search:    strings.TrimSpace(convert.ValueOrZero(params.Search)),
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	}
	var rows []db.ListPostsRow
	err = community.RunFeedQuery(ctx, h.Services, filter.Search, func(querier postgres.Querier) (err error) {
		queries := db.New(querier)
		if filter.Search != "" {
			filter.UsesSearchIndex, err = queries.IsRareTerm(ctx, db.IsRareTermParams{ComplexID: caller.ComplexID, Search: filter.Search})
			if err != nil {
				return err
			}
		}
		rows, err = queries.ListPosts(ctx, filter)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("list posts: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListPostsRow) pagination.Key {
		return pagination.Key{Time: row.Post.CreatedAt, ID: row.Post.ID}
	})
	return api.ListPosts200JSONResponse{Items: convert.Slice(rows, toPost), NextCursor: nextCursor}, nil
}

// GetPost returns one post.
func (h Handler) GetPost(ctx context.Context, request api.GetPostRequestObject) (api.GetPostResponseObject, error) {
	post, err := h.findPost(ctx, request.ID)
	return api.GetPost200JSONResponse(post), err
}

func (h Handler) findPost(ctx context.Context, id uuid.UUID) (api.Post, error) {
	caller := principal.FromContext(ctx)
	row, err := db.New(h.Pool).GetPost(ctx, db.GetPostParams{ComplexID: caller.ComplexID, ID: id, ViewerID: caller.UserID})
	if err != nil {
		return api.Post{}, postgres.WrapLookupError(err, "post", id)
	}
	return toPost(db.ListPostsRow(row)), nil
}

func lockVisiblePost(ctx context.Context, tx pgx.Tx, id uuid.UUID) (db.Post, error) {
	caller := principal.FromContext(ctx)
	post, err := db.New(tx).LockVisiblePost(ctx, db.LockVisiblePostParams{ComplexID: caller.ComplexID, ID: id, ViewerID: caller.UserID})
	if err != nil {
		return db.Post{}, postgres.WrapLookupError(err, "post", id)
	}
	return post, nil
}

func buildPostLink(id uuid.UUID) string { return "/posts/" + id.String() }

func toPost(row db.ListPostsRow) api.Post {
	post := row.Post
	return api.Post{
		ID: post.ID, Author: community.ToMember(post.AuthorID, row.Nickname, row.PhotoURL), Official: post.IsOfficial,
		Topic: api.PostTopic(post.Topic), Text: post.Text, PhotoUrls: post.PhotoUrls,
		Status: api.PostStatus(post.Status), RemovalReason: post.RemovalReason, Edited: post.Edited,
		Liked: row.Liked, LikeCount: row.LikeCount, CommentCount: row.CommentCount, CreatedAt: post.CreatedAt,
	}
}
