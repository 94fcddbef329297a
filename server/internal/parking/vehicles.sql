-- name: LockPlate :exec
SELECT pg_advisory_xact_lock(hashtextextended(concat(sqlc.arg(complex_id)::uuid, sqlc.arg(plate)::text), 0));

-- name: LockHousehold :one
SELECT unit.building, unit.number
FROM households household JOIN units unit ON unit.id = household.unit_id
WHERE household.complex_id = @complex_id AND household.id = @id AND household.status <> 'ended'
FOR NO KEY UPDATE OF household;

-- name: GetHousehold :one
SELECT unit.building, unit.number, terms.allowance, terms.extra_vehicle_fee,
    ARRAY(SELECT plate FROM vehicle_claims claim WHERE claim.household_id = household.id ORDER BY created_at)::text[] AS claimed_plates
FROM households household
JOIN units unit ON unit.id = household.unit_id
LEFT JOIN household_parking_terms terms ON terms.household_id = household.id
WHERE household.complex_id = @complex_id AND household.id = @id AND household.status <> 'ended';

-- name: ListVehicles :many
SELECT * FROM vehicles WHERE household_id = @household_id AND removed_at IS NULL ORDER BY added_at, id;

-- name: GetVehicleByPlate :one
SELECT vehicle.id, vehicle.household_id, vehicle.model, unit.building, unit.number
FROM vehicles vehicle
JOIN households household ON household.id = vehicle.household_id
JOIN units unit ON unit.id = household.unit_id
WHERE vehicle.complex_id = @complex_id AND vehicle.plate = @plate AND vehicle.removed_at IS NULL;

-- name: CreateVehicle :one
INSERT INTO vehicles (complex_id, household_id, plate, model, added_at)
VALUES (@complex_id, @household_id, @plate, @model, @now)
RETURNING *;

-- name: RemoveVehicle :one
UPDATE vehicles SET removed_at = @now::timestamptz
WHERE complex_id = @complex_id AND id = @id AND removed_at IS NULL AND (@is_staff::boolean OR household_id = @household_id)
RETURNING household_id, plate;

-- name: CreateClaim :exec
INSERT INTO vehicle_claims (complex_id, household_id, plate, model, created_at)
VALUES (@complex_id, @household_id, @plate, @model, @now)
ON CONFLICT DO NOTHING;

-- name: ListClaims :many
SELECT claim.id, claim.plate, claim.model, claim.created_at, unit.building, unit.number,
    holder_unit.building AS holder_building, holder_unit.number AS holder_number
FROM vehicle_claims claim
JOIN households household ON household.id = claim.household_id
JOIN units unit ON unit.id = household.unit_id
LEFT JOIN vehicles vehicle ON vehicle.complex_id = claim.complex_id AND vehicle.plate = claim.plate AND vehicle.removed_at IS NULL
LEFT JOIN households holder ON holder.id = vehicle.household_id
LEFT JOIN units holder_unit ON holder_unit.id = holder.unit_id
WHERE claim.complex_id = @complex_id AND (claim.created_at, claim.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY claim.created_at, claim.id
LIMIT @fetch_count::int;

-- name: CountClaims :one
SELECT count(*)::int FROM vehicle_claims WHERE complex_id = @complex_id;

-- name: DeleteClaim :one
DELETE FROM vehicle_claims WHERE complex_id = @complex_id AND id = @id RETURNING *;

-- name: DeleteClaimByPlate :exec
DELETE FROM vehicle_claims WHERE household_id = @household_id AND plate = @plate;
