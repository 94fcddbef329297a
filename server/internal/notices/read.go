// Package notices publishes the office's notices.
package notices

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/notices/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// Handler implements the /notices operations.
type Handler struct{ backend.Services }

// ListNotices returns one page of the notices that the caller may read.
func (h Handler) ListNotices(ctx context.Context, request api.ListNoticesRequestObject) (api.ListNoticesResponseObject, error) {
	page, err := h.LoadNoticePage(ctx, request.Params)
	return api.ListNotices200JSONResponse(page), err
}

// LoadNoticePage serves both the notice list and Home.
func (h Handler) LoadNoticePage(ctx context.Context, params api.ListNoticesParams) (api.NoticePage, error) {
	caller := principal.FromContext(ctx)
	page, err := pagination.Parse(params.Limit, params.Cursor, pagination.Descending)
	if err != nil {
		return api.NoticePage{}, err
	}
	rows, err := db.New(h.Pool).ListNotices(ctx, db.ListNoticesParams{
		ComplexID: caller.ComplexID, UserID: caller.UserID, Access: string(caller.Access), Building: caller.Building,
		Pattern:     postgres.BuildSearchPattern(params.Search),
		AfterPinned: page.After.Flag, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return api.NoticePage{}, fmt.Errorf("list notices: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListNoticesRow) pagination.Key {
		return pagination.Key{Flag: row.Pinned, Time: row.PublishedAt, ID: row.ID}
	})
	return api.NoticePage{Items: convert.Slice(rows, toSummary), NextCursor: nextCursor}, nil
}

// GetNotice returns one notice.
func (h Handler) GetNotice(ctx context.Context, request api.GetNoticeRequestObject) (api.GetNoticeResponseObject, error) {
	notice, err := h.findNotice(ctx, request.ID)
	return api.GetNotice200JSONResponse(toNotice(notice)), err
}

// MarkNoticeRead clears the caller's unread mark.
func (h Handler) MarkNoticeRead(ctx context.Context, request api.MarkNoticeReadRequestObject) (api.MarkNoticeReadResponseObject, error) {
	notice, err := h.findNotice(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	params := db.MarkReadParams{ComplexID: notice.ComplexID, NoticeID: notice.ID, UserID: principal.FromContext(ctx).UserID}
	return api.MarkNoticeRead204Response{}, db.New(h.Pool).MarkRead(ctx, params)
}

// ListNoticeEvents is the calendar source for notices with an event date.
func (h Handler) ListNoticeEvents(ctx context.Context, firstDay, endDay time.Time) ([]api.CalendarEntry, error) {
	caller := principal.FromContext(ctx)
	rows, err := db.New(h.Pool).ListEvents(ctx, db.ListEventsParams{
		ComplexID: caller.ComplexID, Access: string(caller.Access), Building: caller.Building, FirstDay: firstDay, EndDay: endDay,
	})
	return convert.Slice(rows, func(row db.ListEventsRow) api.CalendarEntry {
		return api.CalendarEntry{
			ID: row.ID, Kind: api.CalendarEntryKindNotice, Date: types.Date{Time: row.EventDate},
			Title: row.Title, Link: new(buildLink(row.ID)),
		}
	}), err
}

func (h Handler) findNotice(ctx context.Context, id uuid.UUID) (db.Notice, error) {
	caller := principal.FromContext(ctx)
	notice, err := db.New(h.Pool).GetNotice(ctx, db.GetNoticeParams{
		ComplexID: caller.ComplexID, ID: id, Access: string(caller.Access), Building: caller.Building,
	})
	if err != nil {
		return db.Notice{}, postgres.WrapLookupError(err, "notice", id)
	}
	return notice, nil
}

func buildLink(id uuid.UUID) string { return "/notices/" + id.String() }

func toSummary(row db.ListNoticesRow) api.NoticeSummary {
	return api.NoticeSummary{
		ID: row.ID, Title: row.Title, Pinned: row.Pinned, Unread: row.Unread, Scheduled: row.Scheduled,
		EventDate: dates.ToAPI(row.EventDate), PublishedAt: row.PublishedAt,
	}
}

func toNotice(row db.Notice) api.Notice {
	return api.Notice{
		ID: row.ID, Title: row.Title, Body: row.Body, Pinned: row.Pinned, Public: row.Public,
		Buildings: row.Buildings, AttachmentUrls: row.AttachmentUrls, Notify: row.Notify, Scheduled: row.Scheduled,
		EventDate: dates.ToAPI(row.EventDate), PublishedAt: row.PublishedAt,
	}
}
