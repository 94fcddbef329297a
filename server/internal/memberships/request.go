// Package memberships connects accounts to complexes: requests, decisions and invitations.
package memberships

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/memberships/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/units"
)

const (
	rejectionRetentionDays = 30
	// Fee certificates name a household's former members, and fee records are kept this long.
	endedMembershipRetentionYears = 5
)

var requestLimit = ratelimit.Rule{Name: "membership_request", Limit: 20, Window: time.Hour}

// MoveOuts is the part of package moveout that joining needs.
type MoveOuts interface {
	SettleUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error
	SettleUnit(ctx context.Context, tx pgx.Tx, unitID uuid.UUID) error
	ScheduleMoveIn(ctx context.Context, tx pgx.Tx, unitID uuid.UUID, date time.Time) error
}

// Handler implements the membership operations.
type Handler struct {
	backend.Services
	MoveOuts MoveOuts
}

// RequestMembership creates a pending membership, replacing a rejected one.
func (h Handler) RequestMembership(ctx context.Context, request api.RequestMembershipRequestObject) (api.RequestMembershipResponseObject, error) {
	caller, input := principal.FromContext(ctx), request.Body
	if err := h.Limiter.Consume(ctx, requestLimit, caller.UserID.String()); err != nil {
		return nil, err
	}
	unit, err := units.FindByAddress(ctx, h.Pool, input.ComplexID, input.Building, input.Number)
	if err != nil {
		return nil, err
	}
	params := db.CreateMembershipParams{
		ComplexID: input.ComplexID, UserID: caller.UserID, Role: "resident", Status: "pending", UnitID: &unit.ID,
		Name: strings.TrimSpace(input.Name), Phone: input.Phone, DeclaredRelation: getDeclaredRelation(input.Relation), Now: h.Clock.Now(),
	}
	if input.MoveInMonth != nil {
		date, err := units.ParseMoveInMonth("moveInMonth", *input.MoveInMonth, params.Now.AddDate(1, 0, 0))
		if err != nil {
			return nil, err
		}
		params.DeclaredMoveInDate = &date
	}
	return api.RequestMembership204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		_, err := h.createMembership(ctx, tx, []string{"rejected"}, params)
		return err
	})
}

// CancelMembershipRequest deletes the caller's pending or rejected request.
func (h Handler) CancelMembershipRequest(ctx context.Context, _ api.CancelMembershipRequestRequestObject) (api.CancelMembershipRequestResponseObject, error) {
	userID := principal.FromContext(ctx).UserID
	return api.CancelMembershipRequest204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		isDeleted, err := h.deleteRequest(ctx, tx, userID, []string{"pending", "rejected"})
		if err == nil && !isDeleted {
			return apperror.Conflict("already_decided", "the request was approved before the cancellation")
		}
		return err
	})
}

// DeleteRequestOfAccount is the account deletion hook. It takes an open request out of the managers' queue.
func (h Handler) DeleteRequestOfAccount(ctx context.Context, tx pgx.Tx, account backend.DeletedAccount) error {
	_, err := h.deleteRequest(ctx, tx, account.UserID, []string{"pending", "rejected"})
	return err
}

// DeleteExpired is the retention hook for rejected requests, ended memberships and expired invitations.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteExpired(ctx, db.DeleteExpiredParams{
		Now: now, RejectionCutoff: now.AddDate(0, 0, -rejectionRetentionDays), EndCutoff: now.AddDate(-endedMembershipRetentionYears, 0, 0),
	})
}

// createMembership first clears a membership whose end has passed, and a request that has one of replacedStatuses.
func (h Handler) createMembership(ctx context.Context, tx pgx.Tx, replacedStatuses []string, params db.CreateMembershipParams) (uuid.UUID, error) {
	if err := h.MoveOuts.SettleUser(ctx, tx, params.UserID); err != nil {
		return uuid.Nil, err
	}
	if _, err := h.deleteRequest(ctx, tx, params.UserID, replacedStatuses); err != nil {
		return uuid.Nil, err
	}
	h.publishMemberChange(tx, params.ComplexID)
	id, err := db.New(tx).CreateMembership(ctx, params)
	if postgres.IsViolation(err, "memberships_one_per_user") {
		return uuid.Nil, apperror.Conflict("membership_exists", "user %s already has a current membership", params.UserID)
	}
	return id, err
}

func (h Handler) deleteRequest(ctx context.Context, tx pgx.Tx, userID uuid.UUID, statuses []string) (bool, error) {
	h.RunAfterCommit(tx, func() { h.Live.Revalidate(userID) })
	complexIDs, err := db.New(tx).DeleteRequest(ctx, db.DeleteRequestParams{UserID: userID, Statuses: statuses})
	if err != nil {
		return false, fmt.Errorf("delete request of user %s: %w", userID, err)
	}
	for _, complexID := range complexIDs {
		h.publishMemberChange(tx, complexID)
	}
	return len(complexIDs) > 0, nil
}

func (h Handler) publishMemberChange(tx pgx.Tx, complexID uuid.UUID) {
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Manager}}, "members")
}

// getDeclaredRelation defaults to the relation with the fewest rights.
func getDeclaredRelation(relation *api.MemberRelation) string {
	return string(cmp.Or(convert.ValueOrZero(relation), api.MemberRelationFamily))
}
