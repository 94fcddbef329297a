-- +goose Up
-- The rules that a manager has replaced. A month is charged by the row with the lowest last_month that is not
-- before it, and by parking_settings when there is none.
CREATE TABLE past_parking_rates (
    complex_id uuid NOT NULL REFERENCES complexes,
    last_month date NOT NULL,
    allowance integer NOT NULL,
    extra_vehicle_fee integer NOT NULL,
    fee_tiers integer[] NOT NULL,
    PRIMARY KEY (complex_id, last_month)
);

-- The same for a household whose own terms changed or that transferred to another unit.
CREATE TABLE past_household_parking_terms (
    household_id uuid NOT NULL,
    complex_id uuid NOT NULL,
    last_month date NOT NULL,
    unit_id uuid NOT NULL,
    -- NULL when the complex's rules applied.
    allowance integer,
    extra_vehicle_fee integer,
    PRIMARY KEY (household_id, last_month),
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id) ON DELETE CASCADE,
    FOREIGN KEY (complex_id, unit_id) REFERENCES units (complex_id, id) ON DELETE CASCADE
);

-- The order of a household's finished passes.
CREATE INDEX visitor_passes_by_household_activity ON visitor_passes (household_id, coalesce(entry_at, created_at) DESC, id DESC);

-- Plate candidates now match digits anywhere in the plate, which these indexes cannot serve.
DROP INDEX vehicles_complex_id_right_idx, unknown_plate_checks_complex_id_right_idx;
CREATE INDEX ON vehicles (complex_id);
