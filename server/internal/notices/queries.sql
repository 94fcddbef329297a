-- name: ListNotices :many
SELECT id, title, pinned, event_date, published_at,
    NOT EXISTS (SELECT FROM notice_reads WHERE user_id = @user_id AND notice_id = notices.id) AS unread
FROM notices
WHERE notices.complex_id = @complex_id AND (public OR @is_verified::boolean)
    AND (pinned, published_at, id) < (@after_pinned::boolean, @after_time::timestamptz, @after_id::uuid)
    AND (sqlc.narg(pattern)::text IS NULL OR title ILIKE sqlc.narg(pattern) OR body ILIKE sqlc.narg(pattern))
ORDER BY pinned DESC, published_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: GetNotice :one
SELECT * FROM notices WHERE complex_id = @complex_id AND id = @id AND (public OR @is_verified::boolean);

-- name: ListEvents :many
SELECT id, title, event_date::date AS event_date
FROM notices
WHERE complex_id = @complex_id AND (public OR @is_verified::boolean)
    AND event_date >= @first_day::date AND event_date < @end_day::date;

-- name: MarkRead :exec
INSERT INTO notice_reads (complex_id, notice_id, user_id) VALUES (@complex_id, @notice_id, @user_id)
ON CONFLICT DO NOTHING;

-- name: CreateNotice :one
INSERT INTO notices (complex_id, title, body, pinned, public, event_date, created_by, published_at)
VALUES (@complex_id, @title, @body, @pinned, @public, @event_date, @created_by::uuid, @now)
RETURNING *;

-- name: UpdateNotice :one
UPDATE notices SET title = @title, body = @body, pinned = @pinned, public = @public, event_date = @event_date
WHERE complex_id = @complex_id AND id = @id
RETURNING *;

-- name: DeleteNotice :one
DELETE FROM notices WHERE complex_id = @complex_id AND id = @id RETURNING title;
