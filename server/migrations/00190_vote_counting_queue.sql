-- +goose Up
CREATE INDEX ON votes (complex_id, closed_at) WHERE status = 'counting';
