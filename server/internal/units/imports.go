package units

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/platform/spreadsheet"
	"madang/server/internal/platform/upload"
	"madang/server/internal/units/db"
)

const (
	previewLifetime = 24 * time.Hour
	maxListedErrors = 200
	maxListedUnits  = 10
)

var importLimit = ratelimit.Rule{Name: "unit_import", Limit: 300, Window: time.Hour}

// PreviewUnitImport parses and stores a spreadsheet without changing any unit.
func (h Handler) PreviewUnitImport(ctx context.Context, request api.PreviewUnitImportRequestObject) (api.PreviewUnitImportResponseObject, error) {
	caller, now := principal.FromContext(ctx), h.Clock.Now()
	if err := h.Limiter.Consume(ctx, importLimit, caller.UserID.String()); err != nil {
		return nil, err
	}
	file, err := upload.ReadFile(request.Body)
	if err != nil {
		return nil, err
	}
	sheet, err := spreadsheet.Read(file.Content, importColumns)
	if err != nil {
		return nil, err
	}
	rows, problems, err := parseSheet(sheet, dates.GetLocalDate(now, caller.Location))
	if err != nil {
		return nil, err
	}
	queries := db.New(h.Pool)
	existing, err := queries.ListAddresses(ctx, caller.ComplexID)
	if err != nil {
		return nil, fmt.Errorf("list unit addresses: %w", err)
	}
	preview := buildPreview(rows, problems, existing)
	preview.HasOtherSheets = sheet.HasOtherSheets
	preview.FileName = file.Name
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return nil, fmt.Errorf("encode %d unit rows: %w", len(rows), err)
	}
	preview.ID, err = queries.CreateImport(ctx, db.CreateImportParams{
		ComplexID: caller.ComplexID, FileName: preview.FileName, UnitRows: encodedRows, ErrorCount: len(problems), Now: now,
	})
	return api.PreviewUnitImport201JSONResponse(preview), err
}

// ApplyUnitImport creates the missing units and updates the values that the file gives.
// It never replaces a move-in date, so an old file cannot open a previous family's months to the current one.
func (h Handler) ApplyUnitImport(ctx context.Context, request api.ApplyUnitImportRequestObject) (api.ApplyUnitImportResponseObject, error) {
	complexID, now := principal.FromContext(ctx).ComplexID, h.Clock.Now()
	var result api.ApplyUnitImport200JSONResponse
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		preview, err := queries.LockImport(ctx, db.LockImportParams{ComplexID: complexID, ID: request.ID, Cutoff: now.Add(-previewLifetime)})
		switch {
		case err != nil:
			return postgres.WrapLookupError(err, "unit import", request.ID)
		case preview.ErrorCount > 0:
			return apperror.Conflict("unit_import_has_errors", "import %s has %d errors", request.ID, preview.ErrorCount)
		case preview.Applied:
			return nil
		}
		if err := queries.LockComplex(ctx, complexID); err != nil {
			return fmt.Errorf("lock complex %s: %w", complexID, err)
		}
		if result.CreatedCount, err = queries.UpsertImportedUnits(ctx, db.UpsertImportedUnitsParams{ComplexID: complexID, ID: request.ID}); err != nil {
			return fmt.Errorf("write units of import %s: %w", request.ID, err)
		}
		if err := queries.MarkImportApplied(ctx, request.ID); err != nil {
			return fmt.Errorf("mark import %s as applied: %w", request.ID, err)
		}
		h.publishUnitChange(tx, complexID)
		return audit.Record(ctx, tx, now, "units_imported", preview.FileName)
	})
	return result, err
}

// DeleteExpiredImports is the retention hook for previews.
func DeleteExpiredImports(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteExpiredImports(ctx, now.Add(-previewLifetime))
}

func buildPreview(rows []importRow, problems []spreadsheet.Problem, existing []db.ListAddressesRow) api.UnitImport {
	existingAddresses, buildings := map[db.ListAddressesRow]bool{}, map[string]bool{}
	for _, address := range existing {
		existingAddresses[address] = true
	}
	preview := api.UnitImport{UnitCount: len(rows), ErrorCount: len(problems), Errors: problems[:min(len(problems), maxListedErrors)]}
	for _, row := range rows {
		buildings[row.Building] = true
		if !existingAddresses[db.ListAddressesRow{Building: row.Building, Number: row.Number}] {
			preview.NewUnitCount++
		}
	}
	preview.BuildingCount = len(buildings)
	preview.Units = convert.Slice(rows[:min(len(rows), maxListedUnits)], func(row importRow) api.ImportedUnit {
		return api.ImportedUnit{Building: row.Building, Number: row.Number, Floor: row.Floor, Area: row.Area, MoveInDate: row.MoveInDate}
	})
	return preview
}
