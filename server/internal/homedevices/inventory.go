package homedevices

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/homedevices/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/spreadsheet"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/units"
)

// ListProvisionedDevices returns one unit's devices. Managers never receive their state or availability.
func (h Handler) ListProvisionedDevices(ctx context.Context, request api.ListProvisionedDevicesRequestObject) (api.ListProvisionedDevicesResponseObject, error) {
	unitID, err := units.SearchByAddress(ctx, h.Pool, principal.FromContext(ctx).ComplexID, request.Params.Unit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListUnitDevices(ctx, unitID)
	if err != nil {
		return nil, fmt.Errorf("list provisioned devices: %w", err)
	}
	return api.ListProvisionedDevices200JSONResponse{Items: convert.Slice(rows, func(row db.HomeDevice) api.ProvisionedDevice {
		topic := mqtt.Device{ComplexID: row.ComplexID, ID: row.ID}.FormatTopic()
		return api.ProvisionedDevice{ID: row.ID, Room: row.Room, Name: row.Name, Type: api.HomeDeviceType(row.Type), Topic: topic}
	})}, nil
}

// ListProvisionedDeviceGroups counts the units that have each device.
func (h Handler) ListProvisionedDeviceGroups(ctx context.Context, _ api.ListProvisionedDeviceGroupsRequestObject) (api.ListProvisionedDeviceGroupsResponseObject, error) {
	rows, err := db.New(h.Pool).ListGroups(ctx, principal.FromContext(ctx).ComplexID)
	if err != nil {
		return nil, fmt.Errorf("list device groups: %w", err)
	}
	return api.ListProvisionedDeviceGroups200JSONResponse{Items: convert.Slice(rows, func(row db.ListGroupsRow) api.ProvisionedDeviceGroup {
		return api.ProvisionedDeviceGroup{ID: row.ID, Room: row.Room, Name: row.Name, Type: api.HomeDeviceType(row.Type), UnitCount: row.UnitCount}
	})}, nil
}

// DeleteProvisionedDevice removes one device from its unit.
func (h Handler) DeleteProvisionedDevice(ctx context.Context, request api.DeleteProvisionedDeviceRequestObject) (api.DeleteProvisionedDeviceResponseObject, error) {
	return api.DeleteProvisionedDevice204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		row, err := db.New(tx).DeleteDevice(ctx, db.DeleteDeviceParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "home device", request.ID)
		}
		subject := fmt.Sprintf("%s: %s %s", unitname.FormatAddress(row.Building, row.Number), row.Room, row.Name)
		return h.recordChange(ctx, tx, "home_devices_deleted", subject)
	})
}

// DeleteProvisionedDeviceGroup removes every device with the room, name and type of the given one.
func (h Handler) DeleteProvisionedDeviceGroup(ctx context.Context, request api.DeleteProvisionedDeviceGroupRequestObject) (api.DeleteProvisionedDeviceGroupResponseObject, error) {
	return api.DeleteProvisionedDeviceGroup204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		rows, err := db.New(tx).DeleteGroup(ctx, db.DeleteGroupParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		if err != nil {
			return fmt.Errorf("delete device group: %w", err)
		}
		if len(rows) == 0 {
			return apperror.NotFound("device group", request.ID)
		}
		return h.recordChange(ctx, tx, "home_devices_deleted", fmt.Sprintf("%d세대: %s %s", len(rows), rows[0].Room, rows[0].Name))
	})
}

// ExportProvisionedDevices returns the workbook from which an installer configures the wall pad bridges.
func (h Handler) ExportProvisionedDevices(ctx context.Context, _ api.ExportProvisionedDevicesRequestObject) (api.ExportProvisionedDevicesResponseObject, error) {
	complexID := principal.FromContext(ctx).ComplexID
	devices, err := db.New(h.Pool).ListDevicesForExport(ctx, complexID)
	if err != nil {
		return nil, fmt.Errorf("list devices for export: %w", err)
	}
	var rows [][]any
	for _, device := range devices {
		topic := mqtt.Device{ComplexID: complexID, ID: device.ID}.FormatTopic()
		rows = append(rows, []any{device.Building, device.Number, device.Room, device.Name, device.Type, topic})
	}
	content, err := spreadsheet.Write("세대 기기", []string{"동", "호", "방", "이름", "종류", "MQTT 토픽"}, rows)
	if err != nil {
		return nil, err
	}
	return api.ExportProvisionedDevices200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: content, ContentLength: int64(content.Len()),
	}, nil
}
