package memberships

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/memberships/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/units"
)

// The per-address limit is high because mobile carriers put many users behind one address.
var (
	redemptionLimit        = ratelimit.Rule{Name: "invitation_redemption", Limit: 10, Window: time.Hour}
	redemptionAddressLimit = ratelimit.Rule{Name: "invitation_address", Limit: 1000, Window: time.Hour}
	errInvalidInvitation   = apperror.Invalid("code", "invalid_invitation", "code is unknown, used or expired")
)

// RedeemInvitation verifies the caller at once, replacing an open request. A refusal leaves the code unused.
func (h Handler) RedeemInvitation(ctx context.Context, request api.RedeemInvitationRequestObject) (api.RedeemInvitationResponseObject, error) {
	caller := principal.FromContext(ctx)
	if err := h.Limiter.Consume(ctx, redemptionLimit, caller.UserID.String()); err != nil {
		return nil, err
	}
	if err := h.Limiter.Consume(ctx, redemptionAddressLimit, caller.ClientIP); err != nil {
		return nil, err
	}
	return api.RedeemInvitation204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		invitation, err := h.consumeInvitation(ctx, tx, hashCode(request.Body.Code))
		if err != nil {
			return err
		}
		return h.joinByInvitation(ctx, tx, invitation, *request.Body)
	})
}

func (h Handler) consumeInvitation(ctx context.Context, tx pgx.Tx, codeHash []byte) (db.GetInvitationRow, error) {
	invitation, err := h.findInvitation(ctx, tx, codeHash)
	if err != nil {
		return invitation, err
	}
	if invitation.UnitID != nil {
		// Settling the unit can end or promote the invited household.
		if err := h.MoveOuts.SettleUnit(ctx, tx, *invitation.UnitID); err != nil {
			return invitation, err
		}
		if invitation, err = h.findInvitation(ctx, tx, codeHash); err != nil {
			return invitation, err
		}
	}
	rowCount, err := db.New(tx).ConsumeInvitation(ctx, codeHash)
	if err == nil && rowCount == 0 {
		return invitation, errInvalidInvitation
	}
	return invitation, err
}

func (h Handler) findInvitation(ctx context.Context, tx pgx.Tx, codeHash []byte) (db.GetInvitationRow, error) {
	invitation, err := db.New(tx).GetInvitation(ctx, db.GetInvitationParams{CodeHash: codeHash, Now: h.Clock.Now()})
	if postgres.IsNoRows(err) {
		return invitation, errInvalidInvitation
	}
	return invitation, err
}

func (h Handler) joinByInvitation(ctx context.Context, tx pgx.Tx, invitation db.GetInvitationRow, input api.InvitationRedemption) error {
	params := db.CreateMembershipParams{
		ComplexID: invitation.ComplexID, UserID: principal.FromContext(ctx).UserID, Role: invitation.Role, Status: "verified", UnitID: invitation.UnitID,
		Name: strings.TrimSpace(input.Name), Phone: input.Phone, DeclaredRelation: getDeclaredRelation(input.Relation), Now: h.Clock.Now(),
	}
	isResident := invitation.UnitID != nil
	if isResident {
		params.Status = "pending" // admitMember verifies it together with its household.
	}
	id, err := h.createMembership(ctx, tx, []string{"pending", "rejected"}, params)
	if err != nil {
		return err
	}
	if !isResident {
		// The caller was authenticated before this membership existed.
		staffContext := principal.NewContext(ctx, principal.Principal{MembershipID: id})
		return audit.Record(staffContext, tx, params.Now, invitation.Role+"_joined", "")
	}
	household, err := db.New(tx).GetUnitHousehold(ctx, db.GetUnitHouseholdParams{UnitID: *invitation.UnitID, Status: *invitation.HouseholdStatus})
	if err != nil {
		return fmt.Errorf("query household of invitation %s: %w", invitation.ID, err)
	}
	if input.MoveInMonth != nil && household.MoveInDate == nil {
		if err := h.fillMoveInMonth(ctx, tx, household, *input.MoveInMonth); err != nil {
			return err
		}
	}
	return h.admitMember(ctx, tx, joiningMember{membershipID: id, userID: params.UserID, name: params.Name}, household)
}

func (h Handler) fillMoveInMonth(ctx context.Context, tx pgx.Tx, household db.GetUnitHouseholdRow, month string) error {
	location, err := dates.LoadLocation(household.Timezone)
	if err != nil {
		return err
	}
	date, err := units.ParseMoveInMonth("moveInMonth", month, dates.GetLocalDate(h.Clock.Now(), location))
	if err != nil {
		return err
	}
	_, err = units.FillMoveInDate(ctx, tx, household.ID, date)
	return err
}
