-- name: RemoveHouseholdVehicles :exec
UPDATE vehicles SET removed_at = @now::timestamptz WHERE household_id = @household_id AND removed_at IS NULL;

-- name: DeleteHouseholdClaims :exec
DELETE FROM vehicle_claims WHERE household_id = @household_id;

-- name: TransferVehicles :exec
UPDATE vehicles SET household_id = @successor_id WHERE household_id = @household_id;

-- name: TransferPastTerms :exec
UPDATE past_household_parking_terms SET household_id = @successor_id WHERE household_id = @household_id;

-- name: TransferPasses :exec
UPDATE visitor_passes SET household_id = @successor_id WHERE household_id = @household_id;

-- name: CopyClaims :exec
INSERT INTO vehicle_claims (complex_id, household_id, plate, model, created_at)
SELECT claim.complex_id, @successor_id, claim.plate, claim.model, claim.created_at
FROM vehicle_claims claim WHERE claim.household_id = @household_id
ON CONFLICT DO NOTHING;

-- name: CopyTerms :exec
INSERT INTO household_parking_terms (household_id, complex_id, allowance, extra_vehicle_fee)
SELECT @successor_id, terms.complex_id, terms.allowance, terms.extra_vehicle_fee
FROM household_parking_terms terms WHERE terms.household_id = @household_id
ON CONFLICT DO NOTHING;

-- name: DeleteExpiredRecords :exec
WITH events AS (DELETE FROM gate_events WHERE occurred_at < @record_cutoff::timestamptz),
    passes AS (DELETE FROM visitor_passes WHERE ends_at < @record_cutoff::timestamptz),
    checks AS (DELETE FROM unknown_plate_checks WHERE checked_at < @record_cutoff::timestamptz),
    rates AS (DELETE FROM past_parking_rates WHERE last_month + interval '1 month' < @charge_cutoff::timestamptz),
    terms AS (DELETE FROM past_household_parking_terms WHERE last_month + interval '1 month' < @charge_cutoff::timestamptz)
DELETE FROM vehicles WHERE removed_at < @charge_cutoff::timestamptz;
