package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"

	"gocloud.dev/blob/fileblob"

	"madang/server/dev/database"
	"madang/server/dev/fake"
	"madang/server/internal/app"
	"madang/server/internal/speech"
)

// installLocalMedia gives the fakes the real voice when it is installed, and a directory for files.
func installLocalMedia(_ context.Context, adapters *app.Adapters) error {
	if (speech.Espeak{}).CheckPrograms() == nil {
		adapters.Media.Synthesizer.(*fake.Synthesizer).Voice = speech.Espeak{}
	} else {
		fmt.Println("Broadcasts use a silent fake voice. Install espeak-ng and lame for real speech.")
	}
	databaseURL, err := database.LoadURL()
	if err != nil {
		return err
	}
	settings := adapters.Pool.Config().ConnConfig
	// A temporary database keeps the in-memory bucket, which ends with it.
	if settings.ConnString() != databaseURL {
		return nil
	}
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return err
	}
	directory := filepath.Join(cacheDirectory, "madang", "media", settings.Database)
	if adapters.Media.Bucket, err = fileblob.OpenBucket(directory, &fileblob.Options{CreateDir: true, NoTempDir: true}); err != nil {
		return fmt.Errorf("open media directory %s: %w", directory, err)
	}
	return nil
}
