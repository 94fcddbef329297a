-- name: CreateEntry :exec
INSERT INTO audit_entries (complex_id, actor_id, actor_name, action, subject, created_at)
SELECT complex_id, user_id, name, @action, @subject, @now
FROM memberships
WHERE memberships.id = @membership_id;
