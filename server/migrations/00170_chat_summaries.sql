-- +goose Up
DROP INDEX chats_seller_id_idx, chats_buyer_id_idx;
CREATE INDEX ON chats (seller_id, updated_at DESC, id DESC);
CREATE INDEX ON chats (buyer_id, updated_at DESC, id DESC);

-- Two rows per chat. A user's latest chats are a merge of the two indexes above, which OR would not allow.
CREATE VIEW chat_participants AS
SELECT id, complex_id, listing_id, updated_at, buyer_id AS viewer_id, seller_id AS counterpart_id, buyer_read_at AS read_at FROM chats
UNION ALL
SELECT id, complex_id, listing_id, updated_at, seller_id AS viewer_id, buyer_id AS counterpart_id, seller_read_at AS read_at FROM chats;

-- A chat as viewer_id sees it. It is absent while the viewer blocks the counterpart.
CREATE VIEW chat_summaries AS
SELECT chat.id, chat.complex_id, chat.viewer_id, chat.counterpart_id, chat.updated_at, counterpart.nickname, counterpart.photo_url,
    chat.listing_id, listing.title, listing.price, listing.state, listing.photo_urls, listing.withdrawn_at,
    coalesce((SELECT text FROM chat_messages WHERE chat_id = chat.id ORDER BY created_at DESC LIMIT 1), '')::text AS last_message,
    (SELECT count(*) FROM chat_messages message
        WHERE message.chat_id = chat.id AND message.sender_id IS DISTINCT FROM chat.viewer_id AND message.created_at > chat.read_at
    )::int AS unread_count,
    EXISTS (SELECT FROM memberships member
        WHERE member.user_id = chat.counterpart_id AND member.complex_id = chat.complex_id AND member.status = 'verified'
            AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = chat.counterpart_id AND blocked_id = chat.viewer_id)
    ) AS is_counterpart_reachable
FROM chat_participants chat
JOIN listings listing ON listing.id = chat.listing_id
LEFT JOIN users counterpart ON counterpart.id = chat.counterpart_id
WHERE NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = chat.viewer_id AND blocked_id = chat.counterpart_id);
