-- +goose Up
-- The distinct two-character substrings of content. Unlike trigrams, they index two-syllable Korean words in any locale.
-- +goose StatementBegin
CREATE FUNCTION get_bigrams(content text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
    SELECT ARRAY(SELECT DISTINCT lower(substr(content, n, 2)) COLLATE "C" FROM generate_series(1, length(content) - 1) n)
$$;
-- +goose StatementEnd

CREATE TABLE user_blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON user_blocks (blocked_id);

CREATE TABLE posts (
    id uuid PRIMARY KEY,
    complex_id uuid NOT NULL REFERENCES complexes,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    is_official boolean NOT NULL DEFAULT false,
    topic text NOT NULL CHECK (topic IN ('general', 'question', 'news', 'lostAndFound')),
    text text NOT NULL,
    photo_urls text[] NOT NULL DEFAULT '{}',
    status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'removed')),
    removal_reason text,
    removed_at timestamptz,
    edited boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (complex_id, id)
);
CREATE INDEX posts_feed ON posts (complex_id, created_at DESC, id DESC) WHERE status = 'visible';
CREATE INDEX posts_search ON posts USING gin (get_bigrams(text));
CREATE INDEX ON posts (author_id);
CREATE INDEX ON posts (removed_at) WHERE removed_at IS NOT NULL;

CREATE TABLE post_likes (
    complex_id uuid NOT NULL,
    post_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (post_id, user_id),
    FOREIGN KEY (complex_id, post_id) REFERENCES posts (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON post_likes (user_id);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    complex_id uuid NOT NULL,
    post_id uuid NOT NULL,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    is_official boolean NOT NULL DEFAULT false,
    text text NOT NULL,
    edited boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (complex_id, post_id) REFERENCES posts (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON comments (post_id, created_at, id);
CREATE INDEX ON comments (author_id);

-- A withdrawn or removed listing keeps its row, so that its chats stay readable.
CREATE TABLE listings (
    id uuid PRIMARY KEY,
    complex_id uuid NOT NULL REFERENCES complexes,
    seller_id uuid REFERENCES users ON DELETE SET NULL,
    title text NOT NULL,
    description text NOT NULL,
    price integer NOT NULL CHECK (price >= 0),
    photo_urls text[] NOT NULL DEFAULT '{}',
    state text NOT NULL DEFAULT 'onSale' CHECK (state IN ('onSale', 'reserved', 'sold')),
    withdrawn_at timestamptz,
    removal_reason text,
    created_at timestamptz NOT NULL,
    UNIQUE (complex_id, id)
);
CREATE INDEX ON listings (complex_id, created_at DESC, id DESC) WHERE withdrawn_at IS NULL;
CREATE INDEX ON listings USING gin (get_bigrams(title || ' ' || description));
CREATE INDEX ON listings (seller_id, created_at DESC, id DESC);
CREATE INDEX ON listings (withdrawn_at) WHERE withdrawn_at IS NOT NULL;

CREATE TABLE chats (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    listing_id uuid NOT NULL,
    seller_id uuid REFERENCES users ON DELETE SET NULL,
    buyer_id uuid REFERENCES users ON DELETE SET NULL,
    -- The time of the last message, or of the creation.
    updated_at timestamptz NOT NULL,
    seller_read_at timestamptz NOT NULL,
    buyer_read_at timestamptz NOT NULL,
    UNIQUE (complex_id, id),
    UNIQUE (listing_id, buyer_id),
    FOREIGN KEY (complex_id, listing_id) REFERENCES listings (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON chats (seller_id);
CREATE INDEX ON chats (buyer_id);

CREATE TABLE chat_messages (
    id uuid PRIMARY KEY,
    complex_id uuid NOT NULL,
    chat_id uuid NOT NULL,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (complex_id, chat_id) REFERENCES chats (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON chat_messages (chat_id, created_at DESC, id DESC);
CREATE INDEX ON chat_messages (sender_id);

-- A case collects the reports about one target until a manager decides.
CREATE TABLE report_cases (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    target_kind text NOT NULL CHECK (target_kind IN ('post', 'comment', 'listing', 'message', 'user')),
    target_id uuid NOT NULL,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    resolved_at timestamptz,
    UNIQUE (complex_id, id)
);
CREATE UNIQUE INDEX report_cases_one_open ON report_cases (complex_id, target_kind, target_id) WHERE resolved_at IS NULL;
CREATE INDEX ON report_cases (complex_id, created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX ON report_cases (target_id);
CREATE INDEX ON report_cases (author_id);

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    case_id uuid NOT NULL,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    reason text NOT NULL CHECK (reason IN ('spam', 'abuse', 'privacy', 'fraud', 'other')),
    -- The target as the reporter saw it. Resolving the case clears both.
    copied_text text NOT NULL,
    copied_photo_urls text[] NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (case_id, reporter_id),
    FOREIGN KEY (complex_id, case_id) REFERENCES report_cases (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON reports (reporter_id);

CREATE TABLE complaints (
    id uuid PRIMARY KEY,
    complex_id uuid NOT NULL REFERENCES complexes,
    household_id uuid,
    -- The unit at the time of filing. It stays when the household transfers.
    unit_id uuid,
    plate text,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    category text NOT NULL CHECK (category IN ('complaint', 'defect')),
    location text NOT NULL,
    text text NOT NULL,
    photo_urls text[] NOT NULL DEFAULT '{}',
    status text NOT NULL DEFAULT 'received' CHECK (status IN ('received', 'inProgress', 'resolved', 'rejected')),
    assignee_id uuid REFERENCES users ON DELETE SET NULL,
    visit_date date,
    rating integer CHECK (rating BETWEEN 1 AND 5),
    created_at timestamptz NOT NULL,
    closed_at timestamptz,
    UNIQUE (complex_id, id),
    FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id),
    FOREIGN KEY (complex_id, unit_id) REFERENCES units (complex_id, id),
    CHECK ((household_id IS NULL) = (plate IS NOT NULL)),
    CHECK ((closed_at IS NOT NULL) = (status IN ('resolved', 'rejected')))
);
CREATE INDEX ON complaints (complex_id, status, created_at, id);
CREATE INDEX ON complaints (household_id, created_at DESC, id DESC);
CREATE INDEX ON complaints (author_id, created_at DESC, id DESC);
CREATE INDEX ON complaints (assignee_id);

CREATE TABLE complaint_events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    complex_id uuid NOT NULL,
    complaint_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN (
        'received', 'inProgress', 'resolved', 'rejected', 'reopened', 'reply', 'assigned', 'visitScheduled', 'visitCancelled')),
    by_staff boolean NOT NULL,
    note text NOT NULL DEFAULT '',
    visit_date date,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (complex_id, complaint_id) REFERENCES complaints (complex_id, id) ON DELETE CASCADE
);
CREATE INDEX ON complaint_events (complaint_id, sequence_number);

CREATE VIEW complaint_summaries AS
SELECT complaint.id, complaint.complex_id, complaint.household_id, complaint.author_id, complaint.plate, complaint.category,
    complaint.location, complaint.text, complaint.status, complaint.assignee_id, complaint.visit_date, complaint.created_at,
    unit.building, unit.number, assignee.name AS assignee_name
FROM complaints complaint
LEFT JOIN units unit ON unit.id = complaint.unit_id
LEFT JOIN memberships assignee
    ON assignee.user_id = complaint.assignee_id AND assignee.complex_id = complaint.complex_id AND assignee.status <> 'left';
