package doors

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/doors/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/principal"
	"madang/server/internal/units"
)

const logRetention = 90 * 24 * time.Hour

// ListOwnAccessLog returns one page of the caller's attempts.
func (h Handler) ListOwnAccessLog(ctx context.Context, request api.ListOwnAccessLogRequestObject) (api.ListOwnAccessLogResponseObject, error) {
	caller := principal.FromContext(ctx)
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListOwnAccessLog(ctx, db.ListOwnAccessLogParams{
		ComplexID: caller.ComplexID, UserID: caller.UserID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list own access log: %w", err)
	}
	entries := convert.Slice(rows, func(row db.ListOwnAccessLogRow) api.AccessLogEntry {
		return toLogEntry(db.ListAccessLogRow{ID: row.ID, DoorName: row.DoorName, Method: row.Method, Result: row.Result, CreatedAt: row.CreatedAt})
	})
	return api.ListOwnAccessLog200JSONResponse(buildLogPage(page, entries)), nil
}

// ListAccessLog returns one page of the complex's attempts. An address that names no unit matches nothing.
func (h Handler) ListAccessLog(ctx context.Context, request api.ListAccessLogRequestObject) (api.ListAccessLogResponseObject, error) {
	caller, filter := principal.FromContext(ctx), request.Params
	page, err := pagination.Parse(filter.Limit, filter.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	params := db.ListAccessLogParams{
		ComplexID: caller.ComplexID, DoorID: filter.DoorID, Result: (*string)(filter.Result), Method: (*string)(filter.Method),
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	}
	if filter.Date != nil {
		params.StartTime = dates.GetStartOfDay(filter.Date.Time, caller.Location)
		if endTime := params.StartTime.AddDate(0, 0, 1); endTime.Before(params.AfterTime) {
			params.AfterTime, params.AfterID = endTime, pagination.Ascending.ID
		}
	}
	if filter.Unit != nil {
		unitID, err := units.SearchByAddress(ctx, h.Pool, caller.ComplexID, *filter.Unit)
		if err != nil {
			return nil, err
		}
		params.UnitID = &unitID
	}
	rows, err := db.New(h.Pool).ListAccessLog(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list access log: %w", err)
	}
	return api.ListAccessLog200JSONResponse(buildLogPage(page, convert.Slice(rows, toLogEntry))), nil
}

// DeleteExpiredLogs is the retention hook of the access log.
func DeleteExpiredLogs(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteExpiredAccessLogs(ctx, now.Add(-logRetention))
}

func buildLogPage(page pagination.Page, entries []api.AccessLogEntry) api.AccessLogPage {
	items, nextCursor := pagination.Trim(page, entries, func(entry api.AccessLogEntry) pagination.Key {
		return pagination.Key{Time: entry.At, ID: entry.ID}
	})
	return api.AccessLogPage{Items: items, NextCursor: nextCursor}
}

func toLogEntry(row db.ListAccessLogRow) api.AccessLogEntry {
	entry := api.AccessLogEntry{
		ID: row.ID, DoorName: row.DoorName, Method: api.AccessMethod(row.Method), Result: api.DoorOpenResult(row.Result),
		At: row.CreatedAt, MemberName: row.MemberName,
	}
	if row.Building != nil && row.Number != nil {
		entry.Unit = &api.UnitAddress{Building: *row.Building, Number: *row.Number}
	}
	return entry
}
