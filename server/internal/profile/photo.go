package profile

import (
	"context"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/media"
	"madang/server/internal/platform/principal"
	"madang/server/internal/profile/db"
)

// SetProfilePhoto attaches an upload of the caller, and releases the previous photo.
func (h Handler) SetProfilePhoto(ctx context.Context, request api.SetProfilePhotoRequestObject) (api.SetProfilePhotoResponseObject, error) {
	return api.SetProfilePhoto204Response{}, h.replacePhoto(ctx, &request.Body.URL)
}

// RemoveProfilePhoto releases the caller's photo.
func (h Handler) RemoveProfilePhoto(ctx context.Context, _ api.RemoveProfilePhotoRequestObject) (api.RemoveProfilePhotoResponseObject, error) {
	return api.RemoveProfilePhoto204Response{}, h.replacePhoto(ctx, nil)
}

func (h Handler) replacePhoto(ctx context.Context, url *string) error {
	owner := media.Owner{Kind: "profile", ID: principal.FromContext(ctx).UserID}
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := db.New(tx).UpdatePhoto(ctx, db.UpdatePhotoParams{ID: owner.ID, PhotoURL: url}); err != nil {
			return err
		}
		if url == nil {
			return media.Detach(ctx, tx, owner)
		}
		return media.Attach(ctx, tx, owner, []string{*url})
	})
}
