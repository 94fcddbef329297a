-- name: ListPlaceCoupons :many
SELECT sqlc.embed(coupons), places.name AS place_name, claim.claimed_at,
    (SELECT count(*) FROM coupon_claims counted WHERE @is_manager::boolean AND counted.coupon_id = coupons.id)::int AS claim_count
FROM coupons
JOIN places ON places.id = coupons.place_id
LEFT JOIN coupon_claims claim ON claim.coupon_id = coupons.id AND claim.user_id = @user_id
WHERE coupons.place_id = @place_id
ORDER BY coupons.expiry_date DESC, coupons.id;

-- name: GetCoupon :one
SELECT sqlc.embed(coupons), places.name AS place_name, claim.claimed_at,
    (SELECT count(*) FROM coupon_claims counted WHERE @is_manager::boolean AND counted.coupon_id = coupons.id)::int AS claim_count
FROM coupons
JOIN places ON places.id = coupons.place_id
LEFT JOIN coupon_claims claim ON claim.coupon_id = coupons.id AND claim.user_id = @user_id
WHERE coupons.complex_id = @complex_id AND coupons.id = @id;

-- name: ListClaimedCoupons :many
SELECT sqlc.embed(coupons), places.name AS place_name, claim.claimed_at
FROM coupon_claims claim
JOIN coupons ON coupons.id = claim.coupon_id
JOIN places ON places.id = coupons.place_id
WHERE claim.user_id = @user_id AND claim.complex_id = @complex_id
    AND (coupons.expiry_date, coupons.id) < (@after_date::date, @after_id::uuid)
ORDER BY coupons.expiry_date DESC, coupons.id DESC
LIMIT @fetch_count::int;

-- name: ClaimCoupon :exec
INSERT INTO coupon_claims (complex_id, coupon_id, user_id, claimed_at)
SELECT coupons.complex_id, coupons.id, @user_id, @now FROM coupons
WHERE coupons.complex_id = @complex_id AND coupons.id = @id AND coupons.expiry_date >= @today
FOR KEY SHARE
ON CONFLICT DO NOTHING;

-- name: LockPlace :one
SELECT name FROM places WHERE complex_id = @complex_id AND id = @id FOR NO KEY UPDATE;

-- name: CreateCoupon :one
INSERT INTO coupons (complex_id, place_id, title, terms, code, expiry_date)
SELECT @complex_id, @place_id, @title, @terms, @code, @expiry_date
WHERE (SELECT count(*) FROM coupons WHERE place_id = @place_id) < @max_count::int
RETURNING *;

-- name: UpdateCoupon :one
UPDATE coupons SET title = @title, terms = @terms, code = @code, expiry_date = @expiry_date
WHERE complex_id = @complex_id AND id = @id
RETURNING title;

-- name: DeleteCoupon :one
DELETE FROM coupons WHERE complex_id = @complex_id AND id = @id RETURNING title;

-- name: DeleteOldCoupons :exec
DELETE FROM coupons WHERE expiry_date < @cutoff;
