package parking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/plates"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

// These limits apply to residents only.
var (
	plateCheckLimit  = ratelimit.Rule{Name: "plate_check", Limit: 20, Window: time.Hour}
	moveRequestLimit = ratelimit.Rule{Name: "move_car_request", Limit: 5, Window: time.Hour}
)

// plateLookup is what the complex knows about a plate at one instant.
type plateLookup struct {
	plate   string
	result  api.PlateCheckResult
	vehicle *db.GetVehicleByPlateRow
	passes  []db.ListPlatePassesRow
	// householdIDs holds the owner of a registered plate, or the hosts of a visitor.
	householdIDs []uuid.UUID
}

// CheckPlate classifies a plate. Staff also get details, and their unknown results are recorded.
func (h Handler) CheckPlate(ctx context.Context, request api.CheckPlateRequestObject) (api.CheckPlateResponseObject, error) {
	caller, queries, now := principal.FromContext(ctx), db.New(h.Pool), h.Clock.Now()
	lookup, err := h.lookUpPlate(ctx, request.Body.Plate, plateCheckLimit)
	if err != nil {
		return nil, err
	}
	check := api.CheckPlate200JSONResponse{Result: lookup.result, Plate: lookup.plate}
	if !caller.IsStaff() {
		return check, nil
	}
	unknownTimes, err := queries.ListUnknownChecks(ctx, db.ListUnknownChecksParams{ComplexID: caller.ComplexID, Plate: lookup.plate})
	if err != nil {
		return nil, fmt.Errorf("list unknown results: %w", err)
	}
	check.Details = &api.PlateCheckDetails{Passes: toPasses(lookup.passes, caller, now), EarlierUnknownTimes: unknownTimes}
	if vehicle := lookup.vehicle; vehicle != nil {
		check.Details.Owner = &api.VehicleOwner{
			HouseholdID: vehicle.HouseholdID, Model: vehicle.Model, Unit: api.UnitAddress{Building: vehicle.Building, Number: vehicle.Number},
		}
	}
	// A car that has left on a pass that is still valid is not held against the plate later.
	hasValidPass := slices.ContainsFunc(lookup.passes, func(pass db.ListPlatePassesRow) bool { return !pass.Overstaying })
	if lookup.vehicle != nil || hasValidPass {
		return check, nil
	}
	return check, queries.CreateUnknownCheck(ctx, db.CreateUnknownCheckParams{
		ComplexID: caller.ComplexID, Plate: lookup.plate, CheckDate: dates.GetLocalDate(now, caller.Location), Now: now,
	})
}

// ListPlateCandidates returns the plates of vehicles, unexpired passes, overstays and unknown results that contain the digits.
func (h Handler) ListPlateCandidates(ctx context.Context, request api.ListPlateCandidatesRequestObject) (api.ListPlateCandidatesResponseObject, error) {
	candidates, err := db.New(h.Pool).ListPlateCandidates(ctx, db.ListPlateCandidatesParams{
		ComplexID: principal.FromContext(ctx).ComplexID, Digits: request.Params.Digits, Now: h.Clock.Now(),
	})
	return api.ListPlateCandidates200JSONResponse{Items: candidates}, err
}

// CreateMoveCarRequest sends the fixed notification, which names neither household.
func (h Handler) CreateMoveCarRequest(ctx context.Context, request api.CreateMoveCarRequestRequestObject) (api.CreateMoveCarRequestResponseObject, error) {
	lookup, err := h.lookUpPlate(ctx, request.Body.Plate, moveRequestLimit)
	if err != nil {
		return nil, err
	}
	if lookup.result == api.PlateCheckResultUnknown {
		return nil, apperror.Conflict("plate_unknown", "plate %s belongs to no household or visitor", lookup.plate)
	}
	return api.CreateMoveCarRequest204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		for _, householdID := range lookup.householdIDs {
			if err := h.notifyHousehold(ctx, tx, householdID, buildMoveRequestMessage(lookup.plate, householdID, h.Clock.Now())); err != nil {
				return err
			}
		}
		return nil
	})
}

func (h Handler) lookUpPlate(ctx context.Context, text string, residentLimit ratelimit.Rule) (plateLookup, error) {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	plate, err := plates.Parse(text)
	if err != nil {
		return plateLookup{}, err
	}
	if !caller.IsStaff() {
		if err := h.Limiter.Consume(ctx, residentLimit, caller.UserID.String()); err != nil {
			return plateLookup{}, err
		}
	}
	lookup := plateLookup{plate: plate, result: api.PlateCheckResultUnknown}
	if lookup.vehicle, err = findVehicle(ctx, queries, plate); err != nil {
		return plateLookup{}, err
	}
	if lookup.vehicle != nil {
		lookup.result, lookup.householdIDs = api.PlateCheckResultRegistered, []uuid.UUID{lookup.vehicle.HouseholdID}
		return lookup, nil
	}
	lookup.passes, err = listPlatePasses(ctx, queries, plate, h.Clock.Now())
	for _, pass := range lookup.passes {
		if !pass.Overstaying && !isFinished(pass.Status) {
			lookup.result, lookup.householdIDs = api.PlateCheckResultVisitor, append(lookup.householdIDs, pass.VisitorPass.HouseholdID)
		}
	}
	return lookup, err
}
