// Package places lists the hospitals, academies and shops near a complex, with their coupons.
package places

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/notifications"
	"madang/server/internal/places/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// maxPlaceCount bounds one category of one complex, which the app loads whole.
const maxPlaceCount = 2000

// Handler implements the place, place import and coupon operations.
type Handler struct{ backend.Services }

// ListPlaces returns every place of a category.
func (h Handler) ListPlaces(ctx context.Context, request api.ListPlacesRequestObject) (api.ListPlacesResponseObject, error) {
	rows, err := db.New(h.Pool).ListPlaces(ctx, db.ListPlacesParams{
		ComplexID: principal.FromContext(ctx).ComplexID, Category: string(request.Params.Category), Today: h.getToday(ctx),
	})
	items := convert.Slice(rows, func(row db.ListPlacesRow) api.PlaceSummary {
		return api.PlaceSummary{
			ID: row.ID, Name: row.Name, Specialty: row.Specialty, Address: row.Address,
			Latitude: row.Latitude, Longitude: row.Longitude, HasCoupon: row.HasCoupon,
		}
	})
	return api.ListPlaces200JSONResponse{Items: items}, err
}

// GetPlace returns a place with its coupons, latest expiry first.
func (h Handler) GetPlace(ctx context.Context, request api.GetPlaceRequestObject) (api.GetPlaceResponseObject, error) {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	place, err := queries.GetPlace(ctx, db.GetPlaceParams{ComplexID: caller.ComplexID, ID: request.ID})
	if err != nil {
		return nil, postgres.WrapLookupError(err, "place", request.ID)
	}
	rows, err := queries.ListPlaceCoupons(ctx, db.ListPlaceCouponsParams{PlaceID: place.ID, UserID: caller.UserID, IsManager: caller.Access == principal.Manager})
	coupons := convert.Slice(rows, func(row db.ListPlaceCouponsRow) api.Coupon { return toCoupon(caller, db.GetCouponRow(row)) })
	return api.GetPlace200JSONResponse{Place: toPlace(place), Coupons: coupons}, err
}

// CreatePlace adds a place.
func (h Handler) CreatePlace(ctx context.Context, request api.CreatePlaceRequestObject) (api.CreatePlaceResponseObject, error) {
	place, err := h.savePlace(ctx, *request.Body, "place_created", func(queries *db.Queries, fields db.CreatePlaceParams) (db.Place, error) {
		return queries.CreatePlace(ctx, fields)
	})
	return api.CreatePlace201JSONResponse(toPlace(place)), err
}

// UpdatePlace replaces the fields of a place.
func (h Handler) UpdatePlace(ctx context.Context, request api.UpdatePlaceRequestObject) (api.UpdatePlaceResponseObject, error) {
	place, err := h.savePlace(ctx, *request.Body, "place_updated", func(queries *db.Queries, fields db.CreatePlaceParams) (db.Place, error) {
		return queries.UpdatePlace(ctx, db.UpdatePlaceParams{
			ComplexID: fields.ComplexID, ID: request.ID, Category: fields.Category, Name: fields.Name, Specialty: fields.Specialty,
			Address: fields.Address, Phone: fields.Phone, Hours: fields.Hours, Latitude: fields.Latitude, Longitude: fields.Longitude,
		})
	})
	return api.UpdatePlace200JSONResponse(toPlace(place)), err
}

// DeletePlace deletes a place with its coupons, their claims and their notifications.
func (h Handler) DeletePlace(ctx context.Context, request api.DeletePlaceRequestObject) (api.DeletePlaceResponseObject, error) {
	complexID := principal.FromContext(ctx).ComplexID
	return api.DeletePlace204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		name, err := db.New(tx).DeletePlace(ctx, db.DeletePlaceParams{ComplexID: complexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "place", request.ID)
		}
		if err := notifications.WithdrawByLink(ctx, tx, h.Services, notifications.SelectBenefitRecipients(complexID), buildLink(request.ID)); err != nil {
			return err
		}
		return h.recordChange(ctx, tx, "place_deleted", name)
	})
}

// savePlace applies the rules that creation and update share around writeRow.
func (h Handler) savePlace(ctx context.Context, input api.PlaceInput, action string, writeRow func(*db.Queries, db.CreatePlaceParams) (db.Place, error)) (db.Place, error) {
	if (input.Latitude == nil) != (input.Longitude == nil) {
		return db.Place{}, apperror.Invalid("longitude", "incomplete_coordinates", "latitude and longitude must be given together")
	}
	fields := db.CreatePlaceParams{
		ComplexID: principal.FromContext(ctx).ComplexID, Category: string(input.Category), Name: collapseSpaces(input.Name),
		Specialty: input.Specialty, Address: collapseSpaces(input.Address), Phone: input.Phone, Hours: input.Hours,
		Latitude: input.Latitude, Longitude: input.Longitude,
	}
	var place db.Place
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		place, err = writeRow(db.New(tx), fields)
		if postgres.IsViolation(err, "places_identity") {
			return apperror.Invalid("name", "duplicate_place", "a %s named %q already exists at this address", fields.Category, fields.Name)
		}
		if err != nil {
			return postgres.WrapLookupError(err, "place", fields.Name)
		}
		if err := enforcePlaceLimit(ctx, tx, place.Category); err != nil {
			return err
		}
		return h.recordChange(ctx, tx, action, place.Name)
	})
	return place, err
}

// enforcePlaceLimit runs after the write. The lock makes concurrent writers count one after the other.
func enforcePlaceLimit(ctx context.Context, tx pgx.Tx, category string) error {
	complexID := principal.FromContext(ctx).ComplexID
	if err := db.New(tx).LockComplex(ctx, complexID); err != nil {
		return fmt.Errorf("lock complex %s: %w", complexID, err)
	}
	placeCount, err := db.New(tx).CountPlaces(ctx, db.CountPlacesParams{ComplexID: complexID, Category: category})
	if err != nil {
		return fmt.Errorf("count places: %w", err)
	}
	return checkPlaceCount(placeCount)
}

func checkPlaceCount(placeCount int) error {
	if placeCount > maxPlaceCount {
		return apperror.Conflict("too_many_places", "the category would have %d places, expected at most %d", placeCount, maxPlaceCount)
	}
	return nil
}

func (h Handler) recordChange(ctx context.Context, tx pgx.Tx, action, subject string) error {
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: principal.FromContext(ctx).ComplexID}, "places")
	return audit.Record(ctx, tx, h.Clock.Now(), action, subject)
}

func (h Handler) getToday(ctx context.Context) time.Time {
	return dates.GetLocalDate(h.Clock.Now(), principal.FromContext(ctx).Location)
}

func collapseSpaces(text string) string { return strings.Join(strings.Fields(text), " ") }

func buildLink(placeID uuid.UUID) string { return "/nearby/" + placeID.String() }

func toPlace(row db.Place) api.Place {
	return api.Place{
		ID: row.ID, Category: api.PlaceCategory(row.Category), Name: row.Name, Specialty: row.Specialty, Address: row.Address,
		Phone: row.Phone, Hours: row.Hours, Latitude: row.Latitude, Longitude: row.Longitude,
	}
}
