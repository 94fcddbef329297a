-- name: CreateComplex :one
INSERT INTO complexes (name, address, latitude, longitude, timezone, created_at)
VALUES (@name, @address, @latitude, @longitude, @timezone, @now)
RETURNING id;

-- name: SearchComplexes :many
SELECT id, name, address, latitude, longitude, timezone
FROM complexes
WHERE search_name LIKE @pattern::text OR search_address LIKE @pattern::text
ORDER BY search_name LIKE @pattern::text DESC, name, address
LIMIT 30;

-- name: ListBuildings :many
SELECT building FROM units
WHERE complex_id = @complex_id AND active
GROUP BY building
ORDER BY get_sort_key(building);

-- name: GetSettings :one
SELECT office_phone, office_opens_at, office_closes_at, office_weekdays, bank_name, bank_account_number, bank_account_holder
FROM complexes WHERE id = @id;

-- name: UpdateSettings :exec
UPDATE complexes
SET office_phone = @office_phone, office_opens_at = @office_opens_at, office_closes_at = @office_closes_at, office_weekdays = @office_weekdays,
    bank_name = @bank_name, bank_account_number = @bank_account_number, bank_account_holder = @bank_account_holder
WHERE id = @id;

-- name: GetSetup :one
SELECT EXISTS (SELECT FROM units WHERE units.complex_id = complex.id) AS has_units,
    (complex.office_phone <> '')::boolean AS has_office_phone,
    (EXISTS (SELECT FROM memberships WHERE memberships.complex_id = complex.id AND status = 'verified' AND memberships.role = 'resident')
        OR EXISTS (SELECT FROM invitations WHERE invitations.complex_id = complex.id AND invitations.role = 'resident'))::boolean AS has_invited_residents
FROM complexes complex
WHERE complex.id = @id;
