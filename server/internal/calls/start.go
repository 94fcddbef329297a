package calls

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/calls/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

var startRule = ratelimit.Rule{Name: "call_start", Limit: 60, Window: 10 * time.Minute}

// StartCall rings every eligible user who is not in another call.
func (h Handler) StartCall(ctx context.Context, request api.StartCallRequestObject) (api.StartCallResponseObject, error) {
	caller, input := principal.FromContext(ctx), *request.Body
	if err := h.Limiter.Consume(ctx, startRule, getSubject(caller)); err != nil {
		return nil, err
	}
	found, err := h.findRoute(ctx, input)
	if err != nil {
		return nil, err
	}
	if len(found.calleeIDs) == 0 {
		return nil, apperror.Conflict("call_no_recipient", "no member can receive this call now")
	}
	var setup api.CallSetup
	err = h.RunTransaction(ctx, func(tx pgx.Tx) error {
		// Two users who call each other at once must not both ring.
		if err := db.New(tx).LockComplexCalls(ctx, caller.ComplexID); err != nil {
			return fmt.Errorf("lock calls of complex %s: %w", caller.ComplexID, err)
		}
		if err := h.finishAbandonedCalls(ctx, tx, input.ID); err != nil {
			return err
		}
		call, err := h.createCall(ctx, tx, input, found)
		if err != nil {
			return err
		}
		setup = h.buildSetup(call, caller)
		return nil
	})
	return api.StartCall201JSONResponse(setup), err
}

// finishAbandonedCalls frees the users of calls that have timed out, and ends the call that the caller's endpoint
// left open when it restarted.
func (h Handler) finishAbandonedCalls(ctx context.Context, tx pgx.Tx, newCallID uuid.UUID) error {
	caller := principal.FromContext(ctx)
	openCalls, err := db.New(tx).ListOpenCallsOfComplex(ctx, caller.ComplexID)
	if err != nil {
		return fmt.Errorf("list open calls: %w", err)
	}
	for _, openCall := range openCalls {
		call, err := lockCall(ctx, tx, openCall.ID)
		if err != nil {
			return err
		}
		if call.ID != newCallID && call.isParty(caller) {
			err = h.hangUp(ctx, tx, call, api.CallStatusFailed)
		} else {
			err = h.finishIfTimedOut(ctx, tx, call)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (h Handler) createCall(ctx context.Context, tx pgx.Tx, input api.CallInput, found route) (*lockedCall, error) {
	caller, queries, now := principal.FromContext(ctx), db.New(tx), h.Clock.Now()
	params := db.CreateCallParams{
		ID: input.ID, ComplexID: caller.ComplexID, Kind: string(found.kind), Video: input.Video, UnitID: found.unitID,
		StaffRole: found.staffRole, DoorID: found.doorID, CallerEndpointID: getEndpointID(caller), Now: now,
	}
	userIDs := found.calleeIDs
	if caller.Access != principal.Device {
		params.CallerUserID, userIDs = &caller.UserID, append(userIDs, caller.UserID)
	}
	createdCount, err := queries.CreateCall(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("create call %s: %w", input.ID, err)
	}
	call, err := lockCall(ctx, tx, input.ID)
	if err != nil {
		return nil, err
	}
	if call.CallerEndpointID != params.CallerEndpointID {
		return nil, apperror.NotFound("call", input.ID)
	}
	if createdCount == 0 {
		return call, nil
	}
	added, err := queries.AddParticipants(ctx, db.AddParticipantsParams{ComplexID: call.ComplexID, CallID: call.ID, UserIds: userIDs, Now: now})
	if err != nil {
		return nil, fmt.Errorf("add participants to call %s: %w", call.ID, err)
	}
	for _, participant := range added {
		if participant.UserID == caller.UserID && !participant.Engaged {
			return nil, apperror.Conflict("call_in_progress", "user %s is in another call", caller.UserID)
		}
		call.participants = append(call.participants, db.ListParticipantsRow{UserID: participant.UserID, Engaged: participant.Engaged})
	}
	if len(call.listRingingUsers()) == 0 {
		return call, h.finishCall(ctx, tx, call, api.CallStatusBusy)
	}
	h.publishChange(tx, call)
	return call, h.notifyRinging(ctx, tx, call)
}

func (h Handler) buildSetup(call *lockedCall, party principal.Principal) api.CallSetup {
	return api.CallSetup{Call: call.toResponse(party), IceServers: h.TURN.BuildICEServers(getSubject(party), h.Clock.Now())}
}

func getSubject(caller principal.Principal) string {
	return cmp.Or(caller.UserID, caller.CredentialID).String()
}
