-- name: ListNotices :many
SELECT id, title, pinned, scheduled, event_date, published_at,
    NOT EXISTS (SELECT FROM notice_reads WHERE user_id = @user_id AND notice_id = notices.id) AS unread
FROM notices
WHERE notices.complex_id = @complex_id AND can_read_notice(public, scheduled, buildings, @access::text, @building::text)
    AND (pinned, published_at, id) < (@after_pinned::boolean, @after_time::timestamptz, @after_id::uuid)
    -- With "pattern IS NULL OR" in place of coalesce, the generic plan looks expensive and every request is planned anew.
    AND coalesce(title ILIKE sqlc.narg(pattern)::text OR body ILIKE sqlc.narg(pattern)::text, true)
ORDER BY pinned DESC, published_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: GetNotice :one
SELECT * FROM notices
WHERE complex_id = @complex_id AND id = @id AND can_read_notice(public, scheduled, buildings, @access::text, @building::text);

-- name: LockNotice :one
SELECT * FROM notices WHERE complex_id = @complex_id AND id = @id FOR NO KEY UPDATE;

-- name: ListEvents :many
SELECT id, title, event_date::date AS event_date
FROM notices
WHERE complex_id = @complex_id AND can_read_notice(public, scheduled, buildings, @access::text, @building::text)
    AND event_date >= @first_day::date AND event_date < @end_day::date;

-- name: MarkRead :exec
INSERT INTO notice_reads (complex_id, notice_id, user_id) VALUES (@complex_id, @notice_id, @user_id)
ON CONFLICT DO NOTHING;

-- name: CreateNotice :one
INSERT INTO notices (id, complex_id, title, body, pinned, public, event_date, buildings, attachment_urls, notify,
    scheduled, published_at, created_by)
VALUES (@id, @complex_id, @title, @body, @pinned, @public, @event_date, @buildings, @attachment_urls, @notify,
    @scheduled, @published_at, @created_by::uuid)
ON CONFLICT DO NOTHING
RETURNING *;

-- name: UpdateNotice :one
UPDATE notices SET title = @title, body = @body, pinned = @pinned, public = @public, event_date = @event_date,
    buildings = @buildings, attachment_urls = @attachment_urls, notify = @notify, scheduled = @scheduled,
    published_at = @published_at
WHERE id = @id
RETURNING *;

-- name: DeleteNotice :one
DELETE FROM notices WHERE complex_id = @complex_id AND id = @id RETURNING *;

-- name: ListDueNotices :many
SELECT id FROM notices WHERE scheduled AND published_at <= @now LIMIT 500;

-- name: PublishDueNotice :one
UPDATE notices SET scheduled = false WHERE id = @id AND scheduled AND published_at <= @now RETURNING *;

-- name: ListReadsByBuilding :many
WITH joined AS (
    SELECT membership.household_id, bool_or(notice_read.user_id IS NOT NULL) AS has_read
    FROM memberships membership
    LEFT JOIN notice_reads notice_read ON notice_read.user_id = membership.user_id AND notice_read.notice_id = @notice_id
    WHERE membership.complex_id = @complex_id AND membership.status = 'verified'
    GROUP BY membership.household_id
)
SELECT unit.building,
    count(*) FILTER (WHERE joined.has_read)::int AS read_count,
    coalesce(array_agg(unit.number ORDER BY get_sort_key(unit.number)) FILTER (WHERE NOT joined.has_read), '{}')::text[] AS joined_numbers,
    coalesce(array_agg(unit.number ORDER BY get_sort_key(unit.number)) FILTER (WHERE joined.has_read IS NULL), '{}')::text[] AS unjoined_numbers
FROM units unit
JOIN households household ON household.complex_id = unit.complex_id AND household.unit_id = unit.id AND household.status = 'current'
LEFT JOIN joined ON joined.household_id = household.id
WHERE unit.complex_id = @complex_id AND unit.active
    AND (cardinality(@buildings::text[]) = 0 OR unit.building = ANY(@buildings::text[]))
GROUP BY unit.building
ORDER BY get_sort_key(unit.building);
