package units

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/units/db"
)

// Handler implements the unit and household operations.
type Handler struct{ backend.Services }

// ListUnits returns a page in address order. The cursor holds the last building and number, separated by a slash.
func (h Handler) ListUnits(ctx context.Context, request api.ListUnitsRequestObject) (api.ListUnitsResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Ascending)
	if err != nil {
		return nil, err
	}
	afterBuilding, afterNumber, _ := strings.Cut(page.After.Text, "/")
	rows, err := db.New(h.Pool).ListUnits(ctx, db.ListUnitsParams{
		ComplexID: principal.FromContext(ctx).ComplexID, Filter: string(convert.ValueOrZero(request.Params.Filter)),
		Pattern: BuildAddressPattern(request.Params.Search), AfterBuilding: afterBuilding, AfterNumber: afterNumber, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list units: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListUnitsRow) pagination.Key {
		return pagination.Key{Text: row.Building + "/" + row.Number}
	})
	return api.ListUnits200JSONResponse{NextCursor: nextCursor, Items: convert.Slice(rows, func(row db.ListUnitsRow) api.UnitSummary {
		return api.UnitSummary{ID: row.ID, Building: row.Building, Number: row.Number, Floor: row.Floor, Area: row.Area, Active: row.Active, MemberNames: row.MemberNames}
	})}, nil
}

// GetUnitCounts returns the size of each filter of ListUnits. An inactive unit has no members.
func (h Handler) GetUnitCounts(ctx context.Context, _ api.GetUnitCountsRequestObject) (api.GetUnitCountsResponseObject, error) {
	row, err := db.New(h.Pool).CountUnits(ctx, principal.FromContext(ctx).ComplexID)
	return api.GetUnitCounts200JSONResponse{
		All: row.UnitCount, Registered: row.RegisteredCount, Inactive: row.InactiveCount, Unregistered: row.UnitCount - row.RegisteredCount - row.InactiveCount,
	}, err
}

// GenerateUnits creates the missing units of a grid.
func (h Handler) GenerateUnits(ctx context.Context, request api.GenerateUnitsRequestObject) (api.GenerateUnitsResponseObject, error) {
	complexID, input := principal.FromContext(ctx).ComplexID, request.Body
	var result api.GenerateUnits200JSONResponse
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		result.CreatedCount, err = Generate(ctx, tx, complexID, Grid{Buildings: input.Buildings, FloorCount: input.FloorCount, LineCount: input.LineCount})
		if err != nil || result.CreatedCount == 0 {
			return err
		}
		h.publishUnitChange(tx, complexID)
		return audit.Record(ctx, tx, h.Clock.Now(), "units_generated", fmt.Sprintf("%.100s (%d)", strings.Join(input.Buildings, ", "), result.CreatedCount))
	})
	return result, err
}

// UpdateUnit replaces the unit's values. A unit with members cannot be deactivated.
func (h Handler) UpdateUnit(ctx context.Context, request api.UpdateUnitRequestObject) (api.UpdateUnitResponseObject, error) {
	input := request.Body
	params := db.UpdateUnitParams{
		ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID, Floor: input.Floor, LineNumber: input.LineNumber, Area: input.Area, Active: input.Active,
	}
	var err error
	if params.Building, err = unitname.ParseBuilding(input.Building); err != nil {
		return nil, apperror.Invalid("building", "invalid_building", "%v", err)
	}
	if params.Number, err = unitname.ParseNumber(input.Number); err != nil {
		return nil, apperror.Invalid("number", "invalid_unit_number", "%v", err)
	}
	return api.UpdateUnit204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error { return h.writeUnit(ctx, tx, params) })
}

// writeUnit reads the members after the update has locked the unit, so a concurrent approval is not missed.
func (h Handler) writeUnit(ctx context.Context, tx pgx.Tx, params db.UpdateUnitParams) error {
	queries, address := db.New(tx), unitname.FormatAddress(params.Building, params.Number)
	rowCount, err := queries.UpdateUnit(ctx, params)
	switch {
	case postgres.IsViolation(err, "units_complex_id_building_number_key"):
		return apperror.Invalid("number", "unit_exists", "the complex already has unit %s", address)
	case err != nil:
		return fmt.Errorf("update unit %s: %w", params.ID, err)
	case rowCount == 0:
		return apperror.NotFound("unit", params.ID)
	}
	members, err := queries.ListUnitMembers(ctx, params.ID)
	if err != nil {
		return fmt.Errorf("list members of unit %s: %w", params.ID, err)
	}
	if len(members) > 0 {
		if !params.Active {
			return apperror.Conflict("unit_has_members", "unit %s has %d members and cannot be deactivated", params.ID, len(members))
		}
		userIDs := convert.Slice(members, func(member db.ListUnitMembersRow) uuid.UUID { return member.UserID })
		h.RunAfterCommit(tx, func() { h.Live.Revalidate(userIDs...) })
		h.PublishAfterCommit(tx, principal.Audience{ComplexID: params.ComplexID, UserIDs: userIDs}, "profile")
	}
	h.publishUnitChange(tx, params.ComplexID)
	action := "unit_updated"
	if !params.Active {
		action = "unit_deactivated"
	}
	return audit.Record(ctx, tx, h.Clock.Now(), action, address)
}

func (h Handler) publishUnitChange(tx pgx.Tx, complexID uuid.UUID) {
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID}, "units")
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Manager}}, "members")
}
