package complaints

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/community"
	"madang/server/internal/complaints/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const liveTopic = "complaints"

// event is a new entry of a timeline. id is zero unless the client supplied it.
type event struct {
	id   uuid.UUID
	kind api.ComplaintEventKind
	note string
}

// eventEffects lists the notification title and the audit action of each kind of event.
var eventEffects = map[api.ComplaintEventKind]struct{ korean, english, auditAction string }{
	api.ComplaintEventKindReceived:       {"민원이 접수됐어요", "A request was received", "complaint_filed"},
	api.ComplaintEventKindInProgress:     {"민원 처리를 시작했어요", "Work on your request has started", "complaint_started"},
	api.ComplaintEventKindResolved:       {"민원이 해결됐어요", "Your request was resolved", "complaint_resolved"},
	api.ComplaintEventKindRejected:       {"민원이 반려됐어요", "Your request was rejected", "complaint_rejected"},
	api.ComplaintEventKindReopened:       {"민원이 다시 접수됐어요", "A request was reopened", "complaint_reopened"},
	api.ComplaintEventKindReply:          {"민원에 답글이 달렸어요", "New reply to a request", "complaint_replied"},
	api.ComplaintEventKindAssigned:       {"민원 담당자가 바뀌었어요", "The assignee of a request changed", "complaint_assigned"},
	api.ComplaintEventKindVisitScheduled: {"방문 날짜가 정해졌어요", "A visit was scheduled", "complaint_visit_scheduled"},
	api.ComplaintEventKindVisitCancelled: {"방문이 취소됐어요", "The visit was cancelled", "complaint_visit_cancelled"},
}

// changeComplaint locks a complaint that the caller can read, lets applyChange modify it, and saves it.
// applyChange returns the event to record, or nil for none.
func (h Handler) changeComplaint(ctx context.Context, id uuid.UUID, applyChange func(tx pgx.Tx, complaint *db.Complaint) (*event, error)) error {
	caller := principal.FromContext(ctx)
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		complaint, err := queries.LockComplaint(ctx, db.LockComplaintParams{ComplexID: caller.ComplexID, ID: id})
		if err != nil {
			return postgres.WrapLookupError(err, "complaint", id)
		}
		if !isReadable(complaint, caller) {
			return apperror.NotFound("complaint", id)
		}
		change, err := applyChange(tx, &complaint)
		if err != nil {
			return err
		}
		err = queries.SaveProgress(ctx, db.SaveProgressParams{
			ID: id, Status: complaint.Status, AssigneeID: complaint.AssigneeID, VisitDate: complaint.VisitDate,
			Rating: complaint.Rating, ClosedAt: complaint.ClosedAt,
		})
		if err != nil {
			return fmt.Errorf("update complaint %s: %w", id, err)
		}
		if change == nil {
			return nil
		}
		return h.recordEvent(ctx, tx, complaint, *change)
	})
}

// recordEvent appends to the timeline, audits a change by staff and notifies the other people involved.
func (h Handler) recordEvent(ctx context.Context, tx pgx.Tx, complaint db.Complaint, change event) error {
	caller, now := principal.FromContext(ctx), h.Clock.Now()
	params := db.CreateEventParams{
		ID: cmp.Or(change.id, uuid.New()), ComplexID: complaint.ComplexID, ComplaintID: complaint.ID,
		Kind: string(change.kind), ByStaff: caller.IsStaff(), Note: strings.TrimSpace(change.note), Now: now,
	}
	if change.kind == api.ComplaintEventKindVisitScheduled {
		params.VisitDate = complaint.VisitDate
	}
	err := db.New(tx).CreateEvent(ctx, params)
	if postgres.IsViolation(err, "complaint_events_pkey") {
		return community.NewIDConflict("reply", params.ID)
	}
	if err != nil {
		return fmt.Errorf("create %s event of complaint %s: %w", change.kind, complaint.ID, err)
	}
	if caller.IsStaff() {
		// The subject omits the text, because the audit log outlives the complaint.
		if err := audit.Record(ctx, tx, now, eventEffects[change.kind].auditAction, complaint.Location); err != nil {
			return err
		}
	}
	h.PublishAfterCommit(tx, selectRequesters(complaint), liveTopic)
	h.PublishAfterCommit(tx, community.SelectManagers(complaint.ComplexID), liveTopic)
	for _, audience := range selectRecipients(complaint, caller, change.kind) {
		audience.ExcludedUserID = caller.UserID
		if err := notifications.Send(ctx, tx, h.Services, audience, buildMessage(complaint, change)); err != nil {
			return err
		}
	}
	return nil
}

func selectRecipients(complaint db.Complaint, actor principal.Principal, kind api.ComplaintEventKind) []principal.Audience {
	requesters := selectRequesters(complaint)
	switch {
	case kind == api.ComplaintEventKindAssigned && complaint.AssigneeID != nil,
		kind == api.ComplaintEventKindReceived && actor.IsStaff():
		return []principal.Audience{requesters, selectHandlers(complaint)}
	case actor.Access == principal.Manager:
		return []principal.Audience{requesters}
	default:
		return []principal.Audience{selectHandlers(complaint)}
	}
}

func buildMessage(complaint db.Complaint, change event) notifications.Message {
	effect := eventEffects[change.kind]
	body := notifications.NewVerbatimText(community.BuildExcerpt(complaint.Location + " · " + cmp.Or(strings.TrimSpace(change.note), complaint.Text)))
	if change.kind == api.ComplaintEventKindVisitScheduled {
		body = notifications.Text{
			Korean:  complaint.Location + " · " + complaint.VisitDate.Format("1월 2일"),
			English: complaint.Location + " · " + complaint.VisitDate.Format("Jan 2"),
		}
	}
	return notifications.Message{
		Category: notifications.Household, Link: buildLink(complaint.ID),
		Title: notifications.Text{Korean: effect.korean, English: effect.english}, Body: body,
	}
}
