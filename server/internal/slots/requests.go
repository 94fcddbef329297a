package slots

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/community"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/slots/db"
)

const maxActiveRequestCount = 5

// ListSlotBookings returns one page of the household's requests.
func (h Handler) ListSlotBookings(ctx context.Context, request api.ListSlotBookingsRequestObject) (api.ListSlotBookingsResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListHouseholdBookings(ctx, db.ListHouseholdBookingsParams{
		HouseholdID: principal.FromContext(ctx).HouseholdID, AfterDate: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list slot bookings: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, getPageKey)
	today := h.getToday(ctx)
	items := convert.Slice(rows, func(row db.SlotBooking) api.SlotBooking { return toBooking(row, today) })
	return api.ListSlotBookings200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// RequestSlotBooking creates a pending request for a free slot.
func (h Handler) RequestSlotBooking(ctx context.Context, request api.RequestSlotBookingRequestObject) (api.RequestSlotBookingResponseObject, error) {
	caller, input, today := principal.FromContext(ctx), request.Body, h.getToday(ctx)
	if err := validateRequest(*input, today); err != nil {
		return nil, err
	}
	target := newSlot(string(input.Kind), input.Date.Time, string(input.Block), caller.Building)
	var booking db.SlotBooking
	err := h.runLockedTransaction(ctx, func(tx pgx.Tx) error {
		active, err := db.New(tx).ListActiveBookings(ctx, db.ListActiveBookingsParams{HouseholdID: caller.HouseholdID, Today: today})
		if err != nil {
			return fmt.Errorf("list active slot bookings: %w", err)
		}
		if slices.ContainsFunc(active, func(other db.SlotBooking) bool { return getSlot(other) == target }) {
			return apperror.Conflict("slot_already_requested", "the household already has a request for %s %s", target.date, target.block)
		}
		if len(active) >= maxActiveRequestCount {
			return apperror.Conflict("too_many_slot_requests", "a household has at most %d upcoming requests", maxActiveRequestCount)
		}
		if err := requireFreeSlot(ctx, tx, input.Date.Time, target); err != nil {
			return err
		}
		booking, err = db.New(tx).CreateBooking(ctx, db.CreateBookingParams{
			ComplexID: caller.ComplexID, HouseholdID: caller.HouseholdID, UnitID: caller.UnitID, Building: caller.Building, RequestedBy: &caller.UserID,
			Kind: target.kind, Date: input.Date.Time, Block: target.block, LadderTruck: input.LadderTruck, Elevator: input.Elevator,
			Memo: convert.ValueOrZero(input.Memo), Now: h.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("create slot booking: %w", err)
		}
		h.PublishAfterCommit(tx, community.SelectManagers(caller.ComplexID), liveTopic)
		h.PublishAfterCommit(tx, selectHousehold(booking), liveTopic)
		return nil
	})
	return api.RequestSlotBooking201JSONResponse(toBooking(booking, today)), err
}

// CancelSlotBooking withdraws the household's request. The office hears about an approved one.
func (h Handler) CancelSlotBooking(ctx context.Context, request api.CancelSlotBookingRequestObject) (api.CancelSlotBookingResponseObject, error) {
	caller := principal.FromContext(ctx)
	return api.CancelSlotBooking204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		row, err := lockBooking(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		booking := row.SlotBooking
		if booking.HouseholdID != caller.HouseholdID {
			return apperror.NotFound("slot booking", request.ID)
		}
		if booking.Status == "cancelled" {
			return nil
		}
		if err := requireUpcoming(booking, h.getToday(ctx), "pending", "approved"); err != nil {
			return err
		}
		if err := h.setStatus(ctx, tx, db.SetStatusParams{ID: booking.ID, Status: "cancelled"}); err != nil || booking.Status != "approved" {
			return err
		}
		return notifications.Send(ctx, tx, h.Services, community.SelectManagers(caller.ComplexID), notifications.Message{
			Category: notifications.Events, Title: cancelledTitle, Body: formatLabel(row), Link: queueLink,
		})
	})
}

func validateRequest(input api.SlotBookingInput, today time.Time) error {
	earliestDate, latestDate := getBookableRange(today)
	usesEquipment := input.LadderTruck || input.Elevator
	switch {
	case input.Date.Before(earliestDate):
		return apperror.Invalid("date", "slot_too_soon", "date %s is less than %d days ahead", input.Date, minDaysAhead)
	case input.Date.After(latestDate):
		return apperror.Invalid("date", "slot_too_far", "date %s is more than %d days ahead", input.Date, maxDaysAhead)
	case usesEquipment != (input.Kind == api.SlotKindMove):
		return apperror.Invalid("elevator", "slot_equipment_mismatch", "a move needs ladderTruck or elevator, and an inspection neither")
	}
	return nil
}

// requireUpcoming refuses a booking whose date has passed or whose status is not one of statuses.
func requireUpcoming(booking db.SlotBooking, today time.Time, statuses ...string) error {
	if !slices.Contains(statuses, booking.Status) {
		return apperror.Conflict("slot_already_decided", "slot booking %s has status %s", booking.ID, booking.Status)
	}
	if booking.Date.Before(today) {
		return apperror.Conflict("slot_date_passed", "the date of slot booking %s has passed", booking.ID)
	}
	return nil
}

func lockBooking(ctx context.Context, tx pgx.Tx, id uuid.UUID) (db.LockBookingRow, error) {
	row, err := db.New(tx).LockBooking(ctx, db.LockBookingParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return row, postgres.WrapLookupError(err, "slot booking", id)
	}
	return row, nil
}

// setStatus tells the whole complex, because a status can change the free slots and the calendars.
func (h Handler) setStatus(ctx context.Context, tx pgx.Tx, params db.SetStatusParams) error {
	if err := db.New(tx).SetStatus(ctx, params); err != nil {
		return fmt.Errorf("set status of slot booking %s to %s: %w", params.ID, params.Status, err)
	}
	audience := principal.Audience{ComplexID: principal.FromContext(ctx).ComplexID}
	h.PublishAfterCommit(tx, audience, liveTopic)
	h.PublishAfterCommit(tx, audience, "calendar")
	return nil
}

func getPageKey(booking db.SlotBooking) pagination.Key {
	return pagination.Key{Time: booking.Date, ID: booking.ID}
}

func toBooking(row db.SlotBooking, today time.Time) api.SlotBooking {
	status := api.SlotBookingStatus(row.Status)
	if status == api.SlotBookingStatusPending && row.Date.Before(today) {
		status = api.SlotBookingStatusExpired
	}
	return api.SlotBooking{
		ID: row.ID, Kind: api.SlotKind(row.Kind), Date: types.Date{Time: row.Date}, Block: api.SlotBlock(row.Block), Status: status,
		LadderTruck: row.LadderTruck, Elevator: row.Elevator, Memo: row.Memo, RejectionReason: row.RejectionReason, CreatedAt: row.CreatedAt,
	}
}
