package app

import (
	"madang/server/internal/accountdeletion"
	"madang/server/internal/backend"
	"madang/server/internal/complexes"
	"madang/server/internal/memberships"
	"madang/server/internal/moveout"
	"madang/server/internal/profile"
	"madang/server/internal/retention"
)

type (
	complexesHandler       = complexes.Handler
	membershipsHandler     = memberships.Handler
	profileHandler         = profile.Handler
	moveOutHandler         = moveout.Handler
	accountDeletionHandler = accountdeletion.Handler
)

type officeHandlers struct {
	complexesHandler
	membershipsHandler
	profileHandler
	moveOutHandler
	accountDeletionHandler
}

func (h *handlers) wireOffice(services backend.Services, _ Adapters) {
	h.complexesHandler = complexes.Handler{Services: services}
	h.membershipsHandler = memberships.Handler{Services: services}
	h.profileHandler = profile.Handler{Services: services}
	h.moveOutHandler = moveout.Handler{Services: services}
	h.accountDeletionHandler = accountdeletion.Handler{Services: services}
	services.Tasks.RegisterRowTask(h.NewSettlementTask())
	services.Tasks.RegisterPeriodicTask(retention.NewTask(services))
	services.Hooks.WorkQueues = append(services.Hooks.WorkQueues, h.CountPendingRequests)
}
