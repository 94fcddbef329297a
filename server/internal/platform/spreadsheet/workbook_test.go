package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"io"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/spreadsheet"
)

const headerXML = `<row r="1"><c r="A1" t="str"><v>동</v></c><c r="B1" t="str"><v>호</v></c></row>`

func wrapRows(rowsXML string) string {
	return "<worksheet><sheetData>" + headerXML + rowsXML + "</sheetData></worksheet>"
}

// buildWorkbook returns an XLSX file whose only sheet is worksheetXML.
func buildWorkbook(t *testing.T, worksheetXML string) string {
	t.Helper()
	template, err := excelize.NewFile().WriteToBuffer()
	require.NoError(t, err)
	source, err := zip.NewReader(bytes.NewReader(template.Bytes()), int64(template.Len()))
	require.NoError(t, err)
	var content strings.Builder
	archive := zip.NewWriter(&content)
	for _, part := range source.File {
		if part.Name != "xl/worksheets/sheet1.xml" {
			require.NoError(t, archive.Copy(part))
		}
	}
	worksheet, err := archive.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	_, err = io.WriteString(worksheet, worksheetXML)
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.String()
}

func TestWriteKeepsFormulaLikeTextAsText(t *testing.T) {
	content, err := spreadsheet.Write("명단", []string{"동", "호"}, [][]any{{"=1+1", -1200}})
	require.NoError(t, err)

	assert.Equal(t, []spreadsheet.Row{{Number: 2, Cells: []string{"=1+1", "-1200"}}}, readSheet(t, content.String()).Rows)
	file, err := excelize.OpenReader(content)
	require.NoError(t, err)
	formula, err := file.GetCellFormula("명단", "A2")
	require.NoError(t, err)
	assert.Empty(t, formula)
}

func TestReadShowsTheSourceOfAFormulaWithoutACachedValue(t *testing.T) {
	sheet := readSheet(t, buildWorkbook(t, wrapRows(`<row r="4"><c r="A4"><f>1+1</f><v>2</v></c><c r="C4"><f>A4*2</f><v/></c></row>`)))

	assert.Equal(t, []spreadsheet.Row{{Number: 4, Cells: []string{"2", "", "=A4*2"}}}, sheet.Rows)
}

func TestReadRefusesADamagedWorksheet(t *testing.T) {
	for name, worksheetXML := range map[string]string{
		"truncated":             "<worksheet><sheetData>" + headerXML + `<row r="2"><c r="A2"><v>101</v></c></row>`,
		"missing shared string": wrapRows(`<row r="2"><c r="A2" t="s"><v>7</v></c></row>`),
		"rows out of order":     wrapRows(`<row r="3"><c><v>1</v></c></row><row r="2"><c><v>1</v></c></row>`),
		"cells out of order":    wrapRows(`<row r="2"><c r="B2"><v>1</v></c><c r="A2"><v>1</v></c></row>`),
	} {
		assert.Equal(t, "spreadsheet_corrupt", getRefusal(t, buildWorkbook(t, worksheetXML)).Code, name)
	}
}

func TestReadRefusesAWorkbookThatExpandsPastTheLimit(t *testing.T) {
	content := buildWorkbook(t, wrapRows(strings.Repeat(" ", 65<<20)))
	require.Less(t, len(content), 1<<20)

	assert.Equal(t, "spreadsheet_too_large", getRefusal(t, content).Code)
}

func TestReadUsesTheFirstVisibleSheetWithContent(t *testing.T) {
	file := excelize.NewFile()
	for _, name := range []string{"hidden", "first", "second"} {
		_, err := file.NewSheet(name)
		require.NoError(t, err)
		require.NoError(t, file.SetSheetRow(name, "A1", &[]string{"동", "호"}))
		require.NoError(t, file.SetSheetRow(name, "A2", &[]string{name, "101"}))
	}
	require.NoError(t, file.SetSheetVisible("hidden", false))
	content, err := file.WriteToBuffer()
	require.NoError(t, err)

	sheet := readSheet(t, content.String())

	assert.Equal(t, "first", sheet.GetText(sheet.Rows[0], "building"))
	assert.True(t, sheet.HasOtherSheets)
}

func requireCleanRowsOrRefusal(t *testing.T, content string) {
	t.Helper()
	sheet, err := spreadsheet.Read([]byte(content), columns)
	if err != nil {
		require.ErrorAs(t, err, new(*apperror.Error))
		return
	}
	previousNumber := 0
	for _, row := range sheet.Rows {
		text := strings.Join(row.Cells, "")
		require.Greater(t, row.Number, previousNumber)
		require.LessOrEqual(t, len(row.Cells), spreadsheet.MaxColumns)
		require.True(t, text != "" && utf8.ValidString(text) && !strings.ContainsRune(text, 0), "row %q", row.Cells)
		previousNumber = row.Number
	}
}

func FuzzRead(f *testing.F) {
	workbook, err := spreadsheet.Write("명단", []string{"동", "호"}, [][]any{{101, 1203}})
	require.NoError(f, err)
	for _, seed := range []string{cleanCSV, "\xb5\xbf\t\xc8\xa3\r1\t2", "동;호;전기\n;;요금\n1;2;3", workbook.String()} {
		f.Add(seed)
	}
	f.Fuzz(requireCleanRowsOrRefusal)
}

// Mutating a zip file only breaks its checksums, so this target mutates the sheet inside it.
func FuzzReadWorksheet(f *testing.F) {
	f.Add(wrapRows(`<row r="2"><c r="A2" s="0"><f>1</f></c><c t="inlineStr"><is><t>a</t></is></c><c t="b"><v>1</v></c></row>`))
	f.Fuzz(func(t *testing.T, worksheetXML string) {
		requireCleanRowsOrRefusal(t, buildWorkbook(t, worksheetXML))
	})
}
