package parking

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/plates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// CreateVehicleClaim asks a manager for a plate that another household has registered. It is idempotent.
func (h Handler) CreateVehicleClaim(ctx context.Context, request api.CreateVehicleClaimRequestObject) (api.CreateVehicleClaimResponseObject, error) {
	caller := principal.FromContext(ctx)
	plate, err := plates.Parse(request.Body.Plate)
	if err != nil {
		return nil, err
	}
	if err := h.Limiter.Consume(ctx, registrationLimit, caller.UserID.String()); err != nil {
		return nil, err
	}
	return api.CreateVehicleClaim204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		registration, err := findVehicle(ctx, queries, plate)
		if err != nil {
			return err
		}
		if registration == nil || registration.HouseholdID == caller.HouseholdID {
			return apperror.Conflict("plate_not_taken", "no other household has registered plate %s", plate)
		}
		h.publishChange(ctx, tx, parkingTopic, caller.HouseholdID)
		return queries.CreateClaim(ctx, db.CreateClaimParams{
			ComplexID: caller.ComplexID, HouseholdID: caller.HouseholdID, Plate: plate,
			Model: strings.TrimSpace(convert.ValueOrZero(request.Body.Model)), Now: h.Clock.Now(),
		})
	})
}

// ListVehicleClaims returns undecided claims with both households.
func (h Handler) ListVehicleClaims(ctx context.Context, request api.ListVehicleClaimsRequestObject) (api.ListVehicleClaimsResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Ascending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListClaims(ctx, db.ListClaimsParams{
		ComplexID: principal.FromContext(ctx).ComplexID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list vehicle claims: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListClaimsRow) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	return api.ListVehicleClaims200JSONResponse{Items: convert.Slice(rows, toClaim), NextCursor: nextCursor}, nil
}

// DecideVehicleClaim moves the plate to the claiming household, or declines the claim.
func (h Handler) DecideVehicleClaim(ctx context.Context, request api.DecideVehicleClaimRequestObject) (api.DecideVehicleClaimResponseObject, error) {
	return api.DecideVehicleClaim204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		claim, err := db.New(tx).DeleteClaim(ctx, db.DeleteClaimParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "vehicle claim", request.ID)
		}
		if request.Body.Approved {
			return h.transferPlate(ctx, tx, claim)
		}
		h.publishChange(ctx, tx, parkingTopic, claim.HouseholdID)
		if err := h.notifyHousehold(ctx, tx, claim.HouseholdID, buildClaimRejectedMessage(claim.Plate)); err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "vehicle_claim_rejected", claim.Plate)
	})
}

func (h Handler) transferPlate(ctx context.Context, tx pgx.Tx, claim db.VehicleClaim) error {
	if _, err := lockHousehold(ctx, db.New(tx), claim.HouseholdID); err != nil {
		return err
	}
	registration, err := lockPlate(ctx, db.New(tx), claim.Plate)
	if err != nil {
		return err
	}
	if registration != nil {
		if err := h.removeVehicle(ctx, tx, registration.ID); err != nil {
			return err
		}
	}
	_, err = h.addVehicle(ctx, tx, claim.HouseholdID, api.VehicleInput{Plate: claim.Plate, Model: &claim.Model})
	return err
}

func toClaim(row db.ListClaimsRow) api.VehicleClaim {
	claim := api.VehicleClaim{
		ID: row.ID, Plate: row.Plate, Model: row.Model, CreatedAt: row.CreatedAt,
		Claimant: api.UnitAddress{Building: row.Building, Number: row.Number},
	}
	if row.HolderBuilding != nil {
		claim.Holder = &api.UnitAddress{Building: *row.HolderBuilding, Number: *row.HolderNumber}
	}
	return claim
}
