-- name: ListKnownBuildings :many
SELECT name::text FROM unnest(@buildings::text[]) name
WHERE EXISTS (SELECT FROM units WHERE complex_id = @complex_id AND building = name AND active)
GROUP BY name
ORDER BY get_sort_key(name);
