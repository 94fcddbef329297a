package chargers

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/chargers/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
)

const liveTopic = "chargers"

// Handler implements the charger operations. Feed is nil when the operator has configured none.
type Handler struct {
	backend.Services
	Feed ChargerFeed
}

// ListChargerStations returns the stations of the complex's districts that are nearest to the complex.
func (h Handler) ListChargerStations(ctx context.Context, _ api.ListChargerStationsRequestObject) (api.ListChargerStationsResponseObject, error) {
	queries := db.New(h.Pool)
	districts, err := queries.ListComplexDistricts(ctx, principal.FromContext(ctx).ComplexID)
	if err != nil {
		return nil, fmt.Errorf("list charger districts: %w", err)
	}
	var params db.ListNearestChargersParams
	updateTimes := map[uuid.UUID]time.Time{}
	for _, district := range districts {
		if district.SynchronizedAt != nil {
			params.Latitude, params.Longitude = district.Latitude, district.Longitude
			params.DistrictIds = append(params.DistrictIds, district.ID)
			updateTimes[district.ID] = *district.SynchronizedAt
		}
	}
	response := api.ListChargerStations200JSONResponse{Items: []api.ChargerStation{}}
	switch {
	case h.Feed == nil:
		response.FeedState = api.ChargerStationListFeedStateUnavailable
	case len(districts) == 0:
		response.FeedState = api.ChargerStationListFeedStateNoDistrict
	case len(updateTimes) == 0:
		response.FeedState = api.ChargerStationListFeedStatePending
	default:
		rows, err := queries.ListNearestChargers(ctx, params)
		if err != nil {
			return nil, fmt.Errorf("list nearest chargers: %w", err)
		}
		response.FeedState, response.Items = api.ChargerStationListFeedStateReady, groupByStation(rows, updateTimes)
	}
	return response, nil
}

// ListChargerDistricts returns the complex's districts with the state of their synchronisation.
func (h Handler) ListChargerDistricts(ctx context.Context, _ api.ListChargerDistrictsRequestObject) (api.ListChargerDistrictsResponseObject, error) {
	rows, err := db.New(h.Pool).ListDistrictSummaries(ctx, principal.FromContext(ctx).ComplexID)
	items := convert.Slice(rows, func(row db.ListDistrictSummariesRow) api.ChargerDistrict {
		return api.ChargerDistrict{Code: row.Code, StationCount: row.StationCount, UpdatedAt: row.SynchronizedAt}
	})
	return api.ListChargerDistricts200JSONResponse{Items: items}, err
}

// ReplaceChargerDistricts sets the complex's districts. A district that is new to the deployment is due at once.
func (h Handler) ReplaceChargerDistricts(ctx context.Context, request api.ReplaceChargerDistrictsRequestObject) (api.ReplaceChargerDistrictsResponseObject, error) {
	complexID, codes, now := principal.FromContext(ctx).ComplexID, slices.Sorted(slices.Values(request.Body.Codes)), h.Clock.Now()
	return api.ReplaceChargerDistricts204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		if err := queries.LockComplex(ctx, complexID); err != nil {
			return fmt.Errorf("lock complex %s: %w", complexID, err)
		}
		if err := queries.CreateDistricts(ctx, db.CreateDistrictsParams{Codes: codes, Now: now}); err != nil {
			return fmt.Errorf("create districts %v: %w", codes, err)
		}
		if err := queries.UnlinkDistricts(ctx, complexID); err != nil {
			return fmt.Errorf("unlink districts: %w", err)
		}
		if err := queries.LinkDistricts(ctx, db.LinkDistrictsParams{ComplexID: complexID, Codes: codes}); err != nil {
			return fmt.Errorf("link districts %v: %w", codes, err)
		}
		h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID}, liveTopic)
		return audit.Record(ctx, tx, now, "charger_districts_updated", strings.Join(codes, ", "))
	})
}

// DeleteUnusedDistricts is the retention step. It deletes the districts that no complex lists, with their chargers.
func DeleteUnusedDistricts(ctx context.Context, tx pgx.Tx, _ time.Time) error {
	return db.New(tx).DeleteUnusedDistricts(ctx)
}

// groupByStation requires the rows of one station to be adjacent.
func groupByStation(rows []db.ListNearestChargersRow, updateTimes map[uuid.UUID]time.Time) []api.ChargerStation {
	stations := []api.ChargerStation{}
	for index, row := range rows {
		if index == 0 || rows[index-1].StationID != row.StationID {
			stations = append(stations, api.ChargerStation{
				ID: row.StationID, Name: row.Name, Address: row.Address, Latitude: row.Latitude, Longitude: row.Longitude,
				Hours: row.Hours, Operator: row.Operator, OperatorPhone: row.OperatorPhone, Restriction: row.Restriction,
				FreeParking: row.FreeParking, UpdatedAt: updateTimes[row.DistrictID],
			})
		}
		station := &stations[len(stations)-1]
		station.Chargers = append(station.Chargers, api.Charger{
			ID: row.ID, Status: api.ChargerStatus(row.Status), OutputKilowatts: row.OutputKilowatts, Restricted: row.Restricted,
			Connectors: convert.Slice(row.Connectors, func(name string) api.ChargerConnector { return api.ChargerConnector(name) }),
		})
	}
	return stations
}
