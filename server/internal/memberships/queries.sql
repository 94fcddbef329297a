-- name: CreateMembership :one
INSERT INTO memberships (complex_id, user_id, role, status, unit_id, name, phone, declared_relation, declared_move_in_date, created_at)
VALUES (@complex_id, @user_id, @role, @status, @unit_id, @name, @phone, @declared_relation, @declared_move_in_date, @now)
RETURNING id;

-- name: DeleteRequest :many
DELETE FROM memberships WHERE user_id = @user_id AND status = ANY(@statuses::text[]) AND status <> 'verified'
RETURNING complex_id;

-- name: ListMemberKeys :many
SELECT membership.id, membership.created_at
FROM memberships membership
JOIN units unit ON unit.id = membership.unit_id
WHERE membership.complex_id = @complex_id AND membership.status = @status
    AND (NOT @only_unconfirmed::boolean OR membership.relation IS NULL)
    AND (membership.created_at, membership.id) > (@after_time::timestamptz, @after_id::uuid)
    AND (sqlc.narg(pattern)::text IS NULL OR membership.name ILIKE sqlc.narg(pattern) OR membership.phone LIKE sqlc.narg(pattern)
        OR translate(membership.phone, '- ', '') LIKE sqlc.narg(pattern)
        OR unit.building || '-' || unit.number ILIKE sqlc.narg(address_pattern)::text)
ORDER BY membership.created_at, membership.id
LIMIT @fetch_count::int;

-- name: ListMembersByID :many
SELECT membership.id, membership.user_id, membership.status, membership.name, membership.phone, membership.rejection_reason,
    coalesce(membership.relation, membership.declared_relation)::text AS relation,
    (membership.relation IS NOT NULL)::boolean AS relation_confirmed,
    membership.declared_move_in_date, membership.starts_at, membership.ends_at, membership.created_at,
    unit.id AS unit_id, unit.building, unit.number, unit.active AS unit_active,
    ARRAY(SELECT occupant.name FROM memberships occupant WHERE occupant.unit_id = unit.id AND occupant.status = 'verified'
        ORDER BY occupant.created_at, occupant.id)::text[] AS occupant_names,
    EXISTS (SELECT FROM households household WHERE household.unit_id = unit.id
        AND (household.status = 'incoming' OR (household.status = 'current' AND household.had_members))) AS has_household_records
FROM memberships membership
JOIN units unit ON unit.id = membership.unit_id
WHERE membership.complex_id = @complex_id AND membership.id = ANY(@ids::uuid[])
ORDER BY membership.created_at, membership.id;

-- name: CountMembers :one
SELECT count(*) FILTER (WHERE status = 'pending')::int AS pending,
    count(*) FILTER (WHERE status = 'verified')::int AS verified,
    count(*) FILTER (WHERE status = 'verified' AND relation IS NULL)::int AS unconfirmed,
    count(*) FILTER (WHERE status = 'rejected')::int AS rejected,
    count(*) FILTER (WHERE status = 'left')::int AS left_count
FROM memberships
WHERE complex_id = @complex_id AND role = 'resident';

-- name: GetUnitHousehold :one
SELECT household.id, household.complex_id, household.move_in_date, household.move_out_date, complex.timezone
FROM households household
JOIN complexes complex ON complex.id = household.complex_id
WHERE household.unit_id = @unit_id AND household.status = @status;

-- name: AdmitMember :execrows
UPDATE memberships
SET status = 'verified', household_id = @household_id::uuid, relation = @relation, starts_at = @starts_at, ends_at = @ends_at,
    decided_by = @decided_by, decided_at = @now::timestamptz
WHERE id = @id AND status = 'pending';

-- name: RejectRequest :execrows
UPDATE memberships
SET status = 'rejected', rejection_reason = @reason::text, decided_by = @decided_by::uuid, decided_at = @now::timestamptz
WHERE id = @id AND status = 'pending';

-- A null relation confirms the declared one.
-- name: ConfirmRelations :many
UPDATE memberships membership
SET relation = coalesce(sqlc.narg(relation)::text, membership.relation, membership.declared_relation)
FROM units unit
WHERE unit.id = membership.unit_id AND membership.complex_id = @complex_id AND membership.id = ANY(@ids::uuid[])
    AND membership.status = 'verified'
RETURNING membership.name, membership.household_id, unit.building, unit.number;

-- name: ListPendingQueue :many
SELECT count(*)::int AS item_count, min(created_at)::timestamptz AS oldest_at
FROM memberships
WHERE complex_id = @complex_id AND status = 'pending'
HAVING count(*) > 0;

-- name: DeleteExpired :exec
WITH expired AS (DELETE FROM invitations WHERE expires_at <= @now)
DELETE FROM memberships
WHERE (status = 'rejected' AND decided_at <= @rejection_cutoff::timestamptz) OR (status = 'left' AND ends_at <= @end_cutoff::timestamptz);
