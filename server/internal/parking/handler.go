// Package parking manages household vehicles and their fees, visitor passes, gate events and plate checks.
//
// Writes to one plate are serialised by LockPlate, and a household's counts by LockHousehold.
// A transaction that needs both locks the household first.
package parking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/notifications"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/platform/unitname"
)

const (
	parkingTopic     = "parking"
	gateEventsTopic  = "gate-events"
	notificationLink = "/parking"
)

// A refused registration shows that a plate is registered, so registrations are limited like plate checks.
var registrationLimit = ratelimit.Rule{Name: "plate_registration", Limit: 100, Window: 24 * time.Hour}

// Handler implements the parking operations.
type Handler struct{ backend.Services }

// CountParkingQueues is the console's source for overstaying visitors and, for a manager, vehicle claims.
func (h Handler) CountParkingQueues(ctx context.Context) ([]api.WorkQueue, error) {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	overstayCount, err := queries.CountOverstays(ctx, db.CountOverstaysParams{ComplexID: caller.ComplexID, Now: h.Clock.Now()})
	if err != nil {
		return nil, fmt.Errorf("count overstays: %w", err)
	}
	queues := []api.WorkQueue{{Name: "visitorOverstays", Count: overstayCount}}
	if caller.Access != principal.Manager {
		return queues, nil
	}
	claimCount, err := queries.CountClaims(ctx, caller.ComplexID)
	return append(queues, api.WorkQueue{Name: "vehicleClaims", Count: claimCount}), err
}

// lockHousehold returns the address of a household in the caller's complex that has not moved out.
func lockHousehold(ctx context.Context, queries *db.Queries, householdID uuid.UUID) (string, error) {
	unit, err := queries.LockHousehold(ctx, db.LockHouseholdParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: householdID})
	if err != nil {
		return "", postgres.WrapLookupError(err, "household", householdID)
	}
	return unitname.FormatAddress(unit.Building, unit.Number), nil
}

// findVehicle returns the registration of plate in the caller's complex, or nil.
func findVehicle(ctx context.Context, queries *db.Queries, plate string) (*db.GetVehicleByPlateRow, error) {
	vehicle, err := queries.GetVehicleByPlate(ctx, db.GetVehicleByPlateParams{ComplexID: principal.FromContext(ctx).ComplexID, Plate: plate})
	if postgres.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("query vehicle by plate: %w", err)
	}
	return &vehicle, nil
}

// lockPlate takes the plate's lock and returns its registration, or nil.
func lockPlate(ctx context.Context, queries *db.Queries, plate string) (*db.GetVehicleByPlateRow, error) {
	if err := queries.LockPlate(ctx, db.LockPlateParams{ComplexID: principal.FromContext(ctx).ComplexID, Plate: plate}); err != nil {
		return nil, fmt.Errorf("lock plate: %w", err)
	}
	return findVehicle(ctx, queries, plate)
}

// publishChange makes staff and the given households refetch topic.
func (h Handler) publishChange(ctx context.Context, tx pgx.Tx, topic string, householdIDs ...uuid.UUID) {
	complexID := principal.FromContext(ctx).ComplexID
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Guard, principal.Manager}}, topic)
	if len(householdIDs) > 0 {
		h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID, HouseholdIDs: householdIDs}, topic)
	}
}

func (h Handler) notifyHousehold(ctx context.Context, tx pgx.Tx, householdID uuid.UUID, message notifications.Message) error {
	message.Category, message.Link = notifications.Household, notificationLink
	audience := principal.Audience{ComplexID: principal.FromContext(ctx).ComplexID, HouseholdIDs: []uuid.UUID{householdID}}
	return notifications.Send(ctx, tx, h.Services, audience, message)
}
