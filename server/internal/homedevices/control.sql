-- name: ListUnitDevices :many
SELECT * FROM home_devices WHERE unit_id = @unit_id
ORDER BY room, array_position('{light,aircon,heating,plug}', type), name;

-- name: GetUnitDevice :one
SELECT * FROM home_devices WHERE unit_id = @unit_id AND id = @id;

-- name: StartCommands :exec
UPDATE home_devices
SET command_on = @command_on, command_setpoint = @command_setpoint,
    command_sent_at = @now::timestamptz, command_expires_at = @expires_at::timestamptz
WHERE id = ANY (@ids::uuid[]);

-- name: FailCommand :exec
UPDATE home_devices SET command_expires_at = command_sent_at
WHERE id = @id AND command_sent_at = @sent_at::timestamptz AND command_expires_at IS NOT NULL;

-- name: LockDevice :one
SELECT sqlc.embed(device), household.id AS household_id
FROM home_devices device
JOIN households household ON household.unit_id = device.unit_id AND household.status = 'current'
WHERE device.complex_id = @complex_id AND device.id = @id
FOR UPDATE OF device;

-- name: SaveReportedState :exec
UPDATE home_devices SET is_on = @is_on, setpoint = @setpoint, command_expires_at = @command_expires_at WHERE id = @id;

-- name: SetOnline :one
UPDATE home_devices device SET online = @online
FROM households household
WHERE device.complex_id = @complex_id AND device.id = @id AND device.online <> @online
    AND household.unit_id = device.unit_id AND household.status = 'current'
RETURNING household.id;

-- name: GetDevice :one
SELECT * FROM home_devices WHERE complex_id = @complex_id AND id = @id;
