-- name: LockUnit :one
SELECT unit.id, unit.complex_id, unit.building, unit.number, complex.timezone
FROM units unit
JOIN complexes complex ON complex.id = unit.complex_id
WHERE unit.id = @id
FOR NO KEY UPDATE OF unit;

-- name: LockComplex :exec
SELECT id FROM complexes WHERE id = @id FOR NO KEY UPDATE;

-- name: ListDueUnits :many
SELECT household.unit_id
FROM households household
JOIN complexes complex ON complex.id = household.complex_id
WHERE (household.status = 'incoming' OR (household.status = 'current' AND household.move_out_date IS NOT NULL))
    AND CASE household.status WHEN 'incoming' THEN household.move_in_date ELSE household.move_out_date END
        <= timezone(complex.timezone, @now::timestamptz)::date
UNION
SELECT unit_id FROM memberships WHERE status = 'verified' AND ends_at <= @now::timestamptz AND unit_id IS NOT NULL;

-- name: GetHousehold :one
SELECT id, unit_id, status, move_in_date, move_out_date FROM households WHERE complex_id = @complex_id AND id = @id AND status <> 'ended';

-- name: GetUnitHouseholds :one
SELECT occupant.id AS current_id, occupant.move_in_date, occupant.move_out_date,
    incoming.id AS incoming_id, incoming.move_in_date AS incoming_date
FROM households occupant
LEFT JOIN households incoming ON incoming.unit_id = occupant.unit_id AND incoming.status = 'incoming'
WHERE occupant.unit_id = @unit_id AND occupant.status = 'current';

-- name: EndHousehold :exec
WITH revoked AS (DELETE FROM invitations WHERE household_id = @id::uuid)
UPDATE households SET status = 'ended', move_out_date = @move_out_date::date WHERE id = @id::uuid;

-- name: CreateCurrentHousehold :one
INSERT INTO households (complex_id, unit_id, move_in_date, move_out_date)
VALUES (@complex_id, @unit_id, @move_in_date::date, @move_out_date)
RETURNING id;

-- name: CreateIncomingHousehold :exec
INSERT INTO households (complex_id, unit_id, status, move_in_date) VALUES (@complex_id, @unit_id, 'incoming', @move_in_date::date);

-- name: SetMoveInDate :exec
WITH rescheduled AS (UPDATE memberships SET starts_at = @starts_at WHERE household_id = @id::uuid AND status = 'verified')
UPDATE households SET move_in_date = @move_in_date::date WHERE households.id = @id::uuid;

-- name: PromoteHousehold :many
WITH promoted AS (UPDATE households SET status = 'current' WHERE households.id = @id::uuid)
SELECT user_id FROM memberships WHERE household_id = @id::uuid AND status = 'verified';

-- name: SetMoveOutDate :exec
UPDATE households SET move_out_date = @move_out_date WHERE id = @id;

-- A member whose own end precedes both the previous and the new end of the household keeps it.
-- name: RescheduleMembers :exec
UPDATE memberships
SET ends_at = CASE WHEN ends_at = sqlc.narg(previous_ends_at)::timestamptz THEN sqlc.narg(ends_at)::timestamptz
    ELSE least(ends_at, sqlc.narg(ends_at)::timestamptz) END
WHERE household_id = @household_id::uuid AND status = 'verified';

-- name: GetVerifiedMembership :one
SELECT id, role, name, unit_id, household_id FROM memberships WHERE complex_id = @complex_id AND id = @id AND status = 'verified';

-- name: GetVerifiedMembershipOfUser :one
SELECT id, complex_id, unit_id FROM memberships WHERE user_id = @user_id AND status = 'verified';

-- name: ListHouseholdMembershipIDs :many
SELECT id FROM memberships WHERE household_id = @household_id::uuid AND status = 'verified';

-- name: ListDueMembershipIDs :many
SELECT id FROM memberships WHERE unit_id = @unit_id::uuid AND status = 'verified' AND ends_at <= @now::timestamptz;

-- name: SetMembershipEnd :exec
UPDATE memberships SET ends_at = @ends_at WHERE id = @id;

-- The codes that a former member issued or may hold are revoked, so that none lets them back in.
-- name: EndMemberships :many
WITH ended AS (
    UPDATE memberships SET status = 'left', ends_at = least(ends_at, @now::timestamptz)
    WHERE id = ANY(@ids::uuid[]) AND status = 'verified'
    RETURNING complex_id, household_id, user_id
), marked AS (
    UPDATE households SET had_members = true WHERE id IN (SELECT household_id FROM ended)
), revoked AS (
    DELETE FROM invitations
    WHERE created_by = ANY (ARRAY(SELECT user_id FROM ended)) OR invitations.household_id = ANY (ARRAY(SELECT household_id FROM ended))
)
SELECT complex_id, household_id, user_id FROM ended;

-- name: IsLastManager :one
SELECT coalesce(bool_and(id = @id), false)::boolean FROM memberships WHERE complex_id = @complex_id AND role = 'manager' AND status = 'verified';

-- name: TransferMembers :many
UPDATE memberships
SET unit_id = @unit_id::uuid, household_id = @successor_id::uuid, ends_at = nullif(ends_at, sqlc.narg(household_ends_at)::timestamptz)
WHERE household_id = @household_id::uuid AND status = 'verified'
RETURNING user_id;
