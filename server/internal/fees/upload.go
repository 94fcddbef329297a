package fees

import (
	"context"
	"encoding/json"
	"fmt"
	"regexp"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/fees/db"
	"madang/server/internal/fees/feetable"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/platform/spreadsheet"
	"madang/server/internal/platform/upload"
)

const maxImportsPerComplex = 20

var (
	uploadRule = ratelimit.Rule{Name: "fee_import", Limit: 300, Window: time.Hour}
	// monthPattern is the contract's Month schema, which is not applied to multipart fields.
	monthPattern = regexp.MustCompile(`^(19|20|21)\d\d-\d\d$`)
)

// CreateFeeImport stores the file's cells and returns the preview.
func (h Handler) CreateFeeImport(ctx context.Context, request api.CreateFeeImportRequestObject) (api.CreateFeeImportResponseObject, error) {
	caller := principal.FromContext(ctx)
	if err := h.Limiter.Consume(ctx, uploadRule, caller.UserID.String()); err != nil {
		return nil, err
	}
	file, err := upload.ReadFile(request.Body)
	if err != nil {
		return nil, err
	}
	current := draft{complexID: caller.ComplexID, fileName: file.Name, excludedRows: []int{}}
	if current.month, current.dueDate, err = parsePeriod(file.Fields["month"], file.Fields["dueDate"]); err != nil {
		return nil, err
	}
	queries := db.New(h.Pool)
	if err := current.readFile(ctx, queries, file.Content); err != nil {
		return nil, err
	}
	if err := h.RunTransaction(ctx, func(tx pgx.Tx) error { return current.insertRow(ctx, db.New(tx), h.Clock.Now()) }); err != nil {
		return nil, err
	}
	preview, err := h.buildPreview(ctx, queries, current)
	return api.CreateFeeImport201JSONResponse(preview), err
}

// GetFeeImport evaluates a stored import against the current units and statements.
func (h Handler) GetFeeImport(ctx context.Context, request api.GetFeeImportRequestObject) (api.GetFeeImportResponseObject, error) {
	queries := db.New(h.Pool)
	current, err := h.loadDraft(ctx, queries, request.ID)
	if err != nil {
		return nil, err
	}
	preview, err := h.buildPreview(ctx, queries, current)
	return api.GetFeeImport200JSONResponse(preview), err
}

// UpdateFeeImport replaces the roles and the excluded rows, and remembers the roles that changed.
func (h Handler) UpdateFeeImport(ctx context.Context, request api.UpdateFeeImportRequestObject) (api.UpdateFeeImportResponseObject, error) {
	var preview api.FeeImport
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries, roles := db.New(tx), request.Body.Roles
		current, err := h.loadDraft(ctx, queries, request.ID)
		if err != nil {
			return err
		}
		if len(roles) != len(current.roles) {
			return apperror.Invalid("roles", "invalid_request", "roles has %d items, expected %d", len(roles), len(current.roles))
		}
		changes := db.SaveColumnRolesParams{ComplexID: current.complexID}
		for index, role := range roles {
			if role != current.roles[index] {
				changes.Labels = append(changes.Labels, spreadsheet.NormalizeLabel(current.table.Labels[index]))
				changes.Roles = append(changes.Roles, string(role))
			}
		}
		if err := queries.SaveColumnRoles(ctx, changes); err != nil {
			return fmt.Errorf("save column roles: %w", err)
		}
		current.roles, current.excludedRows = roles, request.Body.ExcludedRows
		err = queries.UpdateImport(ctx, db.UpdateImportParams{ID: current.id, Roles: formatRoles(roles), ExcludedRows: current.excludedRows})
		if err != nil {
			return fmt.Errorf("update fee import %s: %w", current.id, err)
		}
		preview, err = h.buildPreview(ctx, queries, current)
		return err
	})
	return api.UpdateFeeImport200JSONResponse(preview), err
}

func parsePeriod(monthText, dueDateText string) (month, dueDate time.Time, err error) {
	if month, err = dates.ParseMonth(monthText); err != nil || !monthPattern.MatchString(monthText) {
		return month, dueDate, apperror.Invalid("month", "invalid_request", "month %.20q is not a YYYY-MM month", monthText)
	}
	if dueDate, err = time.Parse(time.DateOnly, dueDateText); err != nil {
		return month, dueDate, apperror.Invalid("dueDate", "invalid_request", "dueDate %.20q is not a YYYY-MM-DD date", dueDateText)
	}
	if dueDate.Before(month) {
		return month, dueDate, apperror.Invalid("dueDate", "fee_due_date_before_month", "dueDate %s precedes month %s", dueDateText, monthText)
	}
	return month, dueDate, nil
}

func (d *draft) readFile(ctx context.Context, queries *db.Queries, content []byte) error {
	rows, err := queries.ListColumnRoles(ctx, d.complexID)
	if err != nil {
		return fmt.Errorf("list column roles: %w", err)
	}
	rememberedRoles := map[string]feetable.Role{}
	for _, row := range rows {
		rememberedRoles[row.Label] = feetable.Role(row.Role)
	}
	if d.directory, err = loadDirectory(ctx, queries, d.complexID); err != nil {
		return err
	}
	d.table, d.roles, err = feetable.Read(content, rememberedRoles, d.directory)
	return err
}

func (d *draft) insertRow(ctx context.Context, queries *db.Queries, now time.Time) error {
	content, err := json.Marshal(d.table)
	if err != nil {
		return fmt.Errorf("encode fee table: %w", err)
	}
	err = queries.DeleteSurplusImports(ctx, db.DeleteSurplusImportsParams{ComplexID: d.complexID, KeptCount: maxImportsPerComplex - 1})
	if err != nil {
		return fmt.Errorf("delete surplus fee imports: %w", err)
	}
	d.id, err = queries.CreateImport(ctx, db.CreateImportParams{
		ComplexID: d.complexID, Month: d.month, DueDate: d.dueDate, FileName: d.fileName, Content: content, Roles: formatRoles(d.roles), Now: now,
	})
	if err != nil {
		return fmt.Errorf("create fee import: %w", err)
	}
	return nil
}

func formatRoles(roles []feetable.Role) []string {
	return convert.Slice(roles, func(role feetable.Role) string { return string(role) })
}
