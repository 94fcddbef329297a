-- name: CreateAccessLog :exec
INSERT INTO access_logs (complex_id, door_id, user_id, membership_id, unit_id, method, result, created_at)
VALUES (@complex_id, @door_id, @user_id::uuid, @membership_id::uuid, @unit_id, @method, @result, @now);

-- name: ListOwnAccessLog :many
SELECT log.id, door.name AS door_name, log.method, log.result, log.created_at
FROM access_logs log
JOIN doors door ON door.id = log.door_id
WHERE log.user_id = @user_id::uuid AND log.complex_id = @complex_id
    AND (log.created_at, log.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY log.created_at DESC, log.id DESC
LIMIT @fetch_count::int;

-- name: ListAccessLog :many
SELECT log.id, door.name AS door_name, log.method, log.result, log.created_at,
    membership.name AS member_name, unit.building, unit.number
FROM access_logs log
JOIN doors door ON door.id = log.door_id
LEFT JOIN memberships membership ON membership.id = log.membership_id
LEFT JOIN units unit ON unit.id = log.unit_id
WHERE log.complex_id = @complex_id
    AND (log.created_at, log.id) < (@after_time::timestamptz, @after_id::uuid)
    AND log.created_at >= @start_time
    AND (sqlc.narg(door_id)::uuid IS NULL OR log.door_id = sqlc.narg(door_id))
    AND (sqlc.narg(unit_id)::uuid IS NULL OR log.unit_id = sqlc.narg(unit_id))
    AND (sqlc.narg(result)::text IS NULL OR log.result = sqlc.narg(result))
    AND (sqlc.narg(method)::text IS NULL OR log.method = sqlc.narg(method))
ORDER BY log.created_at DESC, log.id DESC
LIMIT @fetch_count::int;

-- name: DeleteExpiredAccessLogs :exec
-- Listing the complexes lets the statement use the index on (complex_id, created_at).
DELETE FROM access_logs WHERE complex_id = ANY (ARRAY(SELECT id FROM complexes)) AND access_logs.created_at < @cutoff;
