package main

import (
	"context"
	"errors"

	"github.com/caarlos0/env/v11"

	"madang/server/internal/app"
	"madang/server/internal/calls"
)

func openCallAdapters(_ context.Context, adapters *app.Adapters) error {
	turn, err := env.ParseAs[calls.TURN]()
	if err != nil {
		return err
	}
	if (len(turn.URLs) == 0) != (turn.Secret == "") {
		return errors.New("TURN_URLS and TURN_SECRET must be set together")
	}
	if len(turn.URLs) == 0 {
		adapters.Logger.Warn("TURN_URLS is not set; calls connect only within one network")
	}
	adapters.Calls.TURN = turn
	return nil
}
