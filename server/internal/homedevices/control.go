// Package homedevices controls the lights, thermostats and plugs of a unit, and lets managers provision them.
package homedevices

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/homedevices/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/live"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

const liveTopic = "homeDevices"

var commandLimit = ratelimit.Rule{Name: "home_device_command", Limit: 120, Window: time.Minute}

// Handler implements the home device and provisioning operations.
type Handler struct {
	backend.Services
	Bridge IotBridge
}

// ListHomeDevices returns the devices of the caller's unit.
func (h Handler) ListHomeDevices(ctx context.Context, _ api.ListHomeDevicesRequestObject) (api.ListHomeDevicesResponseObject, error) {
	devices, err := h.loadUnitDevices(ctx)
	return api.ListHomeDevices200JSONResponse{Items: devices}, err
}

// CommandHomeDevice sends one command without waiting for its confirmation.
func (h Handler) CommandHomeDevice(ctx context.Context, request api.CommandHomeDeviceRequestObject) (api.CommandHomeDeviceResponseObject, error) {
	device, err := h.loadUnitDevice(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if err := validateCommand(device, *request.Body); err != nil {
		return nil, err
	}
	if err := h.sendCommands(ctx, []uuid.UUID{device.ID}, *request.Body); err != nil {
		return nil, err
	}
	device, err = h.loadUnitDevice(ctx, request.ID)
	return api.CommandHomeDevice200JSONResponse(device), err
}

// TurnOffHomeDevices commands every reachable device that is on or may be about to turn on.
func (h Handler) TurnOffHomeDevices(ctx context.Context, _ api.TurnOffHomeDevicesRequestObject) (api.TurnOffHomeDevicesResponseObject, error) {
	devices, err := h.loadUnitDevices(ctx)
	if err != nil {
		return nil, err
	}
	var deviceIDs []uuid.UUID
	for _, device := range devices {
		if device.Online && (device.On || device.PendingCommand != nil) {
			deviceIDs = append(deviceIDs, device.ID)
		}
	}
	if err := h.sendCommands(ctx, deviceIDs, api.HomeDeviceCommand{On: false}); err != nil {
		return nil, err
	}
	devices, err = h.loadUnitDevices(ctx)
	return api.TurnOffHomeDevices200JSONResponse{Items: devices}, err
}

// sendCommands commits the pending state first, so that any replica can match the confirmation.
// A command that cannot be sent fails at once.
func (h Handler) sendCommands(ctx context.Context, deviceIDs []uuid.UUID, input api.HomeDeviceCommand) error {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	if err := h.Limiter.Consume(ctx, commandLimit, caller.UserID.String()); err != nil {
		return err
	}
	ctx, now := context.WithoutCancel(ctx), h.Clock.Now()
	command := Command{IsOn: input.On, Setpoint: input.Setpoint, ExpiresAt: now.Add(commandTimeout)}
	err := queries.StartCommands(ctx, db.StartCommandsParams{
		Ids: deviceIDs, CommandOn: command.IsOn, CommandSetpoint: command.Setpoint, Now: now, ExpiresAt: command.ExpiresAt,
	})
	if err != nil {
		return fmt.Errorf("start home device commands: %w", err)
	}
	defer h.Live.Publish(getHouseholdAudience(caller.ComplexID, caller.HouseholdID), live.Event{Topic: liveTopic})
	for _, id := range deviceIDs {
		if err := h.Bridge.SendCommand(ctx, mqtt.Device{ComplexID: caller.ComplexID, ID: id}, command); err != nil {
			h.Logger.Warn("send home device command", "device_id", id, "error", err)
			if err := queries.FailCommand(ctx, db.FailCommandParams{ID: id, SentAt: now}); err != nil {
				return fmt.Errorf("fail home device command: %w", err)
			}
		}
	}
	return nil
}

func (h Handler) loadUnitDevices(ctx context.Context) ([]api.HomeDevice, error) {
	rows, err := db.New(h.Pool).ListUnitDevices(ctx, principal.FromContext(ctx).UnitID)
	if err != nil {
		return nil, fmt.Errorf("list home devices: %w", err)
	}
	now := h.Clock.Now()
	return convert.Slice(rows, func(row db.HomeDevice) api.HomeDevice { return toHomeDevice(row, now) }), nil
}

func (h Handler) loadUnitDevice(ctx context.Context, id uuid.UUID) (api.HomeDevice, error) {
	row, err := db.New(h.Pool).GetUnitDevice(ctx, db.GetUnitDeviceParams{UnitID: principal.FromContext(ctx).UnitID, ID: id})
	if err != nil {
		return api.HomeDevice{}, postgres.WrapLookupError(err, "home device", id)
	}
	return toHomeDevice(row, h.Clock.Now()), nil
}

func validateCommand(device api.HomeDevice, command api.HomeDeviceCommand) error {
	bounds, setpoint := device.SetpointRange, command.Setpoint
	switch {
	case setpoint != nil && bounds == nil:
		return apperror.Invalid("setpoint", "setpoint_out_of_range", "a device of type %s has no setpoint", device.Type)
	case setpoint != nil && (*setpoint < bounds.Min || *setpoint > bounds.Max):
		return apperror.Invalid("setpoint", "setpoint_out_of_range", "setpoint is %d, expected %d to %d", *setpoint, bounds.Min, bounds.Max)
	case !device.Online:
		return apperror.Conflict("home_device_offline", "home device %s is offline", device.ID)
	default:
		return nil
	}
}
