package parking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/backend"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/principal"
)

const (
	recordRetentionDays = 180
	// Ended registrations and replaced rates are the basis of past charges, so they are kept as long as fee records.
	chargeRetentionYears = 5
)

// EndHouseholdParking ends the registrations and passes of a household that moves out, or hands them to its successor.
func (h Handler) EndHouseholdParking(ctx context.Context, tx pgx.Tx, household backend.EndedHousehold) error {
	queries, now := db.New(tx), h.Clock.Now()
	if household.SuccessorID != nil {
		if err := transferRecords(ctx, queries, household.HouseholdID, *household.SuccessorID, now); err != nil {
			return err
		}
	}
	if err := queries.DeleteHouseholdClaims(ctx, household.HouseholdID); err != nil {
		return fmt.Errorf("delete vehicle claims: %w", err)
	}
	if err := queries.RemoveHouseholdVehicles(ctx, db.RemoveHouseholdVehiclesParams{HouseholdID: household.HouseholdID, Now: now}); err != nil {
		return fmt.Errorf("remove household vehicles: %w", err)
	}
	passes, err := queries.LockUnexpiredHouseholdPasses(ctx, db.LockUnexpiredHouseholdPassesParams{HouseholdID: household.HouseholdID, Now: now})
	if err != nil {
		return fmt.Errorf("lock household passes: %w", err)
	}
	// A scheduled move-out runs in a task, whose context has no caller.
	return h.endPasses(principal.NewContext(ctx, principal.Principal{ComplexID: household.ComplexID}), tx, passes, now)
}

// DeleteExpired removes the gate events, passes, unknown results, ended registrations and replaced rates that are past retention.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteExpiredRecords(ctx, db.DeleteExpiredRecordsParams{
		RecordCutoff: now.AddDate(0, 0, -recordRetentionDays), ChargeCutoff: now.AddDate(-chargeRetentionYears, 0, 0),
	})
}

// transferRecords leaves the charges of the months that have ended with the previous unit. A transfer always has a caller.
func transferRecords(ctx context.Context, queries *db.Queries, householdID, successorID uuid.UUID, now time.Time) error {
	if err := archiveTerms(ctx, queries, householdID, now); err != nil {
		return err
	}
	if err := queries.TransferPastTerms(ctx, db.TransferPastTermsParams{HouseholdID: householdID, SuccessorID: successorID}); err != nil {
		return fmt.Errorf("transfer past parking terms: %w", err)
	}
	if err := queries.TransferVehicles(ctx, db.TransferVehiclesParams{HouseholdID: householdID, SuccessorID: successorID}); err != nil {
		return fmt.Errorf("transfer vehicles: %w", err)
	}
	if err := queries.TransferPasses(ctx, db.TransferPassesParams{HouseholdID: householdID, SuccessorID: successorID}); err != nil {
		return fmt.Errorf("transfer visitor passes: %w", err)
	}
	if err := queries.CopyClaims(ctx, db.CopyClaimsParams{HouseholdID: householdID, SuccessorID: successorID}); err != nil {
		return fmt.Errorf("transfer vehicle claims: %w", err)
	}
	return queries.CopyTerms(ctx, db.CopyTermsParams{HouseholdID: householdID, SuccessorID: successorID})
}
