package slots

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/slots/db"
)

const (
	bookingsLink = "/moves"
	queueLink    = "/manager/moves"
)

var (
	approvedTitle  = notifications.Text{Korean: "예약이 승인됐어요", English: "Your booking was approved"}
	rejectedTitle  = notifications.Text{Korean: "예약이 반려됐어요", English: "Your booking was rejected"}
	cancelledTitle = notifications.Text{Korean: "승인한 예약을 세대가 취소했어요", English: "A household cancelled an approved booking"}

	kindNames  = map[string]notifications.Text{"move": {Korean: "이사", English: "Move"}, "inspection": {Korean: "사전 점검", English: "Inspection"}}
	blockNames = map[string]notifications.Text{"am": {Korean: "오전", English: "morning"}, "pm": {Korean: "오후", English: "afternoon"}}
)

// ListSlotQueue returns one page of upcoming requests. A pending one names its conflict and its competitors.
func (h Handler) ListSlotQueue(ctx context.Context, request api.ListSlotQueueRequestObject) (api.ListSlotQueueResponseObject, error) {
	complexID, today := principal.FromContext(ctx).ComplexID, h.getToday(ctx)
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Ascending)
	if err != nil {
		return nil, err
	}
	if page.After.Time.Before(today) {
		page.After = pagination.Key{Time: today}
	}
	rows, err := db.New(h.Pool).ListQueue(ctx, db.ListQueueParams{
		ComplexID: complexID, Status: string(request.Params.Status),
		AfterDate: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list slot queue: %w", err)
	}
	if len(rows) == 0 {
		return api.ListSlotQueue200JSONResponse{Items: []api.SlotQueueItem{}}, nil
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListQueueRow) pagination.Key { return getPageKey(row.SlotBooking) })
	pageSchedule, err := loadSchedule(ctx, h.Pool, complexID, rows[0].SlotBooking.Date, rows[len(rows)-1].SlotBooking.Date)
	if err != nil {
		return nil, err
	}
	items := convert.Slice(rows, func(row db.ListQueueRow) api.SlotQueueItem {
		booking := row.SlotBooking
		item := api.SlotQueueItem{
			ID: booking.ID, Booking: toBooking(booking, today), Unit: api.UnitAddress{Building: booking.Building, Number: row.Number},
			ContactName: row.Name, ContactPhone: row.Phone,
		}
		if booking.Status == "pending" {
			item.Conflict = pageSchedule.findConflict(getSlot(booking))
			item.CompetingCount = max(0, pageSchedule.usage[getSlot(booking)].PendingCount-1)
		}
		return item
	})
	return api.ListSlotQueue200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// ApproveSlotBooking gives the slot to a pending request. A unique index backs the rule of one move per slot.
func (h Handler) ApproveSlotBooking(ctx context.Context, request api.ApproveSlotBookingRequestObject) (api.ApproveSlotBookingResponseObject, error) {
	return api.ApproveSlotBooking204Response{}, h.runLockedTransaction(ctx, func(tx pgx.Tx) error {
		row, err := lockBooking(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		booking := row.SlotBooking
		if err := requireUpcoming(booking, h.getToday(ctx), "pending"); err != nil {
			return err
		}
		if err := requireFreeSlot(ctx, tx, booking.Date, getSlot(booking)); err != nil {
			return err
		}
		return h.recordDecision(ctx, tx, row, db.SetStatusParams{ID: booking.ID, Status: "approved"}, approvedTitle)
	})
}

// RejectSlotBooking rejects a pending request or withdraws an approval.
func (h Handler) RejectSlotBooking(ctx context.Context, request api.RejectSlotBookingRequestObject) (api.RejectSlotBookingResponseObject, error) {
	return api.RejectSlotBooking204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		row, err := lockBooking(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := requireUpcoming(row.SlotBooking, h.getToday(ctx), "pending", "approved"); err != nil {
			return err
		}
		return h.recordDecision(ctx, tx, row, db.SetStatusParams{ID: request.ID, Status: "rejected", RejectionReason: &request.Body.Reason}, rejectedTitle)
	})
}

func (h Handler) recordDecision(ctx context.Context, tx pgx.Tx, row db.LockBookingRow, decision db.SetStatusParams, title notifications.Text) error {
	if err := h.setStatus(ctx, tx, decision); err != nil {
		return err
	}
	label := formatLabel(row)
	message := notifications.Message{Category: notifications.Events, Title: title, Body: label, Link: bookingsLink}
	if decision.RejectionReason != nil {
		message.Body.Korean += " · " + *decision.RejectionReason
		message.Body.English += " · " + *decision.RejectionReason
	}
	if err := notifications.Send(ctx, tx, h.Services, selectHousehold(row.SlotBooking), message); err != nil {
		return err
	}
	return audit.Record(ctx, tx, h.Clock.Now(), "slot_"+decision.Status, label.Korean)
}

func formatLabel(row db.LockBookingRow) notifications.Text {
	booking := row.SlotBooking
	kind, block := kindNames[booking.Kind], blockNames[booking.Block]
	return notifications.Text{
		Korean:  fmt.Sprintf("%s %s · %s %s", unitname.FormatAddress(booking.Building, row.Number), kind.Korean, booking.Date.Format("1월 2일"), block.Korean),
		English: fmt.Sprintf("%s · %s-%s · %s, %s", kind.English, booking.Building, row.Number, booking.Date.Format("Jan 2"), block.English),
	}
}

func selectHousehold(booking db.SlotBooking) principal.Audience {
	return principal.Audience{ComplexID: booking.ComplexID, HouseholdIDs: []uuid.UUID{booking.HouseholdID}}
}
