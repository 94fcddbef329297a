// Package doors opens entrances, calls elevators and keeps the access log.
package doors

import (
	"context"
	"fmt"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/doors/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
)

const liveTopic = "doors"

// Handler implements the door, door device and access log operations.
type Handler struct {
	backend.Services
	Controller DoorController
}

// ListDoors returns the entrances that the caller may open, and the positions that delimit the complex.
func (h Handler) ListDoors(ctx context.Context, _ api.ListDoorsRequestObject) (api.ListDoorsResponseObject, error) {
	entrances, err := h.LoadEntrances(ctx)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListComplexPositions(ctx, principal.FromContext(ctx).ComplexID)
	if err != nil {
		return nil, fmt.Errorf("list complex positions: %w", err)
	}
	positions := convert.Slice(rows, func(row db.ListComplexPositionsRow) api.DoorPosition {
		return api.DoorPosition{Latitude: row.Latitude, Longitude: row.Longitude}
	})
	return api.ListDoors200JSONResponse{Items: entrances, ComplexPositions: positions}, nil
}

// LoadEntrances returns the common doors and those of the caller's building. Staff get every entrance.
func (h Handler) LoadEntrances(ctx context.Context) ([]api.Door, error) {
	rows, err := h.queryEntrances(ctx)
	return convert.Slice(rows, toDoor), err
}

func (h Handler) queryEntrances(ctx context.Context) ([]db.ListEntrancesRow, error) {
	caller := principal.FromContext(ctx)
	rows, err := db.New(h.Pool).ListEntrances(ctx, db.ListEntrancesParams{
		ComplexID: caller.ComplexID, IsStaff: caller.IsStaff(), Building: caller.Building, UnitID: caller.UnitID,
	})
	if err != nil {
		return nil, fmt.Errorf("query entrances: %w", err)
	}
	return rows, nil
}

func toDoor(row db.ListEntrancesRow) api.Door {
	door := api.Door{
		ID: row.ID, Name: row.Name, Building: row.Building, BeaconID: row.BeaconID,
		RssiThreshold: row.RssiThreshold, Position: toPosition(row.Latitude, row.Longitude),
	}
	if row.ElevatorID != nil {
		door.ElevatorFloor = row.Floor
	}
	return door
}

func toPosition(latitude, longitude *float64) *api.DoorPosition {
	if latitude == nil || longitude == nil {
		return nil
	}
	return &api.DoorPosition{Latitude: *latitude, Longitude: *longitude}
}
