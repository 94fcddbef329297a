package feetable

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"madang/server/internal/platform/spreadsheet"
)

// maxHouseholdAmount is far above any real bill, and below a phone number that was read as an amount.
const maxHouseholdAmount = 999_999_999

var (
	summaryPattern = regexp.MustCompile(`^(\d+동?|.동|동별|전체|단지|페이지|총|grand|sub)?(소계|동계|합계|총계|누계|총합|계|total|sum)(\d+(세대|건))?$`)
	averagePattern = regexp.MustCompile(`평균$|^average$`)
)

// record is a household's row, or a summary row such as 동계 or 합계.
type record struct {
	Row
	isSummary bool
	// unit is zero for a summary row or an unknown unit.
	unit         Unit
	buildingText string
	addressText  string
	// amounts is parallel to the labels, and is zero at unreadableIndexes.
	amounts           []int64
	unreadableIndexes []int
}

func (r *record) sumAmounts(indexes []int) int64 {
	var sum int64
	for _, index := range indexes {
		sum += r.amounts[index]
	}
	return sum
}

func (r *record) isReadable() bool { return len(r.unreadableIndexes) == 0 }

func isSummaryLabel(cell string) bool {
	return summaryPattern.MatchString(spreadsheet.StripAnnotation(spreadsheet.NormalizeLabel(strings.Trim(cell, "[]<>()"))))
}

func (e *evaluation) readRecords() []*record {
	buildingIndex, unitIndex := slices.Index(e.roles, building), findIndexes(e.roles, unit, address)[0]
	// An export names the building only on its first row.
	buildingText := e.directory.getOnlyBuilding()
	var records []*record
	for _, row := range e.Rows {
		// Dashes alone are a rule or a placeholder.
		buildingCell, unitCell := strings.Trim(row.GetCell(buildingIndex), "-"), strings.Trim(row.GetCell(unitIndex), "-")
		current := e.readAmounts(row)
		current.isSummary = isSummaryLabel(buildingCell) || isSummaryLabel(unitCell) || unitCell == "" && slices.ContainsFunc(row.Cells, isSummaryLabel)
		switch {
		case current.isSummary:
			records = append(records, current)
		case averagePattern.MatchString(spreadsheet.NormalizeLabel(buildingCell + unitCell)):
		case unitCell == "" && !slices.ContainsFunc(current.amounts, func(amount int64) bool { return amount != 0 }):
			buildingText = cmp.Or(buildingCell, buildingText) // A heading above the building's rows.
		default:
			buildingText = cmp.Or(buildingCell, buildingText)
			e.resolveUnit(current, buildingText, unitIndex)
			e.checkCells(current)
			records = append(records, current)
		}
	}
	return records
}

func (e *evaluation) readAmounts(row Row) *record {
	current := &record{Row: row, amounts: make([]int64, len(e.Labels))}
	for _, index := range e.amountIndexes {
		amount, isValid := ParseAmount(row.GetCell(index))
		if !isValid || index >= len(row.Cells) || row.HasExtraCells {
			current.unreadableIndexes = append(current.unreadableIndexes, index)
		}
		current.amounts[index] = amount
	}
	return current
}

func (e *evaluation) resolveUnit(household *record, buildingText string, unitIndex int) {
	unitCell := household.GetCell(unitIndex)
	var found Unit
	var exists bool
	if e.roles[unitIndex] == address {
		household.addressText = unitCell
		found, exists = e.directory.findUnitByAddress(unitCell)
	} else {
		household.addressText = buildingText + "-" + unitCell
		found, exists = e.directory.findUnit(buildingText, unitCell)
	}
	household.buildingText = found.Address.Building
	switch {
	case exists:
		household.unit = found
	case unitCell == "":
		e.addCellProblem(household.Row, unitIndex, "fee_missing_unit", nil)
	default:
		e.addUnitProblem(household, "unknown_unit")
	}
}

func (e *evaluation) checkCells(household *record) {
	if household.HasExtraCells {
		e.addProblem(spreadsheet.Problem{Row: household.Number, Code: "fee_extra_cells"})
		return
	}
	if !slices.ContainsFunc(e.chargeIndexes, func(index int) bool { return household.GetCell(index) != "" }) {
		e.addProblem(spreadsheet.Problem{Row: household.Number, Code: "fee_no_amounts"})
		return
	}
	for _, index := range e.amountIndexes {
		switch amount := household.amounts[index]; {
		case index >= len(household.Cells):
			e.addCellProblem(household.Row, index, "fee_missing_cells", nil)
			return
		case strings.HasPrefix(household.Cells[index], "="):
			e.addCellProblem(household.Row, index, "fee_uncalculated_formula", nil)
		case slices.Contains(household.unreadableIndexes, index):
			e.addCellProblem(household.Row, index, "fee_invalid_amount", nil)
		case max(amount, -amount) > maxHouseholdAmount:
			e.addCellProblem(household.Row, index, "fee_amount_too_large", nil)
		}
	}
}
