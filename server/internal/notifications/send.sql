-- name: CreateNotification :one
INSERT INTO notifications (complex_id, deduplication_key, category, title_ko, title_en, body_ko, body_en, link,
    audio_url, buildings, push_status, push_at, delivered_at)
VALUES (@complex_id, @deduplication_key, @category, @title_ko, @title_en, @body_ko, @body_en, @link,
    @audio_url, @buildings, @push_status, @delivered_at, @delivered_at)
ON CONFLICT (complex_id, deduplication_key) DO NOTHING
RETURNING id;

-- name: GetNotificationID :one
SELECT id FROM notifications WHERE complex_id = @complex_id AND deduplication_key = @deduplication_key::text;

-- name: GetTimezone :one
SELECT timezone FROM complexes WHERE id = @id;

-- name: CreateInboxItems :exec
INSERT INTO inbox_items (notification_id, user_id, delivered_at)
SELECT @notification_id, membership.user_id, @delivered_at
FROM memberships membership
WHERE membership.complex_id = @complex_id AND membership.status <> 'left' AND membership.user_id <> @excluded_user_id
    AND get_access(membership.role, membership.status, membership.starts_at, membership.ends_at, @now) = ANY(@access::text[])
    AND (sqlc.narg(user_ids)::uuid[] IS NULL OR membership.user_id = ANY(sqlc.narg(user_ids)::uuid[]))
    AND (sqlc.narg(household_ids)::uuid[] IS NULL OR membership.household_id = ANY(sqlc.narg(household_ids)::uuid[]))
    AND (sqlc.narg(buildings)::text[] IS NULL OR membership.unit_id IS NULL OR membership.unit_id IN (
        SELECT id FROM units WHERE units.complex_id = @complex_id AND building = ANY(sqlc.narg(buildings)::text[])))
    AND (NOT @requires_opt_in::boolean OR EXISTS (
        SELECT FROM notification_settings setting
        WHERE setting.user_id = membership.user_id AND 'benefits' = ANY(setting.enabled_categories)));

-- name: DeleteNotificationsByLink :exec
DELETE FROM notifications WHERE complex_id = @complex_id AND link = @link;

-- name: DeleteNotificationByKey :exec
DELETE FROM notifications WHERE complex_id = @complex_id AND deduplication_key = @deduplication_key::text;
