-- name: ListComments :many
SELECT sqlc.embed(comments), author.nickname, author.photo_url
FROM comments
LEFT JOIN users author ON author.id = comments.author_id
WHERE comments.post_id = @post_id AND (comments.created_at, comments.id) > (@after_time::timestamptz, @after_id::uuid)
    AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = @viewer_id AND blocked_id = comments.author_id)
ORDER BY comments.created_at, comments.id
LIMIT @fetch_count::int;

-- name: GetComment :one
SELECT * FROM comments WHERE complex_id = @complex_id AND id = @id;

-- name: CreateComment :execrows
INSERT INTO comments (id, complex_id, post_id, author_id, is_official, text, created_at)
VALUES (@id, @complex_id, @post_id, @author_id::uuid, @is_official, @text, @now)
ON CONFLICT (id) DO NOTHING;

-- name: GetOwnCommentText :one
SELECT text FROM comments WHERE id = @id AND post_id = @post_id AND author_id = @author_id::uuid;

-- name: UpdateComment :one
UPDATE comments SET text = @text, edited = true
WHERE complex_id = @complex_id AND id = @id AND author_id = @author_id::uuid
RETURNING id;

-- A NULL author_id matches every author.
-- name: DeleteComment :one
DELETE FROM comments
WHERE complex_id = @complex_id AND id = @id AND (sqlc.narg(author_id)::uuid IS NULL OR author_id = sqlc.narg(author_id))
RETURNING *;

-- name: DeleteCommentsOfAuthor :many
DELETE FROM comments WHERE author_id = @author_id::uuid RETURNING *;

-- name: IsBlocked :one
SELECT EXISTS (SELECT FROM user_blocks WHERE blocker_id = @blocker_id AND blocked_id = @blocked_id);
