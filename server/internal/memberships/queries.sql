-- name: CreateMembership :exec
INSERT INTO memberships (complex_id, user_id, role, status, unit_id, name, phone, created_at)
VALUES (@complex_id, @user_id, @role, @status, @unit_id, @name, @phone, @now);

-- name: DeleteRequest :execrows
DELETE FROM memberships WHERE user_id = @user_id AND status = ANY(@statuses::text[]) AND status <> 'verified';

-- name: ListMembers :many
SELECT membership.id, membership.status, membership.name, membership.phone, membership.rejection_reason,
    membership.created_at, unit.building, unit.number
FROM memberships membership
JOIN units unit ON unit.id = membership.unit_id
WHERE membership.complex_id = @complex_id AND membership.status = @status
    AND (membership.created_at, membership.id) > (@after_time::timestamptz, @after_id::uuid)
    AND (sqlc.narg(pattern)::text IS NULL OR membership.name ILIKE sqlc.narg(pattern)
        OR unit.building || '-' || unit.number ILIKE sqlc.narg(pattern))
ORDER BY membership.created_at, membership.id
LIMIT @fetch_count::int;

-- name: LockMembership :one
SELECT membership.status, membership.user_id, unit.building, unit.number, household.id AS household_id
FROM memberships membership
JOIN units unit ON unit.id = membership.unit_id
JOIN households household ON household.unit_id = unit.id AND household.status = 'current'
WHERE membership.complex_id = @complex_id AND membership.id = @id
FOR UPDATE OF membership;

-- name: DecideMembership :exec
UPDATE memberships
SET status = @status, household_id = @household_id, rejection_reason = @rejection_reason,
    decided_by = @decided_by::uuid, decided_at = @now::timestamptz
WHERE id = @id;

-- name: ListPendingQueue :many
SELECT count(*)::int AS item_count, min(created_at)::timestamptz AS oldest_at
FROM memberships
WHERE complex_id = @complex_id AND status = 'pending'
HAVING count(*) > 0;

-- name: CreateInvitation :exec
INSERT INTO invitations (complex_id, code_hash, role, expires_at, created_at)
VALUES (@complex_id, @code_hash, @role, @expires_at, @now);

-- name: ConsumeInvitation :one
DELETE FROM invitations WHERE code_hash = @code_hash AND expires_at > @now
RETURNING complex_id, role;
