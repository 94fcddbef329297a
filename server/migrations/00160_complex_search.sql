-- +goose Up
-- Search ignores spaces and letter case. Stored values spare it from normalising every row for each request.
ALTER TABLE complexes
    ADD COLUMN search_name text NOT NULL GENERATED ALWAYS AS (lower(replace(name, ' ', ''))) STORED,
    ADD COLUMN search_address text NOT NULL GENERATED ALWAYS AS (lower(replace(address, ' ', ''))) STORED;
