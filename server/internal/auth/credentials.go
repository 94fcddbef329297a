package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"madang/server/internal/auth/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
)

var errInvalidCredentials = apperror.New(apperror.KindUnauthenticated, "invalid_credentials", "email or password is incorrect")

// VerifyCredentials returns the account's id under the login rate limits. It answers an unknown email and a wrong password alike.
func (h Handler) VerifyCredentials(ctx context.Context, email, password string) (uuid.UUID, error) {
	user, err := h.findUserByCredentials(ctx, email, password)
	return user.ID, err
}

func (h Handler) findUserByCredentials(ctx context.Context, email, password string) (db.GetUserByEmailRow, error) {
	email = normalizeEmail(email)
	if err := h.consumeLimits(ctx, loginLimit, email); err != nil {
		return db.GetUserByEmailRow{}, err
	}
	user, err := db.New(h.Pool).GetUserByEmail(ctx, email)
	if postgres.IsNoRows(err) {
		user.PasswordHash = h.dummyHash
	} else if err != nil {
		return db.GetUserByEmailRow{}, fmt.Errorf("query user by email: %w", err)
	}
	if !matchesPassword(user.PasswordHash, password) {
		return db.GetUserByEmailRow{}, errInvalidCredentials
	}
	return user, h.Limiter.Reset(ctx, loginLimit, email)
}
