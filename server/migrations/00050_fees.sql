-- +goose Up
-- A published billing month. The figures summarise its statements and are refreshed by each revision.
CREATE TABLE fee_months (
    complex_id uuid NOT NULL REFERENCES complexes,
    month date NOT NULL CHECK (extract(day FROM month) = 1),
    household_count integer NOT NULL DEFAULT 0,
    total bigint NOT NULL DEFAULT 0,
    PRIMARY KEY (complex_id, month)
);

-- One published file. Its id is that of the import, which makes publication idempotent.
CREATE TABLE fee_revisions (
    id uuid PRIMARY KEY,
    complex_id uuid NOT NULL,
    month date NOT NULL,
    number integer NOT NULL,
    due_date date NOT NULL,
    reason text CHECK (number = 1 OR reason IS NOT NULL),
    file_name text NOT NULL,
    labels text[] NOT NULL,
    added_count integer NOT NULL,
    corrected_count integer NOT NULL,
    published_at timestamptz NOT NULL,
    UNIQUE (complex_id, id),
    UNIQUE (complex_id, month, number),
    FOREIGN KEY (complex_id, month) REFERENCES fee_months ON DELETE CASCADE
);

CREATE TABLE fee_statements (
    complex_id uuid NOT NULL,
    unit_id uuid NOT NULL,
    month date NOT NULL,
    revision_id uuid NOT NULL,
    -- Parallel to the revision's labels.
    amounts bigint[] NOT NULL,
    total bigint NOT NULL,
    -- NULL when the file has no such column.
    arrears bigint,
    amount_due bigint,
    repair_reserve bigint,
    corrected boolean NOT NULL,
    PRIMARY KEY (unit_id, month),
    FOREIGN KEY (complex_id, unit_id) REFERENCES units (complex_id, id),
    FOREIGN KEY (complex_id, revision_id) REFERENCES fee_revisions (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON fee_statements (revision_id);

-- Only areas with enough households have a row, so an average never reveals one household's total.
CREATE TABLE fee_area_averages (
    complex_id uuid NOT NULL,
    month date NOT NULL,
    area double precision NOT NULL,
    average bigint NOT NULL,
    PRIMARY KEY (complex_id, month, area),
    FOREIGN KEY (complex_id, month) REFERENCES fee_months ON DELETE CASCADE
);

-- An uploaded file that is not published yet. content holds its cells, without names and phone numbers.
CREATE TABLE fee_imports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    month date NOT NULL,
    due_date date NOT NULL,
    file_name text NOT NULL,
    content json NOT NULL,
    roles text[] NOT NULL,
    excluded_rows integer[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL
);
CREATE INDEX ON fee_imports (complex_id, created_at DESC);

-- The roles that a manager has corrected, by normalised label.
CREATE TABLE fee_column_roles (
    complex_id uuid NOT NULL REFERENCES complexes,
    label text NOT NULL,
    role text NOT NULL,
    PRIMARY KEY (complex_id, label)
);

-- The statement months that overlap each household's occupancy, which ends before its move-out date.
-- A household may read a month unless is_move_out_month: that statement belongs to the occupant on its last day.
CREATE VIEW household_fee_months AS
SELECT household.id AS household_id, household.complex_id, statement.unit_id, statement.month,
    (coalesce(household.move_in_date >= statement.month, false) OR EXISTS (
        SELECT FROM households previous
        WHERE previous.unit_id = household.unit_id AND previous.status = 'ended'
            AND (household.status <> 'ended' OR previous.move_out_date < household.move_out_date)
            AND (previous.move_in_date IS NULL OR previous.move_in_date < statement.month)
            AND previous.move_out_date >= statement.month))::boolean AS is_move_in_month,
    coalesce(household.move_out_date < statement.month + interval '1 month', false)::boolean AS is_move_out_month
FROM households household
JOIN fee_statements statement ON statement.unit_id = household.unit_id
WHERE (household.move_in_date IS NULL OR household.move_in_date < statement.month + interval '1 month')
    AND (household.move_out_date IS NULL OR household.move_out_date > greatest(statement.month, household.move_in_date))
    -- A move-in date that was set too early must not expose the previous occupant's months.
    AND NOT EXISTS (
        SELECT FROM households previous
        WHERE previous.unit_id = household.unit_id AND previous.status = 'ended'
            AND (household.status <> 'ended' OR previous.move_out_date < household.move_out_date)
            AND (previous.move_in_date IS NULL OR previous.move_in_date < statement.month + interval '1 month')
            AND previous.move_out_date >= statement.month + interval '1 month');
