package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/parking"
)

type parkingHandlers = parking.Handler

func (h *handlers) wireParking(services backend.Services, _ Adapters) {
	h.parkingHandlers = parking.Handler{Services: services}
	hooks := services.Hooks
	hooks.CalendarSources = append(hooks.CalendarSources, h.ListVisitorDates)
	hooks.HouseholdEnd = append(hooks.HouseholdEnd, h.EndHouseholdParking)
	hooks.Retention = append(hooks.Retention, parking.DeleteExpired)
	hooks.WorkQueues = append(hooks.WorkQueues, h.CountParkingQueues)
}
