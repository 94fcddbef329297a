-- name: CreateUser :one
INSERT INTO users (email, password_hash, nickname, terms_version, created_at)
VALUES (@email, @password_hash, @nickname, @terms_version, @now)
RETURNING id;

-- name: GetUserByEmail :one
SELECT id, password_hash FROM users WHERE email = @email;

-- name: LockUserWithPassword :one
SELECT id FROM users WHERE id = @id AND password_hash = @password_hash FOR SHARE;

-- name: GetPasswordHash :one
SELECT password_hash FROM users WHERE id = @id;

-- name: UpdatePasswordHash :exec
UPDATE users SET password_hash = @password_hash WHERE id = @id;

-- name: CreateLoginSession :one
INSERT INTO login_sessions (user_id, device_name, created_at, refreshed_at)
VALUES (@user_id, @device_name, @now, @now)
RETURNING id;

-- name: UpdateRefreshTime :exec
UPDATE login_sessions SET refreshed_at = @now WHERE id = @id;

-- name: DeleteLoginSession :exec
DELETE FROM login_sessions WHERE id = @id;

-- name: DeleteOtherLoginSessions :exec
DELETE FROM login_sessions WHERE user_id = @user_id AND id <> @retained_id;

-- name: CreateRefreshToken :exec
INSERT INTO refresh_tokens (token_hash, login_session_id, expires_at)
VALUES (@token_hash, @login_session_id, @expires_at);

-- name: LockRefreshToken :one
SELECT token.login_session_id, token.used_at, session.user_id
FROM refresh_tokens token
JOIN login_sessions session ON session.id = token.login_session_id
WHERE token.token_hash = @token_hash AND token.expires_at > @now
FOR UPDATE OF session, token;

-- name: MarkRefreshTokenUsed :exec
UPDATE refresh_tokens SET used_at = @now::timestamptz WHERE token_hash = @token_hash;

-- name: IsRefreshTokenUnused :one
SELECT EXISTS (SELECT FROM refresh_tokens WHERE token_hash = @token_hash AND used_at IS NULL);

-- name: UpsertPasswordReset :execrows
INSERT INTO password_resets (user_id, code_hash, expires_at)
SELECT id, @code_hash, @expires_at FROM users WHERE email = @email
ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at;

-- name: ConsumePasswordReset :one
DELETE FROM password_resets USING users
WHERE users.id = password_resets.user_id AND users.email = @email AND code_hash = @code_hash AND expires_at > @now
RETURNING user_id;

-- name: DeleteExpiredCredentials :exec
WITH tokens AS (DELETE FROM refresh_tokens WHERE refresh_tokens.expires_at <= @now),
resets AS (DELETE FROM password_resets WHERE password_resets.expires_at <= @now)
DELETE FROM login_sessions WHERE refreshed_at <= @idle_cutoff;

-- name: GetPrincipal :one
SELECT session.user_id, membership.id AS membership_id, membership.complex_id, membership.household_id,
    membership.unit_id, unit.building, complex.timezone,
    get_access(membership.role, membership.status, membership.starts_at, membership.ends_at, @now)::text AS access
FROM login_sessions session
LEFT JOIN memberships membership ON membership.user_id = session.user_id AND membership.status <> 'left'
LEFT JOIN complexes complex ON complex.id = membership.complex_id
LEFT JOIN units unit ON unit.id = membership.unit_id
WHERE session.id = @login_session_id;

-- name: CreateDeviceCredential :one
INSERT INTO device_credentials (complex_id, secret_hash) VALUES (@complex_id, @secret_hash) RETURNING id;

-- name: DeleteDeviceCredential :exec
DELETE FROM device_credentials WHERE id = @id;

-- name: GetDeviceCredential :one
SELECT credential.id, credential.complex_id, complex.timezone
FROM device_credentials credential
JOIN complexes complex ON complex.id = credential.complex_id
WHERE credential.secret_hash = @secret_hash OR credential.id = @id;
