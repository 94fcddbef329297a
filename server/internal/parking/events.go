package parking

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/plates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// maxClockSkew bounds a camera's timestamps, because an event in the future would outrank every real one.
const maxClockSkew = 10 * time.Minute

// CreateGateEvent stores a camera's event once, with the direction of that camera.
func (h Handler) CreateGateEvent(ctx context.Context, request api.CreateGateEventRequestObject) (api.CreateGateEventResponseObject, error) {
	input, now := request.Body, h.Clock.Now()
	if input.OccurredAt.After(now.Add(maxClockSkew)) {
		return nil, apperror.Invalid("occurredAt", "event_in_future", "occurredAt is more than %s after the server time %s", maxClockSkew, now.Format(time.RFC3339))
	}
	plate, err := plates.Parse(input.Plate)
	if err != nil {
		// A camera also reports cars whose plate it could not read, and would resend a refused event.
		plate = ""
	}
	return api.CreateGateEvent204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		camera, err := db.New(tx).MarkCameraActive(ctx, db.MarkCameraActiveParams{CredentialID: principal.FromContext(ctx).CredentialID, Now: now})
		if postgres.IsNoRows(err) {
			return apperror.New(apperror.KindForbidden, "wrong_role", "the device is not a gate camera")
		}
		if err != nil {
			return fmt.Errorf("query gate camera: %w", err)
		}
		return h.recordEvent(ctx, tx, db.CreateEventParams{
			CameraID: &camera.ID, CameraEventID: &input.EventID, Plate: plate, Direction: camera.Direction, OccurredAt: input.OccurredAt,
		})
	})
}

// CreateManualGateEvent records an entry or exit that staff observe now.
func (h Handler) CreateManualGateEvent(ctx context.Context, request api.CreateManualGateEventRequestObject) (api.CreateManualGateEventResponseObject, error) {
	direction, now := string(request.Body.Direction), h.Clock.Now()
	plate, err := plates.Parse(request.Body.Plate)
	if err != nil {
		return nil, err
	}
	return api.CreateManualGateEvent204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := h.recordEvent(ctx, tx, db.CreateEventParams{Plate: plate, Direction: direction, OccurredAt: now}); err != nil {
			return err
		}
		return audit.Record(ctx, tx, now, "gate_"+direction+"_recorded", plate)
	})
}

// recordEvent appends event in the caller's complex and derives the affected passes again. A duplicate changes nothing.
func (h Handler) recordEvent(ctx context.Context, tx pgx.Tx, event db.CreateEventParams) error {
	queries := db.New(tx)
	event.ComplexID = principal.FromContext(ctx).ComplexID
	registration, err := lockPlate(ctx, queries, event.Plate)
	if err != nil {
		return err
	}
	createdCount, err := queries.CreateEvent(ctx, event)
	if err != nil {
		return fmt.Errorf("create gate event: %w", err)
	}
	if createdCount == 0 {
		return nil
	}
	if registration != nil {
		h.publishChange(ctx, tx, gateEventsTopic, registration.HouseholdID)
	} else {
		h.publishChange(ctx, tx, gateEventsTopic)
	}
	rows, err := queries.LockPassesAffectedByEvent(ctx, db.LockPassesAffectedByEventParams{
		ComplexID: event.ComplexID, Plate: event.Plate, OccurredAt: event.OccurredAt,
	})
	if err != nil {
		return fmt.Errorf("lock passes of gate event: %w", err)
	}
	for _, row := range rows {
		if err := h.updateVisit(ctx, tx, row.VisitorPass, row.IsValid); err != nil {
			return err
		}
	}
	return nil
}

// updateVisit derives the pass's state from all of its events. Its household hears only of an event inside the validity.
func (h Handler) updateVisit(ctx context.Context, tx pgx.Tx, pass db.VisitorPass, isEventInValidity bool) error {
	queries, location := db.New(tx), principal.FromContext(ctx).Location
	events, err := queries.ListPassEvents(ctx, pass.ID)
	if err != nil {
		return fmt.Errorf("list events of pass %s: %w", pass.ID, err)
	}
	visit := deriveVisit(pass, events, location)
	if err := queries.UpdateVisit(ctx, visit); err != nil {
		return fmt.Errorf("update visit of pass %s: %w", pass.ID, err)
	}
	if !isEventInValidity {
		h.publishChange(ctx, tx, parkingTopic)
		return nil
	}
	h.publishChange(ctx, tx, parkingTopic, pass.HouseholdID)
	h.publishChange(ctx, tx, gateEventsTopic, pass.HouseholdID)
	if visit.EntryAt == nil || !visit.DueAt.After(h.Clock.Now()) {
		return nil
	}
	return h.notifyHousehold(ctx, tx, pass.HouseholdID, buildArrivalMessage(pass, visit.EntryAt.In(location)))
}
