-- +goose Up
ALTER TABLE notices
    -- An empty array is the whole complex.
    ADD buildings text[] NOT NULL DEFAULT '{}',
    ADD attachment_urls text[] NOT NULL DEFAULT '{}',
    ADD notify boolean NOT NULL DEFAULT true,
    -- True until the publication task has run at published_at.
    ADD scheduled boolean NOT NULL DEFAULT false;
CREATE INDEX ON notices (published_at) WHERE scheduled;
CREATE INDEX ON notices (created_by);

-- Whether a caller with the x-access level "access", who lives in "building", may read a notice.
-- For the same rule written with AND and OR, the planner expects few rows and sorts them all instead of using the list's index.
-- +goose StatementBegin
CREATE FUNCTION can_read_notice(is_public boolean, is_scheduled boolean, buildings text[], access text, building text)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE
        WHEN access = 'manager' THEN true
        WHEN is_scheduled THEN false
        WHEN access = 'applicant' AND NOT is_public THEN false
        ELSE cardinality(buildings) = 0 OR access = 'guard' OR building = ANY(buildings)
    END
$$;
-- +goose StatementEnd

CREATE TABLE broadcasts (
    id uuid PRIMARY KEY,
    complex_id uuid NOT NULL REFERENCES complexes,
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
    -- An empty array is the whole complex.
    buildings text[] NOT NULL,
    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'synthesising', 'sent', 'failed')),
    -- The planned time, replaced by the actual time when the inbox rows are written.
    send_at timestamptz NOT NULL,
    -- Both are set with the inbox rows. notification_id has no foreign key, because the broadcast outlives it.
    audio_url text,
    notification_id uuid,
    CHECK ((audio_url IS NULL) = (notification_id IS NULL))
);
CREATE INDEX ON broadcasts (complex_id, send_at DESC, id DESC);
CREATE INDEX ON broadcasts (send_at) WHERE status IN ('draft', 'synthesising');
