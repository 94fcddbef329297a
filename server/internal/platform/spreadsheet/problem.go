package spreadsheet

import (
	"fmt"

	"github.com/xuri/excelize/v2"
)

const maxQuotedLength = 60

// Problem is a row or cell that cannot be used. The contract's SpreadsheetProblem is an alias of it.
type Problem struct {
	Row      int     `json:"row"`
	Column   *string `json:"column,omitempty"`
	Code     string  `json:"code"`
	Value    *string `json:"value,omitempty"`
	Expected *string `json:"expected,omitempty"`
}

// NewProblem describes the cell of row in the column with key. The app translates code under "errors".
func (s *Sheet) NewProblem(row Row, key, code string) Problem {
	return s.NewProblemAt(row, s.GetColumnIndex(key), code)
}

// NewProblemAt is NewProblem for a column index. A negative index describes the whole row.
func (s *Sheet) NewProblemAt(row Row, columnIndex int, code string) Problem {
	problem := Problem{Row: row.Number, Code: code}
	if columnIndex < 0 {
		return problem
	}
	problem.Column = new(s.GetColumnName(columnIndex))
	if cell := row.GetCell(columnIndex); cell != "" {
		problem.Value = new(fmt.Sprintf("%.*s", maxQuotedLength, cell))
	}
	return problem
}

// GetColumnName returns the column's label, or its letter when it has none.
func (s *Sheet) GetColumnName(columnIndex int) string {
	if columnIndex < len(s.Labels) && s.Labels[columnIndex] != "" {
		return fmt.Sprintf("%.*s", maxQuotedLength, s.Labels[columnIndex])
	}
	letter, _ := excelize.ColumnNumberToName(columnIndex + 1) // An index below MaxColumns is always valid.
	return letter
}
