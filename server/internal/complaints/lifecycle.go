package complaints

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/backend"
	"madang/server/internal/complaints/db"
	"madang/server/internal/media"
)

const closedComplaintRetentionYears = 3

// TransferToSuccessor keeps a family's complaints with it when it moves to another unit.
// After a move-out they stay with the ended household, so only managers can read them.
func TransferToSuccessor(ctx context.Context, tx pgx.Tx, household backend.EndedHousehold) error {
	if household.SuccessorID == nil {
		return nil
	}
	complaints, err := db.New(tx).TransferComplaints(ctx, db.TransferComplaintsParams{HouseholdID: household.HouseholdID, SuccessorID: *household.SuccessorID})
	if err != nil {
		return fmt.Errorf("transfer complaints of household %s: %w", household.HouseholdID, err)
	}
	for _, complaint := range complaints {
		if err := attachPhotos(ctx, tx, complaint); err != nil {
			return err
		}
	}
	return nil
}

// UnassignMember returns the complaints of a leaving manager to the unassigned queue.
func UnassignMember(ctx context.Context, tx pgx.Tx, membership backend.EndedMembership) error {
	return db.New(tx).UnassignMember(ctx, db.UnassignMemberParams{ComplexID: membership.ComplexID, UserID: membership.UserID})
}

// DeleteClosedComplaints is the retention step for resolved and rejected complaints.
func DeleteClosedComplaints(ctx context.Context, tx pgx.Tx, now time.Time) error {
	ids, err := db.New(tx).DeleteClosedComplaints(ctx, now.AddDate(-closedComplaintRetentionYears, 0, 0))
	if err != nil {
		return fmt.Errorf("delete closed complaints: %w", err)
	}
	for _, id := range ids {
		if err := media.Detach(ctx, tx, media.Owner{Kind: mediaKind, ID: id}); err != nil {
			return err
		}
	}
	return nil
}
