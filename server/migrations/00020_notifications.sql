-- +goose Up
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    deduplication_key text,
    category text NOT NULL CHECK (category IN ('notices', 'events', 'household', 'community', 'benefits')),
    title_ko text NOT NULL,
    title_en text NOT NULL,
    body_ko text NOT NULL,
    body_en text NOT NULL,
    link text NOT NULL,
    audio_url text,
    -- Set when the audience is whole buildings; an empty array is the whole complex.
    buildings text[],
    push_status text NOT NULL DEFAULT 'pending' CHECK (push_status IN ('pending', 'sent', 'failed', 'manual')),
    push_attempt_count integer NOT NULL DEFAULT 0,
    push_at timestamptz NOT NULL,
    delivered_at timestamptz NOT NULL,
    UNIQUE (complex_id, deduplication_key)
);
CREATE INDEX ON notifications (push_at) WHERE push_status = 'pending';
CREATE INDEX ON notifications (complex_id, link);
CREATE INDEX ON notifications (delivered_at);

CREATE TABLE inbox_items (
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    delivered_at timestamptz NOT NULL,
    read boolean NOT NULL DEFAULT false,
    PRIMARY KEY (notification_id, user_id)
);
CREATE INDEX ON inbox_items (user_id, delivered_at DESC, notification_id DESC);
CREATE INDEX ON inbox_items (user_id, delivered_at DESC) WHERE NOT read;

CREATE TABLE notification_settings (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    enabled_categories text[] NOT NULL,
    updated_at timestamptz NOT NULL
);

-- A user without settings has every category but benefits.
-- +goose StatementBegin
CREATE FUNCTION is_category_enabled(enabled_categories text[], category text) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT coalesce(category = ANY(enabled_categories), category <> 'benefits')
$$;
-- +goose StatementEnd

-- Deleting the login session removes its token, so sign-out stops pushes.
CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    login_session_id uuid NOT NULL UNIQUE REFERENCES login_sessions ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    language text NOT NULL CHECK (language IN ('ko', 'en'))
);

-- The tokens that the relay has accepted for a notification, so that a retry skips them.
CREATE TABLE push_receipts (
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    token text NOT NULL,
    PRIMARY KEY (notification_id, token)
);
