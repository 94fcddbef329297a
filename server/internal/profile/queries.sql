-- name: GetUser :one
SELECT email, nickname, photo_url FROM users WHERE id = @id;

-- name: GetMembership :one
SELECT membership.status, membership.name, membership.rejection_reason, membership.starts_at, membership.ends_at, membership.created_at,
    complex.name AS complex_name, complex.address, complex.latitude, complex.longitude, complex.timezone,
    unit.building, unit.number, unit.floor
FROM memberships membership
JOIN complexes complex ON complex.id = membership.complex_id
LEFT JOIN units unit ON unit.id = membership.unit_id
WHERE membership.id = @id;

-- name: UpdateNickname :exec
UPDATE users SET nickname = @nickname WHERE id = @id;

-- name: UpdatePhoto :exec
UPDATE users SET photo_url = @photo_url WHERE id = @id;
