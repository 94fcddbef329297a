// Package feetable turns an office's fee spreadsheet into statements and errors. It does no I/O.
package feetable

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"

	"madang/server/internal/platform/spreadsheet"
)

var titleMonthPattern = regexp.MustCompile(`(20\d\d) ?년 ?(\d{1,2}) ?월`)

// Table is the stored form of an uploaded file, without names and phone numbers.
type Table struct {
	HeaderRowNumber int
	// Labels are unique and never empty.
	Labels []string
	Rows   []Row
	// SkippedIndexes are the columns that were ignored for their content or for having no label.
	SkippedIndexes []int
	// TitleMonth is the YYYY-MM month that the title names, or "".
	TitleMonth     string
	HasOtherSheets bool
}

// Row is a row below the header.
type Row struct {
	spreadsheet.Row
	// HasExtraCells means that the row is wider than the header, as after an unquoted "1,200".
	HasExtraCells bool `json:",omitempty"`
}

// Read parses a file and guesses the role of each column. rememberedRoles is keyed by normalised label.
func Read(content []byte, rememberedRoles map[string]Role, directory Directory) (Table, []Role, error) {
	sheet, err := spreadsheet.Read(content, listHeaderColumns(rememberedRoles))
	if err != nil {
		return Table{}, nil, err
	}
	table := Table{
		HeaderRowNumber: sheet.HeaderRowNumber, Labels: listUniqueLabels(sheet),
		TitleMonth: findTitleMonth(sheet.TitleRows), HasOtherSheets: sheet.HasOtherSheets,
	}
	var roles []Role
	roles, table.SkippedIndexes = guessRoles(sheet, table.Labels, rememberedRoles)

	width := len(table.Labels)
	maxCellCount := max(len(sheet.Labels), findCommonCellCount(sheet.Rows))
	for _, source := range sheet.Rows {
		if isNote(source, directory) {
			continue
		}
		row := Row{Row: spreadsheet.Row{Number: source.Number, Cells: source.Cells[:min(len(source.Cells), width)]}}
		if sheet.IsWorkbook {
			row.Cells = append(row.Cells, make([]string, width-len(row.Cells))...)
		} else {
			row.HasExtraCells = len(source.Cells) > maxCellCount || slices.ContainsFunc(source.Cells[len(row.Cells):], isFilled)
		}
		table.Rows = append(table.Rows, row)
	}
	table.maskPersonalData(roles, directory)
	return table, roles, nil
}

// GetSample returns the first non-empty cell of a column.
func (t Table) GetSample(columnIndex int) string {
	for _, row := range t.Rows {
		if cell := row.GetCell(columnIndex); cell != "" {
			return fmt.Sprintf("%.30s", cell)
		}
	}
	return ""
}

func isFilled(cell string) bool { return cell != "" }

// listUniqueLabels drops the unlabelled columns at the end, and numbers a repeated label.
func listUniqueLabels(sheet *spreadsheet.Sheet) []string {
	width := len(sheet.Labels)
	for width > 0 && sheet.Labels[width-1] == "" {
		width--
	}
	labels := make([]string, width)
	isTaken := map[string]bool{}
	for index := range labels {
		label := sheet.GetColumnName(index)
		for number := 2; isTaken[spreadsheet.NormalizeLabel(label)]; number++ {
			label = fmt.Sprintf("%s (%d)", sheet.GetColumnName(index), number)
		}
		labels[index], isTaken[spreadsheet.NormalizeLabel(label)] = label, true
	}
	return labels
}

func findCommonCellCount(rows []spreadsheet.Row) int {
	rowCounts, commonCount := map[int]int{}, 0
	for _, row := range rows {
		if rowCounts[len(row.Cells)]++; rowCounts[len(row.Cells)] > rowCounts[commonCount] {
			commonCount = len(row.Cells)
		}
	}
	return commonCount
}

func findTitleMonth(titleRows []spreadsheet.Row) string {
	for _, row := range titleRows {
		for _, cell := range row.Cells {
			if match := titleMonthPattern.FindStringSubmatch(cell); match != nil {
				if month, _ := strconv.Atoi(match[2]); month >= 1 && month <= 12 {
					return fmt.Sprintf("%s-%02d", match[1], month)
				}
			}
		}
	}
	return ""
}
