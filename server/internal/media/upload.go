package media

import (
	"bytes"
	"context"
	"net/http"
	"net/url"
	"path"
	"strings"
	"time"

	"madang/server/internal/api"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/platform/upload"
)

const maxDocumentNameLength = 60

var uploadRule = ratelimit.Rule{Name: "media_upload", Limit: 120, Window: time.Hour}

// UploadMedia stores a photo or a PDF. The type comes from the content, never from the name or the header.
func (h Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	if err := h.Limiter.Consume(ctx, uploadRule, principal.FromContext(ctx).UserID.String()); err != nil {
		return nil, err
	}
	uploaded, err := upload.ReadFile(request.Body)
	if err != nil {
		return nil, err
	}
	file, err := prepareFile(ctx, uploaded)
	if err != nil {
		return nil, err
	}
	fileURL, err := h.storeFile(ctx, file)
	return api.UploadMedia201JSONResponse{URL: fileURL}, err
}

func prepareFile(ctx context.Context, uploaded upload.File) (newFile, error) {
	switch contentType := http.DetectContentType(uploaded.Content); contentType {
	case "image/jpeg", "image/png", "image/webp":
		return preparePhoto(ctx, uploaded.Content)
	case "application/pdf":
		if !bytes.Contains(uploaded.Content, []byte("%%EOF")) {
			return newFile{}, apperror.Invalid("file", "damaged_media", "file is a PDF without an end-of-file marker")
		}
		return newFile{extension: ".pdf", urlQuery: "?name=" + encodeDocumentName(uploaded.Name), content: uploaded.Content}, nil
	default:
		return newFile{}, apperror.Invalid("file", "unsupported_media", "file has type %s, expected JPEG, PNG, WebP or PDF", contentType)
	}
}

// encodeDocumentName shortens name, gives it the extension .pdf and percent-encodes it.
func encodeDocumentName(name string) string {
	stem := []rune(strings.TrimSuffix(name, path.Ext(name)))
	if len(stem) == 0 {
		stem = []rune("document")
	}
	escaped := url.QueryEscape(string(stem[:min(len(stem), maxDocumentNameLength)]))
	return strings.ReplaceAll(escaped, "+", "%20") + ".pdf"
}
