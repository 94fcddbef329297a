-- name: CreateUnits :execrows
WITH created AS (
    INSERT INTO units (complex_id, building, number, floor, line_number)
    SELECT @complex_id, building, floor || lpad(line_number::text, 2, '0'), floor, line_number
    FROM unnest(@buildings::text[]) building,
        generate_series(1, @floor_count::int) floor,
        generate_series(1, @line_count::int) line_number
    ON CONFLICT DO NOTHING
    RETURNING id, complex_id
)
INSERT INTO households (complex_id, unit_id) SELECT complex_id, id FROM created;

-- name: GetUnitByAddress :one
SELECT unit.id, unit.building, unit.number, household.id AS household_id
FROM units unit
JOIN households household ON household.unit_id = unit.id AND household.status = 'current'
WHERE unit.complex_id = @complex_id AND unit.building = @building AND unit.number = @number AND unit.active;
