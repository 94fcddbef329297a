package seed

import (
	"bytes"
	"context"
	"errors"
	"mime/multipart"
	"net/http"
	"net/http/httptest"

	"madang/server/internal/api"
)

// uploadFile posts content to /media as login and returns its URL.
func (d *Demo) uploadFile(ctx context.Context, login, name string, content []byte) (string, error) {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", name)
	if err != nil {
		return "", err
	}
	_, err = part.Write(content)
	if err := errors.Join(err, writer.Close()); err != nil {
		return "", err
	}
	request := httptest.NewRequestWithContext(ctx, http.MethodPost, "/media", &body)
	request.Header.Set("Content-Type", writer.FormDataContentType())
	var uploaded api.UploadedMedia
	err = d.SendRequestAs(login, request, &uploaded)
	return uploaded.URL, err
}
