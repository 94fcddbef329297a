package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/auth/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/mail"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/platform/secret"
)

const (
	resetCodeLifetime = 15 * time.Minute
	resetMailSubject  = "[마당] 비밀번호 재설정 코드 / Password reset code"
	resetMailBody     = "비밀번호 재설정 코드는 %[1]s 이에요. 15분 안에 앱에 입력해 주세요.\n요청한 적이 없다면 이 메일은 무시해도 돼요.\n\n" +
		"Your password reset code is %[1]s. Enter it in the app within 15 minutes.\nIf you did not ask for it, you can ignore this mail.\n"
)

var (
	resetRequestLimit = ratelimit.Rule{Name: "reset_request", Limit: 5, Window: time.Hour}
	resetAttemptLimit = ratelimit.Rule{Name: "reset_attempt", Limit: 10, Window: time.Hour}
)

// RequestPasswordReset mails a code in the background, so the response does not show whether the account exists.
func (h Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	email := normalizeEmail(request.Body.Email)
	if err := h.consumeLimits(ctx, resetRequestLimit, email); err != nil {
		return nil, err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1e8))
	if err != nil {
		return nil, fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%08d", number)
	rowCount, err := db.New(h.Pool).UpsertPasswordReset(ctx, db.UpsertPasswordResetParams{
		Email: email, CodeHash: h.hashResetCode(code), ExpiresAt: h.Clock.Now().Add(resetCodeLifetime),
	})
	if rowCount > 0 {
		go h.sendResetMail(context.WithoutCancel(ctx), email, code)
	}
	return api.RequestPasswordReset204Response{}, err
}

// ResetPassword consumes the mailed code and revokes every login session.
func (h Handler) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	email := normalizeEmail(request.Body.Email)
	if err := h.consumeLimits(ctx, resetAttemptLimit, email); err != nil {
		return nil, err
	}
	hash, err := HashPassword(request.Body.NewPassword, "newPassword", h.Config.PasswordCost)
	if err != nil {
		return nil, err
	}
	err = h.RunTransaction(ctx, func(tx pgx.Tx) error {
		userID, err := db.New(tx).ConsumePasswordReset(ctx, db.ConsumePasswordResetParams{
			Email: email, CodeHash: h.hashResetCode(request.Body.Code), Now: h.Clock.Now(),
		})
		if postgres.IsNoRows(err) {
			return apperror.Invalid("code", "invalid_reset_code", "code is incorrect or expired")
		}
		if err != nil {
			return fmt.Errorf("consume reset code: %w", err)
		}
		return h.replacePassword(ctx, tx, userID, hash, uuid.Nil)
	})
	if err != nil {
		return nil, err
	}
	return api.ResetPassword204Response{}, h.Limiter.Reset(ctx, loginLimit, email)
}

// hashResetCode uses a keyed hash, because an unkeyed hash of eight digits can be reversed by enumeration.
func (h Handler) hashResetCode(code string) []byte {
	return secret.Sign(h.Config.TokenSecret, "reset", code)
}

func (h Handler) sendResetMail(ctx context.Context, email, code string) {
	message := mail.Message{To: email, Subject: resetMailSubject, Body: fmt.Sprintf(resetMailBody, code)}
	if err := h.mailer.Send(ctx, message); err != nil {
		h.Logger.Error("send password reset mail", "error", err)
	}
}
