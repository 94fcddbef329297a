package spreadsheet

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

var (
	// escapePattern is how a workbook stores a character that XML cannot hold, such as _x000D_.
	escapePattern   = regexp.MustCompile(`_x[0-9A-Fa-f]{4}_`)
	errContentFound = errors.New("worksheet has content")
)

type rowElement struct {
	Number *int          `xml:"r,attr"`
	Cells  []cellElement `xml:"c"`
}

type cellElement struct {
	Reference    string         `xml:"r,attr"`
	Type         string         `xml:"t,attr"`
	Formula      *string        `xml:"f"`
	Value        *string        `xml:"v"`
	InlineString *stringElement `xml:"is"`
}

// stringElement is plain text, or runs of formatted text.
type stringElement struct {
	Text string   `xml:"t"`
	Runs []string `xml:"r>t"`
}

func (s *Sheet) readWorksheet(parts archive, partName string, sharedStrings []string) error {
	previousNumber := 0
	return visitElements(parts, partName, "row", func(row rowElement) error {
		number := previousNumber + 1
		if row.Number != nil {
			number = *row.Number
		}
		if number <= previousNumber || number > excelize.TotalRows {
			return fmt.Errorf("row number %d is out of range after row %d", number, previousNumber)
		}
		previousNumber = number
		cells, err := row.listTexts(sharedStrings)
		if err != nil {
			return err
		}
		return s.appendRow(number, cells)
	})
}

// hasContent reads the worksheets partNames up to their first cell with content.
func hasContent(parts archive, partNames []string) (bool, error) {
	for _, partName := range partNames {
		err := visitElements(parts, partName, "row", func(row rowElement) error {
			if slices.ContainsFunc(row.Cells, cellElement.hasContent) {
				return errContentFound
			}
			return nil
		})
		if errors.Is(err, errContentFound) {
			return true, nil
		}
		if err != nil {
			return false, err
		}
	}
	return false, nil
}

// listTexts returns one text a column, up to the last cell with content.
func (r rowElement) listTexts(sharedStrings []string) (texts []string, err error) {
	columnNumber := 0
	for _, cell := range r.Cells {
		if columnNumber, err = cell.getColumnNumber(columnNumber); err != nil {
			return nil, err
		}
		text, err := cell.getText(sharedStrings)
		switch {
		case err != nil:
			return nil, err
		case text == "":
			continue
		case columnNumber > MaxColumns:
			return nil, newColumnLimitError()
		}
		texts = append(texts, make([]string, columnNumber-len(texts))...)
		texts[columnNumber-1] = text
	}
	return texts, nil
}

func (c cellElement) getColumnNumber(previousNumber int) (int, error) {
	if c.Reference == "" {
		return previousNumber + 1, nil
	}
	number, _, err := excelize.CellNameToCoordinates(c.Reference)
	if err != nil || number <= previousNumber {
		return 0, fmt.Errorf("cell reference %q does not follow column %d", c.Reference, previousNumber)
	}
	return number, nil
}

func (c cellElement) hasValue() bool { return c.Value != nil && *c.Value != "" }

func (c cellElement) hasContent() bool {
	return c.hasValue() || c.InlineString != nil || c.Formula != nil
}

// getText ignores the number format, because a formatted value can lose its minus sign.
func (c cellElement) getText(sharedStrings []string) (string, error) {
	isCachedEmptyText := c.Type == "str" && c.Value != nil
	switch {
	case c.InlineString != nil:
		return c.InlineString.getText(), nil
	case c.hasValue() && c.Type == "s":
		index, err := strconv.Atoi(strings.TrimSpace(*c.Value))
		if err != nil || index < 0 || index >= len(sharedStrings) {
			return "", fmt.Errorf("cell %q refers to shared string %q, which does not exist", c.Reference, *c.Value)
		}
		return sharedStrings[index], nil
	case c.hasValue():
		return *c.Value, nil
	case c.Formula != nil && !isCachedEmptyText:
		return "=" + *c.Formula, nil
	default:
		return "", nil
	}
}

func (s stringElement) getText() string {
	return escapePattern.ReplaceAllStringFunc(s.Text+strings.Join(s.Runs, ""), func(escape string) string {
		codePoint, _ := strconv.ParseUint(escape[2:6], 16, 16) // escapePattern has four hexadecimal digits there.
		return string(rune(codePoint))
	})
}
