package parking

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// GetParkingSettings returns the complex's rules.
func (h Handler) GetParkingSettings(ctx context.Context, _ api.GetParkingSettingsRequestObject) (api.GetParkingSettingsResponseObject, error) {
	settings, err := loadSettings(ctx, db.New(h.Pool))
	return api.GetParkingSettings200JSONResponse{
		Allowance: settings.Allowance, ExtraVehicleFee: settings.ExtraVehicleFee, FeeTiers: settings.FeeTiers,
		MaxVehicleCount: settings.MaxVehicleCount, MonthlyPassLimit: settings.MonthlyPassLimit,
	}, err
}

// UpdateParkingSettings replaces the complex's rules from the current month on. Vehicles and passes above a lowered limit remain.
func (h Handler) UpdateParkingSettings(ctx context.Context, request api.UpdateParkingSettingsRequestObject) (api.UpdateParkingSettingsResponseObject, error) {
	complexID, input := principal.FromContext(ctx).ComplexID, request.Body
	if !slices.IsSorted(input.FeeTiers) {
		return nil, apperror.Invalid("feeTiers", "fee_tiers_decrease", "feeTiers %v are totals and must not decrease", input.FeeTiers)
	}
	subject := describeTerms(input.Allowance, input.ExtraVehicleFee)
	if len(input.FeeTiers) > 0 {
		subject = fmt.Sprintf("대수별 요금 %v원", input.FeeTiers)
	}
	return api.UpdateParkingSettings204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := archiveRates(ctx, db.New(tx), h.Clock.Now()); err != nil {
			return err
		}
		err := db.New(tx).SaveSettings(ctx, db.SaveSettingsParams{
			ComplexID: complexID, Allowance: input.Allowance, ExtraVehicleFee: input.ExtraVehicleFee, FeeTiers: input.FeeTiers,
			MaxVehicleCount: input.MaxVehicleCount, MonthlyPassLimit: input.MonthlyPassLimit,
		})
		if err != nil {
			return fmt.Errorf("save parking settings: %w", err)
		}
		h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID}, parkingTopic)
		return audit.Record(ctx, tx, h.Clock.Now(), "parking_settings_updated", subject)
	})
}

// SetHouseholdParkingTerms gives a household its own allowance and fee.
func (h Handler) SetHouseholdParkingTerms(ctx context.Context, request api.SetHouseholdParkingTermsRequestObject) (api.SetHouseholdParkingTermsResponseObject, error) {
	input := request.Body
	return api.SetHouseholdParkingTerms204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		address, err := lockHousehold(ctx, db.New(tx), request.ID)
		if err != nil {
			return err
		}
		if err := archiveTerms(ctx, db.New(tx), request.ID, h.Clock.Now()); err != nil {
			return err
		}
		err = db.New(tx).SaveTerms(ctx, db.SaveTermsParams{
			HouseholdID: request.ID, ComplexID: principal.FromContext(ctx).ComplexID,
			Allowance: input.Allowance, ExtraVehicleFee: input.ExtraVehicleFee,
		})
		if err != nil {
			return fmt.Errorf("save parking terms of household %s: %w", request.ID, err)
		}
		h.publishChange(ctx, tx, parkingTopic, request.ID)
		return audit.Record(ctx, tx, h.Clock.Now(), "parking_terms_updated", address+" · "+describeTerms(input.Allowance, input.ExtraVehicleFee))
	})
}

// DeleteHouseholdParkingTerms returns a household to the complex's rules.
func (h Handler) DeleteHouseholdParkingTerms(ctx context.Context, request api.DeleteHouseholdParkingTermsRequestObject) (api.DeleteHouseholdParkingTermsResponseObject, error) {
	return api.DeleteHouseholdParkingTerms204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		address, err := lockHousehold(ctx, db.New(tx), request.ID)
		if err != nil {
			return err
		}
		if err := archiveTerms(ctx, db.New(tx), request.ID, h.Clock.Now()); err != nil {
			return err
		}
		if err := db.New(tx).DeleteTerms(ctx, request.ID); err != nil {
			return fmt.Errorf("delete parking terms of household %s: %w", request.ID, err)
		}
		h.publishChange(ctx, tx, parkingTopic, request.ID)
		return audit.Record(ctx, tx, h.Clock.Now(), "parking_terms_deleted", address)
	})
}

// loadSettings returns the rules of the caller's complex. Until a manager saves them, parking is free and unlimited.
func loadSettings(ctx context.Context, queries *db.Queries) (db.ParkingSetting, error) {
	settings, err := queries.GetSettings(ctx, principal.FromContext(ctx).ComplexID)
	if postgres.IsNoRows(err) {
		return db.ParkingSetting{Allowance: 1, FeeTiers: []int{}}, nil
	}
	if err != nil {
		return settings, fmt.Errorf("query parking settings: %w", err)
	}
	return settings, nil
}

func describeTerms(allowance, extraVehicleFee int) string {
	return fmt.Sprintf("무료 %d대, 추가 %d원", allowance, extraVehicleFee)
}
