package spreadsheet_test

import (
	"archive/zip"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/spreadsheet"
	"madang/server/internal/testutil/workbooktest"
)

func requireCleanRowsOrRefusal(t *testing.T, content []byte) {
	t.Helper()
	sheet, err := spreadsheet.Read(content, columns)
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
	for _, seed := range []string{cleanCSV, "\xb5\xbf\t\xc8\xa3\r1\t2", "동;호;전기\n;;요금\n1;2;3", "\xff\xfe\xd9\xb3,\x00\x38\xd6\n\x001\x00"} {
		f.Add([]byte(seed))
	}
	f.Add(workbooktest.Build(f, zip.Store, nil))
	f.Fuzz(requireCleanRowsOrRefusal)
}

// Mutating a zip file only breaks its checksums, so this target mutates the XML inside it, which it stores uncompressed.
func FuzzReadWorksheet(f *testing.F) {
	f.Add(`<row r="2"><c r="A2" s="0"><f>1</f></c><c t="inlineStr"><is><t>a</t></is></c><c t="b"><v>1</v></c></row>`, "")
	f.Add(`<row><c t="s"><v>0</v></c><c r="D2" t="s"><v>1</v></c></row>`, `<si><t>_x000D_&#10;</t></si><si><r><t>가</t></r></si>`)
	f.Fuzz(func(t *testing.T, rowsXML, stringsXML string) {
		requireCleanRowsOrRefusal(t, workbooktest.Build(t, zip.Store, workbooktest.Parts{
			workbooktest.Worksheet: workbooktest.FormatWorksheet(rowsXML), workbooktest.SharedStrings: "<sst>" + stringsXML + "</sst>",
		}))
	})
}
