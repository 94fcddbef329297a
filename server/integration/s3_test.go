//go:build integration

package integration

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func startReplicaPairWithS3(t *testing.T) (replicaPair, *httptest.Server) {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	storage := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(storage.Close)
	return startReplicaPair(t, "MEDIA_S3_ENDPOINT="+storage.URL, "MEDIA_S3_BUCKET=media", "MEDIA_S3_ACCESS_KEY_ID=key",
		"MEDIA_S3_SECRET_ACCESS_KEY=secret", "AWS_EC2_METADATA_DISABLED=true"), storage
}

func TestS3FileFromOneReplicaIsReadByRangeOnAnother(t *testing.T) {
	t.Parallel()
	pair, _ := startReplicaPairWithS3(t)
	url := pair.first.Connect(pair.resident).UploadPDF()

	response := pair.second.Connect(pair.resident).Send(http.MethodGet, url, http.Header{"Range": {"bytes=1-3"}}, nil)

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, "PDF", string(response.Body))
}

func TestS3ObjectThatDoesNotExistIsNotFound(t *testing.T) {
	t.Parallel()
	pair, _ := startReplicaPairWithS3(t)
	resident := pair.first.Connect(pair.resident)

	resident.Get(resident.UploadPDF() + "&thumbnail=true").RequireNotFound()
}

func TestUploadAnswers503WhileS3IsUnreachable(t *testing.T) {
	t.Parallel()
	pair, storage := startReplicaPairWithS3(t)

	storage.Close()

	pair.first.Connect(pair.resident).Upload("/media", "file.pdf", []byte("%PDF-1.4\n%%EOF"), nil).RequireProblem(http.StatusServiceUnavailable, "unavailable")
}
