package memberships

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/memberships/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

const staffInvitationLifetime = 7 * 24 * time.Hour

var staffInvitationLimit = ratelimit.Rule{Name: "staff_invitation", Limit: 100, Window: 24 * time.Hour}

// InviteStaff returns a one-time code for role, "manager" or "guard".
// The code of a manager in ctx stops working when that manager leaves.
func InviteStaff(ctx context.Context, tx pgx.Tx, now time.Time, complexID uuid.UUID, role string) (string, error) {
	code := generateCode()
	params := db.CreateStaffInvitationParams{ComplexID: complexID, CodeHash: hashCode(code), Role: role, ExpiresAt: now.Add(staffInvitationLifetime), Now: now}
	if caller := principal.FromContext(ctx); caller.Access == principal.Manager {
		params.CreatedBy = &caller.UserID
	}
	if err := db.New(tx).CreateStaffInvitation(ctx, params); err != nil {
		return "", fmt.Errorf("create %s invitation for complex %s: %w", role, complexID, err)
	}
	return code, nil
}

// InviteStaffMember issues a code for a manager or a guard.
func (h Handler) InviteStaffMember(ctx context.Context, request api.InviteStaffMemberRequestObject) (api.InviteStaffMemberResponseObject, error) {
	complexID, now, role := principal.FromContext(ctx).ComplexID, h.Clock.Now(), request.Body.Role
	if err := h.Limiter.Consume(ctx, staffInvitationLimit, complexID.String()); err != nil {
		return nil, err
	}
	issued := api.InviteStaffMember201JSONResponse{Role: role, ExpiresAt: now.Add(staffInvitationLifetime)}
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		if issued.Code, err = InviteStaff(ctx, tx, now, complexID, string(role)); err != nil {
			return err
		}
		h.publishMemberChange(tx, complexID)
		return audit.Record(ctx, tx, now, string(role)+"_invited", "")
	})
	return issued, err
}

// RevokeStaffInvitation deletes an unused staff code.
func (h Handler) RevokeStaffInvitation(ctx context.Context, request api.RevokeStaffInvitationRequestObject) (api.RevokeStaffInvitationResponseObject, error) {
	complexID := principal.FromContext(ctx).ComplexID
	return api.RevokeStaffInvitation204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		role, err := db.New(tx).DeleteStaffInvitation(ctx, db.DeleteStaffInvitationParams{ComplexID: complexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "invitation", request.ID)
		}
		h.publishMemberChange(tx, complexID)
		return audit.Record(ctx, tx, h.Clock.Now(), role+"_invitation_revoked", "")
	})
}

// GetStaff returns the managers, then the guards, and the invitations that can still be used.
func (h Handler) GetStaff(ctx context.Context, _ api.GetStaffRequestObject) (api.GetStaffResponseObject, error) {
	queries, complexID := db.New(h.Pool), principal.FromContext(ctx).ComplexID
	members, err := queries.ListStaffMembers(ctx, complexID)
	if err != nil {
		return nil, fmt.Errorf("list staff: %w", err)
	}
	invitations, err := queries.ListStaffInvitations(ctx, db.ListStaffInvitationsParams{ComplexID: complexID, Now: h.Clock.Now()})
	return api.GetStaff200JSONResponse{
		Members: convert.Slice(members, func(row db.ListStaffMembersRow) api.StaffMember {
			return api.StaffMember{ID: row.ID, Role: api.StaffRole(row.Role), Name: row.Name, Phone: row.Phone}
		}),
		Invitations: convert.Slice(invitations, func(row db.ListStaffInvitationsRow) api.StaffInvitation {
			return api.StaffInvitation{ID: row.ID, Role: api.StaffRole(row.Role), CreatedAt: row.CreatedAt, ExpiresAt: row.ExpiresAt}
		}),
	}, err
}
