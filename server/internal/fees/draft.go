package fees

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/fees/db"
	"madang/server/internal/fees/feetable"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/spreadsheet"
)

const importLifetime = 24 * time.Hour

// draft is an import that is not published yet.
type draft struct {
	id, complexID  uuid.UUID
	month, dueDate time.Time
	fileName       string
	table          feetable.Table
	roles          []feetable.Role
	excludedRows   []int
	directory      feetable.Directory
}

// plan is what publishing a draft would change. The preview and the publication both derive from it.
type plan struct {
	feetable.Result
	totalAmount      int64
	revisionNumber   int
	added, corrected []feetable.Statement
	// published holds the month's existing statements by unit id.
	published      map[uuid.UUID]db.ListMonthStatementsRow
	isHighestMonth bool
}

// loadDraft locks the import's row when queries runs in a transaction.
func (h Handler) loadDraft(ctx context.Context, queries *db.Queries, id uuid.UUID) (draft, error) {
	complexID := principal.FromContext(ctx).ComplexID
	row, err := queries.GetImport(ctx, db.GetImportParams{ComplexID: complexID, ID: id, OldestTime: h.Clock.Now().Add(-importLifetime)})
	if err != nil {
		return draft{}, postgres.WrapLookupError(err, "fee import", id)
	}
	loaded := draft{
		id: id, complexID: complexID, month: row.Month, dueDate: row.DueDate, fileName: row.FileName, excludedRows: row.ExcludedRows,
		roles: convert.Slice(row.Roles, func(role string) feetable.Role { return feetable.Role(role) }),
	}
	if err := json.Unmarshal(row.Content, &loaded.table); err != nil {
		return draft{}, fmt.Errorf("decode fee import %s: %w", id, err)
	}
	loaded.directory, err = loadDirectory(ctx, queries, complexID)
	return loaded, err
}

func loadDirectory(ctx context.Context, queries *db.Queries, complexID uuid.UUID) (feetable.Directory, error) {
	rows, err := queries.ListActiveUnits(ctx, complexID)
	if err != nil {
		return feetable.Directory{}, fmt.Errorf("list active units: %w", err)
	}
	return feetable.NewDirectory(convert.Slice(rows, func(row db.ListActiveUnitsRow) feetable.Unit {
		return feetable.Unit{ID: row.ID, Address: api.UnitAddress{Building: row.Building, Number: row.Number}}
	})), nil
}

func (d *draft) buildPlan(ctx context.Context, queries *db.Queries) (plan, error) {
	statements, err := queries.ListMonthStatements(ctx, db.ListMonthStatementsParams{ComplexID: d.complexID, Month: d.month})
	if err != nil {
		return plan{}, fmt.Errorf("list statements of %s: %w", formatMonth(d.month), err)
	}
	revisions, err := queries.ListMonthRevisions(ctx, db.ListMonthRevisionsParams{ComplexID: d.complexID, Month: d.month})
	if err != nil {
		return plan{}, fmt.Errorf("list revisions of %s: %w", formatMonth(d.month), err)
	}
	hasLaterMonth, err := queries.HasLaterMonth(ctx, db.HasLaterMonthParams{ComplexID: d.complexID, Month: d.month})
	if err != nil {
		return plan{}, fmt.Errorf("query months after %s: %w", formatMonth(d.month), err)
	}
	result := plan{
		Result: d.table.Evaluate(d.roles, d.excludedRows, d.directory), revisionNumber: len(revisions) + 1,
		published: make(map[uuid.UUID]db.ListMonthStatementsRow, len(statements)), isHighestMonth: !hasLaterMonth,
	}
	for _, statement := range statements {
		result.published[statement.UnitID] = statement
	}
	result.classifyStatements(revisions, d.dueDate)
	return result, nil
}

// classifyStatements separates new statements from changed ones, and leaves out those that equal the published one.
func (p *plan) classifyStatements(revisions []db.FeeRevision, dueDate time.Time) {
	keys := convert.Slice(p.ChargeLabels, spreadsheet.NormalizeLabel)
	revisionKeys, revisionDueDates := map[uuid.UUID][]string{}, map[uuid.UUID]time.Time{}
	for _, revision := range revisions {
		revisionKeys[revision.ID], revisionDueDates[revision.ID] = convert.Slice(revision.Labels, spreadsheet.NormalizeLabel), revision.DueDate
	}
	for _, statement := range p.Statements {
		p.totalAmount += statement.Total
		existing, exists := p.published[statement.Unit.ID]
		if !exists {
			p.added = append(p.added, statement)
			continue
		}
		// The amount due is the total plus the arrears, so it needs no comparison of its own.
		isUnchanged := revisionDueDates[existing.RevisionID].Equal(dueDate) &&
			convert.ValueOrZero(existing.Arrears) == convert.ValueOrZero(statement.Arrears) &&
			lineSet{keys: keys, amounts: statement.Amounts}.hasSameAmounts(lineSet{keys: revisionKeys[existing.RevisionID], amounts: existing.Amounts})
		if !isUnchanged {
			p.corrected = append(p.corrected, statement)
		}
	}
}
