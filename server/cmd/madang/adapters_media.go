package main

import (
	"context"

	"madang/server/internal/app"
)

func openMediaAdapters(context.Context, *app.Adapters) error { return nil }
