package calls

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/calls/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/tasks"
)

const historyRetentionDays = 90

// NewTimeoutTask returns the task that finishes calls that nobody answers or whose party has disappeared.
func (h Handler) NewTimeoutTask() tasks.RowTask {
	return tasks.RowTask{Name: "call:timeout", ListDue: h.listTimedOutCalls, Process: h.processTimeout}
}

// EndMemberCalls is the membership end hook. It takes the member out of any open call and deletes the member's history.
func (h Handler) EndMemberCalls(ctx context.Context, tx pgx.Tx, membership backend.EndedMembership) error {
	if err := h.leaveOpenCall(ctx, tx, membership.UserID); err != nil {
		return err
	}
	return db.New(tx).DeleteUserHistory(ctx, membership.UserID)
}

// DeleteExpired is the retention hook.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteCallsBefore(ctx, now.AddDate(0, 0, -historyRetentionDays))
}

func (h Handler) leaveOpenCall(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	engaged, err := db.New(tx).GetEngagedCall(ctx, userID)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("query open call of user %s: %w", userID, err)
	}
	call, err := lockCall(ctx, tx, engaged.Call.ID)
	if err != nil {
		return err
	}
	if slices.Contains([]uuid.UUID{convert.ValueOrZero(call.CallerUserID), convert.ValueOrZero(call.CalleeUserID)}, userID) {
		return h.hangUp(ctx, tx, call, api.CallStatusEnded)
	}
	return h.stopRinging(ctx, tx, call, userID)
}

func (h Handler) listTimedOutCalls(ctx context.Context, now time.Time) ([]uuid.UUID, error) {
	openCalls, err := db.New(h.Pool).ListOpenCalls(ctx)
	var ids []uuid.UUID
	for _, call := range openCalls {
		if _, isTimedOut := getTimeoutStatus(call, now); isTimedOut {
			ids = append(ids, call.ID)
		}
	}
	return ids, err
}

func (h Handler) processTimeout(ctx context.Context, id uuid.UUID) error {
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		call, err := lockCall(ctx, tx, id)
		if err != nil {
			return err
		}
		return h.finishIfTimedOut(ctx, tx, call)
	})
}

func (h Handler) finishIfTimedOut(ctx context.Context, tx pgx.Tx, call *lockedCall) error {
	if status, isTimedOut := getTimeoutStatus(call.Call, h.Clock.Now()); isTimedOut {
		return h.finishCall(ctx, tx, call, status)
	}
	return nil
}

// hangUp cancels a ringing call, and finishes an active one with activeStatus.
func (h Handler) hangUp(ctx context.Context, tx pgx.Tx, call *lockedCall, activeStatus api.CallStatus) error {
	switch {
	case call.hasStatus(api.CallStatusRinging):
		return h.finishCall(ctx, tx, call, api.CallStatusCancelled)
	case call.hasStatus(api.CallStatusActive):
		return h.finishCall(ctx, tx, call, activeStatus)
	default:
		return nil
	}
}

func (h Handler) finishCall(ctx context.Context, tx pgx.Tx, call *lockedCall, status api.CallStatus) (err error) {
	queries := db.New(tx)
	if call.Call, err = queries.FinishCall(ctx, db.FinishCallParams{ID: call.ID, Status: string(status), Now: h.Clock.Now()}); err != nil {
		return fmt.Errorf("finish call with status %s: %w", status, err)
	}
	if err := queries.ReleaseParticipants(ctx, db.ReleaseParticipantsParams{CallID: call.ID, KeptUserIds: []uuid.UUID{}}); err != nil {
		return fmt.Errorf("release participants of call %s: %w", call.ID, err)
	}
	h.publishChange(tx, call)
	if call.AnsweredAt != nil {
		return nil
	}
	if err := h.withdrawRinging(ctx, tx, call); err != nil {
		return err
	}
	return h.notifyMissed(ctx, tx, call)
}
