-- name: CreateImport :one
INSERT INTO fee_imports (complex_id, month, due_date, file_name, content, roles, created_at)
VALUES (@complex_id, @month, @due_date, @file_name, @content, @roles, @now)
RETURNING id;

-- name: DeleteSurplusImports :exec
DELETE FROM fee_imports WHERE id IN (
    SELECT recent.id FROM fee_imports recent WHERE recent.complex_id = @complex_id ORDER BY recent.created_at DESC OFFSET @kept_count::int);

-- name: GetImport :one
SELECT * FROM fee_imports WHERE complex_id = @complex_id AND id = @id AND created_at > @oldest_time FOR UPDATE;

-- name: UpdateImport :exec
UPDATE fee_imports SET roles = @roles, excluded_rows = @excluded_rows WHERE id = @id;

-- name: DeleteImport :exec
DELETE FROM fee_imports WHERE id = @id;

-- name: DeleteExpiredImports :exec
DELETE FROM fee_imports WHERE created_at <= @oldest_time;

-- name: ListColumnRoles :many
SELECT label, role FROM fee_column_roles WHERE complex_id = @complex_id;

-- name: SaveColumnRoles :exec
INSERT INTO fee_column_roles (complex_id, label, role)
SELECT @complex_id, unnest(@labels::text[]), unnest(@roles::text[])
ON CONFLICT (complex_id, label) DO UPDATE SET role = excluded.role;

-- name: ListActiveUnits :many
SELECT id, building, number FROM units WHERE complex_id = @complex_id AND active
ORDER BY get_sort_key(building), get_sort_key(number);

-- name: ListMonthTotals :many
SELECT statement.unit_id, statement.total
FROM fee_revisions revision
JOIN fee_statements statement ON statement.revision_id = revision.id
WHERE revision.complex_id = @complex_id AND revision.month = @month;

-- name: ListMonthStatements :many
SELECT statement.unit_id, statement.revision_id, statement.amounts, statement.arrears, statement.amount_due
FROM fee_revisions revision
JOIN fee_statements statement ON statement.revision_id = revision.id
WHERE revision.complex_id = @complex_id AND revision.month = @month;

-- name: ListMonthRevisions :many
SELECT * FROM fee_revisions WHERE complex_id = @complex_id AND month = @month;

-- name: HasLaterMonth :one
SELECT EXISTS (SELECT FROM fee_months WHERE complex_id = @complex_id AND month > @month);
