package media

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/backend"
	"madang/server/internal/media/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/principal"
)

// Owner is the item that files are attached to. When ID is a user id, the file is a profile photo: that user and
// the verified members of the user's current complex can read it, whatever the audiences are.
type Owner struct {
	Kind string
	ID   uuid.UUID
}

// Attach replaces the files of owner with urls, and lets the members of any of audiences read them.
// Each URL must belong to owner already, or be an unattached upload of the caller in ctx.
func Attach(ctx context.Context, tx pgx.Tx, owner Owner, urls []string, audiences ...principal.Audience) error {
	queries := db.New(tx)
	if err := queries.DetachFiles(ctx, db.DetachFilesParams{OwnerKind: owner.Kind, OwnerID: owner.ID, KeptUrls: urls}); err != nil {
		return fmt.Errorf("detach files of %s %s: %w", owner.Kind, owner.ID, err)
	}
	if len(urls) == 0 {
		return nil
	}
	encodedAudiences, err := json.Marshal(audiences)
	if err != nil {
		return fmt.Errorf("encode audiences of %s %s: %w", owner.Kind, owner.ID, err)
	}
	attachedURLs, err := queries.AttachFiles(ctx, db.AttachFilesParams{
		OwnerKind: owner.Kind, OwnerID: owner.ID, Audiences: encodedAudiences, Urls: urls, UploaderID: getUploaderID(ctx),
	})
	if err != nil {
		return fmt.Errorf("attach files to %s %s: %w", owner.Kind, owner.ID, err)
	}
	for _, url := range urls {
		if !slices.Contains(attachedURLs, url) {
			return apperror.New(apperror.KindInvalid, "invalid_attachment", "%q is not an unattached upload of the caller", url)
		}
	}
	return nil
}

// Detach releases every file of owner for deletion.
func Detach(ctx context.Context, tx pgx.Tx, owner Owner) error {
	return Attach(ctx, tx, owner, nil)
}

// DetachProfilePhoto is the account deletion hook.
func DetachProfilePhoto(ctx context.Context, tx pgx.Tx, account backend.DeletedAccount) error {
	return db.New(tx).DetachUserFiles(ctx, account.UserID)
}

// getUploaderID returns nil in a task, which can therefore attach only files that have no uploader.
func getUploaderID(ctx context.Context) *uuid.UUID {
	if userID := principal.FromContext(ctx).UserID; userID != uuid.Nil {
		return &userID
	}
	return nil
}
