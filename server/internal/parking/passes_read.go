package parking

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

var filterStatuses = map[api.VisitorFilter][]string{
	api.VisitorFilterAll:       {"scheduled", "inside", "done", "expired"},
	api.VisitorFilterInside:    {"inside"},
	api.VisitorFilterScheduled: {"scheduled"},
	api.VisitorFilterFinished:  {"done", "expired"},
	api.VisitorFilterOverstay:  {},
}

// passRow is the result type of every query that selects the columns of GetPass.
type passRow interface {
	db.GetPassRow | db.ListHouseholdPassesRow | db.ListComplexPassesRow | db.ListPlatePassesRow
}

// ListVisitorPasses returns the household's passes, open ones first, or for staff today's passes, overstays first.
func (h Handler) ListVisitorPasses(ctx context.Context, request api.ListVisitorPassesRequestObject) (api.ListVisitorPassesResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	listPasses := h.listHouseholdPasses
	if principal.FromContext(ctx).IsStaff() {
		listPasses = h.listComplexPasses
	}
	passes, err := listPasses(ctx, cmp.Or(convert.ValueOrZero(request.Params.Filter), api.VisitorFilterAll), page)
	if err != nil {
		return nil, fmt.Errorf("list visitor passes: %w", err)
	}
	return api.ListVisitorPasses200JSONResponse(passes), nil
}

func (h Handler) listComplexPasses(ctx context.Context, filter api.VisitorFilter, page pagination.Page) (api.VisitorPassPage, error) {
	caller, now := principal.FromContext(ctx), h.Clock.Now()
	rows, err := db.New(h.Pool).ListComplexPasses(ctx, db.ListComplexPassesParams{
		ComplexID: caller.ComplexID, Now: now, Statuses: filterStatuses[filter],
		IncludesOverstays: filter == api.VisitorFilterAll || filter == api.VisitorFilterOverstay,
		AfterFlag:         page.After.Flag, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListComplexPassesRow) pagination.Key {
		return getPassKey(row.VisitorPass, row.Overstaying)
	})
	return api.VisitorPassPage{Items: toPasses(rows, caller, now), NextCursor: nextCursor}, err
}

func (h Handler) listHouseholdPasses(ctx context.Context, filter api.VisitorFilter, page pagination.Page) (api.VisitorPassPage, error) {
	caller, now := principal.FromContext(ctx), h.Clock.Now()
	params := db.ListHouseholdPassesParams{
		HouseholdID: caller.HouseholdID, Now: now, OpenStatuses: slices.DeleteFunc(slices.Clone(filterStatuses[filter]), isFinished),
		IncludesFinished: slices.ContainsFunc(filterStatuses[filter], isFinished), FetchCount: page.FetchCount,
		AfterFlag: page.After.Flag, AfterTime: page.After.Time, AfterID: page.After.ID, FinishedAfterTime: page.After.Time,
	}
	if page.After.Flag {
		// The cursor is among the open passes, so every finished pass follows it.
		params.FinishedAfterTime = pagination.Descending.Time
	}
	rows, err := db.New(h.Pool).ListHouseholdPasses(ctx, params)
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListHouseholdPassesRow) pagination.Key {
		return getPassKey(row.VisitorPass, !isFinished(row.Status))
	})
	return api.VisitorPassPage{Items: toPasses(rows, caller, now), NextCursor: nextCursor}, err
}

// GetVisitorPass returns one pass of the caller's household, or for staff of the complex.
func (h Handler) GetVisitorPass(ctx context.Context, request api.GetVisitorPassRequestObject) (api.GetVisitorPassResponseObject, error) {
	pass, err := h.loadPass(ctx, request.ID)
	return api.GetVisitorPass200JSONResponse(pass), err
}

func (h Handler) loadPass(ctx context.Context, id uuid.UUID) (api.VisitorPass, error) {
	caller, now := principal.FromContext(ctx), h.Clock.Now()
	row, err := db.New(h.Pool).GetPass(ctx, db.GetPassParams{
		ComplexID: caller.ComplexID, ID: id, IsStaff: caller.IsStaff(), HouseholdID: caller.HouseholdID, Now: now,
	})
	if err != nil {
		return api.VisitorPass{}, postgres.WrapLookupError(err, "visitor pass", id)
	}
	return toPass(row, caller, now), nil
}

func listPlatePasses(ctx context.Context, queries *db.Queries, plate string, now time.Time) ([]db.ListPlatePassesRow, error) {
	rows, err := queries.ListPlatePasses(ctx, db.ListPlatePassesParams{ComplexID: principal.FromContext(ctx).ComplexID, Plate: plate, Now: now})
	if err != nil {
		return nil, fmt.Errorf("list passes of plate: %w", err)
	}
	return rows, nil
}

func isFinished(status string) bool {
	return slices.Contains(filterStatuses[api.VisitorFilterFinished], status)
}

func getPassKey(pass db.VisitorPass, sortsFirst bool) pagination.Key {
	if pass.EntryAt != nil {
		return pagination.Key{Flag: sortsFirst, Time: *pass.EntryAt, ID: pass.ID}
	}
	return pagination.Key{Flag: sortsFirst, Time: pass.CreatedAt, ID: pass.ID}
}

func toPasses[Row passRow](rows []Row, caller principal.Principal, now time.Time) []api.VisitorPass {
	return convert.Slice(rows, func(row Row) api.VisitorPass { return toPass(db.GetPassRow(row), caller, now) })
}

func toPass(row db.GetPassRow, caller principal.Principal, now time.Time) api.VisitorPass {
	stored := row.VisitorPass
	pass := api.VisitorPass{
		ID: stored.ID, Plate: stored.Plate, Memo: stored.Memo, Unit: api.UnitAddress{Building: row.Building, Number: row.Number},
		VisitDate: types.Date{Time: stored.VisitDate}, LastDate: types.Date{Time: getDateBefore(stored.EndsAt, caller.Location)},
		Nights: stored.Nights, Status: api.VisitorStatus(row.Status), EntryAt: stored.EntryAt, ExitAt: stored.ExitAt, Unannounced: stored.Unannounced,
		Editable:    !caller.IsStaff() && stored.DueAt == nil && stored.EndsAt.After(now),
		Cancellable: !caller.IsStaff() && stored.EndsAt.After(getCancellationTime(stored, now)),
	}
	if stored.RepeatUntil != nil {
		pass.Repeat = &api.VisitorRepeat{Weekdays: stored.Weekdays, Until: types.Date{Time: *stored.RepeatUntil}}
	}
	// An overstay depends on gate events after the validity, which the household may not learn about.
	if row.Overstaying && caller.IsStaff() {
		pass.OverstaySince = stored.DueAt
	}
	return pass
}
