-- name: LockProvisioning :exec
SELECT pg_advisory_xact_lock(hashtextextended('home_devices' || @complex_id::uuid, 0));

-- name: ListBuildingUnits :many
SELECT id, building FROM units
WHERE complex_id = @complex_id AND active AND (cardinality(@buildings::text[]) = 0 OR building = ANY (@buildings::text[]));

-- name: CreateDevices :execrows
INSERT INTO home_devices (complex_id, unit_id, room, name, type)
SELECT @complex_id, unit_id, @room, @name, @type FROM unnest(@unit_ids::uuid[]) unit_id
ON CONFLICT (unit_id, room, name) DO NOTHING;

-- name: HasUnitAboveLimit :one
SELECT EXISTS (
    SELECT FROM home_devices WHERE unit_id = ANY (@unit_ids::uuid[]) GROUP BY unit_id HAVING count(*) > @max_count::int);

-- name: ListGroups :many
SELECT min(id::text)::uuid AS id, room, name, type, count(*)::int AS unit_count
FROM home_devices WHERE complex_id = @complex_id
GROUP BY room, name, type
ORDER BY room, name, type;

-- name: DeleteDevice :one
WITH deleted AS (
    DELETE FROM home_devices device WHERE device.complex_id = @complex_id AND device.id = @id RETURNING unit_id, room, name
)
SELECT deleted.room, deleted.name, unit.building, unit.number FROM deleted JOIN units unit ON unit.id = deleted.unit_id;

-- name: DeleteGroup :many
DELETE FROM home_devices device USING home_devices example
WHERE example.complex_id = @complex_id AND example.id = @id
    AND (device.complex_id, device.room, device.name, device.type) = (example.complex_id, example.room, example.name, example.type)
RETURNING device.room, device.name;

-- name: ListDevicesForExport :many
SELECT device.id, unit.building, unit.number, device.room, device.name, device.type
FROM home_devices device
JOIN units unit ON unit.id = device.unit_id
WHERE device.complex_id = @complex_id
ORDER BY get_sort_key(unit.building), get_sort_key(unit.number), device.room, device.name;
