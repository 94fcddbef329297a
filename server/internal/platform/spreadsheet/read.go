// Package spreadsheet reads CSV and XLSX files as people save them, and writes XLSX files.
package spreadsheet

import (
	"bytes"
	"slices"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"madang/server/internal/platform/apperror"
)

// Limits of one file. Empty rows do not count, and maxTitleRows allows for titles, headers and subtotals.
const (
	MaxRows          = 30_000
	MaxColumns       = 200
	maxTitleRows     = 50
	maxUnzippedBytes = 64 << 20
	maxTextBytes     = 20 << 20
	maxRowBytes      = 1 << 20
)

var (
	zipSignature          = []byte("PK\x03\x04")
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0") // Legacy .xls, or a password-protected .xlsx.
)

// readMutex bounds memory: the cells of the largest file take over 100 MB.
var readMutex sync.Mutex

// Row is a non-empty row. Number is the 1-based row number that a spreadsheet program shows.
// Cells are trimmed NFC text. A formula without a cached value is its source text, starting with "=".
type Row struct {
	Number int
	Cells  []string
}

// GetCell returns the cell at index, or "" when the row has no such cell.
func (r Row) GetCell(index int) string {
	if index < 0 || index >= len(r.Cells) {
		return ""
	}
	return r.Cells[index]
}

// Sheet is the content of a file below its header.
type Sheet struct {
	// Labels has the header label of every column, as the file spells it.
	Labels          []string
	HeaderRowNumber int
	// TitleRows are the rows above the header.
	TitleRows []Row
	Rows      []Row
	// IsWorkbook is true for XLSX, whose rows omit trailing empty cells.
	IsWorkbook bool
	// HasOtherSheets is true when the workbook has another visible sheet with content, which is not read.
	HasOtherSheets bool

	usesDate1904  bool
	columnIndexes map[string]int
	textByteCount int
}

// Read parses content and finds its header by the labels of columns.
// Every error is an apperror on the field "file", which a handler returns unchanged.
func Read(content []byte, columns []Column) (*Sheet, error) {
	readMutex.Lock()
	defer readMutex.Unlock()
	sheet := &Sheet{}
	var err error
	switch {
	case bytes.HasPrefix(content, compoundFileSignature):
		err = newFileError("spreadsheet_legacy_format", "file is a legacy .xls or a password-protected workbook, expected CSV or XLSX")
	case bytes.HasPrefix(content, zipSignature):
		err = sheet.readWorkbook(content, columns)
	default:
		err = sheet.readDelimited(content, columns)
	}
	if err != nil {
		return nil, err
	}
	if err := sheet.extractHeader(columns); err != nil {
		return nil, err
	}
	if len(sheet.Rows) > MaxRows {
		return nil, newRowLimitError()
	}
	return sheet, nil
}

// appendRow cleans cells in place, skips an empty row and enforces the limits.
func (s *Sheet) appendRow(number int, cells []string) error {
	width, rowByteCount := 0, 0
	for index, cell := range cells {
		if rowByteCount += len(cell); rowByteCount > maxRowBytes {
			return newRowSizeError(number)
		}
		if cells[index] = cleanCell(cell); cells[index] != "" {
			width = index + 1
		}
	}
	s.textByteCount += rowByteCount
	switch {
	case s.textByteCount > maxTextBytes:
		return newSizeError("file has more than %d bytes of text", maxTextBytes)
	case width == 0:
		return nil
	case width > MaxColumns:
		return newColumnLimitError()
	case len(s.Rows) >= MaxRows+maxTitleRows:
		return newRowLimitError()
	}
	s.Rows = append(s.Rows, Row{Number: number, Cells: slices.Clone(cells[:min(len(cells), MaxColumns)])})
	return nil
}

func cleanCell(cell string) string {
	visible := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character):
			return ' '
		case unicode.IsControl(character), character > unicode.MaxASCII && unicode.Is(unicode.Cf, character):
			return -1
		}
		return character
	}, cell)
	return strings.TrimSpace(norm.NFC.String(visible))
}

func newFileError(code, format string, args ...any) *apperror.Error {
	return apperror.Invalid("file", code, format, args...)
}

func newRowLimitError() error {
	return newFileError("spreadsheet_too_many_rows", "file has more than %d rows", MaxRows)
}

func newColumnLimitError() error {
	return newFileError("spreadsheet_too_many_columns", "file has more than %d columns", MaxColumns)
}

func newSizeError(format string, args ...any) error {
	return newFileError("spreadsheet_too_large", format, args...)
}

func newRowSizeError(rowNumber int) error {
	return newSizeError("row %d has more than %d bytes", rowNumber, maxRowBytes)
}
