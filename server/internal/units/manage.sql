-- name: ListUnits :many
SELECT unit.id, unit.building, unit.number, unit.floor, unit.area, unit.active,
    ARRAY(SELECT member.name FROM memberships member WHERE member.unit_id = unit.id AND member.status = 'verified'
        ORDER BY member.created_at, member.id)::text[] AS member_names
FROM units unit
WHERE unit.complex_id = @complex_id
    AND (get_sort_key(unit.building), get_sort_key(unit.number))
        > (coalesce(get_sort_key(nullif(@after_building::text, '')), ''), get_sort_key(@after_number::text))
    AND (sqlc.narg(pattern)::text IS NULL OR unit.building || '-' || unit.number ILIKE sqlc.narg(pattern))
    AND CASE @filter::text
        WHEN 'inactive' THEN NOT unit.active
        WHEN 'registered' THEN EXISTS (SELECT FROM memberships WHERE unit_id = unit.id AND status = 'verified')
        WHEN 'unregistered' THEN unit.active AND NOT EXISTS (SELECT FROM memberships WHERE unit_id = unit.id AND status = 'verified')
        ELSE true END
ORDER BY get_sort_key(unit.building), get_sort_key(unit.number)
LIMIT @fetch_count::int;

-- name: CountUnits :one
SELECT count(*)::int AS unit_count, count(*) FILTER (WHERE NOT active)::int AS inactive_count,
    (SELECT count(DISTINCT unit_id) FROM memberships WHERE memberships.complex_id = @complex_id AND status = 'verified')::int AS registered_count
FROM units
WHERE units.complex_id = @complex_id;

-- name: GetUnit :one
SELECT id, building, number, floor, line_number, area, active FROM units WHERE complex_id = @complex_id AND id = @id;

-- name: ListUnitHouseholds :many
SELECT id, status, move_in_date, move_out_date, had_members FROM households WHERE unit_id = @unit_id AND status <> 'ended' ORDER BY status;

-- name: ListUnitMembers :many
SELECT membership.id, membership.user_id, membership.household_id, membership.name, membership.phone, membership.ends_at, users.photo_url,
    coalesce(membership.relation, membership.declared_relation)::text AS relation,
    (membership.relation IS NOT NULL)::boolean AS relation_confirmed
FROM memberships membership
JOIN users ON users.id = membership.user_id
WHERE membership.unit_id = @unit_id::uuid AND membership.status = 'verified'
ORDER BY membership.created_at, membership.id;

-- name: UpdateUnit :execrows
UPDATE units SET building = @building, number = @number, floor = @floor, line_number = @line_number, area = @area, active = @active
WHERE complex_id = @complex_id AND id = @id;

-- name: FillMoveInDate :execrows
UPDATE households SET move_in_date = @move_in_date::date WHERE id = @id AND move_in_date IS NULL;
