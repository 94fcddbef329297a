package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func encodeJPEG(t *testing.T, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

// addExif inserts an EXIF segment with orientation 6 (rotated by 90°), followed by extraData.
func addExif(content []byte, extraData string) []byte {
	segment := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00" + extraData
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(segment)+2))
	return slices.Concat(content[:2], header, []byte(segment), content[2:])
}

// setJPEGSize overwrites the dimensions in the frame header and leaves the pixel data alone.
func setJPEGSize(content []byte, width, height uint16) []byte {
	offset := bytes.Index(content, []byte{0xff, 0xc0}) + 5
	binary.BigEndian.PutUint16(content[offset:], height)
	binary.BigEndian.PutUint16(content[offset+2:], width)
	return content
}

func uploadContent(client *testutil.Client, content []byte) string {
	return testutil.Decode[api.UploadedMedia](client.Upload("/media", "file.jpg", content, nil)).URL
}

func downloadImage(t *testing.T, client *testutil.Client, url string) image.Image {
	decoded, err := jpeg.Decode(bytes.NewReader(client.Get(url).Body))
	require.NoError(t, err)
	return decoded
}

func TestUploadAppliesOrientation(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()

	url := uploadContent(user, addExif(encodeJPEG(t, 40, 20), ""))

	assert.Equal(t, image.Pt(20, 40), downloadImage(t, user, url).Bounds().Size())
}

func TestUploadRemovesMetadata(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()

	response := user.Get(uploadContent(user, addExif(encodeJPEG(t, 40, 20), "GPS 37.5465 127.0145")))

	response.RequireSuccess()
	assert.NotContains(t, string(response.Body), "Exif")
	assert.NotContains(t, string(response.Body), "37.5465")
}

func TestUploadResizesPhotoAndMakesThumbnail(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()

	url := uploadContent(user, encodeJPEG(t, 4096, 64))

	assert.Equal(t, image.Pt(2048, 32), downloadImage(t, user, url).Bounds().Size())
	assert.Equal(t, image.Pt(640, 10), downloadImage(t, user, url+"?thumbnail=true").Bounds().Size())
}

func TestUploadTurnsTransparencyWhite(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	url := uploadContent(user, content.Bytes())

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(downloadImage(t, user, url).At(4, 4)))
}

func TestUploadKeepsNameOfPDFInURL(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()

	uploaded := testutil.Decode[api.UploadedMedia](user.Upload("/media", "a&b 안.PDF", []byte("%PDF-1.4\n%%EOF"), nil))

	assert.Regexp(t, `\.pdf\?name=a%26b%20%EC%95%88\.pdf$`, uploaded.URL)
}

func TestUploadRejectsJPEGWithHundredsOfScans(t *testing.T) {
	t.Parallel()
	photo := encodeJPEG(t, 8, 8)
	scanOffset, endOffset := bytes.Index(photo, []byte{0xff, 0xda}), len(photo)-2
	content := slices.Concat(photo[:scanOffset], bytes.Repeat(photo[scanOffset:endOffset], 501), photo[endOffset:])

	response := testutil.NewServer(t).NewUser().Upload("/media", "photo.jpg", content, nil)

	assert.Contains(t, response.RequireProblem(http.StatusBadRequest, "damaged_media").Detail, "scans")
}

func TestUploadRejectsInvalidContent(t *testing.T) {
	t.Parallel()
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	photo := encodeJPEG(t, 400, 400)
	cases := map[string]struct {
		content []byte
		status  int
		code    string
	}{
		"HTML":            {[]byte("<html></html>"), http.StatusBadRequest, "unsupported_media"},
		"GIF":             {animation.Bytes(), http.StatusBadRequest, "unsupported_media"},
		"truncated JPEG":  {photo[:len(photo)/2], http.StatusBadRequest, "damaged_media"},
		"truncated PDF":   {[]byte("%PDF-1.4\n1 0 obj"), http.StatusBadRequest, "damaged_media"},
		"too many pixels": {setJPEGSize(encodeJPEG(t, 8, 8), 6000, 5000), http.StatusBadRequest, "photo_too_large"},
		"too wide":        {setJPEGSize(encodeJPEG(t, 8, 8), 60000, 8), http.StatusBadRequest, "photo_too_large"},
		"empty":           {nil, http.StatusBadRequest, "empty_file"},
		"over 10 MB":      {make([]byte, 10<<20+1), http.StatusRequestEntityTooLarge, "too_large"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			user := testutil.NewServer(t).NewUser()

			user.Upload("/media", "photo.jpg", testCase.content, nil).RequireProblem(testCase.status, testCase.code)
		})
	}
}
