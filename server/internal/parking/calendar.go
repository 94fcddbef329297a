package parking

import (
	"cmp"
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/principal"
)

// ListVisitorDates is the calendar source for the household's expected visitors. Repeating passes would fill the month, so it omits them.
func (h Handler) ListVisitorDates(ctx context.Context, firstDay, endDay time.Time) ([]api.CalendarEntry, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Resident {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListCalendarPasses(ctx, db.ListCalendarPassesParams{
		HouseholdID: caller.HouseholdID, StartTime: dates.GetStartOfDay(firstDay, caller.Location), FirstDay: firstDay, EndDay: endDay,
	})
	return convert.Slice(rows, func(row db.ListCalendarPassesRow) api.CalendarEntry {
		return api.CalendarEntry{
			ID: row.ID, Kind: api.CalendarEntryKindVisitor, Title: cmp.Or(row.Memo, row.Plate),
			Date: types.Date{Time: row.VisitDate}, Link: new("/visitors/" + row.ID.String()),
		}
	}), err
}
