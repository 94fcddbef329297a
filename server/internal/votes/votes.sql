-- name: ListVotes :many
SELECT sqlc.embed(vote), voter.id AS voter_id, voter.channel, membership.relation,
    coalesce(vote.ballot_count, (SELECT count(other.channel) FROM vote_voters other WHERE other.vote_id = vote.id))::int AS current_ballot_count
FROM votes vote
JOIN memberships membership ON membership.id = @membership_id
LEFT JOIN vote_voters voter
    ON voter.vote_id = vote.id AND voter.voter_key = CASE vote.scope WHEN 'member' THEN membership.id ELSE membership.household_id END
WHERE vote.complex_id = @complex_id AND (vote.closes_at, vote.id) < (@after_time::timestamptz, @after_id::uuid)
    AND sqlc.arg(phase)::text = CASE
        WHEN vote.status IN ('draft', 'scheduled') THEN 'preparing'
        WHEN vote.status = 'open' AND vote.closes_at > @now::timestamptz THEN 'open'
        ELSE 'closed'
    END
ORDER BY vote.closes_at DESC, vote.id DESC
LIMIT @fetch_count::int;

-- name: GetVote :one
SELECT * FROM votes WHERE complex_id = @complex_id AND id = @id;

-- name: LockVote :one
SELECT * FROM votes WHERE id = @id FOR UPDATE;

-- name: CreateVote :one
INSERT INTO votes (complex_id, title, description, attachment_urls, options, scope, buildings, threshold, opens_at, closes_at)
VALUES (@complex_id, @title, @description, @attachment_urls, @options, @scope, @buildings, @threshold, @opens_at, @closes_at)
RETURNING *;

-- name: UpdateVote :one
UPDATE votes
SET title = @title, description = @description, attachment_urls = @attachment_urls, options = @options, scope = @scope,
    buildings = @buildings, threshold = @threshold, opens_at = @opens_at, closes_at = @closes_at
WHERE id = @id
RETURNING *;

-- name: DeleteVote :exec
DELETE FROM votes WHERE id = @id;

-- name: SetStatus :exec
UPDATE votes SET status = @status WHERE id = @id;

-- name: ListDueVotes :many
SELECT id FROM votes
WHERE status IN ('scheduled', 'open')
    AND CASE status WHEN 'scheduled' THEN opens_at ELSE least(remind_at, closes_at) END <= sqlc.arg(now)::timestamptz;

-- name: OpenVote :exec
UPDATE votes SET status = 'open', opens_at = @opens_at, eligible_count = @eligible_count, remind_at = @remind_at WHERE id = @id;

-- name: ClearReminder :exec
UPDATE votes SET remind_at = NULL WHERE id = @id;

-- name: StoreTally :exec
UPDATE votes
SET status = 'counting', remind_at = NULL, closed_at = @closed_at, closed_by_name = @closed_by_name,
    ballot_count = @ballot_count::int, app_counts = @app_counts::int[]
WHERE id = @id;

-- name: StorePaperCount :exec
UPDATE votes
SET paper_counts = @paper_counts::int[], invalid_count = @invalid_count, counted_by = @counted_by, counted_by_name = @counted_by_name
WHERE id = @id;

-- name: ReleaseResult :exec
UPDATE votes SET status = 'closed', released_at = @released_at, confirmed_by_name = @confirmed_by_name WHERE id = @id;

-- name: GetMemberName :one
SELECT name FROM memberships WHERE id = @id;

-- name: HasOtherManager :one
SELECT EXISTS (
    SELECT FROM memberships
    WHERE complex_id = @complex_id AND status = 'verified' AND user_id <> @user_id
        AND get_access(role, status, starts_at, ends_at, @now) = 'manager');

-- name: DeleteOldVotes :many
DELETE FROM votes WHERE released_at < @cutoff::timestamptz RETURNING id;

-- name: ListDeadlines :many
-- A vote that was closed early has no deadline any more.
SELECT id, title, closes_at FROM votes
WHERE complex_id = @complex_id AND closes_at >= @start_time AND closes_at < @end_time
    AND status <> 'draft' AND coalesce(closed_at, closes_at) = closes_at
    AND (@is_manager::boolean OR status <> 'scheduled' AND (buildings = '{}' OR @building::text = ANY(buildings)))
ORDER BY closes_at;

-- name: ListCountingQueue :many
SELECT count(*)::int AS item_count, min(closed_at)::timestamptz AS oldest_at
FROM votes WHERE complex_id = @complex_id AND status = 'counting'
HAVING count(*) > 0;
