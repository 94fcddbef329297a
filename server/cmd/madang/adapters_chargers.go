package main

import (
	"context"

	"madang/server/internal/app"
)

func openChargerAdapters(context.Context, *app.Adapters) error { return nil }
