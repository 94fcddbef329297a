-- name: ListCalendarVisits :many
SELECT id, location, visit_date::date AS visit_date FROM complaints
WHERE complex_id = @complex_id AND status IN ('received', 'inProgress')
    AND visit_date >= @first_day::date AND visit_date < @end_day::date
    AND (@is_manager::boolean OR household_id = @household_id::uuid)
ORDER BY created_at, id;
