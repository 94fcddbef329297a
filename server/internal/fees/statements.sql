-- Without a household, this lists every statement of the unit.
-- name: ListStatements :many
SELECT statement.month, statement.amounts, statement.total, statement.arrears, statement.amount_due, statement.corrected,
    revision.labels, revision.due_date, revision.reason, average.average AS area_average,
    coalesce(occupancy.is_move_in_month, false)::boolean AS is_move_in_month
FROM fee_statements statement
JOIN fee_revisions revision ON revision.id = statement.revision_id
JOIN units unit ON unit.id = statement.unit_id
LEFT JOIN fee_area_averages average
    ON average.complex_id = statement.complex_id AND average.month = statement.month AND average.area = unit.area
LEFT JOIN (
    SELECT readable.month, readable.is_move_in_month FROM household_fee_months readable
    WHERE readable.household_id = sqlc.narg(household_id)::uuid AND readable.unit_id = @unit_id::uuid
        AND readable.month < @before_month::date AND NOT readable.is_move_out_month
    ORDER BY readable.month DESC
    LIMIT @row_limit::int) occupancy ON occupancy.month = statement.month
WHERE statement.complex_id = @complex_id AND statement.unit_id = @unit_id::uuid AND statement.month < @before_month::date
    AND (sqlc.narg(household_id)::uuid IS NULL OR occupancy.month IS NOT NULL)
ORDER BY statement.month DESC
LIMIT @row_limit::int;

-- name: ListDueDates :many
SELECT revision.id, revision.month, revision.due_date
FROM household_fee_months occupancy
JOIN fee_statements statement ON statement.unit_id = occupancy.unit_id AND statement.month = occupancy.month
JOIN fee_revisions revision ON revision.id = statement.revision_id
WHERE occupancy.complex_id = @complex_id AND occupancy.household_id = @household_id AND NOT occupancy.is_move_out_month
    AND revision.due_date >= @first_day AND revision.due_date < @end_day;

-- name: GetBankAccount :one
SELECT bank_name, bank_account_number, bank_account_holder FROM complexes WHERE id = @id;

-- name: ListUnitHouseholds :many
SELECT household.id, household.status, household.move_in_date, household.move_out_date
FROM households household
WHERE household.complex_id = @complex_id AND household.unit_id = @unit_id
    AND (household.status = 'current'
        OR household.status = 'ended' AND EXISTS (SELECT FROM household_fee_months WHERE household_id = household.id))
ORDER BY household.status, household.move_out_date DESC;

-- name: FindUnit :one
SELECT id FROM units WHERE complex_id = @complex_id AND building = @building AND number = @number;

-- name: GetCertificateHeading :one
SELECT complex.name, complex.address, complex.office_phone, unit.building, unit.number,
    ARRAY(SELECT DISTINCT membership.name FROM memberships membership
        WHERE membership.household_id = household.id
            AND (membership.status = 'verified' OR membership.status = 'left' AND household.status = 'ended')
        ORDER BY membership.name)::text[] AS member_names
FROM households household
JOIN units unit ON unit.id = household.unit_id
JOIN complexes complex ON complex.id = household.complex_id
WHERE household.complex_id = @complex_id AND household.id = @id;

-- name: ListRepairReserves :many
SELECT month, repair_reserve::bigint AS amount, is_move_in_month, is_move_out_month FROM household_fee_months
WHERE complex_id = @complex_id AND household_id = @household_id AND repair_reserve IS NOT NULL
ORDER BY month;
