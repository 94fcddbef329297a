package app

import (
	"context"

	"madang/server/internal/backend"
	"madang/server/internal/doors"
	"madang/server/internal/homedevices"
	"madang/server/internal/platform/mqtt"
)

// EntryAdapters command building and home equipment.
type EntryAdapters struct {
	DoorController doors.DoorController
	IotBridge      homedevices.IotBridge
}

// ConnectEntryAdapters returns the production adapters on client, and connects it until ctx ends.
func ConnectEntryAdapters(ctx context.Context, client *mqtt.Client, settings mqtt.Settings) (EntryAdapters, error) {
	adapters := EntryAdapters{DoorController: doors.NewMQTTController(client), IotBridge: homedevices.NewMQTTBridge(client)}
	return adapters, client.Connect(ctx, settings)
}

type (
	doorsHandler       = doors.Handler
	homeDevicesHandler = homedevices.Handler
)

type entryHandlers struct {
	doorsHandler
	homeDevicesHandler
}

func (h *handlers) wireEntry(services backend.Services, adapters Adapters) {
	h.doorsHandler = doors.Handler{Services: services, Controller: adapters.Entry.DoorController}
	h.homeDevicesHandler = homedevices.Handler{Services: services, Bridge: adapters.Entry.IotBridge}
	adapters.Entry.DoorController.WatchAvailability(h.RecordDoorAvailability)
	adapters.Entry.IotBridge.WatchDevices(h.RecordDeviceReport, h.RecordDeviceAvailability)
	services.Hooks.Retention = append(services.Hooks.Retention, doors.DeleteExpiredLogs)
}
