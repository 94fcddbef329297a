package main

import (
	"context"
	"fmt"

	"github.com/caarlos0/env/v11"

	"madang/server/internal/app"
	"madang/server/internal/chargers/keco"
)

// openChargerAdapters leaves the feed nil without CHARGER_FEED_URL, and the API then reports it as unavailable.
func openChargerAdapters(_ context.Context, adapters *app.Adapters) error {
	settings, err := env.ParseAs[keco.Settings]()
	if err != nil {
		return fmt.Errorf("parse charger feed settings: %w", err)
	}
	if settings.URL == "" {
		return nil
	}
	client, err := keco.NewClient(settings)
	if err != nil {
		return err
	}
	adapters.Chargers.Feed = client
	return nil
}
