-- name: CreateFile :exec
INSERT INTO media_files (name, url, uploader_id, created_at) VALUES (@name, @url, @uploader_id, @now);

-- name: GetFile :one
SELECT file.uploader_id, file.owner_id, file.audiences, membership.complex_id AS owner_complex_id
FROM media_files file
LEFT JOIN memberships membership ON membership.user_id = file.owner_id AND membership.status <> 'left'
WHERE file.name = @name;

-- name: AttachFiles :many
UPDATE media_files SET owner_kind = @owner_kind::text, owner_id = @owner_id::uuid, audiences = @audiences
WHERE url = ANY(@urls::text[]) AND (
    (owner_kind = @owner_kind::text AND owner_id = @owner_id::uuid)
    OR (owner_id IS NULL AND uploader_id IS NOT DISTINCT FROM sqlc.narg(uploader_id)::uuid))
RETURNING url;

-- name: DetachFiles :exec
UPDATE media_files SET owner_kind = NULL, owner_id = NULL, audiences = '[]'
WHERE owner_kind = @owner_kind::text AND owner_id = @owner_id::uuid AND url <> ALL(coalesce(@kept_urls::text[], '{}'));

-- name: DetachUserFiles :exec
UPDATE media_files SET owner_kind = NULL, owner_id = NULL, audiences = '[]' WHERE owner_id = @user_id::uuid;

-- name: DeleteUnattachedFiles :many
DELETE FROM media_files
WHERE name IN (
    SELECT expired.name FROM media_files expired
    WHERE expired.owner_id IS NULL AND expired.created_at < @cutoff
    LIMIT @batch_size::int FOR UPDATE SKIP LOCKED)
RETURNING name;
