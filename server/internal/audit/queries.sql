-- name: CreateEntry :exec
INSERT INTO audit_entries (complex_id, actor_id, actor_name, action, subject, created_at)
SELECT complex_id, user_id, name, @action, @subject, @now
FROM memberships
WHERE memberships.id = @membership_id;

-- name: ListEntries :many
SELECT id, actor_name, action, subject, created_at FROM audit_entries
WHERE complex_id = @complex_id AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
    AND (sqlc.narg(pattern)::text IS NULL OR actor_name ILIKE sqlc.narg(pattern) OR subject ILIKE sqlc.narg(pattern)
        OR action = ANY(@actions::text[]))
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: DeleteEntriesBefore :exec
DELETE FROM audit_entries WHERE created_at <= @cutoff;
