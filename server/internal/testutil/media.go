package testutil

import (
	"bytes"
	"image"
	"image/png"

	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
)

// UploadPhoto uploads a small image and returns its URL.
func (c *Client) UploadPhoto() string {
	var content bytes.Buffer
	require.NoError(c.server.t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return Decode[api.UploadedMedia](c.Upload("/media", "photo.png", content.Bytes(), nil)).URL
}

// UploadPDF uploads a small PDF and returns its URL.
func (c *Client) UploadPDF() string {
	return Decode[api.UploadedMedia](c.Upload("/media", "관리 규약.pdf", []byte("%PDF-1.4\n%%EOF\n"), nil)).URL
}
