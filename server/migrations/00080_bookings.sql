-- +goose Up
CREATE TABLE facilities (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    name text NOT NULL,
    location text NOT NULL,
    description text NOT NULL,
    photo_url text,
    opens_days_before integer NOT NULL CHECK (opens_days_before >= 0),
    -- Local time as HH:MM.
    opens_at_time text NOT NULL,
    weekly_limit integer CHECK (weekly_limit > 0),
    archived boolean NOT NULL DEFAULT false,
    UNIQUE (complex_id, id)
);

CREATE TABLE facility_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    facility_id uuid NOT NULL,
    -- The date of start_at in the complex's time zone.
    local_date date NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    capacity integer NOT NULL,
    booked_count integer NOT NULL DEFAULT 0,
    waiting_count integer NOT NULL DEFAULT 0 CHECK (waiting_count >= 0),
    -- Set when the session is cancelled.
    cancellation_reason text,
    -- NULL once the reminder is sent.
    remind_at timestamptz,
    UNIQUE (complex_id, id),
    FOREIGN KEY (complex_id, facility_id) REFERENCES facilities (complex_id, id),
    CHECK (end_at > start_at),
    CHECK (booked_count BETWEEN 0 AND capacity),
    -- Nobody waits while a seat is free.
    CHECK (waiting_count = 0 OR booked_count = capacity)
);
CREATE INDEX ON facility_sessions (facility_id, start_at);
CREATE INDEX ON facility_sessions (remind_at) WHERE remind_at IS NOT NULL;

-- Every change of status to or from booked or waiting holds the lock on the session row.
CREATE TABLE facility_bookings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    session_id uuid NOT NULL,
    household_id uuid NOT NULL,
    -- NULL when the office booked for the household.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('booked', 'waiting', 'cancelled', 'attended', 'noShow')),
    arrival_order bigint GENERATED ALWAYS AS IDENTITY,
    -- Copies of the session's immutable values, for the indexes below. week_start is a Sunday.
    facility_id uuid NOT NULL,
    start_at timestamptz NOT NULL,
    week_start date NOT NULL,
    -- Numbers a household's bookings under a weekly limit. Two concurrent bookings that counted
    -- the same rows take the same number, so one violates the unique index and counts again.
    weekly_sequence integer,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (complex_id, session_id) REFERENCES facility_sessions (complex_id, id) ON DELETE CASCADE,
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id)
);
CREATE UNIQUE INDEX facility_bookings_one_per_holder ON facility_bookings (coalesce(user_id, household_id), session_id)
    WHERE status <> 'cancelled';
CREATE UNIQUE INDEX facility_bookings_weekly_sequence ON facility_bookings (household_id, facility_id, week_start, weekly_sequence);
CREATE INDEX ON facility_bookings (session_id, status, arrival_order);
CREATE INDEX ON facility_bookings (household_id, start_at, id);
CREATE INDEX ON facility_bookings (user_id);

-- The instant from which residents can book a session on local_date.
-- +goose StatementBegin
CREATE FUNCTION get_booking_open_time(local_date date, days_before integer, local_time text, timezone text)
RETURNS timestamptz LANGUAGE sql STABLE AS $$
    SELECT (local_date - days_before + local_time::time) AT TIME ZONE timezone
$$;
-- +goose StatementEnd

-- A complex without a row has the defaults of package slots.
CREATE TABLE slot_settings (
    complex_id uuid PRIMARY KEY REFERENCES complexes,
    inspections_per_block integer NOT NULL CHECK (inspections_per_block >= 0),
    blocked_dates date[] NOT NULL
);

CREATE TABLE slot_bookings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    household_id uuid NOT NULL,
    unit_id uuid NOT NULL,
    building text NOT NULL,
    requested_by uuid REFERENCES users ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN ('move', 'inspection')),
    date date NOT NULL,
    block text NOT NULL CHECK (block IN ('am', 'pm')),
    ladder_truck boolean NOT NULL,
    elevator boolean NOT NULL,
    memo text NOT NULL,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    rejection_reason text,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id),
    FOREIGN KEY (complex_id, unit_id) REFERENCES units (complex_id, id),
    CHECK ((kind = 'move') = (ladder_truck OR elevator))
);
CREATE UNIQUE INDEX slot_bookings_one_approved_move ON slot_bookings (complex_id, building, date, block)
    WHERE kind = 'move' AND status = 'approved';
CREATE INDEX ON slot_bookings (complex_id, status, date, id);
CREATE INDEX ON slot_bookings (household_id, date, id);
CREATE INDEX ON slot_bookings (requested_by);
