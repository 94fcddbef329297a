package main

import (
	"context"

	"madang/server/internal/app"
)

func installLocalMedia(context.Context, *app.Adapters) error { return nil }
