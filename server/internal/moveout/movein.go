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
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/principal"
	"madang/server/internal/units"
)

// ScheduleMoveIn creates the unit's incoming household, and makes the current one leave no later than date.
// A date that has arrived takes effect in tx.
func (h Handler) ScheduleMoveIn(ctx context.Context, tx pgx.Tx, unitID uuid.UUID, date time.Time) error {
	unit, err := h.lockAndSettleUnit(ctx, tx, unitID)
	if err != nil {
		return err
	}
	queries := db.New(tx)
	households, err := queries.GetUnitHouseholds(ctx, unitID)
	if err != nil {
		return fmt.Errorf("query households of unit %s: %w", unitID, err)
	}
	if households.IncomingID != nil {
		return apperror.Conflict("next_household_scheduled", "unit %s already has an incoming household", unitID)
	}
	earliestDate := unit.today.AddDate(0, 0, -maxScheduleDays)
	if households.MoveInDate != nil && households.MoveInDate.After(earliestDate) {
		earliestDate = *households.MoveInDate
	}
	if err := checkMoveInDate("moveInDate", date, earliestDate, unit.today.AddDate(0, 0, maxScheduleDays)); err != nil {
		return err
	}
	if err := queries.CreateIncomingHousehold(ctx, db.CreateIncomingHouseholdParams{ComplexID: unit.complexID, UnitID: unitID, MoveInDate: date}); err != nil {
		return fmt.Errorf("create incoming household of unit %s: %w", unitID, err)
	}
	return h.changeMoveOutDate(ctx, tx, unit, getEarlierDate(households.MoveOutDate, &date))
}

// ChangeMoveInDate corrects the date of a current household, or reschedules an incoming one.
func (h Handler) ChangeMoveInDate(ctx context.Context, request api.ChangeMoveInDateRequestObject) (api.ChangeMoveInDateResponseObject, error) {
	date := request.Body.Date.Time
	return api.ChangeMoveInDate204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		unit, household, err := h.lockHousehold(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if household.Status == "incoming" {
			err = h.rescheduleMoveIn(ctx, tx, unit, date)
		} else if err = checkMoveInDate("date", date, units.EarliestMoveInDate, unit.today); err == nil {
			err = db.New(tx).SetMoveInDate(ctx, db.SetMoveInDateParams{ID: household.ID, MoveInDate: date})
		}
		if err != nil {
			return err
		}
		h.publishMemberChange(tx, unit.complexID, household.ID)
		h.PublishAfterCommit(tx, principal.Audience{ComplexID: unit.complexID, HouseholdIDs: []uuid.UUID{household.ID}}, "fees")
		return audit.Record(ctx, tx, h.Clock.Now(), "move_in_date_changed", unit.formatAuditSubject(date))
	})
}

// rescheduleMoveIn also moves the current household's move-out when it was on the previous move-in date or would follow date.
func (h Handler) rescheduleMoveIn(ctx context.Context, tx pgx.Tx, unit lockedUnit, date time.Time) error {
	if err := checkMoveInDate("date", date, unit.today, unit.today.AddDate(0, 0, maxScheduleDays)); err != nil {
		return err
	}
	queries := db.New(tx)
	households, err := queries.GetUnitHouseholds(ctx, unit.id)
	if err != nil {
		return fmt.Errorf("query households of unit %s: %w", unit.id, err)
	}
	err = queries.SetMoveInDate(ctx, db.SetMoveInDateParams{ID: *households.IncomingID, MoveInDate: date, StartsAt: new(dates.GetStartOfDay(date, unit.location))})
	if err != nil {
		return fmt.Errorf("set move-in date of household %s: %w", *households.IncomingID, err)
	}
	if households.MoveOutDate != nil && households.MoveOutDate.Equal(*households.IncomingDate) {
		return h.changeMoveOutDate(ctx, tx, unit, &date)
	}
	return h.changeMoveOutDate(ctx, tx, unit, getEarlierDate(households.MoveOutDate, &date))
}

func checkMoveInDate(field string, date, earliestDate, latestDate time.Time) error {
	if date.Before(earliestDate) || date.After(latestDate) {
		return apperror.Invalid(field, "invalid_move_in_date", "%s %s must be from %s to %s",
			field, date.Format(time.DateOnly), earliestDate.Format(time.DateOnly), latestDate.Format(time.DateOnly))
	}
	return nil
}
