package parking

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/plates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
)

// maxVehicleCount applies where the manager has set no maximum.
const maxVehicleCount = 20

// GetOwnHouseholdParking returns the caller's vehicles and fee.
func (h Handler) GetOwnHouseholdParking(ctx context.Context, _ api.GetOwnHouseholdParkingRequestObject) (api.GetOwnHouseholdParkingResponseObject, error) {
	household, err := loadHousehold(ctx, db.New(h.Pool), principal.FromContext(ctx).HouseholdID)
	return api.GetOwnHouseholdParking200JSONResponse(household), err
}

// GetHouseholdParking returns the vehicles and fee of any household in the complex.
func (h Handler) GetHouseholdParking(ctx context.Context, request api.GetHouseholdParkingRequestObject) (api.GetHouseholdParkingResponseObject, error) {
	household, err := loadHousehold(ctx, db.New(h.Pool), request.ID)
	return api.GetHouseholdParking200JSONResponse(household), err
}

// ListHouseholdParking searches current households by address, building, unit number or part of a plate.
func (h Handler) ListHouseholdParking(ctx context.Context, request api.ListHouseholdParkingRequestObject) (api.ListHouseholdParkingResponseObject, error) {
	queries, search := db.New(h.Pool), convert.ValueOrZero(request.Params.Search)
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Ascending)
	if err != nil {
		return nil, err
	}
	settings, err := loadSettings(ctx, queries)
	if err != nil {
		return nil, err
	}
	building, number := parseUnitSearch(search)
	rows, err := queries.ListHouseholds(ctx, db.ListHouseholdsParams{
		ComplexID: principal.FromContext(ctx).ComplexID, Building: building, Number: number, PlatePart: plates.Normalize(search),
		AfterKey: page.After.Text, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list households: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListHouseholdsRow) pagination.Key { return pagination.Key{Text: row.SortKey} })
	items := convert.Slice(rows, func(row db.ListHouseholdsRow) api.HouseholdParkingSummary {
		return api.HouseholdParkingSummary{
			ID: row.ID, Unit: api.UnitAddress{Building: row.Building, Number: row.Number}, VehicleCount: row.VehicleCount,
			HasOwnTerms: row.Allowance != nil, MonthlyFee: selectTariff(settings, row.Allowance, row.ExtraVehicleFee).calculateFee(row.VehicleCount),
		}
	})
	return api.ListHouseholdParking200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// parseUnitSearch reads "101-1203", "101동" or "1203". A part that search does not name is empty.
func parseUnitSearch(search string) (building, number string) {
	if building, number, err := unitname.ParseAddress(search); err == nil {
		return building, number
	}
	if building, err := unitname.ParseBuilding(search); err == nil && strings.HasSuffix(search, "동") {
		return building, ""
	}
	if number, err := unitname.ParseNumber(search); err == nil {
		return "", number
	}
	return "", ""
}

func loadHousehold(ctx context.Context, queries *db.Queries, id uuid.UUID) (api.HouseholdParking, error) {
	row, err := queries.GetHousehold(ctx, db.GetHouseholdParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return api.HouseholdParking{}, postgres.WrapLookupError(err, "household", id)
	}
	settings, err := loadSettings(ctx, queries)
	if err != nil {
		return api.HouseholdParking{}, err
	}
	vehicles, err := queries.ListVehicles(ctx, id)
	if err != nil {
		return api.HouseholdParking{}, fmt.Errorf("list vehicles of household %s: %w", id, err)
	}
	rule := selectTariff(settings, row.Allowance, row.ExtraVehicleFee)
	household := api.HouseholdParking{
		ID: id, Unit: api.UnitAddress{Building: row.Building, Number: row.Number}, ClaimedPlates: row.ClaimedPlates,
		Allowance: rule.countFreeSlots(), ExtraVehicleFee: rule.calculateVehicleFee(rule.countFreeSlots() + 1), HasOwnTerms: row.Allowance != nil,
		MonthlyFee: rule.calculateFee(len(vehicles)), Vehicles: make([]api.Vehicle, len(vehicles)),
	}
	for index, vehicle := range vehicles {
		household.Vehicles[index] = toVehicle(vehicle, rule.calculateVehicleFee(index+1))
	}
	vehicleLimit := maxVehicleCount
	if settings.MaxVehicleCount != nil {
		vehicleLimit = max(*settings.MaxVehicleCount, convert.ValueOrZero(row.Allowance))
	}
	if len(vehicles) < vehicleLimit {
		household.NextMonthlyFee = new(rule.calculateFee(len(vehicles) + 1))
	}
	return household, nil
}

func toVehicle(row db.Vehicle, monthlyFee int) api.Vehicle {
	return api.Vehicle{ID: row.ID, Plate: row.Plate, Model: row.Model, AddedAt: row.AddedAt, MonthlyFee: monthlyFee}
}
