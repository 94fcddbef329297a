-- +goose Up
-- had_members outlives account deletion, so approval still warns that the household holds a family's records.
ALTER TABLE households ADD COLUMN had_members boolean NOT NULL DEFAULT false;
CREATE INDEX households_scheduled ON households (unit_id)
    WHERE status = 'incoming' OR (status = 'current' AND move_out_date IS NOT NULL);

-- The declared values come from the member. relation is set only when a manager confirms it.
ALTER TABLE memberships
    ADD COLUMN declared_relation text NOT NULL DEFAULT 'family' CHECK (declared_relation IN ('owner', 'tenant', 'family')),
    ADD COLUMN declared_move_in_date date;
CREATE INDEX memberships_scheduled ON memberships (ends_at) WHERE status = 'verified' AND ends_at IS NOT NULL;
CREATE INDEX memberships_by_user ON memberships (user_id);
CREATE INDEX memberships_by_unit ON memberships (unit_id);
CREATE INDEX memberships_by_decider ON memberships (decided_by);
CREATE INDEX memberships_staff ON memberships (complex_id) WHERE role <> 'resident' AND status = 'verified';
CREATE INDEX audit_entries_by_actor ON audit_entries (actor_id);
CREATE INDEX units_in_address_order ON units (complex_id, get_sort_key(building), get_sort_key(number));

ALTER TABLE invitations
    ADD COLUMN household_id uuid UNIQUE,
    ADD COLUMN created_by uuid REFERENCES users ON DELETE CASCADE,
    ADD FOREIGN KEY (complex_id, household_id) REFERENCES households (complex_id, id),
    ADD CHECK ((role = 'resident') = (household_id IS NOT NULL));
CREATE INDEX ON invitations (complex_id, role);
CREATE INDEX ON invitations (created_by);

-- A previewed spreadsheet. unit_rows is a JSON array that is applied as a whole.
CREATE TABLE unit_imports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    complex_id uuid NOT NULL REFERENCES complexes,
    file_name text NOT NULL,
    unit_rows jsonb NOT NULL,
    error_count integer NOT NULL,
    applied boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);

CREATE TABLE support_tickets (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text text NOT NULL,
    -- The time of the next attempt to mail the ticket, or NULL once it is mailed.
    mail_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON support_tickets (user_id, created_at DESC, id DESC);
CREATE INDEX ON support_tickets (mail_at) WHERE mail_at IS NOT NULL;
