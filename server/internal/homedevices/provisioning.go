package homedevices

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/homedevices/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/units"
)

const (
	maxDevicesPerUnit    = 50
	maxDevicesPerRequest = 40_000
)

// ProvisionHomeDevices adds the same devices to one unit, to some buildings or to the whole complex.
func (h Handler) ProvisionHomeDevices(ctx context.Context, request api.ProvisionHomeDevicesRequestObject) (api.ProvisionHomeDevicesResponseObject, error) {
	complexID, input := principal.FromContext(ctx).ComplexID, *request.Body
	var result api.DeviceProvisionResult
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		unitIDs, scope, err := selectUnits(ctx, tx, complexID, input)
		if err != nil {
			return err
		}
		result.UnitCount = len(unitIDs)
		if result.CreatedCount, err = createDevices(ctx, db.New(tx), complexID, unitIDs, input.Devices); err != nil {
			return err
		}
		names := convert.Slice(input.Devices, func(device api.HomeDeviceDefinition) string { return device.Room + " " + device.Name })
		return h.recordChange(ctx, tx, "home_devices_provisioned", scope+": "+strings.Join(names, ", "))
	})
	return api.ProvisionHomeDevices200JSONResponse(result), err
}

func (h Handler) recordChange(ctx context.Context, tx pgx.Tx, auditAction, subject string) error {
	audience := principal.Audience{ComplexID: principal.FromContext(ctx).ComplexID, Access: []principal.Access{principal.Resident, principal.Manager}}
	h.PublishAfterCommit(tx, audience, liveTopic)
	return audit.Record(ctx, tx, h.Clock.Now(), auditAction, subject)
}

// selectUnits returns the active units that input selects, and their description for the audit log.
func selectUnits(ctx context.Context, tx pgx.Tx, complexID uuid.UUID, input api.DeviceProvisionInput) (ids []uuid.UUID, scope string, err error) {
	if input.Number != nil {
		if len(input.Buildings) != 1 {
			return nil, "", apperror.Invalid("buildings", "invalid_request", "number needs exactly 1 building, got %d", len(input.Buildings))
		}
		unit, err := units.FindByAddress(ctx, tx, complexID, input.Buildings[0], *input.Number)
		return []uuid.UUID{unit.ID}, unitname.FormatAddress(unit.Building, unit.Number), err
	}
	buildings := make([]string, len(input.Buildings))
	for index, text := range input.Buildings {
		if buildings[index], err = unitname.ParseBuilding(text); err != nil {
			return nil, "", apperror.Invalid("buildings", "unknown_device_building", "%v", err)
		}
	}
	rows, err := db.New(tx).ListBuildingUnits(ctx, db.ListBuildingUnitsParams{ComplexID: complexID, Buildings: buildings})
	if err != nil {
		return nil, "", fmt.Errorf("list units: %w", err)
	}
	for _, building := range buildings {
		if !slices.ContainsFunc(rows, func(row db.ListBuildingUnitsRow) bool { return row.Building == building }) {
			return nil, "", apperror.Invalid("buildings", "unknown_device_building", "the complex has no active unit in building %s", building)
		}
	}
	return convert.Slice(rows, func(row db.ListBuildingUnitsRow) uuid.UUID { return row.ID }), fmt.Sprintf("%d세대", len(rows)), nil
}

func createDevices(ctx context.Context, queries *db.Queries, complexID uuid.UUID, unitIDs []uuid.UUID, devices []api.HomeDeviceDefinition) (int, error) {
	if deviceCount := len(unitIDs) * len(devices); deviceCount > maxDevicesPerRequest {
		return 0, apperror.Conflict("provision_too_large", "the request has %d devices, expected at most %d", deviceCount, maxDevicesPerRequest)
	}
	// The lock keeps concurrent requests from exceeding maxDevicesPerUnit together.
	if err := queries.LockProvisioning(ctx, complexID); err != nil {
		return 0, fmt.Errorf("lock provisioning: %w", err)
	}
	createdCount := 0
	for _, device := range devices {
		rowCount, err := queries.CreateDevices(ctx, db.CreateDevicesParams{
			ComplexID: complexID, UnitIds: unitIDs, Room: strings.TrimSpace(device.Room), Name: strings.TrimSpace(device.Name), Type: string(device.Type),
		})
		if err != nil {
			return 0, fmt.Errorf("create home devices: %w", err)
		}
		createdCount += int(rowCount)
	}
	isAboveLimit, err := queries.HasUnitAboveLimit(ctx, db.HasUnitAboveLimitParams{UnitIds: unitIDs, MaxCount: maxDevicesPerUnit})
	if err != nil {
		return 0, fmt.Errorf("count devices per unit: %w", err)
	}
	if isAboveLimit {
		return 0, apperror.Conflict("too_many_home_devices", "a unit has at most %d devices", maxDevicesPerUnit)
	}
	return createdCount, nil
}
