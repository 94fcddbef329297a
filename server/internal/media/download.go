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
	"madang/server/internal/platform/principal"
)

// DownloadMedia serves a file, or a range of it, to a caller who may read its owner.
func (h Handler) DownloadMedia(ctx context.Context, request api.DownloadMediaRequestObject) (api.DownloadMediaResponseObject, error) {
	if err := h.checkReadAccess(ctx, request.ID); err != nil {
		return nil, err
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

func (h Handler) checkReadAccess(ctx context.Context, name string) error {
	grants, err := db.New(h.Pool).ListGrants(ctx, name)
	if err != nil {
		return fmt.Errorf("query media file %s: %w", name, err)
	}
	for _, grant := range grants {
		if isGranted, err := grantsAccess(grant, principal.FromContext(ctx)); isGranted || err != nil {
			return err
		}
	}
	return apperror.NotFound("media file", name)
}

func grantsAccess(grant db.ListGrantsRow, caller principal.Principal) (bool, error) {
	switch {
	case grant.OwnerID == nil:
		return convert.ValueOrZero(grant.UploaderID) == caller.UserID, nil
	case *grant.OwnerID == caller.UserID:
		return true, nil
	case grant.OwnerComplexID != nil:
		return principal.Audience{ComplexID: *grant.OwnerComplexID}.Includes(caller), nil
	}
	var audiences []principal.Audience
	if err := json.Unmarshal(grant.Audiences, &audiences); err != nil {
		return false, fmt.Errorf("decode audiences of owner %s: %w", grant.OwnerID, err)
	}
	return slices.ContainsFunc(audiences, func(audience principal.Audience) bool { return audience.Includes(caller) }), nil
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
