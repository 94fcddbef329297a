package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/complexes"
	"madang/server/internal/memberships"
	"madang/server/internal/profile"
)

type (
	complexesHandler   = complexes.Handler
	membershipsHandler = memberships.Handler
	profileHandler     = profile.Handler
)

type officeHandlers struct {
	complexesHandler
	membershipsHandler
	profileHandler
}

func (h *handlers) wireOffice(services backend.Services, _ Adapters) {
	h.complexesHandler = complexes.Handler{Services: services}
	h.membershipsHandler = memberships.Handler{Services: services}
	h.profileHandler = profile.Handler{Services: services}
	services.Hooks.WorkQueues = append(services.Hooks.WorkQueues, h.CountPendingRequests)
}
