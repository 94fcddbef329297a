// Package chargers lists the electric vehicle chargers near a complex and synchronises them from a feed.
package chargers

import (
	"context"
	"errors"

	"madang/server/internal/api"
)

// ErrQuotaExceeded reports that the feed refuses every request until the next day in Korea.
var ErrQuotaExceeded = errors.New("the daily quota of the charger feed is exhausted")

// ChargerFeed reads the chargers of one district, which is identified by its five-digit code.
type ChargerFeed interface {
	// FetchChargers returns every charger in service, or an error if the result is incomplete.
	FetchChargers(ctx context.Context, districtCode string) ([]Charger, error)
	// FetchStatusChanges returns the chargers whose status changed in the last 10 minutes.
	FetchStatusChanges(ctx context.Context, districtCode string) ([]StatusChange, error)
}

// Station is the site of one or more chargers.
type Station struct {
	ID            string
	Name          string
	Address       string
	Latitude      float64
	Longitude     float64
	Hours         string
	Operator      string
	OperatorPhone string
	Restriction   string
	FreeParking   bool
}

// Charger is identified by Station.ID and ID together.
type Charger struct {
	Station         Station
	ID              string
	Connectors      []api.ChargerConnector
	Status          api.ChargerStatus
	OutputKilowatts *int
	Restricted      bool
}

// StatusChange is the current status of one charger.
type StatusChange struct {
	StationID string
	ChargerID string
	Status    api.ChargerStatus
}
