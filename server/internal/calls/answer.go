package calls

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/calls/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
)

// AcceptCall makes the caller's phone the callee and stops every other phone. That phone may repeat the request.
func (h Handler) AcceptCall(ctx context.Context, request api.AcceptCallRequestObject) (api.AcceptCallResponseObject, error) {
	caller := principal.FromContext(ctx)
	var setup api.CallSetup
	err := h.updateCall(ctx, request.ID, func(tx pgx.Tx, call *lockedCall) error {
		switch {
		case slices.Contains(call.listRingingUsers(), caller.UserID):
			if err := h.answerCall(ctx, tx, call); err != nil {
				return err
			}
		case !call.hasStatus(api.CallStatusActive):
			return apperror.Conflict("call_not_ringing", "call %s has status %s and is not ringing for the user", call.ID, call.Status)
		case *call.CalleeEndpointID != caller.LoginSessionID:
			return apperror.Conflict("call_answered_elsewhere", "another phone has accepted call %s", call.ID)
		}
		setup = h.buildSetup(call, caller)
		return nil
	})
	return api.AcceptCall200JSONResponse(setup), err
}

// DeclineCall stops the user's phones, and leaves the others ringing.
func (h Handler) DeclineCall(ctx context.Context, request api.DeclineCallRequestObject) (api.DeclineCallResponseObject, error) {
	return api.DeclineCall204Response{}, h.updateCall(ctx, request.ID, func(tx pgx.Tx, call *lockedCall) error {
		return h.stopRinging(ctx, tx, call, principal.FromContext(ctx).UserID)
	})
}

func (h Handler) answerCall(ctx context.Context, tx pgx.Tx, call *lockedCall) (err error) {
	caller, queries := principal.FromContext(ctx), db.New(tx)
	call.Call, err = queries.AnswerCall(ctx, db.AnswerCallParams{ID: call.ID, UserID: caller.UserID, EndpointID: caller.LoginSessionID, Now: h.Clock.Now()})
	if err != nil {
		return fmt.Errorf("answer call: %w", err)
	}
	parties := []uuid.UUID{caller.UserID, convert.ValueOrZero(call.CallerUserID)}
	if err := queries.ReleaseParticipants(ctx, db.ReleaseParticipantsParams{CallID: call.ID, KeptUserIds: parties}); err != nil {
		return fmt.Errorf("release participants of call %s: %w", call.ID, err)
	}
	h.publishChange(tx, call)
	return h.withdrawRinging(ctx, tx, call)
}

func (h Handler) stopRinging(ctx context.Context, tx pgx.Tx, call *lockedCall, userID uuid.UUID) error {
	if !slices.Contains(call.listRingingUsers(), userID) {
		return nil
	}
	if err := db.New(tx).RecordDecline(ctx, db.RecordDeclineParams{CallID: call.ID, UserID: userID}); err != nil {
		return fmt.Errorf("decline call %s: %w", call.ID, err)
	}
	*call.findParticipant(userID) = db.ListParticipantsRow{UserID: userID, Declined: true}
	if len(call.listRingingUsers()) == 0 {
		return h.finishCall(ctx, tx, call, api.CallStatusDeclined)
	}
	h.PublishAfterCommit(tx, selectUsers(call, userID), liveTopic)
	return nil
}
