// Package memberships connects accounts to complexes: requests, decisions and invitations.
package memberships

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/memberships/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/units"
)

var requestLimit = ratelimit.Rule{Name: "membership_request", Limit: 20, Window: time.Hour}

// Handler implements the membership operations.
type Handler struct{ backend.Services }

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
	return api.RequestMembership204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		return h.createMembership(ctx, tx, []string{"rejected"}, db.CreateMembershipParams{
			ComplexID: input.ComplexID, UserID: caller.UserID, Role: "resident", Status: "pending",
			UnitID: &unit.ID, Name: strings.TrimSpace(input.Name), Phone: input.Phone, Now: h.Clock.Now(),
		})
	})
}

// CancelMembershipRequest deletes the caller's pending or rejected request.
func (h Handler) CancelMembershipRequest(ctx context.Context, _ api.CancelMembershipRequestRequestObject) (api.CancelMembershipRequestResponseObject, error) {
	rowCount, err := db.New(h.Pool).DeleteRequest(ctx, db.DeleteRequestParams{
		UserID: principal.FromContext(ctx).UserID, Statuses: []string{"pending", "rejected"},
	})
	if err == nil && rowCount == 0 {
		return nil, apperror.Conflict("already_decided", "the request was approved before the cancellation")
	}
	h.Live.Revalidate(principal.FromContext(ctx).UserID)
	return api.CancelMembershipRequest204Response{}, err
}

// createMembership first deletes the user's request if it has one of replacedStatuses.
func (h Handler) createMembership(ctx context.Context, tx pgx.Tx, replacedStatuses []string, params db.CreateMembershipParams) error {
	h.RunAfterCommit(tx, func() { h.Live.Revalidate(params.UserID) })
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: params.ComplexID, Access: []principal.Access{principal.Manager}}, "members")
	queries := db.New(tx)
	if _, err := queries.DeleteRequest(ctx, db.DeleteRequestParams{UserID: params.UserID, Statuses: replacedStatuses}); err != nil {
		return fmt.Errorf("delete previous request: %w", err)
	}
	err := queries.CreateMembership(ctx, params)
	if postgres.IsViolation(err, "memberships_one_per_user") {
		return apperror.Conflict("membership_exists", "user %s already has a current membership", params.UserID)
	}
	return err
}
