// Package auth manages accounts, passwords, login sessions and device credentials.
package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/auth/db"
	"madang/server/internal/backend"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/mail"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

// TermsVersion identifies the terms that sign-up records as accepted.
const TermsVersion = "2027-01"

// The per-address limit is high because mobile carriers put many users behind one address.
var (
	addressLimit = ratelimit.Rule{Name: "auth_address", Limit: 600, Window: 5 * time.Minute}
	loginLimit   = ratelimit.Rule{Name: "login", Limit: 10, Window: 15 * time.Minute}
)

// Handler implements the /auth operations.
type Handler struct {
	backend.Services
	mailer mail.Mailer
	// dummyHash makes a login with an unknown email take as long as one with a wrong password.
	dummyHash string
	// verifiedTokens maps the SHA-256 hash of an access token to its claims.
	verifiedTokens *lru.Cache[[sha256.Size]byte, accessClaims]
}

// NewHandler returns the handler.
func NewHandler(services backend.Services, mailer mail.Mailer) (Handler, error) {
	dummyHash, err := HashPassword(rand.Text(), "password", services.Config.PasswordCost)
	if err != nil {
		return Handler{}, fmt.Errorf("hash dummy password: %w", err)
	}
	verifiedTokens, err := lru.New[[sha256.Size]byte, accessClaims](maxVerifiedTokenCount)
	return Handler{Services: services, mailer: mailer, dummyHash: dummyHash, verifiedTokens: verifiedTokens}, err
}

// SignUp creates an account and its first login session.
func (h Handler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	input := request.Body
	if !input.TermsAccepted {
		return nil, apperror.Invalid("termsAccepted", "consent_required", "termsAccepted must be true")
	}
	if !input.AgeConfirmed {
		return nil, apperror.Invalid("ageConfirmed", "consent_required", "ageConfirmed must be true")
	}
	if err := h.Limiter.Consume(ctx, addressLimit, principal.FromContext(ctx).ClientIP); err != nil {
		return nil, err
	}
	passwordHash, err := HashPassword(input.Password, "password", h.Config.PasswordCost)
	if err != nil {
		return nil, err
	}
	var tokens api.Tokens
	err = h.RunTransaction(ctx, func(tx pgx.Tx) error {
		userID, err := CreateUser(ctx, tx, h.Clock.Now(), input.Email, passwordHash, input.Nickname)
		if err != nil {
			return err
		}
		tokens, err = h.startLoginSession(ctx, tx, userID, convert.ValueOrZero(input.DeviceName))
		return err
	})
	return api.SignUp201JSONResponse(tokens), err
}

// LogIn starts a login session.
func (h Handler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	user, err := h.findUserByCredentials(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	var tokens api.Tokens
	err = h.RunTransaction(ctx, func(tx pgx.Tx) error {
		// A password change that overlaps the hash comparison either refuses this login or revokes its session.
		_, err := db.New(tx).LockUserWithPassword(ctx, db.LockUserWithPasswordParams(user))
		if postgres.IsNoRows(err) {
			return errInvalidCredentials
		}
		if err != nil {
			return fmt.Errorf("lock user %s: %w", user.ID, err)
		}
		tokens, err = h.startLoginSession(ctx, tx, user.ID, convert.ValueOrZero(request.Body.DeviceName))
		return err
	})
	return api.LogIn200JSONResponse(tokens), err
}

// LogOut revokes the caller's login session.
func (h Handler) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	caller := principal.FromContext(ctx)
	if err := db.New(h.Pool).DeleteLoginSession(ctx, caller.LoginSessionID); err != nil {
		return nil, fmt.Errorf("delete login session: %w", err)
	}
	h.Live.Revalidate(caller.UserID)
	return api.LogOut204Response{}, nil
}

// CreateUser inserts an account that has accepted the current terms.
func CreateUser(ctx context.Context, tx pgx.Tx, now time.Time, email, passwordHash, nickname string) (uuid.UUID, error) {
	userID, err := db.New(tx).CreateUser(ctx, db.CreateUserParams{
		Email: normalizeEmail(email), PasswordHash: passwordHash, Nickname: strings.TrimSpace(nickname),
		TermsVersion: TermsVersion, Now: now,
	})
	if postgres.IsViolation(err, "users_email_key") {
		return uuid.Nil, apperror.Invalid("email", "email_taken", "an account with this email exists")
	}
	return userID, err
}

func (h Handler) consumeLimits(ctx context.Context, rule ratelimit.Rule, email string) error {
	if err := h.Limiter.Consume(ctx, addressLimit, principal.FromContext(ctx).ClientIP); err != nil {
		return err
	}
	return h.Limiter.Consume(ctx, rule, email)
}

func normalizeEmail(email string) string { return strings.ToLower(strings.TrimSpace(email)) }
