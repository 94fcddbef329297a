-- name: ListLoginSessions :many
SELECT id, device_name, created_at, refreshed_at FROM login_sessions
WHERE user_id = @user_id
ORDER BY id = @current_id DESC, refreshed_at DESC, id
LIMIT 100;

-- name: DeleteOwnLoginSession :execrows
DELETE FROM login_sessions WHERE user_id = @user_id AND id = @id;
