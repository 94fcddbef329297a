package facilities

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/facilities/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
)

// ListFacilityBookings returns one page of the caller's upcoming or past bookings.
func (h Handler) ListFacilityBookings(ctx context.Context, request api.ListFacilityBookingsRequestObject) (api.ListFacilityBookingsResponseObject, error) {
	caller, now := principal.FromContext(ctx), h.Clock.Now()
	startKey, listBookings := pagination.Ascending, db.New(h.Pool).ListUpcomingBookings
	if request.Params.Period == api.ListFacilityBookingsParamsPeriodPast {
		startKey, listBookings = pagination.Descending, h.listPastBookings
	}
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, startKey)
	if err != nil {
		return nil, err
	}
	rows, err := listBookings(ctx, db.ListUpcomingBookingsParams{
		HouseholdID: caller.HouseholdID, UserID: caller.UserID, Now: now, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list %s bookings: %w", request.Params.Period, err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListUpcomingBookingsRow) pagination.Key {
		return pagination.Key{Time: row.StartAt, ID: row.ID}
	})
	items := convert.Slice(rows, func(row db.ListUpcomingBookingsRow) api.FacilityBooking { return toBooking(row, now) })
	return api.ListFacilityBookings200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// CancelFacilityBooking cancels a booking or a waiting entry. The deadline binds residents with a seat only.
func (h Handler) CancelFacilityBooking(ctx context.Context, request api.CancelFacilityBookingRequestObject) (api.CancelFacilityBookingResponseObject, error) {
	isManager, now := principal.FromContext(ctx).Access == principal.Manager, h.Clock.Now()
	booking, err := h.findBooking(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.CancelFacilityBooking204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		session, status, err := lockBookingSession(ctx, tx, booking.SessionID, booking.ID)
		if err != nil || status == "cancelled" {
			return err
		}
		if deadline := getCancellationDeadline(session.StartAt); !isManager && status != "waiting" && now.After(deadline) {
			return apperror.Conflict("cancellation_closed", "booking %s was cancellable until %s", booking.ID, deadline.Format(time.RFC3339))
		}
		if !session.StartAt.After(now) {
			return newRefusal("session_started", session.ID)
		}
		if err := h.releaseBooking(ctx, tx, session, booking.ID, status); err != nil || !isManager {
			return err
		}
		if err := h.notifyHolders(ctx, tx, session.ComplexID, []uuid.UUID{booking.ID}, session.buildMessage(cancelledByOfficeTitle)); err != nil {
			return err
		}
		return audit.Record(ctx, tx, now, "booking_cancelled", formatAuditSubject(booking, session))
	})
}

// SetBookingAttendance marks a seat as attended or no-show, or clears the mark.
func (h Handler) SetBookingAttendance(ctx context.Context, request api.SetBookingAttendanceRequestObject) (api.SetBookingAttendanceResponseObject, error) {
	booking, err := h.findBooking(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.SetBookingAttendance204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		session, status, err := lockBookingSession(ctx, tx, booking.SessionID, booking.ID)
		if err != nil {
			return err
		}
		if status == "cancelled" || status == "waiting" {
			return apperror.Conflict("booking_has_no_seat", "booking %s has status %s", booking.ID, status)
		}
		if h.Clock.Now().Before(session.StartAt.Add(-attendanceLeadTime)) {
			return apperror.Conflict("attendance_not_open", "attendance is recorded from %s before the start", attendanceLeadTime)
		}
		if err := db.New(tx).SetBookingStatus(ctx, db.SetBookingStatusParams{ID: booking.ID, Status: string(request.Body.Status)}); err != nil {
			return fmt.Errorf("set attendance of booking %s: %w", booking.ID, err)
		}
		h.PublishAfterCommit(tx, principal.Audience{ComplexID: session.ComplexID, HouseholdIDs: []uuid.UUID{booking.HouseholdID}}, bookingsTopic)
		return audit.Record(ctx, tx, h.Clock.Now(), "attendance_recorded", formatAuditSubject(booking, session))
	})
}

func (h Handler) listPastBookings(ctx context.Context, params db.ListUpcomingBookingsParams) ([]db.ListUpcomingBookingsRow, error) {
	rows, err := db.New(h.Pool).ListPastBookings(ctx, db.ListPastBookingsParams(params))
	return convert.Slice(rows, func(row db.ListPastBookingsRow) db.ListUpcomingBookingsRow { return db.ListUpcomingBookingsRow(row) }), err
}

// findBooking gives a resident their own bookings and those that the office made for their household.
func (h Handler) findBooking(ctx context.Context, id uuid.UUID) (db.GetBookingRow, error) {
	caller := principal.FromContext(ctx)
	booking, err := db.New(h.Pool).GetBooking(ctx, db.GetBookingParams{ComplexID: caller.ComplexID, ID: id})
	if err != nil {
		return booking, postgres.WrapLookupError(err, "booking", id)
	}
	isHolder := booking.HouseholdID == caller.HouseholdID && (booking.UserID == nil || *booking.UserID == caller.UserID)
	if !isHolder && caller.Access != principal.Manager {
		return booking, apperror.NotFound("booking", id)
	}
	return booking, nil
}

func formatAuditSubject(booking db.GetBookingRow, session lockedSession) string {
	return unitname.FormatAddress(booking.Building, booking.Number) + " · " + session.formatLabel().Korean
}

func toBooking(row db.ListUpcomingBookingsRow, now time.Time) api.FacilityBooking {
	status := toBookingStatus(row.Status, row.StartAt, now)
	return api.FacilityBooking{
		ID: row.ID, FacilityID: row.FacilityID, FacilityName: row.FacilityName, Location: row.Location, Status: status, ByOffice: row.UserID == nil,
		StartAt: row.StartAt, EndAt: row.EndAt, CancellableUntil: getCancellationDeadline(row.StartAt),
		WaitlistPosition: toWaitlistPosition(status, row.WaitlistPosition), CancellationReason: row.CancellationReason,
	}
}

func toBookingStatus(status string, startTime, now time.Time) api.FacilityBookingStatus {
	if status == "waiting" && !startTime.After(now) {
		return api.FacilityBookingStatusExpired
	}
	return api.FacilityBookingStatus(status)
}

func toWaitlistPosition(status api.FacilityBookingStatus, position int) *int {
	if status != api.FacilityBookingStatusWaiting {
		return nil
	}
	return &position
}
