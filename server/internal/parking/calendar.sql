-- name: ListCalendarPasses :many
-- The condition on ends_at follows from the one on visit_date, and selects the index range.
SELECT id, plate, memo, visit_date FROM visitor_passes
WHERE household_id = @household_id AND ends_at > @start_time AND visit_date >= @first_day AND visit_date < @end_day
    AND repeat_until IS NULL AND NOT unannounced
ORDER BY created_at, id;
