package main

import (
	"fmt"
	"os"
	"path/filepath"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"

	"madang/server/internal/speech"
)

// findVoice returns the real voice, or nil when its programs are not installed.
func findVoice() speech.Synthesizer {
	if (speech.Espeak{}).CheckPrograms() != nil {
		fmt.Println("Broadcasts use a silent fake voice. Install espeak-ng and lame for real speech.")
		return nil
	}
	return speech.Espeak{}
}

// openMediaDirectory keeps the files of one database in the user's cache directory.
func openMediaDirectory(databaseName string) (*blob.Bucket, error) {
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return nil, err
	}
	directory := filepath.Join(cacheDirectory, "madang", "media", databaseName)
	bucket, err := fileblob.OpenBucket(directory, &fileblob.Options{CreateDir: true, NoTempDir: true})
	if err != nil {
		return nil, fmt.Errorf("open media directory %s: %w", directory, err)
	}
	return bucket, nil
}
