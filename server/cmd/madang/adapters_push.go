package main

import (
	"context"

	"madang/server/internal/app"
)

func openPushAdapters(context.Context, *app.Adapters) error { return nil }
