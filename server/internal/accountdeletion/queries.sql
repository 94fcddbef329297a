-- name: LockUser :one
SELECT id FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;
