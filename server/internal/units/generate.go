// Package units manages the permanent units of a complex.
package units

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/units/db"
)

const maxGeneratedUnits = 30_000

// Grid describes units as buildings × floors × line numbers. Floors and line numbers start at 1.
type Grid struct {
	Buildings  []string
	FloorCount int
	LineCount  int
}

// Generate creates the missing units of grid, each with an empty household, and returns their count.
func Generate(ctx context.Context, tx pgx.Tx, complexID uuid.UUID, grid Grid) (int, error) {
	if grid.FloorCount < 1 || grid.FloorCount > 99 || grid.LineCount < 1 || grid.LineCount > 99 {
		return 0, apperror.Invalid("floorCount", "invalid_request", "floorCount %d and lineCount %d must be from 1 to 99", grid.FloorCount, grid.LineCount)
	}
	if unitCount := len(grid.Buildings) * grid.FloorCount * grid.LineCount; unitCount > maxGeneratedUnits {
		return 0, apperror.Invalid("buildings", "too_many_units", "grid has %d units, expected at most %d", unitCount, maxGeneratedUnits)
	}
	buildings := make([]string, len(grid.Buildings))
	for index, text := range grid.Buildings {
		building, err := unitname.ParseBuilding(text)
		if err != nil {
			return 0, apperror.Invalid("buildings", "invalid_building", "%v", err)
		}
		buildings[index] = building
	}
	// The lock orders this with imports, which choose the ids of the units that they find missing.
	if err := db.New(tx).LockComplex(ctx, complexID); err != nil {
		return 0, fmt.Errorf("lock complex %s: %w", complexID, err)
	}
	createdCount, err := db.New(tx).CreateUnits(ctx, db.CreateUnitsParams{
		ComplexID: complexID, Buildings: buildings, FloorCount: grid.FloorCount, LineCount: grid.LineCount,
	})
	if err != nil {
		return 0, fmt.Errorf("create units: %w", err)
	}
	return int(createdCount), nil
}
