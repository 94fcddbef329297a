package units

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/units/db"
)

// Unit is an active unit with its current household.
type Unit struct {
	ID          uuid.UUID
	Building    string
	Number      string
	HouseholdID uuid.UUID
}

// FindByAddress resolves a building and number as typed. An unknown unit is an error on the field "number".
func FindByAddress(ctx context.Context, querier postgres.Querier, complexID uuid.UUID, building, number string) (Unit, error) {
	building, err := unitname.ParseBuilding(building)
	if err != nil {
		return Unit{}, apperror.Invalid("building", "unknown_unit", "%v", err)
	}
	number, err = unitname.ParseNumber(number)
	if err != nil {
		return Unit{}, apperror.Invalid("number", "unknown_unit", "%v", err)
	}
	row, err := db.New(querier).GetUnitByAddress(ctx, db.GetUnitByAddressParams{ComplexID: complexID, Building: building, Number: number})
	if postgres.IsNoRows(err) {
		return Unit{}, apperror.Invalid("number", "unknown_unit", "the complex has no active unit %s-%s", building, number)
	}
	if err != nil {
		return Unit{}, fmt.Errorf("query unit %s-%s: %w", building, number, err)
	}
	return Unit(row), nil
}
