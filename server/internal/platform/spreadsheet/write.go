package spreadsheet

import (
	"bytes"
	"fmt"

	"github.com/xuri/excelize/v2"
)

const (
	defaultSheetName = "Sheet1"
	columnWidth      = 16
)

// Write returns an XLSX workbook with a bold, frozen header. A cell is a string, a number or nil.
// A string is always stored as text, so a leading "=" never becomes a formula.
func Write(sheetName string, labels []string, rows [][]any) (*bytes.Buffer, error) {
	file := excelize.NewFile()
	defer file.Close()
	if err := file.SetSheetName(defaultSheetName, sheetName); err != nil {
		return nil, fmt.Errorf("name sheet %q: %w", sheetName, err)
	}
	if err := writeRows(file, sheetName, labels, rows); err != nil {
		return nil, fmt.Errorf("write sheet %q: %w", sheetName, err)
	}
	return file.WriteToBuffer()
}

func writeRows(file *excelize.File, sheetName string, labels []string, rows [][]any) error {
	headerStyle, err := file.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return err
	}
	writer, err := file.NewStreamWriter(sheetName)
	if err != nil {
		return err
	}
	if err := writer.SetColWidth(1, len(labels), columnWidth); err != nil {
		return err
	}
	if err := writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	header := make([]any, len(labels))
	for index, label := range labels {
		header[index] = excelize.Cell{StyleID: headerStyle, Value: label}
	}
	for index, row := range append([][]any{header}, rows...) {
		if err := writer.SetRow(fmt.Sprintf("A%d", index+1), row); err != nil {
			return err
		}
	}
	return writer.Flush()
}
