package memberships

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/memberships/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
)

// ListMembers returns the resident memberships of one status, oldest first.
func (h Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Ascending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListMembers(ctx, db.ListMembersParams{
		ComplexID: principal.FromContext(ctx).ComplexID, Status: string(request.Params.Status),
		Pattern:   postgres.BuildSearchPattern(request.Params.Search),
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListMembersRow) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	return api.ListMembers200JSONResponse{Items: convert.Slice(rows, toMember), NextCursor: nextCursor}, nil
}

// ApproveMember adds a pending applicant to the unit's current household.
func (h Handler) ApproveMember(ctx context.Context, request api.ApproveMemberRequestObject) (api.ApproveMemberResponseObject, error) {
	return api.ApproveMember204Response{}, h.decideRequest(ctx, request.ID, nil)
}

// RejectMember rejects a pending applicant, who sees the reason.
func (h Handler) RejectMember(ctx context.Context, request api.RejectMemberRequestObject) (api.RejectMemberResponseObject, error) {
	return api.RejectMember204Response{}, h.decideRequest(ctx, request.ID, &request.Body.Reason)
}

// CountPendingRequests is the approval queue of the console.
func (h Handler) CountPendingRequests(ctx context.Context) ([]api.WorkQueue, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Manager {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListPendingQueue(ctx, caller.ComplexID)
	return convert.Slice(rows, func(row db.ListPendingQueueRow) api.WorkQueue {
		return api.WorkQueue{Name: "memberApprovals", Count: row.ItemCount, OldestAt: &row.OldestAt}
	}), err
}

// decideRequest approves the request when rejectionReason is nil.
func (h Handler) decideRequest(ctx context.Context, id uuid.UUID, rejectionReason *string) error {
	caller, now := principal.FromContext(ctx), h.Clock.Now()
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		member, err := queries.LockMembership(ctx, db.LockMembershipParams{ComplexID: caller.ComplexID, ID: id})
		if err != nil {
			return postgres.WrapLookupError(err, "membership", id)
		}
		if member.Status != "pending" {
			return apperror.Conflict("already_decided", "membership %s has status %q, expected pending", id, member.Status)
		}
		decision := db.DecideMembershipParams{ID: id, Status: "verified", HouseholdID: &member.HouseholdID, DecidedBy: caller.UserID, Now: now}
		action := "member_approved"
		if rejectionReason != nil {
			decision.Status, decision.HouseholdID, decision.RejectionReason = "rejected", nil, rejectionReason
			action = "member_rejected"
		}
		if err := queries.DecideMembership(ctx, decision); err != nil {
			return fmt.Errorf("decide membership %s: %w", id, err)
		}
		h.RunAfterCommit(tx, func() { h.Live.Revalidate(member.UserID) })
		applicant := principal.Audience{ComplexID: caller.ComplexID, Access: []principal.Access{principal.Applicant}, UserIDs: []uuid.UUID{member.UserID}}
		h.PublishAfterCommit(tx, applicant, "profile")
		return audit.Record(ctx, tx, now, action, unitname.FormatAddress(member.Building, member.Number))
	})
}

func toMember(row db.ListMembersRow) api.Member {
	return api.Member{
		ID: row.ID, Status: api.MembershipStatus(row.Status), Name: row.Name, Phone: row.Phone,
		Unit: api.UnitAddress{Building: row.Building, Number: row.Number}, RejectionReason: row.RejectionReason, CreatedAt: row.CreatedAt,
	}
}
