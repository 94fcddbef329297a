package main

import (
	"context"

	"madang/server/internal/app"
	"madang/server/internal/doors"
)

func openEntryAdapters(_ context.Context, adapters *app.Adapters) error {
	adapters.Entry.DoorController = doors.Unconfigured{}
	return nil
}
