-- name: ListPlaces :many
SELECT places.id, name, specialty, address, latitude, longitude,
    EXISTS (SELECT FROM coupons WHERE place_id = places.id AND expiry_date >= @today) AS has_coupon
FROM places WHERE places.complex_id = @complex_id AND category = @category
ORDER BY name, address;

-- name: GetPlace :one
SELECT * FROM places WHERE complex_id = @complex_id AND id = @id;

-- name: LockComplex :exec
SELECT FROM complexes WHERE id = @id FOR NO KEY UPDATE;

-- name: CountPlaces :one
SELECT count(*)::int FROM places WHERE complex_id = @complex_id AND category = @category;

-- name: CreatePlace :one
INSERT INTO places (complex_id, category, name, specialty, address, phone, hours, latitude, longitude)
VALUES (@complex_id, @category, @name, @specialty, @address, @phone, @hours, @latitude, @longitude)
RETURNING *;

-- name: UpdatePlace :one
UPDATE places SET category = @category, name = @name, specialty = @specialty, address = @address, phone = @phone,
    hours = @hours, latitude = @latitude, longitude = @longitude
WHERE complex_id = @complex_id AND id = @id
RETURNING *;

-- name: DeletePlace :one
DELETE FROM places WHERE complex_id = @complex_id AND id = @id RETURNING name;

-- name: GetComplexCoordinates :one
SELECT latitude, longitude FROM complexes WHERE id = @id;

-- name: CreateImport :one
INSERT INTO place_imports (complex_id, category, file_name, places, status, created_at)
VALUES (@complex_id, @category, @file_name, @places, @status, @now)
RETURNING id;

-- name: LockImport :one
SELECT category, file_name, status FROM place_imports WHERE complex_id = @complex_id AND id = @id FOR UPDATE;

-- name: ApplyImport :exec
-- An empty cell keeps the stored value.
INSERT INTO places (complex_id, category, name, specialty, address, phone, hours, latitude, longitude)
SELECT place_imports.complex_id, place_imports.category, place ->> 'name', place ->> 'specialty', place ->> 'address',
    place ->> 'phone', place ->> 'hours', (place ->> 'latitude')::float8, (place ->> 'longitude')::float8
FROM place_imports, jsonb_array_elements(place_imports.places) place
WHERE place_imports.id = @id
ON CONFLICT ON CONSTRAINT places_identity DO UPDATE SET
    specialty = coalesce(nullif(excluded.specialty, ''), places.specialty),
    phone = coalesce(nullif(excluded.phone, ''), places.phone),
    hours = coalesce(nullif(excluded.hours, ''), places.hours),
    latitude = coalesce(excluded.latitude, places.latitude),
    longitude = coalesce(excluded.longitude, places.longitude);

-- name: MarkImportConfirmed :exec
UPDATE place_imports SET status = 'confirmed', places = '[]' WHERE id = @id;

-- name: DeleteOldImports :exec
DELETE FROM place_imports WHERE created_at < @cutoff;
