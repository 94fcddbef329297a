-- +goose Up
-- A row has no complex_id, because a profile photo can belong to an account without a membership.
CREATE TABLE media_files (
    name text PRIMARY KEY,
    url text NOT NULL UNIQUE,
    uploader_id uuid REFERENCES users ON DELETE SET NULL,
    owner_kind text,
    owner_id uuid,
    -- The principal.Audience values that may read the owner.
    audiences jsonb NOT NULL DEFAULT '[]',
    created_at timestamptz NOT NULL,
    CHECK ((owner_kind IS NULL) = (owner_id IS NULL))
);
CREATE INDEX ON media_files (uploader_id);
CREATE INDEX ON media_files (owner_id);
CREATE INDEX ON media_files (created_at) WHERE owner_id IS NULL;
