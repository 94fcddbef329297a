-- name: ListEntrances :many
-- The elevator is the one of the door's building that serves the caller's line.
SELECT door.id, door.name, door.building, door.beacon_id, door.rssi_threshold, door.latitude, door.longitude,
    elevator.id AS elevator_id, unit.floor
FROM doors door
LEFT JOIN units unit ON unit.id = @unit_id AND unit.building = door.building AND unit.floor IS NOT NULL
LEFT JOIN doors elevator ON elevator.id = (
    SELECT candidate.id FROM doors candidate
    WHERE unit.id IS NOT NULL AND candidate.complex_id = door.complex_id AND candidate.building = unit.building
        AND candidate.kind = 'elevator' AND candidate.enabled
        AND (candidate.line_numbers = '{}' OR unit.line_number = ANY (candidate.line_numbers))
    ORDER BY candidate.line_numbers = '{}', candidate.name
    LIMIT 1)
WHERE door.complex_id = @complex_id AND door.kind = 'entrance' AND door.enabled
    AND (@is_staff::boolean OR door.building IS NULL OR door.building = @building::text)
ORDER BY door.building IS NULL, get_sort_key(door.building), door.name;

-- name: ListComplexPositions :many
SELECT 0 AS rank, latitude, longitude FROM complexes WHERE complexes.id = @complex_id
UNION ALL
SELECT 1, latitude, longitude FROM doors WHERE doors.complex_id = @complex_id AND enabled AND latitude IS NOT NULL
ORDER BY rank;

-- name: GetDevice :one
SELECT * FROM doors WHERE complex_id = @complex_id AND id = @id;

-- name: ListDevices :many
SELECT * FROM doors WHERE complex_id = @complex_id
ORDER BY building IS NOT NULL, get_sort_key(building), array_position('{entrance,elevator,intercom}', kind), name;

-- name: CountDevices :one
SELECT count(*) FROM doors WHERE complex_id = @complex_id;

-- name: HasBuilding :one
SELECT EXISTS (SELECT FROM units WHERE complex_id = @complex_id AND building = @building);

-- name: SaveDevice :one
INSERT INTO doors (id, complex_id, kind, name, building, enabled, beacon_id, rssi_threshold, latitude, longitude, line_numbers)
VALUES (@id, @complex_id, @kind, @name, @building, @enabled, @beacon_id, @rssi_threshold, @latitude, @longitude, @line_numbers)
ON CONFLICT (complex_id, id) DO UPDATE SET
    name = excluded.name, building = excluded.building, enabled = excluded.enabled, beacon_id = excluded.beacon_id,
    rssi_threshold = excluded.rssi_threshold, latitude = excluded.latitude, longitude = excluded.longitude,
    line_numbers = excluded.line_numbers
RETURNING *;

-- name: SetOnline :execrows
UPDATE doors SET online = @online WHERE complex_id = @complex_id AND id = @id AND online <> @online;
