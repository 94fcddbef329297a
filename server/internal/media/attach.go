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
	"madang/server/internal/platform/convert"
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
	callerID := principal.FromContext(ctx).UserID
	return replaceFiles(ctx, db.New(tx), owner, urls, audiences, func(file db.LockFilesRow) bool {
		return !file.Attached && convert.ValueOrZero(file.UploaderID) == callerID
	})
}

// Share is Attach for files that another item holds. It skips the uploader check, so urls must come from the database.
// A shared file is readable by the audiences of all its owners, and is kept while it has one.
func Share(ctx context.Context, tx pgx.Tx, owner Owner, urls []string, audiences ...principal.Audience) error {
	return replaceFiles(ctx, db.New(tx), owner, urls, audiences, func(db.LockFilesRow) bool { return true })
}

// Detach releases every file of owner.
func Detach(ctx context.Context, tx pgx.Tx, owner Owner) error {
	return Attach(ctx, tx, owner, nil)
}

// DetachProfilePhoto is the account deletion hook.
func DetachProfilePhoto(ctx context.Context, tx pgx.Tx, account backend.DeletedAccount) error {
	kinds, err := db.New(tx).ListOwnerKinds(ctx, account.UserID)
	if err != nil {
		return fmt.Errorf("list attachments of user %s: %w", account.UserID, err)
	}
	for _, kind := range kinds {
		if err := Detach(ctx, tx, Owner{Kind: kind, ID: account.UserID}); err != nil {
			return err
		}
	}
	return nil
}

// replaceFiles asks canAdd about each file that owner does not hold yet.
func replaceFiles(ctx context.Context, queries *db.Queries, owner Owner, urls []string, audiences []principal.Audience, canAdd func(db.LockFilesRow) bool) error {
	previousURLs, err := queries.DeleteAttachments(ctx, db.DeleteAttachmentsParams{OwnerID: owner.ID, OwnerKind: owner.Kind})
	if err != nil {
		return fmt.Errorf("delete attachments of %v: %w", owner, err)
	}
	affectedURLs := slices.Concat(previousURLs, urls)
	if len(affectedURLs) == 0 {
		return nil
	}
	files, err := queries.LockFiles(ctx, affectedURLs)
	if err != nil {
		return fmt.Errorf("lock files of %v: %w", owner, err)
	}
	for _, url := range urls {
		isAddable := slices.ContainsFunc(files, func(file db.LockFilesRow) bool { return file.URL == url && canAdd(file) })
		if !isAddable && !slices.Contains(previousURLs, url) {
			return apperror.New(apperror.KindInvalid, "invalid_attachment", "%q is not an unattached upload of the caller", url)
		}
	}
	encodedAudiences, err := json.Marshal(audiences)
	if err != nil {
		return fmt.Errorf("encode audiences of %v: %w", owner, err)
	}
	err = queries.CreateAttachments(ctx, db.CreateAttachmentsParams{
		OwnerID: owner.ID, OwnerKind: owner.Kind, Urls: slices.Compact(slices.Sorted(slices.Values(urls))), Audiences: encodedAudiences,
	})
	if err != nil {
		return fmt.Errorf("create attachments of %v: %w", owner, err)
	}
	return queries.RefreshAttachedFlags(ctx, affectedURLs)
}
