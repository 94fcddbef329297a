package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/doors"
)

// EntryAdapters command building and home equipment.
type EntryAdapters struct {
	DoorController doors.DoorController
}

type doorsHandler = doors.Handler

type entryHandlers struct {
	doorsHandler
}

func (h *handlers) wireEntry(services backend.Services, adapters Adapters) {
	h.doorsHandler = doors.Handler{Services: services, Controller: adapters.Entry.DoorController}
}
