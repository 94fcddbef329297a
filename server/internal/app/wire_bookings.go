package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/facilities"
	"madang/server/internal/slots"
)

type (
	facilitiesHandler = facilities.Handler
	slotsHandler      = slots.Handler
)

type bookingHandlers struct {
	facilitiesHandler
	slotsHandler
}

func (h *handlers) wireBookings(services backend.Services, _ Adapters) {
	h.facilitiesHandler = facilities.NewHandler(services)
	h.slotsHandler = slots.Handler{Services: services}
	services.Tasks.RegisterRowTask(h.BuildSessionReminderTask())
	hooks := services.Hooks
	hooks.MembershipEnd = append(hooks.MembershipEnd, h.ReleaseMemberBookings)
	hooks.HouseholdEnd = append(hooks.HouseholdEnd, h.ReleaseHouseholdBookings, h.ReleaseHouseholdSlots)
	hooks.Retention = append(hooks.Retention, facilities.DeleteExpired, slots.DeleteExpired)
	hooks.WorkQueues = append(hooks.WorkQueues, h.CountPendingSlots)
	hooks.CalendarSources = append(hooks.CalendarSources, h.ListBookingEvents, h.ListSlotEvents)
}
