-- name: ListBroadcasts :many
SELECT * FROM broadcasts
WHERE complex_id = @complex_id AND (send_at, id) < (@after_time::timestamptz, @after_id::uuid)
    AND (audio_url IS NOT NULL OR @access::text = 'manager')
    AND (@access::text <> 'resident' OR cardinality(buildings) = 0 OR @building::text = ANY(buildings))
ORDER BY send_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: GetBroadcast :one
SELECT * FROM broadcasts WHERE complex_id = @complex_id AND id = @id;

-- name: LockBroadcast :one
SELECT * FROM broadcasts WHERE complex_id = @complex_id AND id = @id FOR UPDATE;

-- name: CreateBroadcast :one
INSERT INTO broadcasts (id, complex_id, text, buildings, send_at) VALUES (@id, @complex_id, @text, @buildings, @send_at)
ON CONFLICT DO NOTHING
RETURNING *;

-- name: DeleteBroadcast :exec
DELETE FROM broadcasts WHERE id = @id;

-- name: ListDueBroadcasts :many
SELECT id FROM broadcasts WHERE status IN ('draft', 'synthesising') AND send_at <= @now LIMIT 500;

-- name: StartBroadcast :one
UPDATE broadcasts SET status = 'synthesising'
WHERE id = @id AND (status = 'synthesising' OR (status = 'draft' AND send_at <= @now))
RETURNING *;

-- name: RecordDelivery :one
UPDATE broadcasts SET audio_url = @audio_url::text, notification_id = @notification_id::uuid, send_at = @now
WHERE id = @id
RETURNING *;

-- name: SetStatus :execrows
UPDATE broadcasts SET status = @status WHERE id = @id AND status <> 'sent';

-- name: DeleteOldBroadcasts :many
DELETE FROM broadcasts WHERE send_at < @cutoff AND status IN ('sent', 'failed') RETURNING id;
