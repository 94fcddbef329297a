-- name: CreateFile :exec
INSERT INTO media_files (name, url, uploader_id, created_at) VALUES (@name, @url, @uploader_id, @now);

-- name: ListGrants :many
-- An unattached file has one row, without an owner.
SELECT file.uploader_id, attachment.owner_id, attachment.audiences, membership.complex_id AS owner_complex_id
FROM media_files file
LEFT JOIN media_attachments attachment USING (url)
LEFT JOIN memberships membership ON membership.user_id = attachment.owner_id AND membership.status <> 'left'
WHERE file.name = @name;

-- name: DeleteAttachments :many
DELETE FROM media_attachments WHERE owner_id = @owner_id AND owner_kind = @owner_kind RETURNING url;

-- name: ListOwnerKinds :many
SELECT DISTINCT owner_kind FROM media_attachments WHERE owner_id = @owner_id;

-- name: LockFiles :many
SELECT url, uploader_id, attached FROM media_files WHERE url = ANY(@urls::text[]) ORDER BY url FOR UPDATE;

-- name: CreateAttachments :exec
INSERT INTO media_attachments (owner_id, owner_kind, url, audiences)
SELECT @owner_id, @owner_kind, unnest(@urls::text[]), @audiences
ON CONFLICT (owner_id, owner_kind, url) DO UPDATE SET audiences = excluded.audiences;

-- name: RefreshAttachedFlags :exec
UPDATE media_files file SET attached = EXISTS (SELECT FROM media_attachments attachment WHERE attachment.url = file.url)
WHERE file.url = ANY(@urls::text[]);

-- name: DeleteUnattachedFiles :many
DELETE FROM media_files
WHERE name IN (
    SELECT expired.name FROM media_files expired
    WHERE NOT expired.attached AND expired.created_at < @cutoff
    LIMIT @batch_size::int FOR UPDATE SKIP LOCKED)
RETURNING name;
