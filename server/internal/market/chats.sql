-- With an id it returns that chat alone, even without messages.
-- name: ListChats :many
SELECT sqlc.embed(chat), sqlc.embed(listing), counterpart.id AS counterpart_id, counterpart.nickname, counterpart.photo_url,
    coalesce((SELECT text FROM chat_messages WHERE chat_id = chat.id ORDER BY created_at DESC LIMIT 1), '')::text AS last_message,
    (SELECT count(*) FROM chat_messages message
        WHERE message.chat_id = chat.id AND message.sender_id IS DISTINCT FROM @viewer_id::uuid
            AND message.created_at > CASE WHEN chat.buyer_id = @viewer_id THEN chat.buyer_read_at ELSE chat.seller_read_at END
    )::int AS unread_count,
    EXISTS (SELECT FROM memberships member
        WHERE member.user_id = counterpart.id AND member.complex_id = chat.complex_id AND member.status = 'verified'
            AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = counterpart.id AND blocked_id = @viewer_id)
    ) AS is_counterpart_reachable
FROM chats chat
JOIN listings listing ON listing.id = chat.listing_id
LEFT JOIN users counterpart ON counterpart.id = CASE WHEN chat.buyer_id = @viewer_id THEN chat.seller_id ELSE chat.buyer_id END
WHERE chat.complex_id = @complex_id AND (chat.buyer_id = @viewer_id OR chat.seller_id = @viewer_id)
    AND (chat.id = sqlc.narg(id)::uuid OR sqlc.narg(id) IS NULL AND EXISTS (SELECT FROM chat_messages WHERE chat_id = chat.id))
    AND (chat.updated_at, chat.id) < (@after_time::timestamptz, @after_id::uuid)
    AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = @viewer_id AND blocked_id = counterpart.id)
ORDER BY chat.updated_at DESC, chat.id DESC
LIMIT @fetch_count::int;

-- name: CreateChat :exec
INSERT INTO chats (complex_id, listing_id, seller_id, buyer_id, updated_at, seller_read_at, buyer_read_at)
SELECT complex_id, id, seller_id, @buyer_id::uuid, @now, @now, @now FROM listings WHERE listings.id = @listing_id AND state <> 'sold'
ON CONFLICT (listing_id, buyer_id) DO NOTHING;

-- name: GetChatID :one
SELECT id FROM chats WHERE listing_id = @listing_id AND buyer_id = @buyer_id::uuid;

-- A change of the listing's state waits for this lock, so a message is stored before "sold" or sees it.
-- name: LockListingOfChat :exec
SELECT FROM listings
WHERE id = (SELECT listing_id FROM chats WHERE chats.id = @chat_id AND @viewer_id::uuid IN (chats.buyer_id, chats.seller_id))
FOR SHARE;

-- Times within a chat increase strictly, so the order of messages holds when the clocks of replicas differ.
-- name: AdvanceChatTime :one
UPDATE chats SET updated_at = greatest(@now::timestamptz, updated_at + interval '1 microsecond') WHERE id = @id RETURNING updated_at;

-- name: MarkChatRead :one
UPDATE chats SET
    buyer_read_at = CASE WHEN buyer_id = @viewer_id::uuid THEN updated_at ELSE buyer_read_at END,
    seller_read_at = CASE WHEN seller_id = @viewer_id THEN updated_at ELSE seller_read_at END
WHERE complex_id = @complex_id AND id = @id AND @viewer_id IN (buyer_id, seller_id)
RETURNING id;

-- name: ListMessages :many
SELECT * FROM chat_messages
WHERE chat_id = @chat_id AND (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: GetMessage :one
SELECT * FROM chat_messages WHERE complex_id = @complex_id AND id = @id;

-- name: HasOwnMessage :one
SELECT EXISTS (SELECT FROM chat_messages WHERE id = @id AND chat_id = @chat_id AND sender_id = @sender_id::uuid);

-- name: CreateMessage :exec
INSERT INTO chat_messages (id, complex_id, chat_id, sender_id, text, created_at)
VALUES (@id, @complex_id, @chat_id, @sender_id::uuid, @text, @created_at);

-- name: DeleteMessage :one
DELETE FROM chat_messages WHERE complex_id = @complex_id AND id = @id RETURNING *;

-- name: DeleteMessagesOfSender :exec
DELETE FROM chat_messages WHERE sender_id = @sender_id::uuid;
