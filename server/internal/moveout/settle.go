// Package moveout ends memberships and households, and runs every feature's part of that through backend.Hooks.
// Each change to the households or resident memberships of a unit first locks the unit's row.
package moveout

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/backend"
	"madang/server/internal/moveout/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/tasks"
	"madang/server/internal/platform/unitname"
)

// Handler implements the move-out operations.
type Handler struct{ backend.Services }

// lockedUnit is a unit whose row the transaction has locked.
type lockedUnit struct {
	id, complexID uuid.UUID
	address       string
	location      *time.Location
	today         time.Time
}

// NewSettlementTask applies dated move-outs and move-ins. Access does not wait for it: see get_access.
func (h Handler) NewSettlementTask() tasks.RowTask {
	return tasks.RowTask{
		Name:    "unit:settle",
		ListDue: db.New(h.Pool).ListDueUnits,
		Process: func(ctx context.Context, unitID uuid.UUID) error {
			return h.RunTransaction(ctx, func(tx pgx.Tx) error { return h.SettleUnit(ctx, tx, unitID) })
		},
	}
}

// SettleUnit locks the unit until tx ends, and applies its move-outs and move-ins that are due.
func (h Handler) SettleUnit(ctx context.Context, tx pgx.Tx, unitID uuid.UUID) error {
	_, err := h.lockAndSettleUnit(ctx, tx, unitID)
	return err
}

// SettleUser applies the due move-outs of the unit in which the user is a verified member, if there is one.
func (h Handler) SettleUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	membership, err := db.New(tx).GetVerifiedMembershipOfUser(ctx, userID)
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("query membership of user %s: %w", userID, err)
	}
	if membership.UnitID == nil {
		return nil
	}
	return h.SettleUnit(ctx, tx, *membership.UnitID)
}

func (h Handler) lockAndSettleUnit(ctx context.Context, tx pgx.Tx, unitID uuid.UUID) (lockedUnit, error) {
	row, err := db.New(tx).LockUnit(ctx, unitID)
	if err != nil {
		return lockedUnit{}, postgres.WrapLookupError(err, "unit", unitID)
	}
	location, err := dates.LoadLocation(row.Timezone)
	if err != nil {
		return lockedUnit{}, err
	}
	unit := lockedUnit{
		id: row.ID, complexID: row.ComplexID, address: unitname.FormatAddress(row.Building, row.Number),
		location: location, today: dates.GetLocalDate(h.Clock.Now(), location),
	}
	return unit, h.applyDueChanges(ctx, tx, unit)
}

func (h Handler) applyDueChanges(ctx context.Context, tx pgx.Tx, unit lockedUnit) error {
	queries := db.New(tx)
	ids, err := queries.ListDueMembershipIDs(ctx, db.ListDueMembershipIDsParams{UnitID: unit.id, Now: h.Clock.Now()})
	if err != nil {
		return fmt.Errorf("list due memberships of unit %s: %w", unit.id, err)
	}
	if err := h.endMemberships(ctx, tx, ids); err != nil {
		return err
	}
	// A late task can find both a move-out and a later move-in due.
	for {
		households, err := queries.GetUnitHouseholds(ctx, unit.id)
		if err != nil {
			return fmt.Errorf("query households of unit %s: %w", unit.id, err)
		}
		endDate := getEarlierDate(households.MoveOutDate, households.IncomingDate)
		if endDate == nil || endDate.After(unit.today) {
			return nil
		}
		if err := h.endHousehold(ctx, tx, unit, households.CurrentID, *endDate); err != nil {
			return err
		}
		if err := h.startNextHousehold(ctx, tx, unit, households, *endDate); err != nil {
			return err
		}
	}
}

// startNextHousehold promotes the incoming household if it moves in on date, and otherwise creates an empty one.
func (h Handler) startNextHousehold(ctx context.Context, tx pgx.Tx, unit lockedUnit, households db.GetUnitHouseholdsRow, date time.Time) error {
	if households.IncomingDate == nil || households.IncomingDate.After(date) {
		_, err := db.New(tx).CreateCurrentHousehold(ctx, db.CreateCurrentHouseholdParams{
			ComplexID: unit.complexID, UnitID: unit.id, MoveInDate: date, MoveOutDate: households.IncomingDate,
		})
		return err
	}
	userIDs, err := db.New(tx).PromoteHousehold(ctx, *households.IncomingID)
	h.RunAfterCommit(tx, func() { h.Live.Revalidate(userIDs...) })
	return err
}

func (h Handler) endHousehold(ctx context.Context, tx pgx.Tx, unit lockedUnit, householdID uuid.UUID, date time.Time) error {
	ids, err := db.New(tx).ListHouseholdMembershipIDs(ctx, householdID)
	if err != nil {
		return fmt.Errorf("list members of household %s: %w", householdID, err)
	}
	if err := h.endMemberships(ctx, tx, ids); err != nil {
		return err
	}
	return h.closeHousehold(ctx, tx, backend.EndedHousehold{ComplexID: unit.complexID, HouseholdID: householdID, UnitID: unit.id}, date)
}

// closeHousehold ends a household that no longer has members.
func (h Handler) closeHousehold(ctx context.Context, tx pgx.Tx, household backend.EndedHousehold, date time.Time) error {
	if err := db.New(tx).EndHousehold(ctx, db.EndHouseholdParams{ID: household.HouseholdID, MoveOutDate: date}); err != nil {
		return fmt.Errorf("end household %s: %w", household.HouseholdID, err)
	}
	for _, runHook := range h.Hooks.HouseholdEnd {
		if err := runHook(ctx, tx, household); err != nil {
			return fmt.Errorf("run HouseholdEnd hook for household %s: %w", household.HouseholdID, err)
		}
	}
	h.publishMemberChange(tx, household.ComplexID, household.HouseholdID)
	return nil
}

func (h Handler) endMemberships(ctx context.Context, tx pgx.Tx, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	rows, err := db.New(tx).EndMemberships(ctx, db.EndMembershipsParams{Ids: ids, Now: h.Clock.Now()})
	if err != nil {
		return fmt.Errorf("end memberships %v: %w", ids, err)
	}
	// Revalidation is queued first, so that no event of a hook reaches a former member.
	userIDs := convert.Slice(rows, func(row db.EndMembershipsRow) uuid.UUID { return row.UserID })
	h.RunAfterCommit(tx, func() { h.Live.Revalidate(userIDs...) })
	for _, row := range rows {
		membership := backend.EndedMembership{ComplexID: row.ComplexID, HouseholdID: convert.ValueOrZero(row.HouseholdID), UserID: row.UserID}
		for _, runHook := range h.Hooks.MembershipEnd {
			if err := runHook(ctx, tx, membership); err != nil {
				return fmt.Errorf("run MembershipEnd hook for user %s: %w", row.UserID, err)
			}
		}
		h.publishMemberChange(tx, membership.ComplexID, membership.HouseholdID)
	}
	return nil
}

func (h Handler) publishMemberChange(tx pgx.Tx, complexID, householdID uuid.UUID) {
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Manager}}, "members")
	if householdID != uuid.Nil {
		household := principal.Audience{ComplexID: complexID, HouseholdIDs: []uuid.UUID{householdID}}
		h.PublishAfterCommit(tx, household, "household")
		h.PublishAfterCommit(tx, household, "profile")
	}
}
