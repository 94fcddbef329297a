package parking

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/spreadsheet"
)

var chargeLabels = []string{"동", "호", "차량 대수", "주차비", "전출일"}

type charge struct {
	api.HouseholdParkingSummary
	// moveOutDate tells apart two households that occupied one unit in the month.
	moveOutDate *time.Time
}

// GetParkingCharges returns the charge of each household that had a vehicle in the month.
func (h Handler) GetParkingCharges(ctx context.Context, request api.GetParkingChargesRequestObject) (api.GetParkingChargesResponseObject, error) {
	charges, err := calculateCharges(ctx, db.New(h.Pool), request.Params.Month)
	items := convert.Slice(charges, func(item charge) api.HouseholdParkingSummary { return item.HouseholdParkingSummary })
	return api.GetParkingCharges200JSONResponse{Items: items}, err
}

// ExportParkingCharges returns the month's charges as a workbook.
func (h Handler) ExportParkingCharges(ctx context.Context, request api.ExportParkingChargesRequestObject) (api.ExportParkingChargesResponseObject, error) {
	month := request.Params.Month
	charges, err := calculateCharges(ctx, db.New(h.Pool), month)
	if err != nil {
		return nil, err
	}
	content, err := spreadsheet.Write("주차비 "+month, chargeLabels, convert.Slice(charges, toChargeCells))
	if err != nil {
		return nil, err
	}
	err = h.RunTransaction(ctx, func(tx pgx.Tx) error { return audit.Record(ctx, tx, h.Clock.Now(), "parking_charges_exported", month) })
	return api.ExportParkingCharges200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: content, ContentLength: int64(content.Len()),
	}, err
}

// calculateCharges applies the rates at the end of month to each household's highest simultaneous vehicle count in it.
func calculateCharges(ctx context.Context, queries *db.Queries, month string) ([]charge, error) {
	caller := principal.FromContext(ctx)
	firstDay, err := dates.ParseMonth(month)
	if err != nil {
		return nil, err
	}
	rates, err := loadMonthRates(ctx, queries, firstDay)
	if err != nil {
		return nil, err
	}
	pastTerms, err := loadPastTerms(ctx, queries, firstDay)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListPeakVehicleCounts(ctx, db.ListPeakVehicleCountsParams{
		ComplexID: caller.ComplexID, Month: firstDay, MonthStart: dates.GetStartOfDay(firstDay, caller.Location),
		MonthEnd: dates.GetStartOfDay(firstDay.AddDate(0, 1, 0), caller.Location),
	})
	if err != nil {
		return nil, fmt.Errorf("count vehicles in %s: %w", month, err)
	}
	return convert.Slice(rows, func(row db.ListPeakVehicleCountsRow) charge {
		if past, isReplaced := pastTerms[row.ID]; isReplaced {
			row.Allowance, row.ExtraVehicleFee = past.Allowance, past.ExtraVehicleFee
		}
		return charge{moveOutDate: row.MoveOutDate, HouseholdParkingSummary: api.HouseholdParkingSummary{
			ID: row.ID, Unit: api.UnitAddress{Building: row.Building, Number: row.Number}, VehicleCount: row.VehicleCount,
			HasOwnTerms: row.Allowance != nil, MonthlyFee: selectTariff(rates, row.Allowance, row.ExtraVehicleFee).calculateFee(row.VehicleCount),
		}}
	}), nil
}

func toChargeCells(item charge) []any {
	cells := []any{item.Unit.Building, item.Unit.Number, item.VehicleCount, item.MonthlyFee}
	if item.moveOutDate != nil {
		cells = append(cells, item.moveOutDate.Format(time.DateOnly))
	}
	return cells
}
