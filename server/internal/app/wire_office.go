package app

import (
	"madang/server/internal/accountdeletion"
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/complexes"
	"madang/server/internal/legal"
	"madang/server/internal/memberships"
	"madang/server/internal/moveout"
	"madang/server/internal/profile"
	"madang/server/internal/retention"
	"madang/server/internal/support"
	"madang/server/internal/units"
)

type (
	accountDeletionHandler = accountdeletion.Handler
	auditHandler           = audit.Handler
	complexesHandler       = complexes.Handler
	legalHandler           = legal.Handler
	membershipsHandler     = memberships.Handler
	moveOutHandler         = moveout.Handler
	profileHandler         = profile.Handler
	supportHandler         = support.Handler
	unitsHandler           = units.Handler
)

type officeHandlers struct {
	accountDeletionHandler
	auditHandler
	complexesHandler
	legalHandler
	membershipsHandler
	moveOutHandler
	profileHandler
	supportHandler
	unitsHandler
}

func (h *handlers) wireOffice(services backend.Services, adapters Adapters) {
	h.accountDeletionHandler = accountdeletion.Handler{Services: services, Accounts: h.authHandler}
	h.auditHandler = audit.Handler{Services: services}
	h.complexesHandler = complexes.Handler{Services: services}
	h.legalHandler = legal.Handler{Services: services}
	h.moveOutHandler = moveout.Handler{Services: services}
	h.membershipsHandler = memberships.Handler{Services: services, MoveOuts: h.moveOutHandler}
	h.profileHandler = profile.Handler{Services: services}
	h.supportHandler = support.Handler{Services: services, Mailer: adapters.Mailer}
	h.unitsHandler = units.Handler{Services: services}

	services.Tasks.RegisterRowTask(h.NewSettlementTask())
	services.Tasks.RegisterRowTask(h.NewTicketMailTask())
	services.Tasks.RegisterPeriodicTask(retention.NewTask(services))
	services.Hooks.WorkQueues = append(services.Hooks.WorkQueues, h.CountPendingRequests)
	services.Hooks.AccountDeletion = append(services.Hooks.AccountDeletion, h.DeleteRequestOfAccount)
	services.Hooks.Retention = append(services.Hooks.Retention,
		memberships.DeleteExpired, audit.DeleteExpired, support.DeleteExpired, units.DeleteExpiredImports)
}
