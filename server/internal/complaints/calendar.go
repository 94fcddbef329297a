package complaints

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/complaints/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
)

// ListRepairVisits is the calendar source for the visits of open requests: the household's, or for a manager all of them.
func (h Handler) ListRepairVisits(ctx context.Context, firstDay, endDay time.Time) ([]api.CalendarEntry, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Resident && caller.Access != principal.Manager {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListCalendarVisits(ctx, db.ListCalendarVisitsParams{
		ComplexID: caller.ComplexID, HouseholdID: caller.HouseholdID, IsManager: caller.Access == principal.Manager, FirstDay: firstDay, EndDay: endDay,
	})
	return convert.Slice(rows, func(row db.ListCalendarVisitsRow) api.CalendarEntry {
		return api.CalendarEntry{
			ID: row.ID, Kind: api.CalendarEntryKindRepairVisit, Title: row.Location, Date: types.Date{Time: row.VisitDate}, Link: new(buildLink(row.ID)),
		}
	}), err
}
