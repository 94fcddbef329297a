package notices

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/notices/db"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// CreateNotice publishes a notice.
func (h Handler) CreateNotice(ctx context.Context, request api.CreateNoticeRequestObject) (api.CreateNoticeResponseObject, error) {
	caller, input, now := principal.FromContext(ctx), request.Body, h.Clock.Now()
	var notice db.Notice
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		notice, err = db.New(tx).CreateNotice(ctx, db.CreateNoticeParams{
			ComplexID: caller.ComplexID, Title: input.Title, Body: input.Body, Pinned: input.Pinned, Public: input.Public,
			EventDate: dates.FromAPI(input.EventDate), CreatedBy: caller.UserID, Now: now,
		})
		if err != nil {
			return fmt.Errorf("create notice: %w", err)
		}
		return audit.Record(ctx, tx, now, "notice_created", notice.Title)
	})
	return api.CreateNotice201JSONResponse(toNotice(notice)), err
}

// UpdateNotice replaces the content of a notice.
func (h Handler) UpdateNotice(ctx context.Context, request api.UpdateNoticeRequestObject) (api.UpdateNoticeResponseObject, error) {
	input := request.Body
	var notice db.Notice
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		notice, err = db.New(tx).UpdateNotice(ctx, db.UpdateNoticeParams{
			ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID, Title: input.Title, Body: input.Body,
			Pinned: input.Pinned, Public: input.Public, EventDate: dates.FromAPI(input.EventDate),
		})
		if err != nil {
			return postgres.WrapLookupError(err, "notice", request.ID)
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "notice_updated", notice.Title)
	})
	return api.UpdateNotice200JSONResponse(toNotice(notice)), err
}

// DeleteNotice deletes a notice with its read marks.
func (h Handler) DeleteNotice(ctx context.Context, request api.DeleteNoticeRequestObject) (api.DeleteNoticeResponseObject, error) {
	return api.DeleteNotice204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		title, err := db.New(tx).DeleteNotice(ctx, db.DeleteNoticeParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "notice", request.ID)
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "notice_deleted", title)
	})
}
