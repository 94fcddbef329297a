package auth

import (
	"context"
	"fmt"

	"madang/server/internal/api"
	"madang/server/internal/auth/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
)

// ListLoginSessions returns the caller's signed-in devices.
func (h Handler) ListLoginSessions(ctx context.Context, _ api.ListLoginSessionsRequestObject) (api.ListLoginSessionsResponseObject, error) {
	caller := principal.FromContext(ctx)
	rows, err := db.New(h.Pool).ListLoginSessions(ctx, db.ListLoginSessionsParams{UserID: caller.UserID, CurrentID: caller.LoginSessionID})
	return api.ListLoginSessions200JSONResponse{Items: convert.Slice(rows, func(row db.ListLoginSessionsRow) api.LoginSession {
		return api.LoginSession{ID: row.ID, DeviceName: row.DeviceName, Current: row.ID == caller.LoginSessionID, CreatedAt: row.CreatedAt, LastUsedAt: row.RefreshedAt}
	})}, err
}

// RevokeLoginSession signs one of the caller's devices out.
func (h Handler) RevokeLoginSession(ctx context.Context, request api.RevokeLoginSessionRequestObject) (api.RevokeLoginSessionResponseObject, error) {
	userID := principal.FromContext(ctx).UserID
	rowCount, err := db.New(h.Pool).DeleteOwnLoginSession(ctx, db.DeleteOwnLoginSessionParams{UserID: userID, ID: request.ID})
	if err != nil {
		return nil, fmt.Errorf("delete login session %s: %w", request.ID, err)
	}
	if rowCount == 0 {
		return nil, apperror.NotFound("login session", request.ID)
	}
	h.Live.Revalidate(userID)
	return api.RevokeLoginSession204Response{}, nil
}
