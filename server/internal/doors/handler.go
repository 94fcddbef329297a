// Package doors opens entrances, calls elevators and keeps the access log.
package doors

import (
	"context"
	"fmt"
	"slices"
	"time"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/doors/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

var openLimit = ratelimit.Rule{Name: "door_open", Limit: 30, Window: time.Minute}

// Handler implements the /doors operations.
type Handler struct {
	backend.Services
	Controller DoorController
}

// ListDoors returns the entrances that the caller may open.
func (h Handler) ListDoors(ctx context.Context, _ api.ListDoorsRequestObject) (api.ListDoorsResponseObject, error) {
	entrances, err := h.LoadEntrances(ctx)
	return api.ListDoors200JSONResponse{Items: entrances}, err
}

// LoadEntrances returns the common doors and those of the caller's building. Staff get every entrance.
func (h Handler) LoadEntrances(ctx context.Context) ([]api.Door, error) {
	caller := principal.FromContext(ctx)
	rows, err := db.New(h.Pool).ListEntrances(ctx, db.ListEntrancesParams{
		ComplexID: caller.ComplexID, IsStaff: caller.IsStaff(), Building: caller.Building,
	})
	return convert.Slice(rows, func(row db.ListEntrancesRow) api.Door {
		return api.Door{ID: row.ID, Name: row.Name, Building: row.Building}
	}), err
}

// OpenDoor logs every attempt. A failed elevator call does not fail the opening.
func (h Handler) OpenDoor(ctx context.Context, request api.OpenDoorRequestObject) (api.OpenDoorResponseObject, error) {
	caller := principal.FromContext(ctx)
	entrances, err := h.LoadEntrances(ctx)
	if err != nil {
		return nil, fmt.Errorf("list entrances: %w", err)
	}
	index := slices.IndexFunc(entrances, func(door api.Door) bool { return door.ID == request.ID })
	if index < 0 {
		return nil, apperror.NotFound("door", request.ID)
	}
	if err := h.Limiter.Consume(ctx, openLimit, caller.UserID.String()); err != nil {
		return nil, err
	}
	opening := api.DoorOpening{Result: api.DoorOpenResultOpened}
	if err := h.Controller.OpenDoor(ctx, caller.ComplexID, request.ID); err != nil {
		h.Logger.Warn("open door", "door_id", request.ID, "error", err)
		opening.Result = api.DoorOpenResultFailed
	} else if entrances[index].Building != nil {
		opening.ElevatorFloor = h.callElevator(ctx, caller)
	}
	// The attempt is logged even when the client has disconnected.
	err = db.New(h.Pool).CreateAccessLog(context.WithoutCancel(ctx), db.CreateAccessLogParams{
		ComplexID: caller.ComplexID, DoorID: request.ID, UserID: caller.UserID,
		Method: string(request.Body.Method), Result: string(opening.Result), Now: h.Clock.Now(),
	})
	return api.OpenDoor200JSONResponse(opening), err
}

// callElevator returns the confirmed floor, or nil when the caller has no floor or the call failed.
func (h Handler) callElevator(ctx context.Context, caller principal.Principal) *int {
	elevator, err := db.New(h.Pool).GetElevator(ctx, caller.UnitID)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err == nil {
		err = h.Controller.CallElevator(ctx, caller.ComplexID, elevator.ID, elevator.Floor)
	}
	if err != nil {
		h.Logger.Warn("call elevator", "unit_id", caller.UnitID, "error", err)
		return nil
	}
	return &elevator.Floor
}
