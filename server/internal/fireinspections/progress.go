package fireinspections

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/fireinspections/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/spreadsheet"
)

// GetFireInspectionProgress counts the active units, those with a report, and the defects.
func (h Handler) GetFireInspectionProgress(ctx context.Context, request api.GetFireInspectionProgressRequestObject) (api.GetFireInspectionProgressResponseObject, error) {
	inspection, err := findInspection(ctx, h.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	counts, err := db.New(h.Pool).CountProgress(ctx, db.CountProgressParams{ComplexID: inspection.ComplexID, InspectionID: inspection.ID})
	return api.GetFireInspectionProgress200JSONResponse{
		Inspection: toInspection(inspection), UnitCount: counts.UnitCount, CompletedCount: counts.CompletedCount, DefectCount: counts.DefectCount,
	}, err
}

// ListUninspectedUnits returns one page of the units without a report.
func (h Handler) ListUninspectedUnits(ctx context.Context, request api.ListUninspectedUnitsRequestObject) (api.ListUninspectedUnitsResponseObject, error) {
	inspection, err := findInspection(ctx, h.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Ascending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListRemainingUnits(ctx, db.ListRemainingUnitsParams{
		ComplexID: inspection.ComplexID, InspectionID: inspection.ID, AfterKey: page.After.Text, FetchCount: &page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list remaining units: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListRemainingUnitsRow) pagination.Key { return pagination.Key{Text: row.SortKey} })
	items := convert.Slice(rows, func(row db.ListRemainingUnitsRow) api.UninspectedUnit {
		return api.UninspectedUnit{ID: row.ID, Unit: api.UnitAddress{Building: row.Building, Number: row.Number}, HasMembers: row.HasMembers}
	})
	return api.ListUninspectedUnits200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// ExportUninspectedUnits returns every unit without a report, and whether the app can reach its household.
func (h Handler) ExportUninspectedUnits(ctx context.Context, request api.ExportUninspectedUnitsRequestObject) (api.ExportUninspectedUnitsResponseObject, error) {
	inspection, err := findInspection(ctx, h.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListRemainingUnits(ctx, db.ListRemainingUnitsParams{ComplexID: inspection.ComplexID, InspectionID: inspection.ID})
	if err != nil {
		return nil, fmt.Errorf("list remaining units: %w", err)
	}
	membershipLabels := map[bool]string{true: "가입", false: "미가입"}
	workbook, err := spreadsheet.Write("미점검 세대", []string{"동", "호", "앱 가입"}, convert.Slice(rows, func(row db.ListRemainingUnitsRow) []any {
		return []any{row.Building, row.Number, membershipLabels[row.HasMembers]}
	}))
	return api.ExportUninspectedUnits200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, err
}

// RemindUninspectedUnits notifies the households without a report, at most once a day.
func (h Handler) RemindUninspectedUnits(ctx context.Context, request api.RemindUninspectedUnitsRequestObject) (api.RemindUninspectedUnitsResponseObject, error) {
	return api.RemindUninspectedUnits204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		inspection, err := h.findOpenInspection(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		rows, err := db.New(tx).ListRemainingUnits(ctx, db.ListRemainingUnitsParams{ComplexID: inspection.ComplexID, InspectionID: inspection.ID})
		if err != nil {
			return fmt.Errorf("list remaining units: %w", err)
		}
		if len(rows) == 0 {
			return nil
		}
		audience := getResidents(inspection.ComplexID)
		for _, row := range rows {
			audience.HouseholdIDs = append(audience.HouseholdIDs, row.HouseholdID)
		}
		message := buildMessage(notifications.Text{Korean: "소방시설 세대점검이 남았어요", English: "Your fire self-inspection is still due"}, inspection)
		message.DeduplicationKey = new(fmt.Sprintf("fire-reminder:%s:%s", inspection.ID, h.getToday(ctx).Format(time.DateOnly)))
		if err := notifications.Send(ctx, tx, h.Services, audience, message); err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "fire_inspection_reminded", inspection.Title)
	})
}

// ListFireDefects returns one page of the defects that households reported in a period.
func (h Handler) ListFireDefects(ctx context.Context, request api.ListFireDefectsRequestObject) (api.ListFireDefectsResponseObject, error) {
	inspection, err := findInspection(ctx, h.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListDefects(ctx, db.ListDefectsParams{
		InspectionID: inspection.ID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list fire defects: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListDefectsRow) pagination.Key {
		return pagination.Key{Time: row.FireAnswer.SubmittedAt, ID: row.FireAnswer.ID}
	})
	items := convert.Slice(rows, func(row db.ListDefectsRow) api.FireDefect {
		return api.FireDefect{Unit: api.UnitAddress{Building: row.Building, Number: row.Number}, Answer: toAnswer(row.FireAnswer)}
	})
	return api.ListFireDefects200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
