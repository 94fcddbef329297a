-- name: ListComplexParcels :many
SELECT sqlc.embed(parcels), unit.building, unit.number, household.status = 'ended' AS moved_out,
    EXISTS (SELECT FROM memberships member WHERE member.household_id = household.id AND member.status = 'verified') AS has_members
FROM parcels
JOIN households household ON household.id = parcels.household_id
JOIN units unit ON unit.id = household.unit_id
WHERE parcels.complex_id = @complex_id AND parcels.status = @status
    AND (parcels.received_at, parcels.id) < (@after_time::timestamptz, @after_id::uuid)
    AND (sqlc.narg(pattern)::text IS NULL OR unit.building || '동 ' || unit.number || '호' ILIKE sqlc.narg(pattern))
ORDER BY parcels.received_at DESC, parcels.id DESC
LIMIT @fetch_count::int;

-- name: ListHouseholdParcels :many
SELECT sqlc.embed(parcels), unit.building, unit.number, household.status = 'ended' AS moved_out, true AS has_members
FROM parcels
JOIN households household ON household.id = parcels.household_id
JOIN units unit ON unit.id = household.unit_id
WHERE parcels.household_id = @household_id AND parcels.status = @status
    AND (parcels.received_at, parcels.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY parcels.received_at DESC, parcels.id DESC
LIMIT @fetch_count::int;

-- name: CreateParcel :execrows
INSERT INTO parcels (id, complex_id, household_id, kind, storage_location, memo, received_at)
VALUES (@id, @complex_id, @household_id, @kind, @storage_location, @memo, @now)
ON CONFLICT (id) DO NOTHING;

-- name: LockParcel :one
SELECT parcels.household_id, parcels.status, unit.building, unit.number
FROM parcels
JOIN households household ON household.id = parcels.household_id
JOIN units unit ON unit.id = household.unit_id
WHERE parcels.complex_id = @complex_id AND parcels.id = @id
FOR UPDATE OF parcels;

-- name: RecordPickup :exec
UPDATE parcels SET status = 'pickedUp', picked_up_at = @now::timestamptz WHERE id = @id;

-- name: DeleteParcel :exec
DELETE FROM parcels WHERE id = @id;

-- name: ListHeldQueue :many
SELECT count(*)::int AS item_count, min(received_at)::timestamptz AS oldest_at
FROM parcels WHERE complex_id = @complex_id AND status = 'held'
HAVING count(*) > 0;

-- name: TransferParcels :exec
UPDATE parcels SET household_id = @successor_id WHERE household_id = @household_id;

-- name: DeleteOldParcels :exec
DELETE FROM parcels WHERE picked_up_at < @cutoff::timestamptz OR parcels.status = 'held' AND EXISTS (
    SELECT FROM households WHERE households.id = parcels.household_id AND households.status = 'ended' AND move_out_date < @cutoff::timestamptz);
