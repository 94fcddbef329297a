-- name: ListNearestChargers :many
WITH nearest AS MATERIALIZED (
    SELECT station.district_id, station.id, station.name, station.address, station.latitude, station.longitude,
        station.hours, station.operator, station.operator_phone, station.restriction, station.free_parking,
        project_coordinates(station.latitude, station.longitude) <-> project_coordinates(@latitude::float8, @longitude::float8) AS distance
    FROM charger_stations station
    WHERE station.district_id = ANY(@district_ids::uuid[])
    ORDER BY distance
    LIMIT 100
)
SELECT nearest.district_id, nearest.id AS station_id, nearest.name, nearest.address, nearest.latitude, nearest.longitude,
    nearest.hours, nearest.operator, nearest.operator_phone, nearest.restriction, nearest.free_parking,
    charger.id, charger.connectors, charger.status, charger.output_kilowatts, charger.restricted
FROM nearest
-- The ordered lateral subquery is one index lookup per station. A plain join can scan every charger.
CROSS JOIN LATERAL (
    SELECT id, connectors, status, output_kilowatts, restricted FROM chargers
    WHERE chargers.district_id = nearest.district_id AND chargers.station_id = nearest.id
    ORDER BY id
) charger
-- 5 km. Inside the CTE, this condition makes the planner sort every station in the radius instead of walking the index.
WHERE nearest.distance <= 0.045
ORDER BY nearest.distance, nearest.id, charger.id;

-- name: ListComplexDistricts :many
SELECT district.id, district.synchronized_at, complexes.latitude, complexes.longitude
FROM complex_charger_districts link
JOIN charger_districts district ON district.id = link.district_id
JOIN complexes ON complexes.id = link.complex_id
WHERE link.complex_id = @complex_id;

-- name: ListDistrictSummaries :many
SELECT district.code, district.synchronized_at,
    (SELECT count(*) FROM charger_stations WHERE charger_stations.district_id = district.id)::int AS station_count
FROM complex_charger_districts link
JOIN charger_districts district ON district.id = link.district_id
WHERE link.complex_id = @complex_id
ORDER BY district.code;

-- name: LockComplex :exec
SELECT FROM complexes WHERE id = @id FOR NO KEY UPDATE;

-- name: CreateDistricts :exec
INSERT INTO charger_districts (code, next_poll_at) SELECT unnest(@codes::text[]), @now ON CONFLICT DO NOTHING;

-- name: UnlinkDistricts :exec
DELETE FROM complex_charger_districts WHERE complex_id = @complex_id;

-- name: LinkDistricts :exec
INSERT INTO complex_charger_districts (complex_id, district_id)
SELECT @complex_id, id FROM charger_districts WHERE code = ANY(@codes::text[]);

-- name: DeleteUnusedDistricts :exec
DELETE FROM charger_districts WHERE NOT EXISTS (SELECT FROM complex_charger_districts WHERE district_id = charger_districts.id);

-- name: ListDueDistricts :many
SELECT id FROM charger_districts
WHERE next_poll_at <= @now AND EXISTS (SELECT FROM complex_charger_districts WHERE district_id = charger_districts.id);

-- name: ClaimDistrict :one
UPDATE charger_districts SET next_poll_at = @next_poll_at WHERE id = @id AND next_poll_at <= @now RETURNING *;

-- name: PostponePolls :exec
UPDATE charger_districts SET next_poll_at = @next_poll_at;

-- name: MarkSynchronized :exec
UPDATE charger_districts
SET synchronized_at = @now::timestamptz, reloaded_at = CASE WHEN @is_reload::boolean THEN @now::timestamptz ELSE reloaded_at END
WHERE id = @id;

-- name: ListDistrictComplexes :many
SELECT complex_id FROM complex_charger_districts WHERE district_id = @district_id;

-- name: DeleteStations :execrows
DELETE FROM charger_stations WHERE district_id = @district_id;

-- name: CreateStations :copyfrom
INSERT INTO charger_stations (district_id, id, name, address, latitude, longitude, hours, operator, operator_phone, restriction, free_parking)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: CreateChargers :copyfrom
INSERT INTO chargers (district_id, station_id, id, connectors, status, output_kilowatts, restricted)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: UpdateStatuses :exec
UPDATE chargers SET status = change.status
FROM (SELECT unnest(@station_ids::text[]) AS station_id, unnest(@charger_ids::text[]) AS id, unnest(@statuses::text[]) AS status) change
WHERE chargers.district_id = @district_id AND chargers.station_id = change.station_id AND chargers.id = change.id;
