package moderation

import (
	"context"
	"fmt"

	"madang/server/internal/api"
	"madang/server/internal/moderation/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/principal"
)

// BlockUser hides a member's content from the caller and stops their messages.
func (h Handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	blockerID := principal.FromContext(ctx).UserID
	if request.ID == blockerID {
		return nil, apperror.Conflict("own_content", "user %s is the caller", request.ID)
	}
	if _, err := readUser(ctx, h.Pool, request.ID); err != nil {
		return nil, err
	}
	params := db.CreateBlockParams{BlockerID: blockerID, BlockedID: request.ID, Now: h.Clock.Now()}
	return api.BlockUser204Response{}, db.New(h.Pool).CreateBlock(ctx, params)
}

// UnblockUser ends a block.
func (h Handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	params := db.DeleteBlockParams{BlockerID: principal.FromContext(ctx).UserID, BlockedID: request.ID}
	return api.UnblockUser204Response{}, db.New(h.Pool).DeleteBlock(ctx, params)
}

// ListBlockedUsers returns one page of the users whom the caller has blocked.
func (h Handler) ListBlockedUsers(ctx context.Context, request api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListBlocks(ctx, db.ListBlocksParams{
		BlockerID: principal.FromContext(ctx).UserID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list blocked users: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListBlocksRow) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	members := convert.Slice(rows, func(row db.ListBlocksRow) api.CommunityMember {
		return api.CommunityMember{ID: row.ID, Nickname: row.Nickname, PhotoURL: row.PhotoURL}
	})
	return api.ListBlockedUsers200JSONResponse{Items: members, NextCursor: nextCursor}, nil
}
