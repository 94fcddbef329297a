-- name: GetOfficeHours :one
SELECT office_phone, office_opens_at, office_closes_at, office_weekdays FROM complexes WHERE id = @id;

-- name: ListStaffIDs :many
SELECT user_id FROM memberships
WHERE complex_id = @complex_id AND status = 'verified' AND role = @role AND get_access(role, status, starts_at, ends_at, @now) = @role;

-- name: ListResidentIDs :many
SELECT user_id FROM memberships
WHERE household_id = @household_id::uuid AND get_access(role, status, starts_at, ends_at, @now) = 'resident';

-- name: LockComplexCalls :exec
SELECT pg_advisory_xact_lock(hashtextextended('calls:' || (@complex_id::uuid)::text, 0));

-- name: CreateCall :execrows
INSERT INTO calls (id, complex_id, kind, video, status, unit_id, staff_role, door_id, caller_user_id, caller_endpoint_id,
    caller_seen_at, created_at)
VALUES (@id, @complex_id, @kind, @video, 'ringing', @unit_id, @staff_role, @door_id, @caller_user_id, @caller_endpoint_id, @now, @now)
ON CONFLICT (id) DO NOTHING;

-- name: AddParticipants :many
-- A user who is engaged in another call joins without ringing.
INSERT INTO call_participants (complex_id, call_id, user_id, engaged, created_at)
SELECT @complex_id, @call_id, invited_id, NOT EXISTS (SELECT FROM call_participants WHERE user_id = invited_id AND engaged), @now
FROM unnest(@user_ids::uuid[]) invited_id
RETURNING user_id, engaged;

-- name: ListParticipants :many
SELECT user_id, engaged, declined FROM call_participants WHERE call_id = @call_id;

-- name: LockCall :one
SELECT sqlc.embed(calls), unit.building, unit.number, door.name AS door_name
FROM calls JOIN units unit ON unit.id = calls.unit_id LEFT JOIN doors door ON door.id = calls.door_id
WHERE calls.id = @id
FOR NO KEY UPDATE OF calls;

-- name: ListCalls :many
SELECT sqlc.embed(calls), unit.building, unit.number, door.name AS door_name, participant.declined
FROM call_participants participant
JOIN calls ON calls.id = participant.call_id
JOIN units unit ON unit.id = calls.unit_id
LEFT JOIN doors door ON door.id = calls.door_id
WHERE participant.user_id = @user_id AND participant.complex_id = @complex_id
    AND (participant.created_at, participant.call_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY participant.created_at DESC, participant.call_id DESC
LIMIT @fetch_count::int;

-- name: GetEngagedCall :one
SELECT sqlc.embed(calls), unit.building, unit.number, door.name AS door_name
FROM call_participants participant
JOIN calls ON calls.id = participant.call_id
JOIN units unit ON unit.id = calls.unit_id
LEFT JOIN doors door ON door.id = calls.door_id
WHERE participant.user_id = @user_id AND participant.engaged;

-- name: ListOpenCalls :many
SELECT * FROM calls WHERE ended_at IS NULL;

-- name: ListOpenCallsOfComplex :many
SELECT * FROM calls WHERE ended_at IS NULL AND complex_id = @complex_id;

-- name: AnswerCall :one
UPDATE calls SET status = 'active', callee_user_id = @user_id::uuid, callee_endpoint_id = @endpoint_id::uuid,
    answered_at = @now::timestamptz, callee_seen_at = @now::timestamptz
WHERE id = @id
RETURNING *;

-- name: RecordHeartbeat :exec
UPDATE calls SET
    caller_seen_at = CASE WHEN caller_endpoint_id = @endpoint_id THEN @now::timestamptz ELSE caller_seen_at END,
    callee_seen_at = CASE WHEN callee_endpoint_id = @endpoint_id THEN @now::timestamptz ELSE callee_seen_at END
WHERE id = @id AND ended_at IS NULL;

-- name: FinishCall :one
UPDATE calls SET status = @status, ended_at = @now::timestamptz WHERE id = @id RETURNING *;

-- name: ReleaseParticipants :exec
UPDATE call_participants SET engaged = false WHERE call_id = @call_id AND engaged AND user_id <> ALL(@kept_user_ids::uuid[]);

-- name: RecordDecline :exec
UPDATE call_participants SET engaged = false, declined = true WHERE call_id = @call_id AND user_id = @user_id;

-- name: DeleteUserHistory :exec
DELETE FROM call_participants WHERE user_id = @user_id;

-- name: DeleteCallsBefore :exec
DELETE FROM calls WHERE created_at < @cutoff;
