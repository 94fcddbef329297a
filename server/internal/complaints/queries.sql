-- name: ListHouseholdComplaints :many
SELECT * FROM complaint_summaries
WHERE household_id = @household_id::uuid AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: ListPlateComplaints :many
SELECT * FROM complaint_summaries
WHERE complex_id = @complex_id AND author_id = @author_id::uuid AND household_id IS NULL
    AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count::int;

-- The constant statuses tell the generic plan that few rows match. Without them every request is planned anew.
-- name: ListOpenComplaints :many
SELECT * FROM complaint_summaries
WHERE complex_id = @complex_id AND status = @status AND status IN ('received', 'inProgress')
    AND (created_at, id) > (@after_time::timestamptz, @after_id::uuid)
    AND (sqlc.narg(category)::text IS NULL OR category = sqlc.narg(category))
    AND (NOT @filters_assignee::boolean OR assignee_id IS NOT DISTINCT FROM sqlc.narg(assignee_id)::uuid)
ORDER BY created_at, id
LIMIT @fetch_count::int;

-- name: ListClosedComplaints :many
SELECT * FROM complaint_summaries
WHERE complex_id = @complex_id AND status = @status AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
    AND (sqlc.narg(category)::text IS NULL OR category = sqlc.narg(category))
    AND (NOT @filters_assignee::boolean OR assignee_id IS NOT DISTINCT FROM sqlc.narg(assignee_id)::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: CountComplaints :many
SELECT status, sum(complaint_count)::int AS complaint_count
FROM (
    SELECT status, category, assignee_id, complaint_count FROM closed_complaint_counts WHERE closed_complaint_counts.complex_id = @complex_id
    UNION ALL
    SELECT status, category, assignee_id, 1 FROM complaints WHERE complaints.complex_id = @complex_id AND status IN ('received', 'inProgress')
) counts
WHERE (sqlc.narg(category)::text IS NULL OR category = sqlc.narg(category))
    AND (NOT @filters_assignee::boolean OR assignee_id IS NOT DISTINCT FROM sqlc.narg(assignee_id)::uuid)
GROUP BY status;

-- name: ListOpenQueue :many
SELECT count(*)::int AS item_count, min(created_at)::timestamptz AS oldest_at
FROM complaints
WHERE complex_id = @complex_id AND status IN ('received', 'inProgress')
HAVING count(*) > 0;

-- name: ListManagers :many
SELECT user_id, name FROM memberships WHERE complex_id = @complex_id AND role = 'manager' AND status = 'verified' ORDER BY name, user_id;

-- name: GetComplaint :one
SELECT * FROM complaints WHERE complex_id = @complex_id AND id = @id;

-- name: LockComplaint :one
SELECT * FROM complaints WHERE complex_id = @complex_id AND id = @id FOR UPDATE;

-- name: GetSummary :one
SELECT * FROM complaint_summaries WHERE id = @id;

-- name: ListEvents :many
SELECT * FROM complaint_events WHERE complaint_id = @complaint_id ORDER BY sequence_number;

-- name: CreateComplaint :one
INSERT INTO complaints (id, complex_id, household_id, unit_id, plate, author_id, category, location, text, photo_urls, created_at)
VALUES (@id, @complex_id, @household_id, (SELECT unit_id FROM households WHERE households.id = @household_id), @plate, @author_id::uuid,
    @category, @location, @text, coalesce(@photo_urls::text[], '{}'), @now)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: ReplaceContent :one
UPDATE complaints SET category = @category, location = @location, text = @text, photo_urls = @photo_urls
WHERE complex_id = @complex_id AND id = @id AND author_id = @author_id::uuid AND status = 'received'
    AND household_id IS NOT DISTINCT FROM sqlc.narg(household_id)::uuid AND plate IS NOT DISTINCT FROM sqlc.narg(plate)::text
    AND (text = @text OR created_at >= @correction_cutoff)
RETURNING *;

-- name: SaveProgress :exec
UPDATE complaints SET status = @status, assignee_id = @assignee_id, visit_date = @visit_date, rating = @rating, closed_at = @closed_at
WHERE id = @id;

-- name: CreateEvent :exec
INSERT INTO complaint_events (id, complex_id, complaint_id, kind, by_staff, note, visit_date, created_at)
VALUES (@id, @complex_id, @complaint_id, @kind, @by_staff, @note, @visit_date, @now);

-- name: GetEventNote :one
SELECT note FROM complaint_events WHERE id = @id AND complaint_id = @complaint_id;

-- name: TransferComplaints :many
UPDATE complaints SET household_id = @successor_id::uuid WHERE household_id = @household_id::uuid RETURNING *;

-- name: UnassignMember :exec
UPDATE complaints SET assignee_id = NULL WHERE complex_id = @complex_id AND assignee_id = @user_id::uuid;

-- name: DeleteClosedComplaints :many
DELETE FROM complaints WHERE closed_at < @cutoff::timestamptz RETURNING id;
