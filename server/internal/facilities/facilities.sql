-- name: ListFacilities :many
SELECT sqlc.embed(facility), upcoming.start_at AS next_session_at
FROM facilities facility
LEFT JOIN facility_sessions upcoming ON upcoming.id = (
    SELECT session.id FROM facility_sessions session
    WHERE session.facility_id = facility.id AND session.start_at > @now AND session.cancellation_reason IS NULL
    ORDER BY session.start_at LIMIT 1)
WHERE facility.complex_id = @complex_id AND NOT facility.archived
    AND (sqlc.narg(id)::uuid IS NULL OR facility.id = sqlc.narg(id))
ORDER BY facility.name, facility.id;

-- name: CountFacilities :one
SELECT count(*)::int FROM facilities WHERE complex_id = @complex_id AND NOT archived;

-- name: CreateFacility :one
INSERT INTO facilities (complex_id, name, location, description, photo_url, opens_days_before, opens_at_time, weekly_limit)
VALUES (@complex_id, @name, @location, @description, @photo_url, @opens_days_before, @opens_at_time, @weekly_limit)
RETURNING *;

-- name: UpdateFacility :one
UPDATE facilities
SET name = @name, location = @location, description = @description, photo_url = @photo_url,
    opens_days_before = @opens_days_before, opens_at_time = @opens_at_time, weekly_limit = @weekly_limit
WHERE complex_id = @complex_id AND id = @id AND NOT archived
RETURNING *;

-- name: LockFacility :one
SELECT name FROM facilities WHERE complex_id = @complex_id AND id = @id AND NOT archived FOR NO KEY UPDATE;

-- name: ArchiveFacility :one
UPDATE facilities SET archived = true, photo_url = NULL WHERE complex_id = @complex_id AND id = @id AND NOT archived RETURNING name;

-- name: CancelUpcomingSessions :many
UPDATE facility_sessions SET cancellation_reason = '', remind_at = NULL
WHERE facility_id = @facility_id AND start_at > @now AND cancellation_reason IS NULL
RETURNING booked_count;
