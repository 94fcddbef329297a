package places

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/places/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/platform/spreadsheet"
	"madang/server/internal/platform/upload"
)

const (
	maxListedRows  = 100
	maxSampleCount = 5
	importLifetime = 24 * time.Hour
)

var importLimit = ratelimit.Rule{Name: "place_import", Limit: 300, Window: time.Hour}

// PreviewPlaceImport reads a spreadsheet and stores its places for ConfirmPlaceImport.
func (h Handler) PreviewPlaceImport(ctx context.Context, request api.PreviewPlaceImportRequestObject) (api.PreviewPlaceImportResponseObject, error) {
	complexID, queries := principal.FromContext(ctx).ComplexID, db.New(h.Pool)
	if err := h.Limiter.Consume(ctx, importLimit, principal.FromContext(ctx).UserID.String()); err != nil {
		return nil, err
	}
	file, err := upload.ReadFile(request.Body)
	if err != nil {
		return nil, err
	}
	category := api.PlaceCategory(file.Fields["category"])
	if !category.Valid() {
		return nil, apperror.Invalid("category", "invalid_request", "category %.20q is not hospital, academy or shop", category)
	}
	sheet, err := spreadsheet.Read(file.Content, buildColumns())
	if err != nil {
		return nil, err
	}
	origin, err := queries.GetComplexCoordinates(ctx, complexID)
	if err != nil {
		return nil, fmt.Errorf("query coordinates of complex %s: %w", complexID, err)
	}
	stored, err := queries.ListPlaces(ctx, db.ListPlacesParams{ComplexID: complexID, Category: string(category), Today: h.getToday(ctx)})
	if err != nil {
		return nil, fmt.Errorf("list places: %w", err)
	}
	parsed := placeReader{sheet: sheet, category: category, origin: origin}.readPlaces()
	preview := buildPreview(parsed, stored)
	preview.HasOtherSheets = sheet.HasOtherSheets
	if err := checkPlaceCount(len(stored) + preview.NewCount); err != nil {
		return nil, err
	}
	params := db.CreateImportParams{ComplexID: complexID, Category: string(category), FileName: file.Name, Status: "ready", Now: h.Clock.Now()}
	if preview.InvalidCount > 0 {
		params.Status = "invalid"
	}
	if params.Places, err = json.Marshal(parsed.places); err != nil {
		return nil, fmt.Errorf("encode places: %w", err)
	}
	preview.ID, err = queries.CreateImport(ctx, params)
	return api.PreviewPlaceImport201JSONResponse(preview), err
}

// ConfirmPlaceImport adds and updates the places of a preview. It deletes none, and a repeated request changes nothing.
func (h Handler) ConfirmPlaceImport(ctx context.Context, request api.ConfirmPlaceImportRequestObject) (api.ConfirmPlaceImportResponseObject, error) {
	return api.ConfirmPlaceImport204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		preview, err := queries.LockImport(ctx, db.LockImportParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		switch {
		case err != nil:
			return postgres.WrapLookupError(err, "place import", request.ID)
		case preview.Status == "invalid":
			return apperror.Conflict("place_import_invalid", "place import %s has invalid rows", request.ID)
		case preview.Status == "confirmed":
			return nil
		}
		if err := queries.ApplyImport(ctx, request.ID); err != nil {
			return fmt.Errorf("apply place import %s: %w", request.ID, err)
		}
		if err := enforcePlaceLimit(ctx, tx, preview.Category); err != nil {
			return err
		}
		if err := queries.MarkImportConfirmed(ctx, request.ID); err != nil {
			return fmt.Errorf("confirm place import %s: %w", request.ID, err)
		}
		return h.recordChange(ctx, tx, "places_imported", preview.FileName)
	})
}

// DeleteOldImports is the retention step for previews.
func DeleteOldImports(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteOldImports(ctx, now.Add(-importLifetime))
}

func buildPreview(parsed parsedPlaces, stored []db.ListPlacesRow) api.PlaceImport {
	preview := api.PlaceImport{
		RowCount:       len(parsed.places) + len(parsed.duplicates) + len(parsed.problems),
		DuplicateCount: len(parsed.duplicates), InvalidCount: len(parsed.problems),
		Samples:    parsed.places[:min(len(parsed.places), maxSampleCount)],
		Duplicates: parsed.duplicates[:min(len(parsed.duplicates), maxListedRows)],
		Errors:     parsed.problems[:min(len(parsed.problems), maxListedRows)],
	}
	isStored := map[placeKey]bool{}
	for _, place := range stored {
		isStored[placeKey{place.Name, place.Address}] = true
	}
	for _, place := range parsed.places {
		if isStored[placeKey{place.Name, place.Address}] {
			preview.UpdatedCount++
		} else {
			preview.NewCount++
		}
		if place.Latitude == nil {
			preview.UnlocatedCount++
		}
	}
	return preview
}
