-- +goose Up
-- The secret with which a door of the kind "intercom" places calls.
CREATE TABLE intercom_credentials (
    door_id uuid PRIMARY KEY,
    complex_id uuid NOT NULL,
    credential_id uuid NOT NULL UNIQUE,
    issued_at timestamptz NOT NULL,
    FOREIGN KEY (complex_id, door_id) REFERENCES doors (complex_id, id) ON DELETE CASCADE,
    FOREIGN KEY (complex_id, credential_id) REFERENCES device_credentials (complex_id, id) ON DELETE CASCADE
);

-- An endpoint is one phone or device: the id of a login session or of a device credential.
CREATE TABLE calls (
    id uuid PRIMARY KEY,
    complex_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('toOffice', 'fromOffice', 'fromIntercom')),
    video boolean NOT NULL,
    status text NOT NULL CHECK (status IN ('ringing', 'active', 'ended', 'declined', 'busy', 'unanswered', 'cancelled', 'failed')),
    unit_id uuid NOT NULL,
    staff_role text CHECK (staff_role IN ('guard', 'manager')),
    door_id uuid,
    caller_user_id uuid REFERENCES users ON DELETE SET NULL,
    caller_endpoint_id uuid NOT NULL,
    caller_seen_at timestamptz NOT NULL,
    callee_user_id uuid REFERENCES users ON DELETE SET NULL,
    callee_endpoint_id uuid,
    callee_seen_at timestamptz,
    created_at timestamptz NOT NULL,
    answered_at timestamptz,
    ended_at timestamptz,
    UNIQUE (complex_id, id),
    FOREIGN KEY (complex_id, unit_id) REFERENCES units (complex_id, id),
    FOREIGN KEY (complex_id, door_id) REFERENCES doors (complex_id, id) ON DELETE CASCADE,
    CHECK ((kind = 'fromIntercom') = (door_id IS NOT NULL)),
    CHECK ((kind = 'fromIntercom') = (staff_role IS NULL)),
    CHECK ((status IN ('ringing', 'active')) = (ended_at IS NULL))
);
CREATE UNIQUE INDEX calls_one_per_caller ON calls (caller_endpoint_id) WHERE ended_at IS NULL;
CREATE INDEX ON calls (caller_user_id);
CREATE INDEX ON calls (callee_user_id);
CREATE INDEX ON calls (created_at);

-- The users who placed a call or were called. It is also each user's history.
CREATE TABLE call_participants (
    complex_id uuid NOT NULL,
    call_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- True while the user's phones ring or the user is a party.
    engaged boolean NOT NULL,
    declined boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (call_id, user_id),
    FOREIGN KEY (complex_id, call_id) REFERENCES calls (complex_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX call_participants_one_engagement ON call_participants (user_id) WHERE engaged;
CREATE INDEX ON call_participants (user_id, created_at DESC, call_id DESC);
