package fees

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/fees/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
)

// GetUnitFees returns the statements of every occupant of a unit, which may be deactivated.
func (h Handler) GetUnitFees(ctx context.Context, request api.GetUnitFeesRequestObject) (api.GetUnitFeesResponseObject, error) {
	complexID, queries := principal.FromContext(ctx).ComplexID, db.New(h.Pool)
	building, buildingErr := unitname.ParseBuilding(request.Params.Building)
	number, numberErr := unitname.ParseNumber(request.Params.Number)
	if err := errors.Join(buildingErr, numberErr); err != nil {
		return nil, apperror.Invalid("number", "unknown_unit", "%v", err)
	}
	unitID, err := queries.FindUnit(ctx, db.FindUnitParams{ComplexID: complexID, Building: building, Number: number})
	if postgres.IsNoRows(err) {
		return nil, apperror.Invalid("number", "unknown_unit", "the complex has no unit %s-%s", building, number)
	}
	if err != nil {
		return nil, fmt.Errorf("query unit %s-%s: %w", building, number, err)
	}
	selection := db.ListStatementsParams{ComplexID: complexID, UnitID: unitID}
	statements, nextCursor, err := listStatementPage(ctx, queries, selection, request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	households, err := queries.ListUnitHouseholds(ctx, db.ListUnitHouseholdsParams{ComplexID: complexID, UnitID: unitID})
	if err != nil {
		return nil, fmt.Errorf("list households of unit %s: %w", unitID, err)
	}
	return api.GetUnitFees200JSONResponse{
		Unit: api.UnitAddress{Building: building, Number: number}, Statements: statements, NextCursor: nextCursor,
		Households: convert.Slice(households, func(row db.ListUnitHouseholdsRow) api.FeeHousehold {
			return api.FeeHousehold{ID: row.ID, Current: row.Status == "current", MoveInDate: dates.ToAPI(row.MoveInDate), MoveOutDate: dates.ToAPI(row.MoveOutDate)}
		}),
	}, nil
}

// GetOwnRepairReserveCertificate returns the certificate of the caller's household.
func (h Handler) GetOwnRepairReserveCertificate(ctx context.Context, _ api.GetOwnRepairReserveCertificateRequestObject) (api.GetOwnRepairReserveCertificateResponseObject, error) {
	certificate, err := h.loadCertificate(ctx, principal.FromContext(ctx).HouseholdID)
	return api.GetOwnRepairReserveCertificate200JSONResponse(certificate), err
}

// GetRepairReserveCertificate returns the certificate of any household of the complex, also an ended one.
func (h Handler) GetRepairReserveCertificate(ctx context.Context, request api.GetRepairReserveCertificateRequestObject) (api.GetRepairReserveCertificateResponseObject, error) {
	certificate, err := h.loadCertificate(ctx, request.ID)
	return api.GetRepairReserveCertificate200JSONResponse(certificate), err
}

func (h Handler) loadCertificate(ctx context.Context, householdID uuid.UUID) (api.RepairReserveCertificate, error) {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	heading, err := queries.GetCertificateHeading(ctx, db.GetCertificateHeadingParams{ComplexID: caller.ComplexID, ID: householdID})
	if err != nil {
		return api.RepairReserveCertificate{}, postgres.WrapLookupError(err, "household", householdID)
	}
	rows, err := queries.ListRepairReserves(ctx, db.ListRepairReservesParams{ComplexID: caller.ComplexID, HouseholdID: householdID})
	if err != nil {
		return api.RepairReserveCertificate{}, fmt.Errorf("list repair reserves of household %s: %w", householdID, err)
	}
	certificate := api.RepairReserveCertificate{
		ComplexName: heading.Name, ComplexAddress: heading.Address, OfficePhone: heading.OfficePhone,
		Unit: api.UnitAddress{Building: heading.Building, Number: heading.Number}, MemberNames: heading.MemberNames,
		Months: []api.RepairReserveMonth{}, IssueDate: types.Date{Time: dates.GetLocalDate(h.Clock.Now(), caller.Location)},
	}
	for _, row := range rows {
		certificate.Total += row.Amount
		certificate.Months = append(certificate.Months, api.RepairReserveMonth{
			Month: formatMonth(row.Month), Amount: row.Amount, Partial: row.IsMoveInMonth || row.IsMoveOutMonth,
		})
	}
	return certificate, nil
}
