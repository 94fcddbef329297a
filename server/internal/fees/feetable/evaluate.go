package feetable

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/spreadsheet"
)

// Statement is one unit's valid row.
type Statement struct {
	Unit Unit
	// Amounts is parallel to Result.ChargeLabels.
	Amounts []int64
	Total   int64
	// Arrears and AmountDue are nil when the file has no such column.
	Arrears   *int64
	AmountDue *int64
}

// Result is a table read under one choice of roles and excluded rows.
type Result struct {
	ChargeLabels []string
	Statements   []Statement
	// Errors are in row order. An error of a whole column has the header's row number.
	Errors []spreadsheet.Problem
	// PossibleSubtotals are the labels of charges that equal the sum of their neighbours.
	PossibleSubtotals []string
}

// evaluation is the state of one Evaluate call.
type evaluation struct {
	Table
	roles         []Role
	directory     Directory
	chargeIndexes []int
	// amountIndexes are the columns whose cells must be amounts.
	amountIndexes []int
	isExcluded    map[int]bool
	hasError      map[int]bool
	problems      []spreadsheet.Problem
}

// Evaluate returns the statements of the rows that have no error and are not excluded. roles is parallel to t.Labels.
func (t Table) Evaluate(roles []Role, excludedRows []int, directory Directory) Result {
	e := &evaluation{
		Table: t, roles: roles, directory: directory, isExcluded: map[int]bool{}, hasError: map[int]bool{},
		chargeIndexes: findIndexes(roles, charge), amountIndexes: findIndexes(roles, charge, subtotal, total, arrears, amountDue),
	}
	for _, number := range excludedRows {
		e.isExcluded[number] = true
	}
	result := Result{ChargeLabels: convert.Slice(e.chargeIndexes, func(index int) string { return t.Labels[index] })}
	if e.checkRoles() {
		records := e.readRecords()
		households := slices.DeleteFunc(slices.Clone(records), func(record *record) bool { return record.isSummary })
		e.checkDuplicates(households)
		e.checkRowTotals(households)
		e.checkSubtotals(households)
		e.checkSummaryRows(records)
		result.PossibleSubtotals = e.findPossibleSubtotals(households)
		for _, household := range households {
			if !e.isExcluded[household.Number] && !e.hasError[household.Number] {
				result.Statements = append(result.Statements, e.buildStatement(household))
			}
		}
	}
	slices.SortStableFunc(e.problems, func(left, right spreadsheet.Problem) int { return cmp.Compare(left.Row, right.Row) })
	result.Errors = e.problems
	return result
}

func (e *evaluation) checkRoles() bool {
	countRole := func(role Role) int { return len(findIndexes(e.roles, role)) }
	hasBuilding := countRole(building) == 1 || countRole(building) == 0 && e.directory.getOnlyBuilding() != ""
	isSeparate := hasBuilding && countRole(unit) == 1 && countRole(address) == 0
	isCombined := countRole(address) == 1 && countRole(building)+countRole(unit) == 0
	if !isSeparate && !isCombined {
		e.addProblem(spreadsheet.Problem{Row: e.HeaderRowNumber, Code: "fee_address_columns"})
	}
	if len(e.chargeIndexes) == 0 {
		e.addProblem(spreadsheet.Problem{Row: e.HeaderRowNumber, Code: "fee_no_charge_columns"})
	}
	return len(e.problems) == 0
}

// checkDuplicates reports the later row. When the amounts differ it reports both, since either could be right.
func (e *evaluation) checkDuplicates(households []*record) {
	firstRecords := make(map[uuid.UUID]*record, len(households))
	for _, household := range households {
		if e.isExcluded[household.Number] || household.unit.ID == uuid.Nil {
			continue
		}
		first, isDuplicate := firstRecords[household.unit.ID]
		switch {
		case !isDuplicate:
			firstRecords[household.unit.ID] = household
		case slices.Equal(first.amounts, household.amounts):
			e.addUnitProblem(household, "fee_duplicate_unit")
		default:
			if !e.hasError[first.Number] {
				e.addUnitProblem(first, "fee_conflicting_unit")
			}
			e.addUnitProblem(household, "fee_conflicting_unit")
		}
	}
}

func (e *evaluation) buildStatement(household *record) Statement {
	statement := Statement{
		Unit: household.unit, Total: household.sumAmounts(e.chargeIndexes),
		Amounts: convert.Slice(e.chargeIndexes, func(index int) int64 { return household.amounts[index] }),
	}
	if indexes := findIndexes(e.roles, arrears); len(indexes) > 0 {
		statement.Arrears = new(household.sumAmounts(indexes))
	}
	if index := slices.Index(e.roles, amountDue); index >= 0 {
		statement.AmountDue = new(household.amounts[index])
	}
	return statement
}

// addProblem ignores the problems of excluded rows. The header cannot be excluded.
func (e *evaluation) addProblem(problem spreadsheet.Problem) {
	if problem.Row == e.HeaderRowNumber || !e.isExcluded[problem.Row] {
		e.problems, e.hasError[problem.Row] = append(e.problems, problem), true
	}
}

func (e *evaluation) addUnitProblem(household *record, code string) {
	label := e.Labels[findIndexes(e.roles, unit, address)[0]]
	e.addProblem(spreadsheet.Problem{Row: household.Number, Column: &label, Code: code, Value: new(fmt.Sprintf("%.60s", household.addressText))})
}

func (e *evaluation) addCellProblem(row Row, columnIndex int, code string, expected *string) {
	value := fmt.Sprintf("%.60s", row.GetCell(columnIndex))
	e.addProblem(spreadsheet.Problem{Row: row.Number, Column: &e.Labels[columnIndex], Code: code, Value: &value, Expected: expected})
}
