package complaints

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/complaints/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/principal"
)

// SetComplaintStatus starts, resolves or rejects an open complaint. Repeating the current status changes nothing.
func (h Handler) SetComplaintStatus(ctx context.Context, request api.SetComplaintStatusRequestObject) (api.SetComplaintStatusResponseObject, error) {
	status, note := api.ComplaintStatus(request.Body.Status), strings.TrimSpace(convert.ValueOrZero(request.Body.Note))
	if status == api.ComplaintStatusRejected && note == "" {
		return nil, apperror.Invalid("note", "rejection_note_required", "note must not be blank when status is rejected")
	}
	return api.SetComplaintStatus204Response{}, h.changeComplaint(ctx, request.ID, func(_ pgx.Tx, complaint *db.Complaint) (*event, error) {
		if complaint.Status == string(status) {
			return nil, nil
		}
		if err := requireOpen(*complaint); err != nil {
			return nil, err
		}
		complaint.Status = string(status)
		if status != api.ComplaintStatusInProgress {
			complaint.ClosedAt = new(h.Clock.Now())
		}
		return &event{kind: api.ComplaintEventKind(status), note: note}, nil
	})
}

// AssignComplaint sets or clears the manager in charge of an open complaint.
func (h Handler) AssignComplaint(ctx context.Context, request api.AssignComplaintRequestObject) (api.AssignComplaintResponseObject, error) {
	assigneeID := request.Body.UserID
	return api.AssignComplaint204Response{}, h.changeComplaint(ctx, request.ID, func(tx pgx.Tx, complaint *db.Complaint) (*event, error) {
		if err := requireOpen(*complaint); err != nil {
			return nil, err
		}
		if convert.ValueOrZero(complaint.AssigneeID) == convert.ValueOrZero(assigneeID) {
			return nil, nil
		}
		complaint.AssigneeID = assigneeID
		if assigneeID == nil {
			return &event{kind: api.ComplaintEventKindAssigned}, nil
		}
		managers, err := db.New(tx).ListManagers(ctx, complaint.ComplexID)
		if err != nil {
			return nil, fmt.Errorf("list managers: %w", err)
		}
		index := slices.IndexFunc(managers, func(manager db.ListManagersRow) bool { return manager.UserID == *assigneeID })
		if index < 0 {
			return nil, apperror.NotFound("manager", *assigneeID)
		}
		return &event{kind: api.ComplaintEventKindAssigned, note: managers[index].Name}, nil
	})
}

// ScheduleComplaintVisit sets or cancels the visit date of an open complaint.
func (h Handler) ScheduleComplaintVisit(ctx context.Context, request api.ScheduleComplaintVisitRequestObject) (api.ScheduleComplaintVisitResponseObject, error) {
	visitDate, today := dates.FromAPI(request.Body.Date), dates.GetLocalDate(h.Clock.Now(), principal.FromContext(ctx).Location)
	if visitDate != nil && (visitDate.Before(today) || visitDate.After(today.AddDate(1, 0, 0))) {
		return nil, apperror.Invalid("date", "complaint_visit_out_of_range", "date %s is not within one year from today", request.Body.Date)
	}
	return api.ScheduleComplaintVisit204Response{}, h.changeComplaint(ctx, request.ID, func(_ pgx.Tx, complaint *db.Complaint) (*event, error) {
		if err := requireOpen(*complaint); err != nil {
			return nil, err
		}
		if convert.ValueOrZero(complaint.VisitDate).Equal(convert.ValueOrZero(visitDate)) {
			return nil, nil
		}
		complaint.VisitDate = visitDate
		if visitDate == nil {
			return &event{kind: api.ComplaintEventKindVisitCancelled}, nil
		}
		return &event{kind: api.ComplaintEventKindVisitScheduled}, nil
	})
}
