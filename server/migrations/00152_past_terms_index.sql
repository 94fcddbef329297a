-- +goose Up
-- A month's charges read the replaced terms of one complex.
CREATE INDEX ON past_household_parking_terms (complex_id, last_month);
