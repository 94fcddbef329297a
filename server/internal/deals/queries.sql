-- name: ListCurrentDeals :many
SELECT * FROM deals
WHERE complex_id = @complex_id AND end_date >= @today AND (end_date, id) > (@after_date::date, @after_id::uuid)
    AND (sqlc.narg(kind)::text IS NULL OR kind = sqlc.narg(kind))
ORDER BY end_date, id
LIMIT @fetch_count::int;

-- name: ListEndedDeals :many
SELECT * FROM deals
WHERE complex_id = @complex_id AND end_date < @today AND (end_date, id) < (@after_date::date, @after_id::uuid)
    AND (sqlc.narg(kind)::text IS NULL OR kind = sqlc.narg(kind))
ORDER BY end_date DESC, id DESC
LIMIT @fetch_count::int;

-- name: GetDeal :one
SELECT * FROM deals WHERE complex_id = @complex_id AND id = @id AND (end_date >= @today OR @is_manager::boolean);

-- name: CreateDeal :one
INSERT INTO deals (complex_id, kind, title, description, photo_url, price, discount_percent, checkout_url, end_date)
VALUES (@complex_id, @kind, @title, @description, @photo_url, @price, @discount_percent, @checkout_url, @end_date)
RETURNING *;

-- name: UpdateDeal :one
UPDATE deals SET kind = @kind, title = @title, description = @description, photo_url = @photo_url, price = @price,
    discount_percent = @discount_percent, checkout_url = @checkout_url, end_date = @end_date
WHERE complex_id = @complex_id AND id = @id
RETURNING *;

-- name: DeleteDeal :one
DELETE FROM deals WHERE complex_id = @complex_id AND id = @id RETURNING title;

-- name: DeleteOldDeals :many
DELETE FROM deals WHERE end_date < @cutoff RETURNING id;
