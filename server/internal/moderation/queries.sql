-- name: GetMember :one
SELECT users.id, users.nickname FROM users
WHERE users.id = @id AND EXISTS (
    SELECT FROM memberships WHERE user_id = users.id AND complex_id = @complex_id AND status IN ('verified', 'left'));

-- The no-op update locks an existing case, so concurrent reports are counted one after another.
-- name: UpsertOpenCase :one
INSERT INTO report_cases (complex_id, target_kind, target_id, author_id, created_at)
VALUES (@complex_id, @target_kind, @target_id, @author_id, @now)
ON CONFLICT (complex_id, target_kind, target_id) WHERE resolved_at IS NULL DO UPDATE SET author_id = excluded.author_id
RETURNING id;

-- name: CreateReport :one
INSERT INTO reports (complex_id, case_id, reporter_id, reason, copied_text, copied_photo_urls, created_at)
VALUES (@complex_id, @case_id, @reporter_id::uuid, @reason, @copied_text, coalesce(@copied_photo_urls::text[], '{}'), @now)
ON CONFLICT (case_id, reporter_id) DO NOTHING
RETURNING id;

-- Counts the reporters of a case who took no part in an earlier case about the same target.
-- name: CountNewReporters :one
SELECT count(report.reporter_id)::int FROM reports report
WHERE report.case_id = @case_id AND NOT EXISTS (
    SELECT FROM report_cases earlier_case JOIN reports earlier ON earlier.case_id = earlier_case.id
    WHERE earlier_case.target_id = @target_id AND earlier_case.id <> @case_id AND earlier.reporter_id = report.reporter_id);

-- name: ListOpenCases :many
SELECT sqlc.embed(report_case), author.nickname, author.photo_url,
    EXISTS (SELECT FROM posts WHERE report_case.target_kind = 'post' AND posts.id = report_case.target_id AND status = 'hidden') AS hidden
FROM report_cases report_case
LEFT JOIN users author ON author.id = report_case.author_id
WHERE report_case.complex_id = @complex_id AND report_case.resolved_at IS NULL
    AND (report_case.created_at, report_case.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY report_case.created_at, report_case.id
LIMIT @fetch_count::int;

-- name: ListReports :many
SELECT * FROM reports WHERE case_id = ANY(@case_ids::uuid[]) ORDER BY created_at, id;

-- name: ListCaseQueue :many
SELECT count(*)::int AS item_count, min(created_at)::timestamptz AS oldest_at
FROM report_cases
WHERE complex_id = @complex_id AND resolved_at IS NULL
HAVING count(*) > 0;

-- name: GetCase :one
SELECT * FROM report_cases WHERE complex_id = @complex_id AND id = @id FOR UPDATE;

-- name: ResolveOpenCase :many
WITH resolved AS (
    UPDATE report_cases SET resolved_at = @now::timestamptz
    WHERE report_cases.complex_id = @complex_id AND target_kind = @target_kind AND target_id = @target_id AND resolved_at IS NULL
    RETURNING report_cases.id)
UPDATE reports SET copied_text = '', copied_photo_urls = '{}' WHERE case_id IN (SELECT resolved.id FROM resolved) RETURNING reports.id;

-- name: DeleteResolvedCases :exec
DELETE FROM report_cases WHERE resolved_at < @cutoff::timestamptz;

-- name: CreateBlock :exec
INSERT INTO user_blocks (blocker_id, blocked_id, created_at) VALUES (@blocker_id, @blocked_id, @now) ON CONFLICT DO NOTHING;

-- name: DeleteBlock :exec
DELETE FROM user_blocks WHERE blocker_id = @blocker_id AND blocked_id = @blocked_id;

-- name: ListBlocks :many
SELECT users.id, users.nickname, users.photo_url, block.created_at
FROM user_blocks block JOIN users ON users.id = block.blocked_id
WHERE block.blocker_id = @blocker_id AND (block.created_at, block.blocked_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY block.created_at DESC, block.blocked_id DESC
LIMIT @fetch_count::int;
