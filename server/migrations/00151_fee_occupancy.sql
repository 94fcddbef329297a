-- +goose Up
-- The same rows as before, with the repair reserve. The earlier occupancies of the unit are now read once for
-- a household instead of twice for each of its months.
CREATE OR REPLACE VIEW household_fee_months AS
SELECT household.id AS household_id, household.complex_id, statement.unit_id, statement.month,
    (coalesce(household.move_in_date >= statement.month, false) OR previous.days @> (statement.month - 1))::boolean AS is_move_in_month,
    coalesce(household.move_out_date < statement.month + interval '1 month', false)::boolean AS is_move_out_month,
    statement.repair_reserve
FROM households household
CROSS JOIN LATERAL (
    SELECT coalesce(range_agg(daterange(earlier.move_in_date, earlier.move_out_date)), '{}') AS days
    FROM households earlier
    WHERE earlier.unit_id = household.unit_id AND earlier.status = 'ended'
        AND (household.status <> 'ended' OR earlier.move_out_date < household.move_out_date)
        AND coalesce(earlier.move_in_date, '-infinity') < earlier.move_out_date) previous
JOIN fee_statements statement ON statement.unit_id = household.unit_id
WHERE (household.move_in_date IS NULL OR household.move_in_date < statement.month + interval '1 month')
    AND (household.move_out_date IS NULL OR household.move_out_date > greatest(statement.month, household.move_in_date))
    -- A move-in date that was set too early must not expose the previous occupant's months.
    AND NOT previous.days @> ((statement.month + interval '1 month')::date - 1);
