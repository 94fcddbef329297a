-- name: GetPass :one
SELECT sqlc.embed(pass), unit.building, unit.number,
    get_pass_status(pass, @now)::text AS status, is_overstaying(pass, @now)::boolean AS overstaying
FROM visitor_passes pass
JOIN households household ON household.id = pass.household_id
JOIN units unit ON unit.id = household.unit_id
WHERE pass.complex_id = @complex_id AND pass.id = @id AND (@is_staff::boolean OR pass.household_id = @household_id);

-- Only an unexpired pass can be open, which bounds the first branch. The second reads one page from its index.
-- name: ListHouseholdPasses :many
SELECT sqlc.embed(pass), unit.building, unit.number, get_pass_status(pass, @now)::text AS status, false AS overstaying
FROM (
    SELECT candidate.id, true AS is_open FROM visitor_passes candidate
    WHERE candidate.household_id = @household_id::uuid AND candidate.ends_at > @now::timestamptz
        AND get_pass_status(candidate, @now) = ANY(@open_statuses::text[])
    UNION ALL
    (SELECT finished.id, false FROM visitor_passes finished
    WHERE @includes_finished::boolean AND finished.household_id = @household_id::uuid
        AND get_pass_status(finished, @now) NOT IN ('inside', 'scheduled')
        AND (coalesce(finished.entry_at, finished.created_at), finished.id) < (@finished_after_time::timestamptz, @after_id::uuid)
    ORDER BY coalesce(finished.entry_at, finished.created_at) DESC, finished.id DESC
    LIMIT @fetch_count::int)
) listed
JOIN visitor_passes pass ON pass.id = listed.id
JOIN households household ON household.id = @household_id::uuid
JOIN units unit ON unit.id = household.unit_id
WHERE (listed.is_open, coalesce(pass.entry_at, pass.created_at), pass.id) < (@after_flag::boolean, @after_time::timestamptz, @after_id::uuid)
ORDER BY listed.is_open DESC, coalesce(pass.entry_at, pass.created_at) DESC, pass.id DESC
LIMIT @fetch_count::int;

-- name: ListComplexPasses :many
SELECT sqlc.embed(pass), unit.building, unit.number,
    get_pass_status(pass, @now)::text AS status, is_overstaying(pass, @now)::boolean AS overstaying
FROM visitor_passes pass
JOIN households household ON household.id = pass.household_id
JOIN units unit ON unit.id = household.unit_id
WHERE pass.complex_id = @complex_id
    AND (is_pass_valid(pass, @now) AND get_pass_status(pass, @now) = ANY(@statuses::text[])
        OR is_overstaying(pass, @now) AND @includes_overstays::boolean)
    AND (is_overstaying(pass, @now), coalesce(pass.entry_at, pass.created_at), pass.id)
        < (@after_flag::boolean, @after_time::timestamptz, @after_id::uuid)
ORDER BY is_overstaying(pass, @now) DESC, coalesce(pass.entry_at, pass.created_at) DESC, pass.id DESC
LIMIT @fetch_count::int;

-- name: ListPlatePasses :many
SELECT sqlc.embed(pass), unit.building, unit.number,
    get_pass_status(pass, @now)::text AS status, is_overstaying(pass, @now)::boolean AS overstaying
FROM visitor_passes pass
JOIN households household ON household.id = pass.household_id
JOIN units unit ON unit.id = household.unit_id
WHERE pass.complex_id = @complex_id AND pass.plate = @plate AND (is_pass_valid(pass, @now) OR is_overstaying(pass, @now))
ORDER BY pass.created_at DESC;

-- Passes past their end are counted from the index alone, all as expired: the filters do not tell that from done.
-- name: CountHouseholdPasses :many
SELECT get_pass_status(pass, @now)::text AS status, count(*)::int AS pass_count
FROM visitor_passes pass WHERE pass.household_id = @household_id::uuid AND pass.ends_at > @now::timestamptz GROUP BY 1
UNION ALL
SELECT 'expired', count(*)::int FROM visitor_passes ended WHERE ended.household_id = @household_id::uuid AND ended.ends_at <= @now::timestamptz;

-- name: CountValidPasses :many
SELECT get_pass_status(pass, @now)::text AS status, count(*)::int AS pass_count
FROM visitor_passes pass WHERE pass.complex_id = @complex_id AND is_pass_valid(pass, @now) GROUP BY 1;

