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

// MoveOutHousehold ends a household now or on a date. An incoming household can only be ended now.
func (h Handler) MoveOutHousehold(ctx context.Context, request api.MoveOutHouseholdRequestObject) (api.MoveOutHouseholdResponseObject, error) {
	return api.MoveOutHousehold204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		unit, household, err := h.lockHousehold(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		date, err := parseMoveOutDate(request.Body, unit.today)
		if err != nil {
			return err
		}
		switch {
		case household.Status == "current":
			err = h.changeMoveOutDate(ctx, tx, unit, &date)
		case date.Equal(unit.today):
			err = h.endHousehold(ctx, tx, unit, household.ID, date)
		default:
			err = apperror.Conflict("household_not_moved_in", "household %s is incoming and can only be ended today", household.ID)
		}
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "household_moved_out", unit.formatAuditSubject(date))
	})
}

// CancelHouseholdMoveOut removes a move-out date that has not arrived.
func (h Handler) CancelHouseholdMoveOut(ctx context.Context, request api.CancelHouseholdMoveOutRequestObject) (api.CancelHouseholdMoveOutResponseObject, error) {
	return api.CancelHouseholdMoveOut204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		unit, household, err := h.lockHousehold(ctx, tx, request.ID)
		if err != nil || household.MoveOutDate == nil {
			return err
		}
		if err := h.changeMoveOutDate(ctx, tx, unit, nil); err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "move_out_cancelled", unit.address)
	})
}

// changeMoveOutDate sets the move-out date of the current household, or removes it when date is nil.
func (h Handler) changeMoveOutDate(ctx context.Context, tx pgx.Tx, unit lockedUnit, date *time.Time) error {
	queries := db.New(tx)
	households, err := queries.GetUnitHouseholds(ctx, unit.id)
	if err != nil {
		return fmt.Errorf("query households of unit %s: %w", unit.id, err)
	}
	if households.IncomingDate != nil && (date == nil || date.After(*households.IncomingDate)) {
		return apperror.Conflict("next_household_scheduled", "the next household moves in on %s", households.IncomingDate.Format(time.DateOnly))
	}
	if err := queries.SetMoveOutDate(ctx, db.SetMoveOutDateParams{ID: households.CurrentID, MoveOutDate: date}); err != nil {
		return fmt.Errorf("set move-out date of household %s: %w", households.CurrentID, err)
	}
	if date != nil && !date.After(unit.today) {
		return h.applyDueChanges(ctx, tx, unit)
	}
	h.publishMemberChange(tx, unit.complexID, households.CurrentID)
	return queries.RescheduleMembers(ctx, db.RescheduleMembersParams{
		HouseholdID: households.CurrentID, PreviousEndsAt: unit.getEndTime(households.MoveOutDate), EndsAt: unit.getEndTime(date),
	})
}

// lockHousehold returns a current or incoming household of the caller's complex, as it is after its unit is locked.
func (h Handler) lockHousehold(ctx context.Context, tx pgx.Tx, id uuid.UUID) (lockedUnit, db.GetHouseholdRow, error) {
	household, err := findHousehold(ctx, tx, id)
	if err != nil {
		return lockedUnit{}, household, err
	}
	unit, err := h.lockAndSettleUnit(ctx, tx, household.UnitID)
	if err != nil {
		return unit, household, err
	}
	household, err = findHousehold(ctx, tx, id)
	return unit, household, err
}

func findHousehold(ctx context.Context, tx pgx.Tx, id uuid.UUID) (db.GetHouseholdRow, error) {
	household, err := db.New(tx).GetHousehold(ctx, db.GetHouseholdParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return household, postgres.WrapLookupError(err, "household", id)
	}
	return household, nil
}
