// Package parcels records the parcels that staff hold for a household, and their pickup.
package parcels

import (
	"context"
	"fmt"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/parcels/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
)

// Handler implements the /parcels operations.
type Handler struct{ backend.Services }

// ListParcels returns the complex's parcels to staff, and the household's to a resident.
func (h Handler) ListParcels(ctx context.Context, request api.ListParcelsRequestObject) (api.ListParcelsResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := h.queryParcels(ctx, request.Params, page)
	if err != nil {
		return nil, fmt.Errorf("list parcels: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListComplexParcelsRow) pagination.Key {
		return pagination.Key{Time: row.Parcel.ReceivedAt, ID: row.Parcel.ID}
	})
	return api.ListParcels200JSONResponse{Items: convert.Slice(rows, toParcel), NextCursor: nextCursor}, nil
}

// CountHeldParcels is the guard's work queue.
func (h Handler) CountHeldParcels(ctx context.Context) ([]api.WorkQueue, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Guard {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListHeldQueue(ctx, caller.ComplexID)
	return convert.Slice(rows, func(row db.ListHeldQueueRow) api.WorkQueue {
		return api.WorkQueue{Name: "heldParcels", Count: row.ItemCount, OldestAt: &row.OldestAt}
	}), err
}

func (h Handler) queryParcels(ctx context.Context, params api.ListParcelsParams, page pagination.Page) ([]db.ListComplexParcelsRow, error) {
	caller := principal.FromContext(ctx)
	if caller.IsStaff() {
		return db.New(h.Pool).ListComplexParcels(ctx, db.ListComplexParcelsParams{
			ComplexID: caller.ComplexID, Status: string(params.Status), Pattern: buildUnitPattern(convert.ValueOrZero(params.Search)),
			AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
		})
	}
	rows, err := db.New(h.Pool).ListHouseholdParcels(ctx, db.ListHouseholdParcelsParams{
		HouseholdID: caller.HouseholdID, Status: string(params.Status),
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	return convert.Slice(rows, func(row db.ListHouseholdParcelsRow) db.ListComplexParcelsRow { return db.ListComplexParcelsRow(row) }), err
}

// buildUnitPattern accepts a whole address in any spelling, or a part of one such as "1203".
func buildUnitPattern(search string) *string {
	if building, number, err := unitname.ParseAddress(search); err == nil {
		search = building + "동 " + number
	}
	return postgres.BuildSearchPattern(&search)
}

func toParcel(row db.ListComplexParcelsRow) api.Parcel {
	parcel := row.Parcel
	return api.Parcel{
		ID: parcel.ID, Unit: api.UnitAddress{Building: row.Building, Number: row.Number}, Kind: api.ParcelKind(parcel.Kind),
		StorageLocation: parcel.StorageLocation, Memo: parcel.Memo, MovedOut: row.MovedOut, HasMembers: row.HasMembers,
		ReceivedAt: parcel.ReceivedAt, PickedUpAt: parcel.PickedUpAt,
	}
}
