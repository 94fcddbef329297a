-- name: ListDocuments :many
SELECT * FROM documents
WHERE complex_id = @complex_id AND (published_at, id) < (@after_time::timestamptz, @after_id::uuid)
    AND (sqlc.narg(category)::text IS NULL OR category = sqlc.narg(category))
    AND (sqlc.narg(pattern)::text IS NULL OR title ILIKE sqlc.narg(pattern))
ORDER BY published_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: GetDocument :one
SELECT * FROM documents WHERE complex_id = @complex_id AND id = @id;

-- name: CreateDocument :one
INSERT INTO documents (complex_id, category, title, file_url, published_at)
VALUES (@complex_id, @category, @title, @file_url, @now)
RETURNING *;

-- name: UpdateDocument :one
UPDATE documents SET category = @category, title = @title, file_url = @file_url
WHERE complex_id = @complex_id AND id = @id
RETURNING *;

-- name: DeleteDocument :one
DELETE FROM documents WHERE complex_id = @complex_id AND id = @id RETURNING *;