-- name: CountOverstays :one
SELECT count(*)::int FROM visitor_passes pass WHERE pass.complex_id = @complex_id AND is_overstaying(pass, @now);

-- The bound on ends_at is for the index, with a margin that covers any two time zones.
-- name: CountPassesInMonth :one
SELECT count(*)::int FROM visitor_passes
WHERE household_id = @household_id AND NOT unannounced AND ends_at > sqlc.arg(month)::date - 2
    AND visit_date < @next_month::date AND coalesce(repeat_until, visit_date) >= @month::date;

-- name: ListRecentVisitors :many
SELECT plate, memo, nights FROM (
    SELECT DISTINCT ON (plate) plate, memo, coalesce(nights, 1)::int AS nights, ends_at
    FROM visitor_passes WHERE household_id = @household_id AND ends_at > @earliest_end::timestamptz
    ORDER BY plate, ends_at DESC
) latest
WHERE ends_at <= @now::timestamptz
ORDER BY ends_at DESC
LIMIT 3;

-- name: HasEqualPass :one
SELECT EXISTS (
    SELECT FROM visitor_passes pass
    JOIN visitor_passes other ON other.household_id = pass.household_id AND other.id <> pass.id
    WHERE pass.id = @id
        AND (other.plate, other.visit_date, other.ends_at, other.weekdays) = (pass.plate, pass.visit_date, pass.ends_at, pass.weekdays));

-- An existing pass is replaced only before its first gate event and its expiry.
-- name: SavePass :execrows
INSERT INTO visitor_passes (id, complex_id, household_id, plate, memo, visit_date, nights, weekdays, repeat_until,
    unannounced, timezone, starts_at, ends_at, created_at)
VALUES (@id, @complex_id, @household_id, @plate, @memo, @visit_date, @nights, @weekdays, @repeat_until,
    @unannounced, @timezone, @starts_at, @ends_at, @now)
ON CONFLICT (id) DO UPDATE SET plate = excluded.plate, memo = excluded.memo, visit_date = excluded.visit_date,
    nights = excluded.nights, weekdays = excluded.weekdays, repeat_until = excluded.repeat_until,
    starts_at = excluded.starts_at, ends_at = excluded.ends_at
WHERE visitor_passes.due_at IS NULL AND visitor_passes.ends_at > excluded.created_at;

-- name: LockPass :one
SELECT * FROM visitor_passes WHERE household_id = @household_id AND id = @id FOR UPDATE;

-- name: LockUnexpiredPlatePasses :many
SELECT * FROM visitor_passes WHERE complex_id = @complex_id AND plate = @plate AND ends_at > @now ORDER BY id FOR UPDATE;

-- name: LockUnexpiredHouseholdPasses :many
SELECT * FROM visitor_passes WHERE household_id = @household_id AND ends_at > @now ORDER BY id FOR UPDATE;

-- name: DeletePass :exec
DELETE FROM visitor_passes WHERE id = @id;

-- name: ShortenPass :exec
UPDATE visitor_passes SET ends_at = @ends_at, due_at = least(due_at, @ends_at),
    repeat_until = CASE WHEN repeat_until IS NOT NULL THEN least(repeat_until, @last_date::date) END
WHERE id = @id;

-- name: LockPassesAffectedByEvent :many
SELECT sqlc.embed(pass), is_pass_valid(pass, @occurred_at)::boolean AS is_valid
FROM visitor_passes pass
WHERE pass.complex_id = @complex_id AND pass.plate = @plate AND (is_pass_valid(pass, @occurred_at) OR pass.awaits_exit)
ORDER BY pass.id
FOR UPDATE;

-- An exit sorts after an entry with the same timestamp.
-- name: ListPassEvents :many
SELECT event.direction, event.occurred_at, is_pass_valid(pass, event.occurred_at)::boolean AS is_valid
FROM visitor_passes pass
JOIN gate_events event ON event.complex_id = pass.complex_id AND event.plate = pass.plate AND event.occurred_at >= pass.starts_at
WHERE pass.id = @id
ORDER BY event.occurred_at, event.direction;

-- name: UpdateVisit :exec
UPDATE visitor_passes SET entry_at = @entry_at, exit_at = @exit_at, due_at = @due_at, awaits_exit = @awaits_exit WHERE id = @id;
