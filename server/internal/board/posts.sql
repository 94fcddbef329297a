-- name: ListPosts :many
SELECT sqlc.embed(post), author.nickname, author.photo_url,
    EXISTS (SELECT FROM post_likes WHERE post_id = post.id AND post_likes.user_id = @viewer_id) AS liked,
    (SELECT count(*) FROM post_likes WHERE post_id = post.id)::int AS like_count,
    (SELECT count(*) FROM comments WHERE post_id = post.id AND NOT EXISTS (
        SELECT FROM user_blocks WHERE blocker_id = @viewer_id AND blocked_id = comments.author_id))::int AS comment_count
FROM posts post
LEFT JOIN users author ON author.id = post.author_id
WHERE post.complex_id = @complex_id AND post.status = 'visible'
    AND (post.created_at, post.id) < (@after_time::timestamptz, @after_id::uuid)
    AND (sqlc.narg(topic)::text IS NULL OR post.topic = sqlc.narg(topic))
    AND (@search::text = '' OR strpos(lower(post.text), lower(@search)) > 0)
    AND (NOT @uses_search_index::boolean OR get_bigrams(post.text) @> get_bigrams(@search))
    AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = @viewer_id AND blocked_id = post.author_id)
ORDER BY post.created_at DESC, post.id DESC
LIMIT @fetch_count::int;

-- The planner treats the bigrams of a term as independent, so it takes a frequent long term for a rare one.
-- A term is rare when fewer than 5 of the latest 500 posts contain it.
-- name: IsRareTerm :one
SELECT count(*) < 5 FROM (
    SELECT text FROM posts WHERE complex_id = @complex_id AND status = 'visible' ORDER BY created_at DESC, id DESC LIMIT 500) latest
WHERE strpos(lower(latest.text), lower(@search::text)) > 0;

-- name: GetPost :one
SELECT sqlc.embed(post), author.nickname, author.photo_url,
    EXISTS (SELECT FROM post_likes WHERE post_id = post.id AND post_likes.user_id = @viewer_id) AS liked,
    (SELECT count(*) FROM post_likes WHERE post_id = post.id)::int AS like_count,
    (SELECT count(*) FROM comments WHERE post_id = post.id AND NOT EXISTS (
        SELECT FROM user_blocks WHERE blocker_id = @viewer_id AND blocked_id = comments.author_id))::int AS comment_count
FROM posts post
LEFT JOIN users author ON author.id = post.author_id
WHERE post.complex_id = @complex_id AND post.id = @id AND (post.status = 'visible' OR post.author_id = @viewer_id)
    AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = @viewer_id AND blocked_id = post.author_id);

-- The lock keeps the post from being deleted while a like, comment or report is added.
-- name: LockVisiblePost :one
SELECT * FROM posts
WHERE complex_id = @complex_id AND id = @id AND status = 'visible'
    AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = @viewer_id AND blocked_id = posts.author_id)
FOR KEY SHARE;

-- name: UpsertPost :one
INSERT INTO posts (id, complex_id, author_id, is_official, topic, text, photo_urls, created_at)
VALUES (@id, @complex_id, @author_id::uuid, @is_official, @topic, @text, @photo_urls, @now)
ON CONFLICT (id) DO UPDATE SET topic = excluded.topic, text = excluded.text, photo_urls = excluded.photo_urls,
    edited = posts.edited OR posts.text <> excluded.text
WHERE posts.complex_id = excluded.complex_id AND posts.author_id = excluded.author_id AND posts.status = 'visible'
    AND (posts.text = excluded.text OR posts.created_at >= @correction_cutoff)
RETURNING *;

-- name: UpdatePost :one
UPDATE posts SET topic = @topic, text = @text, photo_urls = @photo_urls, edited = true
WHERE complex_id = @complex_id AND id = @id AND author_id = @author_id::uuid AND status = 'visible'
RETURNING *;

-- name: DeletePost :one
DELETE FROM posts WHERE complex_id = @complex_id AND id = @id AND author_id = @author_id::uuid RETURNING *;

-- name: DeletePostsOfAuthor :many
DELETE FROM posts WHERE author_id = @author_id::uuid RETURNING *;

-- name: DeleteRemovedPosts :many
DELETE FROM posts WHERE removed_at < @cutoff::timestamptz RETURNING *;

-- name: ChangePostStatus :one
UPDATE posts SET status = @status, removal_reason = @removal_reason, removed_at = @removed_at
WHERE complex_id = @complex_id AND id = @id AND status = ANY(@previous_statuses::text[])
RETURNING *;

-- name: CreateLike :exec
INSERT INTO post_likes (complex_id, post_id, user_id) VALUES (@complex_id, @post_id, @user_id) ON CONFLICT DO NOTHING;

-- name: DeleteLike :exec
DELETE FROM post_likes WHERE post_id = @post_id AND user_id = @user_id;
