-- name: ListChats :many
SELECT * FROM chat_summaries
WHERE complex_id = @complex_id AND viewer_id = @viewer_id::uuid AND last_message <> ''
    AND (updated_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY updated_at DESC, id DESC
LIMIT @fetch_count::int;

-- name: GetChat :one
SELECT * FROM chat_summaries WHERE complex_id = @complex_id AND id = @id AND viewer_id = @viewer_id::uuid;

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

-- name: GetOwnMessageText :one
SELECT text FROM chat_messages WHERE id = @id AND chat_id = @chat_id AND sender_id = @sender_id::uuid;

-- name: CreateMessage :exec
INSERT INTO chat_messages (id, complex_id, chat_id, sender_id, text, created_at)
VALUES (@id, @complex_id, @chat_id, @sender_id::uuid, @text, @created_at);

-- name: DeleteMessage :one
DELETE FROM chat_messages WHERE complex_id = @complex_id AND id = @id RETURNING *;

-- name: DeleteMessagesOfSender :many
DELETE FROM chat_messages WHERE sender_id = @sender_id::uuid RETURNING *;
