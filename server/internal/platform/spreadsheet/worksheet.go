package spreadsheet

import (
	"encoding/xml"
	"fmt"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

type uncachedFormula struct {
	columnIndex int
	source      string
}

type worksheetInspection struct {
	sharedStringCount int
	// columnCount is the number of the last column with content.
	columnCount int
	// uncachedFormulas is indexed by row number.
	uncachedFormulas map[int][]uncachedFormula
}

type cellElement struct {
	Reference    string    `xml:"r,attr"`
	Type         string    `xml:"t,attr"`
	Formula      *string   `xml:"f"`
	Value        *string   `xml:"v"`
	InlineString *struct{} `xml:"is"`
}

func (w *worksheetInspection) scanCells(decoder *xml.Decoder) error {
	w.uncachedFormulas = map[int][]uncachedFormula{}
	rowNumber, columnNumber := 0, 0
	return visitElements(decoder, func(element xml.StartElement) (err error) {
		switch element.Name.Local {
		case "row":
			columnNumber = 0
			rowNumber, err = getRowNumber(element, rowNumber)
			return err
		case "c":
			var cell cellElement
			if err := decoder.DecodeElement(&cell, &element); err != nil {
				return err
			}
			if columnNumber, err = getColumnNumber(cell, columnNumber); err != nil {
				return err
			}
			return w.recordCell(cell, rowNumber, columnNumber)
		}
		return nil
	})
}

func (w *worksheetInspection) recordCell(cell cellElement, rowNumber, columnNumber int) error {
	hasValue := cell.InlineString != nil || (cell.Value != nil && *cell.Value != "")
	if hasValue || cell.Formula != nil {
		w.columnCount = max(w.columnCount, columnNumber)
	}
	isCachedEmptyText := cell.Type == "str" && cell.Value != nil
	if cell.Formula != nil && !hasValue && !isCachedEmptyText {
		w.uncachedFormulas[rowNumber] = append(w.uncachedFormulas[rowNumber], uncachedFormula{columnNumber - 1, *cell.Formula})
	}
	if cell.Type == "s" && cell.Value != nil && *cell.Value != "" {
		if index, err := strconv.Atoi(strings.TrimSpace(*cell.Value)); err != nil || index < 0 || index >= w.sharedStringCount {
			return fmt.Errorf("cell %q refers to shared string %q, which does not exist", cell.Reference, *cell.Value)
		}
	}
	return nil
}

// getRowNumber refuses rows out of order, which excelize would merge into the previous row.
func getRowNumber(row xml.StartElement, previousNumber int) (int, error) {
	for _, attribute := range row.Attr {
		if attribute.Name.Local != "r" {
			continue
		}
		number, err := strconv.Atoi(attribute.Value)
		if err != nil || number <= previousNumber {
			return 0, fmt.Errorf("row number %q does not follow %d", attribute.Value, previousNumber)
		}
		return number, nil
	}
	return previousNumber + 1, nil
}

// getColumnNumber refuses cells out of order, which excelize would move to another column.
func getColumnNumber(cell cellElement, previousNumber int) (int, error) {
	if cell.Reference == "" {
		return previousNumber + 1, nil
	}
	number, _, err := excelize.CellNameToCoordinates(cell.Reference)
	if err != nil || number <= previousNumber {
		return 0, fmt.Errorf("cell reference %q does not follow column %d", cell.Reference, previousNumber)
	}
	return number, nil
}
