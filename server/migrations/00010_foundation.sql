-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    nickname text NOT NULL,
    photo_url text,
    terms_version text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE login_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    refreshed_at timestamptz NOT NULL
);
CREATE INDEX ON login_sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    login_session_id uuid NOT NULL REFERENCES login_sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    used_at timestamptz
);
CREATE INDEX ON refresh_tokens (login_session_id);

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Unlogged: losing the counters in a crash is harmless, and updates need no fsync.
CREATE UNLOGGED TABLE rate_limits (
    key text PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE complexes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    address text NOT NULL,
    latitude double precision NOT NULL CHECK (latitude BETWEEN -90 AND 90),
    longitude double precision NOT NULL CHECK (longitude BETWEEN -180 AND 180),
    timezone text NOT NULL,
    office_phone text NOT NULL DEFAULT '',
    -- Local times as HH:MM, and weekdays with 0 for Sunday.
    office_opens_at text NOT NULL DEFAULT '09:00',
    office_closes_at text NOT NULL DEFAULT '18:00',
    office_weekdays integer[] NOT NULL DEFAULT '{1,2,3,4,5}',
    bank_name text NOT NULL DEFAULT '',
    bank_account_number text NOT NULL DEFAULT '',
    bank_account_holder text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    UNIQUE (name, address)
);

CREATE TABLE units (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    building text NOT NULL,
    number text NOT NULL,
    floor integer,
    line_number integer,
    area double precision CHECK (area > 0),
    active boolean NOT NULL DEFAULT true,
    UNIQUE (complex_id, id),
    UNIQUE (complex_id, building, number)
);

-- A household is one occupancy of a unit. Every unit has exactly one current household.
CREATE TABLE households (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    unit_id uuid NOT NULL,
    status text NOT NULL DEFAULT 'current' CHECK (status IN ('incoming', 'current', 'ended')),
    move_in_date date,
    move_out_date date,
    UNIQUE (complex_id, id),
    FOREIGN KEY (complex_id, unit_id) REFERENCES units (complex_id, id)
);
CREATE INDEX ON households (unit_id);
CREATE UNIQUE INDEX households_one_per_unit ON households (unit_id, status) WHERE status <> 'ended';

CREATE TABLE memberships (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('resident', 'guard', 'manager')),
    status text NOT NULL CHECK (status IN ('pending', 'verified', 'rejected', 'left')),
    unit_id uuid,
    household_id uuid,
    relation text CHECK (relation IN ('owner', 'tenant', 'family')),
    name text NOT NULL,
    phone text NOT NULL,
    rejection_reason text,
    decided_by uuid REFERENCES users ON DELETE SET NULL,
    decided_at timestamptz,
    starts_at timestamptz,
    ends_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (complex_id, id),
    FOREIGN KEY (complex_id, unit_id) REFERENCES units (complex_id, id),
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id),
    CHECK ((role = 'resident') = (unit_id IS NOT NULL)),
    CHECK (role <> 'resident' OR status <> 'verified' OR household_id IS NOT NULL)
);
CREATE UNIQUE INDEX memberships_one_per_user ON memberships (user_id) WHERE status <> 'left';
CREATE INDEX ON memberships (complex_id, status, created_at, id);
CREATE INDEX ON memberships (household_id);

-- The x-access level that a membership grants at the instant "at".
-- +goose StatementBegin
CREATE FUNCTION get_access(role text, status text, starts_at timestamptz, ends_at timestamptz, at timestamptz)
RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE
        WHEN status IN ('pending', 'rejected') THEN 'applicant'
        WHEN status IS NULL OR status = 'left' OR ends_at <= at THEN 'user'
        WHEN starts_at > at THEN 'incoming'
        ELSE role
    END
$$;
-- +goose StatementEnd

-- Orders building and unit names by their leading number: 2, 10, 101, 101A, A.
-- +goose StatementBegin
CREATE FUNCTION get_sort_key(name text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT coalesce(lpad(substring(name FROM '^[0-9]+'), 10, '0'), '9999999999') || name
$$;
-- +goose StatementEnd

CREATE TABLE invitations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    code_hash bytea NOT NULL UNIQUE,
    role text NOT NULL CHECK (role IN ('resident', 'guard', 'manager')),
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE device_credentials (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    secret_hash bytea NOT NULL UNIQUE,
    UNIQUE (complex_id, id)
);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    actor_id uuid REFERENCES users ON DELETE SET NULL,
    actor_name text NOT NULL,
    action text NOT NULL,
    subject text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (complex_id, created_at DESC, id DESC);

CREATE TABLE notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    title text NOT NULL,
    body text NOT NULL,
    pinned boolean NOT NULL,
    public boolean NOT NULL,
    event_date date,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    published_at timestamptz NOT NULL,
    UNIQUE (complex_id, id)
);
CREATE INDEX ON notices (complex_id, pinned DESC, published_at DESC, id DESC);
CREATE INDEX ON notices (complex_id, event_date) WHERE event_date IS NOT NULL;

CREATE TABLE notice_reads (
    complex_id uuid NOT NULL,
    notice_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (user_id, notice_id),
    FOREIGN KEY (complex_id, notice_id) REFERENCES notices (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON notice_reads (notice_id);

CREATE TABLE doors (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    kind text NOT NULL CHECK (kind IN ('entrance', 'elevator', 'intercom')),
    name text NOT NULL,
    building text,
    enabled boolean NOT NULL DEFAULT true,
    UNIQUE (complex_id, id)
);

CREATE TABLE access_logs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    door_id uuid NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    method text NOT NULL CHECK (method IN ('auto', 'manual')),
    result text NOT NULL CHECK (result IN ('opened', 'failed')),
    created_at timestamptz NOT NULL,
    FOREIGN KEY (complex_id, door_id) REFERENCES doors (complex_id, id)
);
CREATE INDEX ON access_logs (complex_id, created_at DESC, id DESC);
CREATE INDEX ON access_logs (user_id, created_at DESC, id DESC);
