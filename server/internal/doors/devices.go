package doors

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/doors/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/live"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const maxDeviceCount = 1000

// ListDoorDevices returns every device of the complex.
func (h Handler) ListDoorDevices(ctx context.Context, _ api.ListDoorDevicesRequestObject) (api.ListDoorDevicesResponseObject, error) {
	rows, err := db.New(h.Pool).ListDevices(ctx, principal.FromContext(ctx).ComplexID)
	if err != nil {
		return nil, fmt.Errorf("list door devices: %w", err)
	}
	return api.ListDoorDevices200JSONResponse{Items: convert.Slice(rows, toDevice)}, nil
}

// CreateDoorDevice adds a device, which is offline until it reports its availability.
func (h Handler) CreateDoorDevice(ctx context.Context, request api.CreateDoorDeviceRequestObject) (api.CreateDoorDeviceResponseObject, error) {
	var device db.Door
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		deviceCount, err := db.New(tx).CountDevices(ctx, principal.FromContext(ctx).ComplexID)
		if err != nil {
			return fmt.Errorf("count door devices: %w", err)
		}
		if deviceCount >= maxDeviceCount {
			return apperror.Conflict("too_many_doors", "a complex has at most %d door devices", maxDeviceCount)
		}
		device, err = h.saveDevice(ctx, tx, uuid.New(), *request.Body, "door_created")
		return err
	})
	return api.CreateDoorDevice201JSONResponse(toDevice(device)), err
}

// UpdateDoorDevice replaces the settings of a device.
func (h Handler) UpdateDoorDevice(ctx context.Context, request api.UpdateDoorDeviceRequestObject) (api.UpdateDoorDeviceResponseObject, error) {
	var device db.Door
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		previous, err := h.findDevice(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if api.DoorKind(previous.Kind) != request.Body.Kind {
			return apperror.Invalid("kind", "door_kind_fixed", "kind is %s and cannot become %s", previous.Kind, request.Body.Kind)
		}
		action := "door_updated"
		if previous.Enabled && !request.Body.Enabled {
			action = "door_disabled"
		}
		device, err = h.saveDevice(ctx, tx, request.ID, *request.Body, action)
		return err
	})
	return api.UpdateDoorDevice200JSONResponse(toDevice(device)), err
}

// RecordDoorAvailability stores an availability report. Every replica calls it, and the first one changes the row.
func (h Handler) RecordDoorAvailability(ctx context.Context, device mqtt.Device, isOnline bool) error {
	rowCount, err := db.New(h.Pool).SetOnline(ctx, db.SetOnlineParams{ComplexID: device.ComplexID, ID: device.ID, Online: isOnline})
	if err != nil {
		return fmt.Errorf("set door availability: %w", err)
	}
	if rowCount > 0 {
		managers := principal.Audience{ComplexID: device.ComplexID, Access: []principal.Access{principal.Manager}}
		h.Live.Publish(managers, live.Event{Topic: liveTopic})
	}
	return nil
}

func (h Handler) saveDevice(ctx context.Context, tx pgx.Tx, id uuid.UUID, input api.DoorDeviceInput, auditAction string) (db.Door, error) {
	params, err := parseDeviceInput(input)
	if err != nil {
		return db.Door{}, err
	}
	params.ID, params.ComplexID = id, principal.FromContext(ctx).ComplexID
	if params.Building != nil {
		exists, err := db.New(tx).HasBuilding(ctx, db.HasBuildingParams{ComplexID: params.ComplexID, Building: *params.Building})
		if err != nil {
			return db.Door{}, fmt.Errorf("query building: %w", err)
		}
		if !exists {
			return db.Door{}, apperror.Invalid("building", "unknown_device_building", "the complex has no building %s", *params.Building)
		}
	}
	device, err := db.New(tx).SaveDevice(ctx, params)
	if postgres.IsViolation(err, "doors_unique_beacon") {
		return db.Door{}, apperror.Invalid("beaconId", "beacon_in_use", "another door has beaconId %s", *params.BeaconID)
	}
	if err != nil {
		return db.Door{}, fmt.Errorf("save door device: %w", err)
	}
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: params.ComplexID}, liveTopic)
	return device, audit.Record(ctx, tx, h.Clock.Now(), auditAction, device.Name)
}

func toDevice(row db.Door) api.DoorDevice {
	return api.DoorDevice{
		ID: row.ID, Kind: api.DoorKind(row.Kind), Name: row.Name, Building: row.Building, Enabled: row.Enabled, Online: row.Online,
		BeaconID: row.BeaconID, RssiThreshold: row.RssiThreshold, Position: toPosition(row.Latitude, row.Longitude),
		LineNumbers: row.LineNumbers, Topic: mqtt.Device{ComplexID: row.ComplexID, ID: row.ID}.FormatTopic(),
	}
}
