-- +goose Up
ALTER TABLE doors
    ADD COLUMN beacon_id text CHECK (beacon_id ~ '^[0-9a-f]{32}$'),
    ADD COLUMN rssi_threshold integer NOT NULL DEFAULT -70 CHECK (rssi_threshold BETWEEN -100 AND -30),
    ADD COLUMN latitude double precision CHECK (latitude BETWEEN -90 AND 90),
    ADD COLUMN longitude double precision CHECK (longitude BETWEEN -180 AND 180),
    -- The line numbers that an elevator serves. Empty means the whole building.
    ADD COLUMN line_numbers integer[] NOT NULL DEFAULT '{}',
    ADD COLUMN online boolean NOT NULL DEFAULT false,
    ADD CONSTRAINT doors_complete_position CHECK ((latitude IS NULL) = (longitude IS NULL)),
    ADD CONSTRAINT doors_unique_beacon UNIQUE (complex_id, beacon_id);

ALTER TABLE access_logs
    ADD COLUMN membership_id uuid REFERENCES memberships ON DELETE SET NULL,
    -- The member's unit at the time of the attempt.
    ADD COLUMN unit_id uuid,
    ADD FOREIGN KEY (complex_id, unit_id) REFERENCES units (complex_id, id),
    DROP CONSTRAINT access_logs_method_check,
    ADD CONSTRAINT access_logs_method_check CHECK (method IN ('auto', 'manual', 'intercom', 'test'));
CREATE INDEX ON access_logs (membership_id);
CREATE INDEX ON access_logs (door_id, created_at DESC, id DESC);
CREATE INDEX ON access_logs (unit_id, created_at DESC, id DESC);
CREATE INDEX ON access_logs (complex_id, created_at DESC, id DESC) WHERE result = 'failed';
CREATE INDEX ON access_logs (complex_id, created_at DESC, id DESC) WHERE method IN ('intercom', 'test');

-- is_on and setpoint hold what the device last reported. A command changes only the command_* columns,
-- so its timeout is derived on read and has nothing to restore.
CREATE TABLE home_devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL,
    unit_id uuid NOT NULL,
    room text NOT NULL,
    name text NOT NULL,
    type text NOT NULL CHECK (type IN ('light', 'aircon', 'heating', 'plug')),
    online boolean NOT NULL DEFAULT false,
    is_on boolean NOT NULL DEFAULT false,
    setpoint double precision,
    command_on boolean NOT NULL DEFAULT false,
    command_setpoint integer,
    command_sent_at timestamptz,
    -- NULL once the command is confirmed.
    command_expires_at timestamptz,
    UNIQUE (unit_id, room, name),
    FOREIGN KEY (complex_id, unit_id) REFERENCES units (complex_id, id)
);
CREATE INDEX ON home_devices (complex_id, room, name, type);
