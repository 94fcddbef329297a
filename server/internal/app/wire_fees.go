package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/fees"
)

type feesHandler = fees.Handler

type feeHandlers struct {
	feesHandler
}

func (h *handlers) wireFees(services backend.Services, _ Adapters) {
	h.feesHandler = fees.Handler{Services: services}
	services.Hooks.CalendarSources = append(services.Hooks.CalendarSources, h.ListFeeDueDates)
	services.Hooks.Retention = append(services.Hooks.Retention, fees.DeleteExpired)
}
