package calls

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/calls/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/units"
)

// route says whom a new call rings.
type route struct {
	kind      api.CallKind
	unitID    uuid.UUID
	staffRole *string
	doorID    *uuid.UUID
	calleeIDs []uuid.UUID
}

// GetCallAvailability returns the office hours, and whether anyone would ring now.
func (h Handler) GetCallAvailability(ctx context.Context, _ api.GetCallAvailabilityRequestObject) (api.GetCallAvailabilityResponseObject, error) {
	availability, _, err := h.findOfficeRoute(ctx)
	return api.GetCallAvailability200JSONResponse(availability), err
}

func (h Handler) findRoute(ctx context.Context, input api.CallInput) (route, error) {
	caller := principal.FromContext(ctx)
	if caller.Access == principal.Resident {
		if input.Building != nil || input.Number != nil {
			return route{}, apperror.Invalid("number", "invalid_request", "a resident can call the office only, so building and number must be absent")
		}
		_, found, err := h.findOfficeRoute(ctx)
		return found, err
	}
	found, queries := route{kind: api.CallKindFromOffice, staffRole: new(string(caller.Access))}, db.New(h.Pool)
	var servedBuilding *string
	if caller.Access == principal.Device {
		intercom, err := queries.GetIntercomByCredential(ctx, caller.CredentialID)
		if postgres.IsNoRows(err) {
			return route{}, apperror.New(apperror.KindForbidden, "wrong_role", "the device secret does not belong to an enabled intercom")
		}
		if err != nil {
			return route{}, fmt.Errorf("query intercom of credential %s: %w", caller.CredentialID, err)
		}
		found, servedBuilding = route{kind: api.CallKindFromIntercom, doorID: &intercom.ID}, intercom.Building
	}
	unit, err := units.FindByAddress(ctx, h.Pool, caller.ComplexID, convert.ValueOrZero(input.Building), convert.ValueOrZero(input.Number))
	if err != nil {
		return route{}, err
	}
	// Otherwise a resident of another building could open this building's door.
	if servedBuilding != nil && *servedBuilding != unit.Building {
		return route{}, apperror.Invalid("building", "unknown_unit", "the intercom serves building %s, not %s", *servedBuilding, unit.Building)
	}
	found.unitID = unit.ID
	if found.calleeIDs, err = queries.ListResidentIDs(ctx, db.ListResidentIDsParams{HouseholdID: unit.HouseholdID, Now: h.Clock.Now()}); err != nil {
		return route{}, fmt.Errorf("list residents of household %s: %w", unit.HouseholdID, err)
	}
	return found, nil
}

// findOfficeRoute selects the managers during office hours and the guards outside them.
func (h Handler) findOfficeRoute(ctx context.Context) (api.CallAvailability, route, error) {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	hours, err := queries.GetOfficeHours(ctx, caller.ComplexID)
	if err != nil {
		return api.CallAvailability{}, route{}, fmt.Errorf("query office hours: %w", err)
	}
	now := h.Clock.Now().In(caller.Location)
	localTime := now.Format("15:04")
	isOpen := slices.Contains(hours.OfficeWeekdays, int(now.Weekday())) && localTime >= hours.OfficeOpensAt && localTime < hours.OfficeClosesAt
	role := string(principal.Guard)
	if isOpen {
		role = string(principal.Manager)
	}
	calleeIDs, err := queries.ListStaffIDs(ctx, db.ListStaffIDsParams{ComplexID: caller.ComplexID, Role: role, Now: now})
	if err != nil {
		return api.CallAvailability{}, route{}, fmt.Errorf("list staff with role %s: %w", role, err)
	}
	availability := api.CallAvailability{
		IsOfficeOpen: isOpen, HasRecipient: len(calleeIDs) > 0, Phone: hours.OfficePhone,
		OpensAt: hours.OfficeOpensAt, ClosesAt: hours.OfficeClosesAt, Weekdays: hours.OfficeWeekdays,
	}
	return availability, route{kind: api.CallKindToOffice, unitID: caller.UnitID, staffRole: &role, calleeIDs: calleeIDs}, nil
}
