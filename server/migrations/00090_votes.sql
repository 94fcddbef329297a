-- +goose Up
CREATE TABLE votes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    title text NOT NULL,
    description text NOT NULL,
    attachment_urls text[] NOT NULL,
    options text[] NOT NULL,
    scope text NOT NULL CHECK (scope IN ('household', 'owner', 'member')),
    -- Empty for the whole complex.
    buildings text[] NOT NULL,
    threshold text CHECK (threshold IN ('turnoutOverHalf', 'turnoutTenth', 'approvalOverHalf')),
    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'scheduled', 'open', 'counting', 'closed')),
    opens_at timestamptz NOT NULL,
    closes_at timestamptz NOT NULL,
    -- Set at the opening. remind_at is NULL again once the reminder is sent.
    eligible_count integer NOT NULL DEFAULT 0,
    remind_at timestamptz,
    -- Set when voting ends. closed_by_name is NULL for a close on schedule.
    closed_at timestamptz,
    closed_by_name text,
    ballot_count integer,
    app_counts integer[],
    -- Set by the paper count. The names outlive the accounts, as part of the record.
    paper_counts integer[],
    invalid_count integer NOT NULL DEFAULT 0,
    counted_by uuid REFERENCES users ON DELETE SET NULL,
    counted_by_name text,
    confirmed_by_name text,
    released_at timestamptz,
    UNIQUE (complex_id, id),
    CHECK (closes_at > opens_at),
    CHECK ((status = 'closed') = (released_at IS NOT NULL))
);
CREATE INDEX ON votes (complex_id, closes_at DESC, id DESC);
CREATE INDEX ON votes (status) WHERE status IN ('scheduled', 'open');
CREATE INDEX ON votes (counted_by);

-- The voter list, frozen at the opening. A row holds its voter's one ballot, so app and paper exclude each other.
-- The fill factor keeps the update of a ballot on its page and out of the indexes.
CREATE TABLE vote_voters (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    vote_id uuid NOT NULL,
    -- A household id, or a membership id in a vote per member. It has no foreign key, as the row outlives both.
    voter_key uuid NOT NULL,
    building text NOT NULL,
    number text NOT NULL,
    sort_key text COLLATE "C" NOT NULL,
    channel text CHECK (channel IN ('app', 'paper')),
    recorded_at timestamptz,
    -- Erased when voting ends.
    option_index integer CHECK (option_index >= 0),
    UNIQUE (voter_key, vote_id),
    FOREIGN KEY (complex_id, vote_id) REFERENCES votes (complex_id, id) ON DELETE CASCADE,
    CHECK ((channel IS NULL) = (recorded_at IS NULL)),
    CHECK (option_index IS NULL OR channel = 'app')
) WITH (fillfactor = 80);
CREATE INDEX ON vote_voters (vote_id, sort_key, id);
