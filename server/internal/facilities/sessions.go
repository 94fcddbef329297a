package facilities

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/facilities/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// ListFacilitySessions returns a week of sessions with the caller's booking of each.
func (h Handler) ListFacilitySessions(ctx context.Context, request api.ListFacilitySessionsRequestObject) (api.ListFacilitySessionsResponseObject, error) {
	caller, now := principal.FromContext(ctx), h.Clock.Now()
	if _, err := h.findFacility(ctx, request.ID); err != nil {
		return nil, err
	}
	startTime := dates.GetStartOfDay(request.Params.FirstDate.Time, caller.Location)
	rows, err := db.New(h.Pool).ListSessions(ctx, db.ListSessionsParams{
		FacilityID: request.ID, UserID: caller.UserID, HouseholdID: caller.HouseholdID,
		StartTime: startTime, EndTime: startTime.AddDate(0, 0, 7), Timezone: caller.Location.String(),
	})
	if err != nil {
		return nil, fmt.Errorf("list sessions of facility %s: %w", request.ID, err)
	}
	return api.ListFacilitySessions200JSONResponse{Items: convert.Slice(rows, func(row db.ListSessionsRow) api.FacilitySession {
		session := toSession(row.FacilitySession, row.OpensAt)
		if row.BookingID != nil {
			status := toBookingStatus(*row.BookingStatus, session.StartAt, now)
			session.Booking = &api.BookingReceipt{ID: *row.BookingID, SessionID: session.ID, Status: status}
			session.WaitlistPosition = toWaitlistPosition(status, row.WaitlistPosition)
		}
		return session
	})}, nil
}

// CreateFacilitySessions adds a weekly series. Repeating the request adds nothing.
func (h Handler) CreateFacilitySessions(ctx context.Context, request api.CreateFacilitySessionsRequestObject) (api.CreateFacilitySessionsResponseObject, error) {
	caller, input, now := principal.FromContext(ctx), request.Body, h.Clock.Now()
	plan, err := planSessions(*input, now, caller.Location)
	if err != nil {
		return nil, err
	}
	plan.ComplexID, plan.FacilityID = caller.ComplexID, request.ID
	var createdCount int64
	err = h.RunTransaction(ctx, func(tx pgx.Tx) error {
		name, err := db.New(tx).LockFacility(ctx, db.LockFacilityParams{ComplexID: caller.ComplexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "facility", request.ID)
		}
		if createdCount, err = db.New(tx).CreateSessions(ctx, plan); err != nil {
			return fmt.Errorf("create sessions of facility %s: %w", request.ID, err)
		}
		h.PublishAfterCommit(tx, getViewers(caller.ComplexID), facilitiesTopic)
		return audit.Record(ctx, tx, now, "sessions_created", fmt.Sprintf("%s %s–%s %s", name, input.FirstDate, input.LastDate, input.StartTime))
	})
	return api.CreateFacilitySessions201JSONResponse{CreatedCount: int(createdCount), SkippedCount: len(plan.StartTimes) - int(createdCount)}, err
}

// GetSessionRoster returns a session's attendees and waiting list in the order of booking.
func (h Handler) GetSessionRoster(ctx context.Context, request api.GetSessionRosterRequestObject) (api.GetSessionRosterResponseObject, error) {
	caller, queries, now := principal.FromContext(ctx), db.New(h.Pool), h.Clock.Now()
	row, err := queries.GetSession(ctx, db.GetSessionParams{ComplexID: caller.ComplexID, ID: request.ID, Timezone: caller.Location.String()})
	if err != nil {
		return nil, postgres.WrapLookupError(err, "session", request.ID)
	}
	attendees, err := queries.ListAttendees(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("list attendees of session %s: %w", request.ID, err)
	}
	session := toSession(row.FacilitySession, row.OpensAt)
	return api.GetSessionRoster200JSONResponse{
		FacilityName: row.FacilityName, Session: session, AttendanceOpensAt: session.StartAt.Add(-attendanceLeadTime),
		Attendees: convert.Slice(attendees, func(attendee db.ListAttendeesRow) api.SessionAttendee {
			return api.SessionAttendee{
				ID: attendee.ID, Name: attendee.Name, ByOffice: attendee.UserID == nil, Status: toBookingStatus(attendee.Status, session.StartAt, now),
				Unit: api.UnitAddress{Building: attendee.Building, Number: attendee.Number},
			}
		}),
	}, nil
}

// SetSessionCapacity changes the capacity of an upcoming session, never below its booked count.
func (h Handler) SetSessionCapacity(ctx context.Context, request api.SetSessionCapacityRequestObject) (api.SetSessionCapacityResponseObject, error) {
	capacity := request.Body.Capacity
	return api.SetSessionCapacity204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		session, err := h.lockUpcomingSession(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if capacity < session.BookedCount {
			return apperror.Invalid("capacity", "capacity_below_booked", "capacity %d is below the booked count %d", capacity, session.BookedCount)
		}
		session.Capacity = capacity
		if err := h.fillFreeSeats(ctx, tx, session); err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "session_capacity_changed", fmt.Sprintf("%s · %d", session.formatLabel().Korean, capacity))
	})
}

// CancelFacilitySession cancels an upcoming session and notifies everyone who booked or waits.
func (h Handler) CancelFacilitySession(ctx context.Context, request api.CancelFacilitySessionRequestObject) (api.CancelFacilitySessionResponseObject, error) {
	return api.CancelFacilitySession204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		session, err := h.lockUpcomingSession(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := db.New(tx).CancelSession(ctx, db.CancelSessionParams{ID: session.ID, Reason: request.Body.Reason}); err != nil {
			return fmt.Errorf("cancel session %s: %w", session.ID, err)
		}
		bookingIDs, err := db.New(tx).CancelSessionBookings(ctx, session.ID)
		if err != nil {
			return fmt.Errorf("cancel bookings of session %s: %w", session.ID, err)
		}
		message := session.buildMessage(sessionCancelledTitle)
		message.Body.Korean += " · " + request.Body.Reason
		message.Body.English += " · " + request.Body.Reason
		if err := h.notifyHolders(ctx, tx, session.ComplexID, bookingIDs, message); err != nil {
			return err
		}
		h.PublishAfterCommit(tx, getViewers(session.ComplexID), facilitiesTopic)
		return audit.Record(ctx, tx, h.Clock.Now(), "session_cancelled", session.formatLabel().Korean)
	})
}

func toSession(session db.FacilitySession, opensAt time.Time) api.FacilitySession {
	return api.FacilitySession{
		ID: session.ID, StartAt: session.StartAt, EndAt: session.EndAt, OpensAt: opensAt, CancellableUntil: getCancellationDeadline(session.StartAt),
		Capacity: session.Capacity, BookedCount: session.BookedCount, WaitingCount: session.WaitingCount, CancellationReason: session.CancellationReason,
	}
}
