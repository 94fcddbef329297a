package fees

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/fees/db"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/spreadsheet"
)

const (
	maxListedProblems = 200
	maxListedUnits    = 20
	// A total is unusual when it moved by at least half of the previous total and by at least this amount.
	minUnusualDifference = 50_000
)

func (h Handler) buildPreview(ctx context.Context, queries *db.Queries, current draft) (api.FeeImport, error) {
	changes, err := current.buildPlan(ctx, queries)
	if err != nil {
		return api.FeeImport{}, err
	}
	previousRows, err := queries.ListMonthTotals(ctx, db.ListMonthTotalsParams{ComplexID: current.complexID, Month: current.month.AddDate(0, -1, 0)})
	if err != nil {
		return api.FeeImport{}, fmt.Errorf("list totals before %s: %w", formatMonth(current.month), err)
	}
	today := dates.GetLocalDate(h.Clock.Now(), principal.FromContext(ctx).Location)
	percentTenths, totalWarnings := compareWithPreviousMonth(changes, previousRows)
	warnings := slices.Concat(listFileWarnings(current, changes, today), findMissingHouseholds(current, changes), totalWarnings)
	preview := api.FeeImport{
		ID: current.id, Month: formatMonth(current.month), DueDate: types.Date{Time: current.dueDate}, FileName: current.fileName,
		HouseholdCount: len(changes.Statements), TotalAmount: changes.totalAmount, PercentTenths: percentTenths,
		Errors: takeFirst(changes.Errors, maxListedProblems), ErrorCount: len(changes.Errors),
		ErrorRows: listErrorRows(changes.Errors, current.table.HeaderRowNumber), ExcludedRows: current.excludedRows,
		Warnings: takeFirst(warnings, maxListedProblems), WarningCount: len(warnings),
		RevisionNumber: changes.revisionNumber, AddedCount: len(changes.added), CorrectedCount: len(changes.corrected),
		Notifies: changes.isHighestMonth || len(changes.corrected) > 0, HighestMonth: changes.isHighestMonth,
	}
	for index, label := range current.table.Labels {
		preview.Columns = append(preview.Columns, api.FeeColumn{Label: label, Role: current.roles[index], Sample: current.table.GetSample(index)})
	}
	return preview, nil
}

// takeFirst never returns nil, so its result encodes as a JSON array.
func takeFirst[Item any](items []Item, count int) []Item {
	return append([]Item{}, items[:min(len(items), count)]...)
}

func listErrorRows(problems []spreadsheet.Problem, headerRowNumber int) []int {
	rowNumbers := []int{}
	for _, problem := range problems {
		if problem.Row != headerRowNumber {
			rowNumbers = append(rowNumbers, problem.Row)
		}
	}
	return slices.Compact(rowNumbers)
}

func listFileWarnings(current draft, changes plan, today time.Time) []api.FeeWarning {
	var warnings []api.FeeWarning
	table := current.table
	if current.month.After(today) || current.month.Before(getOldestKeptMonth(today)) {
		warnings = append(warnings, api.FeeWarning{Code: api.FeeWarningCodeUnusualMonth})
	}
	if table.TitleMonth != "" && table.TitleMonth != formatMonth(current.month) {
		warnings = append(warnings, api.FeeWarning{Code: api.FeeWarningCodeTitleMonth, Text: &table.TitleMonth})
	}
	if table.HasOtherSheets {
		warnings = append(warnings, api.FeeWarning{Code: api.FeeWarningCodeOtherSheets})
	}
	for _, index := range table.SkippedIndexes {
		if current.roles[index] == api.FeeColumnRoleIgnored && table.GetSample(index) != "" {
			warnings = append(warnings, api.FeeWarning{Code: api.FeeWarningCodeSkippedColumn, Text: &table.Labels[index]})
		}
	}
	for _, label := range changes.PossibleSubtotals {
		warnings = append(warnings, api.FeeWarning{Code: api.FeeWarningCodePossibleSubtotal, Text: &label})
	}
	return warnings
}

// findMissingHouseholds reports the active units that would have no statement after publication.
func findMissingHouseholds(current draft, changes plan) []api.FeeWarning {
	isAdded := make(map[uuid.UUID]bool, len(changes.added))
	for _, statement := range changes.added {
		isAdded[statement.Unit.ID] = true
	}
	var missing []api.UnitAddress
	for _, unit := range current.directory.Units {
		if _, isPublished := changes.published[unit.ID]; !isPublished && !isAdded[unit.ID] {
			missing = append(missing, unit.Address)
		}
	}
	if len(missing) == 0 {
		return nil
	}
	return []api.FeeWarning{{Code: api.FeeWarningCodeMissingHouseholds, Count: new(len(missing)), Units: new(takeFirst(missing, maxListedUnits))}}
}

// compareWithPreviousMonth covers the units that have a statement in both months.
func compareWithPreviousMonth(changes plan, previousRows []db.ListMonthTotalsRow) (percentTenths *int64, warnings []api.FeeWarning) {
	previousTotals := make(map[uuid.UUID]int64, len(previousRows))
	for _, row := range previousRows {
		previousTotals[row.UnitID] = row.Total
	}
	var differenceSum, previousSum int64
	for _, statement := range changes.Statements {
		previousTotal, exists := previousTotals[statement.Unit.ID]
		if !exists {
			continue
		}
		difference := statement.Total - previousTotal
		differenceSum, previousSum = differenceSum+difference, previousSum+previousTotal
		if magnitude := max(difference, -difference); magnitude >= minUnusualDifference && magnitude*2 >= previousTotal {
			warnings = append(warnings, api.FeeWarning{
				Code: api.FeeWarningCodeUnusualTotal, Units: &[]api.UnitAddress{statement.Unit.Address}, Total: &statement.Total, PreviousTotal: &previousTotal,
			})
		}
	}
	return calculatePercentTenths(differenceSum, previousSum), warnings
}
