package memberships

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/memberships/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/units"
)

// ListMembers returns the resident memberships of one filter, oldest first.
func (h Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Ascending)
	if err != nil {
		return nil, err
	}
	params := db.ListMemberKeysParams{
		ComplexID: principal.FromContext(ctx).ComplexID, Status: string(request.Params.Status),
		Pattern: postgres.BuildSearchPattern(request.Params.Search), AddressPattern: units.BuildAddressPattern(request.Params.Search),
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	}
	if request.Params.Status == api.MemberFilterUnconfirmed {
		params.Status, params.OnlyUnconfirmed = "verified", true
	}
	queries := db.New(h.Pool)
	keys, err := queries.ListMemberKeys(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	keys, nextCursor := pagination.Trim(page, keys, func(key db.ListMemberKeysRow) pagination.Key {
		return pagination.Key{Time: key.CreatedAt, ID: key.ID}
	})
	ids := convert.Slice(keys, func(key db.ListMemberKeysRow) uuid.UUID { return key.ID })
	rows, err := queries.ListMembersByID(ctx, db.ListMembersByIDParams{ComplexID: params.ComplexID, Ids: ids})
	today := h.getToday(ctx)
	items := convert.Slice(rows, func(row db.ListMembersByIDRow) api.Member { return toMember(row, today) })
	return api.ListMembers200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetMember returns one resident membership with the households of its unit.
func (h Handler) GetMember(ctx context.Context, request api.GetMemberRequestObject) (api.GetMemberResponseObject, error) {
	row, err := findMember(ctx, h.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	member := toMember(row, h.getToday(ctx))
	households, err := units.LoadHouseholds(ctx, h.Pool, row.UnitID)
	member.Households = &households
	return api.GetMember200JSONResponse(member), err
}

// GetMemberCounts returns the size of each filter of ListMembers.
func (h Handler) GetMemberCounts(ctx context.Context, _ api.GetMemberCountsRequestObject) (api.GetMemberCountsResponseObject, error) {
	row, err := db.New(h.Pool).CountMembers(ctx, principal.FromContext(ctx).ComplexID)
	return api.GetMemberCounts200JSONResponse{
		Pending: row.Pending, Verified: row.Verified, Unconfirmed: row.Unconfirmed, Rejected: row.Rejected, Left: row.LeftCount,
	}, err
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

func findMember(ctx context.Context, querier postgres.Querier, id uuid.UUID) (db.ListMembersByIDRow, error) {
	rows, err := db.New(querier).ListMembersByID(ctx, db.ListMembersByIDParams{ComplexID: principal.FromContext(ctx).ComplexID, Ids: []uuid.UUID{id}})
	if err != nil {
		return db.ListMembersByIDRow{}, fmt.Errorf("query membership %s: %w", id, err)
	}
	if len(rows) == 0 {
		return db.ListMembersByIDRow{}, apperror.NotFound("membership", id)
	}
	return rows[0], nil
}

// isUnitOccupied is also true after the last member has left, because the household keeps that family's records.
func isUnitOccupied(member db.ListMembersByIDRow) bool {
	return len(member.OccupantNames) > 0 || member.HasHouseholdRecords
}

// needsHouseholdChoice reports whether joining the unit's current household today may be wrong for the applicant.
func needsHouseholdChoice(member db.ListMembersByIDRow, today time.Time) bool {
	return isUnitOccupied(member) || member.DeclaredMoveInDate != nil && member.DeclaredMoveInDate.After(today)
}

func (h Handler) getToday(ctx context.Context) time.Time {
	return dates.GetLocalDate(h.Clock.Now(), principal.FromContext(ctx).Location)
}

func toMember(row db.ListMembersByIDRow, today time.Time) api.Member {
	return api.Member{
		ID: row.ID, Status: api.MembershipStatus(row.Status), Name: row.Name, Phone: row.Phone,
		UnitID: row.UnitID, Unit: api.UnitAddress{Building: row.Building, Number: row.Number},
		Relation: api.MemberRelation(row.Relation), RelationConfirmed: row.RelationConfirmed,
		DeclaredMoveInDate: dates.ToAPI(row.DeclaredMoveInDate), UnitOccupied: isUnitOccupied(row), OccupantNames: row.OccupantNames,
		NeedsHouseholdChoice: needsHouseholdChoice(row, today),
		RejectionReason:      row.RejectionReason, StartsAt: row.StartsAt, EndsAt: row.EndsAt, CreatedAt: row.CreatedAt,
	}
}
