// Package slots books the half-day slots of moves and pre-move-in inspections.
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
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/slots/db"
)

const (
	liveTopic                  = "slots"
	minDaysAhead               = 2
	maxDaysAhead               = 365
	defaultInspectionsPerBlock = 5
)

// Handler implements the /slot-* operations.
type Handler struct{ backend.Services }

// slot is what requests compete for. building is empty for an inspection.
type slot struct{ kind, date, block, building string }

func newSlot(kind string, date time.Time, block, building string) slot {
	if kind != "move" {
		building = ""
	}
	return slot{kind: kind, date: date.Format(time.DateOnly), block: block, building: building}
}

func getSlot(booking db.SlotBooking) slot {
	return newSlot(booking.Kind, booking.Date, booking.Block, booking.Building)
}

// schedule holds a complex's settings and the use of its slots over a range of dates.
type schedule struct {
	settings db.GetSettingsRow
	usage    map[slot]db.CountSlotUsageRow
}

// findConflict returns what prevents another approval in target, or nil.
func (s schedule) findConflict(target slot) *api.SlotQueueItemConflict {
	if slices.ContainsFunc(s.settings.BlockedDates, func(date time.Time) bool { return date.Format(time.DateOnly) == target.date }) {
		return new(api.SlotQueueItemConflictBlocked)
	}
	capacity := 1
	if target.kind != "move" {
		capacity = s.settings.InspectionsPerBlock
	}
	if s.usage[target].ApprovedCount >= capacity {
		return new(api.SlotQueueItemConflictTaken)
	}
	return nil
}

func (s schedule) listFreeBlocks(kind string, date time.Time, building string) []api.SlotBlock {
	return slices.DeleteFunc([]api.SlotBlock{api.SlotBlockAm, api.SlotBlockPm}, func(block api.SlotBlock) bool {
		return s.findConflict(newSlot(kind, date, string(block), building)) != nil
	})
}

// GetSlotAvailability returns the free blocks of each bookable date in a month.
func (h Handler) GetSlotAvailability(ctx context.Context, request api.GetSlotAvailabilityRequestObject) (api.GetSlotAvailabilityResponseObject, error) {
	caller := principal.FromContext(ctx)
	firstDay, err := dates.ParseMonth(request.Params.Month)
	if err != nil {
		return nil, err
	}
	lastDay := firstDay.AddDate(0, 1, -1)
	month, err := loadSchedule(ctx, h.Pool, caller.ComplexID, firstDay, lastDay)
	if err != nil {
		return nil, err
	}
	earliestDate, latestDate := getBookableRange(h.getToday(ctx))
	days := []api.SlotDay{}
	for date := firstDay; !date.After(lastDay); date = date.AddDate(0, 0, 1) {
		if !date.Before(earliestDate) && !date.After(latestDate) {
			days = append(days, api.SlotDay{
				Date: types.Date{Time: date},
				Move: month.listFreeBlocks("move", date, caller.Building), Inspection: month.listFreeBlocks("inspection", date, ""),
			})
		}
	}
	return api.GetSlotAvailability200JSONResponse{EarliestDate: types.Date{Time: earliestDate}, LatestDate: types.Date{Time: latestDate}, Days: days}, nil
}

// GetSlotSettings returns the inspection capacity and the blocked dates from today on.
func (h Handler) GetSlotSettings(ctx context.Context, _ api.GetSlotSettingsRequestObject) (api.GetSlotSettingsResponseObject, error) {
	settings, err := loadSettings(ctx, h.Pool, principal.FromContext(ctx).ComplexID)
	blockedDates := convert.Slice(slices.DeleteFunc(settings.BlockedDates, h.getToday(ctx).After), func(date time.Time) types.Date { return types.Date{Time: date} })
	return api.GetSlotSettings200JSONResponse{InspectionsPerBlock: settings.InspectionsPerBlock, BlockedDates: blockedDates}, err
}

// UpdateSlotSettings replaces the settings. They apply to later requests and approvals.
func (h Handler) UpdateSlotSettings(ctx context.Context, request api.UpdateSlotSettingsRequestObject) (api.UpdateSlotSettingsResponseObject, error) {
	complexID := principal.FromContext(ctx).ComplexID
	blockedDates := convert.Slice(request.Body.BlockedDates, func(date types.Date) time.Time { return date.Time })
	slices.SortFunc(blockedDates, time.Time.Compare)
	params := db.SaveSettingsParams{
		ComplexID: complexID, InspectionsPerBlock: request.Body.InspectionsPerBlock, BlockedDates: slices.CompactFunc(blockedDates, time.Time.Equal),
	}
	return api.UpdateSlotSettings204Response{}, h.runLockedTransaction(ctx, func(tx pgx.Tx) error {
		if err := db.New(tx).SaveSettings(ctx, params); err != nil {
			return fmt.Errorf("save slot settings: %w", err)
		}
		h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID}, liveTopic)
		subject := fmt.Sprintf("점검 %d건 · 예약 불가 %d일", params.InspectionsPerBlock, len(params.BlockedDates))
		return audit.Record(ctx, tx, h.Clock.Now(), "slot_settings_updated", subject)
	})
}

// runLockedTransaction runs body while no other slot of the caller's complex changes.
func (h Handler) runLockedTransaction(ctx context.Context, body func(tx pgx.Tx) error) error {
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := db.New(tx).LockSlots(ctx, principal.FromContext(ctx).ComplexID); err != nil {
			return fmt.Errorf("lock slots: %w", err)
		}
		return body(tx)
	})
}

func (h Handler) getToday(ctx context.Context) time.Time {
	return dates.GetLocalDate(h.Clock.Now(), principal.FromContext(ctx).Location)
}

func getBookableRange(today time.Time) (earliestDate, latestDate time.Time) {
	return today.AddDate(0, 0, minDaysAhead), today.AddDate(0, 0, maxDaysAhead)
}

// requireFreeSlot refuses with slot_blocked or slot_taken.
func requireFreeSlot(ctx context.Context, tx pgx.Tx, date time.Time, target slot) error {
	day, err := loadSchedule(ctx, tx, principal.FromContext(ctx).ComplexID, date, date)
	if err != nil {
		return err
	}
	if conflict := day.findConflict(target); conflict != nil {
		return apperror.Conflict("slot_"+string(*conflict), "the %s slot %s %s is %s", target.kind, target.date, target.block, *conflict)
	}
	return nil
}

func loadSchedule(ctx context.Context, querier postgres.Querier, complexID uuid.UUID, firstDate, lastDate time.Time) (schedule, error) {
	settings, err := loadSettings(ctx, querier, complexID)
	if err != nil {
		return schedule{}, err
	}
	rows, err := db.New(querier).CountSlotUsage(ctx, db.CountSlotUsageParams{ComplexID: complexID, FirstDate: firstDate, LastDate: lastDate})
	if err != nil {
		return schedule{}, fmt.Errorf("count slot usage: %w", err)
	}
	usage := make(map[slot]db.CountSlotUsageRow, len(rows))
	for _, row := range rows {
		usage[newSlot(row.Kind, row.Date, row.Block, row.Building)] = row
	}
	return schedule{settings: settings, usage: usage}, nil
}

func loadSettings(ctx context.Context, querier postgres.Querier, complexID uuid.UUID) (db.GetSettingsRow, error) {
	settings, err := db.New(querier).GetSettings(ctx, complexID)
	if postgres.IsNoRows(err) {
		return db.GetSettingsRow{InspectionsPerBlock: defaultInspectionsPerBlock}, nil
	}
	if err != nil {
		return settings, fmt.Errorf("query slot settings: %w", err)
	}
	return settings, nil
}
