-- name: LockSlots :exec
-- Serialises the requests, decisions and settings of one complex until the transaction ends.
SELECT pg_advisory_xact_lock(hashtextextended('slots:' || sqlc.arg(complex_id)::uuid::text, 0));

-- name: GetSettings :one
SELECT inspections_per_block, blocked_dates FROM slot_settings WHERE complex_id = @complex_id;

-- name: SaveSettings :exec
INSERT INTO slot_settings (complex_id, inspections_per_block, blocked_dates) VALUES (@complex_id, @inspections_per_block, @blocked_dates)
ON CONFLICT (complex_id) DO UPDATE SET inspections_per_block = excluded.inspections_per_block, blocked_dates = excluded.blocked_dates;

-- name: CountSlotUsage :many
-- Moves compete within a building, and inspections within the complex.
-- The subqueries hide the values from the planner. Seeing how few rows they match, it would plan every request anew.
SELECT kind, date, block, (CASE WHEN kind = 'move' THEN building ELSE '' END)::text AS building,
    count(*) FILTER (WHERE status = 'approved')::int AS approved_count, count(*) FILTER (WHERE status = 'pending')::int AS pending_count
FROM slot_bookings
WHERE complex_id = @complex_id AND status IN ('pending', 'approved') AND date BETWEEN (SELECT @first_date::date) AND (SELECT @last_date::date)
GROUP BY 1, 2, 3, 4;

-- name: ListActiveBookings :many
SELECT * FROM slot_bookings WHERE household_id = @household_id AND status IN ('pending', 'approved') AND date >= @today::date;

-- name: CreateBooking :one
INSERT INTO slot_bookings (complex_id, household_id, unit_id, building, requested_by, kind, date, block, ladder_truck, elevator, memo, created_at)
VALUES (@complex_id, @household_id, @unit_id, @building, @requested_by, @kind, @date, @block, @ladder_truck, @elevator, @memo, @now)
RETURNING *;

-- name: LockBooking :one
SELECT sqlc.embed(booking), unit.number
FROM slot_bookings booking JOIN units unit ON unit.id = booking.unit_id
WHERE booking.complex_id = @complex_id AND booking.id = @id
FOR UPDATE OF booking;

-- name: SetStatus :exec
UPDATE slot_bookings SET status = @status, rejection_reason = @rejection_reason WHERE id = @id;

-- name: ListHouseholdBookings :many
SELECT * FROM slot_bookings
WHERE household_id = @household_id AND (date, id) < (@after_date::date, @after_id::uuid)
ORDER BY date DESC, id DESC
LIMIT @fetch_count::int;

-- name: ListQueue :many
-- The subqueries keep the plan reusable, as in CountSlotUsage.
SELECT sqlc.embed(booking), unit.number, membership.name, membership.phone
FROM slot_bookings booking
JOIN units unit ON unit.id = booking.unit_id
LEFT JOIN memberships membership
    ON membership.user_id = booking.requested_by AND membership.complex_id = booking.complex_id AND membership.status = 'verified'
WHERE booking.complex_id = @complex_id AND booking.status = (SELECT @status::text)
    AND (booking.date, booking.id) > ((SELECT @after_date::date), @after_id::uuid)
ORDER BY booking.date, booking.id
LIMIT (SELECT @fetch_count::int);

-- name: CountPending :one
SELECT count(*)::int AS pending_count, coalesce(min(created_at), @now::timestamptz)::timestamptz AS oldest_at
FROM slot_bookings WHERE complex_id = @complex_id AND status = 'pending' AND date >= @today::date;

-- name: ListCalendarBookings :many
SELECT * FROM slot_bookings
WHERE complex_id = @complex_id AND status = 'approved' AND date >= @first_day::date AND date < @end_day::date
    AND (household_id = @household_id OR kind = 'move' AND (building = @building OR @is_staff::boolean))
ORDER BY date, block, building;

-- name: CancelHouseholdBookings :exec
-- An approved move on the day of the move-out still takes place.
UPDATE slot_bookings booking SET status = 'cancelled'
FROM complexes complex
WHERE complex.id = booking.complex_id AND booking.household_id = @household_id
    AND (booking.status = 'pending' OR booking.status = 'approved' AND booking.date > (sqlc.arg(now)::timestamptz AT TIME ZONE complex.timezone)::date);

-- name: TransferBookings :exec
UPDATE slot_bookings SET household_id = @successor_id WHERE household_id = @household_id;

-- name: DeleteOldBookings :exec
DELETE FROM slot_bookings WHERE date < @cutoff::date;
