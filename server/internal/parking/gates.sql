-- name: ListCameras :many
SELECT * FROM gate_cameras WHERE complex_id = @complex_id AND credential_id IS NOT NULL ORDER BY name, id;

-- name: CreateCamera :one
INSERT INTO gate_cameras (complex_id, credential_id, name, direction)
VALUES (@complex_id, @credential_id::uuid, @name, @direction)
RETURNING id;

-- name: LockCamera :one
SELECT name, credential_id::uuid AS credential_id FROM gate_cameras
WHERE complex_id = @complex_id AND id = @id AND credential_id IS NOT NULL
FOR UPDATE;

-- name: SetCameraCredential :exec
UPDATE gate_cameras SET credential_id = @credential_id WHERE id = @id;

-- name: MarkCameraActive :one
UPDATE gate_cameras SET last_event_at = @now::timestamptz WHERE credential_id = @credential_id::uuid RETURNING id, direction;

-- name: CreateEvent :execrows
INSERT INTO gate_events (complex_id, camera_id, camera_event_id, plate, direction, occurred_at)
VALUES (@complex_id, @camera_id, @camera_event_id, @plate, @direction, @occurred_at)
ON CONFLICT (camera_id, camera_event_id) DO NOTHING;

-- name: ListComplexEvents :many
SELECT event.id, event.plate, event.direction, event.occurred_at, camera.name AS camera_name
FROM gate_events event LEFT JOIN gate_cameras camera ON camera.id = event.camera_id
WHERE event.complex_id = @complex_id AND (event.occurred_at, event.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY event.occurred_at DESC, event.id DESC
LIMIT @fetch_count::int;

-- name: ListPlateEvents :many
SELECT event.id, event.plate, event.direction, event.occurred_at, camera.name AS camera_name
FROM gate_events event LEFT JOIN gate_cameras camera ON camera.id = event.camera_id
WHERE event.complex_id = @complex_id AND event.plate = @plate
    AND (event.occurred_at, event.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY event.occurred_at DESC, event.id DESC
LIMIT @fetch_count::int;

-- Reads at most one page from the plate index for each registration and pass, whatever the size of gate_events.
-- name: ListHouseholdEvents :many
SELECT event.id, event.plate, event.direction, event.occurred_at, camera.name AS camera_name
FROM (
    SELECT latest.id, latest.plate, latest.direction, latest.occurred_at, latest.camera_id
    FROM vehicles vehicle, LATERAL (
        SELECT candidate.* FROM gate_events candidate
        WHERE candidate.complex_id = vehicle.complex_id AND candidate.plate = vehicle.plate
            AND candidate.occurred_at >= vehicle.added_at AND candidate.occurred_at < coalesce(vehicle.removed_at, 'infinity')
            AND (candidate.occurred_at, candidate.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY candidate.occurred_at DESC, candidate.id DESC LIMIT @fetch_count::int) latest
    WHERE vehicle.household_id = @household_id::uuid AND @plate::text IN ('', vehicle.plate)
    UNION
    SELECT latest.id, latest.plate, latest.direction, latest.occurred_at, latest.camera_id
    FROM visitor_passes pass, LATERAL (
        SELECT candidate.* FROM gate_events candidate
        WHERE candidate.complex_id = pass.complex_id AND candidate.plate = pass.plate AND is_pass_valid(pass, candidate.occurred_at)
            AND (candidate.occurred_at, candidate.id) < (@after_time::timestamptz, @after_id::uuid)
        ORDER BY candidate.occurred_at DESC, candidate.id DESC LIMIT @fetch_count::int) latest
    WHERE pass.household_id = @household_id::uuid AND @plate::text IN ('', pass.plate)
        AND pass.ends_at > @pass_cutoff::timestamptz AND pass.starts_at <= @after_time::timestamptz
) event
LEFT JOIN gate_cameras camera ON camera.id = event.camera_id
ORDER BY event.occurred_at DESC, event.id DESC
LIMIT @fetch_count::int;

-- name: ListUnknownChecks :many
SELECT checked_at FROM unknown_plate_checks WHERE complex_id = @complex_id AND plate = @plate ORDER BY check_date DESC;

-- name: CreateUnknownCheck :exec
INSERT INTO unknown_plate_checks (complex_id, plate, check_date, checked_at) VALUES (@complex_id, @plate, @check_date, @now)
ON CONFLICT DO NOTHING;

-- name: ListPlateCandidates :many
SELECT vehicle.plate FROM vehicles vehicle
WHERE vehicle.complex_id = @complex_id::uuid AND strpos(vehicle.plate, @digits::text) > 0 AND vehicle.removed_at IS NULL
UNION
SELECT pass.plate FROM visitor_passes pass
WHERE pass.complex_id = @complex_id::uuid AND strpos(pass.plate, @digits::text) > 0 AND (pass.ends_at > @now::timestamptz OR pass.awaits_exit)
UNION
SELECT earlier.plate FROM unknown_plate_checks earlier
WHERE earlier.complex_id = @complex_id::uuid AND strpos(earlier.plate, @digits::text) > 0
ORDER BY 1
LIMIT 50;
