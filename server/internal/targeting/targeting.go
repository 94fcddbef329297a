// Package targeting validates the buildings and the time that a notice or a broadcast is addressed to.
package targeting

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/targeting/db"
)

// ResolveBuildings returns buildings sorted and without duplicates, never nil. An unknown name is a field error.
func ResolveBuildings(ctx context.Context, querier postgres.Querier, complexID uuid.UUID, buildings []string) ([]string, error) {
	known, err := db.New(querier).ListKnownBuildings(ctx, db.ListKnownBuildingsParams{ComplexID: complexID, Buildings: buildings})
	if err != nil {
		return nil, fmt.Errorf("query buildings of complex %s: %w", complexID, err)
	}
	for _, building := range buildings {
		if !slices.Contains(known, building) {
			return nil, apperror.Invalid("buildings", "unknown_addressed_building", "the complex has no building %q", building)
		}
	}
	return append([]string{}, known...), nil
}

// ResolveTime returns now when scheduledAt is nil. Otherwise scheduledAt, the value of field, must be within the next year.
func ResolveTime(field string, scheduledAt *time.Time, now time.Time) (time.Time, error) {
	if scheduledAt == nil {
		return now, nil
	}
	if !scheduledAt.After(now) || scheduledAt.After(now.AddDate(1, 0, 0)) {
		return time.Time{}, apperror.Invalid(field, "invalid_schedule_time", "%s is %s, expected a time within the next year",
			field, scheduledAt.Format(time.RFC3339))
	}
	return *scheduledAt, nil
}
