-- name: CreateStaffInvitation :exec
INSERT INTO invitations (complex_id, code_hash, role, created_by, expires_at, created_at)
VALUES (@complex_id, @code_hash, @role, @created_by, @expires_at, @now);

-- name: ListBuildingHouseholds :many
SELECT household.id, unit.building, unit.number, household.had_members,
    EXISTS (SELECT FROM memberships WHERE household_id = household.id AND memberships.status = 'verified') AS has_members
FROM units unit
JOIN households household ON household.unit_id = unit.id AND household.status = 'current'
WHERE unit.complex_id = @complex_id AND unit.building = @building AND unit.active
ORDER BY get_sort_key(unit.number);

-- name: GetInvitableHousehold :one
SELECT household.id, unit.building, unit.number
FROM households household
JOIN units unit ON unit.id = household.unit_id
WHERE household.complex_id = @complex_id AND household.id = @id AND household.status <> 'ended' AND unit.active;

-- name: ReplaceHouseholdInvitations :exec
INSERT INTO invitations (complex_id, role, household_id, code_hash, expires_at, created_at)
SELECT @complex_id, 'resident', unnest(@household_ids::uuid[]), unnest(@code_hashes::bytea[]), @expires_at, @now
ON CONFLICT (household_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, created_at = excluded.created_at;

-- name: GetInvitation :one
SELECT invitation.id, invitation.complex_id, invitation.role, household.unit_id, household.status AS household_status
FROM invitations invitation
LEFT JOIN households household ON household.id = invitation.household_id
LEFT JOIN units unit ON unit.id = household.unit_id
WHERE invitation.code_hash = @code_hash AND invitation.expires_at > @now
    AND (household.id IS NULL OR (household.status <> 'ended' AND unit.active));

-- name: ConsumeInvitation :execrows
DELETE FROM invitations WHERE code_hash = @code_hash;

-- name: ListStaffMembers :many
SELECT id, role, name, phone FROM memberships
WHERE complex_id = @complex_id AND role <> 'resident' AND status = 'verified'
ORDER BY role DESC, created_at, id;

-- name: ListStaffInvitations :many
SELECT id, role, created_at, expires_at FROM invitations
WHERE complex_id = @complex_id AND role IN ('manager', 'guard') AND expires_at > @now
ORDER BY created_at DESC, id;

-- name: DeleteStaffInvitation :one
DELETE FROM invitations WHERE complex_id = @complex_id AND id = @id AND role <> 'resident' RETURNING role;
