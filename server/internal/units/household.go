package units

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/units/db"
)

// EarliestMoveInDate precedes Korea's first apartment complexes.
var EarliestMoveInDate = time.Date(1950, time.January, 1, 0, 0, 0, 0, time.UTC)

// GetUnit returns a unit with its current and incoming household.
func (h Handler) GetUnit(ctx context.Context, request api.GetUnitRequestObject) (api.GetUnitResponseObject, error) {
	unit, err := h.loadUnit(ctx, request.ID)
	return api.GetUnit200JSONResponse(unit), err
}

// GetOwnHousehold returns the caller's household, without phone numbers and without the unit's other household.
func (h Handler) GetOwnHousehold(ctx context.Context, _ api.GetOwnHouseholdRequestObject) (api.GetOwnHouseholdResponseObject, error) {
	caller := principal.FromContext(ctx)
	unit, err := h.loadUnit(ctx, caller.UnitID)
	if err != nil {
		return nil, err
	}
	index := slices.IndexFunc(unit.Households, func(household api.UnitHousehold) bool { return household.ID == caller.HouseholdID })
	if index < 0 {
		return nil, apperror.NotFound("household", caller.HouseholdID)
	}
	household := unit.Households[index]
	for memberIndex := range household.Members {
		household.Members[memberIndex].Phone = nil
	}
	return api.GetOwnHousehold200JSONResponse{Area: unit.Area, Household: household}, nil
}

// DeclareMoveInMonth stores the first day of the month, unless the household has a move-in date.
func (h Handler) DeclareMoveInMonth(ctx context.Context, request api.DeclareMoveInMonthRequestObject) (api.DeclareMoveInMonthResponseObject, error) {
	caller := principal.FromContext(ctx)
	date, err := ParseMoveInMonth("month", request.Body.Month, dates.GetLocalDate(h.Clock.Now(), caller.Location))
	if err != nil {
		return nil, err
	}
	return api.DeclareMoveInMonth204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		isFilled, err := FillMoveInDate(ctx, tx, caller.HouseholdID, date)
		if err == nil && !isFilled {
			return apperror.Conflict("move_in_date_exists", "household %s has a move-in date, which only a manager can change", caller.HouseholdID)
		}
		h.PublishAfterCommit(tx, principal.Audience{ComplexID: caller.ComplexID, HouseholdIDs: []uuid.UUID{caller.HouseholdID}}, "household")
		return err
	})
}

// ParseMoveInMonth returns the first day of a YYYY-MM month that begins by latestDate. A refusal names field.
func ParseMoveInMonth(field, month string, latestDate time.Time) (time.Time, error) {
	date, err := dates.ParseMonth(month)
	if err != nil || date.Before(EarliestMoveInDate) || date.After(latestDate) {
		return date, apperror.Invalid(field, "invalid_move_in_month", "%s %q must be from 1950-01 to %s", field, month, latestDate.Format("2006-01"))
	}
	return date, nil
}

// FillMoveInDate sets the move-in date of a household that has none, and reports whether it did.
func FillMoveInDate(ctx context.Context, tx pgx.Tx, householdID uuid.UUID, date time.Time) (bool, error) {
	rowCount, err := db.New(tx).FillMoveInDate(ctx, db.FillMoveInDateParams{ID: householdID, MoveInDate: date})
	if err != nil {
		return false, fmt.Errorf("set move-in date of household %s: %w", householdID, err)
	}
	return rowCount > 0, nil
}

// LoadHouseholds returns the current and the incoming household of a unit, with their members.
func LoadHouseholds(ctx context.Context, querier postgres.Querier, unitID uuid.UUID) ([]api.UnitHousehold, error) {
	queries := db.New(querier)
	households, err := queries.ListUnitHouseholds(ctx, unitID)
	if err != nil {
		return nil, fmt.Errorf("list households of unit %s: %w", unitID, err)
	}
	members, err := queries.ListUnitMembers(ctx, unitID)
	if err != nil {
		return nil, fmt.Errorf("list members of unit %s: %w", unitID, err)
	}
	return convert.Slice(households, func(row db.ListUnitHouseholdsRow) api.UnitHousehold { return toHousehold(row, members) }), nil
}

func (h Handler) loadUnit(ctx context.Context, id uuid.UUID) (api.UnitDetail, error) {
	row, err := db.New(h.Pool).GetUnit(ctx, db.GetUnitParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return api.UnitDetail{}, postgres.WrapLookupError(err, "unit", id)
	}
	unit := api.UnitDetail{ID: id, Building: row.Building, Number: row.Number, Floor: row.Floor, LineNumber: row.LineNumber, Area: row.Area, Active: row.Active}
	unit.Households, err = LoadHouseholds(ctx, h.Pool, id)
	return unit, err
}

func toHousehold(row db.ListUnitHouseholdsRow, unitMembers []db.ListUnitMembersRow) api.UnitHousehold {
	household := api.UnitHousehold{
		ID: row.ID, Status: api.HouseholdStatus(row.Status), MoveInDate: dates.ToAPI(row.MoveInDate), MoveOutDate: dates.ToAPI(row.MoveOutDate),
		HadMembers: row.HadMembers, Members: []api.HouseholdMember{},
	}
	for _, member := range unitMembers {
		if *member.HouseholdID == row.ID {
			household.Members = append(household.Members, api.HouseholdMember{
				ID: member.ID, Name: member.Name, Phone: &member.Phone, PhotoURL: member.PhotoURL,
				Relation: api.MemberRelation(member.Relation), RelationConfirmed: member.RelationConfirmed, EndsAt: member.EndsAt,
			})
		}
	}
	return household
}
