-- name: ListEntrances :many
SELECT id, name, building
FROM doors
WHERE complex_id = @complex_id AND kind = 'entrance' AND enabled
    AND (@is_staff::boolean OR building IS NULL OR building = @building::text)
ORDER BY building IS NULL, get_sort_key(building), name;

-- name: GetElevator :one
SELECT elevator.id, unit.floor::int AS floor
FROM units unit
JOIN doors elevator ON elevator.complex_id = unit.complex_id AND elevator.building = unit.building
WHERE unit.id = @unit_id AND unit.floor IS NOT NULL AND elevator.kind = 'elevator' AND elevator.enabled
ORDER BY elevator.name
LIMIT 1;

-- name: CreateAccessLog :exec
INSERT INTO access_logs (complex_id, door_id, user_id, method, result, created_at)
VALUES (@complex_id, @door_id, @user_id::uuid, @method, @result, @now);
