// Package complexes creates and finds apartment complexes.
package complexes

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/complexes/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
)

// Handler implements the /complexes operations.
type Handler struct{ backend.Services }

// Definition describes a new complex.
type Definition struct {
	Name      string
	Address   string
	Latitude  float64
	Longitude float64
	Timezone  string
}

// Create inserts a complex without units.
func Create(ctx context.Context, tx pgx.Tx, now time.Time, definition Definition) (uuid.UUID, error) {
	if _, err := dates.LoadLocation(definition.Timezone); err != nil {
		return uuid.Nil, err
	}
	id, err := db.New(tx).CreateComplex(ctx, db.CreateComplexParams{
		Name: definition.Name, Address: definition.Address, Latitude: definition.Latitude,
		Longitude: definition.Longitude, Timezone: definition.Timezone, Now: now,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create complex %q: %w", definition.Name, err)
	}
	return id, nil
}

// SearchComplexes returns nothing for an empty search.
func (h Handler) SearchComplexes(ctx context.Context, request api.SearchComplexesRequestObject) (api.SearchComplexesResponseObject, error) {
	search := strings.ToLower(strings.Join(strings.Fields(convert.ValueOrZero(request.Params.Search)), ""))
	rows, err := db.New(h.Pool).SearchComplexes(ctx, convert.ValueOrZero(postgres.BuildSearchPattern(&search)))
	items := convert.Slice(rows, func(row db.SearchComplexesRow) api.Complex {
		return api.Complex{ID: row.ID, Name: row.Name, Address: row.Address, Latitude: row.Latitude, Longitude: row.Longitude, Timezone: row.Timezone}
	})
	return api.SearchComplexes200JSONResponse{Items: items}, err
}

// ListBuildings returns the building names that an applicant can choose from.
func (h Handler) ListBuildings(ctx context.Context, request api.ListBuildingsRequestObject) (api.ListBuildingsResponseObject, error) {
	buildings, err := db.New(h.Pool).ListBuildings(ctx, request.ID)
	return api.ListBuildings200JSONResponse{Items: buildings}, err
}
