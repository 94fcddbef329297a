package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/notifications/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/principal"
)

const retentionDays = 90

var allCategories = []string{string(Notices), string(Events), string(Household), string(Community), string(Benefits)}

// Handler implements the inbox, the settings and the push task.
type Handler struct {
	backend.Services
	// Gateway is nil without a relay. Delivery is then the inbox and the live event.
	Gateway PushGateway
}

// ListNotifications returns one page of the caller's inbox.
func (h Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	caller, now := principal.FromContext(ctx), h.Clock.Now()
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListInbox(ctx, db.ListInboxParams{
		UserID: caller.UserID, LoginSessionID: caller.LoginSessionID, Now: now,
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list inbox: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListInboxRow) pagination.Key {
		return pagination.Key{Time: row.DeliveredAt, ID: row.ID}
	})
	isQuietTime := getAdvertisingTime(now, caller.Location).After(now)
	items := convert.Slice(rows, func(row db.ListInboxRow) api.InboxItem {
		return api.InboxItem{
			ID: row.ID, Category: api.NotificationCategory(row.Category), Link: row.Link, DeliveredAt: row.DeliveredAt,
			Title: api.LocalizedText{Ko: row.TitleKo, En: row.TitleEn}, Body: api.LocalizedText{Ko: row.BodyKo, En: row.BodyEn},
			Read: row.Read, Pushed: row.Pushed, Alerts: row.Enabled && (row.Category != string(Benefits) || !isQuietTime),
		}
	})
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// LoadUnreadLinks returns the link of each of the caller's latest 100 unread notifications.
func (h Handler) LoadUnreadLinks(ctx context.Context) ([]string, error) {
	return db.New(h.Pool).ListUnreadLinks(ctx, db.ListUnreadLinksParams{UserID: principal.FromContext(ctx).UserID, Now: h.Clock.Now()})
}

// MarkNotificationsRead marks the notifications about one subject, or all of them.
func (h Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	params := db.MarkReadParams{UserID: principal.FromContext(ctx).UserID, Link: request.Body.Link, Now: h.Clock.Now()}
	return api.MarkNotificationsRead204Response{}, db.New(h.Pool).MarkRead(ctx, params)
}

// GetNotificationSettings returns every category but benefits until the caller has chosen.
func (h Handler) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	names, err := db.New(h.Pool).ListEnabledCategories(ctx, db.ListEnabledCategoriesParams{
		UserID: principal.FromContext(ctx).UserID, Categories: allCategories,
	})
	categories := convert.Slice(names, func(name string) api.NotificationCategory { return api.NotificationCategory(name) })
	return api.GetNotificationSettings200JSONResponse{EnabledCategories: categories}, err
}

// UpdateNotificationSettings replaces the caller's categories.
func (h Handler) UpdateNotificationSettings(ctx context.Context, request api.UpdateNotificationSettingsRequestObject) (api.UpdateNotificationSettingsResponseObject, error) {
	names := convert.Slice(request.Body.EnabledCategories, func(category api.NotificationCategory) string { return string(category) })
	params := db.UpsertSettingsParams{UserID: principal.FromContext(ctx).UserID, EnabledCategories: names, Now: h.Clock.Now()}
	return api.UpdateNotificationSettings204Response{}, db.New(h.Pool).UpsertSettings(ctx, params)
}

// ClearInbox deletes the inbox of a membership that ends.
func ClearInbox(ctx context.Context, tx pgx.Tx, membership backend.EndedMembership) error {
	return db.New(tx).DeleteInbox(ctx, membership.UserID)
}

// DeleteExpired deletes the notifications that are older than the retention period.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteOldNotifications(ctx, now.AddDate(0, 0, -retentionDays))
}
