package homedevices

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/homedevices/db"
	"madang/server/internal/platform/live"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// RecordDeviceReport stores a state report. Every replica calls it with the same reports in the same order,
// so the row ends at the latest one.
func (h Handler) RecordDeviceReport(ctx context.Context, report Report) error {
	// Most reports repeat the stored state, and need neither a lock nor a commit.
	stored, err := db.New(h.Pool).GetDevice(ctx, db.GetDeviceParams{ComplexID: report.Device.ComplexID, ID: report.Device.ID})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("query home device: %w", err)
	}
	if _, hasChanged := applyReport(stored, report); !hasChanged {
		return nil
	}
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		row, err := db.New(tx).LockDevice(ctx, db.LockDeviceParams{ComplexID: stored.ComplexID, ID: stored.ID})
		if err != nil {
			return fmt.Errorf("lock home device: %w", err)
		}
		device, hasChanged := applyReport(row.HomeDevice, report)
		if !hasChanged {
			return nil
		}
		h.PublishAfterCommit(tx, getHouseholdAudience(device.ComplexID, row.HouseholdID), liveTopic)
		return db.New(tx).SaveReportedState(ctx, db.SaveReportedStateParams{
			ID: device.ID, IsOn: device.IsOn, Setpoint: device.Setpoint, CommandExpiresAt: device.CommandExpiresAt,
		})
	})
}

// RecordDeviceAvailability stores an availability report.
func (h Handler) RecordDeviceAvailability(ctx context.Context, device mqtt.Device, isOnline bool) error {
	householdID, err := db.New(h.Pool).SetOnline(ctx, db.SetOnlineParams{ComplexID: device.ComplexID, ID: device.ID, Online: isOnline})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("set home device availability: %w", err)
	}
	h.Live.Publish(getHouseholdAudience(device.ComplexID, householdID), live.Event{Topic: liveTopic})
	return nil
}

func getHouseholdAudience(complexID, householdID uuid.UUID) principal.Audience {
	return principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Resident}, HouseholdIDs: []uuid.UUID{householdID}}
}
