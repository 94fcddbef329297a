-- name: CreateTicket :exec
INSERT INTO support_tickets (id, user_id, text, mail_at, created_at) VALUES (@id, @user_id, @text, @now::timestamptz, @now::timestamptz)
ON CONFLICT (id) DO NOTHING;

-- name: GetTicketAuthor :one
SELECT user_id FROM support_tickets WHERE id = @id;

-- name: ListTickets :many
SELECT id, text, mail_at, created_at FROM support_tickets
WHERE user_id = @user_id AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: ListDueTickets :many
SELECT id FROM support_tickets WHERE mail_at <= @now::timestamptz;

-- name: ClaimTicket :one
WITH claimed AS (
    UPDATE support_tickets SET mail_at = @retry_at::timestamptz
    WHERE support_tickets.id = @id AND mail_at <= @now::timestamptz
    RETURNING user_id, text
)
SELECT claimed.text, users.email, users.nickname, complex.name AS complex_name, membership.role, membership.status
FROM claimed
JOIN users ON users.id = claimed.user_id
LEFT JOIN memberships membership ON membership.user_id = users.id AND membership.status <> 'left'
LEFT JOIN complexes complex ON complex.id = membership.complex_id;

-- name: MarkTicketMailed :exec
UPDATE support_tickets SET mail_at = NULL WHERE id = @id;

-- name: DeleteTicketsBefore :exec
DELETE FROM support_tickets WHERE created_at <= @cutoff;
