package parking

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/plates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// CreateVehicle registers a vehicle for the caller's household.
func (h Handler) CreateVehicle(ctx context.Context, request api.CreateVehicleRequestObject) (api.CreateVehicleResponseObject, error) {
	caller := principal.FromContext(ctx)
	if err := h.Limiter.Consume(ctx, registrationLimit, caller.UserID.String()); err != nil {
		return nil, err
	}
	var vehicle api.Vehicle
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		vehicle, err = h.addVehicle(ctx, tx, caller.HouseholdID, *request.Body)
		return err
	})
	return api.CreateVehicle201JSONResponse(vehicle), err
}

// CreateHouseholdVehicle registers a vehicle on behalf of a household, which may have no app user.
func (h Handler) CreateHouseholdVehicle(ctx context.Context, request api.CreateHouseholdVehicleRequestObject) (api.CreateHouseholdVehicleResponseObject, error) {
	var vehicle api.Vehicle
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		vehicle, err = h.addVehicle(ctx, tx, request.ID, *request.Body)
		return err
	})
	return api.CreateHouseholdVehicle201JSONResponse(vehicle), err
}

// DeleteVehicle ends a registration.
func (h Handler) DeleteVehicle(ctx context.Context, request api.DeleteVehicleRequestObject) (api.DeleteVehicleResponseObject, error) {
	return api.DeleteVehicle204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error { return h.removeVehicle(ctx, tx, request.ID) })
}

// addVehicle registers the plate and ends its visitor passes. A change by staff is audited and notified.
func (h Handler) addVehicle(ctx context.Context, tx pgx.Tx, householdID uuid.UUID, input api.VehicleInput) (api.Vehicle, error) {
	caller, queries := principal.FromContext(ctx), db.New(tx)
	plate, err := plates.Parse(input.Plate)
	if err != nil {
		return api.Vehicle{}, err
	}
	address, err := lockHousehold(ctx, queries, householdID)
	if err != nil {
		return api.Vehicle{}, err
	}
	addedFee, err := checkVehicleAddition(ctx, queries, householdID, plate)
	if err != nil {
		return api.Vehicle{}, err
	}
	row, err := queries.CreateVehicle(ctx, db.CreateVehicleParams{
		ComplexID: caller.ComplexID, HouseholdID: householdID, Plate: plate,
		Model: strings.TrimSpace(convert.ValueOrZero(input.Model)), Now: h.Clock.Now(),
	})
	if err != nil {
		return api.Vehicle{}, fmt.Errorf("create vehicle: %w", err)
	}
	if err := queries.DeleteClaimByPlate(ctx, db.DeleteClaimByPlateParams{HouseholdID: householdID, Plate: plate}); err != nil {
		return api.Vehicle{}, fmt.Errorf("delete fulfilled claim: %w", err)
	}
	// A pass that stayed valid would show its household the movements of a neighbour's car.
	passes, err := queries.LockUnexpiredPlatePasses(ctx, db.LockUnexpiredPlatePassesParams{ComplexID: caller.ComplexID, Plate: plate, Now: row.AddedAt})
	if err != nil {
		return api.Vehicle{}, fmt.Errorf("lock passes of plate: %w", err)
	}
	if err := h.endPasses(ctx, tx, passes, row.AddedAt); err != nil {
		return api.Vehicle{}, err
	}
	h.publishChange(ctx, tx, parkingTopic, householdID)
	vehicle := toVehicle(row, addedFee)
	if !caller.IsStaff() {
		return vehicle, nil
	}
	if err := h.notifyHousehold(ctx, tx, householdID, buildVehicleAddedMessage(plate)); err != nil {
		return api.Vehicle{}, err
	}
	return vehicle, audit.Record(ctx, tx, row.AddedAt, "vehicle_added", address+" · "+plate)
}

// checkVehicleAddition locks the plate and returns what it would add to the fee of the locked household.
func checkVehicleAddition(ctx context.Context, queries *db.Queries, householdID uuid.UUID, plate string) (int, error) {
	registration, err := lockPlate(ctx, queries, plate)
	if err != nil {
		return 0, err
	}
	if registration != nil && registration.HouseholdID == householdID {
		return 0, newPlateConflict("plate_already_added", "the household has already registered plate %s", plate)
	}
	if registration != nil {
		return 0, newPlateConflict("plate_taken", "another household has registered plate %s", plate)
	}
	household, err := loadHousehold(ctx, queries, householdID)
	if err != nil {
		return 0, err
	}
	if household.NextMonthlyFee == nil {
		return 0, apperror.Conflict("vehicle_limit_reached", "the household has %d vehicles, which reaches the maximum", len(household.Vehicles))
	}
	return *household.NextMonthlyFee - household.MonthlyFee, nil
}

func (h Handler) removeVehicle(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	caller, now := principal.FromContext(ctx), h.Clock.Now()
	vehicle, err := db.New(tx).RemoveVehicle(ctx, db.RemoveVehicleParams{
		ComplexID: caller.ComplexID, ID: id, IsStaff: caller.IsStaff(), HouseholdID: caller.HouseholdID, Now: now,
	})
	if err != nil {
		return postgres.WrapLookupError(err, "vehicle", id)
	}
	h.publishChange(ctx, tx, parkingTopic, vehicle.HouseholdID)
	if !caller.IsStaff() {
		return nil
	}
	if err := h.notifyHousehold(ctx, tx, vehicle.HouseholdID, buildVehicleRemovedMessage(vehicle.Plate)); err != nil {
		return err
	}
	return audit.Record(ctx, tx, now, "vehicle_removed", vehicle.Plate)
}

// newPlateConflict returns a 409 that a form shows under its plate field.
func newPlateConflict(code, format string, args ...any) error {
	conflict := apperror.Conflict(code, format, args...)
	conflict.Fields = []apperror.FieldError{{Field: "plate", Code: code}}
	return conflict
}
