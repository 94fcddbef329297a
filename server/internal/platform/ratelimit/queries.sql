-- name: IncrementCounter :one
INSERT INTO rate_limits AS counter (key, request_count, expires_at)
VALUES (@key, 1, @expires_at)
ON CONFLICT (key) DO UPDATE SET
    request_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.request_count + 1 END,
    expires_at = CASE WHEN counter.expires_at <= @now THEN excluded.expires_at ELSE counter.expires_at END
RETURNING request_count;

-- name: DeleteCounter :exec
DELETE FROM rate_limits WHERE key = @key;

-- name: DeleteExpiredCounters :exec
DELETE FROM rate_limits WHERE expires_at <= @now;
