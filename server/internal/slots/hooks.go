package slots

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/platform/principal"
	"madang/server/internal/slots/db"
)

const retentionYears = 2

// CountPendingSlots is the work queue of requests that wait for a manager.
func (h Handler) CountPendingSlots(ctx context.Context) ([]api.WorkQueue, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Manager {
		return nil, nil
	}
	row, err := db.New(h.Pool).CountPending(ctx, db.CountPendingParams{ComplexID: caller.ComplexID, Today: h.getToday(ctx), Now: h.Clock.Now()})
	queue := api.WorkQueue{Name: "slotApprovals", Count: row.PendingCount}
	if row.PendingCount > 0 {
		queue.OldestAt = &row.OldestAt
	}
	return []api.WorkQueue{queue}, err
}

// ListSlotEvents is the calendar source for approved slots. The move of another household appears
// only as the equipment that it reserves: to its own building without a title, and to staff with the building.
func (h Handler) ListSlotEvents(ctx context.Context, firstDay, endDay time.Time) ([]api.CalendarEntry, error) {
	caller := principal.FromContext(ctx)
	if caller.Access == principal.Applicant {
		return nil, nil
	}
	bookings, err := db.New(h.Pool).ListCalendarBookings(ctx, db.ListCalendarBookingsParams{
		ComplexID: caller.ComplexID, HouseholdID: caller.HouseholdID, Building: caller.Building, IsStaff: caller.IsStaff(),
		FirstDay: firstDay, EndDay: endDay,
	})
	if err != nil {
		return nil, fmt.Errorf("list approved slots: %w", err)
	}
	var entries []api.CalendarEntry
	for _, booking := range bookings {
		entry := api.CalendarEntry{ID: booking.ID, Date: types.Date{Time: booking.Date}, Block: new(api.CalendarEntryBlock(booking.Block))}
		if booking.HouseholdID == caller.HouseholdID {
			entry.Kind, entry.Link = api.CalendarEntryKind(booking.Kind), new(bookingsLink)
			entries = append(entries, entry)
			continue
		}
		if caller.IsStaff() {
			entry.Title = booking.Building
		}
		if caller.Access == principal.Manager {
			entry.Link = new(queueLink)
		}
		if booking.Elevator {
			entry.Kind = api.CalendarEntryKindElevator
			entries = append(entries, entry)
		}
		if booking.LadderTruck {
			entry.Kind = api.CalendarEntryKindLadderTruck
			entries = append(entries, entry)
		}
	}
	return entries, nil
}

// ReleaseHouseholdSlots frees the future slots of a household that moves out. A transfer within the complex keeps them.
func (h Handler) ReleaseHouseholdSlots(ctx context.Context, tx pgx.Tx, household backend.EndedHousehold) error {
	if household.SuccessorID != nil {
		return db.New(tx).TransferBookings(ctx, db.TransferBookingsParams{HouseholdID: household.HouseholdID, SuccessorID: *household.SuccessorID})
	}
	return db.New(tx).CancelHouseholdBookings(ctx, db.CancelHouseholdBookingsParams{HouseholdID: household.HouseholdID, Now: h.Clock.Now()})
}

// DeleteExpired deletes requests whose date is more than two years ago.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteOldBookings(ctx, now.AddDate(-retentionYears, 0, 0))
}
