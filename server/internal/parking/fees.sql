-- name: GetSettings :one
SELECT * FROM parking_settings WHERE complex_id = @complex_id;

-- name: SaveSettings :exec
INSERT INTO parking_settings (complex_id, allowance, extra_vehicle_fee, fee_tiers, max_vehicle_count, monthly_pass_limit)
VALUES (@complex_id, @allowance, @extra_vehicle_fee, @fee_tiers, @max_vehicle_count, @monthly_pass_limit)
ON CONFLICT (complex_id) DO UPDATE SET allowance = excluded.allowance, extra_vehicle_fee = excluded.extra_vehicle_fee,
    fee_tiers = excluded.fee_tiers, max_vehicle_count = excluded.max_vehicle_count, monthly_pass_limit = excluded.monthly_pass_limit;

-- name: SaveTerms :exec
INSERT INTO household_parking_terms (household_id, complex_id, allowance, extra_vehicle_fee)
VALUES (@household_id, @complex_id, @allowance, @extra_vehicle_fee)
ON CONFLICT (household_id) DO UPDATE SET allowance = excluded.allowance, extra_vehicle_fee = excluded.extra_vehicle_fee;

-- name: DeleteTerms :exec
DELETE FROM household_parking_terms WHERE household_id = @household_id;

-- name: ListHouseholds :many
SELECT household.id, unit.building, unit.number, terms.allowance, terms.extra_vehicle_fee,
    (SELECT count(*) FROM vehicles WHERE vehicles.household_id = household.id AND removed_at IS NULL)::int AS vehicle_count,
    (get_sort_key(unit.building) || ' ' || get_sort_key(unit.number))::text AS sort_key
FROM households household
JOIN units unit ON unit.id = household.unit_id
LEFT JOIN household_parking_terms terms ON terms.household_id = household.id
WHERE household.complex_id = @complex_id AND unit.complex_id = @complex_id AND household.status = 'current'
    AND (get_sort_key(unit.building) || ' ' || get_sort_key(unit.number)) COLLATE "C" > @after_key::text
    AND (
        unit.building = @building::text AND @number::text IN ('', unit.number)
        OR @building::text = '' AND unit.number = @number::text
        OR @plate_part::text = '' AND terms.household_id IS NOT NULL
        OR household.id IN (SELECT vehicle.household_id FROM vehicles vehicle
            WHERE vehicle.complex_id = @complex_id AND vehicle.removed_at IS NULL AND strpos(vehicle.plate, @plate_part::text) > 0))
ORDER BY (get_sort_key(unit.building) || ' ' || get_sort_key(unit.number)) COLLATE "C"
LIMIT @fetch_count::int;
