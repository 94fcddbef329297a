-- +goose Up
-- Charger data is public and shared: one district row serves every complex that lists it.
CREATE TABLE charger_districts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code text NOT NULL UNIQUE,
    synchronized_at timestamptz,
    reloaded_at timestamptz,
    next_poll_at timestamptz NOT NULL
);

CREATE TABLE complex_charger_districts (
    complex_id uuid NOT NULL REFERENCES complexes,
    district_id uuid NOT NULL REFERENCES charger_districts,
    PRIMARY KEY (complex_id, district_id)
);
CREATE INDEX ON complex_charger_districts (district_id);

-- Projects coordinates onto a plane whose unit is 111 km. 0.8 is the cosine of Korea's middle latitude.
-- +goose StatementBegin
CREATE FUNCTION project_coordinates(latitude double precision, longitude double precision)
RETURNS point LANGUAGE sql IMMUTABLE AS $$
    SELECT point(longitude * 0.8, latitude)
$$;
-- +goose StatementEnd

CREATE TABLE charger_stations (
    district_id uuid NOT NULL REFERENCES charger_districts ON DELETE CASCADE,
    id text NOT NULL,
    name text NOT NULL,
    address text NOT NULL,
    latitude double precision NOT NULL,
    longitude double precision NOT NULL,
    hours text NOT NULL,
    operator text NOT NULL,
    operator_phone text NOT NULL,
    restriction text NOT NULL,
    free_parking boolean NOT NULL,
    PRIMARY KEY (district_id, id)
);
CREATE INDEX ON charger_stations USING gist (project_coordinates(latitude, longitude));

CREATE TABLE chargers (
    district_id uuid NOT NULL,
    station_id text NOT NULL,
    id text NOT NULL,
    connectors text[] NOT NULL,
    status text NOT NULL CHECK (status IN ('available', 'inUse', 'offline', 'unknown')),
    output_kilowatts integer,
    restricted boolean NOT NULL,
    PRIMARY KEY (district_id, station_id, id),
    FOREIGN KEY (district_id, station_id) REFERENCES charger_stations ON DELETE CASCADE
);

CREATE TABLE contacts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    category text NOT NULL CHECK (category IN ('office', 'guard', 'emergency', 'service')),
    name text NOT NULL,
    phone text NOT NULL,
    note text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON contacts (complex_id, created_at);

CREATE TABLE parcels (
    id uuid PRIMARY KEY,
    complex_id uuid NOT NULL,
    household_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('box', 'chilled', 'registeredMail')),
    storage_location text NOT NULL,
    memo text NOT NULL,
    status text NOT NULL DEFAULT 'held' CHECK (status IN ('held', 'pickedUp')),
    received_at timestamptz NOT NULL,
    picked_up_at timestamptz,
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id),
    CHECK ((status = 'pickedUp') = (picked_up_at IS NOT NULL))
);
CREATE INDEX ON parcels (complex_id, status, received_at DESC, id DESC);
CREATE INDEX ON parcels (household_id, status, received_at DESC, id DESC);

CREATE TABLE deals (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    kind text NOT NULL CHECK (kind IN ('shopping', 'travel')),
    title text NOT NULL,
    description text NOT NULL,
    photo_url text,
    price integer NOT NULL CHECK (price >= 0),
    discount_percent integer NOT NULL CHECK (discount_percent BETWEEN 0 AND 99),
    checkout_url text NOT NULL,
    end_date date NOT NULL
);
CREATE INDEX ON deals (complex_id, end_date, id);

CREATE TABLE documents (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    category text NOT NULL CHECK (category IN ('bylaws', 'minutes', 'accounts', 'other')),
    title text NOT NULL,
    file_url text NOT NULL,
    published_at timestamptz NOT NULL
);
CREATE INDEX ON documents (complex_id, published_at DESC, id DESC);

CREATE TABLE places (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    category text NOT NULL CHECK (category IN ('hospital', 'academy', 'shop')),
    name text NOT NULL,
    specialty text NOT NULL,
    address text NOT NULL,
    phone text NOT NULL,
    hours text NOT NULL,
    latitude double precision CHECK (latitude BETWEEN -90 AND 90),
    longitude double precision CHECK (longitude BETWEEN -180 AND 180),
    UNIQUE (complex_id, id),
    CONSTRAINT places_identity UNIQUE (complex_id, category, name, address),
    CHECK ((latitude IS NULL) = (longitude IS NULL))
);

CREATE TABLE place_imports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    category text NOT NULL,
    file_name text NOT NULL,
    -- An array of the contract's PlaceInput.
    places jsonb NOT NULL,
    status text NOT NULL CHECK (status IN ('invalid', 'ready', 'confirmed')),
    created_at timestamptz NOT NULL
);

CREATE TABLE coupons (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    place_id uuid NOT NULL,
    title text NOT NULL,
    terms text NOT NULL,
    code text NOT NULL,
    expiry_date date NOT NULL,
    UNIQUE (complex_id, id),
    FOREIGN KEY (complex_id, place_id) REFERENCES places (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON coupons (place_id, expiry_date);

CREATE TABLE coupon_claims (
    complex_id uuid NOT NULL,
    coupon_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    claimed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, coupon_id),
    FOREIGN KEY (complex_id, coupon_id) REFERENCES coupons (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON coupon_claims (coupon_id);

CREATE TABLE fire_inspections (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    title text NOT NULL,
    due_date date NOT NULL,
    opened_at timestamptz NOT NULL,
    UNIQUE (complex_id, id)
);
CREATE INDEX ON fire_inspections (complex_id, opened_at DESC, id DESC);

-- A household's report is its answers, one per checklist item. It counts for the unit, also after a move-out.
CREATE TABLE fire_answers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    inspection_id uuid NOT NULL,
    household_id uuid NOT NULL,
    unit_id uuid NOT NULL,
    item text NOT NULL,
    result text NOT NULL CHECK (result IN ('ok', 'defect', 'absent')),
    note text NOT NULL,
    photo_urls text[] NOT NULL,
    complaint_id uuid REFERENCES complaints ON DELETE SET NULL,
    submitted_at timestamptz NOT NULL,
    UNIQUE (inspection_id, household_id, item),
    CONSTRAINT fire_answers_inspection FOREIGN KEY (complex_id, inspection_id) REFERENCES fire_inspections (complex_id, id),
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id),
    FOREIGN KEY (complex_id, unit_id) REFERENCES units (complex_id, id)
);
CREATE INDEX ON fire_answers (inspection_id, unit_id);
CREATE INDEX ON fire_answers (complaint_id) WHERE complaint_id IS NOT NULL;
CREATE INDEX ON fire_answers (inspection_id, submitted_at DESC, id DESC) WHERE result = 'defect';
