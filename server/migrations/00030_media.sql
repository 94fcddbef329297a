-- +goose Up
-- A row has no complex_id, because a profile photo can belong to an account without a membership.
CREATE TABLE media_files (
    name text PRIMARY KEY,
    url text NOT NULL UNIQUE,
    uploader_id uuid REFERENCES users ON DELETE SET NULL,
    -- Whether the file has a row in media_attachments. It lets the cleanup use a partial index.
    attached boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON media_files (uploader_id);
CREATE INDEX ON media_files (created_at) WHERE NOT attached;

CREATE TABLE media_attachments (
    owner_id uuid NOT NULL,
    owner_kind text NOT NULL,
    url text NOT NULL REFERENCES media_files (url),
    -- The principal.Audience values that may read the owner.
    audiences jsonb NOT NULL,
    PRIMARY KEY (owner_id, owner_kind, url)
);
CREATE INDEX ON media_attachments (url);
