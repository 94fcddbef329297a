-- name: GetOffice :one
SELECT office_phone, office_opens_at, office_closes_at FROM complexes WHERE id = @id;

-- name: ListContacts :many
SELECT * FROM contacts WHERE complex_id = @complex_id ORDER BY created_at, name;

-- name: LockComplex :exec
SELECT FROM complexes WHERE id = @id FOR NO KEY UPDATE;

-- name: CreateContact :one
INSERT INTO contacts (complex_id, category, name, phone, note, created_at)
SELECT @complex_id, @category, @name, @phone, @note, @now
WHERE (SELECT count(*) FROM contacts WHERE complex_id = @complex_id) < @max_count::int
RETURNING *;

-- name: UpdateContact :one
UPDATE contacts SET category = @category, name = @name, phone = @phone, note = @note
WHERE complex_id = @complex_id AND id = @id
RETURNING *;

-- name: DeleteContact :one
DELETE FROM contacts WHERE complex_id = @complex_id AND id = @id RETURNING name;
