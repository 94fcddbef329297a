-- name: ListIntercoms :many
SELECT door.id, door.name, door.building, door.enabled, credential.issued_at
FROM doors door LEFT JOIN intercom_credentials credential ON credential.door_id = door.id
WHERE door.complex_id = @complex_id AND door.kind = 'intercom'
ORDER BY get_sort_key(door.building) NULLS FIRST, door.name;

-- name: LockIntercom :one
SELECT name FROM doors WHERE complex_id = @complex_id AND id = @id AND kind = 'intercom' FOR NO KEY UPDATE;

-- name: GetIntercomByCredential :one
SELECT door.id, door.building
FROM intercom_credentials credential JOIN doors door ON door.id = credential.door_id
WHERE credential.credential_id = @credential_id AND door.kind = 'intercom' AND door.enabled;

-- name: GetIntercomCredentialID :one
SELECT credential_id FROM intercom_credentials WHERE door_id = @door_id;

-- name: CreateIntercomCredential :exec
INSERT INTO intercom_credentials (door_id, complex_id, credential_id, issued_at) VALUES (@door_id, @complex_id, @credential_id, @now);
