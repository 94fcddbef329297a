-- Serialises the publications and withdrawals of one complex.
-- name: LockComplexFees :exec
SELECT pg_advisory_xact_lock(hashtextextended('fees:' || @complex_id::uuid, 0));

-- name: GetRevision :one
SELECT * FROM fee_revisions WHERE complex_id = @complex_id AND id = @id;

-- name: CreateRevision :one
WITH created_month AS (INSERT INTO fee_months (complex_id, month) VALUES (@complex_id, @month) ON CONFLICT DO NOTHING)
INSERT INTO fee_revisions (id, complex_id, month, number, due_date, reason, file_name, labels, added_count, corrected_count, published_at)
VALUES (@id, @complex_id, @month, @number, @due_date, @reason, @file_name, @labels, @added_count, @corrected_count, @now)
RETURNING *;

-- name: DeleteStatements :exec
DELETE FROM fee_statements WHERE complex_id = @complex_id AND month = @month AND unit_id = ANY(@unit_ids::uuid[]);

-- name: CreateStatements :copyfrom
INSERT INTO fee_statements (complex_id, unit_id, month, revision_id, amounts, total, arrears, amount_due, repair_reserve, corrected)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: DeleteAreaAverages :exec
DELETE FROM fee_area_averages WHERE complex_id = @complex_id AND month = @month;

-- round(numeric) rounds half away from zero.
-- name: SummarizeMonth :exec
WITH totals AS (
    SELECT statement.total, (SELECT unit.area FROM units unit WHERE unit.id = statement.unit_id) AS area
    FROM fee_revisions revision
    JOIN fee_statements statement ON statement.revision_id = revision.id
    WHERE revision.complex_id = @complex_id::uuid AND revision.month = @month::date
), averages AS (
    INSERT INTO fee_area_averages (complex_id, month, area, average)
    SELECT @complex_id::uuid, @month::date, totals.area, round(avg(totals.total)) FROM totals WHERE totals.area IS NOT NULL
    GROUP BY totals.area HAVING count(*) >= @min_household_count::int
)
UPDATE fee_months SET household_count = (SELECT count(*) FROM totals), total = (SELECT sum(totals.total) FROM totals)
WHERE fee_months.complex_id = @complex_id::uuid AND fee_months.month = @month::date;

-- name: ListRecipientHouseholds :many
SELECT household_id FROM household_fee_months
WHERE complex_id = @complex_id AND month = @month AND unit_id = ANY(@unit_ids::uuid[]) AND NOT is_move_out_month;

-- name: ListMonths :many
SELECT * FROM fee_months
WHERE complex_id = @complex_id AND month < @before_month::date AND month = coalesce(sqlc.narg(month)::date, month)
ORDER BY month DESC
LIMIT @fetch_count::int;

-- name: ListRevisions :many
SELECT * FROM fee_revisions WHERE complex_id = @complex_id AND month = ANY(@months::date[]) ORDER BY number DESC;

-- name: DeleteMonth :execrows
DELETE FROM fee_months WHERE complex_id = @complex_id AND month = @month;

-- name: DeleteExpiredMonths :exec
DELETE FROM fee_months WHERE month < @oldest_month;
