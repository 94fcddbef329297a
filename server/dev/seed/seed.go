// Package seed fills an empty development database with two demo complexes, dated relative to today.
package seed

import (
	"context"
	"fmt"

	"madang/server/internal/app"
	"madang/server/internal/platform/dates"
)

// Load seeds the database if it has no complex, and returns a handle on the demo data.
func Load(ctx context.Context, server *app.App) (*Demo, error) {
	location, err := dates.LoadLocation(timezone)
	if err != nil {
		return nil, err
	}
	now := server.Services.Clock.Now()
	demo := &Demo{Services: server.Services, handler: server.Handler, Location: location, Now: now, Today: dates.GetLocalDate(now, location)}
	var isSeeded bool
	if err := demo.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM complexes)`).Scan(&isSeeded); err != nil {
		return nil, fmt.Errorf("check for existing data: %w", err)
	}
	steps := []func(context.Context) error{demo.loadAccounts}
	if !isSeeded {
		steps = []func(context.Context) error{
			demo.seedAccounts, demo.loadAccounts, demo.seedOffice, demo.seedAnnouncements, demo.seedEntry, demo.seedFees,
			demo.seedParking, demo.seedBookings, demo.seedVotes, demo.seedCommunity, demo.seedCalls, demo.seedNeighbourhood,
		}
	}
	for index, runStep := range steps {
		if err := runStep(ctx); err != nil {
			return nil, fmt.Errorf("seed step %d failed; drop the database before the next start: %w", index, err)
		}
	}
	return demo, nil
}
