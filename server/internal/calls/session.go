package calls

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/calls/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/live"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

var (
	signalRule = ratelimit.Rule{Name: "call_signal", Limit: 600, Window: time.Minute}
	doorRule   = ratelimit.Rule{Name: "call_door", Limit: 10, Window: time.Minute}
)

type signalEvent struct {
	CallID uuid.UUID      `json:"callId"`
	Signal api.CallSignal `json:"signal"`
}

// SendCallHeartbeat records that the party is still there, and returns the call.
func (h Handler) SendCallHeartbeat(ctx context.Context, request api.SendCallHeartbeatRequestObject) (api.SendCallHeartbeatResponseObject, error) {
	caller := principal.FromContext(ctx)
	var response api.Call
	err := h.updateCallAsParty(ctx, request.ID, func(tx pgx.Tx, call *lockedCall) error {
		response = call.toResponse(caller)
		return db.New(tx).RecordHeartbeat(ctx, db.RecordHeartbeatParams{ID: call.ID, EndpointID: getEndpointID(caller), Now: h.Clock.Now()})
	})
	return api.SendCallHeartbeat200JSONResponse(response), err
}

// SendCallSignal relays a signal to the other party, on whichever replica that party is connected.
func (h Handler) SendCallSignal(ctx context.Context, request api.SendCallSignalRequestObject) (api.SendCallSignalResponseObject, error) {
	caller := principal.FromContext(ctx)
	if err := h.Limiter.Consume(ctx, signalRule, getSubject(caller)); err != nil {
		return nil, err
	}
	call, err := h.findActiveCall(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	var recipient principal.Audience
	switch {
	case call.CallerEndpointID == getEndpointID(caller):
		recipient = selectUsers(call, *call.CalleeUserID)
	case call.DoorID != nil:
		recipient = selectIntercom(call)
	default:
		recipient = selectUsers(call, *call.CallerUserID)
	}
	h.Live.Publish(recipient, live.Event{Topic: signalTopic, Data: signalEvent{CallID: call.ID, Signal: *request.Body}})
	return api.SendCallSignal204Response{}, nil
}

// EndCall hangs up. It succeeds for a call that is over already.
func (h Handler) EndCall(ctx context.Context, request api.EndCallRequestObject) (api.EndCallResponseObject, error) {
	status := api.CallStatusEnded
	if request.Body.Failed {
		status = api.CallStatusFailed
	}
	return api.EndCall204Response{}, h.updateCallAsParty(ctx, request.ID, func(tx pgx.Tx, call *lockedCall) error {
		return h.hangUp(ctx, tx, call, status)
	})
}

// OpenCallDoor opens the door of the intercom that the caller is talking to.
func (h Handler) OpenCallDoor(ctx context.Context, request api.OpenCallDoorRequestObject) (api.OpenCallDoorResponseObject, error) {
	if err := h.Limiter.Consume(ctx, doorRule, getSubject(principal.FromContext(ctx))); err != nil {
		return nil, err
	}
	call, err := h.findActiveCall(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if call.DoorID == nil {
		return nil, apperror.NotFound("door of call", call.ID)
	}
	opening, err := h.OpenIntercom(ctx, *call.DoorID)
	return api.OpenCallDoor200JSONResponse(opening), err
}

// findActiveCall returns a snapshot of an active call in which the caller is a party.
func (h Handler) findActiveCall(ctx context.Context, id uuid.UUID) (*lockedCall, error) {
	var snapshot *lockedCall
	err := h.updateCallAsParty(ctx, id, func(_ pgx.Tx, call *lockedCall) error {
		snapshot = call
		return nil
	})
	if err == nil && !snapshot.hasStatus(api.CallStatusActive) {
		return nil, apperror.Conflict("call_not_active", "call %s has status %s, expected active", id, snapshot.Status)
	}
	return snapshot, err
}
