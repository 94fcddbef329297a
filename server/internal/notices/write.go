package notices

import (
	"cmp"
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/media"
	"madang/server/internal/notices/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/targeting"
)

// CreateNotice publishes or schedules a notice. A retry with the same id replaces its content, which the user may have edited.
func (h Handler) CreateNotice(ctx context.Context, request api.CreateNoticeRequestObject) (api.CreateNoticeResponseObject, error) {
	caller := principal.FromContext(ctx)
	content, err := h.resolveInput(ctx, cmp.Or(convert.ValueOrZero(request.Body.ID), uuid.New()), *request.Body)
	if err != nil {
		return nil, err
	}
	var notice db.Notice
	err = h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		notice, err = db.New(tx).CreateNotice(ctx, db.CreateNoticeParams{
			ID: content.ID, ComplexID: caller.ComplexID, CreatedBy: caller.UserID, Title: content.Title, Body: content.Body,
			Pinned: content.Pinned, Public: content.Public, EventDate: content.EventDate, Buildings: content.Buildings,
			AttachmentUrls: content.AttachmentUrls, Notify: content.Notify, Scheduled: content.Scheduled, PublishedAt: content.PublishedAt,
		})
		if postgres.IsNoRows(err) {
			notice, err = h.replaceContent(ctx, tx, content)
			return err
		}
		if err != nil {
			return fmt.Errorf("create notice: %w", err)
		}
		if err := h.distributeNotice(ctx, tx, notice, !notice.Scheduled); err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "notice_created", notice.Title)
	})
	return api.CreateNotice201JSONResponse(toNotice(notice)), err
}

// UpdateNotice replaces the content of a notice. It notifies only when it publishes a scheduled notice.
func (h Handler) UpdateNotice(ctx context.Context, request api.UpdateNoticeRequestObject) (api.UpdateNoticeResponseObject, error) {
	content, err := h.resolveInput(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	var notice db.Notice
	err = h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		notice, err = h.replaceContent(ctx, tx, content)
		return err
	})
	return api.UpdateNotice200JSONResponse(toNotice(notice)), err
}

// DeleteNotice deletes a notice with its read marks, attachments and notifications.
func (h Handler) DeleteNotice(ctx context.Context, request api.DeleteNoticeRequestObject) (api.DeleteNoticeResponseObject, error) {
	return api.DeleteNotice204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		notice, err := db.New(tx).DeleteNotice(ctx, db.DeleteNoticeParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "notice", request.ID)
		}
		if err := media.Detach(ctx, tx, getMediaOwner(notice)); err != nil {
			return err
		}
		if err := notifications.DeleteByLink(ctx, tx, notice.ComplexID, buildLink(notice.ID)); err != nil {
			return fmt.Errorf("delete notifications of notice %s: %w", notice.ID, err)
		}
		h.publishChange(tx, notice)
		h.PublishAfterCommit(tx, getReaders(notice), "notifications")
		return audit.Record(ctx, tx, h.Clock.Now(), "notice_deleted", notice.Title)
	})
}

// resolveInput validates input and applies its defaults.
func (h Handler) resolveInput(ctx context.Context, id uuid.UUID, input api.NoticeInput) (db.UpdateNoticeParams, error) {
	publishedAt, err := targeting.ResolveTime("publishAt", input.PublishAt, h.Clock.Now())
	if err != nil {
		return db.UpdateNoticeParams{}, err
	}
	buildings, err := targeting.ResolveBuildings(ctx, h.Pool, principal.FromContext(ctx).ComplexID, convert.ValueOrZero(input.Buildings))
	return db.UpdateNoticeParams{
		ID: id, Title: input.Title, Body: input.Body, Pinned: input.Pinned, EventDate: dates.FromAPI(input.EventDate),
		// An applicant's building is unverified, so a notice for chosen buildings is never public.
		Public: input.Public && len(buildings) == 0, Buildings: buildings,
		AttachmentUrls: append([]string{}, convert.ValueOrZero(input.AttachmentUrls)...),
		Notify:         input.Notify == nil || *input.Notify, Scheduled: input.PublishAt != nil, PublishedAt: publishedAt,
	}, err
}

// replaceContent has no further effect when content equals the stored notice.
func (h Handler) replaceContent(ctx context.Context, tx pgx.Tx, content db.UpdateNoticeParams) (db.Notice, error) {
	previous, err := db.New(tx).LockNotice(ctx, db.LockNoticeParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: content.ID})
	if err != nil {
		return db.Notice{}, postgres.WrapLookupError(err, "notice", content.ID)
	}
	if !previous.Scheduled {
		if content.Scheduled {
			return db.Notice{}, apperror.Conflict("notice_already_published", "notice %s is published and cannot take a publishAt", content.ID)
		}
		content.PublishedAt = previous.PublishedAt
	}
	notice, err := db.New(tx).UpdateNotice(ctx, content)
	if err != nil {
		return db.Notice{}, fmt.Errorf("update notice %s: %w", content.ID, err)
	}
	if reflect.DeepEqual(previous, notice) {
		return notice, nil
	}
	h.publishChange(tx, previous)
	if err := h.distributeNotice(ctx, tx, notice, previous.Scheduled && !notice.Scheduled); err != nil {
		return db.Notice{}, err
	}
	return notice, audit.Record(ctx, tx, h.Clock.Now(), "notice_updated", notice.Title)
}
