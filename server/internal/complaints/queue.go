package complaints

import (
	"context"
	"fmt"

	"madang/server/internal/api"
	"madang/server/internal/complaints/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/principal"
)

// ListComplaintQueue returns one page of the complaints with one status: open ones oldest first, closed ones newest first.
func (h Handler) ListComplaintQueue(ctx context.Context, request api.ListComplaintQueueRequestObject) (api.ListComplaintQueueResponseObject, error) {
	input := request.Params
	isOpen := input.Status == api.ComplaintStatusReceived || input.Status == api.ComplaintStatusInProgress
	start := pagination.Descending
	if isOpen {
		start = pagination.Ascending
	}
	page, err := pagination.Parse(input.Limit, input.Cursor, start)
	if err != nil {
		return nil, err
	}
	filter := buildFilter(ctx, input.Category, input.Assignment)
	params := db.ListOpenComplaintsParams{
		ComplexID: filter.ComplexID, Category: filter.Category, FiltersAssignee: filter.FiltersAssignee, AssigneeID: filter.AssigneeID,
		Status: string(input.Status), AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	}
	var rows []db.ComplaintSummary
	if isOpen {
		rows, err = db.New(h.Pool).ListOpenComplaints(ctx, params)
	} else {
		rows, err = db.New(h.Pool).ListClosedComplaints(ctx, db.ListClosedComplaintsParams(params))
	}
	if err != nil {
		return nil, fmt.Errorf("list complaints with status %s: %w", input.Status, err)
	}
	return api.ListComplaintQueue200JSONResponse(toPage(page, rows)), nil
}

// CountComplaints returns the size of the queue for each status.
func (h Handler) CountComplaints(ctx context.Context, request api.CountComplaintsRequestObject) (api.CountComplaintsResponseObject, error) {
	rows, err := db.New(h.Pool).CountComplaints(ctx, buildFilter(ctx, request.Params.Category, request.Params.Assignment))
	if err != nil {
		return nil, fmt.Errorf("count complaints: %w", err)
	}
	counts := map[api.ComplaintStatus]int{}
	for _, row := range rows {
		counts[api.ComplaintStatus(row.Status)] = row.ComplaintCount
	}
	return api.CountComplaints200JSONResponse{
		Received: counts[api.ComplaintStatusReceived], InProgress: counts[api.ComplaintStatusInProgress],
		Resolved: counts[api.ComplaintStatusResolved], Rejected: counts[api.ComplaintStatusRejected],
	}, nil
}

// ListComplaintAssignees returns the managers who can take a complaint.
func (h Handler) ListComplaintAssignees(ctx context.Context, _ api.ListComplaintAssigneesRequestObject) (api.ListComplaintAssigneesResponseObject, error) {
	rows, err := db.New(h.Pool).ListManagers(ctx, principal.FromContext(ctx).ComplexID)
	assignees := convert.Slice(rows, func(row db.ListManagersRow) api.ComplaintAssignee {
		return api.ComplaintAssignee{UserID: row.UserID, Name: row.Name}
	})
	return api.ListComplaintAssignees200JSONResponse{Items: assignees}, err
}

// CountOpenComplaints is the console's queue of complaints.
func (h Handler) CountOpenComplaints(ctx context.Context) ([]api.WorkQueue, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Manager {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListOpenQueue(ctx, caller.ComplexID)
	return convert.Slice(rows, func(row db.ListOpenQueueRow) api.WorkQueue {
		return api.WorkQueue{Name: "complaints", Count: row.ItemCount, OldestAt: &row.OldestAt}
	}), err
}

func buildFilter(ctx context.Context, category *api.ComplaintCategory, assignment *api.ComplaintAssignment) db.CountComplaintsParams {
	caller := principal.FromContext(ctx)
	filter := db.CountComplaintsParams{ComplexID: caller.ComplexID, Category: (*string)(category), FiltersAssignee: assignment != nil}
	if convert.ValueOrZero(assignment) == api.ComplaintAssignmentMine {
		filter.AssigneeID = &caller.UserID
	}
	return filter
}
