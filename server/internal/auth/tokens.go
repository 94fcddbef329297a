package auth

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/auth/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/secret"
)

const (
	refreshTokenLifetime = 90 * 24 * time.Hour
	refreshRetryWindow   = time.Minute
)

var errInvalidRefreshToken = apperror.New(apperror.KindUnauthenticated, "invalid_refresh_token", "refreshToken is unknown, expired or reused")

// startLoginSession creates a login session for userID and returns its first tokens.
func (h Handler) startLoginSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID, deviceName string) (api.Tokens, error) {
	now := h.Clock.Now()
	queries := db.New(tx)
	sessionID, err := queries.CreateLoginSession(ctx, db.CreateLoginSessionParams{UserID: userID, DeviceName: deviceName, Now: now})
	if err != nil {
		return api.Tokens{}, fmt.Errorf("create login session: %w", err)
	}
	refreshToken := rand.Text()
	if err := storeRefreshToken(ctx, queries, now, sessionID, refreshToken); err != nil {
		return api.Tokens{}, err
	}
	accessToken, err := SignAccessToken(h.Config.TokenSecret, now, userID, sessionID)
	return api.Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

// RefreshTokens rotates a refresh token. The successor is derived from it, so a retry gets the same successor.
func (h Handler) RefreshTokens(ctx context.Context, request api.RefreshTokensRequestObject) (api.RefreshTokensResponseObject, error) {
	now := h.Clock.Now()
	tokenHash := secret.Hash(request.Body.RefreshToken)
	successor := base64.RawURLEncoding.EncodeToString(secret.Sign(h.Config.TokenSecret, "refresh", request.Body.RefreshToken))
	var token db.LockRefreshTokenRow
	var isRevoked bool
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		queries := db.New(tx)
		if token, err = queries.LockRefreshToken(ctx, db.LockRefreshTokenParams{TokenHash: tokenHash, Now: now}); err != nil {
			return err
		}
		if token.UsedAt == nil {
			return rotateRefreshToken(ctx, queries, now, token.LoginSessionID, tokenHash, successor)
		}
		isSuccessorUnused, err := queries.IsRefreshTokenUnused(ctx, secret.Hash(successor))
		if err != nil || isSuccessorUnused && now.Sub(*token.UsedAt) <= refreshRetryWindow {
			return err
		}
		isRevoked = true
		h.RunAfterCommit(tx, func() { h.Live.Revalidate(token.UserID) })
		return queries.DeleteLoginSession(ctx, token.LoginSessionID)
	})
	if postgres.IsNoRows(err) || isRevoked {
		return nil, errInvalidRefreshToken
	}
	if err != nil {
		return nil, fmt.Errorf("rotate refresh token: %w", err)
	}
	accessToken, err := SignAccessToken(h.Config.TokenSecret, now, token.UserID, token.LoginSessionID)
	return api.RefreshTokens200JSONResponse{AccessToken: accessToken, RefreshToken: successor}, err
}

// DeleteExpired removes expired refresh tokens, reset codes and login sessions.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteExpiredCredentials(ctx, db.DeleteExpiredCredentialsParams{Now: now, IdleCutoff: now.Add(-refreshTokenLifetime)})
}

func rotateRefreshToken(ctx context.Context, queries *db.Queries, now time.Time, sessionID uuid.UUID, tokenHash []byte, successor string) error {
	if err := queries.MarkRefreshTokenUsed(ctx, db.MarkRefreshTokenUsedParams{TokenHash: tokenHash, Now: now}); err != nil {
		return err
	}
	if err := queries.UpdateRefreshTime(ctx, db.UpdateRefreshTimeParams{ID: sessionID, Now: now}); err != nil {
		return err
	}
	return storeRefreshToken(ctx, queries, now, sessionID, successor)
}

func storeRefreshToken(ctx context.Context, queries *db.Queries, now time.Time, sessionID uuid.UUID, token string) error {
	return queries.CreateRefreshToken(ctx, db.CreateRefreshTokenParams{
		TokenHash: secret.Hash(token), LoginSessionID: sessionID, ExpiresAt: now.Add(refreshTokenLifetime),
	})
}
