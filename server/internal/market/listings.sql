-- name: ListListings :many
SELECT sqlc.embed(listing), seller.nickname, seller.photo_url,
    (SELECT count(*) FROM chats WHERE listing_id = listing.id AND EXISTS (
        SELECT FROM chat_messages WHERE chat_id = chats.id))::int AS chat_count
FROM listings listing
LEFT JOIN users seller ON seller.id = listing.seller_id
WHERE listing.complex_id = @complex_id AND listing.withdrawn_at IS NULL
    AND (listing.created_at, listing.id) < (@after_time::timestamptz, @after_id::uuid)
    AND (sqlc.narg(state)::text IS NULL OR listing.state = sqlc.narg(state))
    AND (sqlc.narg(seller_id)::uuid IS NULL OR listing.seller_id = sqlc.narg(seller_id))
    AND (@search::text = '' OR strpos(lower(listing.title || ' ' || listing.description), lower(@search)) > 0
        AND get_bigrams(listing.title || ' ' || listing.description) @> get_bigrams(@search::text))
    AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = @viewer_id AND blocked_id = listing.seller_id)
ORDER BY listing.created_at DESC, listing.id DESC
LIMIT @fetch_count::int;

-- name: GetListing :one
SELECT sqlc.embed(listing), seller.nickname, seller.photo_url,
    (SELECT count(*) FROM chats WHERE listing_id = listing.id AND EXISTS (
        SELECT FROM chat_messages WHERE chat_id = chats.id))::int AS chat_count
FROM listings listing
LEFT JOIN users seller ON seller.id = listing.seller_id
WHERE listing.complex_id = @complex_id AND listing.id = @id
    AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = @viewer_id AND blocked_id = listing.seller_id)
    AND (listing.withdrawn_at IS NULL OR listing.removal_reason IS NOT NULL AND listing.seller_id = @viewer_id);

-- name: UpsertListing :one
INSERT INTO listings (id, complex_id, seller_id, title, description, price, photo_urls, state, created_at)
VALUES (@id, @complex_id, @seller_id::uuid, @title, @description, @price, @photo_urls, @state, @now)
ON CONFLICT (id) DO UPDATE SET title = excluded.title, description = excluded.description, price = excluded.price,
    photo_urls = excluded.photo_urls
WHERE listings.complex_id = excluded.complex_id AND listings.seller_id = excluded.seller_id AND listings.withdrawn_at IS NULL
    AND (listings.title = excluded.title OR listings.created_at >= @correction_cutoff)
RETURNING *;

-- name: UpdateListing :one
UPDATE listings SET title = @title, description = @description, price = @price, photo_urls = @photo_urls, state = @state
WHERE complex_id = @complex_id AND id = @id AND seller_id = @seller_id::uuid AND withdrawn_at IS NULL
RETURNING *;

-- name: SetListingState :one
UPDATE listings SET state = @state
WHERE complex_id = @complex_id AND id = @id AND seller_id = @seller_id::uuid AND withdrawn_at IS NULL
RETURNING *;

-- A NULL seller_id matches every seller. The title and price stay for the chats.
-- name: WithdrawListing :one
UPDATE listings SET withdrawn_at = @now::timestamptz, removal_reason = @removal_reason, description = '', photo_urls = '{}'
WHERE complex_id = @complex_id AND id = @id AND withdrawn_at IS NULL
    AND (sqlc.narg(seller_id)::uuid IS NULL OR seller_id = sqlc.narg(seller_id))
RETURNING *;

-- name: WithdrawListingsOfSeller :many
UPDATE listings SET withdrawn_at = @now::timestamptz, description = '', photo_urls = '{}'
WHERE complex_id = @complex_id AND seller_id = @seller_id::uuid AND withdrawn_at IS NULL
RETURNING *;

-- name: ClearTitlesOfSeller :exec
UPDATE listings SET title = '' WHERE seller_id = @seller_id::uuid;

-- name: DeleteWithdrawnListings :exec
DELETE FROM listings WHERE withdrawn_at < @cutoff::timestamptz;

-- name: ListBuyerIDs :many
SELECT buyer_id::uuid FROM chats WHERE listing_id = @listing_id AND buyer_id IS NOT NULL;
