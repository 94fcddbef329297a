package parking

import (
	"context"
	"fmt"
	"time"

	"madang/server/internal/api"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/plates"
	"madang/server/internal/platform/principal"
)

// ListGateEvents returns the complex's events to staff, and to a resident those that the household may see.
func (h Handler) ListGateEvents(ctx context.Context, request api.ListGateEventsRequestObject) (api.ListGateEventsResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	events, err := queryEvents(ctx, db.New(h.Pool), plates.Normalize(convert.ValueOrZero(request.Params.Plate)), page, h.Clock.Now())
	if err != nil {
		return nil, fmt.Errorf("list gate events: %w", err)
	}
	events, nextCursor := pagination.Trim(page, events, func(event api.GateEvent) pagination.Key {
		return pagination.Key{Time: event.OccurredAt, ID: event.ID}
	})
	return api.ListGateEvents200JSONResponse{Items: events, NextCursor: nextCursor}, nil
}

// queryEvents filters by plate unless it is empty.
func queryEvents(ctx context.Context, queries *db.Queries, plate string, page pagination.Page, now time.Time) ([]api.GateEvent, error) {
	caller, after := principal.FromContext(ctx), page.After
	switch {
	case !caller.IsStaff():
		return toEvents(queryHouseholdEvents(ctx, queries, now, db.ListHouseholdEventsParams{
			HouseholdID: caller.HouseholdID, Plate: plate, AfterTime: after.Time, AfterID: after.ID, FetchCount: page.FetchCount,
		}))
	case plate != "":
		return toEvents(queries.ListPlateEvents(ctx, db.ListPlateEventsParams{
			ComplexID: caller.ComplexID, Plate: plate, AfterTime: after.Time, AfterID: after.ID, FetchCount: page.FetchCount,
		}))
	default:
		return toEvents(queries.ListComplexEvents(ctx, db.ListComplexEventsParams{
			ComplexID: caller.ComplexID, AfterTime: after.Time, AfterID: after.ID, FetchCount: page.FetchCount,
		}))
	}
}

// queryHouseholdEvents reads old passes only when the recent ones do not fill the page. A pass that ended by the
// cutoff has no event from the cutoff on, so a full page whose last event is not before the cutoff is complete.
func queryHouseholdEvents(ctx context.Context, queries *db.Queries, now time.Time, params db.ListHouseholdEventsParams) ([]db.ListHouseholdEventsRow, error) {
	pageStart := now
	if params.AfterTime.Before(now) {
		pageStart = params.AfterTime
	}
	for _, dayCount := range []int{30, 180} {
		params.PassCutoff = pageStart.AddDate(0, 0, -dayCount)
		rows, err := queries.ListHouseholdEvents(ctx, params)
		if err != nil || len(rows) == params.FetchCount && !rows[len(rows)-1].OccurredAt.Before(params.PassCutoff) {
			return rows, err
		}
	}
	params.PassCutoff = time.Time{}
	return queries.ListHouseholdEvents(ctx, params)
}

func toEvents[Row db.ListComplexEventsRow | db.ListPlateEventsRow | db.ListHouseholdEventsRow](rows []Row, err error) ([]api.GateEvent, error) {
	return convert.Slice(rows, func(row Row) api.GateEvent {
		event := db.ListComplexEventsRow(row)
		return api.GateEvent{
			ID: event.ID, Plate: event.Plate, Direction: api.GateDirection(event.Direction), OccurredAt: event.OccurredAt, CameraName: event.CameraName,
		}
	}), err
}
