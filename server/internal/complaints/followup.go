package complaints

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/community"
	"madang/server/internal/complaints/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

const reopeningPeriod = 14 * 24 * time.Hour

var replyingRule = ratelimit.Rule{Name: "complaint replying", Limit: 120, Window: time.Hour}

// ReplyToComplaint adds a reply from either side to an open complaint.
func (h Handler) ReplyToComplaint(ctx context.Context, request api.ReplyToComplaintRequestObject) (api.ReplyToComplaintResponseObject, error) {
	if err := h.Limiter.Consume(ctx, replyingRule, principal.FromContext(ctx).UserID.String()); err != nil {
		return nil, err
	}
	input := request.Body
	return api.ReplyToComplaint204Response{}, h.changeComplaint(ctx, request.ID, func(tx pgx.Tx, complaint *db.Complaint) (*event, error) {
		storedText, err := db.New(tx).GetEventNote(ctx, db.GetEventNoteParams{ID: input.ID, ComplaintID: complaint.ID})
		if err == nil {
			return nil, community.RequireSameText("reply", input.ID, storedText, input.Text)
		}
		if !postgres.IsNoRows(err) {
			return nil, fmt.Errorf("query reply %s: %w", input.ID, err)
		}
		if err := requireOpen(*complaint); err != nil {
			return nil, err
		}
		return &event{id: input.ID, kind: api.ComplaintEventKindReply, note: input.Text}, nil
	})
}

// ReopenComplaint returns a resolved or rejected complaint to the queue, and discards its rating and visit date.
func (h Handler) ReopenComplaint(ctx context.Context, request api.ReopenComplaintRequestObject) (api.ReopenComplaintResponseObject, error) {
	return api.ReopenComplaint204Response{}, h.changeComplaint(ctx, request.ID, func(_ pgx.Tx, complaint *db.Complaint) (*event, error) {
		if complaint.ClosedAt == nil {
			return nil, apperror.Conflict("complaint_open", "complaint %s has status %q, expected resolved or rejected", complaint.ID, complaint.Status)
		}
		if getReopeningDeadline(*complaint, h.Clock.Now()) == nil {
			return nil, apperror.Conflict("reopening_expired", "complaint %s was closed more than %s ago", complaint.ID, reopeningPeriod)
		}
		complaint.Status, complaint.ClosedAt, complaint.Rating, complaint.VisitDate = string(api.ComplaintStatusReceived), nil, nil, nil
		return &event{kind: api.ComplaintEventKindReopened, note: request.Body.Note}, nil
	})
}

// RateComplaint stores or replaces the household's rating of a resolved complaint.
func (h Handler) RateComplaint(ctx context.Context, request api.RateComplaintRequestObject) (api.RateComplaintResponseObject, error) {
	return api.RateComplaint204Response{}, h.changeComplaint(ctx, request.ID, func(_ pgx.Tx, complaint *db.Complaint) (*event, error) {
		if complaint.Status != string(api.ComplaintStatusResolved) {
			return nil, apperror.Conflict("complaint_unresolved", "complaint %s has status %q, expected resolved", complaint.ID, complaint.Status)
		}
		complaint.Rating = &request.Body.Rating
		return nil, nil
	})
}

// getReopeningDeadline returns nil for a complaint that is open or whose deadline has passed at now.
func getReopeningDeadline(complaint db.Complaint, now time.Time) *time.Time {
	if complaint.ClosedAt == nil || now.Sub(*complaint.ClosedAt) > reopeningPeriod {
		return nil
	}
	return new(complaint.ClosedAt.Add(reopeningPeriod))
}

func requireOpen(complaint db.Complaint) error {
	if complaint.ClosedAt != nil {
		return apperror.Conflict("complaint_closed", "complaint %s has status %q, expected received or inProgress", complaint.ID, complaint.Status)
	}
	return nil
}
