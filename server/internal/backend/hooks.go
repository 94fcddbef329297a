package backend

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
)

// Hooks lists each feature's part in the operations that span features. Package app fills it at startup.
type Hooks struct {
	// MembershipEnd runs in the transaction that ends a verified membership, also for each member of an ending household.
	MembershipEnd []func(ctx context.Context, tx pgx.Tx, membership EndedMembership) error
	// HouseholdEnd runs in the move-out transaction, after MembershipEnd.
	HouseholdEnd []func(ctx context.Context, tx pgx.Tx, household EndedHousehold) error
	// AccountDeletion runs after MembershipEnd and before the users row is deleted.
	AccountDeletion []func(ctx context.Context, tx pgx.Tx, account DeletedAccount) error
	// Retention runs daily, each function in its own transaction.
	Retention []func(ctx context.Context, tx pgx.Tx, now time.Time) error
	// WorkQueues count what waits for the staff member in ctx. A queue that the caller may not see is omitted.
	WorkQueues []func(ctx context.Context) ([]api.WorkQueue, error)
	// CalendarSources return the entries of the caller in ctx with firstDay <= date < endDay.
	CalendarSources []func(ctx context.Context, firstDay, endDay time.Time) ([]api.CalendarEntry, error)
}

// EndedMembership identifies a membership that is ending. HouseholdID is zero for staff.
type EndedMembership struct {
	ComplexID   uuid.UUID
	HouseholdID uuid.UUID
	UserID      uuid.UUID
}

// EndedHousehold identifies a household that leaves its unit.
type EndedHousehold struct {
	ComplexID   uuid.UUID
	HouseholdID uuid.UUID
	UnitID      uuid.UUID
	// SuccessorID is set when the family moves to another unit of the complex. It is their household there,
	// which takes over the family's records. Their memberships continue, so MembershipEnd does not run.
	SuccessorID *uuid.UUID
}

// DeletedAccount identifies an account that is being deleted.
type DeletedAccount struct {
	UserID uuid.UUID
	// DeleteContent is the user's choice to delete posts instead of leaving them as "former resident".
	DeleteContent bool
}
