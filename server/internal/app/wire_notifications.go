package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/notifications"
)

// PushAdapters reach apps that are not running.
type PushAdapters struct {
	// Gateway is nil without a relay.
	Gateway notifications.PushGateway
}

type notificationsHandler = notifications.Handler

type notificationHandlers struct {
	notificationsHandler
}

func (h *handlers) wireNotifications(services backend.Services, adapters Adapters) {
	h.notificationsHandler = notifications.Handler{Services: services, Gateway: adapters.Push.Gateway}
	services.Tasks.RegisterRowTask(h.NewPushTask())
	services.Hooks.MembershipEnd = append(services.Hooks.MembershipEnd, notifications.ClearInbox)
	services.Hooks.Retention = append(services.Hooks.Retention, notifications.DeleteExpired)
}
