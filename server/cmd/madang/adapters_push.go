package main

import (
	"context"
	"errors"
	"os"
	"strings"

	"madang/server/internal/app"
	"madang/server/internal/notifications"
)

func openPushAdapters(_ context.Context, adapters *app.Adapters) error {
	relayURL, relaySecret := os.Getenv("PUSH_RELAY_URL"), os.Getenv("PUSH_RELAY_SECRET")
	if relayURL == "" {
		adapters.Logger.Warn("PUSH_RELAY_URL is not set; a closed app gets no push")
		return nil
	}
	if relaySecret == "" {
		return errors.New("PUSH_RELAY_SECRET is required when PUSH_RELAY_URL is set")
	}
	adapters.Push.Gateway = notifications.Relay{URL: strings.TrimSuffix(relayURL, "/"), Secret: relaySecret, Clock: adapters.Clock}
	return nil
}
