-- name: ListSessions :many
SELECT sqlc.embed(session), booking.id AS booking_id, booking.status AS booking_status,
    get_booking_open_time(session.local_date, facility.opens_days_before, facility.opens_at_time, @timezone)::timestamptz AS opens_at,
    (SELECT count(*) FROM facility_bookings earlier
     WHERE earlier.session_id = session.id AND earlier.status = 'waiting' AND earlier.arrival_order <= booking.arrival_order
    )::int AS waitlist_position
FROM facility_sessions session
JOIN facilities facility ON facility.id = session.facility_id
LEFT JOIN facility_bookings booking ON booking.id = (
    SELECT own.id FROM facility_bookings own
    WHERE own.session_id = session.id AND own.status <> 'cancelled'
        AND coalesce(own.user_id, own.household_id) IN (@user_id::uuid, @household_id::uuid)
    ORDER BY own.user_id NULLS LAST LIMIT 1)
WHERE session.facility_id = @facility_id AND session.start_at >= @start_time AND session.start_at < @end_time
ORDER BY session.start_at, session.id;

-- name: CreateSessions :execrows
INSERT INTO facility_sessions (complex_id, facility_id, local_date, start_at, end_at, remind_at, capacity)
SELECT @complex_id, @facility_id, planned.local_date, planned.start_at, planned.end_at, planned.remind_at, @capacity
FROM (
    SELECT unnest(@local_dates::date[]) AS local_date, unnest(@start_times::timestamptz[]) AS start_at,
        unnest(@end_times::timestamptz[]) AS end_at, unnest(@reminder_times::timestamptz[]) AS remind_at
) planned
WHERE NOT EXISTS (
    SELECT FROM facility_sessions existing
    WHERE existing.facility_id = @facility_id AND existing.cancellation_reason IS NULL AND existing.end_at > planned.start_at
        AND existing.start_at > planned.start_at - interval '1 day' AND existing.start_at < planned.end_at);

-- name: GetSession :one
SELECT sqlc.embed(session), facility.name AS facility_name,
    get_booking_open_time(session.local_date, facility.opens_days_before, facility.opens_at_time, @timezone)::timestamptz AS opens_at
FROM facility_sessions session
JOIN facilities facility ON facility.id = session.facility_id
WHERE session.complex_id = @complex_id AND session.id = @id;

-- name: LockSession :one
SELECT session.id, session.complex_id, session.start_at, session.capacity, session.booked_count,
    session.cancellation_reason, session.remind_at, facility.name AS facility_name, complex.timezone
FROM facility_sessions session
JOIN facilities facility ON facility.id = session.facility_id
JOIN complexes complex ON complex.id = session.complex_id
WHERE session.id = @id
FOR NO KEY UPDATE OF session;

-- name: ListAttendees :many
SELECT booking.id, booking.status, booking.user_id, unit.building, unit.number, membership.name
FROM facility_bookings booking
JOIN households household ON household.id = booking.household_id
JOIN units unit ON unit.id = household.unit_id
LEFT JOIN memberships membership
    ON membership.user_id = booking.user_id AND membership.household_id = booking.household_id AND membership.status = 'verified'
WHERE booking.session_id = @session_id AND booking.status <> 'cancelled'
ORDER BY booking.arrival_order;

-- name: PromoteWaitingBookings :many
UPDATE facility_bookings SET status = 'booked'
WHERE id IN (
    SELECT waiting.id FROM facility_bookings waiting WHERE waiting.session_id = @session_id AND waiting.status = 'waiting'
    ORDER BY waiting.arrival_order LIMIT @seat_count::int)
RETURNING id;

-- name: UpdateSessionCounts :exec
UPDATE facility_sessions
SET capacity = @capacity, booked_count = @booked_count,
    waiting_count = (SELECT count(*) FROM facility_bookings WHERE session_id = @id AND status = 'waiting')
WHERE facility_sessions.id = @id;

-- name: CancelSession :exec
UPDATE facility_sessions SET cancellation_reason = @reason::text, booked_count = 0, waiting_count = 0, remind_at = NULL WHERE id = @id;

-- name: CancelSessionBookings :many
UPDATE facility_bookings SET status = 'cancelled' WHERE session_id = @session_id AND status <> 'cancelled' RETURNING id;

-- name: ListSessionsDueForReminder :many
SELECT id FROM facility_sessions WHERE remind_at <= @now::timestamptz ORDER BY remind_at LIMIT 500;

-- name: ClearReminder :exec
UPDATE facility_sessions SET remind_at = NULL WHERE id = @id;

-- name: ListBookedIDs :many
SELECT id FROM facility_bookings WHERE session_id = @session_id AND status = 'booked';

-- name: DeleteOldSessions :exec
DELETE FROM facility_sessions WHERE start_at < @cutoff;
