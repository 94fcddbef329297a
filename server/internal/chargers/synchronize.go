package chargers

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/chargers/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/tasks"
)

const (
	pollInterval   = 5 * time.Minute
	reloadInterval = 24 * time.Hour
	// statusWindow is how far back the feed reports changes. After a longer gap only a reload is correct.
	statusWindow = 10 * time.Minute
	// pollTimeout is below pollInterval, so that two polls of one district never overlap.
	pollTimeout = 4 * time.Minute
)

var quotaTimezone = time.FixedZone("KST", 9*60*60)

// NewChargerPollTask returns the task that polls each listed district every five minutes.
func (h Handler) NewChargerPollTask() tasks.RowTask {
	return tasks.RowTask{Name: "chargers:poll", ListDue: db.New(h.Pool).ListDueDistricts, Process: h.pollDistrict}
}

// pollDistrict schedules the next poll first, so that a failure is not retried on every sweep and uses no extra quota.
func (h Handler) pollDistrict(ctx context.Context, id uuid.UUID) error {
	queries, now := db.New(h.Pool), h.Clock.Now()
	district, err := queries.ClaimDistrict(ctx, db.ClaimDistrictParams{ID: id, Now: now, NextPollAt: now.Add(pollInterval)})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim charger district %s: %w", id, err)
	}
	pollCtx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	if isReloadDue(district, now) {
		err = h.reloadChargers(pollCtx, district, now)
	} else {
		err = h.applyStatusChanges(pollCtx, district, now)
	}
	if err != nil {
		h.Logger.Warn("synchronise chargers", "district", district.Code, "error", err)
	}
	if errors.Is(err, ErrQuotaExceeded) {
		tomorrow := dates.GetLocalDate(now, quotaTimezone).AddDate(0, 0, 1)
		return queries.PostponePolls(ctx, dates.GetStartOfDay(tomorrow, quotaTimezone))
	}
	return nil
}

func isReloadDue(district db.ChargerDistrict, now time.Time) bool {
	return now.Sub(convert.ValueOrZero(district.SynchronizedAt)) > statusWindow ||
		now.Sub(convert.ValueOrZero(district.ReloadedAt)) >= reloadInterval
}

func (h Handler) reloadChargers(ctx context.Context, district db.ChargerDistrict, now time.Time) error {
	fetched, err := h.Feed.FetchChargers(ctx, district.Code)
	if err != nil {
		return err
	}
	stationRows, chargerRows := buildRows(district.ID, fetched)
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		deletedCount, err := queries.DeleteStations(ctx, district.ID)
		if err != nil {
			return fmt.Errorf("delete stations: %w", err)
		}
		if len(fetched) == 0 && deletedCount > 0 {
			return fmt.Errorf("the feed returned no chargers for a district with %d stored stations", deletedCount)
		}
		if _, err := queries.CreateStations(ctx, stationRows); err != nil {
			return fmt.Errorf("create stations: %w", err)
		}
		if _, err := queries.CreateChargers(ctx, chargerRows); err != nil {
			return fmt.Errorf("create chargers: %w", err)
		}
		return h.markSynchronized(ctx, tx, db.MarkSynchronizedParams{ID: district.ID, Now: now, IsReload: true})
	})
}

func (h Handler) applyStatusChanges(ctx context.Context, district db.ChargerDistrict, now time.Time) error {
	changes, err := h.Feed.FetchStatusChanges(ctx, district.Code)
	if err != nil {
		return err
	}
	params := db.UpdateStatusesParams{DistrictID: district.ID}
	for _, change := range changes {
		params.StationIds = append(params.StationIds, change.StationID)
		params.ChargerIds = append(params.ChargerIds, change.ChargerID)
		params.Statuses = append(params.Statuses, string(change.Status))
	}
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := db.New(tx).UpdateStatuses(ctx, params); err != nil {
			return fmt.Errorf("update charger statuses: %w", err)
		}
		return h.markSynchronized(ctx, tx, db.MarkSynchronizedParams{ID: district.ID, Now: now})
	})
}

func (h Handler) markSynchronized(ctx context.Context, tx pgx.Tx, params db.MarkSynchronizedParams) error {
	complexIDs, err := db.New(tx).ListDistrictComplexes(ctx, params.ID)
	if err != nil {
		return fmt.Errorf("list complexes of the district: %w", err)
	}
	for _, complexID := range complexIDs {
		h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID}, liveTopic)
	}
	return db.New(tx).MarkSynchronized(ctx, params)
}

// buildRows drops repeated chargers, which occur when the feed's rows shift between two pages.
func buildRows(districtID uuid.UUID, fetched []Charger) (stationRows []db.CreateStationsParams, chargerRows []db.CreateChargersParams) {
	stationIndexes, seenChargers := map[string]int{}, map[[2]string]bool{}
	for _, charger := range fetched {
		station := charger.Station
		key := [2]string{station.ID, charger.ID}
		if seenChargers[key] {
			continue
		}
		seenChargers[key] = true
		if _, exists := stationIndexes[station.ID]; !exists {
			stationIndexes[station.ID] = len(stationRows)
			stationRows = append(stationRows, db.CreateStationsParams{
				DistrictID: districtID, ID: station.ID, Name: station.Name, Address: station.Address, Latitude: station.Latitude,
				Longitude: station.Longitude, Hours: station.Hours, Operator: station.Operator, OperatorPhone: station.OperatorPhone,
				FreeParking: station.FreeParking,
			})
		}
		if charger.Restricted {
			stationRows[stationIndexes[station.ID]].Restriction = station.Restriction
		}
		chargerRows = append(chargerRows, db.CreateChargersParams{
			DistrictID: districtID, StationID: station.ID, ID: charger.ID, Status: string(charger.Status),
			OutputKilowatts: charger.OutputKilowatts, Restricted: charger.Restricted,
			Connectors: convert.Slice(charger.Connectors, func(connector api.ChargerConnector) string { return string(connector) }),
		})
	}
	return stationRows, chargerRows
}
