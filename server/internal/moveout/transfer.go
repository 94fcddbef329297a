package moveout

import (
	"bytes"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/moveout/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/principal"
	"madang/server/internal/units"
)

// TransferHousehold moves a current household to a unit without members. Both units start a new household today.
func (h Handler) TransferHousehold(ctx context.Context, request api.TransferHouseholdRequestObject) (api.TransferHouseholdResponseObject, error) {
	return api.TransferHousehold204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		household, err := findHousehold(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		destination, err := units.FindByAddress(ctx, tx, principal.FromContext(ctx).ComplexID, request.Body.Building, request.Body.Number)
		if err != nil {
			return err
		}
		if destination.ID == household.UnitID {
			return apperror.Invalid("number", "same_unit", "household %s already occupies unit %s", household.ID, destination.ID)
		}
		source, target, err := h.lockUnitPair(ctx, tx, household.UnitID, destination.ID)
		if err != nil {
			return err
		}
		households, err := db.New(tx).GetUnitHouseholds(ctx, source.id)
		if err != nil {
			return fmt.Errorf("query households of unit %s: %w", source.id, err)
		}
		if households.CurrentID != household.ID {
			return apperror.Conflict("household_not_moved_in", "household %s is not the current household of its unit", household.ID)
		}
		if err := h.moveHousehold(ctx, tx, households, source, target); err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "household_transferred", source.address+" → "+target.address)
	})
}

func (h Handler) moveHousehold(ctx context.Context, tx pgx.Tx, households db.GetUnitHouseholdsRow, source, target lockedUnit) error {
	successorID, err := h.replaceVacantHousehold(ctx, tx, target)
	if err != nil {
		return err
	}
	userIDs, err := db.New(tx).TransferMembers(ctx, db.TransferMembersParams{
		HouseholdID: households.CurrentID, SuccessorID: successorID, UnitID: target.id, HouseholdEndsAt: source.getEndTime(households.MoveOutDate),
	})
	if err != nil {
		return fmt.Errorf("transfer members of household %s: %w", households.CurrentID, err)
	}
	h.RunAfterCommit(tx, func() { h.Live.Revalidate(userIDs...) })
	ended := backend.EndedHousehold{ComplexID: source.complexID, HouseholdID: households.CurrentID, UnitID: source.id, SuccessorID: &successorID}
	if err := h.closeHousehold(ctx, tx, ended, source.today); err != nil {
		return err
	}
	return h.startNextHousehold(ctx, tx, source, households, source.today)
}

// replaceVacantHousehold ends the memberless household of unit, which can still hold records, and returns a new one.
func (h Handler) replaceVacantHousehold(ctx context.Context, tx pgx.Tx, unit lockedUnit) (uuid.UUID, error) {
	queries := db.New(tx)
	households, err := queries.GetUnitHouseholds(ctx, unit.id)
	if err != nil {
		return uuid.Nil, fmt.Errorf("query households of unit %s: %w", unit.id, err)
	}
	membershipIDs, err := queries.ListHouseholdMembershipIDs(ctx, households.CurrentID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("list members of household %s: %w", households.CurrentID, err)
	}
	if len(membershipIDs) > 0 || households.IncomingID != nil {
		return uuid.Nil, apperror.Conflict("unit_occupied", "unit %s has members or an incoming household", unit.id)
	}
	if err := h.endHousehold(ctx, tx, unit, households.CurrentID, unit.today); err != nil {
		return uuid.Nil, err
	}
	return queries.CreateCurrentHousehold(ctx, db.CreateCurrentHouseholdParams{ComplexID: unit.complexID, UnitID: unit.id, MoveInDate: unit.today})
}

// lockUnitPair locks in id order, so that two opposite transfers cannot deadlock.
func (h Handler) lockUnitPair(ctx context.Context, tx pgx.Tx, firstID, secondID uuid.UUID) (first, second lockedUnit, err error) {
	if bytes.Compare(firstID[:], secondID[:]) > 0 {
		second, first, err = h.lockUnitPair(ctx, tx, secondID, firstID)
		return first, second, err
	}
	if first, err = h.lockAndSettleUnit(ctx, tx, firstID); err != nil {
		return first, second, err
	}
	second, err = h.lockAndSettleUnit(ctx, tx, secondID)
	return first, second, err
}
