package facilities

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/facilities/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/tasks"
)

const retentionYears = 2

// BuildSessionReminderTask returns the task that reminds a session's attendees once.
func (h Handler) BuildSessionReminderTask() tasks.RowTask {
	return tasks.RowTask{Name: "session:remind", ListDue: db.New(h.Pool).ListSessionsDueForReminder, Process: h.sendReminder}
}

// ListBookingEvents is the calendar source for the caller's seats.
func (h Handler) ListBookingEvents(ctx context.Context, firstDay, endDay time.Time) ([]api.CalendarEntry, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Resident {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListCalendarBookings(ctx, db.ListCalendarBookingsParams{
		HouseholdID: caller.HouseholdID, UserID: caller.UserID,
		StartTime: dates.GetStartOfDay(firstDay, caller.Location), EndTime: dates.GetStartOfDay(endDay, caller.Location),
	})
	return convert.Slice(rows, func(row db.ListCalendarBookingsRow) api.CalendarEntry {
		return api.CalendarEntry{
			ID: row.ID, Kind: api.CalendarEntryKindBooking, Title: row.Name, StartAt: &row.StartAt,
			Date: types.Date{Time: dates.GetLocalDate(row.StartAt, caller.Location)}, Link: new(historyLink),
		}
	}), err
}

// ReleaseMemberBookings passes the upcoming seats of a leaving member to the waiting lists.
func (h Handler) ReleaseMemberBookings(ctx context.Context, tx pgx.Tx, membership backend.EndedMembership) error {
	return h.releaseUpcomingBookings(ctx, tx, membership.HouseholdID, &membership.UserID)
}

// ReleaseHouseholdBookings releases the seats of a household that moves out. A transfer within the complex keeps them.
func (h Handler) ReleaseHouseholdBookings(ctx context.Context, tx pgx.Tx, household backend.EndedHousehold) error {
	if household.SuccessorID != nil {
		return db.New(tx).TransferBookings(ctx, db.TransferBookingsParams{HouseholdID: household.HouseholdID, SuccessorID: *household.SuccessorID})
	}
	return h.releaseUpcomingBookings(ctx, tx, household.HouseholdID, nil)
}

// DeleteExpired deletes sessions older than two years, with their bookings.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteOldSessions(ctx, now.AddDate(-retentionYears, 0, 0))
}

// releaseUpcomingBookings releases the bookings of userID, or of the whole household for nil.
func (h Handler) releaseUpcomingBookings(ctx context.Context, tx pgx.Tx, householdID uuid.UUID, userID *uuid.UUID) error {
	bookings, err := db.New(tx).ListBookingsToRelease(ctx, db.ListBookingsToReleaseParams{HouseholdID: householdID, UserID: userID, Now: h.Clock.Now()})
	if err != nil {
		return fmt.Errorf("list upcoming bookings of household %s: %w", householdID, err)
	}
	for _, booking := range bookings {
		session, status, err := lockBookingSession(ctx, tx, booking.SessionID, booking.ID)
		if err == nil && status != "cancelled" {
			err = h.releaseBooking(ctx, tx, session, booking.ID, status)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (h Handler) sendReminder(ctx context.Context, sessionID uuid.UUID) error {
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		now := h.Clock.Now()
		session, err := lockSession(ctx, tx, sessionID)
		if err != nil || session.RemindAt == nil || session.RemindAt.After(now) {
			return err
		}
		if err := db.New(tx).ClearReminder(ctx, sessionID); err != nil {
			return fmt.Errorf("clear reminder of session %s: %w", sessionID, err)
		}
		if !session.StartAt.After(now) {
			return nil
		}
		bookingIDs, err := db.New(tx).ListBookedIDs(ctx, sessionID)
		if err != nil {
			return fmt.Errorf("list bookings of session %s: %w", sessionID, err)
		}
		return h.notifyHolders(ctx, tx, session.ComplexID, bookingIDs, session.buildMessage(reminderTitle))
	})
}
