-- +goose Up
CREATE TABLE parking_settings (
    complex_id uuid PRIMARY KEY REFERENCES complexes,
    allowance integer NOT NULL CHECK (allowance BETWEEN 0 AND 5),
    extra_vehicle_fee integer NOT NULL CHECK (extra_vehicle_fee >= 0),
    -- The total monthly fee for one, two and more vehicles. When empty, the allowance formula applies.
    fee_tiers integer[] NOT NULL,
    max_vehicle_count integer,
    monthly_pass_limit integer
);

-- A household with a row here pays by the allowance formula, also in a complex with tiers.
CREATE TABLE household_parking_terms (
    household_id uuid PRIMARY KEY,
    complex_id uuid NOT NULL,
    allowance integer NOT NULL CHECK (allowance BETWEEN 0 AND 5),
    extra_vehicle_fee integer NOT NULL CHECK (extra_vehicle_fee >= 0),
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id) ON DELETE CASCADE
);

-- A row is the registration interval [added_at, removed_at). Removed rows remain for charges and gate records.
CREATE TABLE vehicles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    household_id uuid NOT NULL,
    plate text NOT NULL,
    model text NOT NULL,
    added_at timestamptz NOT NULL,
    removed_at timestamptz,
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX vehicles_one_per_plate ON vehicles (complex_id, plate) WHERE removed_at IS NULL;
CREATE INDEX ON vehicles (complex_id, right(plate, 4));
CREATE INDEX ON vehicles (household_id);

-- A household's request for a plate that another household has registered.
CREATE TABLE vehicle_claims (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    household_id uuid NOT NULL,
    plate text NOT NULL,
    model text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (household_id, plate),
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON vehicle_claims (complex_id, created_at, id);

CREATE TABLE visitor_passes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    household_id uuid NOT NULL,
    plate text NOT NULL,
    memo text NOT NULL,
    visit_date date NOT NULL,
    -- A pass has either nights, or weekdays (0 is Sunday) and repeat_until.
    nights integer CHECK (nights BETWEEN 1 AND 3),
    weekdays integer[] NOT NULL,
    repeat_until date,
    unannounced boolean NOT NULL,
    timezone text NOT NULL,
    -- Never before the pass was saved, so that a new pass cannot reveal earlier gate events.
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    -- The remaining columns are derived from gate_events and describe the latest visit.
    entry_at timestamptz,
    exit_at timestamptz,
    -- When the validity of the latest visit ends. NULL before the first gate event.
    due_at timestamptz,
    -- No gate event follows the latest entry, inside the validity or after it.
    awaits_exit boolean NOT NULL DEFAULT false,
    CHECK ((nights IS NULL) = (repeat_until IS NOT NULL)),
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON visitor_passes (household_id, ends_at);
CREATE INDEX ON visitor_passes (complex_id, plate, ends_at);
CREATE INDEX ON visitor_passes (complex_id, ends_at);
CREATE INDEX ON visitor_passes (complex_id, due_at) WHERE awaits_exit;

-- +goose StatementBegin
CREATE FUNCTION is_pass_valid(pass visitor_passes, at timestamptz) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT pass.starts_at <= at AND pass.ends_at > at
        AND (pass.repeat_until IS NULL OR date_part('dow', at AT TIME ZONE pass.timezone)::integer = ANY(pass.weekdays))
$$;
-- +goose StatementEnd

-- The status depends only on gate events inside the validity, because the household reads it.
-- +goose StatementBegin
CREATE FUNCTION get_pass_status(pass visitor_passes, at timestamptz) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE
        WHEN pass.due_at > at AND pass.exit_at IS NULL THEN 'inside'
        WHEN pass.due_at > at THEN 'done'
        WHEN pass.ends_at > at THEN 'scheduled'
        WHEN pass.exit_at IS NOT NULL THEN 'done'
        ELSE 'expired'
    END
$$;
-- +goose StatementEnd

-- Whether another pass or a registration allows the plate of an expired pass to stay.
-- +goose StatementBegin
CREATE FUNCTION is_stay_extended(pass visitor_passes, at timestamptz) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM vehicles WHERE complex_id = pass.complex_id AND plate = pass.plate AND removed_at IS NULL)
        OR EXISTS (SELECT FROM visitor_passes other
            WHERE other.complex_id = pass.complex_id AND other.plate = pass.plate AND is_pass_valid(other, at))
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION is_overstaying(pass visitor_passes, at timestamptz) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT pass.awaits_exit AND pass.due_at <= at AND NOT is_stay_extended(pass, at)
$$;
-- +goose StatementEnd

CREATE TABLE gate_cameras (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    -- NULL for a removed camera, whose row remains for its events.
    credential_id uuid UNIQUE,
    name text NOT NULL,
    direction text NOT NULL CHECK (direction IN ('entry', 'exit')),
    last_event_at timestamptz,
    UNIQUE (complex_id, id),
    FOREIGN KEY (complex_id, credential_id) REFERENCES device_credentials (complex_id, id)
);

-- Append-only. A guard's manual record has no camera, and an unreadable plate is empty.
CREATE TABLE gate_events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    camera_id uuid,
    camera_event_id text,
    plate text NOT NULL,
    direction text NOT NULL CHECK (direction IN ('entry', 'exit')),
    occurred_at timestamptz NOT NULL,
    UNIQUE (camera_id, camera_event_id),
    FOREIGN KEY (complex_id, camera_id) REFERENCES gate_cameras (complex_id, id)
);
CREATE INDEX ON gate_events (complex_id, plate, occurred_at DESC, id DESC);
CREATE INDEX ON gate_events (complex_id, occurred_at DESC, id DESC);

-- The first staff check of each day that found a plate unknown.
CREATE TABLE unknown_plate_checks (
    complex_id uuid NOT NULL REFERENCES complexes,
    plate text NOT NULL,
    check_date date NOT NULL,
    checked_at timestamptz NOT NULL,
    PRIMARY KEY (complex_id, plate, check_date)
);
CREATE INDEX ON unknown_plate_checks (complex_id, right(plate, 4));
