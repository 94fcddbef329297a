-- name: DeleteSessionToken :exec
DELETE FROM push_tokens WHERE login_session_id = @login_session_id;

-- name: UpsertPushToken :exec
INSERT INTO push_tokens (token, login_session_id, platform, language) VALUES (@token, @login_session_id, @platform, @language)
ON CONFLICT (token) DO UPDATE
SET login_session_id = excluded.login_session_id, platform = excluded.platform, language = excluded.language;

-- name: ListDuePushes :many
SELECT id FROM notifications WHERE push_status = 'pending' AND push_at <= @now ORDER BY push_at LIMIT 1000;

-- name: GetNotification :one
SELECT * FROM notifications WHERE id = @id;

-- name: ListPushRecipients :many
SELECT device.token, device.platform, item.user_id
FROM inbox_items item
JOIN memberships membership ON membership.user_id = item.user_id AND membership.status <> 'left'
JOIN login_sessions session ON session.user_id = item.user_id
JOIN push_tokens device ON device.login_session_id = session.id
LEFT JOIN notification_settings setting ON setting.user_id = item.user_id
WHERE item.notification_id = @notification_id AND device.language = @language
    AND get_access(membership.role, membership.status, membership.starts_at, membership.ends_at, @now) <> 'user'
    AND is_category_enabled(setting.enabled_categories, @category)
    AND NOT EXISTS (SELECT FROM push_receipts receipt WHERE receipt.notification_id = item.notification_id AND receipt.token = device.token);

-- name: RecordPushBatch :exec
WITH deleted AS (DELETE FROM push_tokens WHERE token = ANY(@invalid_tokens::text[]))
INSERT INTO push_receipts (notification_id, token) SELECT @notification_id, unnest(@tokens::text[])
ON CONFLICT DO NOTHING;

-- name: UpdatePushState :exec
UPDATE notifications SET push_status = @push_status, push_attempt_count = @push_attempt_count, push_at = @push_at WHERE id = @id;
