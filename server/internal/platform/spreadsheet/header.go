package spreadsheet

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	annotationPattern  = regexp.MustCompile(`\(.*?\)|\[.*?\]`)
	punctuationRemover = strings.NewReplacer(" ", "", "_", "", "-", "", "/", "", ".", "", "·", "", "*", "", ":", "")
)

// Column describes a column that an importer looks for.
type Column struct {
	// Key names the column in GetText, HasColumn and NewProblem.
	Key string
	// Labels are the header spellings, most specific first.
	// Letter case, spaces, punctuation and a parenthesised annotation such as "(㎡)" are ignored.
	Labels []string
	// Required makes Read refuse a file without the column.
	Required bool
}

// NormalizeLabel returns the form in which header labels are compared.
func NormalizeLabel(label string) string {
	return punctuationRemover.Replace(strings.ToLower(norm.NFKC.String(label)))
}

// StripAnnotation removes the parenthesised parts of a normalised label.
func StripAnnotation(normalizedLabel string) string {
	return annotationPattern.ReplaceAllString(normalizedLabel, "")
}

// HasColumn reports whether the header has the column with key.
func (s *Sheet) HasColumn(key string) bool { return s.GetColumnIndex(key) >= 0 }

// GetColumnIndex returns the index of the column with key, or -1.
func (s *Sheet) GetColumnIndex(key string) int {
	if index, exists := s.columnIndexes[key]; exists {
		return index
	}
	return -1
}

// GetText returns the cell of row in the column with key, or "" when the file has no such column.
func (s *Sheet) GetText(row Row, key string) string { return row.GetCell(s.GetColumnIndex(key)) }

// extractHeader splits s.Rows into title rows, the header and data rows.
func (s *Sheet) extractHeader(columns []Column) error {
	if len(s.Rows) == 0 {
		return newFileError("spreadsheet_empty", "file has no rows")
	}
	headerIndex := findHeaderIndex(s.Rows, columns)
	headerRows := s.Rows[headerIndex : headerIndex+1]
	s.Labels = slices.Clone(headerRows[0].Cells)
	if headerIndex+1 < len(s.Rows) && isSubheader(headerRows[0], s.Rows[headerIndex+1], columns) {
		headerRows = s.Rows[headerIndex : headerIndex+2]
		s.Labels = mergeLabels(headerRows[0], headerRows[1])
	}
	s.columnIndexes = matchColumns(s.Labels, columns)
	for _, column := range columns {
		if column.Required && !s.HasColumn(column.Key) {
			return newFileError("spreadsheet_missing_column", "header has no %s column, expected one of %q", column.Key, column.Labels)
		}
	}
	s.TitleRows, s.HeaderRowNumber = s.Rows[:headerIndex], headerRows[0].Number
	// Paginated exports repeat the header.
	s.Rows = slices.DeleteFunc(s.Rows[headerIndex+len(headerRows):], func(row Row) bool {
		return slices.ContainsFunc(headerRows, func(header Row) bool { return slices.Equal(header.Cells, row.Cells) })
	})
	if len(s.Rows) == 0 {
		return newFileError("spreadsheet_empty", "file has no rows below its header")
	}
	return nil
}

// findHeaderIndex returns the first row that matches the most columns, or else the row with the most text cells.
func findHeaderIndex(rows []Row, columns []Column) int {
	bestIndex, bestMatchCount := 0, 0
	for index, row := range rows[:min(len(rows), maxTitleRows)] {
		matchCount := len(matchColumns(row.Cells, columns))
		hasMoreText := bestMatchCount == 0 && countTextCells(row) > countTextCells(rows[bestIndex])
		if matchCount > bestMatchCount || hasMoreText {
			bestIndex, bestMatchCount = index, matchCount
		}
	}
	return bestIndex
}

func hasKnownLabel(rows []Row, columns []Column) bool {
	return slices.ContainsFunc(rows[:min(len(rows), maxTitleRows)], func(row Row) bool { return len(matchColumns(row.Cells, columns)) > 0 })
}

func countTextCells(row Row) int {
	count := 0
	for _, cell := range row.Cells {
		if cell != "" && !strings.ContainsAny(cell, "0123456789") {
			count++
		}
	}
	return count
}

// isSubheader reports whether row is the second row of a merged header:
// it has no number, and is empty or repeats the label under every matched column.
func isSubheader(header, row Row, columns []Column) bool {
	indexes := matchColumns(header.Cells, columns)
	for _, index := range indexes {
		if cell := row.GetCell(index); cell != "" && cell != header.Cells[index] {
			return false
		}
	}
	return len(indexes) > 0 && !slices.ContainsFunc(row.Cells, func(cell string) bool {
		_, err := ParseDecimal(cell)
		return err == nil
	})
}

// mergeLabels prefers the lower label, and prefixes it with its group when several groups use it.
func mergeLabels(upper, lower Row) []string {
	occurrenceCounts := map[string]int{}
	for _, label := range lower.Cells {
		occurrenceCounts[label]++
	}
	labels := make([]string, max(len(upper.Cells), len(lower.Cells)))
	group := ""
	for index := range labels {
		group = cmp.Or(upper.GetCell(index), group)
		switch label := lower.GetCell(index); {
		case StripAnnotation(NormalizeLabel(label)) == "" || label == "원":
			labels[index] = upper.GetCell(index)
		case occurrenceCounts[label] > 1:
			labels[index] = strings.TrimSpace(group + " " + label)
		default:
			labels[index] = label
		}
	}
	return labels
}

func matchColumns(cells []string, columns []Column) map[string]int {
	labels := newLabelIndex(cells)
	indexes := map[string]int{}
	for _, column := range columns {
		if position := slices.IndexFunc(column.Labels, labels.hasLabel); position >= 0 {
			indexes[column.Key] = labels[NormalizeLabel(column.Labels[position])]
		}
	}
	return indexes
}

// labelIndex maps a normalised label, with and without its annotation, to its first column index.
type labelIndex map[string]int

func newLabelIndex(cells []string) labelIndex {
	labels := labelIndex{}
	for index, cell := range slices.Backward(cells) {
		label := NormalizeLabel(cell)
		labels[label], labels[StripAnnotation(label)] = index, index
	}
	return labels
}

func (l labelIndex) hasLabel(label string) bool {
	_, exists := l[NormalizeLabel(label)]
	return exists
}
