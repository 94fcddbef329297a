package feetable

import (
	"regexp"
	"slices"
	"strings"

	"madang/server/internal/platform/spreadsheet"
)

// maskedCell is not an amount, so a masked column that is later made a charge gives errors instead of zeros.
const maskedCell = "***"

var (
	// A workbook stores 010-1234-5678 typed without dashes as the number 1012345678.
	phonePattern    = regexp.MustCompile(`^(\+?82[- ]?\d{1,2}|0\d{1,2})[- .]?\d{3,4}[- .]?\d{4}$|^10\d{8}$`)
	unitNamePattern = regexp.MustCompile(`^(제?[A-Za-z가-힣]?[\d ./-]*\d[A-Za-z]? ?[동호]?[ /-]?){1,2}$|^[A-Za-z가-힣]동( ?\d+호?)?$`)
)

func isPhoneNumber(cell string) bool {
	const minPhoneLength = 9
	return len(cell) >= minPhoneLength && phonePattern.MatchString(cell)
}

// isImpersonal reports whether cell is an amount or names a building or unit.
func isImpersonal(cell string, directory Directory) bool {
	if cell == "" || isPhoneNumber(cell) {
		return false
	}
	_, isAmount := ParseAmount(cell)
	return isAmount || unitNamePattern.MatchString(cell) || directory.hasBuilding(cell)
}

// isNote reports whether row is only text, such as a signature below the table.
func isNote(row spreadsheet.Row, directory Directory) bool {
	return !slices.ContainsFunc(row.Cells, func(cell string) bool { return isImpersonal(cell, directory) || strings.HasPrefix(cell, "=") })
}

// maskPersonalData masks every column with a personal label, and the free text of the other ignored columns.
// Their numbers remain, because the manager may still change the role.
func (t Table) maskPersonalData(roles []Role, directory Directory) {
	for index, label := range t.Labels {
		isPersonal := personalPattern.MatchString(spreadsheet.NormalizeLabel(label)) && !slices.Contains(addressRoles, roles[index])
		if !isPersonal && roles[index] != ignored {
			continue
		}
		for _, row := range t.Rows {
			if cell := row.GetCell(index); cell != "" && (isPersonal || !isImpersonal(cell, directory)) && !isSummaryLabel(cell) {
				row.Cells[index] = maskedCell
			}
		}
	}
}
