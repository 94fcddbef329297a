package spreadsheet_test

import (
	"archive/zip"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"madang/server/internal/platform/spreadsheet"
	"madang/server/internal/testutil/workbooktest"
)

// buildWorkbook returns an XLSX file whose only sheet is worksheetXML.
func buildWorkbook(t *testing.T, worksheetXML string) string {
	return string(workbooktest.Build(t, zip.Deflate, workbooktest.Parts{workbooktest.Worksheet: worksheetXML}))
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
	sheet := readSheet(t, buildWorkbook(t, workbooktest.FormatWorksheet(`<row r="4"><c r="A4"><f>1+1</f><v>2</v></c><c r="C4"><f>A4*2</f><v/></c></row>`)))

	assert.Equal(t, []spreadsheet.Row{{Number: 4, Cells: []string{"2", "", "=A4*2"}}}, sheet.Rows)
}

func TestReadRefusesADamagedWorksheet(t *testing.T) {
	for name, worksheetXML := range map[string]string{
		"truncated":             strings.TrimSuffix(workbooktest.FormatWorksheet(`<row><c><v>101</v></c></row>`), "</sheetData></worksheet>"),
		"missing shared string": workbooktest.FormatWorksheet(`<row r="2"><c r="A2" t="s"><v>7</v></c></row>`),
		"rows out of order":     workbooktest.FormatWorksheet(`<row r="3"><c><v>1</v></c></row><row r="2"><c><v>1</v></c></row>`),
		"cells out of order":    workbooktest.FormatWorksheet(`<row r="2"><c r="B2"><v>1</v></c><c r="A2"><v>1</v></c></row>`),
	} {
		assert.Equal(t, "spreadsheet_corrupt", getRefusal(t, buildWorkbook(t, worksheetXML)).Code, name)
	}
}

func TestReadRefusesAWorkbookThatExpandsPastTheLimit(t *testing.T) {
	content := buildWorkbook(t, workbooktest.FormatWorksheet(strings.Repeat(" ", 65<<20)))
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

func TestReadPassesOverACoverSheet(t *testing.T) {
	file := excelize.NewFile()
	require.NoError(t, file.SetCellValue("Sheet1", "A1", "2027년 1월 세대 현황"))
	_, err := file.NewSheet("data")
	require.NoError(t, err)
	require.NoError(t, file.SetSheetRow("data", "A1", &[]string{"동", "호"}))
	require.NoError(t, file.SetSheetRow("data", "A2", &[]string{"101", "1203"}))
	content, err := file.WriteToBuffer()
	require.NoError(t, err)

	sheet := readSheet(t, content.String())

	assert.Equal(t, []spreadsheet.Row{{Number: 2, Cells: []string{"101", "1203"}}}, sheet.Rows)
	assert.True(t, sheet.HasOtherSheets)
}

func TestReadJoinsFormattedTextAndDecodesItsEscapes(t *testing.T) {
	content := workbooktest.Build(t, zip.Store, workbooktest.Parts{
		workbooktest.SharedStrings: `<sst><si><r><t>상가</t></r><r><rPr><b/></rPr><t>동</t></r><rPh><t>phonetic</t></rPh></si></sst>`,
		workbooktest.Worksheet:     workbooktest.FormatWorksheet(`<row><c t="s"><v>0</v></c><c t="inlineStr"><is><t>B_x000D_401</t></is></c></row>`),
	})

	assert.Equal(t, []string{"상가동", "B 401"}, readSheet(t, string(content)).Rows[0].Cells)
}

func TestReadRefusesASharedStringThatIsRepeatedPastTheTextLimit(t *testing.T) {
	content := workbooktest.Build(t, zip.Store, workbooktest.Parts{
		workbooktest.SharedStrings: "<sst><si><t>" + strings.Repeat("a", 500<<10) + "</t></si></sst>",
		workbooktest.Worksheet:     workbooktest.FormatWorksheet(strings.Repeat(`<row><c t="s"><v>0</v></c></row>`, 1000)),
	})

	assert.Equal(t, "spreadsheet_too_large", getRefusal(t, string(content)).Code)
}

func TestParseDateFollowsTheDateSystemOfTheWorkbook(t *testing.T) {
	file := excelize.NewFile()
	require.NoError(t, file.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))
	require.NoError(t, file.SetSheetRow("Sheet1", "A1", &[]string{"동", "호"}))
	require.NoError(t, file.SetCellValue("Sheet1", "A2", time.Date(2024, time.March, 15, 0, 0, 0, 0, time.UTC)))
	content, err := file.WriteToBuffer()
	require.NoError(t, err)
	sheet := readSheet(t, content.String())

	date, err := sheet.ParseDate(sheet.Rows[0].Cells[0])

	require.NoError(t, err)
	assert.Equal(t, "2024-03-15", date.Format(time.DateOnly))
}
