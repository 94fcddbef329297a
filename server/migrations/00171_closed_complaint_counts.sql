-- +goose Up
-- Closed complaints accumulate for years, so triggers keep their counts. Open ones are counted when read.
CREATE TABLE closed_complaint_counts (
    complex_id uuid NOT NULL REFERENCES complexes,
    status text NOT NULL,
    category text NOT NULL,
    assignee_id uuid,
    complaint_count integer NOT NULL,
    UNIQUE NULLS NOT DISTINCT (complex_id, status, category, assignee_id)
);

-- Adds the closed complaints of the transition table "changed" to the counts, multiplied by the trigger's argument.
-- +goose StatementBegin
CREATE FUNCTION adjust_closed_complaint_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO closed_complaint_counts AS stored
    SELECT complex_id, status, category, assignee_id, count(*) * TG_ARGV[0]::int
    FROM changed WHERE closed_at IS NOT NULL GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4
    ON CONFLICT (complex_id, status, category, assignee_id) DO UPDATE SET complaint_count = stored.complaint_count + excluded.complaint_count;
    DELETE FROM closed_complaint_counts WHERE complaint_count = 0 AND complex_id IN (SELECT complex_id FROM changed);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER add_inserted AFTER INSERT ON complaints REFERENCING NEW TABLE AS changed
    EXECUTE FUNCTION adjust_closed_complaint_counts('1');
CREATE TRIGGER add_updated AFTER UPDATE ON complaints REFERENCING NEW TABLE AS changed
    EXECUTE FUNCTION adjust_closed_complaint_counts('1');
CREATE TRIGGER subtract_updated AFTER UPDATE ON complaints REFERENCING OLD TABLE AS changed
    EXECUTE FUNCTION adjust_closed_complaint_counts('-1');
CREATE TRIGGER subtract_deleted AFTER DELETE ON complaints REFERENCING OLD TABLE AS changed
    EXECUTE FUNCTION adjust_closed_complaint_counts('-1');

INSERT INTO closed_complaint_counts
SELECT complex_id, status, category, assignee_id, count(*) FROM complaints WHERE closed_at IS NOT NULL GROUP BY 1, 2, 3, 4;
