package facilities

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/facilities/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/units"
)

const (
	maxWaitlistLength = 500
	maxAttemptCount   = 5
)

var errStaleSnapshot = apperror.Conflict("concurrent_update", "the session or the household's bookings changed during the request")

var refusalDetails = map[string]string{
	"session_full":         "has no free seat",
	"session_cancelled":    "is cancelled",
	"session_started":      "has already started",
	"booking_not_open":     "cannot be booked before its opensAt",
	"weekly_limit_reached": "would exceed the household's weeklyLimit",
}

// BookSession takes a seat for the caller.
func (h Handler) BookSession(ctx context.Context, request api.BookSessionRequestObject) (api.BookSessionResponseObject, error) {
	receipt, err := h.bookForCaller(ctx, request.ID, 0)
	if err == nil && receipt.Status == api.FacilityBookingStatusWaiting {
		return nil, newRefusal("session_full", request.ID)
	}
	return api.BookSession201JSONResponse(receipt), err
}

// JoinSessionWaitlist takes a seat if one is free, and otherwise the end of the waiting list.
func (h Handler) JoinSessionWaitlist(ctx context.Context, request api.JoinSessionWaitlistRequestObject) (api.JoinSessionWaitlistResponseObject, error) {
	receipt, err := h.bookForCaller(ctx, request.ID, maxWaitlistLength)
	return api.JoinSessionWaitlist201JSONResponse(receipt), err
}

// BookSessionForHousehold takes a seat for a household that phones the office, also before booking opens.
func (h Handler) BookSessionForHousehold(ctx context.Context, request api.BookSessionForHouseholdRequestObject) (api.BookSessionForHouseholdResponseObject, error) {
	caller := principal.FromContext(ctx)
	unit, err := units.FindByAddress(ctx, h.Pool, caller.ComplexID, request.Body.Building, request.Body.Number)
	if err != nil {
		return nil, err
	}
	var receipt api.BookingReceipt
	err = retryOnStaleSnapshot(func() error {
		return h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
			receipt, err = h.bookForUnit(ctx, tx, request.ID, unit)
			return err
		})
	})
	return api.BookSessionForHousehold201JSONResponse(receipt), err
}

func (h Handler) bookForCaller(ctx context.Context, sessionID uuid.UUID, waitlistLimit int) (receipt api.BookingReceipt, err error) {
	caller := principal.FromContext(ctx)
	params := db.CreateBookingParams{SessionID: sessionID, HouseholdID: caller.HouseholdID, UserID: &caller.UserID, WaitlistLimit: waitlistLimit}
	var isNew bool
	err = retryOnStaleSnapshot(func() (err error) {
		receipt, isNew, err = h.insertBooking(ctx, h.Pool, params)
		return err
	})
	if isNew {
		h.seatUpdates.Publish(caller.ComplexID)
	}
	return receipt, err
}

func (h Handler) bookForUnit(ctx context.Context, tx pgx.Tx, sessionID uuid.UUID, unit units.Unit) (api.BookingReceipt, error) {
	receipt, isNew, err := h.insertBooking(ctx, tx, db.CreateBookingParams{SessionID: sessionID, HouseholdID: unit.HouseholdID})
	if err != nil || !isNew {
		return receipt, err
	}
	session, err := lockSession(ctx, tx, sessionID)
	if err != nil {
		return receipt, err
	}
	if err := h.notifyHolders(ctx, tx, session.ComplexID, []uuid.UUID{receipt.ID}, session.buildMessage(bookedByOfficeTitle)); err != nil {
		return receipt, err
	}
	h.RunAfterCommit(tx, func() { h.seatUpdates.Publish(session.ComplexID) })
	subject := unitname.FormatAddress(unit.Building, unit.Number) + " · " + session.formatLabel().Korean
	return receipt, audit.Record(ctx, tx, h.Clock.Now(), "booking_created", subject)
}

// insertBooking runs the one booking statement. It sets the complex and time of params from ctx and the clock.
func (h Handler) insertBooking(ctx context.Context, querier postgres.Querier, params db.CreateBookingParams) (receipt api.BookingReceipt, isNew bool, err error) {
	caller := principal.FromContext(ctx)
	params.ComplexID, params.Timezone, params.Now = caller.ComplexID, caller.Location.String(), h.Clock.Now()
	row, err := db.New(querier).CreateBooking(ctx, params)
	switch {
	case postgres.IsViolation(err, "facility_bookings_one_per_holder"), postgres.IsViolation(err, "facility_bookings_weekly_sequence"):
		return receipt, false, errStaleSnapshot
	case err != nil:
		return receipt, false, postgres.WrapLookupError(err, "session", params.SessionID)
	case row.Refusal != "":
		return receipt, false, newRefusal(row.Refusal, params.SessionID)
	case row.ExistingID != nil:
		return api.BookingReceipt{ID: *row.ExistingID, SessionID: params.SessionID, Status: api.FacilityBookingStatus(*row.ExistingStatus)}, false, nil
	case row.CreatedID != nil:
		return api.BookingReceipt{ID: *row.CreatedID, SessionID: params.SessionID, Status: api.FacilityBookingStatus(*row.CreatedStatus)}, true, nil
	default:
		return receipt, false, errStaleSnapshot
	}
}

// retryOnStaleSnapshot repeats an attempt that lost a race. The next attempt sees the other request's
// booking, and so returns it or the exact refusal.
func retryOnStaleSnapshot(runAttempt func() error) (err error) {
	for range maxAttemptCount {
		if err = runAttempt(); !errors.Is(err, errStaleSnapshot) {
			break
		}
	}
	return err
}

// newRefusal returns the conflict for a key of refusalDetails.
func newRefusal(code string, sessionID uuid.UUID) error {
	refusal := apperror.Conflict(code, "session %s %s", sessionID, refusalDetails[code])
	if code == "session_full" {
		return refusal.WithTitle("Full")
	}
	return refusal
}
