package facilities

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/facilities/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const historyLink = "/facilities?tab=history"

var (
	promotedTitle          = notifications.Text{Korean: "자리가 나서 예약이 확정됐어요", English: "A seat opened and is now yours"}
	reminderTitle          = notifications.Text{Korean: "예약한 프로그램이 곧 시작해요", English: "Your session is coming up"}
	sessionCancelledTitle  = notifications.Text{Korean: "프로그램 일정이 취소됐어요", English: "A session was cancelled"}
	bookedByOfficeTitle    = notifications.Text{Korean: "관리사무소가 대신 예약했어요", English: "The office booked for you"}
	cancelledByOfficeTitle = notifications.Text{Korean: "관리사무소가 예약을 취소했어요", English: "The office cancelled your booking"}
)

// lockedSession is a session whose row the transaction has locked. StartAt is in the complex's time zone.
type lockedSession db.LockSessionRow

func (s lockedSession) formatLabel() notifications.Text {
	return notifications.Text{
		Korean:  s.FacilityName + " " + s.StartAt.Format("1월 2일 15:04"),
		English: s.FacilityName + ", " + s.StartAt.Format("Jan 2 15:04"),
	}
}

func (s lockedSession) buildMessage(title notifications.Text) notifications.Message {
	return notifications.Message{Category: notifications.Events, Title: title, Body: s.formatLabel(), Link: historyLink}
}

func lockSession(ctx context.Context, tx pgx.Tx, id uuid.UUID) (lockedSession, error) {
	row, err := db.New(tx).LockSession(ctx, id)
	if err != nil {
		return lockedSession{}, postgres.WrapLookupError(err, "session", id)
	}
	location, err := dates.LoadLocation(row.Timezone)
	if err != nil {
		return lockedSession{}, err
	}
	row.StartAt = row.StartAt.In(location)
	return lockedSession(row), nil
}

// lockUpcomingSession refuses a session of another complex, and one that is cancelled or has started.
func (h Handler) lockUpcomingSession(ctx context.Context, tx pgx.Tx, id uuid.UUID) (lockedSession, error) {
	session, err := lockSession(ctx, tx, id)
	switch {
	case err != nil:
		return session, err
	case session.ComplexID != principal.FromContext(ctx).ComplexID:
		return session, apperror.NotFound("session", id)
	case session.CancellationReason != nil:
		return session, newRefusal("session_cancelled", id)
	case !session.StartAt.After(h.Clock.Now()):
		return session, newRefusal("session_started", id)
	}
	return session, nil
}

// lockBookingSession locks a booking's session, and returns the status that the booking has under that lock.
func lockBookingSession(ctx context.Context, tx pgx.Tx, sessionID, bookingID uuid.UUID) (lockedSession, string, error) {
	session, err := lockSession(ctx, tx, sessionID)
	if err != nil {
		return session, "", err
	}
	status, err := db.New(tx).GetBookingStatus(ctx, bookingID)
	if err != nil {
		return session, "", postgres.WrapLookupError(err, "booking", bookingID)
	}
	return session, status, nil
}

// releaseBooking cancels a booking whose current status is not cancelled, and passes its seat on.
func (h Handler) releaseBooking(ctx context.Context, tx pgx.Tx, session lockedSession, bookingID uuid.UUID, status string) error {
	if err := db.New(tx).SetBookingStatus(ctx, db.SetBookingStatusParams{ID: bookingID, Status: "cancelled"}); err != nil {
		return fmt.Errorf("cancel booking %s: %w", bookingID, err)
	}
	if status != "waiting" {
		session.BookedCount--
	}
	return h.fillFreeSeats(ctx, tx, session)
}

// fillFreeSeats promotes waiting entries in order of arrival, and stores the resulting capacity and counts of session.
func (h Handler) fillFreeSeats(ctx context.Context, tx pgx.Tx, session lockedSession) error {
	queries := db.New(tx)
	promotedIDs, err := queries.PromoteWaitingBookings(ctx, db.PromoteWaitingBookingsParams{SessionID: session.ID, SeatCount: session.Capacity - session.BookedCount})
	if err != nil {
		return fmt.Errorf("promote waiting list of session %s: %w", session.ID, err)
	}
	err = queries.UpdateSessionCounts(ctx, db.UpdateSessionCountsParams{ID: session.ID, Capacity: session.Capacity, BookedCount: session.BookedCount + len(promotedIDs)})
	if err != nil {
		return fmt.Errorf("update counts of session %s: %w", session.ID, err)
	}
	h.RunAfterCommit(tx, func() { h.seatUpdates.Publish(session.ComplexID) })
	return h.notifyHolders(ctx, tx, session.ComplexID, promotedIDs, session.buildMessage(promotedTitle))
}

func (h Handler) notifyHolders(ctx context.Context, tx pgx.Tx, complexID uuid.UUID, bookingIDs []uuid.UUID, message notifications.Message) error {
	if len(bookingIDs) == 0 {
		return nil
	}
	userIDs, err := db.New(tx).ListBookingRecipients(ctx, bookingIDs)
	if err != nil {
		return fmt.Errorf("list holders of %d bookings: %w", len(bookingIDs), err)
	}
	if len(userIDs) == 0 {
		return nil
	}
	audience := principal.Audience{ComplexID: complexID, UserIDs: userIDs}
	h.PublishAfterCommit(tx, audience, bookingsTopic)
	return notifications.Send(ctx, tx, h.Services, audience, message)
}
