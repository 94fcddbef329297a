-- Only the first change of a month is stored, because the rules before it are those of the previous month's end.
-- name: SavePastRates :exec
INSERT INTO past_parking_rates (complex_id, last_month, allowance, extra_vehicle_fee, fee_tiers)
VALUES (@complex_id, @last_month, @allowance, @extra_vehicle_fee, @fee_tiers)
ON CONFLICT DO NOTHING;

-- name: SavePastTerms :exec
INSERT INTO past_household_parking_terms (household_id, complex_id, last_month, unit_id, allowance, extra_vehicle_fee)
SELECT household.id, household.complex_id, @last_month, household.unit_id, terms.allowance, terms.extra_vehicle_fee
FROM households household
LEFT JOIN household_parking_terms terms ON terms.household_id = household.id
WHERE household.id = @household_id
ON CONFLICT DO NOTHING;

-- name: GetPastRates :one
SELECT allowance, extra_vehicle_fee, fee_tiers FROM past_parking_rates
WHERE complex_id = @complex_id AND last_month >= @month
ORDER BY last_month
LIMIT 1;

-- name: ListPastTerms :many
SELECT DISTINCT ON (past.household_id) past.household_id, past.allowance, past.extra_vehicle_fee
FROM past_household_parking_terms past
WHERE past.complex_id = @complex_id AND past.last_month >= @month
ORDER BY past.household_id, past.last_month;

-- A household's count can only rise at the start of the month or of a registration, so only those instants are counted.
-- A scheduled move-out removes the vehicles shortly after its date begins, so that date bounds the charge too.
-- name: ListPeakVehicleCounts :many
SELECT household.id, unit.building, unit.number, terms.allowance, terms.extra_vehicle_fee, household.move_out_date,
    max((SELECT count(*) FROM vehicles other
        WHERE other.household_id = vehicle.household_id AND other.added_at <= greatest(vehicle.added_at, @month_start::timestamptz)
            AND coalesce(other.removed_at, 'infinity') > greatest(vehicle.added_at, @month_start::timestamptz)))::int AS vehicle_count
FROM vehicles vehicle
JOIN households household ON household.complex_id = vehicle.complex_id AND household.id = vehicle.household_id
JOIN units unit ON unit.complex_id = vehicle.complex_id AND unit.id = coalesce((
    SELECT past.unit_id FROM past_household_parking_terms past
    WHERE past.household_id = household.id AND past.last_month >= @month::date ORDER BY past.last_month LIMIT 1), household.unit_id)
LEFT JOIN household_parking_terms terms ON terms.household_id = household.id
WHERE vehicle.complex_id = @complex_id AND vehicle.added_at < @month_end::timestamptz
    AND coalesce(vehicle.removed_at, 'infinity') > greatest(vehicle.added_at, @month_start::timestamptz)
    AND coalesce(household.move_out_date, 'infinity') > @month::date
GROUP BY household.id, unit.id, terms.household_id
ORDER BY get_sort_key(unit.building), get_sort_key(unit.number), household.move_out_date;
