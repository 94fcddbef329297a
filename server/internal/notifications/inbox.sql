-- name: ListInbox :many
SELECT notification.id, category, title_ko, title_en, body_ko, body_en, link, item.read, item.delivered_at,
    is_category_enabled(setting.enabled_categories, category)::boolean AS enabled,
    EXISTS (
        SELECT FROM push_tokens JOIN push_receipts receipt USING (token)
        WHERE login_session_id = @login_session_id AND receipt.notification_id = notification.id
    ) AS pushed
FROM (
    SELECT * FROM inbox_items own
    WHERE own.user_id = @user_id AND own.delivered_at <= @now
        AND (own.delivered_at, own.notification_id) < (@after_time::timestamptz, @after_id::uuid)
    ORDER BY own.delivered_at DESC, own.notification_id DESC
    LIMIT @fetch_count::int
) item
JOIN notifications notification ON notification.id = item.notification_id
LEFT JOIN notification_settings setting ON setting.user_id = item.user_id
ORDER BY item.delivered_at DESC, item.notification_id DESC;

-- name: ListUnreadLinks :many
SELECT (SELECT link FROM notifications WHERE id = item.notification_id)::text AS link
FROM inbox_items item
WHERE item.user_id = @user_id AND NOT item.read AND item.delivered_at <= @now
ORDER BY item.delivered_at DESC
LIMIT 100;

-- name: MarkRead :exec
-- The subquery makes the plan start from the user's unread items. A join can scan the notifications instead.
UPDATE inbox_items item SET read = true
WHERE item.user_id = @user_id AND NOT item.read AND item.delivered_at <= @now
    AND (sqlc.narg(link)::text IS NULL OR sqlc.narg(link)::text = (SELECT link FROM notifications WHERE id = item.notification_id));

-- name: DeleteInbox :exec
DELETE FROM inbox_items WHERE user_id = @user_id;

-- name: DeleteOldNotifications :exec
DELETE FROM notifications WHERE delivered_at < @cutoff;

-- name: ListEnabledCategories :many
SELECT category::text
FROM unnest(@categories::text[]) category
WHERE is_category_enabled((SELECT enabled_categories FROM notification_settings WHERE user_id = @user_id), category);

-- name: UpsertSettings :exec
INSERT INTO notification_settings (user_id, enabled_categories, updated_at) VALUES (@user_id, @enabled_categories, @now)
ON CONFLICT (user_id) DO UPDATE SET enabled_categories = excluded.enabled_categories, updated_at = excluded.updated_at;
