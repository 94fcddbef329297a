// Package workbooktest builds XLSX files from XML, including XML that no spreadsheet program writes.
package workbooktest

import (
	"archive/zip"
	"bytes"
	"compress/flate"
	"io"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// The names of the parts of an XLSX file.
const (
	Workbook      = "xl/workbook.xml"
	Relationships = "xl/_rels/workbook.xml.rels"
	Worksheet     = "xl/worksheets/sheet1.xml"
	SharedStrings = "xl/sharedStrings.xml"
	Styles        = "xl/styles.xml"
)

// Parts maps the name of a part to its XML.
type Parts map[string]string

var defaultParts = Parts{
	Workbook: `<workbook xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships">` +
		`<sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
	Relationships: `<Relationships><Relationship Id="rId1" Target="worksheets/sheet1.xml"/></Relationships>`,
	Worksheet:     FormatWorksheet(""),
	"_rels/.rels": `<Relationships><Relationship Id="rId1" Target="xl/workbook.xml" ` +
		`Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/officeDocument"/></Relationships>`,
}

// FormatWorksheet returns a worksheet whose header, 동 and 호, is followed by rowsXML.
func FormatWorksheet(rowsXML string) string {
	return `<worksheet><sheetData><row r="1"><c r="A1" t="str"><v>동</v></c><c r="B1" t="str"><v>호</v></c></row>` + rowsXML + `</sheetData></worksheet>`
}

// Build returns a workbook with one sheet, in which parts replace the defaults. method is zip.Store or zip.Deflate.
func Build(t testing.TB, method uint16, parts Parts) []byte {
	t.Helper()
	allParts := maps.Clone(defaultParts)
	maps.Copy(allParts, parts)
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	archive.RegisterCompressor(zip.Deflate, func(writer io.Writer) (io.WriteCloser, error) { return flate.NewWriter(writer, flate.BestSpeed) })
	for _, name := range slices.Sorted(maps.Keys(allParts)) {
		writer, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: method})
		require.NoError(t, err)
		_, err = io.WriteString(writer, allParts[name])
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return content.Bytes()
}
