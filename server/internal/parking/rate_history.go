package parking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/parking/db"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// archiveRates keeps the complex's rules for the months that have ended. Call it before they change.
func archiveRates(ctx context.Context, queries *db.Queries, now time.Time) error {
	caller := principal.FromContext(ctx)
	settings, err := loadSettings(ctx, queries)
	if err != nil {
		return err
	}
	err = queries.SavePastRates(ctx, db.SavePastRatesParams{
		ComplexID: caller.ComplexID, LastMonth: getPreviousMonth(now, caller.Location),
		Allowance: settings.Allowance, ExtraVehicleFee: settings.ExtraVehicleFee, FeeTiers: settings.FeeTiers,
	})
	if err != nil {
		return fmt.Errorf("save past parking rates: %w", err)
	}
	return nil
}

// archiveTerms keeps a household's unit and own terms for the months that have ended. Call it before either changes.
func archiveTerms(ctx context.Context, queries *db.Queries, householdID uuid.UUID, now time.Time) error {
	lastMonth := getPreviousMonth(now, principal.FromContext(ctx).Location)
	if err := queries.SavePastTerms(ctx, db.SavePastTermsParams{HouseholdID: householdID, LastMonth: lastMonth}); err != nil {
		return fmt.Errorf("save past parking terms of household %s: %w", householdID, err)
	}
	return nil
}

// loadMonthRates returns the fee rules of the caller's complex at the end of month, or now for the current month.
func loadMonthRates(ctx context.Context, queries *db.Queries, month time.Time) (db.ParkingSetting, error) {
	past, err := queries.GetPastRates(ctx, db.GetPastRatesParams{ComplexID: principal.FromContext(ctx).ComplexID, Month: month})
	if postgres.IsNoRows(err) {
		return loadSettings(ctx, queries)
	}
	if err != nil {
		return db.ParkingSetting{}, fmt.Errorf("query past parking rates: %w", err)
	}
	return db.ParkingSetting{Allowance: past.Allowance, ExtraVehicleFee: past.ExtraVehicleFee, FeeTiers: past.FeeTiers}, nil
}

// loadPastTerms returns, by household id, the terms at the end of month that have been replaced since.
func loadPastTerms(ctx context.Context, queries *db.Queries, month time.Time) (map[uuid.UUID]db.ListPastTermsRow, error) {
	rows, err := queries.ListPastTerms(ctx, db.ListPastTermsParams{ComplexID: principal.FromContext(ctx).ComplexID, Month: month})
	if err != nil {
		return nil, fmt.Errorf("list past parking terms: %w", err)
	}
	terms := make(map[uuid.UUID]db.ListPastTermsRow, len(rows))
	for _, row := range rows {
		terms[row.HouseholdID] = row
	}
	return terms, nil
}

func getPreviousMonth(now time.Time, location *time.Location) time.Time {
	return getFirstOfMonth(dates.GetLocalDate(now, location)).AddDate(0, -1, 0)
}
