package fireinspections

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/fireinspections/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
)

// ListFireInspectionDueDates is the calendar source for residents and managers.
func (h Handler) ListFireInspectionDueDates(ctx context.Context, firstDay, endDay time.Time) ([]api.CalendarEntry, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Resident && caller.Access != principal.Manager {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListDueDates(ctx, db.ListDueDatesParams{ComplexID: caller.ComplexID, FirstDay: firstDay, EndDay: endDay})
	return convert.Slice(rows, func(row db.FireInspection) api.CalendarEntry {
		link := residentLink
		if caller.Access == principal.Manager {
			link = "/manager/fire-inspections/" + row.ID.String()
		}
		return api.CalendarEntry{ID: row.ID, Kind: api.CalendarEntryKindFireInspectionDue, Date: types.Date{Time: row.DueDate}, Link: &link}
	}), err
}
