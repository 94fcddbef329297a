package parking

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/plates"
	"madang/server/internal/platform/principal"
)

// buildPass validates input and computes its validity. The caller sets ID and HouseholdID.
func buildPass(caller principal.Principal, input api.VisitorPassInput, now time.Time) (db.SavePassParams, error) {
	plate, err := plates.Parse(input.Plate)
	if err != nil {
		return db.SavePassParams{}, err
	}
	lastDate, err := getLastDate(input)
	if err != nil {
		return db.SavePassParams{}, err
	}
	params := db.SavePassParams{
		ComplexID: caller.ComplexID, Plate: plate, Memo: strings.TrimSpace(convert.ValueOrZero(input.Memo)),
		VisitDate: input.VisitDate.Time, Nights: input.Nights, Weekdays: []int{}, Timezone: caller.Location.String(),
		StartsAt: dates.GetStartOfDay(input.VisitDate.Time, caller.Location), EndsAt: getEndOfDay(lastDate, caller.Location), Now: now,
	}
	if !params.EndsAt.After(now) {
		return db.SavePassParams{}, apperror.Invalid("visitDate", "visit_date_out_of_range", "the last valid date %s has passed", lastDate.Format(time.DateOnly))
	}
	if params.StartsAt.Before(now) {
		params.StartsAt = now
	}
	if input.Repeat != nil {
		params.Weekdays, params.RepeatUntil = slices.Sorted(slices.Values(input.Repeat.Weekdays)), &lastDate
	}
	return params, nil
}

// savePass creates or replaces a pass. The duplicate and limit checks read the saved row, and a refusal rolls it back.
func (h Handler) savePass(ctx context.Context, tx pgx.Tx, params db.SavePassParams) error {
	queries := db.New(tx)
	if _, err := lockHousehold(ctx, queries, params.HouseholdID); err != nil {
		return err
	}
	registration, err := lockPlate(ctx, queries, params.Plate)
	if err != nil {
		return err
	}
	if registration != nil {
		return newPlateConflict("plate_registered", "plate %s is registered in the complex and needs no pass", params.Plate)
	}
	savedCount, err := queries.SavePass(ctx, params)
	if err != nil {
		return fmt.Errorf("save visitor pass: %w", err)
	}
	if savedCount == 0 {
		return apperror.Conflict("pass_not_changeable", "pass %s has been used or has expired", params.ID)
	}
	isDuplicate, err := queries.HasEqualPass(ctx, params.ID)
	if err != nil {
		return fmt.Errorf("check for an equal pass: %w", err)
	}
	if isDuplicate {
		return newPlateConflict("pass_exists", "the household has a pass for plate %s on the same dates", params.Plate)
	}
	h.publishChange(ctx, tx, parkingTopic, params.HouseholdID)
	return checkMonthlyLimit(ctx, queries, params)
}

// endPasses deletes the unused ones of the locked passes, and ends the others at endsAt to keep their records.
func (h Handler) endPasses(ctx context.Context, tx pgx.Tx, passes []db.VisitorPass, endsAt time.Time) error {
	queries := db.New(tx)
	for _, pass := range passes {
		location, err := dates.LoadLocation(pass.Timezone)
		if err != nil {
			return err
		}
		if pass.DueAt == nil {
			err = queries.DeletePass(ctx, pass.ID)
		} else {
			err = queries.ShortenPass(ctx, db.ShortenPassParams{ID: pass.ID, EndsAt: endsAt, LastDate: getDateBefore(endsAt, location)})
		}
		if err != nil {
			return fmt.Errorf("end visitor pass %s: %w", pass.ID, err)
		}
		h.publishChange(ctx, tx, parkingTopic, pass.HouseholdID)
	}
	return nil
}
