package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"madang/server/internal/api"
	"madang/server/internal/auth/db"
	"madang/server/internal/backend"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/principal"
)

// maxPasswordBytes is bcrypt's input limit. bcrypt ignores further bytes when comparing.
const maxPasswordBytes = 72

// HashPassword refuses a password that bcrypt cannot hash whole, naming field as the cause.
func HashPassword(password, field string, cost int) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.Invalid(field, "password_too_long", "%s has %d bytes, expected at most %d", field, len(password), maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	return string(hash), err
}

// VerifyPassword checks the password of the caller in ctx, with a rate limit. A mismatch is an error on field.
func VerifyPassword(ctx context.Context, services backend.Services, password, field string) error {
	userID := principal.FromContext(ctx).UserID
	if err := services.Limiter.Consume(ctx, loginLimit, userID.String()); err != nil {
		return err
	}
	hash, err := db.New(services.Pool).GetPasswordHash(ctx, userID)
	if err != nil {
		return fmt.Errorf("query password hash: %w", err)
	}
	if !matchesPassword(hash, password) {
		return apperror.Invalid(field, "wrong_password", "%s is incorrect", field)
	}
	return nil
}

// ChangePassword keeps the caller's login session and revokes the others.
func (h Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	if err := VerifyPassword(ctx, h.Services, request.Body.CurrentPassword, "currentPassword"); err != nil {
		return nil, err
	}
	hash, err := HashPassword(request.Body.NewPassword, "newPassword", h.Config.PasswordCost)
	if err != nil {
		return nil, err
	}
	caller := principal.FromContext(ctx)
	return api.ChangePassword204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		return h.replacePassword(ctx, tx, caller.UserID, hash, caller.LoginSessionID)
	})
}

func (h Handler) replacePassword(ctx context.Context, tx pgx.Tx, userID uuid.UUID, hash string, retainedSessionID uuid.UUID) error {
	h.RunAfterCommit(tx, func() { h.Live.Revalidate(userID) })
	queries := db.New(tx)
	if err := queries.UpdatePasswordHash(ctx, db.UpdatePasswordHashParams{ID: userID, PasswordHash: hash}); err != nil {
		return fmt.Errorf("update password hash: %w", err)
	}
	return queries.DeleteOtherLoginSessions(ctx, db.DeleteOtherLoginSessionsParams{UserID: userID, RetainedID: retainedSessionID})
}

func matchesPassword(hash, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}
