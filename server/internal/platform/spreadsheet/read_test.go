package spreadsheet_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/korean"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/spreadsheet"
)

const cleanCSV = "동,호,금액\n101,1203,\"1,200\"\n"

var columns = []spreadsheet.Column{
	{Key: "building", Labels: []string{"동", "building"}, Required: true},
	{Key: "number", Labels: []string{"호", "unit"}, Required: true},
}

func readSheet(t *testing.T, content string) *spreadsheet.Sheet {
	t.Helper()
	sheet, err := spreadsheet.Read([]byte(content), columns)
	require.NoError(t, err)
	return sheet
}

func getRefusal(t *testing.T, content string) *apperror.Error {
	t.Helper()
	_, err := spreadsheet.Read([]byte(content), columns)
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	return refusal
}

func encodeText(t *testing.T, target encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := target.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestReadGivesTheSameCellsForEveryWayOfSaving(t *testing.T) {
	for name, content := range map[string]string{
		"UTF-8":             cleanCSV,
		"UTF-8 with a BOM":  "\ufeff" + cleanCSV,
		"CP949":             encodeText(t, korean.EUCKR, cleanCSV),
		"UTF-16":            encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), cleanCSV),
		"decomposed Hangul": norm.NFD.String(cleanCSV),
		"CRLF":              strings.ReplaceAll(cleanCSV, "\n", "\r\n"),
		"CR":                strings.ReplaceAll(cleanCSV, "\n", "\r"),
		"tabs":              "동\t호\t금액\n101\t1203\t1,200\n",
		"semicolons":        "부과, 내역\n단위, 원\n동;호;금액\n101;1203;1,200\n",
		"padded cells":      " 동 , 호, 금액\n101\u00a0, \u200b1203, \"1,200\"\n",
		"other labels":      "Building,UNIT (no.),금액\n101,1203,\"1,200\"\n",
		"repeated header":   cleanCSV + ",,\n동,호,금액\n",
	} {
		t.Run(name, func(t *testing.T) {
			sheet := readSheet(t, content)

			require.Len(t, sheet.Rows, 1)
			assert.Equal(t, []string{"101", "1203", "1,200"}, sheet.Rows[0].Cells)
			assert.Equal(t, "1203", sheet.GetText(sheet.Rows[0], "number"))
		})
	}
}

func TestReadNumbersRowsAsTheFileDoes(t *testing.T) {
	sheet := readSheet(t, "세대 현황\n\n동,호\n\n101,1203\n")

	assert.Equal(t, 5, sheet.Rows[0].Number)
}

func TestReadMergesATwoRowHeader(t *testing.T) {
	sheet := readSheet(t, "동,호,공용,,전기,,수도,,합계\n,,청소비,경비비,사용량,요금,사용량,요금,\n101,1203,1,2,3,4,5,6,7\n")

	assert.Equal(t, []string{"동", "호", "청소비", "경비비", "전기 사용량", "전기 요금", "수도 사용량", "수도 요금", "합계"}, sheet.Labels)
}

func TestReadNamesTheCauseOfARefusal(t *testing.T) {
	for code, content := range map[string]string{
		"spreadsheet_legacy_format":    "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
		"spreadsheet_html":             "<html><table><tr><td>동</td></tr></table></html>",
		"spreadsheet_encoding":         "동,호\n101,\xff\n",
		"spreadsheet_corrupt":          "PK\x03\x04",
		"spreadsheet_empty":            "동,호\n",
		"spreadsheet_missing_column":   "동,면적\n101,84\n",
		"spreadsheet_too_many_rows":    "동,호\n" + strings.Repeat("1,1\n", spreadsheet.MaxRows+1),
		"spreadsheet_too_many_columns": "동,호\n" + strings.Repeat("1,", spreadsheet.MaxColumns+1),
	} {
		assert.Equal(t, code, getRefusal(t, content).Code)
	}
}

func TestReadNamesTheRowOfAnUnclosedQuote(t *testing.T) {
	refusal := getRefusal(t, "동,호\n101,101\n101,\"102\n101,103\n")

	assert.Contains(t, refusal.Fields, apperror.FieldError{Field: "rows.3", Code: "spreadsheet_malformed_quotes"})
}

func TestReadDoesNotCountEmptyRowsAgainstTheLimit(t *testing.T) {
	sheet := readSheet(t, "동,호\n"+strings.Repeat("1,1\n,\n", spreadsheet.MaxRows))

	assert.Len(t, sheet.Rows, spreadsheet.MaxRows)
}
