package memberships

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/memberships/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/platform/secret"
)

const staffInvitationLifetime = 7 * 24 * time.Hour

var (
	redemptionLimit = ratelimit.Rule{Name: "invitation_redemption", Limit: 10, Window: time.Hour}
	// Base32 has no 0, 1 or 8, so those are read as the letters that they resemble.
	codeReplacer = strings.NewReplacer("-", "", " ", "", "0", "O", "1", "I", "8", "B")
)

// InviteStaff returns a one-time code of 60 random bits for role, "manager" or "guard". Only its hash is stored.
func InviteStaff(ctx context.Context, tx pgx.Tx, now time.Time, complexID uuid.UUID, role string) (string, error) {
	characters := rand.Text()
	code := characters[0:4] + "-" + characters[4:8] + "-" + characters[8:12]
	err := db.New(tx).CreateInvitation(ctx, db.CreateInvitationParams{
		ComplexID: complexID, CodeHash: hashCode(code), Role: role, ExpiresAt: now.Add(staffInvitationLifetime), Now: now,
	})
	if err != nil {
		return "", fmt.Errorf("create %s invitation for complex %s: %w", role, complexID, err)
	}
	return code, nil
}

// RedeemInvitation verifies the caller at once, replacing an open request.
func (h Handler) RedeemInvitation(ctx context.Context, request api.RedeemInvitationRequestObject) (api.RedeemInvitationResponseObject, error) {
	caller, input, now := principal.FromContext(ctx), request.Body, h.Clock.Now()
	if err := h.Limiter.Consume(ctx, redemptionLimit, caller.UserID.String()); err != nil {
		return nil, err
	}
	return api.RedeemInvitation204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		invitation, err := db.New(tx).ConsumeInvitation(ctx, db.ConsumeInvitationParams{CodeHash: hashCode(input.Code), Now: now})
		if postgres.IsNoRows(err) {
			return apperror.Invalid("code", "invalid_invitation", "code is unknown, used or expired")
		}
		if err != nil {
			return fmt.Errorf("consume invitation: %w", err)
		}
		return h.createMembership(ctx, tx, []string{"pending", "rejected"}, db.CreateMembershipParams{
			ComplexID: invitation.ComplexID, UserID: caller.UserID, Role: invitation.Role, Status: "verified",
			Name: strings.TrimSpace(input.Name), Phone: input.Phone, Now: now,
		})
	})
}

func hashCode(code string) []byte { return secret.Hash(codeReplacer.Replace(strings.ToUpper(code))) }
