// Package fireinspections runs the self-inspection of fire equipment that every household owes every two years.
package fireinspections

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/fireinspections/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const (
	liveTopic    = "fireInspections"
	residentLink = "/fire-inspection"
)

// Handler implements the fire inspection operations.
type Handler struct{ backend.Services }

// ListFireInspections returns one page of periods, newest first.
func (h Handler) ListFireInspections(ctx context.Context, request api.ListFireInspectionsRequestObject) (api.ListFireInspectionsResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListInspections(ctx, db.ListInspectionsParams{
		ComplexID: principal.FromContext(ctx).ComplexID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list fire inspections: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.FireInspection) pagination.Key { return pagination.Key{Time: row.OpenedAt, ID: row.ID} })
	return api.ListFireInspections200JSONResponse{Items: convert.Slice(rows, toInspection), NextCursor: nextCursor}, nil
}

// OpenFireInspection opens a period and notifies the residents. A complex has at most one open period.
func (h Handler) OpenFireInspection(ctx context.Context, request api.OpenFireInspectionRequestObject) (api.OpenFireInspectionResponseObject, error) {
	complexID, input, today := principal.FromContext(ctx).ComplexID, request.Body, h.getToday(ctx)
	if input.DueDate.Before(today) {
		return nil, apperror.Invalid("dueDate", "end_date_passed", "dueDate %s is before today", input.DueDate)
	}
	var inspection db.FireInspection
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		if err := db.New(tx).LockComplex(ctx, complexID); err != nil {
			return fmt.Errorf("lock complex %s: %w", complexID, err)
		}
		inspection, err = db.New(tx).CreateInspection(ctx, db.CreateInspectionParams{
			ComplexID: complexID, Title: input.Title, DueDate: input.DueDate.Time, Now: h.Clock.Now(), Today: today,
		})
		if postgres.IsNoRows(err) {
			return apperror.Conflict("fire_inspection_open", "another period is open until today or later")
		}
		if err != nil {
			return fmt.Errorf("create fire inspection: %w", err)
		}
		title := notifications.Text{Korean: "소방시설 세대점검이 시작됐어요", English: "The fire self-inspection is open"}
		if err := notifications.Send(ctx, tx, h.Services, getResidents(complexID), buildMessage(title, inspection)); err != nil {
			return err
		}
		return h.recordChange(ctx, tx, "fire_inspection_opened", inspection.Title)
	})
	return api.OpenFireInspection201JSONResponse(toInspection(inspection)), err
}

// UpdateFireInspection renames, extends or ends a period. Only the latest period can be open afterwards.
func (h Handler) UpdateFireInspection(ctx context.Context, request api.UpdateFireInspectionRequestObject) (api.UpdateFireInspectionResponseObject, error) {
	complexID, input := principal.FromContext(ctx).ComplexID, request.Body
	var inspection db.FireInspection
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		queries := db.New(tx)
		if err := queries.LockComplex(ctx, complexID); err != nil {
			return fmt.Errorf("lock complex %s: %w", complexID, err)
		}
		inspection, err = queries.UpdateInspection(ctx, db.UpdateInspectionParams{ComplexID: complexID, ID: request.ID, Title: input.Title, DueDate: input.DueDate.Time})
		if err != nil {
			return postgres.WrapLookupError(err, "fire inspection", request.ID)
		}
		latest, err := queries.GetLatestInspection(ctx, complexID)
		if err != nil {
			return fmt.Errorf("query latest fire inspection: %w", err)
		}
		if latest.ID != inspection.ID && !inspection.DueDate.Before(h.getToday(ctx)) {
			return apperror.Invalid("dueDate", "fire_inspection_superseded", "period %s cannot reopen after the later period %s", inspection.ID, latest.ID)
		}
		return h.recordChange(ctx, tx, "fire_inspection_updated", inspection.Title)
	})
	return api.UpdateFireInspection200JSONResponse(toInspection(inspection)), err
}

// DeleteFireInspection deletes a period that has no reports, and withdraws its notifications.
func (h Handler) DeleteFireInspection(ctx context.Context, request api.DeleteFireInspectionRequestObject) (api.DeleteFireInspectionResponseObject, error) {
	return api.DeleteFireInspection204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		inspection, err := db.New(tx).DeleteInspection(ctx, db.DeleteInspectionParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		if postgres.IsViolation(err, "fire_answers_inspection") {
			return apperror.Conflict("fire_inspection_has_reports", "period %s has reports", request.ID)
		}
		if err != nil {
			return postgres.WrapLookupError(err, "fire inspection", request.ID)
		}
		// Every period has the same link, so an ended one leaves the notifications of the open one alone.
		if !inspection.DueDate.Before(h.getToday(ctx)) {
			if err := notifications.WithdrawByLink(ctx, tx, h.Services, getResidents(inspection.ComplexID), residentLink); err != nil {
				return err
			}
		}
		return h.recordChange(ctx, tx, "fire_inspection_deleted", inspection.Title)
	})
}

func findInspection(ctx context.Context, querier postgres.Querier, id uuid.UUID) (db.FireInspection, error) {
	inspection, err := db.New(querier).GetInspection(ctx, db.GetInspectionParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return db.FireInspection{}, postgres.WrapLookupError(err, "fire inspection", id)
	}
	return inspection, nil
}

func (h Handler) findOpenInspection(ctx context.Context, tx pgx.Tx, id uuid.UUID) (db.FireInspection, error) {
	inspection, err := findInspection(ctx, tx, id)
	if err == nil && inspection.DueDate.Before(h.getToday(ctx)) {
		return inspection, apperror.Conflict("fire_inspection_closed", "period %s ended on %s", id, inspection.DueDate.Format(time.DateOnly))
	}
	return inspection, err
}

func (h Handler) recordChange(ctx context.Context, tx pgx.Tx, action, subject string) error {
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: principal.FromContext(ctx).ComplexID}, liveTopic)
	return audit.Record(ctx, tx, h.Clock.Now(), action, subject)
}

func (h Handler) getToday(ctx context.Context) time.Time {
	return dates.GetLocalDate(h.Clock.Now(), principal.FromContext(ctx).Location)
}

func getResidents(complexID uuid.UUID) principal.Audience {
	return principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Resident}}
}

func buildMessage(title notifications.Text, inspection db.FireInspection) notifications.Message {
	return notifications.Message{
		Category: notifications.Events, Title: title, Link: residentLink,
		Body: notifications.Text{
			Korean:  inspection.DueDate.Format("1월 2일") + "까지 우리 집 소방시설을 점검해 주세요.",
			English: "Please check the fire equipment in your home by " + inspection.DueDate.Format("Jan 2") + ".",
		},
	}
}

func toInspection(row db.FireInspection) api.FireInspection {
	return api.FireInspection{ID: row.ID, Title: row.Title, DueDate: types.Date{Time: row.DueDate}, OpenedAt: row.OpenedAt}
}
