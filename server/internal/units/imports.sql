-- name: CreateImport :one
INSERT INTO unit_imports (complex_id, file_name, unit_rows, error_count, created_at)
VALUES (@complex_id, @file_name, @unit_rows, @error_count, @now)
RETURNING id;

-- name: ListAddresses :many
SELECT building, number FROM units WHERE complex_id = @complex_id;

-- name: LockComplex :exec
SELECT id FROM complexes WHERE id = @id FOR NO KEY UPDATE;

-- name: LockImport :one
SELECT file_name, error_count, applied FROM unit_imports
WHERE complex_id = @complex_id AND id = @id AND created_at > @cutoff
FOR UPDATE;

-- Rows are matched through unique indexes and full joins, which PostgreSQL never runs as a nested loop.
-- The cost therefore stays linear, although the planner cannot estimate the length of unit_rows.
-- name: UpsertImportedUnits :one
WITH imported AS (
    SELECT item->>'building' AS building, item->>'number' AS number, (item->>'floor')::int AS floor,
        coalesce((item->>'isFloorDerived')::boolean, false) AS is_floor_derived, (item->>'lineNumber')::int AS line_number,
        (item->>'area')::float8 AS area, (item->>'moveInDate')::date AS move_in_date
    FROM unit_imports, jsonb_array_elements(unit_rows) item
    WHERE unit_imports.id = @id::uuid
), existing AS (
    SELECT id, building, number, floor FROM units WHERE units.complex_id = @complex_id::uuid
), matched AS MATERIALIZED (
    SELECT coalesce(existing.id, gen_random_uuid()) AS unit_id, existing.id IS NULL AS is_new, imported.building, imported.number,
        CASE WHEN imported.is_floor_derived AND existing.id IS NOT NULL THEN existing.floor ELSE imported.floor END AS floor,
        imported.line_number, imported.area, imported.move_in_date
    FROM imported FULL JOIN existing ON existing.building = imported.building AND existing.number = imported.number
), written_units AS (
    INSERT INTO units (id, complex_id, building, number, floor, line_number, area)
    SELECT unit_id, @complex_id::uuid, building, number, floor, line_number, area FROM matched WHERE building IS NOT NULL
    ON CONFLICT (complex_id, building, number) DO UPDATE SET floor = excluded.floor, area = coalesce(excluded.area, units.area)
), written_households AS (
    INSERT INTO households (complex_id, unit_id, move_in_date)
    SELECT @complex_id::uuid, unit_id, move_in_date FROM matched WHERE is_new OR move_in_date IS NOT NULL
    ON CONFLICT (unit_id, status) WHERE status <> 'ended' DO UPDATE SET move_in_date = excluded.move_in_date
    WHERE households.move_in_date IS NULL
)
SELECT count(*)::int FROM matched WHERE is_new;

-- name: MarkImportApplied :exec
UPDATE unit_imports SET applied = true, unit_rows = '[]' WHERE id = @id;

-- name: DeleteExpiredImports :exec
DELETE FROM unit_imports WHERE created_at <= @cutoff;
