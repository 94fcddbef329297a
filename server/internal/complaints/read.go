// Package complaints implements complaints and defect repair requests, with their timeline and the manager's queue.
package complaints

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/complaints/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// Handler implements the complaint operations.
type Handler struct{ backend.Services }

// ListComplaints returns one page of a household's complaints, or of those that a guard filed from a plate.
func (h Handler) ListComplaints(ctx context.Context, request api.ListComplaintsRequestObject) (api.ListComplaintsResponseObject, error) {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	var rows []db.ComplaintSummary
	if caller.IsStaff() {
		rows, err = queries.ListPlateComplaints(ctx, db.ListPlateComplaintsParams{
			ComplexID: caller.ComplexID, AuthorID: caller.UserID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
		})
	} else {
		rows, err = queries.ListHouseholdComplaints(ctx, db.ListHouseholdComplaintsParams{
			HouseholdID: caller.HouseholdID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
		})
	}
	if err != nil {
		return nil, fmt.Errorf("list complaints: %w", err)
	}
	return api.ListComplaints200JSONResponse(toPage(page, rows)), nil
}

// GetComplaint returns one complaint with its timeline.
func (h Handler) GetComplaint(ctx context.Context, request api.GetComplaintRequestObject) (api.GetComplaintResponseObject, error) {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	complaint, err := queries.GetComplaint(ctx, db.GetComplaintParams{ComplexID: caller.ComplexID, ID: request.ID})
	if err != nil {
		return nil, postgres.WrapLookupError(err, "complaint", request.ID)
	}
	if !isReadable(complaint, caller) {
		return nil, apperror.NotFound("complaint", request.ID)
	}
	summary, err := queries.GetSummary(ctx, request.ID)
	if err != nil {
		return nil, postgres.WrapLookupError(err, "complaint", request.ID)
	}
	events, err := queries.ListEvents(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("list events of complaint %s: %w", request.ID, err)
	}
	return api.GetComplaint200JSONResponse{
		Summary: toSummary(summary), PhotoUrls: complaint.PhotoUrls, Rating: complaint.Rating,
		ReopenableUntil: getReopeningDeadline(complaint, h.Clock.Now()), Events: convert.Slice(events, toEvent),
	}, nil
}

func toPage(page pagination.Page, rows []db.ComplaintSummary) api.ComplaintPage {
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ComplaintSummary) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	return api.ComplaintPage{Items: convert.Slice(rows, toSummary), NextCursor: nextCursor}
}

func toSummary(row db.ComplaintSummary) api.ComplaintSummary {
	summary := api.ComplaintSummary{
		ID: row.ID, Category: api.ComplaintCategory(row.Category), Location: row.Location, Text: row.Text,
		Status: api.ComplaintStatus(row.Status), Plate: row.Plate, VisitDate: dates.ToAPI(row.VisitDate), CreatedAt: row.CreatedAt,
	}
	if row.Building != nil && row.Number != nil {
		summary.Unit = &api.UnitAddress{Building: *row.Building, Number: *row.Number}
	}
	if row.AssigneeID != nil && row.AssigneeName != nil {
		summary.Assignee = &api.ComplaintAssignee{UserID: *row.AssigneeID, Name: *row.AssigneeName}
	}
	return summary
}

func toEvent(row db.ComplaintEvent) api.ComplaintEvent {
	return api.ComplaintEvent{
		ID: row.ID, Kind: api.ComplaintEventKind(row.Kind), ByStaff: row.ByStaff, Note: row.Note,
		VisitDate: dates.ToAPI(row.VisitDate), CreatedAt: row.CreatedAt,
	}
}

func buildLink(id uuid.UUID) string { return "/complaints/" + id.String() }
