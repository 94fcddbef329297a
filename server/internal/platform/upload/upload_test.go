package upload_test

import (
	"bytes"
	"mime/multipart"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"madang/server/internal/platform/upload"
)

func TestReadFileCleansTheFileName(t *testing.T) {
	for sentName, expectedName := range map[string]string{
		"%EA%B4%80%EB%A6%AC%EB%B9%84%201.xlsx": "관리비 1.xlsx",
		norm.NFD.String("관리비.xlsx"):            "관리비.xlsx",
		"100%.xlsx":                            "100%.xlsx",
		"a%00\xff.csv":                         "a%00?.csv",
		"a%00.csv":                             "a.csv",
		strings.Repeat("가", 300):               strings.Repeat("가", 200),
	} {
		var body bytes.Buffer
		writer := multipart.NewWriter(&body)
		part, err := writer.CreateFormFile("file", sentName)
		require.NoError(t, err)
		_, err = part.Write([]byte("content"))
		require.NoError(t, err)
		require.NoError(t, writer.Close())

		file, err := upload.ReadFile(multipart.NewReader(&body, writer.Boundary()))

		require.NoError(t, err)
		assert.Equal(t, expectedName, file.Name)
	}
}
