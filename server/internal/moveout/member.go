package moveout

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/moveout/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// EndOwnMembership ends the caller's membership now.
func (h Handler) EndOwnMembership(ctx context.Context, _ api.EndOwnMembershipRequestObject) (api.EndOwnMembershipResponseObject, error) {
	return api.EndOwnMembership204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		return h.EndMembershipOfUser(ctx, tx, principal.FromContext(ctx).UserID)
	})
}

// MoveOutMember ends one resident's membership now or on a date. The household continues.
func (h Handler) MoveOutMember(ctx context.Context, request api.MoveOutMemberRequestObject) (api.MoveOutMemberResponseObject, error) {
	return api.MoveOutMember204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		unit, member, err := h.lockResident(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		date, err := parseMoveOutDate(request.Body, unit.today)
		if err != nil {
			return err
		}
		if date.Equal(unit.today) {
			err = h.endMemberships(ctx, tx, []uuid.UUID{member.ID})
		} else {
			err = h.scheduleMembershipEnd(ctx, tx, unit, member, &date)
		}
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "member_moved_out", member.Name+" · "+unit.formatAuditSubject(date))
	})
}

// CancelMemberMoveOut removes a member's own end date. The household's move-out date still applies.
func (h Handler) CancelMemberMoveOut(ctx context.Context, request api.CancelMemberMoveOutRequestObject) (api.CancelMemberMoveOutResponseObject, error) {
	return api.CancelMemberMoveOut204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		unit, member, err := h.lockResident(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := h.scheduleMembershipEnd(ctx, tx, unit, member, nil); err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "move_out_cancelled", member.Name+" · "+unit.address)
	})
}

// RemoveStaffMember ends the membership of a guard or manager, who can be the caller.
func (h Handler) RemoveStaffMember(ctx context.Context, request api.RemoveStaffMemberRequestObject) (api.RemoveStaffMemberResponseObject, error) {
	return api.RemoveStaffMember204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		member, err := findMembership(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if member.Role == "resident" {
			return apperror.NotFound("staff member", request.ID)
		}
		if err := h.endStaffMembership(ctx, tx, principal.FromContext(ctx).ComplexID, member.ID); err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), member.Role+"_removed", member.Name)
	})
}

// EndMembershipOfUser ends the user's verified membership, if there is one. It refuses the last manager of a complex.
func (h Handler) EndMembershipOfUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	membership, err := db.New(tx).GetVerifiedMembershipOfUser(ctx, userID)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("query membership of user %s: %w", userID, err)
	}
	if membership.UnitID == nil {
		return h.endStaffMembership(ctx, tx, membership.ComplexID, membership.ID)
	}
	if err := h.SettleUnit(ctx, tx, *membership.UnitID); err != nil {
		return err
	}
	return h.endMemberships(ctx, tx, []uuid.UUID{membership.ID})
}

// endStaffMembership locks the complex, so that two managers cannot remove each other at once.
func (h Handler) endStaffMembership(ctx context.Context, tx pgx.Tx, complexID, id uuid.UUID) error {
	queries := db.New(tx)
	if err := queries.LockComplex(ctx, complexID); err != nil {
		return fmt.Errorf("lock complex %s: %w", complexID, err)
	}
	isLastManager, err := queries.IsLastManager(ctx, db.IsLastManagerParams{ComplexID: complexID, ID: id})
	if err != nil {
		return fmt.Errorf("query managers of complex %s: %w", complexID, err)
	}
	if isLastManager {
		return apperror.Conflict("last_manager", "membership %s is the only manager of complex %s", id, complexID)
	}
	return h.endMemberships(ctx, tx, []uuid.UUID{id})
}

func (h Handler) scheduleMembershipEnd(ctx context.Context, tx pgx.Tx, unit lockedUnit, member db.GetVerifiedMembershipRow, date *time.Time) error {
	household, err := findHousehold(ctx, tx, *member.HouseholdID)
	if err != nil {
		return err
	}
	h.publishMemberChange(tx, unit.complexID, household.ID)
	return db.New(tx).SetMembershipEnd(ctx, db.SetMembershipEndParams{ID: member.ID, EndsAt: unit.getEndTime(getEarlierDate(date, household.MoveOutDate))})
}

// lockResident returns a verified resident of the caller's complex, as it is after its unit is locked.
func (h Handler) lockResident(ctx context.Context, tx pgx.Tx, id uuid.UUID) (lockedUnit, db.GetVerifiedMembershipRow, error) {
	member, err := findMembership(ctx, tx, id)
	if err != nil {
		return lockedUnit{}, member, err
	}
	if member.UnitID == nil {
		return lockedUnit{}, member, apperror.NotFound("resident", id)
	}
	unit, err := h.lockAndSettleUnit(ctx, tx, *member.UnitID)
	if err != nil {
		return unit, member, err
	}
	member, err = findMembership(ctx, tx, id)
	return unit, member, err
}

func findMembership(ctx context.Context, tx pgx.Tx, id uuid.UUID) (db.GetVerifiedMembershipRow, error) {
	member, err := db.New(tx).GetVerifiedMembership(ctx, db.GetVerifiedMembershipParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return member, postgres.WrapLookupError(err, "membership", id)
	}
	return member, nil
}
