package media

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"path"
	"slices"
	"time"

	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"madang/server/internal/api"
	"madang/server/internal/media/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// DownloadMedia serves a file, or a range of it, to a caller who may read its owner.
func (h Handler) DownloadMedia(ctx context.Context, request api.DownloadMediaRequestObject) (api.DownloadMediaResponseObject, error) {
	file, err := db.New(h.Pool).GetFile(ctx, request.ID)
	if err != nil {
		return nil, postgres.WrapLookupError(err, "media file", request.ID)
	}
	var audiences []principal.Audience
	if err := json.Unmarshal(file.Audiences, &audiences); err != nil {
		return nil, fmt.Errorf("decode audiences of media file %s: %w", request.ID, err)
	}
	if !canReadFile(principal.FromContext(ctx), file, audiences) {
		return nil, apperror.NotFound("media file", request.ID)
	}
	key := request.ID
	if convert.ValueOrZero(request.Params.Thumbnail) {
		key = thumbnailPrefix + key
	}
	// A slow download outlasts the request timeout. The server's write timeout bounds it.
	reader, err := h.Bucket.NewReader(context.WithoutCancel(ctx), key, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.NotFound("media file", key)
	}
	if err != nil {
		return nil, fmt.Errorf("open blob %s: %w", key, err)
	}
	return fileResponse{reader: reader, extension: path.Ext(key), byteRange: convert.ValueOrZero(request.Params.Range)}, nil
}

func canReadFile(caller principal.Principal, file db.GetFileRow, audiences []principal.Audience) bool {
	if file.OwnerID == nil {
		return convert.ValueOrZero(file.UploaderID) == caller.UserID
	}
	if file.OwnerComplexID != nil {
		audiences = []principal.Audience{{ComplexID: *file.OwnerComplexID}}
	}
	return *file.OwnerID == caller.UserID ||
		slices.ContainsFunc(audiences, func(audience principal.Audience) bool { return audience.Includes(caller) })
}

type fileResponse struct {
	reader    *blob.Reader
	extension string
	byteRange string
}

func (r fileResponse) VisitDownloadMediaResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("Content-Type", contentTypes[r.extension])
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("Cache-Control", "private, max-age=3600")
	header.Add("Vary", "Authorization")
	if r.extension == ".pdf" {
		header.Set("Content-Disposition", "attachment")
	}
	request := &http.Request{Method: http.MethodGet, Header: http.Header{"Range": {r.byteRange}}}
	http.ServeContent(writer, request, "", time.Time{}, r.reader)
	return r.reader.Close()
}
