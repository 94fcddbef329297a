// Package migrations embeds the goose SQL files.
package migrations

import "embed"

// Files holds every migration. A released file is never edited.
//
//go:embed *.sql
var Files embed.FS
