//go:build integration

package integration

import (
	"archive/zip"
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/png"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/testutil"
	"madang/server/internal/testutil/cluster"
	"madang/server/internal/testutil/workbooktest"
)

const (
	memoryLimitBytes      = 1 << 30
	concurrentUploadCount = 4
	// expandedBytes is under the limit of a workbook's declared size, so these files reach the XML decoder.
	expandedBytes = 60 << 20
)

// requireRefusalsUnderMemoryLimit uploads content several times at once to a replica that crashes past memoryLimitBytes.
func requireRefusalsUnderMemoryLimit(t *testing.T, path string, content []byte, expectedCode string) {
	running := cluster.New(t, testutil.NewServer(t))
	manager := running.StartReplicaWithMemoryLimit(memoryLimitBytes).Connect(running.NewManager())

	statusCounts := testutil.CountConcurrentStatuses(concurrentUploadCount, func(int) testutil.Response {
		response := manager.Upload(path, "file", content, nil)
		assert.Contains(t, string(response.Body), `"code":"`+expectedCode+`"`)
		return response
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: concurrentUploadCount}, statusCounts)
	manager.Get("/readyz").RequireSuccess()
}

func TestExpandingWorkbookIsRefusedUnderMemoryLimit(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ part, prefix, repeatedXML, suffix, expectedCode string }{
		"nested elements": {workbooktest.Worksheet, "<worksheet>", "<a>", "", "spreadsheet_too_large"},
		"attributes":      {workbooktest.Worksheet, "<worksheet", ` a=""`, "/>", "spreadsheet_too_large"},
		"cells":           {workbooktest.Worksheet, "<worksheet><row>", "<c><f/></c>", "</row></worksheet>", "spreadsheet_too_large"},
		"rows":            {workbooktest.Worksheet, "<worksheet>", `<row><c r="GR1"><f/></c></row>`, "</worksheet>", "spreadsheet_too_many_rows"},
		"shared strings":  {workbooktest.SharedStrings, "<sst>", "<si/>", "</sst>", "spreadsheet_too_large"},
		"relationships":   {workbooktest.Relationships, "<Relationships>", "<Relationship/>", "</Relationships>", "spreadsheet_too_large"},
		"sheets":          {workbooktest.Workbook, "<workbook><sheets>", "<sheet/>", "</sheets></workbook>", "spreadsheet_corrupt"},
		"styles":          {workbooktest.Styles, "<styleSheet><cellXfs>", "<xf/>", "</cellXfs></styleSheet>", "spreadsheet_empty"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			partXML := testCase.prefix + strings.Repeat(testCase.repeatedXML, expandedBytes/len(testCase.repeatedXML)) + testCase.suffix
			content := workbooktest.Build(t, zip.Deflate, workbooktest.Parts{testCase.part: partXML})

			requireRefusalsUnderMemoryLimit(t, "/unit-imports", content, testCase.expectedCode)
		})
	}
}

func TestCSVWithMillionsOfCellsInOneRowIsRefusedUnderMemoryLimit(t *testing.T) {
	t.Parallel()
	requireRefusalsUnderMemoryLimit(t, "/unit-imports", bytes.Repeat([]byte(","), 10<<20), "spreadsheet_too_large")
}

// buildTruncatedPNG returns a PNG with 8 bytes a pixel that declares side×side pixels and has the data of one.
func buildTruncatedPNG(t *testing.T, side uint32) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA64(image.Rect(0, 0, 1, 1))))
	content := encoded.Bytes()
	header, checksum := content[12:29], content[29:33]
	binary.BigEndian.PutUint32(header[4:], side)
	binary.BigEndian.PutUint32(header[8:], side)
	binary.BigEndian.PutUint32(checksum, crc32.ChecksumIEEE(header))
	return content
}

// buildTruncatedJPEG returns a progressive CMYK JPEG, the kind that takes the most memory to decode, that ends after its first scan header.
func buildTruncatedJPEG(side uint16) []byte {
	size := binary.BigEndian.AppendUint16(nil, side)
	return slices.Concat(
		[]byte("\xff\xd8\xff\xee\x00\x0eAdobe\x00\x64\x00\x00\x00\x00\x00"),
		[]byte("\xff\xc2\x00\x14\x08"), size, size, []byte("\x04\x01\x11\x00\x02\x11\x00\x03\x11\x00\x04\x11\x00"),
		[]byte("\xff\xda\x00\x0e\x04\x01\x00\x02\x00\x03\x00\x04\x00\x00\x00\x00"),
	)
}

func TestExpandingImageIsRefusedUnderMemoryLimit(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		content      []byte
		expectedCode string
	}{
		"256-megapixel PNG": {buildTruncatedPNG(t, 16_000), "photo_too_large"},
		"25-megapixel PNG":  {buildTruncatedPNG(t, 5000), "damaged_media"},
		"25-megapixel JPEG": {buildTruncatedJPEG(5000), "damaged_media"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			requireRefusalsUnderMemoryLimit(t, "/media", testCase.content, testCase.expectedCode)
		})
	}
}
