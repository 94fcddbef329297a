// Package media stores photos, PDFs and audio, and serves each file to the audience of the item that it is attached to.
package media

import (
	"context"
	"fmt"
	"path"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"madang/server/internal/backend"
	"madang/server/internal/media/db"
	"madang/server/internal/platform/principal"
)

const (
	// CleanupTaskName is the periodic task that runs DeleteUnattachedFiles.
	CleanupTaskName    = "media:cleanup"
	unattachedLifetime = 24 * time.Hour
	cleanupBatchSize   = 100
	thumbnailPrefix    = "thumbnails/"
)

var contentTypes = map[string]string{".jpg": "image/jpeg", ".pdf": "application/pdf", ".mp3": "audio/mpeg"}

// Handler implements the /media operations.
type Handler struct {
	backend.Services
	Bucket *blob.Bucket
}

type newFile struct {
	extension string
	urlQuery  string
	content   []byte
	thumbnail []byte
}

// StoreAudio stores an MP3 as an unattached file of the caller in ctx, and returns its URL.
func (h Handler) StoreAudio(ctx context.Context, content []byte) (string, error) {
	return h.storeFile(ctx, newFile{extension: ".mp3", content: content})
}

// DeleteUnattachedFiles deletes the files that are over a day old and that no item holds.
func (h Handler) DeleteUnattachedFiles(ctx context.Context) error {
	for {
		deletedCount, err := h.deleteUnattachedBatch(ctx)
		if err != nil || deletedCount < cleanupBatchSize {
			return err
		}
	}
}

// storeFile creates the row first, so that the cleanup finds the blobs of an interrupted write.
func (h Handler) storeFile(ctx context.Context, file newFile) (string, error) {
	name := uuid.NewString() + file.extension
	url := "/media/" + name + file.urlQuery
	params := db.CreateFileParams{Name: name, URL: url, Now: h.Clock.Now()}
	// A task has no caller, so its files have no uploader, and only a task can attach them.
	if userID := principal.FromContext(ctx).UserID; userID != uuid.Nil {
		params.UploaderID = &userID
	}
	if err := db.New(h.Pool).CreateFile(ctx, params); err != nil {
		return "", fmt.Errorf("create media file %s: %w", name, err)
	}
	if file.thumbnail != nil {
		if err := h.writeBlob(ctx, thumbnailPrefix+name, file.thumbnail); err != nil {
			return "", err
		}
	}
	return url, h.writeBlob(ctx, name, file.content)
}

func (h Handler) writeBlob(ctx context.Context, key string, content []byte) error {
	if err := h.Bucket.WriteAll(ctx, key, content, &blob.WriterOptions{ContentType: contentTypes[path.Ext(key)]}); err != nil {
		return fmt.Errorf("write blob %s: %w", key, err)
	}
	return nil
}

// deleteUnattachedBatch keeps the rows locked until their blobs are gone, so that nobody attaches a deleted file.
func (h Handler) deleteUnattachedBatch(ctx context.Context) (int, error) {
	var names []string
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		names, err = db.New(tx).DeleteUnattachedFiles(ctx, db.DeleteUnattachedFilesParams{
			Cutoff: h.Clock.Now().Add(-unattachedLifetime), BatchSize: cleanupBatchSize,
		})
		if err != nil {
			return fmt.Errorf("delete unattached media files: %w", err)
		}
		for _, name := range names {
			for _, key := range []string{name, thumbnailPrefix + name} {
				if err := h.Bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
					return fmt.Errorf("delete blob %s: %w", key, err)
				}
			}
		}
		return nil
	})
	return len(names), err
}
