package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"

	"gocloud.dev/blob/fileblob"

	"madang/server/dev/database"
	"madang/server/internal/app"
)

// installLocalMedia replaces the in-memory bucket where the files have to outlive the process.
func installLocalMedia(_ context.Context, adapters *app.Adapters) error {
	databaseURL, err := database.LoadURL()
	if err != nil {
		return err
	}
	if settings := adapters.Pool.Config().ConnConfig; settings.ConnString() == databaseURL {
		cacheDirectory, err := os.UserCacheDir()
		if err != nil {
			return err
		}
		directory := filepath.Join(cacheDirectory, "madang", "media", settings.Database)
		if adapters.Media.Bucket, err = fileblob.OpenBucket(directory, &fileblob.Options{CreateDir: true, NoTempDir: true}); err != nil {
			return fmt.Errorf("open media directory %s: %w", directory, err)
		}
	}
	return nil
}
