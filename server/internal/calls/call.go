package calls

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/calls/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const (
	ringTimeout      = 45 * time.Second
	heartbeatTimeout = 60 * time.Second
)

// lockedCall is a call whose row the transaction has locked.
type lockedCall struct {
	db.Call
	unit         api.UnitAddress
	doorName     *string
	participants []db.ListParticipantsRow
}

func lockCall(ctx context.Context, tx pgx.Tx, id uuid.UUID) (*lockedCall, error) {
	row, err := db.New(tx).LockCall(ctx, id)
	if err != nil {
		return nil, postgres.WrapLookupError(err, "call", id)
	}
	participants, err := db.New(tx).ListParticipants(ctx, id)
	if err != nil {
		return nil, fmt.Errorf("list participants of call %s: %w", id, err)
	}
	return &lockedCall{Call: row.Call, unit: api.UnitAddress{Building: row.Building, Number: row.Number}, doorName: row.DoorName, participants: participants}, nil
}

// updateCall runs change on a call that the caller in ctx placed or was invited to. A call that has timed out is
// finished first, so change never sees it as open.
func (h Handler) updateCall(ctx context.Context, id uuid.UUID, change func(tx pgx.Tx, call *lockedCall) error) error {
	caller := principal.FromContext(ctx)
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		call, err := lockCall(ctx, tx, id)
		if err != nil {
			return err
		}
		if call.ComplexID != caller.ComplexID || !call.isParty(caller) && call.findParticipant(caller.UserID) == nil {
			return apperror.NotFound("call", id)
		}
		if err := h.finishIfTimedOut(ctx, tx, call); err != nil {
			return err
		}
		return change(tx, call)
	})
}

// updateCallAsParty is updateCall for the two endpoints of the call only.
func (h Handler) updateCallAsParty(ctx context.Context, id uuid.UUID, change func(tx pgx.Tx, call *lockedCall) error) error {
	return h.updateCall(ctx, id, func(tx pgx.Tx, call *lockedCall) error {
		if !call.isParty(principal.FromContext(ctx)) {
			return apperror.NotFound("call", id)
		}
		return change(tx, call)
	})
}

func (c *lockedCall) isParty(caller principal.Principal) bool {
	endpointID := getEndpointID(caller)
	return c.CallerEndpointID == endpointID || convert.ValueOrZero(c.CalleeEndpointID) == endpointID
}

func (c *lockedCall) hasStatus(status api.CallStatus) bool { return api.CallStatus(c.Status) == status }

func (c *lockedCall) findParticipant(userID uuid.UUID) *db.ListParticipantsRow {
	index := slices.IndexFunc(c.participants, func(participant db.ListParticipantsRow) bool { return participant.UserID == userID })
	if index < 0 {
		return nil
	}
	return &c.participants[index]
}

// listCallees returns the invited users that match.
func (c *lockedCall) listCallees(matches func(db.ListParticipantsRow) bool) []uuid.UUID {
	var userIDs []uuid.UUID
	for _, participant := range c.participants {
		if participant.UserID != convert.ValueOrZero(c.CallerUserID) && matches(participant) {
			userIDs = append(userIDs, participant.UserID)
		}
	}
	return userIDs
}

func (c *lockedCall) listRingingUsers() []uuid.UUID {
	if !c.hasStatus(api.CallStatusRinging) {
		return nil
	}
	return c.listCallees(func(participant db.ListParticipantsRow) bool { return participant.Engaged })
}

// toResponse is for a party, who has not declined.
func (c *lockedCall) toResponse(reader principal.Principal) api.Call {
	return toCall(db.ListCallsRow{Call: c.Call, Building: c.unit.Building, Number: c.unit.Number, DoorName: c.doorName}, reader)
}

// getTimeoutStatus returns the status that an open call has to end with at now, if any.
func getTimeoutStatus(call db.Call, now time.Time) (status api.CallStatus, isTimedOut bool) {
	switch api.CallStatus(call.Status) {
	case api.CallStatusRinging:
		return api.CallStatusUnanswered, now.Sub(call.CreatedAt) >= ringTimeout
	case api.CallStatusActive:
		return api.CallStatusFailed, max(now.Sub(call.CallerSeenAt), now.Sub(*call.CalleeSeenAt)) >= heartbeatTimeout
	default:
		return "", false
	}
}

func getEndpointID(caller principal.Principal) uuid.UUID {
	if caller.Access == principal.Device {
		return caller.CredentialID
	}
	return caller.LoginSessionID
}
