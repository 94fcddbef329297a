package parking

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/units"
)

// CreateVisitorPass registers a visitor of the caller's household.
func (h Handler) CreateVisitorPass(ctx context.Context, request api.CreateVisitorPassRequestObject) (api.CreateVisitorPassResponseObject, error) {
	if err := checkVisitDate(request.Body.VisitDate.Time, dates.GetLocalDate(h.Clock.Now(), principal.FromContext(ctx).Location)); err != nil {
		return nil, err
	}
	pass, err := h.saveOwnPass(ctx, uuid.New(), *request.Body)
	return api.CreateVisitorPass201JSONResponse(pass), err
}

// UpdateVisitorPass replaces a pass before the visitor arrives. A visit date that has passed can be kept.
func (h Handler) UpdateVisitorPass(ctx context.Context, request api.UpdateVisitorPassRequestObject) (api.UpdateVisitorPassResponseObject, error) {
	previous, err := h.loadPass(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if visitDate := request.Body.VisitDate.Time; !visitDate.Equal(previous.VisitDate.Time) {
		if err := checkVisitDate(visitDate, dates.GetLocalDate(h.Clock.Now(), principal.FromContext(ctx).Location)); err != nil {
			return nil, err
		}
	}
	pass, err := h.saveOwnPass(ctx, request.ID, *request.Body)
	return api.UpdateVisitorPass200JSONResponse(pass), err
}

// CancelVisitorPass withdraws the part of a pass that no visit has used.
func (h Handler) CancelVisitorPass(ctx context.Context, request api.CancelVisitorPassRequestObject) (api.CancelVisitorPassResponseObject, error) {
	return api.CancelVisitorPass204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		pass, err := db.New(tx).LockPass(ctx, db.LockPassParams{HouseholdID: principal.FromContext(ctx).HouseholdID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "visitor pass", request.ID)
		}
		endsAt := getCancellationTime(pass, h.Clock.Now())
		if !pass.EndsAt.After(endsAt) {
			return apperror.Conflict("pass_not_changeable", "pass %s has been used or has expired", pass.ID)
		}
		return h.endPasses(ctx, tx, []db.VisitorPass{pass}, endsAt)
	})
}

// CreateUnannouncedVisitor lets staff admit a visitor for a unit. It records the entry, which notifies the household.
// When the household already has a pass that covers the stay, the entry is recorded on that pass.
func (h Handler) CreateUnannouncedVisitor(ctx context.Context, request api.CreateUnannouncedVisitorRequestObject) (api.CreateUnannouncedVisitorResponseObject, error) {
	caller, input, now := principal.FromContext(ctx), request.Body, h.Clock.Now()
	today := types.Date{Time: dates.GetLocalDate(now, caller.Location)}
	params, err := buildPass(caller, api.VisitorPassInput{Plate: input.Plate, VisitDate: today, Nights: &input.Nights, Memo: input.Memo}, now)
	if err != nil {
		return nil, err
	}
	unit, err := units.FindByAddress(ctx, h.Pool, caller.ComplexID, input.Building, input.Number)
	if err != nil {
		return nil, err
	}
	params.ID, params.HouseholdID, params.Unannounced = uuid.New(), unit.HouseholdID, true
	var passID uuid.UUID
	err = h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		if passID, err = h.findOrCreatePass(ctx, tx, params); err != nil {
			return err
		}
		if err := h.recordEvent(ctx, tx, db.CreateEventParams{Plate: params.Plate, Direction: string(api.GateDirectionEntry), OccurredAt: now}); err != nil {
			return err
		}
		return audit.Record(ctx, tx, now, "unannounced_visitor_created", unitname.FormatAddress(unit.Building, unit.Number)+" · "+params.Plate)
	})
	if err != nil {
		return nil, err
	}
	pass, err := h.loadPass(ctx, passID)
	return api.CreateUnannouncedVisitor201JSONResponse(pass), err
}

func (h Handler) findOrCreatePass(ctx context.Context, tx pgx.Tx, params db.SavePassParams) (uuid.UUID, error) {
	rows, err := listPlatePasses(ctx, db.New(tx), params.Plate, params.Now)
	if err != nil {
		return uuid.Nil, err
	}
	for _, row := range rows {
		if pass := row.VisitorPass; pass.HouseholdID == params.HouseholdID && pass.RepeatUntil == nil && !pass.EndsAt.Before(params.EndsAt) {
			return pass.ID, nil
		}
	}
	return params.ID, h.savePass(ctx, tx, params)
}

func (h Handler) saveOwnPass(ctx context.Context, id uuid.UUID, input api.VisitorPassInput) (api.VisitorPass, error) {
	caller := principal.FromContext(ctx)
	params, err := buildPass(caller, input, h.Clock.Now())
	if err != nil {
		return api.VisitorPass{}, err
	}
	if err := h.Limiter.Consume(ctx, registrationLimit, caller.UserID.String()); err != nil {
		return api.VisitorPass{}, err
	}
	params.ID, params.HouseholdID = id, caller.HouseholdID
	if err := h.RunTransaction(ctx, func(tx pgx.Tx) error { return h.savePass(ctx, tx, params) }); err != nil {
		return api.VisitorPass{}, err
	}
	return h.loadPass(ctx, id)
}
