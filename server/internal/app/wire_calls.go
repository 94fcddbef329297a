package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/calls"
)

// CallAdapters are the external systems of calls.
type CallAdapters struct {
	TURN calls.TURN
}

type callsHandler = calls.Handler

type callHandlers struct {
	callsHandler
}

func (h *handlers) wireCalls(services backend.Services, adapters Adapters) {
	h.callsHandler = calls.Handler{Services: services, TURN: adapters.Calls.TURN, OpenIntercom: h.OpenIntercomDoor}
	services.Tasks.RegisterRowTask(h.NewTimeoutTask())
	services.Hooks.MembershipEnd = append(services.Hooks.MembershipEnd, h.EndMemberCalls)
	services.Hooks.Retention = append(services.Hooks.Retention, calls.DeleteExpired)
}
