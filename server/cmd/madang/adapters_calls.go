package main

import (
	"context"

	"madang/server/internal/app"
)

func openCallAdapters(context.Context, *app.Adapters) error { return nil }
