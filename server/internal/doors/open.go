package doors

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/doors/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

const (
	// elevatorTimeout bounds how long an elevator can delay the response for a door that is already open.
	elevatorTimeout = 1500 * time.Millisecond
	testFloor       = 1
)

var (
	attemptLimit  = ratelimit.Rule{Name: "door_open", Limit: 30, Window: time.Minute}
	autoOpenLimit = ratelimit.Rule{Name: "door_auto_open", Limit: 1, Window: 30 * time.Second}
)

// OpenDoor logs every attempt that reaches the controller. A failed elevator call does not fail the opening.
func (h Handler) OpenDoor(ctx context.Context, request api.OpenDoorRequestObject) (api.OpenDoorResponseObject, error) {
	entrances, err := h.queryEntrances(ctx)
	if err != nil {
		return nil, err
	}
	index := slices.IndexFunc(entrances, func(row db.ListEntrancesRow) bool { return row.ID == request.ID })
	if index < 0 {
		return nil, apperror.NotFound("door", request.ID)
	}
	method := api.AccessMethod(request.Body.Method)
	if err := h.consumeAttempt(ctx, method); err != nil {
		return nil, err
	}
	// From here on, a client that disconnects must not cancel the command or its log entry.
	ctx = context.WithoutCancel(ctx)
	if method == api.AccessMethodManual {
		opening, err := h.openEntrance(ctx, entrances[index], method)
		return api.OpenDoor200JSONResponse(opening), err
	}
	subject := principal.FromContext(ctx).UserID.String() + request.ID.String()
	if err := h.Limiter.Consume(ctx, autoOpenLimit, subject); err != nil {
		return nil, err
	}
	opening, err := h.openEntrance(ctx, entrances[index], method)
	if opening.Result == api.DoorOpenResultFailed {
		err = errors.Join(err, h.Limiter.Reset(ctx, autoOpenLimit, subject))
	}
	return api.OpenDoor200JSONResponse(opening), err
}

// OpenIntercomDoor opens the door of an enabled intercom for the caller in ctx, and logs the attempt.
// The calling feature must check that the caller takes part in a call from that intercom.
func (h Handler) OpenIntercomDoor(ctx context.Context, doorID uuid.UUID) (api.DoorOpening, error) {
	device, err := h.findDevice(ctx, h.Pool, doorID)
	if err != nil {
		return api.DoorOpening{}, err
	}
	if api.DoorKind(device.Kind) != api.DoorKindIntercom || !device.Enabled {
		return api.DoorOpening{}, apperror.NotFound("intercom", doorID)
	}
	return h.operateDevice(ctx, device, api.AccessMethodIntercom)
}

// TestDoorDevice operates any device of the complex, also a disabled one, and logs the attempt.
func (h Handler) TestDoorDevice(ctx context.Context, request api.TestDoorDeviceRequestObject) (api.TestDoorDeviceResponseObject, error) {
	device, err := h.findDevice(ctx, h.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	opening, err := h.operateDevice(ctx, device, api.AccessMethodTest)
	return api.TestDoorDevice200JSONResponse(opening), err
}

func (h Handler) openEntrance(ctx context.Context, entrance db.ListEntrancesRow, method api.AccessMethod) (api.DoorOpening, error) {
	complexID := principal.FromContext(ctx).ComplexID
	commandErr := h.Controller.OpenDoor(ctx, mqtt.Device{ComplexID: complexID, ID: entrance.ID})
	var elevatorFloor *int
	var elevatorCall sync.WaitGroup
	if commandErr == nil && entrance.ElevatorID != nil {
		elevatorCall.Go(func() {
			elevatorFloor = h.callElevator(ctx, mqtt.Device{ComplexID: complexID, ID: *entrance.ElevatorID}, *entrance.Floor)
		})
	}
	result, err := h.recordAttempt(ctx, entrance.ID, method, commandErr)
	elevatorCall.Wait()
	return api.DoorOpening{Result: result, ElevatorFloor: elevatorFloor}, err
}

// callElevator returns the confirmed floor, or nil when the call failed.
func (h Handler) callElevator(ctx context.Context, elevator mqtt.Device, floor int) *int {
	ctx, cancel := context.WithTimeout(ctx, elevatorTimeout)
	defer cancel()
	if err := h.Controller.CallElevator(ctx, elevator, floor); err != nil {
		h.Logger.Warn("call elevator", "elevator_id", elevator.ID, "error", err)
		return nil
	}
	return &floor
}

func (h Handler) operateDevice(ctx context.Context, device db.Door, method api.AccessMethod) (api.DoorOpening, error) {
	if err := h.consumeAttempt(ctx, method); err != nil {
		return api.DoorOpening{}, err
	}
	ctx, address := context.WithoutCancel(ctx), mqtt.Device{ComplexID: device.ComplexID, ID: device.ID}
	var commandErr error
	if api.DoorKind(device.Kind) == api.DoorKindElevator {
		commandErr = h.Controller.CallElevator(ctx, address, testFloor)
	} else {
		commandErr = h.Controller.OpenDoor(ctx, address)
	}
	result, err := h.recordAttempt(ctx, device.ID, method, commandErr)
	return api.DoorOpening{Result: result}, err
}

// consumeAttempt counts each method separately, so automatic attempts cannot exhaust the manual limit.
func (h Handler) consumeAttempt(ctx context.Context, method api.AccessMethod) error {
	return h.Limiter.Consume(ctx, attemptLimit, principal.FromContext(ctx).UserID.String()+string(method))
}

func (h Handler) findDevice(ctx context.Context, querier postgres.Querier, id uuid.UUID) (db.Door, error) {
	device, err := db.New(querier).GetDevice(ctx, db.GetDeviceParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return db.Door{}, postgres.WrapLookupError(err, "door device", id)
	}
	return device, nil
}

// recordAttempt writes the access log entry of a command that ended with commandErr.
func (h Handler) recordAttempt(ctx context.Context, doorID uuid.UUID, method api.AccessMethod, commandErr error) (api.DoorOpenResult, error) {
	caller, result := principal.FromContext(ctx), api.DoorOpenResultOpened
	if commandErr != nil {
		h.Logger.Warn("open door", "door_id", doorID, "error", commandErr)
		result = api.DoorOpenResultFailed
	}
	params := db.CreateAccessLogParams{
		ComplexID: caller.ComplexID, DoorID: doorID, UserID: caller.UserID, MembershipID: caller.MembershipID,
		Method: string(method), Result: string(result), Now: h.Clock.Now(),
	}
	if !caller.IsStaff() {
		params.UnitID = &caller.UnitID
	}
	if err := db.New(h.Pool).CreateAccessLog(ctx, params); err != nil {
		return result, fmt.Errorf("create access log entry: %w", err)
	}
	return result, nil
}
