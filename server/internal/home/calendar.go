package home

import (
	"context"
	"fmt"
	"slices"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
)

// basicKinds are the only kinds that an app which does not send allKinds can draw.
var basicKinds = []api.CalendarEntryKind{
	api.CalendarEntryKindNotice, api.CalendarEntryKindBooking, api.CalendarEntryKindMove, api.CalendarEntryKindInspection,
	api.CalendarEntryKindElevator, api.CalendarEntryKindLadderTruck, api.CalendarEntryKindFeeDue,
}

// GetCalendar merges the month's entries from every calendar source.
func (h Handler) GetCalendar(ctx context.Context, request api.GetCalendarRequestObject) (api.GetCalendarResponseObject, error) {
	firstDay, err := dates.ParseMonth(request.Params.Month)
	if err != nil {
		return nil, err
	}
	items := []api.CalendarEntry{}
	for _, listEntries := range h.Hooks.CalendarSources {
		entries, err := listEntries(ctx, firstDay, firstDay.AddDate(0, 1, 0))
		if err != nil {
			return nil, fmt.Errorf("list calendar entries: %w", err)
		}
		items = append(items, entries...)
	}
	if !convert.ValueOrZero(request.Params.AllKinds) {
		items = slices.DeleteFunc(items, func(entry api.CalendarEntry) bool { return !slices.Contains(basicKinds, entry.Kind) })
	}
	slices.SortStableFunc(items, compareEntries)
	return api.GetCalendar200JSONResponse{Items: items}, nil
}

// compareEntries puts the entries without a time first within a day.
func compareEntries(left, right api.CalendarEntry) int {
	if order := left.Date.Compare(right.Date.Time); order != 0 {
		return order
	}
	return convert.ValueOrZero(left.StartAt).Compare(convert.ValueOrZero(right.StartAt))
}
