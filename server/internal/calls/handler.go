// Package calls rings phones, and relays WebRTC signalling between the two parties of a call. No media passes through it.
package calls

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/calls/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// Handler implements the /calls and /intercoms operations.
type Handler struct {
	backend.Services
	TURN TURN
	// OpenIntercom opens and logs the door of an intercom for the caller in ctx.
	OpenIntercom func(ctx context.Context, doorID uuid.UUID) (api.DoorOpening, error)
}

// ListCalls returns one page of the user's history.
func (h Handler) ListCalls(ctx context.Context, request api.ListCallsRequestObject) (api.ListCallsResponseObject, error) {
	caller := principal.FromContext(ctx)
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListCalls(ctx, db.ListCallsParams{
		ComplexID: caller.ComplexID, UserID: caller.UserID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list calls: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListCallsRow) pagination.Key {
		return pagination.Key{Time: row.Call.CreatedAt, ID: row.Call.ID}
	})
	items := convert.Slice(rows, func(row db.ListCallsRow) api.Call { return toCall(row, caller) })
	return api.ListCalls200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetIncomingCall returns the call that is ringing for the user.
func (h Handler) GetIncomingCall(ctx context.Context, _ api.GetIncomingCallRequestObject) (api.GetIncomingCallResponseObject, error) {
	caller := principal.FromContext(ctx)
	row, err := db.New(h.Pool).GetEngagedCall(ctx, caller.UserID)
	if postgres.IsNoRows(err) {
		return api.GetIncomingCall200JSONResponse{}, nil
	}
	if err != nil {
		return nil, fmt.Errorf("query incoming call: %w", err)
	}
	call := toCall(db.ListCallsRow{Call: row.Call, Building: row.Building, Number: row.Number, DoorName: row.DoorName}, caller)
	if _, isTimedOut := getTimeoutStatus(row.Call, h.Clock.Now()); isTimedOut || call.Involvement != api.CallInvolvementInvited {
		return api.GetIncomingCall200JSONResponse{}, nil
	}
	return api.GetIncomingCall200JSONResponse{Call: &call}, nil
}

func toCall(row db.ListCallsRow, reader principal.Principal) api.Call {
	call := api.Call{
		ID: row.Call.ID, Kind: api.CallKind(row.Call.Kind), Video: row.Call.Video, Status: api.CallStatus(row.Call.Status),
		Involvement: getInvolvement(row, reader), Unit: api.UnitAddress{Building: row.Building, Number: row.Number},
		StaffRole: (*api.CallStaffRole)(row.Call.StaffRole), DoorName: row.DoorName, CreatedAt: row.Call.CreatedAt,
	}
	if row.Call.AnsweredAt != nil && row.Call.EndedAt != nil {
		call.DurationSeconds = new(int(row.Call.EndedAt.Sub(*row.Call.AnsweredAt).Seconds()))
	}
	return call
}

func getInvolvement(row db.ListCallsRow, reader principal.Principal) api.CallInvolvement {
	switch {
	case reader.Access == principal.Device || convert.ValueOrZero(row.Call.CallerUserID) == reader.UserID:
		return api.CallInvolvementPlaced
	case convert.ValueOrZero(row.Call.CalleeUserID) == reader.UserID:
		return api.CallInvolvementAnswered
	case row.Declined:
		return api.CallInvolvementDeclined
	case row.Call.AnsweredAt == nil && row.Call.EndedAt != nil:
		return api.CallInvolvementMissed
	default:
		return api.CallInvolvementInvited
	}
}
