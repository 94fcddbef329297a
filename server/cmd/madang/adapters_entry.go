package main

import (
	"context"

	"github.com/caarlos0/env/v11"

	"madang/server/internal/app"
	"madang/server/internal/doors"
	"madang/server/internal/homedevices"
	"madang/server/internal/platform/mqtt"
)

func openEntryAdapters(ctx context.Context, adapters *app.Adapters) error {
	settings, err := env.ParseAs[mqtt.Settings]()
	if err != nil {
		return err
	}
	if settings.URL == "" {
		adapters.Logger.Warn("MQTT_URL is not set; every door and home device command fails")
		adapters.Entry = app.EntryAdapters{DoorController: doors.Unconfigured{}, IotBridge: homedevices.Unconfigured{}}
		return nil
	}
	// The connection outlives the shutdown signal, so requests that are still running receive their replies.
	adapters.Entry, err = app.ConnectEntryAdapters(context.WithoutCancel(ctx), mqtt.NewClient(adapters.Clock, adapters.Logger), settings)
	return err
}
