-- name: CreateBooking :one
-- Checks the rules, takes a seat and inserts the booking in one statement, so the session row is locked
-- for no network round trip. A refusal takes no lock. A result with neither a refusal nor a booking means that
-- the session changed after the statement's snapshot.
WITH request AS (
    SELECT session.id AS session_id, session.facility_id, session.start_at, week.week_start, existing.id AS existing_id,
        existing.status AS existing_status,
        CASE WHEN facility.weekly_limit IS NOT NULL THEN usage.last_sequence + 1 END AS weekly_sequence,
        CASE
            WHEN existing.id IS NOT NULL THEN ''
            WHEN session.cancellation_reason IS NOT NULL THEN 'session_cancelled'
            WHEN session.start_at <= @now::timestamptz THEN 'session_started'
            WHEN sqlc.narg(user_id)::uuid IS NOT NULL AND @now::timestamptz < get_booking_open_time(
                session.local_date, facility.opens_days_before, facility.opens_at_time, @timezone::text) THEN 'booking_not_open'
            WHEN session.booked_count >= session.capacity AND session.waiting_count >= @waitlist_limit::int THEN 'session_full'
            WHEN usage.active_count >= facility.weekly_limit THEN 'weekly_limit_reached'
            ELSE ''
        END AS refusal
    FROM facility_sessions session
    JOIN facilities facility ON facility.id = session.facility_id
    CROSS JOIN LATERAL (SELECT session.local_date - extract(dow FROM session.local_date)::int AS week_start) week
    CROSS JOIN LATERAL (
        SELECT coalesce(max(other.weekly_sequence), 0) AS last_sequence, count(*) FILTER (
            WHERE other.status <> 'cancelled' AND (other.status <> 'waiting' OR other.start_at > @now::timestamptz)) AS active_count
        FROM facility_bookings other
        WHERE facility.weekly_limit IS NOT NULL AND other.household_id = @household_id::uuid
            AND other.facility_id = session.facility_id AND other.week_start = week.week_start) usage
    LEFT JOIN facility_bookings existing ON existing.session_id = session.id AND existing.status <> 'cancelled'
        AND coalesce(existing.user_id, existing.household_id) = coalesce(sqlc.narg(user_id)::uuid, @household_id::uuid)
    WHERE session.complex_id = @complex_id::uuid AND session.id = @session_id::uuid
), seat AS (
    UPDATE facility_sessions
    SET booked_count = least(booked_count + 1, capacity), waiting_count = waiting_count + (booked_count = capacity)::int
    WHERE facility_sessions.id = (SELECT request.session_id FROM request WHERE request.refusal = '' AND request.existing_id IS NULL)
        AND cancellation_reason IS NULL AND (booked_count < capacity OR waiting_count < @waitlist_limit::int)
    RETURNING waiting_count
), created AS (
    INSERT INTO facility_bookings (complex_id, session_id, household_id, user_id, status, facility_id, start_at, week_start, weekly_sequence, created_at)
    SELECT @complex_id::uuid, request.session_id, @household_id::uuid, sqlc.narg(user_id)::uuid,
        CASE WHEN seat.waiting_count > 0 THEN 'waiting' ELSE 'booked' END,
        request.facility_id, request.start_at, request.week_start, request.weekly_sequence, @now::timestamptz
    FROM request, seat
    RETURNING id, status
)
SELECT request.refusal::text AS refusal, request.existing_id, request.existing_status, created.id AS created_id, created.status AS created_status
FROM request LEFT JOIN created ON true;

-- name: GetBooking :one
SELECT booking.id, booking.session_id, booking.household_id, booking.user_id, booking.status, unit.building, unit.number
FROM facility_bookings booking
JOIN households household ON household.id = booking.household_id
JOIN units unit ON unit.id = household.unit_id
WHERE booking.complex_id = @complex_id AND booking.id = @id;

-- name: GetBookingStatus :one
SELECT status FROM facility_bookings WHERE id = @id;

-- name: SetBookingStatus :exec
UPDATE facility_bookings SET status = @status WHERE id = @id;

-- name: ListBookingRecipients :many
-- A booking that the office made concerns every member of the household.
SELECT DISTINCT membership.user_id
FROM facility_bookings booking
JOIN memberships membership ON membership.household_id = booking.household_id AND membership.status = 'verified'
WHERE booking.id = ANY(@booking_ids::uuid[]) AND (booking.user_id IS NULL OR booking.user_id = membership.user_id);

-- name: ListUpcomingBookings :many
SELECT booking.id, booking.status, booking.user_id, booking.start_at, booking.facility_id,
    session.end_at, session.cancellation_reason, facility.name AS facility_name, facility.location,
    (SELECT count(*) FROM facility_bookings earlier
     WHERE earlier.session_id = session.id AND earlier.status = 'waiting' AND earlier.arrival_order <= booking.arrival_order
    )::int AS waitlist_position
FROM facility_bookings booking
JOIN facility_sessions session ON session.id = booking.session_id
JOIN facilities facility ON facility.id = booking.facility_id
WHERE booking.household_id = @household_id AND (booking.user_id IS NULL OR booking.user_id = @user_id::uuid)
    AND booking.start_at > @now AND (booking.status <> 'cancelled' OR session.cancellation_reason <> '')
    AND (booking.start_at, booking.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY booking.start_at, booking.id
LIMIT @fetch_count::int;

-- name: ListPastBookings :many
SELECT booking.id, booking.status, booking.user_id, booking.start_at, booking.facility_id,
    session.end_at, session.cancellation_reason, facility.name AS facility_name, facility.location, 0::int AS waitlist_position
FROM facility_bookings booking
JOIN facility_sessions session ON session.id = booking.session_id
JOIN facilities facility ON facility.id = booking.facility_id
WHERE booking.household_id = @household_id AND (booking.user_id IS NULL OR booking.user_id = @user_id::uuid)
    AND booking.start_at <= @now AND (booking.start_at, booking.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY booking.start_at DESC, booking.id DESC
LIMIT @fetch_count::int;

-- name: ListCalendarBookings :many
SELECT booking.id, booking.start_at, facility.name
FROM facility_bookings booking
JOIN facilities facility ON facility.id = booking.facility_id
WHERE booking.household_id = @household_id AND (booking.user_id IS NULL OR booking.user_id = @user_id::uuid)
    AND booking.status IN ('booked', 'attended') AND booking.start_at >= @start_time AND booking.start_at < @end_time
ORDER BY booking.start_at;

-- name: ListBookingsToRelease :many
-- Session order is the lock order. Waiting entries come first, so that the household promotes none of its own.
SELECT id, session_id FROM facility_bookings
WHERE household_id = @household_id AND (sqlc.narg(user_id)::uuid IS NULL OR user_id = sqlc.narg(user_id))
    AND start_at > @now AND status <> 'cancelled'
ORDER BY session_id, status <> 'waiting';

-- name: TransferBookings :exec
UPDATE facility_bookings SET household_id = @successor_id, weekly_sequence = NULL WHERE household_id = @household_id;
