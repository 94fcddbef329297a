-- name: ListInspections :many
SELECT * FROM fire_inspections
WHERE complex_id = @complex_id AND (opened_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY opened_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: GetLatestInspection :one
SELECT * FROM fire_inspections WHERE complex_id = @complex_id ORDER BY opened_at DESC, id DESC LIMIT 1;

-- name: GetInspection :one
SELECT * FROM fire_inspections WHERE complex_id = @complex_id AND id = @id;

-- name: LockComplex :exec
SELECT FROM complexes WHERE id = @id FOR NO KEY UPDATE;

-- name: CreateInspection :one
INSERT INTO fire_inspections (complex_id, title, due_date, opened_at)
SELECT @complex_id, @title, @due_date, @now
WHERE NOT EXISTS (SELECT FROM fire_inspections other WHERE other.complex_id = @complex_id AND other.due_date >= @today)
RETURNING *;

-- name: UpdateInspection :one
UPDATE fire_inspections SET title = @title, due_date = @due_date WHERE complex_id = @complex_id AND id = @id RETURNING *;

-- name: DeleteInspection :one
DELETE FROM fire_inspections WHERE complex_id = @complex_id AND id = @id RETURNING *;

-- name: CountProgress :one
SELECT count(*)::int AS unit_count,
    count(*) FILTER (WHERE EXISTS (
        SELECT FROM fire_answers answer WHERE answer.inspection_id = @inspection_id AND answer.unit_id = units.id))::int AS completed_count,
    (SELECT count(*) FROM fire_answers defect WHERE defect.inspection_id = @inspection_id AND defect.result = 'defect')::int AS defect_count
FROM units WHERE units.complex_id = @complex_id AND units.active;

-- name: ListRemainingUnits :many
SELECT unit.id, unit.building, unit.number, household.id AS household_id,
    (get_sort_key(unit.building) || ' ' || get_sort_key(unit.number))::text AS sort_key,
    EXISTS (SELECT FROM memberships WHERE memberships.household_id = household.id AND memberships.status = 'verified') AS has_members
FROM units unit
JOIN households household ON household.unit_id = unit.id AND household.status = 'current'
WHERE unit.complex_id = @complex_id AND unit.active
    AND NOT EXISTS (SELECT FROM fire_answers answer WHERE answer.inspection_id = @inspection_id AND answer.unit_id = unit.id)
    AND (get_sort_key(unit.building) || ' ' || get_sort_key(unit.number)) COLLATE "C" > @after_key::text
ORDER BY (get_sort_key(unit.building) || ' ' || get_sort_key(unit.number)) COLLATE "C"
LIMIT sqlc.narg(fetch_count)::int;

-- name: ListDefects :many
SELECT sqlc.embed(fire_answers), unit.building, unit.number
FROM fire_answers JOIN units unit ON unit.id = fire_answers.unit_id
WHERE inspection_id = @inspection_id AND result = 'defect'
    AND (submitted_at, fire_answers.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY submitted_at DESC, fire_answers.id DESC
LIMIT @fetch_count::int;

-- name: ListHouseholdAnswers :many
SELECT * FROM fire_answers WHERE inspection_id = @inspection_id AND household_id = @household_id ORDER BY item;

-- name: SaveAnswer :one
INSERT INTO fire_answers (complex_id, inspection_id, household_id, unit_id, item, result, note, photo_urls, submitted_at)
VALUES (@complex_id, @inspection_id, @household_id, @unit_id, @item, @result, @note, @photo_urls, @now)
ON CONFLICT (inspection_id, household_id, item) DO UPDATE
SET result = excluded.result, note = excluded.note, photo_urls = excluded.photo_urls, submitted_at = excluded.submitted_at
WHERE fire_answers.complaint_id IS NULL
RETURNING id;

-- name: LockDefect :one
SELECT sqlc.embed(fire_answers), household.status AS household_status, unit.building, unit.number
FROM fire_answers
JOIN households household ON household.id = fire_answers.household_id
JOIN units unit ON unit.id = fire_answers.unit_id
WHERE fire_answers.complex_id = @complex_id AND fire_answers.id = @id AND result = 'defect'
FOR UPDATE OF fire_answers;

-- name: LinkComplaint :exec
UPDATE fire_answers SET complaint_id = @complaint_id::uuid WHERE id = @id;

-- name: DeleteOldAnswers :many
DELETE FROM fire_answers USING fire_inspections
WHERE fire_inspections.id = inspection_id AND due_date < @cutoff
RETURNING fire_answers.id, cardinality(photo_urls) > 0 AS has_photos;

-- name: DeleteOldInspections :exec
DELETE FROM fire_inspections WHERE due_date < @cutoff;

-- name: ListDueDates :many
SELECT * FROM fire_inspections WHERE complex_id = @complex_id AND due_date >= @first_day AND due_date < @end_day;
